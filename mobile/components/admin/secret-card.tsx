import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/announce';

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
          capped
          selectable
          testID={testID}
          variant="display"
          className={secret.length > 4 ? 'tracking-[2px]' : 'pl-[12px] tracking-[12px]'}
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
