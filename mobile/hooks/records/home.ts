import { addWeeks, type Tally, type WeekKey } from '@ministry-records/core';
import { useMembership } from '@/hooks/session/account';
import { leadsWithLastSunday, sumTallies } from '@/services/records/read/leading-week';
import type { ShownRoster } from '@/services/records/read/rosters';
import { useTallies } from './records';
import { useRosters, type Loadable } from './rosters';
import { useToday } from './week';

export interface WeekFigures {
  weekKey: WeekKey;
  /** Undefined until the week is on the phone. */
  counts: Tally | undefined;
}

/** A class, or with no `classId` the whole department, on the two Sundays that Home is about. */
export interface ClassFigures {
  classId: string | null;
  name: string;
  duty: ShownRoster['duty'];
  thisWeek: WeekFigures;
  lastWeek: WeekFigures;
  leadsWithLast: boolean;
}

interface Home {
  /** What the header and the main button are about. */
  main: ClassFigures;
  /** Her other classes, or for a minister every class. */
  listed: ClassFigures[];
  rosters: Loadable<ShownRoster[]>;
}

/** Counts by class, and under null for the department. */
function useCounts(rosters: ShownRoster[] | undefined): (id: string | null) => Tally | undefined {
  const tallies = useTallies(rosters);
  return (id) =>
    rosters && sumTallies(tallies.filter((_, at) => !id || rosters[at]?.classId === id));
}

export function useHome(): Home {
  const { role, classId: ownClassId, className, departmentName } = useMembership();
  const { week, daysToSunday } = useToday();
  const lastWeek = addWeeks(week, -1);
  const rosters = useRosters(week);
  const countsNow = useCounts(rosters.data);
  const countsBefore = useCounts(useRosters(lastWeek).data);

  const figuresOf = (
    classId: string | null,
    name: string,
    duty: ClassFigures['duty'],
  ): ClassFigures => ({
    classId,
    name,
    duty,
    thisWeek: { weekKey: week, counts: countsNow(classId) },
    lastWeek: { weekKey: lastWeek, counts: countsBefore(classId) },
    leadsWithLast: leadsWithLastSunday(role, daysToSunday, countsBefore(classId)),
  });
  const classes = (rosters.data ?? []).map((it) => figuresOf(it.classId, it.className, it.duty));
  // Her membership names her class before any roster has come.
  const own = ownClassId ? [figuresOf(ownClassId, className ?? '', 'teacher')] : [];
  const taught = [...own, ...classes.filter(({ duty }) => duty === 'teacher')];
  const hers = taught.length > 0 ? taught : classes.filter(({ duty }) => duty);
  const main =
    hers.find((it) => it.leadsWithLast && it.lastWeek.counts?.unrecorded) ??
    hers[0] ??
    figuresOf(null, departmentName, null);

  const isListed = ({ classId, duty }: ClassFigures): boolean =>
    role === 'minister' || (duty !== null && classId !== main.classId);
  return { main, listed: classes.filter(isListed), rosters };
}

/** The Sunday that the department's figures open on. */
export function useReportedWeek(): WeekKey {
  const { week, daysToSunday } = useToday();
  const lastWeek = addWeeks(week, -1);
  const counts = useCounts(useRosters(lastWeek).data)(null);
  return leadsWithLastSunday('minister', daysToSunday, counts) ? lastWeek : week;
}
