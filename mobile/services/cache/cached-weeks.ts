import {
  addWeeks,
  BLANK_RECORD,
  progress,
  type ClassSummary,
  type RecordState,
  type Roster,
  type WeekKey,
  type WeekRecord,
} from '@ministry-records/core';
import type { QueryClient } from '@tanstack/react-query';
import { departmentKey, type offlineKeys } from './cache-keys';

export interface ShownRoster extends Roster {
  /** Set when the server has not been heard from this week, and this is the week we started from. */
  derivedFrom?: WeekKey;
}

interface CachedWeek<Data> {
  weekKey: WeekKey;
  data: Data;
}

/** Oldest first. */
function cachedWeeks<Data>(
  queries: QueryClient,
  departmentId: string,
  kind: keyof typeof offlineKeys,
  subjectId?: string,
): CachedWeek<Data>[] {
  return queries
    .getQueriesData<Data>({ queryKey: departmentKey(departmentId, kind) })
    .flatMap(([[, , , weekKey, subject], data]) =>
      data && (subjectId === undefined || subject === subjectId)
        ? [{ weekKey: String(weekKey), data }]
        : [],
    )
    .sort((a, b) => (a.weekKey < b.weekKey ? -1 : 1));
}

/** Only a week later than all that we have can be derived: an earlier one has records we lack. */
function startingPoint<Data>(
  cached: CachedWeek<Data>[],
  weekKey: WeekKey,
): CachedWeek<Data> | undefined {
  const newest = cached.at(-1);
  return newest && newest.weekKey < weekKey ? newest : undefined;
}

export function deriveRoster(
  queries: QueryClient,
  departmentId: string,
  weekKey: WeekKey,
  classId: string,
): ShownRoster | undefined {
  const start = startingPoint(
    cachedWeeks<Roster>(queries, departmentId, 'roster', classId),
    weekKey,
  );
  if (!start) return undefined;
  const isLastWeek = start.weekKey === addWeeks(weekKey, -1);
  const students = start.data.students.map((student) => ({
    ...student,
    record: BLANK_RECORD,
    lastWeek: isLastWeek ? student.record : BLANK_RECORD,
  }));
  return { ...start.data, weekKey, students, derivedFrom: start.weekKey };
}

export function deriveOverview(
  queries: QueryClient,
  departmentId: string,
  weekKey: WeekKey,
): ClassSummary[] | undefined {
  const start = startingPoint(
    cachedWeeks<ClassSummary[]>(queries, departmentId, 'overview'),
    weekKey,
  );
  return start?.data.map((summary) => ({
    ...summary,
    present: 0,
    absent: 0,
    unrecorded: progress(summary).total,
  }));
}

/** Every answer about one student that came in a roster or as the reply to a write. */
export function cachedRecords(
  queries: QueryClient,
  departmentId: string,
  studentId: string,
): (RecordState & { weekKey: WeekKey })[] {
  const inRosters = cachedWeeks<Roster>(queries, departmentId, 'roster').flatMap(
    ({ weekKey, data }) => {
      const student = data.students.find(({ id }) => id === studentId);
      if (!student) return [];
      return [
        { ...student.record, weekKey },
        { ...student.lastWeek, weekKey: addWeeks(weekKey, -1) },
      ];
    },
  );
  const replies = cachedWeeks<WeekRecord>(queries, departmentId, 'confirmed', studentId);
  return [...inRosters, ...replies.map(({ data }) => data)];
}
