import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WeekReport } from '@/components/department/week-report';
import { WeekMemosLink } from '@/components/roster/week-memos-link';
import { WeekPager } from '@/components/roster/week-pager';
import { Card, ListRow, Screen, ScrollBody } from '@/components/ui';
import { useReportedWeek } from '@/hooks/records/home';
import { useRosters } from '@/hooks/records/rosters';
import { useShownWeek } from '@/hooks/records/week';
import { useMembership } from '@/hooks/session/account';
import { useDepartmentRefresh } from '@/hooks/session/requests';

export default function DepartmentOverviewScreen(): ReactElement {
  const { t } = useTranslation();
  const { departmentName, churchName } = useMembership();
  const [weekKey, setWeek] = useShownWeek(useReportedWeek());
  const rosters = useRosters(weekKey);
  const refresh = useDepartmentRefresh();

  return (
    <Screen
      isTab
      title={departmentName}
      subtitle={churchName}
      action={<WeekMemosLink week={weekKey} />}
    >
      <WeekPager weekKey={weekKey} onChange={setWeek} query={rosters}>
        {rosters.data && (
          <ScrollBody onRefresh={refresh}>
            <WeekReport weekKey={weekKey} rosters={rosters.data} />
            <Card>
              <ListRow icon="search" title={t('admin.find.title')} href="/find-student" />
            </Card>
          </ScrollBody>
        )}
      </WeekPager>
    </Screen>
  );
}
