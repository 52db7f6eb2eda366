import { addWeeks, LIMITS, type Roster, type RosterStudent } from '@ministry-records/core';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { wipeCaches } from '../../mobile/services/cache/disk-cache';
import type { ShownRoster } from '../../mobile/services/records/read/rosters';
import { settle } from '../../mobile/test/unit/support/memory-storage';
import { openChurch, THIS_WEEK, type Church } from './church';
import { DirectPhone, NO_SIGNAL } from './direct-phone';
import { shownRoster } from './phone';
import type { WireRequest } from './wire';

const HOUR = 3_600_000;

let church: Church;
let phone: DirectPhone;
let roster: Roster;
let first: RosterStudent, second: RosterStudent;

beforeAll(async () => void (church = await openChurch(12)));
afterAll(() => church.close());
beforeEach(async () => {
  await church.reset();
  phone = new DirectPhone('phone', church);
  await phone.signIn('hana');
  roster = await church.roster();
  [first, second] = roster.students as [RosterStudent, RosterStudent];
});

const onServer = async (weekKey = THIS_WEEK) =>
  (await church.roster(weekKey)).students.slice(0, 2).map(({ record }) => record);

test('three writes outlive a cleared cache and a restart', async () => {
  phone.network = NO_SIGNAL;
  await phone.mark(roster, first, 'present');
  await phone.mark(roster, second, 'absent');
  await phone.writeMemo(roster, second, '감기');
  await wipeCaches(phone.disk.storage());
  await phone.restart();
  await phone.sync();
  expect(await onServer()).toMatchObject([
    { attendance: 'present' },
    { attendance: 'absent', memo: '감기' },
  ]);
});

test('a refused write goes to "Not saved" and the next one lands', async () => {
  phone.network = NO_SIGNAL;
  await phone.writeMemo({ ...roster, weekKey: addWeeks(THIS_WEEK, 1) }, first, '너무 이른 메모');
  await phone.mark(roster, second, 'present');
  await phone.sync();
  expect(await onServer()).toMatchObject([{ memo: '' }, { attendance: 'present' }]);
  expect(phone.account.outbox.refusals()).toMatchObject([
    { refusal: 'future_week', write: { value: '너무 이른 메모' } },
  ]);
});

test('one user’s writes are neither shown to nor sent as the next', async () => {
  phone.network = NO_SIGNAL;
  await phone.writeMemo(roster, first, '하나의 메모');
  await phone.session.signOut('keep');
  phone.network = church.send;
  await phone.signIn('jisu');
  await phone.sync();
  expect(phone.account.outbox.size).toBe(0);
  expect(phone.account.records.view(first.id, THIS_WEEK).memo).toBe('');
  expect(await onServer()).toMatchObject([{ memo: '' }, {}]);

  await phone.signIn('hana');
  await phone.sync();
  expect(await onServer()).toMatchObject([{ memo: '하나의 메모' }, {}]);
});

test('a lost reply to a refresh signs nobody out', async () => {
  const lost: number[] = [];
  church.clock.now += HOUR;
  phone.network = async (request) => {
    lost.push((await church.send(request)).status);
    return NO_SIGNAL(request);
  };
  await phone.account.rereadMe();
  expect(lost).toEqual([200]);

  phone.network = church.send;
  await phone.restart();
  await phone.mark(roster, first, 'present');
  await phone.sync();
  church.clock.now += HOUR;
  await phone.read();
  expect(await onServer()).toMatchObject([{ attendance: 'present' }, {}]);
});

test('the later edit wins although its phone is an hour slow and never saw the other', async () => {
  const slow = new DirectPhone('slow', church);
  slow.clockErrorMs = -HOUR;
  await slow.signIn('jisu');
  slow.network = NO_SIGNAL;
  await slow.restart();
  church.clock.now += 60_000;
  await phone.writeMemo(roster, first, '먼저');
  await phone.sync();
  church.clock.now += 60_000;
  await slow.writeMemo(roster, first, '나중');
  await slow.sync();
  expect(await onServer()).toMatchObject([{ memo: '나중', replacedMemos: [{ memo: '먼저' }] }, {}]);
});

test('a delayed request from a fast clock does not undo the edit that followed it', async () => {
  const delayed: WireRequest[] = [];
  phone.clockErrorMs = 10 * 60_000;
  phone.network = (request) => (delayed.push(request), NO_SIGNAL(request));
  await phone.writeMemo(roster, first, '할머');
  await settle();
  await phone.writeMemo(roster, first, '할머니 입원');
  await phone.sync();
  expect((await church.send(delayed[0] as WireRequest)).status).toBe(200);
  expect(await onServer()).toMatchObject([{ memo: '할머니 입원', replacedMemos: [] }, {}]);
});

test('removal wipes the cache, hides and holds the writes, and rejoining sends them', async () => {
  await church.remove('hana');
  await phone.writeMemo(roster, first, '보관된 메모');
  const { account } = phone;
  await vi.waitUntil(() => !shownRoster(account, church), 60_000);
  await settle();
  expect([[...account.outbox.sendable()], account.outbox.refusals()]).toEqual([[], []]);
  expect(phone.disk.keys('cache:').join()).not.toContain(church.departmentId);

  await phone.restart();
  await church.admit('hana');
  await phone.sync();
  expect(await onServer()).toMatchObject([{ memo: '보관된 메모' }, {}]);
});

test('a week on, with no signal and an expired token, the new week can be recorded', async () => {
  await phone.writeMemo(roster, first, '할머니 입원');
  await phone.sync();
  church.clock.now += 7 * 24 * HOUR;
  phone.network = NO_SIGNAL;
  await phone.restart();

  const newWeek = addWeeks(THIS_WEEK, 1);
  const derived = shownRoster(phone.account, church, newWeek) as ShownRoster;
  expect(derived.canEdit).toBe(true);
  expect(phone.account.records.carriedMemo(first.id, newWeek)?.memo).toBe('할머니 입원');
  await phone.mark(derived, first, 'present');
  await phone.sync();
  expect(await onServer(newWeek)).toMatchObject([{ attendance: 'present' }, {}]);
});

test('a year of full Korean memos for 12 students fits Android, cached and queued', async () => {
  const weeks = Array.from({ length: 52 }, (_, index) => addWeeks(THIS_WEEK, -index));
  const { disk } = phone;
  const peaks = { total: 0, value: 0 };
  async function measure() {
    await settle();
    peaks.total = Math.max(peaks.total, disk.bytes());
    for (const text of disk.values.values())
      peaks.value = Math.max(peaks.value, Buffer.byteLength(text));
  }
  async function writeYearOffline(syllable: string) {
    phone.network = NO_SIGNAL;
    church.clock.now += 60_000;
    for (const weekKey of weeks) {
      for (const student of roster.students) {
        await phone.writeMemo({ ...roster, weekKey }, student, syllable.repeat(LIMITS.memo));
      }
      await measure();
    }
  }

  await writeYearOffline('가');
  await phone.sync();
  for (const weekKey of weeks) await phone.read(weekKey).then(measure);
  for (const { id } of roster.students) {
    await phone.account.sync.readTimeline(church.departmentId, id, '');
    await measure();
  }
  await writeYearOffline('나');

  expect(peaks.total).toBeGreaterThan(4_000_000);
  expect(peaks.total).toBeLessThan(5_200_000);
  expect(peaks.value).toBeLessThan(400_000);
  await phone.restart();
  expect(phone.account.outbox.size).toBe(12 * 52);
  expect(shownRoster(phone.account, church)?.students).toHaveLength(12);
});
