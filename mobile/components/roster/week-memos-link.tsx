import type { WeekKey } from '@ministry-records/core';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';

/** For a screen's header. Without a class, it opens the whole department's memos. */
export function WeekMemosLink(params: { week: WeekKey; classId?: string }): ReactElement {
  const { t } = useTranslation();
  const href = { pathname: '/memos', params } as const;
  return (
    <Button
      capped
      variant="plain"
      icon={NotebookText}
      label={t('records.memos.link')}
      href={href}
    />
  );
}
