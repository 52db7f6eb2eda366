import Papa from 'papaparse';
import type { ListProblem, Row } from './types';
import { columnOf, namesStudents } from './words';

const SEPARATORS = ['\t', ',', ';', '|'];

/** A header is looked for this far down when the separator is chosen. */
const TITLE_ROWS = 30;

/** Who sent a line of a chat, as copied from its window or from an export. */
const CHAT_BYLINE =
  /^(?:\[[^\]\n]{1,60}\] ?\[[^\]\n]{0,9}\d:\d\d[^\]\n]{0,9}\] ?|\d{4}[년.][^,\t\n]{1,20}\d:\d\d, [^:\t\n]{1,60} : )/gm;

function clean(text: string): string {
  return (
    text
      .replace(/[\0\u00ad\u200b\u2060\ufeff]|[\ud800-\udfff]/gu, '')
      // Normalising takes quadratic time on a run of combining marks.
      .replace(/(\p{M}{8})\p{M}+/gu, '$1')
      .normalize('NFC')
      .replace(/\r\n?|[\v\u0085\u2028\u2029]/g, '\n')
      .replace(/[\u00a0\u202f\u3000]/g, ' ')
      .replace(CHAT_BYLINE, '')
  );
}

/** A header heads a name column, or else both a birthday and a class or a number. */
export function isHeader(cells: string[]): boolean {
  const columns = cells.map(columnOf);
  const places = columns.includes('class') || columns.includes('number');
  return columns.some(namesStudents) || (places && columns.includes('birth'));
}

function separatorOf(text: string): string {
  const withHeader = SEPARATORS.find((delimiter) =>
    Papa.parse<string[]>(text, { delimiter, newline: '\n', preview: TITLE_ROWS }).data.some(
      (cells) => cells.length > 1 && isHeader(cells),
    ),
  );
  if (withHeader) return withHeader;
  if (text.includes('\t')) return '\t';
  const uses = SEPARATORS.map((separator) => text.split(separator).length);
  return SEPARATORS[uses.indexOf(Math.max(...uses))] ?? '\t';
}

/** A lone dash is a blank, and some exports write whole numbers as 1.0. */
const plainCell = (cell: string): string => cell.trim().replace(/^[-–]$|^(\d+)\.0+$/, '$1');

function parse(text: string, delimiter: string, quoteChar: string): [Row[], ListProblem[]] {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, quoteChar, newline: '\n' });
  let nextLine = 1;
  const rows = data.map((cells) => {
    const line = nextLine;
    nextLine += cells.join('').split('\n').length;
    return { line, cells: cells.map(plainCell) };
  });
  const broken = errors[0] && rows[errors[0].row ?? 0];
  return [
    rows.filter(({ cells }) => cells.some((cell) => /[^\s:=_*`~-]/.test(cell))),
    broken ? [{ line: broken.line, code: 'quote_unmatched' }] : [],
  ];
}

/** The rows that hold anything, each with the line on which it begins. */
export function readRows(pasted: string): {
  rows: Row[];
  problems: ListProblem[];
  hasTabs: boolean;
} {
  const text = clean(pasted);
  const separator = separatorOf(text);
  const [rows, problems] = parse(text, separator, '"');
  // A stray quote would swallow every child after it, so quotes are then taken as plain text.
  return {
    rows: problems.length > 0 ? parse(text, separator, '\0')[0] : rows,
    problems,
    hasTabs: separator === '\t',
  };
}
