import {
  addWeeks,
  BLANK_RECORD,
  type ClassSummary,
  type DatedRecord,
  type RecordState,
  type Roster,
  type WeekKey,
} from '@ministry-records/core';
import { ME_KEY, parseKey, recordKeys } from './cache-keys';
import type { Cached, DiskCache } from './disk-cache';

function isOld({ queryKey, data }: Cached): boolean {
  const { kind } = parseKey(queryKey);
  if (kind === 'roster') return !(data as Roster).teachers;
  return (
    kind === 'overview' || kind === 'confirmed' || (kind === 'timeline' && !Array.isArray(data))
  );
}

const upgradeAccount = (value: Cached): Cached =>
  value.queryKey[0] === ME_KEY[0]
    ? { ...value, data: { localeChosen: false, lostMemberships: [], ...(value.data as object) } }
    : value;

/** Rewrites what release 0.1 cached, so that a phone which upgrades with no signal can still record. */
export function upgradeCache(values: Cached[], cache: DiskCache): Cached[] {
  const old = values.filter(isOld).map((value) => ({ ...value, ...parseKey(value.queryKey) }));
  const find = (kind: string, weekKey: WeekKey, subjectId: string): unknown =>
    old.find((v) => v.kind === kind && v.weekKey === weekKey && v.subjectId === subjectId)?.data;

  function newest(record: RecordState, weekKey: WeekKey, studentId: string): RecordState {
    const reply = find('confirmed', weekKey, studentId) as RecordState | undefined;
    return { ...BLANK_RECORD, ...(reply && reply.revision > record.revision ? reply : record) };
  }

  function upgradeRoster(roster: Roster): Roster {
    const { weekKey, classId } = roster;
    const overview = find('overview', weekKey, '') as ClassSummary[] | undefined;
    const students = roster.students.map((student) => ({
      ...student,
      ...{ nameTag: '', earlierRecord: null, earlierMarks: [] },
      record: newest(student.record, weekKey, student.id),
      lastWeek: newest(student.lastWeek, addWeeks(weekKey, -1), student.id),
    }));
    const teachers = overview?.find(({ id }) => id === classId)?.teachers ?? [];
    return { ...roster, teachers, duty: null, beginsOn: null, students };
  }

  const upgraded = old.flatMap(({ queryKey, data, kind, departmentId, weekKey }): Cached[] => {
    if (kind === 'roster') return [{ queryKey, data: upgradeRoster(data as Roster) }];
    if (kind === 'timeline') {
      const entries = (data as { pages: { entries: DatedRecord[] }[] }).pages.flatMap(
        (page) => page.entries,
      );
      return [{ queryKey, data: entries.map((entry) => ({ ...BLANK_RECORD, ...entry })) }];
    }
    cache.keep(queryKey, () => undefined);
    if (kind !== 'overview') return [];
    const classIds = (data as ClassSummary[]).map(({ id }) => id);
    const listKey = [...recordKeys.rosters(departmentId, weekKey)];
    return [{ queryKey: listKey, data: { departmentId, weekKey, classIds } }];
  });
  for (const { queryKey, data } of upgraded) cache.keep(queryKey, () => data);
  return [...values.filter((value) => !isOld(value)).map(upgradeAccount), ...upgraded];
}
