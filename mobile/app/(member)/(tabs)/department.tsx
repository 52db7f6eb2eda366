import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WeekReport } from '@/components/department/week-report';
import { WeekMemosLink } from '@/components/roster/week-memos-link';
import { WeekPager } from '@/components/roster/week-pager';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { LoadState } from '@/components/ui/load-state';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { useDepartmentRefresh, useRefreshOnFocus } from '@/hooks/records/department-refresh';
import { useReportedWeek } from '@/hooks/records/home';
import { useRosters } from '@/hooks/records/rosters';
import { useShownWeek } from '@/hooks/records/week';
import { useMembership } from '@/hooks/session/account';

export default function DepartmentOverviewScreen(): ReactElement {
  const { t } = useTranslation();
  const { departmentName, churchName } = useMembership();
  const [weekKey, setWeek] = useShownWeek(useReportedWeek());
  const rosters = useRosters(weekKey);
  const refresh = useDepartmentRefresh();
  useRefreshOnFocus();
  return (
    <Screen
      isTab
      title={departmentName}
      subtitle={churchName}
      action={<WeekMemosLink weekKey={weekKey} />}
    >
      <WeekPager weekKey={weekKey} onChange={setWeek}>
        <ScrollBody onRefresh={refresh}>
          {rosters.data ? (
            <WeekReport weekKey={weekKey} rosters={rosters.data} />
          ) : (
            <LoadState query={rosters} offlineTitle={t('records.week.notOnPhone')} />
          )}
          <Card>
            <ListRow
              icon={Search}
              title={t('admin.find.title')}
              onPress={() => router.navigate('/find-student')}
            />
          </Card>
        </ScrollBody>
      </WeekPager>
    </Screen>
  );
}
