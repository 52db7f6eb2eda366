import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MinisterPrompts } from '@/components/admin/minister-prompts';
import { ClassBars } from '@/components/home/class-bars';
import { HomeHeader } from '@/components/home/home-header';
import { RecordingLinks } from '@/components/home/recording-links';
import { LatestNotifications } from '@/components/notifications/latest-notifications';
import { ReplyCard } from '@/components/notifications/reply-card';
import { usePullToRefresh } from '@/components/ui/pull-to-refresh';
import { COLUMN } from '@/components/ui/screen';
import { useMembership } from '@/hooks/account';
import { useDepartmentRefresh, useRefreshOnFocus } from '@/hooks/department-refresh';
import { useCurrentWeek } from '@/hooks/week';

export default function HomeScreen(): ReactElement {
  const { role } = useMembership();
  const weekKey = useCurrentWeek();
  const { top } = useSafeAreaInsets();
  const refreshControl = usePullToRefresh(useDepartmentRefresh());
  useRefreshOnFocus();
  return (
    <View className="flex-1 bg-ground">
      <View className="bg-night-start" style={{ height: top }} />
      <ScrollView refreshControl={refreshControl}>
        <HomeHeader weekKey={weekKey} />
        <View className={`${COLUMN} gap-3 p-4`}>
          <RecordingLinks weekKey={weekKey} />
          {role === 'minister' && <MinisterPrompts />}
          <ReplyCard />
          <LatestNotifications />
          {role === 'minister' && <ClassBars weekKey={weekKey} />}
        </View>
      </ScrollView>
    </View>
  );
}
