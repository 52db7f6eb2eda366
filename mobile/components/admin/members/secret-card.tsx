import { LIMITS } from '@ministry-records/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/ui/announce';

// In points, because at twice this size they would not fit a small phone.
const PIN_SIZE = { fontSize: 48, lineHeight: 56, letterSpacing: 12, paddingLeft: 12 };
const CODE_SIZE = { fontSize: 30, lineHeight: 40, letterSpacing: 2 };

interface SecretCardProps {
  label: string;
  secret: string;
  testID: string;
  children?: ReactNode;
}

/** A PIN or code, on the one occasion when the server tells it. */
export function SecretCard({ label, secret, testID, children }: SecretCardProps): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(`${label} ${secret.split('').join(' ')}`, true);
  return (
    <Card className="items-center gap-3 p-4">
      <View role="alert" className="max-w-full items-center gap-1">
        <Text variant="label" tone="quiet">
          {label}
        </Text>
        <Text
          maxFontSizeMultiplier={1.25}
          selectable
          testID={testID}
          variant="display"
          style={secret.length > LIMITS.pinDigits ? CODE_SIZE : PIN_SIZE}
        >
          {secret}
        </Text>
        <Text variant="small" tone="absent" className="max-w-full text-center">
          {t('members.share.shownOnce')}
        </Text>
      </View>
      {children}
    </Card>
  );
}
