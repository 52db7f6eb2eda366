import { addWeeks, type Student, type WeekKey } from '@ministry-records/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SundayField } from '@/components/admin/sunday-field';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useCurrentWeek } from '@/hooks/records/week';
import { useDateWords } from '@/hooks/ui/dates';

export type PlacementAction = 'move' | 'archive' | 'restore';

export interface Plan {
  action: PlacementAction;
  students: Student[];
  classId: string | undefined;
  chosenWeek: WeekKey | undefined;
}

const laterOf = (a: WeekKey, b: WeekKey): WeekKey => (a > b ? a : b);

function earliestFor({ students }: Plan): WeekKey {
  return students.map((one) => one.archivedFrom ?? one.earliestFromWeek ?? '').reduce(laterOf, '');
}

/** One Sunday for all of them, so that a day which is half marked keeps its count. */
export function sundayOf(plan: Plan, thisWeek: WeekKey): WeekKey {
  const waits = plan.action !== 'archive' && plan.students.some((one) => one.markedThisWeek);
  return laterOf(plan.chosenWeek ?? addWeeks(thisWeek, waits ? 1 : 0), earliestFor(plan));
}

/** The Sunday from which they would all be back where they were. */
function undoingSunday({ action, students, classId }: Plan): WeekKey | null {
  const [first] = students;
  if (!first || action === 'archive') return null;
  if (action === 'restore') return first.archivedFrom;
  const cameTogether = students.every(
    ({ previousClassId, classSince }) =>
      previousClassId === classId && classSince === first.classSince,
  );
  return cameTogether ? first.classSince : null;
}

export function PlacementSunday({
  plan,
  onChange,
}: {
  plan: Plan;
  onChange: (week: WeekKey) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { day } = useDateWords();
  const thisWeek = useCurrentWeek();
  const nextWeek = addWeeks(thisWeek, 1);
  const { action, students } = plan;
  const week = sundayOf(plan, thisWeek);
  const count = students.filter(({ markedThisWeek }) => markedThisWeek).length;
  const changesCount = count > 0 && week <= thisWeek && action !== 'restore';
  const offered = action === 'archive' ? changesCount && nextWeek : undoingSunday(plan);
  const offer = offered
    ? { week: offered, label: t(`admin.place.${action}.offer`, { date: day(offered) }) }
    : undefined;

  return (
    <SundayField
      label={t('admin.sunday.from')}
      week={week}
      onChange={onChange}
      earliest={earliestFor(plan)}
      latest={nextWeek}
      offer={offer}
    >
      {changesCount ? (
        <Notice
          tone="absent"
          text={t(`admin.place.${action}.marked`, { count, date: day(thisWeek) })}
        />
      ) : (
        <Text variant="small" tone="quiet" className="px-1">
          {t(`admin.place.${action}.hint`)}
        </Text>
      )}
    </SundayField>
  );
}
