import type {
  Attendance,
  ClassSummary,
  DatedRecord,
  ErrorCode,
  MemoText,
  Named,
  OwnReplacedMemo,
  Roster,
  Student,
  WeekKey,
  WeekRecord,
} from '@ministry-records/core';
import { sqlFunction } from '../sql-function';

/** Display names by user id. */
export type Names = Record<string, string>;

export interface StoredRecord extends Pick<
  DatedRecord,
  'weekKey' | 'attendance' | 'memo' | 'revision'
> {
  attendanceAt: string | null;
  bulkBy: string | null;
  memoAt: string | null;
  memoBy: string | null;
  /** Null unless there are several. */
  writerNames: string[] | null;
  beside: MemoText[] | null;
}

export interface StoredStudent extends Pick<
  Student,
  'id' | 'name' | 'nameTag' | 'birthYear' | 'guardianNote'
> {
  thisWeek: StoredRecord | null;
  lastWeek: StoredRecord | null;
  /** The latest with a memo, when last week has none. */
  earlier: StoredRecord | null;
  marks: Record<WeekKey, Attendance> | null;
}

export interface StoredWrite extends Pick<WeekRecord, 'studentId' | 'classId' | 'departmentId'> {
  tappedBy: string | null;
  authorName: string | null;
  record: StoredRecord;
}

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

export const listClasses = sqlFunction('list_classes', departmentWeek).gives<
  (Named & { isHers: boolean })[]
>();

export const getOverview = sqlFunction('get_overview', departmentWeek).gives<
  (Omit<ClassSummary, 'teachers'> & { teacherNames: Names })[]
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
}).gives<MemoText[]>();

export const deleteMemoVersion = sqlFunction('delete_memo_version', { wanted: 'uuid' }).gives<
  Record<string, never>
>();
