import type { WeekKey } from '@ministry-records/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Caption, RetryNotice } from '@/components/ui';
import type { Loadable } from '@/hooks/session/requests';
import { useWords } from '@/hooks/ui/dates';
import { failureCode } from '@/services/api/api-error';

interface RosterNotesProps {
  /** The earlier week that the list was worked out from, with no connection. */
  derivedFrom: WeekKey | undefined;
  query: Loadable;
}

/** Under a week's list: why it may not be the whole story. */
export function RosterNotes({ derivedFrom, query }: RosterNotesProps): ReactElement {
  const { t, day } = useWords();
  return (
    <View className="gap-2 pt-3">
      {derivedFrom && (
        <Caption className="text-center">
          {t('records.roster.derived', { date: day(derivedFrom) })}
        </Caption>
      )}
      {/* The banner already says when there is no connection. */}
      {failureCode(query.error) !== 'offline' && <RetryNotice query={query} />}
    </View>
  );
}
