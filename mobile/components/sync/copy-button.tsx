import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { flashMessage } from '@/lib/toast';

export function CopyButton({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  async function copy(): Promise<void> {
    if (await setStringAsync(text)) flashMessage('success', t('records.copied'));
  }
  return <Button variant="plain" label={t('records.copy')} onPress={copy} />;
}
