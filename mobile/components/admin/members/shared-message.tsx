import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import { CopyButton } from '@/components/sync/copy-button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { SubmitBar } from '@/components/ui/submit-bar';
import { Text } from '@/components/ui/text';
import { copyText } from '@/lib/clipboard';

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
      icon={Share2}
      label={label}
      onPress={() => Share.share({ message }).catch(copyInstead)}
    />
  );
}
