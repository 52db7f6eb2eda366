export interface NotePiece {
  /** As it was written. */
  text: string;
  /** What to dial, when the piece is a phone number. */
  number?: string;
}

const GAP = '[-. )]{0,3}';
const FORMS = [
  // Korea, where the first 0 is often kept after +82.
  `(?:\\+82${GAP}(?:\\(0\\)|0)?${GAP}|\\(?0)(?:2|50\\d|[13-8]\\d)${GAP}\\d{3,4}${GAP}\\d{4}`,
  // A Korean mobile number whose first 0 a spreadsheet has dropped.
  '10\\d{8}',
  // North America.
  `(?:\\+?1${GAP})?\\(?[2-9]\\d\\d${GAP}\\d{3}${GAP}\\d{4}`,
  '\\+[1-9](?:[-. ()]{0,2}\\d){7,14}',
];
// The last choice passes over any other run of digits, so that no number begins inside one.
const PHONE_NUMBER = new RegExp(`(${FORMS.join('|')})(?!\\d)|\\+?\\d+`, 'g');

/** Swaps one character for one, so that places in the result are places in the note. */
const plain = (note: string): string =>
  note
    .replace(/[\uFF01-\uFF5E\u3000\u00A0]/g, (wide) => wide.normalize('NFKC'))
    .replace(/[\u2010-\u2015\u2212\u3161\u00B7\u318D]/g, '-');

const dialled = (written: string): string =>
  written
    .replace(/\(0\)|[^\d+]/g, '')
    .replace(/^\+820/, '+82')
    .replace(/^10/, '010');

/** A guardian note cut into its phone numbers and the words around them. */
export function splitAtPhoneNumbers(note: string): NotePiece[] {
  const pieces: NotePiece[] = [];
  let end = 0;
  for (const { 1: written, index } of plain(note).matchAll(PHONE_NUMBER)) {
    if (!written) continue;
    // A bracket belongs to the number only around its area code.
    const start = written.startsWith('(') && !written.includes(')') ? index + 1 : index;
    pieces.push({ text: note.slice(end, start) });
    end = index + written.length;
    pieces.push({ text: note.slice(start, end), number: dialled(written) });
  }
  return [...pieces, { text: note.slice(end) }].filter(({ text }) => text !== '');
}
