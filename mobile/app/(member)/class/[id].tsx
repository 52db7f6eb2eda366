import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MarkRest } from '@/components/roster/mark-rest';
import { RosterList } from '@/components/roster/roster-list';
import { WeekMemosLink } from '@/components/roster/week-memos-link';
import { WeekPager } from '@/components/roster/week-pager';
import { Screen, SecondTapGuard } from '@/components/ui';
import { useRoster } from '@/hooks/records/rosters';
import { useShownWeek } from '@/hooks/records/week';
import { useLastKnown } from '@/hooks/ui/last-known';

export default function ClassRosterScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const [weekKey, chooseWeek] = useShownWeek();
  const query = useRoster(id, weekKey);
  const roster = query.data;
  const title = useLastKnown(roster?.className);
  return (
    <Screen
      title={title ?? t('records.roster.title')}
      action={title && <WeekMemosLink week={weekKey} classId={id} />}
      footer={
        roster?.canEdit &&
        roster.students.length > 0 && (
          <MarkRest key={weekKey} roster={roster} onChooseWeek={chooseWeek} />
        )
      }
    >
      <WeekPager weekKey={weekKey} onChange={chooseWeek} query={query}>
        {roster && (
          <RosterList key={weekKey} roster={roster} query={query} onChooseWeek={chooseWeek} />
        )}
      </WeekPager>
      <SecondTapGuard />
    </Screen>
  );
}
