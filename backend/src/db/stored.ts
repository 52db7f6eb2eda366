import type {
  Attendance,
  ClassSummary,
  DatedRecord,
  MemoText,
  Roster,
  Student,
  Topic,
  WeekKey,
  WeekRecord,
} from '@ministry-records/core';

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

export interface LogPosition {
  run: string;
  /** The transactions that have not committed. The last stands for all later ones too. */
  position: number[];
  databaseId: string;
}

export interface StoredChanges extends LogPosition {
  /** Null when the cursor cannot be followed. */
  stale: Topic[] | null;
  /** Holds a null where a change was to the whole department. */
  classIds: (string | null)[] | null;
  records: StoredWrite[];
  erasedStudentIds: string[];
}

export type StoredSummary = Omit<ClassSummary, 'teachers'> & { teacherNames: Names };
export type StoredTimeline = { records: StoredRecord[]; names: Names };
