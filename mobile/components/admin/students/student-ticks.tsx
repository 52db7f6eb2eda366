import type { Student, WeekKey } from '@ministry-records/core';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ClassPageProps } from '@/components/admin/classes/linked-class';
import { Button } from '@/components/ui/button';
import { Choice } from '@/components/ui/choice';
import { FieldGroup } from '@/components/ui/field-group';
import { LoadingScreen } from '@/components/ui/loading-screen';
import { useClassStudents } from '@/hooks/admin/class-students';
import { useTicks, type Ticks } from '@/hooks/admin/ticks';
import { useCurrentWeek } from '@/hooks/records/week';
import { hasJustArrived, useStudentFacts } from './student-facts';

/** Starts with everyone in the class but those who have only just arrived. */
export function useStudentTicks(chosenWeek?: WeekKey): Ticks<Student> {
  const thisWeek = useCurrentWeek();
  return useTicks<Student>(
    ({ id }) => id,
    (student) => !student.archived && !hasJustArrived(student, thisWeek, chosenWeek),
  );
}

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
  return (
    <FieldGroup role="group" title={t('admin.students.title')}>
      <View className="flex-row flex-wrap">
        <Button
          variant="plain"
          label={t(areAllTicked ? 'admin.place.selectNone' : 'admin.place.selectAll')}
          onPress={() => ticks.set(students, () => !areAllTicked)}
        />
        {students.some(isNew) && !students.every(isNew) && (
          <Button
            variant="plain"
            label={t('admin.place.selectArrivals')}
            onPress={() => ticks.set(students, isNew)}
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

/** Shows a form once the class's students are known. */
export function WithStudents({
  linked,
  children,
}: ClassPageProps & { children: (students: Student[]) => ReactElement }): ReactElement {
  const { query, items } = useClassStudents(linked.id);
  const { refetch } = query;
  // A teacher may have marked someone since the list was read.
  useEffect(() => void refetch(), [refetch]);
  return items ? children(items) : <LoadingScreen title={linked.name} query={query} />;
}
