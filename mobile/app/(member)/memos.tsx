import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WeekMemos } from '@/components/roster/week-memos';
import { WeekPager } from '@/components/roster/week-pager';
import { LoadState } from '@/components/ui/load-state';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { useRoster, useRosters, type Loadable } from '@/hooks/records/rosters';
import { useLinkedWeek } from '@/hooks/records/week';
import { useMembership } from '@/hooks/session/account';
import { useLastKnown } from '@/hooks/ui/last-known';
import type { ShownRoster } from '@/services/records/read/rosters';

interface MemosPageProps {
  weekKey: string;
  subtitle: string | undefined;
  namesClasses: boolean;
  query: Loadable<ShownRoster[]>;
}

const chooseWeek = (week: string): void => router.setParams({ week });

function MemosPage({ subtitle, ...list }: MemosPageProps): ReactElement {
  const { t } = useTranslation();
  const { weekKey, query } = list;
  return (
    <Screen title={t('records.memos.title')} subtitle={subtitle}>
      <WeekPager weekKey={weekKey} onChange={chooseWeek}>
        {query.data ? (
          <WeekMemos key={weekKey} {...list} rosters={query.data} onChooseWeek={chooseWeek} />
        ) : (
          <ScrollBody>
            <LoadState query={query} offlineTitle={t('records.week.notOnPhone')} />
          </ScrollBody>
        )}
      </WeekPager>
    </Screen>
  );
}

function ClassMemos({ classId, weekKey }: { classId: string; weekKey: string }): ReactElement {
  const { data, ...query } = useRoster(classId, weekKey);
  return (
    <MemosPage
      weekKey={weekKey}
      subtitle={useLastKnown(data?.className)}
      namesClasses={false}
      query={{ ...query, data: data && [data] }}
    />
  );
}

function DepartmentMemos({ weekKey }: { weekKey: string }): ReactElement {
  const { departmentName } = useMembership();
  const query = useRosters(weekKey);
  return <MemosPage weekKey={weekKey} subtitle={departmentName} namesClasses query={query} />;
}

export default function WeekMemosScreen(): ReactElement {
  const { week, classId } = useLocalSearchParams<{ week?: string; classId?: string }>();
  const weekKey = useLinkedWeek(week);
  if (classId) return <ClassMemos classId={classId} weekKey={weekKey} />;
  return <DepartmentMemos weekKey={weekKey} />;
}
