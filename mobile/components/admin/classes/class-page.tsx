import type { DepartmentClass, StaffChange, Student } from '@ministry-records/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ArchiveRow } from '@/components/admin/archive-row';
import { useStudentFacts } from '@/components/admin/students/student-facts';
import {
  Button,
  Card,
  ListRow,
  NothingHere,
  PagedList,
  Screen,
  SectionTitle,
} from '@/components/ui';
import { useClassStudents } from '@/hooks/admin/class-students';
import { useDepartmentPeople, useTwinClassProblem } from '@/hooks/admin/department';
import { useCall } from '@/hooks/session/requests';

export interface ClassPageProps {
  linked: DepartmentClass;
}

function StaffRow({ linked, duty }: ClassPageProps & { duty: StaffChange['duty'] }): ReactElement {
  const { t } = useTranslation();
  const userIds = linked[`${duty}UserIds`];
  const staff = useDepartmentPeople().items?.filter(({ userId }) => userIds.includes(userId));
  const names = staff?.map(({ displayName }) => displayName).join(', ');
  return (
    <ListRow
      icon={duty === 'teacher' ? 'userRound' : 'users'}
      title={t(`admin.staff.${duty}UserIds`)}
      detail={userIds.length > 0 ? names : t('admin.staff.nobody')}
      href={`/admin/class/${linked.id}/${duty}s`}
    />
  );
}

export const ACTION_ICONS = {
  move: 'arrowRightLeft',
  archive: 'archive',
  restore: 'archiveRestore',
  copy: 'copy',
} as const;

function ClassActions({
  linked,
  students,
}: ClassPageProps & { students: Student[] }): ReactElement {
  const { t } = useTranslation();
  const { id, name, archived, studentCount } = linked;
  const update = useCall('updateClass');
  const twinProblem = useTwinClassProblem(id);
  const notEmpty = studentCount > 0 ? t('errors.class_has_students') : undefined;
  const canDo = {
    move: studentCount > 0,
    archive: studentCount > 0,
    restore: students.some((one) => one.archived),
    copy: true,
  };
  const actions = (['move', 'archive', 'restore', 'copy'] as const).filter(
    (action) => canDo[action],
  );
  return (
    <>
      <Card>
        {!archived && (
          <>
            <StaffRow linked={linked} duty="teacher" />
            <StaffRow linked={linked} duty="substitute" />
          </>
        )}
        <ListRow
          icon="pencil"
          title={t('admin.classes.rename')}
          href={`/admin/class/${id}/rename`}
        />
        <ArchiveRow
          kind="classes"
          subject={linked}
          update={(body) => update.mutateAsync({ params: { id }, body })}
          obstacle={archived ? twinProblem(name) : notEmpty}
        />
      </Card>
      <SectionTitle>{t('admin.students.title')}</SectionTitle>
      {!archived && (
        <Button
          icon="userPlus"
          label={t('admin.students.add')}
          href={`/admin/class/${id}/add-students`}
        />
      )}
      {students.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {actions.map((action) => (
            <Button
              key={action}
              variant="outline"
              className="grow"
              icon={ACTION_ICONS[action]}
              label={t(`admin.classes.selected.${action}`)}
              href={`/admin/class/${id}/${action}`}
            />
          ))}
        </View>
      )}
    </>
  );
}

export function ClassPage({ linked }: ClassPageProps): ReactElement {
  const { t } = useTranslation();
  const { id, name, archived, studentCount: count } = linked;
  const students = useClassStudents(id);
  const factsOf = useStudentFacts();
  return (
    <Screen
      title={name}
      subtitle={archived ? t('admin.archived') : t('admin.classes.students', { count })}
    >
      <PagedList
        {...students}
        header={<ClassActions linked={linked} students={students.items ?? []} />}
        renderItem={(student) => (
          <ListRow {...factsOf(student)} href={`/admin/student/${student.id}`} />
        )}
        empty={<NothingHere icon="users" title={t('admin.students.empty')} />}
      />
    </Screen>
  );
}
