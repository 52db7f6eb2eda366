import { LIMITS } from '../limits';
import { countCodePoints, hasText, nameKey, tidyName } from '../text';
import { readBirthYear } from './birth-year';
import { guessColumns } from './columns';
import { isGuardedName } from './guard';
import { readPiece, readPlainLine, splitLabel, type Reading } from './plain-lines';
import { isHeader, readRows } from './rows';
import { tableReader } from './tables';
import type { ColumnRole, Entry, ListProblem, ListProblemCode, Row, StudentList } from './types';
import { classIn, columnOf, isTeacher, isTitle, isTotal, looksLikeName } from './words';

export interface ListOptions {
  /** Lets a list with no header name classes that do not end in 반. */
  classNames?: string[];
  thisYear?: number;
  /** What she says that the columns are, by their index. */
  roles?: Record<number, ColumnRole>;
}

const LONGEST_TEXT = 1_000_000;
const MOST_CELLS = 40 * LIMITS.studentsPerBatch;

const isTooLong = (text: string): boolean =>
  text.length > LONGEST_TEXT || text.split(/[\t\n\r,;|]/, MOST_CELLS + 1).length > MOST_CELLS;

function emptyList(problems: ListProblem[]): StudentList {
  return { students: [], problems, doubts: {}, columns: [], leftOutColumns: [], leftOutLines: [] };
}

function addEntry(list: StudentList, line: number, entry: Entry, thisYear: number): void {
  const report = (code: ListProblemCode): void => void list.problems.push({ line, code });
  function within(text: string, limit: number, code: ListProblemCode): string | null {
    if (countCodePoints(text) <= limit) return text || null;
    report(code);
    return null;
  }

  const { births } = entry;
  const note = entry.notes.join(' · ');
  if (!tidyName(entry.name) && (births[0] ?? note)) report('name_missing');
  const name = within(tidyName(entry.name), LIMITS.name, 'name_too_long');
  if (!name || !hasText(name)) return;

  const birthYear = births.map((birth) => readBirthYear(birth, thisYear)).find(Boolean) ?? null;
  if (births.length > 0 && !birthYear) report('birth_year_unclear');
  if (entry.doubt === 'lineUnclear') report('columns_unclear');
  if (entry.doubt) list.doubts[list.students.length] = entry.doubt;
  list.students.push({
    name,
    birthYear,
    className: within(tidyName(entry.className), LIMITS.name, 'class_too_long'),
    guardianNote: within(note, LIMITS.guardianNote, 'note_too_long'),
  });
}

/** A header that was pasted with spaces between its headings, or has only one. */
function isLoneHeader([first = '', second]: string[]): boolean {
  const words = first.split(/ +/, 20);
  const headings = words.filter(columnOf).length;
  return !second && (isHeader([first]) || (isHeader(words) && headings * 2 > words.length));
}

/** A word such as 학생 heads nothing when the row below has it too. */
function headerIndex(rows: Row[]): number {
  return rows.findIndex(({ cells }, at) => {
    const isOwn = (cell: string, index: number): boolean =>
      [at - 1, at + 1].every((other) => rows[other]?.cells[index] !== cell);
    return isHeader(cells.filter(isOwn)) || isLoneHeader(cells.filter(Boolean));
  });
}

/** The class in each cell of a row that names only classes and their teachers, or else nothing. */
function classesHeaded(cells: string[], { classKeys }: Reading): string[] {
  const parts = cells.map((cell) =>
    cell.split(/ [-–/] |: /).filter((part) => part && !isTeacher(part)),
  );
  const classes = parts.map(([part]) => (part ? classIn(part, classKeys) : ''));
  return classes.some(Boolean) && classes.filter(Boolean).length === parts.flat().length
    ? classes
    : [];
}

/** Titles, totals, and a teacher on a line of her own. */
function isAside(filled: string[]): boolean {
  const [first = '', second] = filled;
  return (!second && (isTitle(first) || isTeacher(first))) || filled.slice(0, 2).some(isTotal);
}

/** Follows a list from row to row, since a class's name governs the rows below it. */
function rowReader(
  list: StudentList,
  classNames: string[],
  reading: Reading,
): (cells: string[], isAboveHeader: boolean) => Entry[] {
  const readTableRow = tableReader(list.columns, classNames, reading);
  const hasClassColumn = list.columns.some(({ role }) => role === 'class');
  let classAbove = '';
  let classColumns: string[] = [];

  function readMessageRow(cells: string[]): Entry[] {
    if (isTeacher(cells[0] ?? '') && (classColumns.length > 0 || cells[0]?.includes(':')))
      return [];
    if (classColumns.length > 0) {
      return cells.flatMap((cell, index) => {
        const className = classColumns[index] ?? '';
        return cell && !isTeacher(cell) ? [{ ...readPiece(cell, reading), className }] : [];
      });
    }
    const { label, rest } = splitLabel(cells.filter(Boolean), reading);
    // A class that leads its line holds for the lines below, as a merged cell does.
    const leading =
      classIn(label, reading.classKeys) || readPiece(rest[0] ?? '', reading).className;
    if (leading) classAbove = leading;
    else if (label) list.leftOutLines.push(label);
    return readPlainLine(rest, reading).filter(({ name }) => name || leading);
  }

  return (cells, isAboveHeader) => {
    const filled = cells.filter(Boolean);
    const skip = (): Entry[] => (list.leftOutLines.push(filled.join(' ')), []);
    if (!filled.some(isGuardedName)) {
      const repeatsHeader = isHeader(cells) && filled.filter(columnOf).length * 2 > filled.length;
      if (repeatsHeader || isLoneHeader(cells)) return [];
      const classes = hasClassColumn ? [] : classesHeaded(cells, reading);
      if (classes.length > 0) {
        const [only = '', another] = classes.filter(Boolean);
        classAbove = another ? '' : only;
        classColumns = another ? classes : [];
        return [];
      }
      if (isAboveHeader || isAside(filled)) return skip();
    }
    const entries = (
      list.columns.length > 0 && classColumns.length === 0 ? readTableRow : readMessageRow
    )(cells);
    if (entries.length === 0) return skip();
    return entries.map((entry) => ({ ...entry, className: entry.className || classAbove }));
  };
}

/** Reads students from a pasted table or message, in Korean or English. */
export function readStudentList(text: string, options: ListOptions = {}): StudentList {
  if (isTooLong(text)) return emptyList([{ line: 1, code: 'text_too_long' }]);
  const { thisYear = new Date().getFullYear(), classNames = [], roles = {} } = options;
  const reading = { thisYear, classKeys: new Set(classNames.map(nameKey)) };
  const { rows, problems, hasTabs } = readRows(text);
  const headerAt = headerIndex(rows);
  const header = rows[headerAt]?.cells;
  const headings = header && header.filter(Boolean).length > 1 ? header : undefined;

  const list = emptyList(problems);
  list.columns = guessColumns(headings, rows.slice(headerAt + 1), hasTabs, reading).map(
    (column, index) => ({ ...column, role: roles[index] ?? column.role }),
  );
  list.leftOutColumns = list.columns.flatMap(({ heading, samples, role }) =>
    role === 'leftOut' && heading && samples.length > 0 && columnOf(heading) !== 'number'
      ? heading
      : [],
  );
  const readRow = rowReader(list, classNames, reading);
  for (const [index, { line, cells }] of rows.entries()) {
    for (const entry of index === headerAt ? [] : readRow(cells, index < headerAt)) {
      // Under a heading that says so, any text is a name.
      if (!header && !looksLikeName(entry.name.replace(/\(.{1,2}\)$/, '')))
        entry.doubt ??= 'notAName';
      addEntry(list, line, entry, thisYear);
    }
    if (list.students.length > LIMITS.studentsPerBatch)
      return emptyList([{ line, code: 'too_many_students' }]);
  }
  return list;
}
