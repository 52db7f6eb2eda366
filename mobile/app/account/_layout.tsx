import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { AboveHomeBar } from '@/components/ui';

/** These need no department: someone who was removed, or has not joined, has an account too. */
export default function AccountLayout(): ReactElement {
  return (
    <AboveHomeBar>
      <Stack screenOptions={{ headerShown: false }} />
    </AboveHomeBar>
  );
}
