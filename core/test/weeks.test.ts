import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { addWeeks, calendarDate, isWeekKey, wallClockAt, weekKeyAt } from '../src';

const DAY = 86_400_000;
const SEEDED = { seed: 3, numRuns: 1000 };

afterEach(() => {
  vi.unstubAllEnvs();
});

test.each(['Asia/Seoul', 'America/Los_Angeles'])(
  "a Seoul church's week turns at its own midnight, on a phone set to %s",
  (phoneZone) => {
    vi.stubEnv('TZ', phoneZone);
    const lastSecond = Date.parse('2027-01-03T14:59:59Z');
    expect(new Date(lastSecond).getHours()).toBe(phoneZone === 'Asia/Seoul' ? 23 : 6);
    expect(weekKeyAt(lastSecond, 'Asia/Seoul')).toBe('2027-01-03');
    expect(weekKeyAt(lastSecond + 1000, 'Asia/Seoul')).toBe('2027-01-10');
  },
);

test("New York's 25-hour Sunday is followed by the Sunday after", () => {
  vi.stubEnv('TZ', 'America/New_York');
  expect(addWeeks('2026-11-01', 1)).toBe('2026-11-08');
  expect(addWeeks('2026-11-08', -1)).toBe('2026-11-01');
  expect(weekKeyAt(Date.parse('2026-11-02T04:59:59Z'), 'America/New_York')).toBe('2026-11-01');
  expect(weekKeyAt(Date.parse('2026-11-02T05:00:00Z'), 'America/New_York')).toBe('2026-11-08');
});

test('midnight is hour 0', () => {
  expect(wallClockAt(Date.parse('2027-01-03T15:00:00Z'), 'Asia/Seoul')).toEqual({
    date: '2027-01-04',
    hour: 0,
  });
});

test("in any zone, a week's key is the first Sunday on or after the local date", () => {
  const zone = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  const instant = fc.integer({ min: Date.UTC(2000, 0), max: Date.UTC(2100, 0) });
  const holds = fc.property(zone, instant, (timeZone, now) => {
    const today = new Date(now).toLocaleDateString('sv', { timeZone });
    const sunday = calendarDate(weekKeyAt(now, timeZone));
    expect(sunday.getUTCDay()).toBe(0);
    expect([0, 1, 2, 3, 4, 5, 6]).toContain(
      (sunday.getTime() - calendarDate(today).getTime()) / DAY,
    );
  });
  fc.assert(holds, SEEDED);
});

test('adding weeks gives a key that sorts as text, and can be undone', () => {
  const holds = fc.property(fc.integer({ min: -5000, max: 5000 }), (weeks) => {
    const moved = addWeeks('2027-01-03', weeks);
    expect(isWeekKey(moved)).toBe(true);
    expect(moved > '2027-01-03').toBe(weeks > 0);
    expect(addWeeks(moved, -weeks)).toBe('2027-01-03');
  });
  fc.assert(holds, SEEDED);
});

// 2026-02-29 does not exist, and would roll over to a Sunday.
test.each(['2027-01-04', '2026-02-29', '2027-13-03', '2027-1-3', '2027-01-03 ', '0000-01-02', ''])(
  '"%s" is not a week key',
  (text) => {
    expect(isWeekKey(text)).toBe(false);
  },
);
