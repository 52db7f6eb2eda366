import { calendarDate, wallClockAt, weekKeyAt, type WeekKey } from '@ministry-records/core';
import { onForeground } from '@/services/session/foreground';
import { device } from './device';
import { usePreferences } from './preferences';

export interface Today {
  /** YYYY-MM-DD */
  date: string;
  week: WeekKey;
  /** 0 on a Sunday, 6 on a Monday. */
  daysToSunday: number;
}

const LOOK_EVERY_MS = 10_000;
const MINUTE_MS = 60_000;
/** Every zone's midnight falls on a quarter of an hour. */
const QUARTER_HOUR_MS = 15 * MINUTE_MS;

// Reading a date in a zone is too slow to repeat in every render.
const daysByTime = new Map<string, Today>();
const daysByDate = new Map<string, Today>();

function dayAt(instant: number, timezone: string): Today {
  const key = `${Math.floor(instant / QUARTER_HOUR_MS)} ${timezone}`;
  const known = daysByTime.get(key);
  if (known) return known;
  const { date } = wallClockAt(instant, timezone);
  const day = daysByDate.get(date) ?? {
    date,
    week: weekKeyAt(instant, timezone),
    daysToSunday: (7 - calendarDate(date).getUTCDay()) % 7,
  };
  daysByDate.set(date, day);
  daysByTime.set(key, day);
  return day;
}

export const todayIn = (timezone: string): Today => dayAt(device.now(), timezone);

/** When the app was opened or came back, oldest first. */
let returns: number[] = [];
let lookedAt = 0;
const watchers = new Set<() => void>();
let stopLooking: (() => void)[] = [];

/** A gap between looks means that the device slept, which tells no listener. */
function noteTime(cameBack = false): void {
  const now = device.now();
  if (cameBack || Math.abs(now - lookedAt) > MINUTE_MS)
    returns = [...returns.filter((earlier) => earlier < now), now];
  lookedAt = now;
}

function look(cameBack = false): void {
  noteTime(cameBack);
  watchers.forEach((watcher) => watcher());
}

export function watchToday(watcher: () => void): () => void {
  if (watchers.size === 0) {
    const timer = setInterval(look, LOOK_EVERY_MS);
    stopLooking = [
      () => clearInterval(timer),
      onForeground(() => look(true)),
      // The server's correction of the clock is kept there.
      usePreferences.subscribe(() => look()),
    ];
  }
  watchers.add(watcher);
  return () => {
    watchers.delete(watcher);
    if (watchers.size === 0) stopLooking.forEach((stop) => stop());
  };
}

/** The latest Sunday on which the app came back, if that is a later day than `agoMs` ago. */
export function lastSundayBack(timezone: string, agoMs: number): WeekKey | undefined {
  noteTime();
  const since = device.now() - agoMs;
  const sunday = returns
    .map((instant) => dayAt(instant, timezone))
    .filter(({ daysToSunday }) => daysToSunday === 0)
    .at(-1);
  return sunday && sunday.date > dayAt(since, timezone).date ? sunday.week : undefined;
}
