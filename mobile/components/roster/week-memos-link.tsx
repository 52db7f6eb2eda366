import type { WeekKey } from '@ministry-records/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '@/components/ui';

/** For a screen's header. Without a class, it opens the whole department's memos. */
export function WeekMemosLink(params: { week: WeekKey; classId?: string }): ReactElement {
  const { t } = useTranslation();
  const href = { pathname: '/memos', params } as const;
  return (
    <TextButton
      capped

      icon="notebookText"
      label={t('records.memos.link')}
      href={href}
    />
  );
}
