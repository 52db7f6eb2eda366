import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SyncBanner } from '@/components/sync/sync-banner';
import { AboveHomeBar } from '@/components/ui/screen';
import { useRostersKeptOnPhone } from '@/hooks/records/rosters';
import { useSwitchNotice } from '@/hooks/session/switch-notice';

// A screen opened by a link still has Home behind it.
export const unstable_settings = { anchor: '(tabs)' };

export default function MemberLayout(): ReactElement {
  useRostersKeptOnPhone();
  useSwitchNotice();
  return (
    <Stack
      // From iOS 26 a right swipe anywhere is Back, which would take the swipe between weeks.
      screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
      screenLayout={({ route, children }) => (
        <AboveHomeBar>
          <View className="flex-1">{children}</View>
          <SyncBanner linksToNotSaved={route.name !== 'not-saved'} />
        </AboveHomeBar>
      )}
    />
  );
}
