import { isGuardedName, unguardNote } from './guard';
import { readPiece, splitNames, type Reading } from './plain-lines';
import type { Entry } from './types';
import { columnOf, isKoreanName, isTeacher, namesStudents, type Column } from './words';

interface Field {
  index: number;
  column: Column | undefined;
}

/** The columns for one student. A sheet may set several such blocks side by side. */
type Block = Field[];

export interface Table {
  headings: string[];
  columns: (Column | undefined)[];
  blocks: Block[];
  /** A merged cell pastes as blanks, so each class column remembers its latest value. */
  classAbove: Map<number, string>;
}

export function readHeader(headings: string[]): Table {
  const columns = headings.map(columnOf);
  // The names may stand under a word that we do not know, such as 친구.
  const unknownAt = columns.findIndex((column, index) => !column && headings[index]);
  if (!columns.some(namesStudents) && unknownAt >= 0) columns[unknownAt] = 'name';
  const blocks: Block[] = [[]];
  for (const [index, column] of columns.entries()) {
    const block = blocks.at(-1) ?? [];
    const repeats =
      column !== 'note' && column !== 'birth' && block.some((f) => f.column === column);
    const isComplete = block.some((field) => namesStudents(field.column));
    if (column && repeats && isComplete) blocks.push([{ index, column }]);
    else block.push({ index, column });
  }
  return { headings, columns, blocks, classAbove: new Map() };
}

/** The headings over cells of this row that no field takes. One with no heading gets its number. */
export function leftOutOf({ headings, columns }: Table, cells: string[]): string[] {
  return cells.flatMap((cell, index) => {
    const heading = headings[index] ?? '';
    const isRowNumber = !heading && /^\d+$/.test(cell);
    return cell && !isRowNumber && !columns[index] ? [heading || `#${index + 1}`] : [];
  });
}

export function readTableRow(table: Table, cells: string[], reading: Reading): Entry[] {
  let className = '';
  return table.blocks.flatMap((block) => {
    const under = (...wanted: Column[]): string[] =>
      block.flatMap(
        ({ index, column }) => (column && wanted.includes(column) && cells[index]) || [],
      );
    const classAt = block.find(({ column }) => column === 'class')?.index;
    if (classAt !== undefined) {
      className = cells[classAt] || (table.classAbove.get(classAt) ?? '');
      table.classAbove.set(classAt, className);
    }

    const [[family = ''], [given = '']] = [under('family'), under('name', 'given')];
    const name = /[가-힣]/.test(family) ? family + given : `${given} ${family}`.trim();
    const entry = {
      name,
      className,
      births: under('birth'),
      notes: under('note').map(unguardNote),
    };
    if (isGuardedName(name)) return [{ ...entry, name: name.slice(1) }];
    if (isTeacher(name)) return [];
    if (table.columns.includes('birth') || !name) return [entry];

    // With no column of their own, years and further children share the name's cell.
    const pieces = splitNames(name, reading).map((part) => readPiece(part, reading));
    const isReadable =
      pieces.length > 1 ? pieces.every((piece) => isKoreanName(piece.name)) : pieces[0]?.births[0];
    return isReadable
      ? pieces.map((piece) => ({ ...piece, className, notes: [...piece.notes, ...entry.notes] }))
      : [entry];
  });
}
