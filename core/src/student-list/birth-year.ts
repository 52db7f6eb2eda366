import { LIMITS } from '../limits';

/** Settles which part of a date such as 18/03/02 is its year. */
const OLDEST_CHILD = 20;

/** A spreadsheet counts days from here, and shows that count in a cell that has lost its format. */
const DAY_ZERO = Date.UTC(1899, 11, 30);

const isDay = (month: number, day: number): boolean =>
  month >= 1 && month <= 12 && day >= 1 && day <= 31;

function fromTwoDigits(digits: number, thisYear: number): number {
  const year = thisYear - (thisYear % 100) + digits;
  return year > thisYear ? year - 100 : year;
}

function fromThreeParts([a = 0, b = 0, c = 0]: number[], date: string, thisYear: number): number {
  const first = /^\d\d/.test(date) && isDay(b, c) ? [fromTwoDigits(a, thisYear)] : [];
  const last =
    /\d\d$/.test(date) && (isDay(a, b) || isDay(b, a)) ? [fromTwoDigits(c, thisYear)] : [];
  const possible = [...new Set([...first, ...last])];
  const likely =
    possible.length > 1 ? possible.filter((y) => thisYear - y <= OLDEST_CHILD) : possible;
  // With dots or hyphens, Korean dates begin with the year. With slashes there is no such habit.
  return likely.length === 1 || !date.includes('/') ? (likely[0] ?? NaN) : NaN;
}

function yearIn(text: string, thisYear: number): number {
  const [, packed, month, day] = /^(\d\d|\d{4})(\d\d)(\d\d)(?:-\d.*|\D*)$/.exec(text) ?? [];
  if (packed && isDay(Number(month), Number(day))) {
    return packed.length === 4 ? Number(packed) : fromTwoDigits(Number(packed), thisYear);
  }
  if (/^[34]\d{4}$/.test(text)) return new Date(DAY_ZERO + Number(text) * 864e5).getUTCFullYear();

  const numbers = text.replace(/^(\d),(\d{3})\b/, '$1$2').match(/\d+/g) ?? [];
  const [whole, another] = numbers.filter((digits) => digits.length === 4);
  if (whole) return another && another !== whole ? NaN : Number(whole);

  const [, short] =
    /^\D*(\d\d) ?(?:년|생)/.exec(text) ??
    /^['‘’](\d\d)$/.exec(text) ??
    /^\d{1,2}[ -][a-z]{3,9}[ -](\d\d)$/i.exec(text) ??
    [];
  if (short) return fromTwoDigits(Number(short), thisYear);

  const [date] = /^\d{1,2}(?: ?[./-] ?\d{1,2}){2}(?!\d)/.exec(text) ?? [];
  return date ? fromThreeParts(numbers.map(Number), date, thisYear) : NaN;
}

/** The year of a birthday however it is spelled, or null if that is unsure or still to come. */
export function readBirthYear(typed: string, thisYear: number): number | null {
  const year = yearIn(typed.normalize('NFKC').trim(), thisYear);
  return year >= LIMITS.earliestYear && year <= thisYear ? year : null;
}

export const isChildsYear = (year: number | null, thisYear: number): boolean =>
  year !== null && thisYear - year <= OLDEST_CHILD;
