import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SyncBanner } from '@/components/sync/sync-banner';

/** Around every screen of a department: the sync banner, and room for the home bar. */
export function MemberFrame({
  routeName,
  children,
}: {
  routeName: string;
  children: ReactNode;
}): ReactElement {
  const { bottom, left, right } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-card"
      style={{ paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
    >
      <View className="flex-1">{children}</View>
      <SyncBanner linksToNotSaved={routeName !== 'not-saved'} />
    </View>
  );
}
