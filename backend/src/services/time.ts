import type { Context } from '../context';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** The clock's time as ISO 8601, moved on by some milliseconds if asked. */
export function timeOf({ clock }: Context, later = 0): string {
  return new Date(clock() + later).toISOString();
}

const LATEST_STAMP = Date.UTC(9999, 0);

/** In UTC, to the millisecond, and within the years that the database accepts. */
export function storableStamp(sent: string): string {
  return new Date(Math.min(Math.max(Date.parse(sent), 0), LATEST_STAMP)).toISOString();
}
