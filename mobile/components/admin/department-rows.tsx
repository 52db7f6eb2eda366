import KeyRound from 'lucide-react-native/icons/key-round';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Section } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useArchiveDepartment, useDepartment } from '@/hooks/admin/department';
import { useMembership } from '@/hooks/session/account';
import { goHome } from '@/lib/navigation';
import { ArchiveRow } from './archive-row';
import { PinState } from './members/pin-state';

/** Who is in the department, and how others get in. */
export function AccessRows(): ReactElement {
  const { t } = useTranslation();
  const { data: department } = useDepartment();
  const count = department?.pendingCount ?? 0;
  return (
    <Card>
      <ListRow icon={KeyRound} title={t('members.pin.title')} href="/admin/pin">
        {department && <PinState department={department} />}
        {department?.pinGuard && (
          <Text variant="label" tone="absent">
            {t(
              department.invitationGuarded
                ? 'members.pin.guarded'
                : 'members.pin.guardedWithoutLink',
            )}
          </Text>
        )}
      </ListRow>
      <ListRow
        icon={Users}
        title={t('members.list.title')}
        detail={count > 0 ? t('members.list.waiting', { count }) : undefined}
        unread={count > 0}
        href="/admin/members"
      />
    </Card>
  );
}

export function DepartmentRows(): ReactElement {
  const { t } = useTranslation();
  const { departmentName, departmentArchived } = useMembership();
  return (
    <Section title={t('admin.department.title')}>
      <ListRow icon={Pencil} title={t('admin.department.rename')} href="/admin/rename" />
      <ListRow icon={Plus} title={t('admin.department.create')} href="/admin/new-department" />
      <ArchiveRow
        kind="department"
        subject={{ name: departmentName, archived: departmentArchived }}
        update={useArchiveDepartment().mutateAsync}
        onArchived={goHome}
      />
    </Section>
  );
}
