import type { Student } from '@ministry-records/core';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { NothingHere } from '@/components/ui/nothing-here';
import { ListRow } from '@/components/ui/list-row';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { useClassStudents } from '@/hooks/class-students';
import { useUpdateClass } from '@/hooks/classes';
import { useMembers } from '@/hooks/members';
import { ArchiveRow } from './archive-row';
import type { ClassPageProps } from './linked-class';
import type { Duty } from './staff-picker';

function StaffRow({ linked, duty }: ClassPageProps & { duty: Duty }): ReactElement {
  const { t } = useTranslation();
  const { items: members = [] } = useMembers();
  const count = linked[duty].length;
  const names = members
    .filter(({ userId }) => linked[duty].includes(userId))
    .map(({ displayName }) => displayName);
  // Some of them may be on a page of members that has not been read.
  const staff = names.length === count ? names.join(', ') : t('admin.staff.people', { count });
  return (
    <ListRow
      icon={duty === 'teacherUserIds' ? UserRound : Users}
      title={t(`admin.staff.${duty}`)}
      detail={staff || t('admin.staff.nobody')}
      onPress={() =>
        router.navigate(
          `/admin/class/${linked.id}/${duty === 'teacherUserIds' ? 'teachers' : 'substitutes'}`,
        )
      }
    />
  );
}

function ClassActions({ linked }: ClassPageProps): ReactElement {
  const { t } = useTranslation();
  const update = useUpdateClass(linked.id);
  return (
    <>
      <Card>
        {!linked.archived && (
          <>
            <StaffRow linked={linked} duty="teacherUserIds" />
            <StaffRow linked={linked} duty="substituteUserIds" />
          </>
        )}
        <ListRow
          icon={Pencil}
          title={t('admin.classes.rename')}
          onPress={() => router.navigate(`/admin/class/${linked.id}/rename`)}
        />
        <ArchiveRow kind="classes" subject={linked} update={update.mutateAsync} />
      </Card>
      {!linked.archived && (
        <Button
          icon={UserPlus}
          label={t('admin.students.add')}
          onPress={() => router.navigate(`/admin/class/${linked.id}/add-students`)}
        />
      )}
    </>
  );
}

function StudentRow({ student }: { student: Student }): ReactElement {
  const { t } = useTranslation();
  const { id, name, birthYear: year, archived } = student;
  const facts = [archived && t('admin.archived'), year && t('records.student.born', { year })];
  return (
    <ListRow
      title={name}
      detail={facts.filter(Boolean).join(' · ')}
      onPress={() => router.navigate(`/admin/student/${id}`)}
    />
  );
}

export function ClassPage({ linked }: ClassPageProps): ReactElement {
  const { t } = useTranslation();
  const { id, name, archived, studentCount: count } = linked;
  return (
    <Screen
      title={name}
      subtitle={archived ? t('admin.archived') : t('admin.classes.students', { count })}
    >
      <PagedList
        {...useClassStudents(id)}
        header={<ClassActions linked={linked} />}
        keyOf={(student) => student.id}
        renderItem={(student) => <StudentRow student={student} />}
        empty={<NothingHere icon={Users} title={t('admin.students.empty')} />}
      />
    </Screen>
  );
}
