import type { Student } from '@ministry-records/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldGroup } from '@/components/forms/field-group';
import { SubmitBar } from '@/components/forms/submit-bar';
import { Choice } from '@/components/ui/choice';
import { LoadState } from '@/components/ui/load-state';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useUpdateStudent } from '@/hooks/class-students';
import { useClasses } from '@/hooks/classes';
import { leaveScreen } from '@/lib/navigation';
import { flashMessage } from '@/lib/toast';

export function MoveForm({ student }: { student: Student }): ReactElement {
  const { t } = useTranslation();
  const classes = useClasses();
  const update = useUpdateStudent(student.id);
  const [classId, setClassId] = useState(student.classId);

  function finish(): void {
    flashMessage('success', t('admin.students.moved'));
    leaveScreen();
  }

  return (
    <Screen
      title={t('admin.students.move')}
      subtitle={student.name}
      footer={
        <SubmitBar
          label={t('admin.students.moveAction')}
          change={update}
          disabled={classId === student.classId}
          onPress={() => update.mutate({ classId }, { onSuccess: finish })}
        />
      }
    >
      <ScrollBody>
        <Text tone="quiet">{t('admin.students.moveHint')}</Text>
        {classes.data ? (
          <FieldGroup title={t('admin.classes.title')}>
            {classes.data
              .filter(({ archived }) => !archived)
              .map(({ id, name, studentCount }) => (
                <Choice
                  key={id}
                  title={name}
                  detail={t('admin.classes.students', { count: studentCount })}
                  checked={id === classId}
                  onPress={() => setClassId(id)}
                />
              ))}
          </FieldGroup>
        ) : (
          <LoadState query={classes} />
        )}
      </ScrollBody>
    </Screen>
  );
}
