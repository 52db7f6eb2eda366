import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NothingHere } from '@/components/ui/nothing-here';
import { ScrollScreen } from '@/components/ui/screen';
import { useMembership } from '@/hooks/session/account';

export function MinistersOnly({ children }: { children: ReactElement }): ReactElement {
  const { t } = useTranslation();
  if (useMembership().role === 'minister') return children;
  return (
    <ScrollScreen title={t('admin.title')}>
      <NothingHere icon={Lock} title={t('errors.no_access')} hint={t('admin.ministersOnly')} />
    </ScrollScreen>
  );
}
