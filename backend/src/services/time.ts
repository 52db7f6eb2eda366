import type { Context } from '../context';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** The clock's time as ISO 8601, moved on by some milliseconds if asked. */
export function timeOf({ clock }: Context, later = 0): string {
  return new Date(clock() + later).toISOString();
}
