import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MemberRow } from '@/components/admin/member-row';
import { NothingHere } from '@/components/ui/nothing-here';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { useMembership } from '@/hooks/account';
import { useMembers } from '@/hooks/members';

export default function MembersScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('members.list.title')} subtitle={useMembership().departmentName}>
      <PagedList
        {...useMembers()}
        keyOf={({ id }) => id}
        renderItem={(member) => <MemberRow member={member} />}
        empty={<NothingHere icon={Users} title={t('members.list.empty')} />}
      />
    </Screen>
  );
}
