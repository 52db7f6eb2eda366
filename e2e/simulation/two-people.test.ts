import {
  addWeeks,
  ATTENDANCE_STATES,
  endpoints,
  recordIdOf,
  type Roster,
  type RosterStudent,
} from '@ministry-records/core';
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { idOf } from '@/services/records/write/record-write';
import { settle } from '../../mobile/test/unit/support/memory-storage';
import { openChurch, THIS_WEEK, type Church } from './church';
import { Dice } from './dice';
import { DirectPhone, NO_SIGNAL } from './direct-phone';
import { shownRoster } from './phone';

const DAY = 24 * 3_600_000;

let church: Church;
let phone: DirectPhone;
let roster: Roster;
let child: RosterStudent;

beforeAll(async () => void (church = await openChurch(12)));
afterAll(() => church.close());
beforeEach(async () => {
  await church.reset();
  phone = new DirectPhone('phone', church);
  await phone.signIn('hana');
  roster = await church.roster();
  [child] = roster.students as [RosterStudent];
});

const onServer = async () => (await church.roster()).students[0]?.record;

function colleagueWrites(change: object, weekKey = THIS_WEEK) {
  const updatedAt = new Date((church.clock.now += 1000)).toISOString();
  church.clock.now += 1000;
  const params = { recordId: recordIdOf(child.id, weekKey) };
  return church.call('jisu', 'putRecord', { params, body: { ...change, updatedAt } });
}

test('a class’s 12 marks and 12 memos, made offline, reach the server in one request', async () => {
  phone.network = NO_SIGNAL;
  for (const student of roster.students) {
    await phone.mark(roster, student, 'present');
    await phone.writeMemo(roster, student, '할머니께서 퇴원하셨다고 합니다. '.repeat(10));
  }
  const batches: unknown[] = [];
  await phone.sync((request) => {
    if (request.url === endpoints.putRecords.path) batches.push(request);
    return church.send(request);
  });
  expect(batches).toHaveLength(1);
  expect((await church.roster()).students.filter(({ record }) => record.memo)).toHaveLength(12);
});

test('her own first sentence is no collision, but the colleague’s text is', async () => {
  phone.network = NO_SIGNAL;
  await phone.writeMemo(roster, child, '첫 문장.');
  await colleagueWrites({ memo: '동료의 글' });
  await phone.writeMemo(roster, child, '첫 문장. 둘째 문장.');
  await phone.sync();
  expect(await onServer()).toMatchObject({
    memo: '첫 문장. 둘째 문장.',
    replacedMemos: [{ memo: '동료의 글' }],
  });
});

test('text that lost is never called saved', async () => {
  phone.network = NO_SIGNAL;
  await phone.writeMemo(roster, child, '밀려난 글');
  await colleagueWrites({ memo: '동료의 글' });
  await phone.sync();
  expect(phone.openField(roster, child)).toMatchObject({ text: '동료의 글', status: undefined });
});

test('what she wrote on Sunday syncs after she is reassigned on Friday', async () => {
  phone.network = NO_SIGNAL;
  await phone.writeMemo(roster, child, '주일에 쓴 글');
  church.clock.now += 5 * DAY;
  await church.assign(['jisu']);
  await phone.sync();
  expect([(await onServer())?.memo, phone.account.outbox.size]).toEqual(['주일에 쓴 글', 0]);
});

test.each([
  ['from our backup', {}],
  ['by other means', { keepsId: true }],
  ['that ends her sign-in', { endsSignIns: true }],
])('a restore %s brings the confirmed edits back with their first stamps', async (_how, how) => {
  await church.backUp();
  await phone.writeMemo(roster, child, '복원 전에 쓴 글');
  await phone.mark(roster, child, 'absent');
  await phone.sync();
  const { memo, attendance, memoUpdatedAt } = { ...(await onServer()) };
  church.clock.now += DAY;
  await church.restore(how);

  await phone.restart();
  if ('endsSignIns' in how) {
    expect(phone.session.state.getState()).toEqual({ account: null, endedBy: 'expired' });
    church.clock.now += 30 * DAY;
    await phone.signIn('hana');
  }
  await phone.read();
  await phone.sync();
  expect(await onServer()).toMatchObject({ memo, attendance, memoUpdatedAt, replacedMemos: [] });
});

describe('with a clock that is an hour fast', () => {
  beforeEach(async () => {
    await church.backUp();
    phone.network = NO_SIGNAL;
    phone.clockErrorMs = 3_600_000;
  });

  async function restoreAndSync() {
    church.clock.now += 60_000;
    await church.restore();
    await phone.sync();
  }

  test('an edit sent again after a restore does not beat what a colleague wrote since', async () => {
    await phone.mark(roster, child, 'present');
    await phone.sync();
    church.clock.now += 60_000;
    await church.restore();
    await colleagueWrites({ attendance: 'absent' });
    await phone.sync();
    expect((await onServer())?.attendance).toBe('absent');
  });

  test('her last edit wins after a restore, also when the first answer was lost', async () => {
    for (const mark of ['present', 'unrecorded', 'absent'] as const) {
      await phone.mark(roster, child, mark);
      await phone.writeMemo(roster, child, mark);
    }
    phone.network = async (request) => {
      const reply = await church.send(request);
      return request.url === endpoints.putRecords.path ? NO_SIGNAL(request) : reply;
    };
    phone.account.sender.hurry();
    await vi.waitFor(async () => expect((await onServer())?.memo).toBe('absent'));
    await settle();
    await phone.sync();
    await restoreAndSync();
    expect(await onServer()).toMatchObject({ attendance: 'absent', memo: 'absent' });
  });

  test('a refused mark that is tried again does not beat one made since', async () => {
    await church.assign(['jisu']);
    await phone.mark(roster, child, 'present');
    await phone.sync();
    await colleagueWrites({ attendance: 'absent' });
    await church.assign(['hana', 'jisu']);
    const refusals = phone.account.outbox.refusals();
    expect(refusals).toHaveLength(1);
    for (const { id } of refusals) await phone.account.outbox.retry(id);
    await phone.sync();
    expect([(await onServer())?.attendance, phone.account.outbox.size]).toEqual(['absent', 0]);
  });

  test('a correction made once the phone knows the time wins after a restore', async () => {
    await phone.writeMemo(roster, child, '처음 쓴 글');
    await phone.sync();
    church.clock.now += 5000;
    await phone.writeMemo(roster, child, '고쳐 쓴 글');
    await phone.sync();
    await restoreAndSync();
    expect(await onServer()).toMatchObject({ memo: '고쳐 쓴 글', replacedMemos: [] });
  });
});

test('a confirmed edit leaves the phone after 14 days, and at once on signing out', async () => {
  await phone.writeMemo(roster, child, '옛 글');
  await phone.sync();
  church.clock.now += 13 * DAY;
  await phone.writeMemo(roster, child, '새 글');
  await phone.sync();
  expect(phone.disk.keys('confirmed:')).toHaveLength(2);
  church.clock.now += 2 * DAY;
  await phone.sync();
  expect(phone.disk.keys('confirmed:')).toHaveLength(1);
  await phone.session.signOut('keep');
  expect(phone.disk.keys()).toEqual([]);
});

async function expectSameAsServer(weekKey) {
  const [{ away, earlierMemo, lastWeek }] = (await church.roster(weekKey)).students;
  const carried = lastWeek.memo.trim()
    ? { weekKey: addWeeks(weekKey, -1), memo: lastWeek.memo }
    : earlierMemo;
  const shown = phone.account.records.carriedMemo(child.id, weekKey);
  expect(shown ? { weekKey: shown.weekKey, memo: shown.memo } : null).toEqual(carried);
  expect(phone.account.records.away(child.id, weekKey)).toEqual(away);
}

test('a tap writes its one edit and its answer, and no roster', async () => {
  const before = new Map(phone.disk.values);
  await phone.mark(roster, child, 'present');
  await phone.drain();
  const written = [...phone.disk.values].filter(([key, text]) => before.get(key) !== text);
  expect(written.map(([key]) => /^confirmed|"record"/.test(key))).toEqual([true, true]);
});

test('a version deleted for good leaves the phone, and no restore sends it again', async () => {
  await phone.writeMemo(roster, child, '처음 글');
  await phone.sync();
  await church.backUp();
  for (const text of ['지울 글', '남는 글']) {
    await phone.read();
    await phone.writeMemo(roster, child, text);
    await phone.sync();
    church.clock.now += 1000;
  }
  const address = { studentId: child.id, weekKey: THIS_WEEK };
  const versions = async () =>
    (await church.call('hana', 'listMemoVersions', { params: { recordId: idOf(address) } }))
      .versions;
  await phone.account.sync.deleteText(address, (await versions())[0]);
  await phone.restart();
  expect(JSON.stringify([...phone.disk.values])).not.toContain('지울 글');
  await church.restore();
  await phone.sync();
  expect([await onServer(), await versions()]).toMatchObject([
    { memo: '남는 글', replacedMemos: [] },
    [{ memo: '처음 글' }],
  ]);
});

test('nothing of an account outlives it', async () => {
  await phone.writeMemo(roster, child, '메모');
  await phone.sync();
  const { store, work } = phone.account;
  await phone.session.signOut('keep');
  expect([store.known.of(child.id), store.rosters.all()]).toEqual([[], []]);
  await phone.signIn('hana');
  expect(phone.account.work).not.toBe(work);
});

test('the carried memo and "away" match the server’s as history changes, also in a week begun offline', async () => {
  const dice = new Dice(20270110);
  const nextWeek = addWeeks(THIS_WEEK, 1);
  for (let round = 0; round < 12; round += 1) {
    await church.reset();
    phone = new DirectPhone('phone', church);
    await phone.signIn('hana');
    phone.showRoster();
    for (let visit = 0; visit < 4; visit += 1) {
      for (let count = 0; count < 5; count += 1) {
        const change = {
          attendance: dice.pick([...ATTENDANCE_STATES, 'absent']),
          memo: dice.pick(['', ' ', '', `글 ${visit}`]),
        };
        await colleagueWrites(change, addWeeks(THIS_WEEK, -dice.between(0, 5)));
      }
      if (visit % 2) await phone.read(addWeeks(THIS_WEEK, -dice.between(1, 4)));
      await phone.sync();
      await vi.waitUntil(() => !phone.account.queries.isFetching(), {
        timeout: 30_000,
        interval: 2,
      });
      await expectSameAsServer(THIS_WEEK);
    }
    phone.network = NO_SIGNAL;
    church.clock.now += 7 * DAY;
    await phone.restart();
    for (const weekKey of [THIS_WEEK, nextWeek]) await expectSameAsServer(weekKey);
  }
});

test.each(['a refusal', 'a poll'])(
  'an erased child leaves the phone on %s, and jams nothing',
  async (how) => {
    const name = '지워질 아이';
    const erased = await church.call('minister', 'createStudent', {
      body: { classId: church.classId, name },
    });
    const { account } = phone;
    await phone.sync();
    await phone.read();
    await account.sync.readTimeline(church.departmentId, erased.id, '');
    await phone.writeMemo(roster, erased, '확인된 글');
    await phone.sync();
    await phone.mark({ ...roster, weekKey: addWeeks(THIS_WEEK, 1) }, erased, 'absent');
    await phone.sync();
    const about = {
      kind: 'comment',
      departmentId: church.departmentId,
      studentId: erased.id,
      studentName: name,
    } as const;
    await account.messageDrafts.update('a briefing', { body: '댓글', about });
    const field = phone.openField(roster, erased);
    field.focus();
    await field.type('쓰던 글');
    await church.call('minister', 'eraseStudent', { params: { id: erased.id } });

    if (how === 'a poll') await account.poller.poll();
    else await phone.mark(roster, erased, 'present');
    await phone.mark(roster, child, 'present');
    await phone.drain();
    await settle();
    expect(JSON.stringify([...phone.disk.values])).not.toContain(erased.id);
    expect([account.work.count(), shownRoster(account, church)?.students.length]).toEqual([0, 12]);
    expect((await onServer())?.attendance).toBe('present');
  },
);
