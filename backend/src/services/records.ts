import {
  BLANK_RECORD,
  byName,
  recordIdOf,
  tally,
  type Attendance,
  type ClassSummary,
  type Named,
  type RecordState,
  type ReplyOf,
  type Roster,
  type RosterStudent,
  type TimelineEntry,
  type WeekKey,
  type WeekRecord,
} from '@ministry-records/core';
import { callFunction, type CallerContext } from './caller';
import type { BodyOf, ParamsOf, QueryOf } from './requests';

// SQL decides and gathers. Names are sorted here, because the engines share no Korean collation.

type StoredStudent = Omit<RosterStudent, 'record' | 'lastWeek'> & { records: TimelineEntry[] };
type StoredRoster = Omit<Roster, 'students'> & { students: StoredStudent[] };
type StoredSummary = Named & { canEdit: boolean; teachers: Named[]; marks: Attendance[] };
type Written = Omit<WeekRecord, keyof TimelineEntry | 'id'> & { state: TimelineEntry };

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
  return arrangeRoster(await callFunction(context, 'get_roster', id, weekKey));
}

export async function listRosters(
  context: CallerContext,
  { id, weekKey }: ParamsOf<'listRosters'>,
): Promise<Roster[]> {
  const rosters = await callFunction<StoredRoster[]>(context, 'list_rosters', id, weekKey);
  const classOf = (roster: Roster): Named => ({ id: roster.classId, name: roster.className });
  return rosters.map(arrangeRoster).sort((a, b) => byName(classOf(a), classOf(b)));
}

export async function getOverview(
  context: CallerContext,
  { id, weekKey }: ParamsOf<'getOverview'>,
): Promise<ClassSummary[]> {
  const summaries = await callFunction<StoredSummary[]>(context, 'get_overview', id, weekKey);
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
  const entries = await callFunction<TimelineEntry[]>(
    context,
    'get_timeline',
    studentId,
    before || 'infinity',
    String(limit + 1),
  );
  const last = entries.length > limit ? entries[limit - 1] : undefined;
  return { entries: entries.slice(0, limit), nextBefore: last?.weekKey ?? null };
}

export async function putRecord(
  context: CallerContext,
  { studentId, weekKey }: ParamsOf<'putRecord'>['recordId'],
  { attendance, memo, updatedAt, seenMemoUpdatedAt }: BodyOf<'putRecord'>,
): Promise<WeekRecord> {
  const written = await callFunction<Written>(
    context,
    'put_record',
    studentId,
    weekKey,
    context.deviceId,
    attendance ?? null,
    memo ?? null,
    storableStamp(updatedAt),
    seenMemoUpdatedAt ? storableStamp(seenMemoUpdatedAt) : null,
  );
  return weekRecord(written);
}

export async function dismissReplacedMemo(context: CallerContext, id: string): Promise<WeekRecord> {
  return weekRecord(await callFunction(context, 'dismiss_replaced_memo', id));
}
