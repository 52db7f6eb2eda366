import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { copyText } from '@/lib/clipboard';

export function CopyButton({ text, label }: { text: string; label?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Button variant="plain" label={label ?? t('records.copy')} onPress={() => copyText(text)} />
  );
}
