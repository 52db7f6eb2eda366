import { Stack, useNavigation } from 'expo-router';
import i18next from 'i18next';
import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { SyncBanner } from '@/components/navigation/sync-banner';
import { AboveHomeBar } from '@/components/ui';
import { useRostersKeptOnPhone } from '@/hooks/records/rosters';
import { useMembership } from '@/hooks/session/account';
import { flashMessage } from '@/lib/toast';

/** A link or a notification can lead into another of her departments, so she is told when one has. */
function useSwitchNotice(): void {
  const { departmentId, departmentName: name } = useMembership();
  const shown = useRef(departmentId);
  const navigation = useNavigation();
  useEffect(() => {
    // Sign-up, which covers these screens, says more than this.
    if (shown.current !== departmentId && navigation.isFocused())
      flashMessage('success', i18next.t('settings.departments.switched', { name }));
    shown.current = departmentId;
  }, [departmentId, name, navigation]);
}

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
          <SyncBanner routeName={route.name} />
        </AboveHomeBar>
      )}
    />
  );
}
