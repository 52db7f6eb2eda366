import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RosterList } from '@/components/roster/roster-list';
import { WeekPager } from '@/components/roster/week-pager';
import { LoadState } from '@/components/ui/load-state';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { useRoster } from '@/hooks/rosters';
import { useCurrentWeek, useLinkedWeek } from '@/hooks/week';

export default function ClassRosterScreen(): ReactElement {
  const { t } = useTranslation();
  const { id, week } = useLocalSearchParams<{ id: string; week?: string }>();
  const weekKey = useLinkedWeek(week);
  const roster = useRoster(id, weekKey);
  // Keeps the title steady while an older week loads.
  const thisWeek = useRoster(id, useCurrentWeek());
  return (
    <Screen title={(roster.data ?? thisWeek.data)?.className ?? t('records.roster.title')}>
      <WeekPager weekKey={weekKey} onChange={(chosen) => router.setParams({ week: chosen })}>
        {roster.data ? (
          <RosterList
            key={weekKey}
            roster={roster.data}
            error={roster.error}
            onRefresh={roster.refetch}
          />
        ) : (
          <ScrollBody>
            <LoadState query={roster} offlineTitle={t('records.week.notOnPhone')} />
          </ScrollBody>
        )}
      </WeekPager>
    </Screen>
  );
}
