import { classIn, columnOf, isTeacher, isTitle, isTotal } from './words';

// A leading apostrophe makes a cell plain text, both to a spreadsheet and to our own reader.

function needsGuard(cell: string): boolean {
  const text = cell.replace(/^'+/, '');
  return /^[=+\-@＝＋－＠]/.test(text);
}

function readsAsNoName(cell: string): boolean {
  const text = cell.replace(/^'+/, '');
  return (
    needsGuard(text) ||
    !/\p{L}/u.test(text) ||
    [isTotal, isTitle, isTeacher, columnOf].some((reads) => reads(text)) ||
    classIn(text, new Set()) !== ''
  );
}

export const guardNote = (note: string): string => (needsGuard(note) ? `'${note}` : note);

export const guardName = (name: string): string => (readsAsNoName(name) ? `'${name}` : name);

export const unguardNote = (cell: string): string =>
  cell.startsWith("'") && needsGuard(cell) ? cell.slice(1) : cell;

export const isGuardedName = (cell: string): boolean => cell.startsWith("'") && readsAsNoName(cell);
