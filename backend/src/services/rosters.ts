import {
  awayAfter,
  byName,
  tally,
  type ClassSummary,
  type Named,
  type ReplyOf,
  type Roster,
  type RosterStudent,
} from '@ministry-records/core';
import * as inSql from '../db/functions/records';
import type { Names, StoredRoster, StoredStudent } from '../db/functions/records';
import { callFunction, callFunctionForRows, type CallerContext } from './caller';
import type { ParamsOf, QueryOf } from './requests';
import { datedRecord, recordState } from './stored-records';

// SQL decides and gathers. Names are sorted here, because the engines share no Korean collation.

function rosterStudent(stored: StoredStudent, names: Names): RosterStudent {
  const [id, name, nameTag, birthYear, guardianNote, thisWeek, lastWeek, earlier, marks] = stored;
  const earlierRecord = earlier && datedRecord(earlier, names);
  const earlierMarks = Object.entries(marks ?? {})
    .map(([weekKey, attendance]) => ({ weekKey, attendance }))
    .sort((a, b) => (a.weekKey < b.weekKey ? 1 : -1));
  const lastMark = lastWeek ? [{ weekKey: lastWeek[0], attendance: lastWeek[1] }] : [];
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
    away: awayAfter([...lastMark, ...earlierMarks]),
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

export async function listRosters(
  context: CallerContext,
  { id, weekKey }: ParamsOf<'listRosters'>,
  wanted: string[] | null,
): Promise<ReplyOf<'listRosters'>> {
  const classes = await callFunctionForRows(
    context,
    inSql.listRosters({ department: id, week: weekKey, wanted }),
  );
  const nameOf = (one: (typeof classes)[number]): Named => ({
    id: one.classId,
    name: one.className,
  });
  classes.sort((a, b) => byName(nameOf(a), nameOf(b)));
  return {
    rosters: classes.filter((one) => 'students' in one).map(arrangeRoster),
    classIds: classes.map(({ classId }) => classId),
  };
}

export async function getOverview(
  context: CallerContext,
  { id, weekKey }: ParamsOf<'getOverview'>,
): Promise<ClassSummary[]> {
  const classes = await callFunction(context, inSql.getOverview({ department: id, week: weekKey }));
  return classes.sort(byName).map(({ teacherNames, marks, ...summary }) => ({
    ...summary,
    ...tally(marks),
    teachers: teachersByName(Object.keys(teacherNames), teacherNames),
  }));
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
