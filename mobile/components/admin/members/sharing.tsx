import { LIMITS } from '@ministry-records/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Share, View } from 'react-native';
import { Caption, Card, CopyButton, Notice, SubmitBar, Text } from '@/components/ui';
import { useAnnouncement } from '@/hooks/ui/announce';
import { copyText } from '@/lib/clipboard';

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
        <Caption tone="absent" className="max-w-full text-center">
          {t('members.share.shownOnce')}
        </Caption>
      </View>
      {children}
    </Card>
  );
}

/** The message exactly as it will be sent. */
export function TextToShare({ message }: { message: string }): ReactElement {
  const { t } = useTranslation();
  const isLinkLocal = /\/\/(localhost|127\.0\.0\.1|\[::1\])[:/]/.test(message);
  return (
    <>
      <Card className="px-4 pb-1 pt-4">
        <Text testID="shared-message" selectable variant="small">
          {message}
        </Text>
        <CopyButton text={message} />
      </Card>
      {isLinkLocal && <Notice tone="absent" text={t('members.share.localLink')} />}
    </>
  );
}

export function ShareBar({ label, message }: { label: string; message: string }): ReactElement {
  const { t } = useTranslation();

  // Most desktop browsers have no share sheet. Closing one is no failure.
  async function copyInstead({ name }: Error): Promise<void> {
    if (name !== 'AbortError') await copyText(message, t('members.share.copied'));
  }

  return (
    <SubmitBar
      icon="share2"
      label={label}
      onPress={() => Share.share({ message }).catch(copyInstead)}
    />
  );
}
