import { isWeekKey, readStudentList, type RequestOf } from '@ministry-records/core';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ClassPageProps } from '@/components/admin/classes/class-page';
import { StudentFields, useDetailsResolver } from '@/components/admin/students/student-fields';
import { FirstSundayField } from '@/components/admin/sunday-field';
import {
  Button,
  Card,
  Notice,
  ScrollScreen,
  SendProblem,
  SubmitBar,
  Text,
  TextButton,
} from '@/components/ui';
import { useCurrentWeek } from '@/hooks/records/week';
import { useCall } from '@/hooks/session/requests';
import { useAnnouncement } from '@/hooks/ui/announce';
import { useLeaveGuard } from '@/hooks/ui/leave-guard';
import { device } from '@/stores/device';
import { PasteForm } from './paste-form';

const BLANK = { name: '', birthYear: '', guardianNote: '' };
const NAMES_RECALLED = 3;

/** A student who has left the form, and whom the server has not yet confirmed. */
interface Unconfirmed {
  student: RequestOf<'createStudent'>['body'];
  error?: unknown;
}

/** Stays open, with the same first week, and is empty at once for the next name. */
export function AddStudentsForm({ linked }: ClassPageProps): ReactElement {
  const { t } = useTranslation();
  const { week } = useLocalSearchParams<{ week?: string }>();
  const thisWeek = useCurrentWeek();
  const create = useCall('createStudent');
  const form = useForm({ resolver: useDetailsResolver(), defaultValues: BLANK });
  const [firstWeek, setFirstWeek] = useState(week && isWeekKey(week) ? week : undefined);
  const [list, setList] = useState<string>();
  const [added, setAdded] = useState<string[]>([]);
  const [unconfirmed, setUnconfirmed] = useState<Unconfirmed[]>([]);
  useLeaveGuard(unconfirmed.length > 0 || (form.formState.isDirty && list === undefined));
  const news = added.length > 0 ? t('admin.students.added', { names: added.join(', ') }) : null;
  useAnnouncement(news);

  function track(student: Unconfirmed['student'], state?: Partial<Unconfirmed>): void {
    setUnconfirmed((all) => [
      ...all.filter((other) => other.student !== student),
      ...(state ? [{ student, ...state }] : []),
    ]);
  }

  async function send(student: Unconfirmed['student']): Promise<void> {
    track(student, {});
    try {
      const { name } = await create.mutateAsync({ body: student });
      track(student);
      setAdded((earlier) => [name, ...earlier].slice(0, NAMES_RECALLED));
    } catch (error) {
      track(student, { error });
    }
  }

  function takeList(text: string): boolean {
    const isList = /[\t\n]/.test(text.trim()) || readStudentList(text).students.length > 1;
    if (isList) setList(text);
    return isList;
  }

  const addOne = form.handleSubmit((details) => {
    void send({ ...details, id: device.newId(), classId: linked.id, firstWeek });
    form.reset(BLANK, { keepFieldsRef: true });
    form.setFocus('name');
  });
  const submit = (): void => void (takeList(form.getValues('name')) || addOne());

  // A list waits for the names that were typed before it, so that none of them is lost.
  if (list !== undefined && unconfirmed.length === 0)
    return <PasteForm linked={linked} initialText={list} initialWeek={firstWeek} />;
  return (
    <ScrollScreen
      title={t('admin.students.add')}
      subtitle={`${linked.name} · ${t('admin.classes.students', { count: linked.studentCount })}`}
      footer={
        <SubmitBar
          label={t('admin.students.addOne')}
          change={{ error: null, isPending: false }}
          onPress={submit}
        />
      }
    >
      <Button
        variant="outline"
        icon="clipboardList"
        label={t('paste.open')}
        onPress={() => setList(form.getValues('name'))}
      />
      {news && (
        <View role="alert">
          <Notice icon="check" text={news} />
        </View>
      )}
      {unconfirmed.map(({ student, error }) => (
        <Card key={student.id} className="gap-2 p-3">
          <Text variant="strong">
            {t(error ? 'admin.students.notAdded' : 'admin.students.adding', {
              name: student.name,
            })}
          </Text>
          {Boolean(error) && (
            <>
              <SendProblem error={error} />
              <Button variant="outline" label={t('common.retry')} onPress={() => send(student)} />
              <TextButton label={t('common.cancel')} onPress={() => track(student)} />
            </>
          )}
        </Card>
      ))}
      <StudentFields control={form.control} onSubmit={submit} takeList={takeList} />
      <FirstSundayField week={firstWeek} onChange={setFirstWeek} latest={thisWeek} />
    </ScrollScreen>
  );
}
