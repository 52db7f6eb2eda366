import { router, useLocalSearchParams } from 'expo-router';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ClassOverviewRow } from '@/components/roster/class-rows';
import { WeekPager } from '@/components/roster/week-pager';
import { Card } from '@/components/ui/card';
import { NothingHere } from '@/components/ui/nothing-here';
import { LoadState } from '@/components/ui/load-state';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { useMembership } from '@/hooks/account';
import { useDepartmentRefresh, useRefreshOnFocus } from '@/hooks/department-refresh';
import { useOverview } from '@/hooks/rosters';
import { useCurrentWeek, useLinkedWeek } from '@/hooks/week';

export default function DepartmentOverviewScreen(): ReactElement {
  const { t } = useTranslation();
  const { departmentName, churchName } = useMembership();
  const currentWeek = useCurrentWeek();
  const weekKey = useLinkedWeek(useLocalSearchParams<{ week?: string }>().week ?? currentWeek);
  const overview = useOverview(weekKey);
  const refresh = useDepartmentRefresh();
  useRefreshOnFocus();
  return (
    <Screen isTab title={departmentName} subtitle={churchName}>
      <WeekPager weekKey={weekKey} onChange={(week) => router.setParams({ week })}>
        <ScrollBody onRefresh={refresh}>
          {!overview.data ? (
            <LoadState query={overview} offlineTitle={t('records.week.notOnPhone')} />
          ) : overview.data.length === 0 ? (
            <NothingHere
              icon={LayoutGrid}
              title={t('department.overview.empty')}
              hint={t('department.overview.emptyHint')}
            />
          ) : (
            <Card>
              {overview.data.map((summary) => (
                <ClassOverviewRow key={summary.id} summary={summary} weekKey={weekKey} />
              ))}
            </Card>
          )}
        </ScrollBody>
      </WeekPager>
    </Screen>
  );
}
