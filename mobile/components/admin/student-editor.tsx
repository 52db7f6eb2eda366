import { zodResolver } from '@hookform/resolvers/zod';
import type { Student } from '@ministry-records/core';
import { router } from 'expo-router';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SubmitBar } from '@/components/forms/submit-bar';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { useUpdateStudent } from '@/hooks/class-students';
import { useClass } from '@/hooks/classes';
import { useLeaveGuard } from '@/hooks/leave-guard';
import { flashMessage } from '@/lib/toast';
import { ArchiveRow } from './archive-row';
import { StudentFields, studentForm } from './student-fields';

export function StudentEditor({ student }: { student: Student }): ReactElement {
  const { id, name, birthYear, guardianNote, classId, archived } = student;
  const { t } = useTranslation();
  const className = useClass(classId).data?.name;
  const update = useUpdateStudent(id);
  const archive = useUpdateStudent(id);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(studentForm),
    values: { name, birthYear: String(birthYear ?? ''), guardianNote },
    // A refetch fills only the fields that have not been touched.
    resetOptions: { keepDirtyValues: true },
  });
  const leave = useLeaveGuard(Object.keys(formState.dirtyFields).length > 0);

  function finish(): void {
    flashMessage('success', t('common.saved'));
    leave();
  }
  const submit = handleSubmit((details) => update.mutate(details, { onSuccess: finish }));

  return (
    <Screen
      title={name}
      subtitle={[className, archived && t('admin.archived')].filter(Boolean).join(' · ')}
      footer={<SubmitBar label={t('common.save')} change={update} onPress={submit} />}
    >
      <ScrollBody>
        <StudentFields control={control} onSubmit={submit} />
        <Card>
          <ListRow
            icon={ArrowRightLeft}
            title={t('admin.students.move')}
            onPress={() => router.navigate(`/admin/student/${id}/move`)}
          />
          <ArchiveRow kind="students" subject={student} update={archive.mutateAsync} />
        </Card>
      </ScrollBody>
    </Screen>
  );
}
