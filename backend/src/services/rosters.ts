import {
  addWeeks,
  awayAfter,
  byName,
  type Named,
  type ReplyOf,
  type Roster,
  type RosterStudent,
} from '@ministry-records/core';
import { sql } from 'drizzle-orm';
import { rowsOf } from '../db/engines/rows';
import type { Names, StoredRoster, StoredStudent } from '../db/stored';
import { callFunction, evaluate, underRowSecurity } from './caller';
import type { Service, Streamed } from './requests';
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

/** A roster with more is read in parts, so that memory grows with neither class nor department. */
const STUDENTS_AT_ONCE = 40;

export const getRoster: Service<'getRoster', Streamed<Roster>> = async (context, { params }) => {
  const { id: wanted, weekKey: week } = params;
  const most = STUDENTS_AT_ONCE;
  const read = async (chosen: string[] | null): Promise<Roster> =>
    arrangeRoster(await callFunction(context, 'get_roster', { wanted, week, chosen, most }));

  async function* everyone(): AsyncGenerator<RosterStudent> {
    const query = sql`select s.id, s.name from placements_in(${week}) p
      join students s on s.id = p.student_id where p.class_id = ${wanted}`;
    const all = await underRowSecurity(context, (tx) => rowsOf<Named>(tx, query));
    const ids = all.sort(byName).map(({ id }) => id);
    while (ids.length > 0) yield* (await read(ids.splice(0, most))).students;
  }

  const roster = await read(null);
  return roster.students.length < most ? roster : { ...roster, students: everyone() };
};

type Rosters = Streamed<ReplyOf<'listRosters'>>;

export const listRosters: Service<'listRosters', Rosters> = async (context, { params, query }) => {
  const { id: department, weekKey } = params;
  const classes = await callFunction(context, 'list_classes', { department, week: weekKey });
  classes.sort(byName);
  async function* rosters(): AsyncGenerator<Streamed<Roster>> {
    for (const { id, isHers } of classes) {
      if ((isHers || !query.mine) && (query.only?.includes(id) ?? true))
        yield getRoster(context, { params: { id, weekKey } });
    }
  }
  return { classIds: classes.map(({ id }) => id), rosters: rosters() };
};

export const getOverview: Service<'getOverview'> = async (context, { params: { id, weekKey } }) => {
  const stored = await callFunction(context, 'get_overview', { department: id, week: weekKey });
  const classes = stored.sort(byName).map(({ teacherNames, ...summary }) => ({
    ...summary,
    teachers: teachersByName(Object.keys(teacherNames), teacherNames),
  }));
  return { classes };
};

/** A query for each Sunday, so that a year of a large department holds nobody up. */
export const getAttendance: Service<'getAttendance'> = async (
  context,
  { params: { id }, query },
) => {
  const { from, to } = query;
  const thisWeek = await underRowSecurity(context, async (tx) =>
    begunWeek(tx, await evaluate(tx, 'require_member', { department: id })),
  );
  const weeks = [];
  for (let weekKey = from; weekKey <= to && weekKey <= thisWeek; weekKey = addWeeks(weekKey, 1)) {
    const overview = await getOverview(context, { params: { id, weekKey } });
    const classes = overview.classes.map(({ teachers, canEdit, ...counts }) => counts);
    if (classes.some(({ present, absent }) => present + absent > 0))
      weeks.push({ weekKey, classes });
  }
  return { weeks };
};

export const getTimeline: Service<'getTimeline'> = async (context, { params, query }) => {
  const { before, limit } = query;
  const { records, names } = await callFunction(context, 'get_timeline', {
    student: params.id,
    before_week: before || 'infinity',
    most: limit + 1,
  });
  const entries = records.slice(0, limit).map((record) => datedRecord(record, names));
  const last = records.length > limit ? entries.at(-1) : undefined;
  return { entries, nextBefore: last?.weekKey ?? null };
};
