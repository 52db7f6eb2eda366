import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormerMemberRow, MemberRow } from '@/components/admin/members/member-row';
import { Caption, Card, ListRow, NothingHere, PagedList, Screen, Segments } from '@/components/ui';
import { useDepartmentPeople } from '@/hooks/admin/department';
import { useMembership } from '@/hooks/session/account';
import { usePages, useThisDepartment } from '@/hooks/session/requests';

const LISTS = ['present', 'former'] as const;

function PresentMembers(): ReactElement {
  const { t } = useTranslation();
  return (
    <PagedList
      {...useDepartmentPeople()}
      header={
        <Card>
          <ListRow
            icon="userPlus"
            title={t('members.ministerInvite.title')}
            href="/admin/invite-minister"
          />
        </Card>
      }
      renderItem={(member) => (
        <MemberRow member={member} onPress={() => router.navigate(`/admin/member/${member.id}`)} />
      )}
      empty={<NothingHere icon="users" title={t('members.list.empty')} />}
    />
  );
}

function FormerMembers(): ReactElement {
  const { t } = useTranslation();
  return (
    <PagedList
      {...usePages('listFormerMembers', useThisDepartment(), { topic: 'members' })}
      header={<Caption className="px-1">{t('members.former.hint')}</Caption>}
      renderItem={(member) => <FormerMemberRow member={member} />}
      empty={<NothingHere icon="users" title={t('members.former.empty')} />}
    />
  );
}

export default function MembersScreen(): ReactElement {
  const { t } = useTranslation();
  const [list, setList] = useState<(typeof LISTS)[number]>('present');
  return (
    <Screen title={t('members.list.title')} subtitle={useMembership().departmentName}>
      <Segments
        options={LISTS.map((value) => ({ value, label: t(`members.list.${value}`) }))}
        value={list}
        onChange={setList}
      />
      {list === 'present' ? <PresentMembers /> : <FormerMembers />}
    </Screen>
  );
}
