import { isChildsYear, readBirthYear } from './birth-year';
import type { Entry } from './types';
import { classIn, isFullName, isKoreanName, isTeacher, looksLikeName } from './words';

// Lines with no header to say what each piece is, as in a chat message.

export interface Reading {
  thisYear: number;
  classKeys: ReadonlySet<string>;
}

/** Longer than any name with its note. The patterns below never see more. */
const LONGEST_PIECE = 500;

const MARKER = /^(?:[-–—•·*▪◦○●■□▶▷►✔✓☑①-⑳]+ ?|\(?\d{1,4}[.)] ?(?=\p{L})|\d{1,3} (?=\p{L}))/u;
const PHONE = /\+?\(?\d{2,4}[-. )]+\d{3,4}[-. ]\d{4}(?!\d)|\b0\d{8,10}\b/;
const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*\\.?';
const BIRTH = new RegExp(
  [
    `\\b\\d{1,2}[ -]${MONTH}[ -]\\d{2,4}\\b|\\b${MONTH} \\d{1,2},? \\d{4}\\b`,
    '\\d{1,4}(?: ?[./-] ?\\d{1,4}){1,2}\\.?생?',
    '\\d{2,4} ?년(?: ?\\d{1,2} ?월)?(?: ?\\d{1,2} ?일)?생?|\\d{1,2} ?월 ?\\d{1,2} ?일생?',
    '\\b\\d{4,8}\\b생?',
    // These give no year, but stand where a birthday would.
    '[초중고][1-6](?!\\d)|[1-6] ?학년|\\d{1,2} ?[세살](?![가-힣])',
  ].join('|'),
  'i',
);
const REMARK = / ?[(:/]| [-–] | (?=(?:엄마|아빠|어머니|아버지|보호자|모|부)(?:[ :]|$))/;
export const SEX =
  /(?:^| )\(?(?:남|여|남자|여자|남아|여아)\)?(?= |$)|\([남여]\)|^(?:m|f|boy|girl|male|female)$/i;
/** As in "김하은(A)", by which a church tells namesakes apart. */
const NAME_SUFFIX = /^[^(:/]*\((?:[A-Za-z]|대|소|큰|작은)\)/;

const trimmed = (text: string): string =>
  text
    .replace(/\( ?\)/g, '')
    .replace(/^[ ,/:–-]+|[ ,/:–-]+$/g, '')
    .replace(/^\(([^()]*)\)$/, '$1')
    .trim();

const asciiDigits = (text: string): string =>
  text.replace(/[０-９（）．／－：]/g, (sign) => sign.normalize('NFKC'));

/** Takes one cell apart. Its name is empty if it holds only details. */
export function readPiece(cell: string, { thisYear, classKeys }: Reading): Entry {
  const entry: Entry = { name: '', births: [], className: classIn(cell, classKeys), notes: [] };
  if (entry.className) return entry;
  if (cell.length > LONGEST_PIECE) return { ...entry, name: cell };
  let text = asciiDigits(cell).replace(MARKER, '').replace(SEX, '');

  const classWord =
    /\d ?학년 \S{1,3} ?반/.exec(text)?.[0] ??
    text.split(/[ :()/]+/).find((word) => word && classIn(word, classKeys));
  if (classWord) {
    entry.className = classIn(classWord, classKeys);
    text = trimmed(text.replace(classWord, ' '));
  }

  const phoneAt = PHONE.exec(text)?.index ?? text.length;
  const birth = BIRTH.exec(text.replace(PHONE, (phone) => '_'.repeat(phone.length)));
  const isInName =
    birth &&
    /^\d+$/.test(birth[0]) &&
    /\p{L}/u.test(text[birth.index - 1] ?? '') &&
    !isChildsYear(readBirthYear(birth[0], thisYear), thisYear);
  let nameEnd = phoneAt;
  if (birth && !isInName) {
    entry.births.push(birth[0]);
    const isFirst = !/\p{L}/u.test(text.slice(0, birth.index));
    if (!isFirst) nameEnd = Math.min(nameEnd, birth.index);
    else if (birth.index < phoneAt) nameEnd -= birth[0].length;
    text = text.slice(0, birth.index) + text.slice(birth.index + birth[0].length);
  }

  const suffixEnd = NAME_SUFFIX.exec(text)?.[0].length ?? 0;
  const remarkAt = REMARK.exec(text.slice(suffixEnd))?.index;
  if (remarkAt !== undefined) nameEnd = Math.min(nameEnd, suffixEnd + remarkAt);
  const [, lead, fullName = ''] = /^( *([가-힣]{3})) [가-힣]+ ?[가-힣]/.exec(text) ?? [];
  if (lead && isKoreanName(fullName)) nameEnd = Math.min(nameEnd, lead.length);
  const name = trimmed(text.slice(0, nameEnd));
  const note = trimmed(text.slice(nameEnd));
  return { ...entry, name: /[^\d .,()#-]/.test(name) ? name : '', notes: note ? [note] : [] };
}

/** "김하은 박서준 이도윤" is three children, while "김 하은" and "Mary Jane Smith" are one each. */
export function splitNames(cell: string, reading: Reading): string[] {
  if (cell.length > LONGEST_PIECE * 100) return [cell];
  const parts = cell.split(/[,，、;/·|\n]/).map((part) => part.trim());
  const filled = parts.filter(Boolean);
  if (filled.length > 1 && filled.every((part) => looksLikeName(readPiece(part, reading).name))) {
    return filled;
  }
  const [first = '', ...others] = cell.match(/[A-Za-z][A-Za-z'’ -]*[a-z](?!\S)|\S+/g) ?? [];
  const lead = classIn(first, reading.classKeys) ? [first] : [];
  const words = lead.length > 0 ? others : [first, ...others];
  const fullNames = words.filter((word) => word.length > 2 && isKoreanName(word)).length;
  return fullNames > 1 && words.every(looksLikeName) ? [...lead, ...words] : [cell];
}

/** Takes off what stands before a colon and heads several children, such as their class. */
export function splitLabel(cells: string[], reading: Reading): { label: string; rest: string[] } {
  const [, label = '', first = ''] = /^([^:：]{1,60})[:：](.*)$/s.exec(cells[0] ?? '') ?? [];
  const rest = [first.trim(), ...cells.slice(1)];
  const names = rest
    .flatMap((cell) => splitNames(cell, reading))
    .map((cell) => readPiece(cell, reading).name);
  const headsNames = names.some(isFullName) || names.filter(looksLikeName).length > 1;
  const isLabel =
    classIn(label, reading.classKeys) ||
    (headsNames && !isFullName(readPiece(label, reading).name));
  return label && isLabel ? { label, rest } : { label: '', rest: cells };
}

/** A name in a note, unless it is said to be a parent's, may be another child's. */
const hidesName = (note: string): boolean =>
  note
    .replace(/(?:엄마|아빠|어머니|아버지|보호자|[모부][ :])[ :]*[가-힣]*/g, ' ')
    .split(/[^가-힣]+/)
    .some(isFullName);

/** The students on a line. With none, the one entry has no name and perhaps a class. */
export function readPlainLine(cells: string[], reading: Reading): Entry[] {
  // "Smith, John" may be one child or two.
  if (cells.length === 2 && cells.every((cell) => /^[A-Z][a-z'’-]+$/.test(cell))) {
    return [{ name: cells.join(', '), births: [], className: '', notes: [], doubt: 'lineUnclear' }];
  }
  const pieces = cells
    .filter((cell) => cell && !isTeacher(cell))
    .flatMap((cell) => splitNames(cell, reading))
    .map((cell) => ({ cell, ...readPiece(cell, reading) }));
  const named = pieces.filter(({ name }) => name);
  const details = pieces.filter(({ name, births, notes }) => !name && (births[0] ?? notes[0]));
  const years = pieces.filter(({ births }) => births.length > 0);
  const isSeveral = details.length === 0 || years.length === named.length;
  const nameLike = named.filter(({ name }) => looksLikeName(name));
  const isRunOfNames = isSeveral && nameLike.length * 2 > named.length;

  const entries: Entry[] = [];
  let entry: Entry = { name: '', births: [], className: '', notes: [] };
  for (const { cell, name, births, className, notes } of pieces) {
    if (name && entry.name && !isRunOfNames) {
      entry.notes.push(cell);
      if (looksLikeName(cell) || hidesName(cell)) entry.doubt = 'lineUnclear';
      continue;
    }
    if (name && entry.name) {
      entries.push(entry);
      entry = { name: '', births: [], className: entry.className, notes: [] };
    }
    entry.name ||= name;
    entry.className = className || entry.className;
    entry.births.push(...births);
    entry.notes.push(...notes);
    if (notes.some(hidesName)) entry.doubt = 'lineUnclear';
  }
  return [...entries, entry];
}
