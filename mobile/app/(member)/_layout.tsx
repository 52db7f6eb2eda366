import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { MemberFrame } from '@/components/navigation/member-frame';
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
        <MemberFrame routeName={route.name}>{children}</MemberFrame>
      )}
    />
  );
}
