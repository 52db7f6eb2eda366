import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MinisterPrompts } from '@/components/admin/minister-prompts';
import { DraftRows } from '@/components/briefings/draft-rows';
import { UnreadNews } from '@/components/briefings/unread-news';
import { ClassBars } from '@/components/home/class-bars';
import { HomeHeader } from '@/components/home/home-header';
import { HomeScreenCard } from '@/components/home/home-screen-card';
import { NotSeenLately } from '@/components/home/not-seen-lately';
import { RecordingLinks } from '@/components/home/recording-links';
import { LostMemberships } from '@/components/sign-up/lost-memberships';
import { COLUMN, LoadState, usePullToRefresh } from '@/components/ui';
import { useHome } from '@/hooks/records/home';
import { useMembership } from '@/hooks/session/account';
import { useDepartmentRefresh } from '@/hooks/session/requests';

export default function HomeScreen(): ReactElement {
  const isMinister = useMembership().role === 'minister';
  const { main, listed, rosters } = useHome();
  const { top } = useSafeAreaInsets();
  const refreshControl = usePullToRefresh(useDepartmentRefresh());

  return (
    <View className="flex-1 bg-ground">
      <View className="bg-night-start" style={{ height: top }} />
      <ScrollView refreshControl={refreshControl}>
        <HomeHeader main={main} />
        <View className={`${COLUMN} gap-3 p-4`}>
          <LostMemberships />
          {rosters.data || main.classId ? (
            <RecordingLinks main={main} />
          ) : (
            <LoadState query={rosters} />
          )}
          <DraftRows />
          <UnreadNews />
          {isMinister ? <MinisterPrompts /> : <ClassBars classes={listed} />}
          <HomeScreenCard />
          <NotSeenLately rosters={rosters.data} />
          {isMinister && <ClassBars classes={listed} />}
        </View>
      </ScrollView>
    </View>
  );
}
