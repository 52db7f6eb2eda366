import { expect, test } from 'vitest';
import { leadsWithLastSunday } from '@/services/records/read/leading-week';

const DAYS = ['Sun', 'Sat', 'Fri', 'Thu', 'Wed', 'Tue', 'Mon'];
const WEEKDAYS = DAYS.slice(1);

test.each([
  ['teacher', { present: 4, absent: 0, unrecorded: 1 }, WEEKDAYS],
  ['teacher', { present: 4, absent: 1, unrecorded: 0 }, ['Mon']],
  ['teacher', undefined, ['Mon']],
  ['teacher', { present: 0, absent: 0, unrecorded: 0 }, []],
  ['minister', { present: 4, absent: 1, unrecorded: 0 }, WEEKDAYS],
  ['minister', { present: 0, absent: 0, unrecorded: 0 }, []],
])('a %s whose last Sunday stands at %j is led to it on %j', (role, counts, days) => {
  expect(DAYS.filter((_, left) => leadsWithLastSunday(role, left, counts))).toEqual(days);
});
