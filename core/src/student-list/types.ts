export interface ListedStudent {
  name: string;
  birthYear: number | null;
  className: string | null;
  guardianNote: string | null;
}

export type ListProblemCode =
  // She is listed, without that detail.
  | 'birth_year_unclear'
  | 'class_too_long'
  | 'note_too_long'
  // She is listed, but the line might have meant something else.
  | 'columns_unclear'
  | 'quote_unmatched'
  // The line gives no student.
  | 'name_missing'
  | 'name_too_long'
  // The list gives no students at all.
  | 'too_many_students'
  | 'text_too_long';

export interface ListProblem {
  /** Counts from 1. */
  line: number;
  code: ListProblemCode;
}

export const COLUMN_ROLES = ['name', 'class', 'birth', 'note', 'leftOut'] as const;
export type ColumnRole = (typeof COLUMN_ROLES)[number];

export interface ListColumn {
  /** Empty in a table with no header. */
  heading: string;
  samples: string[];
  role: ColumnRole;
}

/** Why a student may have been misread. */
export type Doubt = 'notAName' | 'lineUnclear' | 'classGuessed';

export interface StudentList {
  students: ListedStudent[];
  problems: ListProblem[];
  /** By the student's index. */
  doubts: Record<number, Doubt>;
  /** What each column was taken for. A message has none. */
  columns: ListColumn[];
  /** The headings of columns that hold something, and for which a student has no field. */
  leftOutColumns: string[];
  /** Titles, totals and other lines that name no student. */
  leftOutLines: string[];
}

/** One student as the list spells her, not yet checked. */
export interface Entry {
  name: string;
  births: string[];
  className: string;
  notes: string[];
  doubt?: Doubt;
}

export interface Row {
  line: number;
  cells: string[];
}
