import { Stack } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UnlessArchived } from '@/components/admin/unless-archived';
import { NothingHere } from '@/components/ui/nothing-here';
import { ScrollScreen } from '@/components/ui/screen';
import { useMembership } from '@/hooks/session/account';

function MinistersOnly({ children }: { children: ReactElement }): ReactElement {
  const { t } = useTranslation();
  if (useMembership().role === 'minister') return children;
  return (
    <ScrollScreen title={t('admin.title')}>
      <NothingHere icon={Lock} title={t('errors.no_access')} hint={t('admin.ministersOnly')} />
    </ScrollScreen>
  );
}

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
