/** A week runs Monday to Sunday in the church's zone, and is named by its Sunday: YYYY-MM-DD. */
export type WeekKey = string;

export interface WallClock {
  date: string;
  hour: number;
}

// Building a formatter costs far more than using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatterFor(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      hourCycle: 'h23',
    });
  formatters.set(timeZone, formatter);
  return formatter;
}

export function wallClockAt(instant: number, timeZone: string): WallClock {
  const parts = formatterFor(timeZone).formatToParts(instant);
  const part = (type: Intl.DateTimeFormatPartTypes): string | undefined =>
    parts.find((candidate) => candidate.type === type)?.value;
  return { date: `${part('year')}-${part('month')}-${part('day')}`, hour: Number(part('hour')) };
}

/** Calendar dates are held at UTC midnight, where no day is shorter or longer than another. */
export function calendarDate(date: string): Date {
  return new Date(`${date}T00:00:00Z`);
}

function addDays(date: string, days: number): string {
  const moved = calendarDate(date);
  moved.setUTCDate(moved.getUTCDate() + days);
  return moved.toISOString().slice(0, 10);
}

export function weekKeyAt(instant: number, timeZone: string): WeekKey {
  const { date } = wallClockAt(instant, timeZone);
  return addDays(date, (7 - calendarDate(date).getUTCDay()) % 7);
}

export function addWeeks(weekKey: WeekKey, weeks: number): WeekKey {
  return addDays(weekKey, weeks * 7);
}

export function isWeekKey(text: string): boolean {
  // The round trip catches dates such as 02-30, which Date rolls over.
  return (
    /^[12]\d{3}-\d{2}-\d{2}$/.test(text) &&
    calendarDate(text).getUTCDay() === 0 &&
    addDays(text, 0) === text
  );
}

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

export function weeksBetween(earlier: WeekKey, later: WeekKey): number {
  return (calendarDate(later).getTime() - calendarDate(earlier).getTime()) / WEEK_MS;
}

export const laterOf = (a: WeekKey, b: WeekKey): WeekKey => (a > b ? a : b);
