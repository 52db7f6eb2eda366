import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { UnlessArchived } from '@/components/admin/unless-archived';
import { TabBar } from '@/components/navigation/tab-bar';
import { useNotifier } from '@/hooks/briefings/briefings';

export default function TabsLayout(): ReactElement {
  useNotifier();
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <UnlessArchived>{children}</UnlessArchived>}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}
