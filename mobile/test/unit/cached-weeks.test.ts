import { BLANK_RECORD } from '@ministry-records/core';
import { QueryClient } from '@tanstack/react-query';
import { expect, test } from 'vitest';
import { offlineKeys } from '@/services/cache/cache-keys';
import { cachedRecords, deriveOverview, deriveRoster } from '@/services/cache/cached-weeks';
import { memo, replyTo, roster, WEEK } from './support/fixtures';

const RECORDED = { attendance: 'present', memo: '할머니 입원', revision: 5 } as const;

function cacheOf(...weekKeys: string[]) {
  const queries = new QueryClient();
  for (const weekKey of weekKeys) {
    queries.setQueryData(
      offlineKeys.roster('primary', weekKey, 'lambs'),
      roster(weekKey, RECORDED),
    );
  }
  return queries;
}

test('a week that begins offline is blank and editable, beside last week’s memos', () => {
  expect(deriveRoster(cacheOf('2027-01-03', '2026-12-27'), 'primary', WEEK, 'lambs')).toMatchObject(
    {
      weekKey: WEEK,
      derivedFrom: '2027-01-03',
      canEdit: true,
      students: [{ record: BLANK_RECORD, lastWeek: RECORDED }],
    },
  );
});

test('an older memo is not passed off as last week’s', () => {
  expect(deriveRoster(cacheOf('2026-12-27'), 'primary', WEEK, 'lambs')).toMatchObject({
    derivedFrom: '2026-12-27',
    students: [{ lastWeek: BLANK_RECORD }],
  });
});

test('an earlier week or another class that was never fetched is unknown, not empty', () => {
  const queries = cacheOf('2026-12-20', '2027-01-03');
  expect(deriveRoster(queries, 'primary', '2026-12-27', 'lambs')).toBeUndefined();
  expect(deriveRoster(queries, 'primary', WEEK, 'doves')).toBeUndefined();
});

test('a derived overview has everyone unrecorded', () => {
  const queries = cacheOf();
  const counts = { present: 3, absent: 1, unrecorded: 1 };
  queries.setQueryData(offlineKeys.overview('primary', '2027-01-03'), [{ id: 'lambs', ...counts }]);
  expect(deriveOverview(queries, 'primary', WEEK)).toEqual([
    { id: 'lambs', present: 0, absent: 0, unrecorded: 5 },
  ]);
});

test('a student’s records are gathered from rosters and from replies', () => {
  const queries = cacheOf('2027-01-03');
  queries.setQueryData(
    offlineKeys.confirmed('primary', WEEK, 'minjun'),
    replyTo(memo('minjun', '퇴원')),
  );
  expect(cachedRecords(queries, 'primary', 'minjun').map((r) => [r.weekKey, r.memo])).toEqual([
    ['2027-01-03', '할머니 입원'],
    ['2026-12-27', ''],
    [WEEK, '퇴원'],
  ]);
  expect(cachedRecords(queries, 'primary', 'seoyeon')).toEqual([]);
});
