import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MemberPage } from '@/components/admin/members/member-page';
import { LoadingScreen } from '@/components/ui/loading-screen';
import { findById } from '@/hooks/admin/classes';
import { useDepartmentPeople } from '@/hooks/admin/members';

export default function MemberScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { query, items } = useDepartmentPeople();
  const found = findById(items, id, query);
  return found.data ? (
    <MemberPage member={found.data} />
  ) : (
    <LoadingScreen title={t('members.list.title')} query={found} />
  );
}
