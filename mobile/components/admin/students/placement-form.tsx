import { addWeeks, laterOf, shownName, type Student, type WeekKey } from '@ministry-records/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ClassChoice } from '@/components/admin/classes/class-choice';
import type { ClassPageProps } from '@/components/admin/classes/class-page';
import { SundayField } from '@/components/admin/sunday-field';
import { Button, LoadingScreen, LoadState, Notice, ScrollScreen, SubmitBar } from '@/components/ui';
import { useClassStudents, useFromWeek, useMarksFrom } from '@/hooks/admin/class-students';
import { useClasses } from '@/hooks/admin/department';
import { useTicks } from '@/hooks/admin/ticks';
import { useCurrentWeek } from '@/hooks/records/week';
import { useCall } from '@/hooks/session/requests';
import { useWords } from '@/hooks/ui/dates';
import { leaveScreen } from '@/lib/navigation';
import { flashMessage } from '@/lib/toast';
import { hasJustArrived } from './student-facts';
import { StudentTicks } from './student-ticks';

type Action = 'move' | 'archive' | 'restore';

/** The Sunday from which they would all be back where they were, if that is where they are going. */
function undoingSunday(students: Student[], classId: string | undefined): WeekKey | undefined {
  const [week, other] = new Set(
    students.map((one) =>
      one.archived ? one.archivedFrom : one.previousClassId === classId && one.classSince,
    ),
  );
  return (other === undefined && week) || undefined;
}

/** Who starts ticked: those who left or came together, or else all but those who have just come. */
function usualGroup(
  students: Student[],
  classId: string | undefined,
  isArrival: (student: Student) => boolean,
): Student[] {
  const lastArchived = students.map((one) => one.archivedFrom ?? '').reduce(laterOf, '');
  if (students.some((one) => one.archived))
    return students.filter((one) => (one.archivedFrom ?? '') === lastArchived);
  const returning = students.filter((one) => isArrival(one) && one.previousClassId === classId);
  return returning.length > 0 ? returning : students.filter((one) => !isArrival(one));
}

/** Moves, archives or restores a class's students from a Sunday, or the one whom the link names. */
export function PlacementForm({
  linked,
  action,
}: ClassPageProps & { action: Action }): ReactElement {
  const { t, day } = useWords();
  const { student: onlyId } = useLocalSearchParams<{ student?: string }>();
  const thisWeek = useCurrentWeek();
  const classes = useClasses();
  const { query, items } = useClassStudents(linked.id);
  const move = useCall('moveStudents');
  const [classId, setClassId] = useState(action === 'restore' ? linked.id : undefined);
  const [chosenWeek, setChosenWeek] = useState<WeekKey>();

  const students = (items ?? []).filter(
    ({ id, archived }) => archived === (action === 'restore') && id === (onlyId ?? id),
  );
  const isArrival = (student: Student): boolean => hasJustArrived(student, thisWeek, chosenWeek);
  const usual = onlyId ? students : usualGroup(students, classId, isArrival);
  const ticks = useTicks<Student>(
    ({ id }) => id,
    (student) => usual.includes(student),
  );
  const chosen = students.filter(ticks.isTicked);
  const count = chosen.length;

  const [usualWeek] = useFromWeek(chosen);
  const earliest = chosen
    .map((one) => one.archivedFrom ?? one.earliestFromWeek ?? '')
    .reduce(laterOf, '');
  const week = laterOf(chosenWeek ?? (action === 'move' ? usualWeek : thisWeek), earliest);
  const dropped = useMarksFrom(action === 'archive' ? chosen : [], week);
  if (!items) return <LoadingScreen title={linked.name} query={query} />;

  function finish(): void {
    flashMessage('success', t(`admin.place.${action}.done`, { count }));
    const isClassDone = students.every((student) => chosen.includes(student) || isArrival(student));
    // At New Year, the next class is next.
    if (!onlyId && action !== 'restore' && isClassDone) router.dismissTo('/admin');
    else leaveScreen();
  }

  function submit(fromWeek: WeekKey): void {
    const to = action === 'archive' ? { archived: true as const } : { classId };
    const body = { studentIds: chosen.map(({ id }) => id), ...to, fromWeek };
    move.mutate({ body }, { onSuccess: finish });
  }

  const options = classes.items?.filter(
    ({ id, archived }) => !archived && (action === 'restore' || id !== linked.id),
  );
  const target = options?.find(({ id }) => id === classId);
  const isClassKnown = action === 'archive' || target !== undefined;
  const undoing = undoingSunday(chosen, classId);
  const offer =
    undoing && action !== 'archive'
      ? { week: undoing, label: t(`admin.place.${action}.offer`, { date: day(undoing) }) }
      : undefined;
  const dropsMarks = !!dropped.warning;
  const footer = (
    <SubmitBar
      label={t(dropsMarks ? 'admin.place.archive.afterLastMark' : `admin.place.${action}.submit`, {
        count,
      })}
      change={move}
      disabled={!isClassKnown || count === 0 || !dropped.isKnown}
      onPress={() => submit(dropsMarks ? addWeeks(dropped.lastWeek, 1) : week)}
    >
      {dropped.warning && <Notice capped tone="absent" text={dropped.warning} />}
      {dropsMarks && (
        <Button
          capped
          variant="outline"
          tone="danger"
          label={t('admin.place.archive.from', { date: day(week) })}
          onPress={() => submit(week)}
        />
      )}
    </SubmitBar>
  );
  const marked =
    action === 'move' && week <= thisWeek ? chosen.filter((one) => one.markedThisWeek).length : 0;
  return (
    <ScrollScreen
      title={t(`admin.place.${action}.title`)}
      subtitle={onlyId ? students.map(shownName).join() : linked.name}
      footer={footer}
    >
      {action !== 'archive' &&
        (options ? (
          <ClassChoice
            title={t('admin.place.toClass')}
            classes={options}
            chosen={target}
            onChange={setClassId}
          />
        ) : (
          <LoadState query={classes.query} />
        ))}
      {isClassKnown && (
        <SundayField week={week} onChange={setChosenWeek} earliest={earliest} offer={offer}>
          {marked > 0 ? (
            <Notice
              tone="absent"
              text={t('admin.place.move.marked', { count: marked, date: day(thisWeek) })}
            />
          ) : (
            <Notice text={t(`admin.place.${action}.hint`)} />
          )}
        </SundayField>
      )}
      {isClassKnown && !onlyId && (
        <StudentTicks students={students} ticks={ticks} chosenWeek={chosenWeek} />
      )}
    </ScrollScreen>
  );
}
