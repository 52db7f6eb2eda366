import { isGuardedName, unguardNote } from './guard';
import { readPiece, splitNames, type Reading } from './plain-lines';
import type { ColumnRole, Entry, ListColumn } from './types';
import { columnOf, isKoreanName, isTeacher } from './words';

interface Cell extends ListColumn {
  index: number;
  text: string;
}

/** The columns for one student. A sheet may set several such blocks side by side. */
function blocksOf(columns: ListColumn[]): Omit<Cell, 'text'>[][] {
  const blocks: Omit<Cell, 'text'>[][] = [[]];
  for (const [index, column] of columns.entries()) {
    const block = blocks.at(-1) ?? [];
    const repeats =
      column.heading &&
      column.role !== 'note' &&
      block.some(({ heading }) => heading === column.heading);
    if (repeats && block.some(({ role }) => role === 'name')) blocks.push([{ ...column, index }]);
    else block.push({ ...column, index });
  }
  return blocks;
}

function joinName(cells: Cell[]): string {
  const isKorean = /[가-힣]/.test(cells[0]?.text ?? '');
  const rank = ({ heading }: Cell): number =>
    columnOf(heading) !== 'family' ? 0 : isKorean ? -1 : 1;
  return cells
    .sort((a, b) => rank(a) - rank(b))
    .map(({ text }) => text)
    .join(isKorean ? '' : ' ');
}

const isGrade = ({ heading }: Cell): boolean => columnOf(heading) === 'grade';

/** Grade 4 and class 1 are "4-1반", or the one class of the department that has those numbers. */
function joinClass(cells: Cell[], classNames: string[]): string {
  cells.sort((a, b) => Number(isGrade(b)) - Number(isGrade(a)));
  const parts = cells.map(({ text }) => text.normalize('NFKC'));
  if (!parts.some((part) => /^\d+$/.test(part))) return cells.map(({ text }) => text).join(' ');
  const joined = parts.join('-').replace(/학년|반$/g, '');
  const [known, another] = classNames.filter((name) => name.match(/\d+/g)?.join('-') === joined);
  if (known && !another) return known;
  return joined + (/반|학년/.exec(cells.at(-1)?.heading ?? '')?.[0] ?? '');
}

/** The guardian's come first, since the first number is the one that is offered for a call. */
function noteParts(cells: Cell[], keepsHeadings: boolean): string[] {
  const rank = ({ heading }: Cell): number =>
    /보호자|부모|엄마|아빠|어머니|아버지|guardian|parent|mother|father/i.test(heading) ? 0 : 1;
  return cells
    .sort((a, b) => rank(a) - rank(b))
    .map(
      ({ heading, text }) => (keepsHeadings && heading ? `${heading}: ` : '') + unguardNote(text),
    );
}

/** Gives the reader of a table's rows, which must be handed them in order. */
export function tableReader(
  columns: ListColumn[],
  classNames: string[],
  reading: Reading,
): (row: string[]) => Entry[] {
  const blocks = blocksOf(columns);
  // A merged cell pastes as blanks, so each class column remembers its latest value.
  const above: string[] = [];

  return (row) => {
    let inClass: Pick<Entry, 'className' | 'doubt'> = { className: '' };
    return blocks.flatMap((block) => {
      const having = (wanted: ColumnRole): typeof block =>
        block.filter(({ role }) => role === wanted);
      const under = (role: ColumnRole, texts = row): Cell[] =>
        having(role)
          .map((column) => ({ ...column, text: texts[column.index] ?? '' }))
          .filter(({ text }) => text);

      for (const { index, text } of under('class')) above[index] = text;
      const classCells = under('class', above);
      if (classCells.length > 0) {
        const doubt = under('class').length < classCells.length ? 'classGuessed' : undefined;
        inClass = { className: joinClass(classCells, classNames), doubt };
      }

      const name = joinName(under('name'));
      const notes = noteParts(under('note'), having('note').length > 1);
      const entry = { ...inClass, name, notes, births: under('birth').map(({ text }) => text) };
      if (isGuardedName(name)) return [{ ...entry, name: name.slice(1) }];
      if (isTeacher(name)) return [];
      if (having('birth').length > 0 || !name) return [entry];

      // With no column of their own, years and further children share the name's cell.
      const pieces = splitNames(name, reading).map((part) => readPiece(part, reading));
      const isReadable =
        pieces.length > 1
          ? pieces.every((piece) => isKoreanName(piece.name))
          : pieces[0]?.births[0];
      return isReadable
        ? pieces.map((piece) => ({ ...piece, ...inClass, notes: [...piece.notes, ...notes] }))
        : [entry];
    });
  };
}
