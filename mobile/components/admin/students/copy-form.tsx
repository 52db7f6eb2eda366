import { writeStudentList, type Student } from '@ministry-records/core';
import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ClassPageProps } from '@/components/admin/classes/linked-class';
import { Button } from '@/components/ui/button';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/hooks/session/language';
import { leaveScreen } from '@/lib/navigation';
import { flashMessage } from '@/lib/toast';
import { StudentTicks, useStudentTicks, WithStudents } from './student-ticks';

function CopyForm({ linked, students }: ClassPageProps & { students: Student[] }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const ticks = useStudentTicks();
  const chosen = students.filter(ticks.isTicked);
  const count = chosen.length;

  async function copy(): Promise<void> {
    if (!(await setStringAsync(writeStudentList(chosen, locale)))) {
      return flashMessage('error', t('admin.copy.failed'));
    }
    flashMessage('success', t('admin.copy.done', { count }));
    leaveScreen();
  }

  return (
    <Screen
      title={t('admin.copy.title')}
      subtitle={linked.name}
      footer={
        <View className="px-4 py-3">
          <Button
            capped
            label={t('admin.copy.submit', { count })}
            disabled={count === 0}
            onPress={copy}
          />
        </View>
      }
    >
      <ScrollBody>
        <Text tone="quiet">{t('admin.copy.hint')}</Text>
        <StudentTicks students={students} ticks={ticks} />
      </ScrollBody>
    </Screen>
  );
}

export function ClassCopy({ linked }: ClassPageProps): ReactElement {
  return (
    <WithStudents linked={linked}>
      {(students) => <CopyForm linked={linked} students={students} />}
    </WithStudents>
  );
}
