import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WeekMemos } from '@/components/roster/week-memos';
import { WeekPager } from '@/components/roster/week-pager';
import { Screen } from '@/components/ui';
import { useRoster, useRosters } from '@/hooks/records/rosters';
import { useLinkedWeek } from '@/hooks/records/week';
import { useMembership } from '@/hooks/session/account';
import { useLastKnown } from '@/hooks/ui/last-known';

const chooseWeek = (week: string): void => router.setParams({ week });

/** One class's memos, or without a class the whole department's. */
export default function WeekMemosScreen(): ReactElement {
  const { t } = useTranslation();
  const { departmentName } = useMembership();
  const { week, classId } = useLocalSearchParams<{ week?: string; classId?: string }>();
  const weekKey = useLinkedWeek(week);
  const one = useRoster(classId, weekKey);
  const all = useRosters(weekKey, 'all', !classId);
  const className = useLastKnown(one.data?.className);
  const rosters = classId ? one.data && [one.data] : all.data;
  const shown = { weekKey, query: classId ? one : all };

  return (
    <Screen title={t('records.memos.title')} subtitle={classId ? className : departmentName}>
      <WeekPager {...shown} onChange={chooseWeek}>
        {rosters && (
          <WeekMemos
            key={weekKey}
            {...shown}
            rosters={rosters}
            namesClasses={!classId}
            onChooseWeek={chooseWeek}
          />
        )}
      </WeekPager>
    </Screen>
  );
}
