import { hasText, type DepartmentClass } from '@ministry-records/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ArchiveRow } from '@/components/admin/archive-row';
import { PinState } from '@/components/admin/members/pin-state';
import { PasteRow } from '@/components/admin/minister-prompts';
import { Card, ListRow, LoadState, ScrollScreen, Section, Text } from '@/components/ui';
import { useArchiveDepartment, useClasses, useDepartment } from '@/hooks/admin/department';
import { useMembership } from '@/hooks/session/account';
import { useDepartmentRefresh } from '@/hooks/session/requests';
import { goHome } from '@/lib/navigation';

/** Who is in the department, and how others get in. */
function AccessRows(): ReactElement {
  const { t } = useTranslation();
  const { data: department } = useDepartment();
  const count = department?.pendingCount ?? 0;
  return (
    <Card>
      <ListRow icon="keyRound" title={t('members.pin.title')} href="/admin/pin">
        {department && <PinState {...department} />}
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
        icon="users"
        title={t('members.list.title')}
        detail={count > 0 ? t('members.list.waiting', { count }) : undefined}
        unread={count > 0}
        href="/admin/members"
      />
    </Card>
  );
}

function DepartmentRows(): ReactElement {
  const { t } = useTranslation();
  const { departmentName, departmentArchived } = useMembership();
  return (
    <Section title={t('admin.department.title')}>
      <ListRow icon="pencil" title={t('admin.department.rename')} href="/admin/rename" />
      <ListRow icon="plus" title={t('admin.department.create')} href="/admin/new-department" />
      <ArchiveRow
        kind="department"
        subject={{ name: departmentName, archived: departmentArchived }}
        update={useArchiveDepartment().mutateAsync}
        onArchived={goHome}
      />
    </Section>
  );
}

function ClassSections(): ReactElement {
  const { t } = useTranslation();
  const { items: classes, query } = useClasses();
  if (!classes) return <LoadState query={query} />;

  const row = ({ id, name, archived, studentCount }: DepartmentClass): ReactElement => (
    <ListRow
      key={id}
      title={hasText(name) ? name : t('admin.students.noName')}
      detail={archived ? undefined : t('admin.classes.students', { count: studentCount })}
      href={`/admin/class/${id}`}
    />
  );
  const archivedRows = classes.filter(({ archived }) => archived).map(row);
  return (
    <>
      <Section title={t('admin.students.title')}>
        <PasteRow />
        <ListRow icon="search" title={t('admin.find.title')} href="/find-student" />
      </Section>
      <Section title={t('admin.classes.title')}>
        <ListRow icon="plus" title={t('admin.classes.add')} href="/admin/new-class" />
        {classes.filter(({ archived }) => !archived).map(row)}
      </Section>
      {archivedRows.length > 0 && (
        <Section title={t('admin.classes.archivedTitle')}>{archivedRows}</Section>
      )}
    </>
  );
}

export default function AdminScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen
      title={t('admin.title')}
      subtitle={useMembership().departmentName}
      onRefresh={useDepartmentRefresh()}
    >
      <AccessRows />
      <ClassSections />
      <DepartmentRows />
    </ScrollScreen>
  );
}
