import { readPiece, SEX, type Reading } from './plain-lines';
import type { ColumnRole, ListColumn, Row } from './types';
import { classIn, columnOf, looksLikeName } from './words';

// The first guess at what each column is. Only what is plain is guessed, since she can change it.

const SAMPLES = 3;

const mostly = (cells: string[], test: (cell: string) => unknown): boolean =>
  cells.filter(test).length * 2 > cells.length;

function roleOfCells(cells: string[], reading: Reading): ColumnRole {
  if (cells.length === 0 || mostly(cells, (cell) => /^\d{0,3}$/.test(cell.replace(SEX, ''))))
    return 'leftOut';
  if (mostly(cells, (cell) => classIn(cell, reading.classKeys))) return 'class';
  if (mostly(cells, (cell) => readPiece(cell, reading).births[0]?.length === cell.length))
    return 'birth';
  const areVaried = new Set(cells).size * 2 > cells.length;
  return areVaried && mostly(cells, (cell) => looksLikeName(readPiece(cell, reading).name))
    ? 'name'
    : 'note';
}

function rolesOfHeadings(headings: string[], cells: string[][]): ColumnRole[] {
  const kinds = headings.map(columnOf);
  // A class that is only "1" or "가" needs its grade. One with a name may span grades.
  const needsGrade = mostly(cells[kinds.indexOf('class')] ?? [], (cell) =>
    /^(?:\d+|.) ?반?$/.test(cell),
  );
  const hasLastName = headings.some((heading) => /last|surname/i.test(heading));
  return kinds.map((kind, index) => {
    if (kind === 'grade') return needsGrade ? 'class' : 'leftOut';
    // Beside a last name, a family name is the household's.
    if (kind === 'family')
      return hasLastName && /family/i.test(headings[index] ?? '') ? 'leftOut' : 'name';
    if (kind === 'given') return 'name';
    return !kind || kind === 'number' ? 'leftOut' : kind;
  });
}

/** With no header, rows that hold more than a class and its children are a table. */
function isTable(roles: ColumnRole[], rows: string[][], hasTabs: boolean): boolean {
  const details = roles.filter((role, index) => role !== 'name' && (index > 0 || role !== 'class'));
  if (hasTabs) return details.length > 0;
  const count = (wanted: ColumnRole): number => details.filter((role) => role === wanted).length;
  return (
    rows.every(({ length }) => length === roles.length) &&
    roles.includes('name') &&
    (count('birth') === 1 || count('class') > 0)
  );
}

/** Empty for a message. */
export function guessColumns(
  headings: string[] | undefined,
  body: Row[],
  hasTabs: boolean,
  reading: Reading,
): ListColumn[] {
  const rows = body
    .map(({ cells }) => cells)
    .filter((row) => row.length > 1)
    .slice(0, 200);
  const length = Math.min(100, Math.max(headings?.length ?? 0, ...rows.map((row) => row.length)));
  const cells = Array.from({ length }, (_, index) => rows.flatMap((row) => row[index] || []));
  const found = cells.map((column) => roleOfCells(column, reading));
  if (!headings && !isTable(found, rows, hasTabs)) return [];

  const roles = headings
    ? rolesOfHeadings(headings, cells)
    : found.map((role): ColumnRole => (role === 'name' ? 'note' : role));
  if (!roles.includes('name')) {
    const free = found.map((role, index) => (columnOf(headings?.[index] ?? '') ? undefined : role));
    roles[free.indexOf(free.includes('name') ? 'name' : 'note')] = 'name';
  }
  return cells.map((column, index) => ({
    heading: headings?.[index] ?? '',
    samples: column.slice(0, SAMPLES),
    role: roles[index] ?? 'leftOut',
  }));
}
