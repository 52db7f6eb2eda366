import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MemberPage } from '@/components/admin/members/member-page';
import { LoadingScreen } from '@/components/ui/load-state';
import { useDepartmentPeople } from '@/hooks/admin/department';
import { findById } from '@/hooks/session/requests';

export default function MemberScreen(): ReactElement {
  const { t } = useTranslation();
  const found = findById(useDepartmentPeople(), useLocalSearchParams<{ id: string }>().id);
  if (!found.data) return <LoadingScreen title={t('members.list.title')} query={found} />;
  return <MemberPage member={found.data} />;
}
