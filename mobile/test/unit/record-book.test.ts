import { addWeeks, BLANK_RECORD, type RecordState } from '@ministry-records/core';
import { expect, test } from 'vitest';
import { rosterInWeek, type ShownRoster } from '@/services/records/read/rosters';
import { place, roster, WEEK } from './support/fixtures';
import { settle } from './support/memory-storage';
import { offlinePhone, relaunch } from './support/offline-phone';

const RECORDED = { attendance: 'present', memo: '할머니 입원', revision: 5 } as const;
const EARLIER = addWeeks(WEEK, -3);

test('of two answers that crossed, the higher revision stays', async () => {
  const { account, hearRoster } = await offlinePhone();
  const askedFirst = account.store.known.moment();
  await hearRoster(roster(WEEK, RECORDED));
  await hearRoster(roster(WEEK, { memo: 'older', revision: 4 }), askedFirst);
  expect(account.records.view('minjun', WEEK)).toMatchObject(RECORDED);
});

test('a later answer that the record is gone wins, also after a restart', async () => {
  const { disk, account, hearRoster } = await offlinePhone();
  await hearRoster(roster(WEEK, RECORDED));
  await hearRoster(roster(WEEK));
  for (const { records } of [account, await relaunch(disk)]) {
    expect(records.view('minjun', WEEK)).toMatchObject(BLANK_RECORD);
  }
});

test('a timeline that passes over a week blanks it in its roster too, also after a restart', async () => {
  const { disk, account, hearRoster } = await offlinePhone();
  const { store } = account;
  await hearRoster(roster(EARLIER, RECORDED));
  const hearPage = (nextBefore: string | null) => {
    const source = { departmentId: 'primary', askedAt: store.known.moment() };
    store.hearTimeline('minjun', '', { entries: [], nextBefore }, source);
    store.commit();
    return settle();
  };
  await hearPage(addWeeks(EARLIER, 1));
  expect(account.records.timeline('minjun')).toHaveLength(1);
  await hearPage(null);
  for (const { records } of [account, await relaunch(disk)]) {
    expect([records.timeline('minjun'), records.view('minjun', EARLIER).memo]).toEqual([[], '']);
  }
});

test('a copy that had to give way is stored again with the next answer', async () => {
  const { disk, account, hearRoster } = await offlinePhone();
  await account.cache.giveWay();
  expect(disk.keys().join()).not.toContain('roster');
  await hearRoster(roster(WEEK));
  expect(disk.keys().join()).toContain('roster');
});

test('a week that holds only a replaced memo is on the timeline', async () => {
  const { account, hearRoster } = await offlinePhone();
  const replacedMemos: RecordState['replacedMemos'] = [
    { id: 'lost', memo: '밀려난 글', authorId: 'jisu', authorName: 'Jisu', writtenAt: '' },
  ];
  await hearRoster(roster(WEEK, { replacedMemos, revision: 1 }));
  expect(account.records.timeline('minjun')).toMatchObject([{ replacedMemos }]);
});

test('a view keeps its identity until it changes, and the same answer is not stored again', async () => {
  const { disk, account, hearRoster } = await offlinePhone();
  await hearRoster(roster(WEEK, RECORDED));
  await account.editor.mark(place('minjun'), 'absent');
  const shown = () => [
    account.records.view('minjun', WEEK),
    account.store.rosters.find('lambs', WEEK),
  ];
  const before = shown();
  disk.values.clear();
  await hearRoster(roster(WEEK, RECORDED));
  expect(shown().map((value, index) => value === before[index])).toEqual([true, true]);
  expect(before[0]).toMatchObject({ attendance: 'absent', memo: RECORDED.memo });
  expect(disk.keys()).toEqual([]);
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
  const { account, hearRoster } = await offlinePhone();
  const { editor, records } = account;
  const shown = roster(WEEK);
  await editor.markRest(shown);
  expect(editor.ownBulkMarks(shown)).toHaveLength(1);
  await hearRoster(roster(WEEK, { attendance: 'absent', revision: 1 }));
  expect([records.marks(shown), editor.ownBulkMarks(shown)]).toEqual([['absent'], []]);
});

test('Undo is still there after a restart, and a tap takes a child out of it', async () => {
  const { disk, account } = await offlinePhone();
  const shown = roster(WEEK);
  await account.editor.markRest(shown);
  const { editor, records } = await relaunch(disk);
  await editor.undoMarkRest(shown);
  expect(records.marks(shown)).toEqual(['unrecorded']);
  await editor.markRest(shown);
  await editor.mark(place('minjun'), 'present');
  await editor.undoMarkRest(shown);
  expect(records.marks(shown)).toEqual(['present']);
});
