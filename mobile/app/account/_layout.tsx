import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** These need no department: someone who was removed, or has not joined, has an account too. */
export default function AccountLayout(): ReactElement {
  const { bottom, left, right } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-card"
      style={{ paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
    >
      <Stack screenOptions={{ headerShown: false }} />
    </View>
  );
}
