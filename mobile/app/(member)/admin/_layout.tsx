import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UnlessArchived } from '@/components/admin/unless-archived';
import { NothingHere, ScrollScreen } from '@/components/ui';
import { useMembership } from '@/hooks/session/account';

function MinistersOnly({ children }: { children: ReactElement }): ReactElement {
  const { t } = useTranslation();
  if (useMembership().role === 'minister') return children;
  return (
    <ScrollScreen title={t('admin.title')}>
      <NothingHere icon="lock" title={t('errors.no_access')} hint={t('admin.ministersOnly')} />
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
