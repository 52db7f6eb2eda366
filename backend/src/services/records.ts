import {
  BLANK_RECORD,
  byName,
  recordIdOf,
  tally,
  type ClassSummary,
  type Named,
  type RecordState,
  type ReplyOf,
  type Roster,
  type RosterStudent,
  type WeekKey,
  type WeekRecord,
} from '@ministry-records/core';
import * as inSql from '../db/functions/records';
import type { StoredRoster, StoredStudent, Written } from '../db/functions/records';
import { callFunction, type CallerContext } from './caller';
import type { BodyOf, ParamsOf, QueryOf } from './requests';

// SQL decides and gathers. Names are sorted here, because the engines share no Korean collation.

const LATEST_STAMP = Date.UTC(9999, 0);

function rosterStudent({ records, ...student }: StoredStudent, week: WeekKey): RosterStudent {
  const states: Record<'record' | 'lastWeek', RecordState> = {
    record: BLANK_RECORD,
    lastWeek: BLANK_RECORD,
  };
  for (const { weekKey, ...state } of records) {
    states[weekKey === week ? 'record' : 'lastWeek'] = state;
  }
  return { ...student, ...states };
}

function arrangeRoster(roster: StoredRoster): Roster {
  const students = roster.students.map((student) => rosterStudent(student, roster.weekKey));
  return { ...roster, students: students.sort(byName) };
}

function weekRecord({ state, ...place }: Written): WeekRecord {
  return { id: recordIdOf(place.studentId, state.weekKey), ...place, ...state };
}

/** In UTC, to the millisecond, and within the years that the database accepts. */
function storableStamp(sent: string): string {
  return new Date(Math.min(Math.max(Date.parse(sent), 0), LATEST_STAMP)).toISOString();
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
): Promise<Roster[]> {
  const rosters = await callFunction(context, inSql.listRosters({ department: id, week: weekKey }));
  const classOf = (roster: Roster): Named => ({ id: roster.classId, name: roster.className });
  return rosters.map(arrangeRoster).sort((a, b) => byName(classOf(a), classOf(b)));
}

export async function getOverview(
  context: CallerContext,
  { id, weekKey }: ParamsOf<'getOverview'>,
): Promise<ClassSummary[]> {
  const summaries = await callFunction(
    context,
    inSql.getOverview({ department: id, week: weekKey }),
  );
  return summaries.sort(byName).map(({ teachers, marks, ...summary }) => ({
    ...summary,
    ...tally(marks),
    teachers: teachers
      .sort(byName)
      .map((teacher) => ({ id: teacher.id, displayName: teacher.name })),
  }));
}

export async function getTimeline(
  context: CallerContext,
  studentId: string,
  { before, limit }: QueryOf<'getTimeline'>,
): Promise<ReplyOf<'getTimeline'>> {
  const entries = await callFunction(
    context,
    inSql.getTimeline({ student: studentId, before_week: before || 'infinity', most: limit + 1 }),
  );
  const last = entries.length > limit ? entries[limit - 1] : undefined;
  return { entries: entries.slice(0, limit), nextBefore: last?.weekKey ?? null };
}

export async function putRecord(
  context: CallerContext,
  { studentId, weekKey }: ParamsOf<'putRecord'>['recordId'],
  { attendance, memo, updatedAt, seenMemoUpdatedAt }: BodyOf<'putRecord'>,
): Promise<WeekRecord> {
  const written = await callFunction(
    context,
    inSql.putRecord({
      student: studentId,
      week: weekKey,
      device: context.deviceId,
      new_attendance: attendance ?? null,
      new_memo: memo ?? null,
      sent: storableStamp(updatedAt),
      seen_memo_at: seenMemoUpdatedAt ? storableStamp(seenMemoUpdatedAt) : null,
    }),
  );
  return weekRecord(written);
}

export async function dismissReplacedMemo(context: CallerContext, id: string): Promise<WeekRecord> {
  return weekRecord(await callFunction(context, inSql.dismissReplacedMemo({ wanted: id })));
}
