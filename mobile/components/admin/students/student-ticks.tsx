import type { Student, WeekKey } from '@ministry-records/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Choice, FieldGroup, TextButton } from '@/components/ui';
import type { Ticks } from '@/hooks/admin/ticks';
import { useCurrentWeek } from '@/hooks/records/week';
import { hasJustArrived, useStudentFacts } from './student-facts';

interface StudentTicksProps {
  students: Student[];
  ticks: Ticks<Student>;
  chosenWeek?: WeekKey;
}

export function StudentTicks({ students, ticks, chosenWeek }: StudentTicksProps): ReactElement {
  const { t } = useTranslation();
  const factsOf = useStudentFacts(chosenWeek);
  const thisWeek = useCurrentWeek();
  const isNew = (student: Student): boolean => hasJustArrived(student, thisWeek, chosenWeek);
  const areAllTicked = students.every(ticks.isTicked);
  const areArrivalsTicked = students.every((student) => ticks.isTicked(student) === isNew(student));
  return (
    <FieldGroup role="group" title={t('admin.students.title')}>
      <View className="flex-row flex-wrap">
        <TextButton
          label={t(areAllTicked ? 'admin.place.selectNone' : 'admin.place.selectAll')}
          onPress={() => ticks.set(students, () => !areAllTicked)}
        />
        {students.some(isNew) && !students.every(isNew) && (
          <TextButton
            label={t(areArrivalsTicked ? 'admin.place.selectOthers' : 'admin.place.selectArrivals')}
            onPress={() => ticks.set(students, (student) => isNew(student) !== areArrivalsTicked)}
          />
        )}
      </View>
      {students.map((student) => (
        <Choice
          key={student.id}
          role="checkbox"
          {...factsOf(student)}
          checked={ticks.isTicked(student)}
          onPress={() => ticks.toggle(student)}
        />
      ))}
    </FieldGroup>
  );
}
