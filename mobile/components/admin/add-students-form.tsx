import { zodResolver } from '@hookform/resolvers/zod';
import type { WeekKey } from '@ministry-records/core';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SubmitBar } from '@/components/forms/submit-bar';
import { Notice } from '@/components/ui/notice';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { useCreateStudent } from '@/hooks/class-students';
import { useLeaveGuard } from '@/hooks/leave-guard';
import { FirstWeekField } from './first-week-field';
import type { ClassPageProps } from './linked-class';
import { StudentFields, studentForm } from './student-fields';

const BLANK = { name: '', birthYear: '', guardianNote: '' };
const NAMES_RECALLED = 3;

/** Stays open, with the same first week, for the next name. */
export function AddStudentsForm({ linked }: ClassPageProps): ReactElement {
  const { t } = useTranslation();
  const create = useCreateStudent();
  const form = useForm({ resolver: zodResolver(studentForm), defaultValues: BLANK });
  const [firstWeek, setFirstWeek] = useState<WeekKey>();
  const [added, setAdded] = useState<string[]>([]);
  useLeaveGuard(form.formState.isDirty);

  function startNext(name: string, sent: typeof BLANK): void {
    setAdded((earlier) => [name, ...earlier].slice(0, NAMES_RECALLED));
    // Whatever was typed while it was on its way belongs to the next student.
    for (const field of studentForm.keyof().options) {
      if (form.getValues(field) === sent[field]) form.resetField(field);
    }
    form.reset(form.getValues(), { keepDefaultValues: true, keepFieldsRef: true });
    form.setFocus('name');
  }
  const submit = form.handleSubmit((details) => {
    if (create.isPending) return;
    const sent = form.getValues();
    create.mutate(
      { ...details, classId: linked.id, firstWeek },
      { onSuccess: ({ name }) => startNext(name, sent) },
    );
  });

  return (
    <Screen
      title={t('admin.students.add')}
      subtitle={`${linked.name} · ${t('admin.classes.students', { count: linked.studentCount })}`}
      footer={<SubmitBar label={t('admin.students.addOne')} change={create} onPress={submit} />}
    >
      <ScrollBody>
        {added.length > 0 && (
          <View role="alert">
            <Notice icon={Check} text={t('admin.students.added', { names: added.join(', ') })} />
          </View>
        )}
        <StudentFields control={form.control} onSubmit={submit} autoFocus />
        <FirstWeekField week={firstWeek} onChange={setFirstWeek} />
      </ScrollBody>
    </Screen>
  );
}
