import { shownName, type Student, type WeekKey } from '@ministry-records/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ClassChoice } from '@/components/admin/classes/class-choice';
import type { ClassPageProps } from '@/components/admin/classes/linked-class';
import { LoadState } from '@/components/ui/load-state';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { SubmitBar } from '@/components/ui/submit-bar';
import { useMoveStudents } from '@/hooks/admin/class-students';
import { useClasses } from '@/hooks/admin/classes';
import { useCurrentWeek } from '@/hooks/records/week';
import { leaveScreen } from '@/lib/navigation';
import { flashMessage } from '@/lib/toast';
import { PlacementSunday, sundayOf, type PlacementAction } from './placement-sunday';
import { hasJustArrived } from './student-facts';
import { StudentTicks, useStudentTicks, WithStudents } from './student-ticks';

interface PlacementFormProps {
  action: PlacementAction;
  subtitle: string;
  fromClassId: string;
  students: Student[];
  /** For a class. Otherwise the form is about its one student. */
  hasTicks?: boolean;
}

/** Moves, archives or restores students from a Sunday. */
function PlacementForm(props: PlacementFormProps): ReactElement {
  const { action, subtitle, fromClassId, students, hasTicks } = props;
  const { t } = useTranslation();
  const thisWeek = useCurrentWeek();
  const classes = useClasses();
  const move = useMoveStudents();
  const [classId, setClassId] = useState(action === 'restore' ? fromClassId : undefined);
  const [chosenWeek, setChosenWeek] = useState<WeekKey>();
  const ticks = useStudentTicks(chosenWeek);

  const options = classes.data?.filter(
    ({ id, archived }) => !archived && (action === 'restore' || id !== fromClassId),
  );
  const target = options?.find(({ id }) => id === classId);
  const isPlaceKnown = action === 'archive' || target !== undefined;
  const chosen = hasTicks ? students.filter(ticks.isTicked) : students;
  const plan = { action, students: chosen, classId, chosenWeek };
  const count = chosen.length;

  function finish(): void {
    flashMessage('success', t(`admin.place.${action}.done`, { count }));
    const staying = students.filter((student) => !chosen.includes(student));
    const isClassDone = staying.every((student) => hasJustArrived(student, thisWeek, chosenWeek));
    // At New Year, the next class is next.
    if (hasTicks && isClassDone) router.dismissTo('/admin');
    else leaveScreen();
  }

  function submit(): void {
    const week = sundayOf(plan, thisWeek);
    move.mutate(
      {
        studentIds: chosen.map(({ id }) => id),
        ...(action === 'archive' ? { archived: true } : { classId }),
        // The server knows of marks made in the last moments, which this form may not.
        fromWeek: chosenWeek || week !== thisWeek ? week : undefined,
      },
      { onSuccess: finish },
    );
  }

  const label = t(`admin.place.${action}.submit`, { count });
  return (
    <Screen
      title={t(`admin.place.${action}.title`)}
      subtitle={subtitle}
      footer={
        <SubmitBar
          label={label}
          change={move}
          disabled={!isPlaceKnown || count === 0}
          onPress={submit}
        />
      }
    >
      <ScrollBody>
        {action !== 'archive' &&
          (options ? (
            <ClassChoice
              title={t('admin.place.toClass')}
              classes={options}
              chosen={target}
              onChange={setClassId}
            />
          ) : (
            <LoadState query={classes} />
          ))}
        {isPlaceKnown && <PlacementSunday plan={plan} onChange={setChosenWeek} />}
        {isPlaceKnown && hasTicks && (
          <StudentTicks students={students} ticks={ticks} chosenWeek={chosenWeek} />
        )}
      </ScrollBody>
    </Screen>
  );
}

export function ClassPlacement({
  linked,
  action,
}: ClassPageProps & { action: 'move' | 'archive' }): ReactElement {
  return (
    <WithStudents linked={linked}>
      {(students) => (
        <PlacementForm
          hasTicks
          action={action}
          subtitle={linked.name}
          fromClassId={linked.id}
          students={students.filter(({ archived }) => !archived)}
        />
      )}
    </WithStudents>
  );
}

export function StudentPlacement({
  student,
  action,
}: {
  student: Student;
  action: PlacementAction;
}): ReactElement {
  return (
    <PlacementForm
      action={action}
      subtitle={shownName(student)}
      fromClassId={student.classId}
      students={[student]}
    />
  );
}
