import type { WeekKey } from '@ministry-records/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import type { Loadable } from '@/components/ui/load-state';
import { FailureNotice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useDateWords } from '@/hooks/ui/dates';
import { failureCode } from '@/services/api/api-error';

interface RosterNotesProps {
  /** The earlier week that the list was worked out from, with no connection. */
  derivedFrom: WeekKey | undefined;
  query: Loadable;
}

/** Under a week's list: why it may not be the whole story. */
export function RosterNotes({ derivedFrom, query }: RosterNotesProps): ReactElement {
  const { t } = useTranslation();
  const { day } = useDateWords();
  return (
    <View className="gap-2 pt-3">
      {derivedFrom && (
        <Text variant="small" tone="quiet" className="text-center">
          {t('records.roster.derived', { date: day(derivedFrom) })}
        </Text>
      )}
      {/* The banner already says when there is no connection. */}
      {Boolean(query.error) && failureCode(query.error) !== 'offline' && (
        <>
          <FailureNotice error={query.error} />
          <Button variant="plain" label={t('common.retry')} onPress={query.refetch} />
        </>
      )}
    </View>
  );
}
