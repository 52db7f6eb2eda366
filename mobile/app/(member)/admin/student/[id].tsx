import { shownName, type Student, type WeekKey } from '@ministry-records/core';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ACTION_ICONS } from '@/components/admin/classes/class-page';
import { EraseForm } from '@/components/admin/students/erase-form';
import { StudentFields, useDetailsResolver } from '@/components/admin/students/student-fields';
import { SundayField } from '@/components/admin/sunday-field';
import { Card, ListRow, LoadingScreen, Notice, ScrollScreen, SubmitBar } from '@/components/ui';
import { useClasses } from '@/hooks/admin/department';
import { useStudent } from '@/hooks/records/students';
import { useCurrentWeek } from '@/hooks/records/week';
import { findById, useCall } from '@/hooks/session/requests';
import { useLeaveGuard } from '@/hooks/ui/leave-guard';
import { leaveAsSaved } from '@/lib/navigation';
import { failureCode } from '@/services/api/api-error';

function StudentEditor({ student }: { student: Student }): ReactElement {
  const { id, name, birthYear, guardianNote, classId, archived } = student;
  const { t } = useTranslation();
  const thisWeek = useCurrentWeek();
  const className = findById(useClasses(), classId).data?.name;
  const update = useCall('updateStudent');
  const [chosenWeek, setChosenWeek] = useState<WeekKey>();
  const [isErasing, setErasing] = useState(false);
  const { control, formState, handleSubmit } = useForm({
    resolver: useDetailsResolver(),
    values: { name, birthYear: String(birthYear ?? ''), guardianNote },
    // A refetch fills only the fields that have not been touched.
    resetOptions: { keepDirtyValues: true },
  });
  const { dirtyFields } = formState;
  const firstWeek = chosenWeek === student.firstWeek ? undefined : chosenWeek;
  const leave = useLeaveGuard(Object.keys(dirtyFields).length > 0 || firstWeek !== undefined);

  const submit = handleSubmit((details) => {
    // Another minister may have changed the other fields since they were read.
    const changed = Object.entries(details).filter(([field]) => field in dirtyFields);
    const body = { ...Object.fromEntries(changed), firstWeek };
    update.mutate({ params: { id }, body }, { onSuccess: () => leave(leaveAsSaved) });
  });

  if (isErasing) {
    return (
      <EraseForm
        student={student}
        className={className}
        onCancel={() => setErasing(false)}
        onErased={leave}
      />
    );
  }
  const isWeekRefused =
    update.variables?.body.firstWeek && failureCode(update.error) === 'invalid_input';
  const isInNoWeek = archived && !student.archivedFrom;
  return (
    <ScrollScreen
      title={shownName(student)}
      subtitle={[className, archived && t('admin.archived')].filter(Boolean).join(' · ')}
      footer={
        <SubmitBar
          label={t('common.save')}
          change={isWeekRefused ? undefined : update}
          onPress={submit}
        />
      }
    >
      <StudentFields control={control} onSubmit={submit} id={id} />
      {!isInNoWeek && (
        <SundayField
          label={t('admin.sunday.first')}
          week={chosenWeek ?? student.firstWeek}
          onChange={setChosenWeek}
          latest={thisWeek}
        >
          {isWeekRefused && <Notice tone="danger" text={t('admin.sunday.hidesRecord')} />}
        </SundayField>
      )}
      <Card>
        <ListRow
          icon="notebookText"
          title={t('admin.students.timeline')}
          href={`/student/${id}?tab=timeline`}
        />
        {(archived ? (['restore'] as const) : (['move', 'archive'] as const)).map((action) => (
          <ListRow
            key={action}
            icon={ACTION_ICONS[action]}
            title={t(`admin.place.${action}.title`)}
            href={`/admin/class/${classId}/${action}?student=${id}`}
          />
        ))}
        <ListRow
          icon="trash"
          tone="danger"
          title={t('admin.erase.row')}
          onPress={() => setErasing(true)}
        />
      </Card>
    </ScrollScreen>
  );
}

export default function EditStudentScreen(): ReactElement {
  const { t } = useTranslation();
  const student = useStudent(useLocalSearchParams<{ id: string }>().id);
  if (!student.data) return <LoadingScreen title={t('admin.students.edit')} query={student} />;
  return <StudentEditor student={student.data} />;
}
