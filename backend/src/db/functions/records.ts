import type {
  Attendance,
  ErrorCode,
  MemoVersion,
  Named,
  OwnReplacedMemo,
  ReplacedMemo,
  Roster,
  WeekKey,
} from '@ministry-records/core';
import { sqlFunction } from '../sql-function';

/** Display names by user id. */
export type Names = Record<string, string>;

export type StoredRecord = [
  weekKey: WeekKey,
  attendance: Attendance,
  attendanceAt: string | null,
  bulkBy: string | null,
  memo: string,
  memoAt: string | null,
  memoBy: string | null,
  revision: number,
  replacedMemos: ReplacedMemo[] | null,
];

export type StoredStudent = [
  id: string,
  name: string,
  nameTag: string,
  birthYear: number | null,
  guardianNote: string,
  thisWeek: StoredRecord | null,
  lastWeek: StoredRecord | null,
  earlierWithMemo: StoredRecord | null,
  earlierMarks: Record<WeekKey, Attendance> | null,
];

export type StoredWrite = [
  studentId: string,
  classId: string,
  departmentId: string,
  tappedBy: string | null,
  memoAuthorName: string | null,
  record: StoredRecord,
];

export interface StoredRoster extends Omit<Roster, 'students' | 'teachers'> {
  students: StoredStudent[];
  teacherIds: string[];
  names: Names;
}

const departmentWeek = { department: 'uuid', week: 'date' } as const;
const writes = { children: 'uuid[]', writes: 'json' } as const;

export const getRoster = sqlFunction('get_roster', {
  wanted: 'uuid',
  week: 'date',
}).gives<StoredRoster>();

export const listRosters = sqlFunction('list_rosters', {
  ...departmentWeek,
  wanted: 'uuid[]',
}).gives<(StoredRoster | Pick<StoredRoster, 'classId' | 'className'>)[]>();

export const getOverview = sqlFunction('get_overview', departmentWeek).gives<
  (Named & { canEdit: boolean; teacherNames: Names; marks: Attendance[] })[]
>();

export const getTimeline = sqlFunction('get_timeline', {
  student: 'uuid',
  before_week: 'date',
  most: 'integer',
}).gives<{ records: StoredRecord[]; names: Names }>();

export const putRecords = sqlFunction('put_records', writes).gives<(StoredWrite | ErrorCode)[]>();

export const putBatch = sqlFunction('put_batch', writes).gives<{
  results: (StoredWrite | ErrorCode)[];
  databaseId: string;
}>();

export const dismissReplacedMemo = sqlFunction('dismiss_replaced_memo', {
  wanted: 'uuid',
}).gives<StoredWrite>();

export const listOwnReplacedMemos = sqlFunction('list_own_replaced_memos', {}).gives<
  OwnReplacedMemo[]
>();

export const listMemoVersions = sqlFunction('list_memo_versions', {
  student: 'uuid',
  week: 'date',
}).gives<MemoVersion[]>();

export const deleteMemoVersion = sqlFunction('delete_memo_version', { wanted: 'uuid' }).gives<
  Record<string, never>
>();
