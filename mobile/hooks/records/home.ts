import { addWeeks, progress, sumTallies, type Tally, type WeekKey } from '@ministry-records/core';
import { useMembership } from '@/hooks/session/account';
import type { Loadable } from '@/hooks/session/requests';
import type { ShownRoster } from '@/services/records/read/rosters';
import { useTallies } from './records';
import { useHomeScope, useRosters } from './rosters';
import { useToday } from './week';

export interface WeekFigures {
  weekKey: WeekKey;
  /** Null stands for the whole department. */
  classId: string | null;
  /** Undefined until the week is on the phone. */
  counts: Tally | undefined;
}

/** A class or the department, on the two Sundays that Home is about. */
export interface ClassFigures {
  classId: string | null;
  name: string;
  duty: ShownRoster['duty'];
  thisWeek: WeekFigures;
  lastWeek: WeekFigures;
  leadsWithLast: boolean;
}

interface Home {
  /** What the header and the buttons are about. */
  main: ClassFigures;
  /** Her other classes, or for a minister every class. */
  listed: ClassFigures[];
  rosters: Loadable<ShownRoster[]>;
}

export const hasStudents = ({ counts }: WeekFigures): boolean =>
  !counts || progress(counts).total > 0;

function useFigures(
  weekKey: WeekKey,
  rosters: ShownRoster[] | undefined,
): (classId: string | null) => WeekFigures {
  const tallies = useTallies(rosters);
  return (classId) => {
    const counted = tallies.filter((_, at) => !classId || rosters?.[at]?.classId === classId);
    return { weekKey, classId, counts: rosters && sumTallies(counted) };
  };
}

/** The class that she had in those rosters' week: her present one if she had several. */
function classThen(rosters: ShownRoster[] = [], presentId: string | null): ShownRoster | undefined {
  const taught = rosters.filter(({ dutyThen }) => dutyThen === 'teacher');
  const hers = taught.length > 0 ? taught : rosters.filter(({ dutyThen }) => dutyThen);
  return hers.find(({ classId }) => classId === presentId) ?? hers[0];
}

export function useHome(): Home {
  const { role, classId: ownId, className, departmentName, joinedAt } = useMembership();
  const { week, daysToSunday } = useToday();
  const weekBefore = addWeeks(week, -1);
  const rosters = useRosters(week, useHomeScope());
  const before = useRosters(weekBefore, useHomeScope()).data;
  const [figuresNow, figuresBefore] = [
    useFigures(week, rosters.data),
    useFigures(weekBefore, before),
  ];

  function figuresOf(
    classId: string | null,
    name: string,
    duty: ClassFigures['duty'],
    lastId = classId,
  ): ClassFigures {
    const lastWeek = figuresBefore(lastId);
    const hadIt =
      before?.some((it) => it.classId === lastId && it.dutyThen) ?? joinedAt < weekBefore;
    const leadsWithLast =
      daysToSunday > 0 && hasStudents(lastWeek) && (hadIt || role === 'minister');
    return { classId, name, duty, thisWeek: figuresNow(classId), lastWeek, leadsWithLast };
  }

  const now = classThen(rosters.data, ownId);
  const mainId = now?.classId ?? ownId;
  // A minister's figures are about one class, or the department, on both Sundays.
  const lastId = role === 'minister' ? mainId : classThen(before, mainId)?.classId;
  const main = figuresOf(
    mainId,
    now?.className ?? className ?? departmentName,
    now?.dutyThen ?? null,
    lastId,
  );
  const listed = (rosters.data ?? [])
    .filter(({ classId }) => role === 'minister' || classId !== mainId)
    .map((it) => figuresOf(it.classId, it.className, it.duty));
  return { main, listed, rosters };
}

/** The Sunday that the department's figures open on: from Monday to Saturday, the one just gone. */
export function useReportedWeek(): WeekKey {
  const { week, daysToSunday } = useToday();
  const lastWeek = addWeeks(week, -1);
  const figures = useFigures(lastWeek, useRosters(lastWeek, 'all', daysToSunday > 0).data)(null);
  return daysToSunday > 0 && hasStudents(figures) ? lastWeek : week;
}
