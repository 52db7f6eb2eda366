import { shownName, type Student, type WeekKey } from '@ministry-records/core';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SundayField } from '@/components/admin/sunday-field';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { SubmitBar } from '@/components/ui/submit-bar';
import { useUpdateStudent } from '@/hooks/admin/class-students';
import { useClass } from '@/hooks/admin/classes';
import { useCurrentWeek } from '@/hooks/records/week';
import { useLeaveGuard } from '@/hooks/ui/leave-guard';
import { openTimeline } from '@/lib/navigation';
import { flashMessage } from '@/lib/toast';
import { failureCode } from '@/services/api/api-error';
import { EraseForm } from './erase-form';
import { StudentFields, useDetailsResolver } from './student-fields';

const ICONS = { move: ArrowRightLeft, archive: Archive, restore: ArchiveRestore };

function StudentActions({
  student,
  onErase,
}: {
  student: Student;
  onErase: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const actions = student.archived ? (['restore'] as const) : (['move', 'archive'] as const);
  return (
    <Card>
      <ListRow
        icon={NotebookText}
        title={t('admin.students.timeline')}
        onPress={() => openTimeline(student.id)}
      />
      {actions.map((action) => (
        <ListRow
          key={action}
          icon={ICONS[action]}
          title={t(`admin.place.${action}.title`)}
          onPress={() =>
            router.navigate(`/admin/class/${student.classId}/${action}?student=${student.id}`)
          }
        />
      ))}
      <ListRow icon={Trash} tone="danger" title={t('admin.erase.row')} onPress={onErase} />
    </Card>
  );
}

export function StudentEditor({ student }: { student: Student }): ReactElement {
  const { id, name, birthYear, guardianNote, classId, archived } = student;
  const { t } = useTranslation();
  const thisWeek = useCurrentWeek();
  const className = useClass(classId).data?.name;
  const update = useUpdateStudent(id);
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

  function finish(): void {
    flashMessage('success', t('common.saved'));
    leave();
  }
  const submit = handleSubmit((details) => {
    // Another minister may have changed the other fields since they were read.
    const changed = Object.entries(details).filter(([field]) => field in dirtyFields);
    update.mutate({ ...Object.fromEntries(changed), firstWeek }, { onSuccess: finish });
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
    update.variables?.firstWeek && failureCode(update.error) === 'invalid_input';
  const isInNoWeek = archived && !student.archivedFrom;
  return (
    <Screen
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
      <ScrollBody>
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
        <StudentActions student={student} onErase={() => setErasing(true)} />
      </ScrollBody>
    </Screen>
  );
}
