import { LIMITS } from '../limits';
import { nameKey } from '../name-key';
import { countCodePoints, hasText, tidyName } from '../text';
import { readBirthYear } from './birth-year';
import { isGuardedName } from './guard';
import { readPiece, readPlainLine, type Reading } from './plain-lines';
import { isHeader, readRows } from './rows';
import { leftOutOf, readHeader, readTableRow, type Table } from './tables';
import type { Entry, ListProblemCode, Row, StudentList } from './types';
import { classIn, columnOf, isTeacher, isTitle, isTotal } from './words';

export interface ListOptions {
  /** Lets a list with no header name classes that do not end in 반. */
  classNames?: string[];
  thisYear?: number;
}

const LONGEST_TEXT = 1_000_000;
const MOST_CELLS = 40 * LIMITS.studentsPerBatch;

const isTooLong = (text: string): boolean =>
  text.length > LONGEST_TEXT || text.split(/[\t\n\r,;|]/, MOST_CELLS + 1).length > MOST_CELLS;

function refused(line: number, code: ListProblemCode): StudentList {
  return { students: [], problems: [{ line, code }], leftOutColumns: [], leftOutLines: [] };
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
  if (entry.isUnclear) report('columns_unclear');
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

/** Follows a list from row to row, since a header or a class's name governs the rows below it. */
function rowReader(list: StudentList, reading: Reading): (row: Row, isAbove: boolean) => Entry[] {
  let table: Table | undefined;
  let classAbove = '';
  let classColumns: string[] = [];
  const leftOut = new Set<string>();

  return ({ cells }, isAboveHeader) => {
    const filled = cells.filter(Boolean);
    const [first = ''] = filled;
    const skip = (): Entry[] => (list.leftOutLines.push(filled.join(' ')), []);
    const classes = cells.map((cell) => cell && classIn(cell, reading.classKeys));
    const classCount = classes.filter(Boolean).length;

    if (!filled.some(isGuardedName)) {
      if (isLoneHeader(filled) && (!table || filled.length === cells.length)) {
        table = undefined;
        return [];
      }
      if (isHeader(cells) && (!table || filled.filter(columnOf).length * 2 > filled.length)) {
        table = readHeader(cells);
        return [];
      }
      const isClassRow =
        classCount > 0 && filled.filter((c) => !isTeacher(c)).length === classCount;
      if (isClassRow && !table?.columns.includes('class')) {
        classAbove = classCount === 1 ? (classes.find(Boolean) ?? '') : '';
        classColumns = classCount > 1 ? classes : [];
        return [];
      }
      const isAlone = filled.length === 1;
      const isOther = isAlone && (isTitle(first) || isTeacher(first));
      if (isAboveHeader || isOther || filled.slice(0, 2).some(isTotal)) return skip();
    }

    let entries: Entry[];
    if (table) {
      for (const heading of leftOutOf(table, cells)) leftOut.add(heading);
      list.leftOutColumns = [...leftOut].slice(0, 50);
      entries = readTableRow(table, cells, reading);
    } else if (classColumns.length > 0) {
      if (isTeacher(first)) return skip();
      entries = cells.flatMap((cell, index) => {
        const className = classColumns[index] ?? '';
        return cell && !isTeacher(cell) ? [{ ...readPiece(cell, reading), className }] : [];
      });
    } else {
      entries = readPlainLine(cells, reading);
      // A class that leads its line holds for the lines below, as a merged cell does.
      const leads = readPiece(first, reading).className || classes[cells.indexOf(first) + 1];
      if (leads) classAbove = entries[0]?.className ?? '';
      if (!entries[0]?.name && !leads) return skip();
    }
    if (entries.length === 0) return skip();
    return entries.map((entry) => ({ ...entry, className: entry.className || classAbove }));
  };
}

/** Reads students from a pasted table or message, in Korean or English. */
export function readStudentList(text: string, options: ListOptions = {}): StudentList {
  if (isTooLong(text)) return refused(1, 'text_too_long');
  const { thisYear = new Date().getFullYear(), classNames = [] } = options;
  const { rows, problems } = readRows(text);
  const list: StudentList = { students: [], problems, leftOutColumns: [], leftOutLines: [] };
  const readRow = rowReader(list, { thisYear, classKeys: new Set(classNames.map(nameKey)) });
  const headerAt = rows.findIndex(
    ({ cells }) => isHeader(cells) || isLoneHeader(cells.filter(Boolean)),
  );

  for (const [index, row] of rows.entries()) {
    for (const entry of readRow(row, index < headerAt)) addEntry(list, row.line, entry, thisYear);
    if (list.students.length > LIMITS.studentsPerBatch)
      return refused(row.line, 'too_many_students');
  }
  return list;
}
