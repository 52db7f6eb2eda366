import type {
  Attendance,
  Named,
  Roster,
  RosterStudent,
  TimelineEntry,
  WeekRecord,
} from '@ministry-records/core';
import { sqlFunction } from '../sql-function';

export type StoredStudent = Omit<RosterStudent, 'record' | 'lastWeek'> & {
  records: TimelineEntry[];
};
export type StoredRoster = Omit<Roster, 'students'> & { students: StoredStudent[] };
export type StoredSummary = Named & { canEdit: boolean; teachers: Named[]; marks: Attendance[] };
export type Written = Omit<WeekRecord, keyof TimelineEntry | 'id'> & { state: TimelineEntry };

export const getRoster = sqlFunction('get_roster', {
  wanted: 'uuid',
  week: 'date',
}).gives<StoredRoster>();
export const listRosters = sqlFunction('list_rosters', { department: 'uuid', week: 'date' }).gives<
  StoredRoster[]
>();
export const getOverview = sqlFunction('get_overview', { department: 'uuid', week: 'date' }).gives<
  StoredSummary[]
>();
export const getTimeline = sqlFunction('get_timeline', {
  student: 'uuid',
  before_week: 'date',
  most: 'integer',
}).gives<TimelineEntry[]>();
export const putRecord = sqlFunction('put_record', {
  student: 'uuid',
  week: 'date',
  device: 'text',
  new_attendance: 'attendance',
  new_memo: 'text',
  sent: 'timestamp with time zone',
  seen_memo_at: 'timestamp with time zone',
}).gives<Written>();
export const dismissReplacedMemo = sqlFunction('dismiss_replaced_memo', {
  wanted: 'uuid',
}).gives<Written>();
