import { addWeeks, hasText, shownName, type Student, type WeekKey } from '@ministry-records/core';
import { useCurrentWeek } from '@/hooks/records/week';
import { useWords } from '@/hooks/ui/dates';

/**
 * At New Year, a class may be moved after another has been moved into it. Those who came then,
 * or after the Sunday being chosen, should stay. A visitor goes with her class.
 */
export function hasJustArrived(student: Student, thisWeek: WeekKey, chosen?: WeekKey): boolean {
  const { archived, classSince, previousClassId } = student;
  const lastWeek = addWeeks(thisWeek, -1);
  const since = previousClassId
    ? chosen && chosen < lastWeek
      ? chosen
      : lastWeek
    : addWeeks(thisWeek, 1);
  return !archived && classSince !== null && classSince >= since;
}

/** The title and detail of a student's row. */
export function useStudentFacts(
  chosenWeek?: WeekKey,
): (student: Student & { className?: string }) => { title: string; detail: string } {
  const { t, day } = useWords();
  const thisWeek = useCurrentWeek();
  return (student) => {
    const { className, birthYear: year, archived, classSince } = student;
    const isNew = classSince && hasJustArrived(student, thisWeek, chosenWeek);
    const facts = [
      className,
      archived && t('admin.archived'),
      isNew && t('admin.students.justArrived', { date: day(classSince) }),
      year && t('student.born', { year }),
    ];
    return {
      title: hasText(student.name) ? shownName(student) : t('admin.students.noName'),
      detail: facts.filter(Boolean).join(' · '),
    };
  };
}
