import {
  addWeeks,
  awayAfter,
  byName,
  type ClassSummary,
  type ReplyOf,
  type Roster,
  type RosterStudent,
} from '@ministry-records/core';
import { requireMember } from '../db/functions/access';
import * as inSql from '../db/functions/records';
import type { Names, StoredRoster, StoredStudent } from '../db/functions/records';
import { callFunction, evaluate, underRowSecurity, type CallerContext } from './caller';
import type { ParamsOf, QueryOf } from './requests';
import { datedRecord, recordState } from './stored-records';
import { begunWeek } from './sundays';

// SQL decides and gathers. Names are sorted here, because the engines share no Korean collation.

function rosterStudent(stored: StoredStudent, names: Names): RosterStudent {
  const { id, name, nameTag, birthYear, guardianNote, thisWeek, lastWeek, earlier, marks } = stored;
  const earlierRecord = earlier && datedRecord(earlier, names);
  const earlierMarks = Object.entries(marks ?? {})
    .map(([weekKey, attendance]) => ({ weekKey, attendance }))
    .sort((a, b) => (a.weekKey < b.weekKey ? 1 : -1));

  return {
    id,
    name,
    nameTag,
    birthYear,
    guardianNote,
    earlierRecord,
    earlierMarks,
    record: recordState(thisWeek, names),
    lastWeek: recordState(lastWeek, names),
    earlierMemo: earlierRecord && { weekKey: earlierRecord.weekKey, memo: earlierRecord.memo },
    away: awayAfter(lastWeek ? [lastWeek, ...earlierMarks] : earlierMarks),
  };
}

function teachersByName(ids: string[], names: Names): Roster['teachers'] {
  return [...new Set(ids)]
    .map((id) => ({ id, name: names[id] ?? '' }))
    .sort(byName)
    .map(({ id, name }) => ({ id, displayName: name }));
}

function arrangeRoster({ students, teacherIds, names, ...heading }: StoredRoster): Roster {
  return {
    teachers: teachersByName(teacherIds, names),
    students: students.map((student) => rosterStudent(student, names)).sort(byName),
    ...heading,
  };
}

export async function getRoster(
  context: CallerContext,
  { id, weekKey }: ParamsOf<'getRoster'>,
): Promise<Roster> {
  return arrangeRoster(await callFunction(context, inSql.getRoster({ wanted: id, week: weekKey })));
}

/** Each class is read only when it is wanted, so that memory does not grow with the department. */
export async function listRosters(
  context: CallerContext,
  { id, weekKey }: ParamsOf<'listRosters'>,
  { only, mine }: QueryOf<'listRosters'>,
): Promise<{ classIds: string[]; rosters: AsyncIterable<Roster> }> {
  const classes = await callFunction(context, inSql.listClasses({ department: id, week: weekKey }));
  classes.sort(byName);
  async function* rosters(): AsyncGenerator<Roster> {
    for (const { id, isHers } of classes) {
      if ((isHers || !mine) && (only?.includes(id) ?? true))
        yield getRoster(context, { id, weekKey });
    }
  }
  return { classIds: classes.map(({ id }) => id), rosters: rosters() };
}

export async function getOverview(
  context: CallerContext,
  { id, weekKey }: ParamsOf<'getOverview'>,
): Promise<ClassSummary[]> {
  const classes = await callFunction(context, inSql.getOverview({ department: id, week: weekKey }));
  return classes.sort(byName).map(({ teacherNames, ...summary }) => ({
    ...summary,

    teachers: teachersByName(Object.keys(teacherNames), teacherNames),
  }));
}

/** A query for each Sunday, so that a year of a large department holds nobody up. */
export async function getAttendance(
  context: CallerContext,
  id: string,
  { from, to }: QueryOf<'getAttendance'>,
): Promise<ReplyOf<'getAttendance'>> {
  const thisWeek = await underRowSecurity(context, async (tx) =>
    begunWeek(tx, await evaluate(tx, requireMember({ department: id }))),
  );
  const weeks = [];
  for (let weekKey = from; weekKey <= to && weekKey <= thisWeek; weekKey = addWeeks(weekKey, 1)) {
    const overview = await getOverview(context, { id, weekKey });
    const classes = overview.map(({ teachers, canEdit, ...counts }) => counts);
    if (classes.some(({ present, absent }) => present + absent > 0))
      weeks.push({ weekKey, classes });
  }
  return { weeks };
}

export async function getTimeline(
  context: CallerContext,
  studentId: string,
  { before, limit }: QueryOf<'getTimeline'>,
): Promise<ReplyOf<'getTimeline'>> {
  const { records, names } = await callFunction(
    context,
    inSql.getTimeline({ student: studentId, before_week: before || 'infinity', most: limit + 1 }),
  );
  const entries = records.slice(0, limit).map((record) => datedRecord(record, names));
  const last = records.length > limit ? entries.at(-1) : undefined;
  return { entries, nextBefore: last?.weekKey ?? null };
}
