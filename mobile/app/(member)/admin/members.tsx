import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MemberRow } from '@/components/admin/member-row';
import { EmptyState } from '@/components/ui/empty-state';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { useMembership } from '@/hooks/account';
import { useMembers } from '@/hooks/members';

export default function MembersScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('admin.members.title')} subtitle={useMembership().departmentName}>
      <PagedList
        {...useMembers()}
        keyOf={({ id }) => id}
        renderItem={(member) => <MemberRow member={member} />}
        empty={<EmptyState icon={Users} title={t('admin.members.empty')} />}
      />
    </Screen>
  );
}
