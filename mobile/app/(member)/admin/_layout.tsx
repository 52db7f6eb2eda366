import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { UnlessArchived } from '@/components/admin/unless-archived';
import { MinistersOnly } from '@/components/admin/ministers-only';

export default function AdminLayout(): ReactElement {
  return (
    <Stack
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => (
        <MinistersOnly>
          <UnlessArchived>{children}</UnlessArchived>
        </MinistersOnly>
      )}
    />
  );
}
