import { addWeeks, BLANK_RECORD, type RecordState } from '@ministry-records/core';
import { expect, test } from 'vitest';
import { rosterInWeek, type ShownRoster } from '@/services/records/read/rosters';
import { roster, target, WEEK } from './support/fixtures';
import { settle } from './support/memory-storage';
import { offlinePhone, relaunch } from './support/offline-phone';

const RECORDED = { attendance: 'present', memo: '할머니 입원', revision: 5 } as const;
const EARLIER = addWeeks(WEEK, -3);

test('of two answers that crossed, the higher revision stays', async () => {
  const { account, receiveRoster } = await offlinePhone();
  let arrive;
  const askedFirst = receiveRoster(new Promise((resolve) => (arrive = resolve)));
  await settle();
  await receiveRoster(roster(WEEK, RECORDED));
  arrive(roster(WEEK, { memo: 'older', revision: 4 }));
  await askedFirst;
  expect(account.records.view('minjun', WEEK)).toMatchObject(RECORDED);
});

test('a later answer that the record is gone wins, also after a restart', async () => {
  const { disk, account, receiveRoster } = await offlinePhone();
  await receiveRoster(roster(WEEK, RECORDED));
  await receiveRoster(roster(WEEK));
  for (const { records } of [account, await relaunch(disk)]) {
    expect(records.view('minjun', WEEK)).toMatchObject(BLANK_RECORD);
  }
});

test('a timeline that passes over a week blanks it in its roster too, also after a restart', async () => {
  const { disk, account, answer, receiveRoster } = await offlinePhone();
  await receiveRoster(roster(EARLIER, RECORDED));
  const hearPage = (nextBefore: string | null) =>
    answer('getTimeline', { entries: [], nextBefore }, () =>
      account.sync.readTimeline('primary', 'minjun', ''),
    );
  await hearPage(addWeeks(EARLIER, 1));
  expect(account.records.timeline('minjun')).toHaveLength(1);
  await hearPage(null);
  for (const { records } of [account, await relaunch(disk)]) {
    expect([records.timeline('minjun'), records.view('minjun', EARLIER).memo]).toEqual([[], '']);
  }
});

test('a copy that had to give way is stored again with the next answer', async () => {
  const { disk, account, receiveRoster } = await offlinePhone();
  await account.cache.giveWay();
  expect(disk.keys().join()).not.toContain('roster');
  await receiveRoster(roster(WEEK));
  expect(disk.keys().join()).toContain('roster');
});

test('a week that holds only a replaced memo is on the timeline', async () => {
  const { account, receiveRoster } = await offlinePhone();
  const replacedMemos: RecordState['replacedMemos'] = [
    { id: 'lost', memo: '밀려난 글', authorId: 'jisu', authorName: 'Jisu', writtenAt: '' },
  ];
  await receiveRoster(roster(WEEK, { replacedMemos, revision: 1 }));
  expect(account.records.timeline('minjun')).toMatchObject([{ replacedMemos }]);
});

test('a view keeps its identity until it changes', async () => {
  const { account, receiveRoster } = await offlinePhone();
  await receiveRoster(roster(WEEK, RECORDED));
  await account.editor.mark(target('minjun'), 'absent');
  const shown = () => [
    account.records.view('minjun', WEEK),
    account.store.rosters.find('lambs', WEEK),
  ];
  const before = shown();

  await receiveRoster(roster(WEEK, RECORDED));
  expect(shown().map((value, index) => value === before[index])).toEqual([true, true]);
  expect(before[0]).toMatchObject({ attendance: 'absent', memo: RECORDED.memo });
});

test('a later week starts from the latest roster, but an earlier one is unknown, not empty', async () => {
  const { rosters } = (await offlinePhone()).account.store;
  const next = addWeeks(WEEK, 1);
  expect(rosterInWeek(rosters.find('lambs', next) as ShownRoster, next)).toMatchObject({
    weekKey: next,
    derivedFrom: WEEK,
    canEdit: true,
  });
  expect([rosters.find('lambs', EARLIER), rosters.find('doves', WEEK)]).toEqual([
    undefined,
    undefined,
  ]);
});

test('an unsent bulk mark gives way to a mark that the server turns out to have', async () => {
  const { account, receiveRoster } = await offlinePhone();
  const { editor, records } = account;
  const shown = roster(WEEK);
  await editor.markInBulk(shown, shown.students, 'present');
  expect(records.view('minjun', WEEK).bulkMarkedBy).toBe('hana');
  await receiveRoster(roster(WEEK, { attendance: 'absent', revision: 1 }));
  expect(records.view('minjun', WEEK)).toMatchObject({ attendance: 'absent', bulkMarkedBy: null });
});

test('Undo clears a bulk mark, and a tap takes a child out of it', async () => {
  const { editor, records } = (await offlinePhone()).account;
  const shown = roster(WEEK);
  const inBulk = (mark) => editor.markInBulk(shown, shown.students, mark);
  await inBulk('present');
  await inBulk('unrecorded');
  expect(records.marks(shown)).toEqual(['unrecorded']);
  await inBulk('present');
  await editor.mark(target('minjun'), 'present');
  await inBulk('unrecorded');
  expect(records.marks(shown)).toEqual(['present']);
});
