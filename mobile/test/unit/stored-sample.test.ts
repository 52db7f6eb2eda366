import { expect, test } from 'vitest';
import first from './samples/storage-0.1.json';
import second from './samples/storage-0.2.json';
import third from './samples/storage-0.3.json';
import { tokensOf, WEEK } from './support/fixtures';
import { MemoryDisk, settle } from './support/memory-storage';
import { relaunch } from './support/offline-phone';

function diskOf(sample: object) {
  const [, userId] = Object.keys(sample)[0].split(':');
  const disk = new MemoryDisk();
  disk.values = new Map(Object.entries(sample).map(([key, value]) => [key, JSON.stringify(value)]));
  disk.tokens = tokensOf(userId, 'first');
  return disk;
}

test.each([
  ['0.1', first],
  ['0.2', second],
])('opens what release %s left on a phone, with no signal, and again', async (_release, sample) => {
  const disk = diskOf(sample);
  for (let launches = 0; launches < 2; launches += 1) {
    const { outbox, messageDrafts, store, records } = await relaunch(disk);
    const waiting = [...outbox.sendable()].map(({ write }) => write.value);
    expect(waiting).toEqual(['absent', '감기로 결석', '쓰던 중']);
    expect(outbox.refusals()).toMatchObject([
      { refusal: 'read_only', write: { value: '거절된 메모' } },
    ]);
    expect(messageDrafts.for('minjun')).toEqual({
      ...{ body: '심방이 필요합니다', priority: 'urgent' },
      about: {
        kind: 'briefing',
        departmentId: 'primary',
        studentId: 'minjun',
        studentName: '민준',
      },
    });
    expect(store.rosters.find('lambs', WEEK)).toMatchObject({
      canEdit: true,
      students: [{ name: '민준' }],
    });
    expect(records.view('minjun', WEEK).attendance).toBe('present');
  }
});

test('what release 0.2 had seen confirmed is queued again for another database', async () => {
  const { work, outbox } = await relaunch(diskOf(second));
  work.confirmed.compareDatabase('restored');
  await settle();
  expect([...outbox.sendable()][0]?.write).toMatchObject({
    value: '할머니 퇴원',
    writerId: 'first-writer',
  });
});

test('opens what release 0.3 left in a browser, with no signal', async () => {
  const { outbox, messageDrafts, records } = await relaunch(diskOf(third));
  const writes = [...outbox.sendable()].map(({ write }) => write);
  expect(writes).toMatchObject([
    { value: 'absent' },
    { value: '다 나아서 왔어요' },
    { value: '할머니 퇴원\n첫 글', addedMemoIds: [expect.any(String)] },
    { value: '아직 쓰던 중' },
  ]);
  expect(messageDrafts.for(writes[0].studentId).body).toBe('심방이 필요합니다');
  expect(records.view(writes[2].studentId, WEEK).replacedMemos).toMatchObject([
    { memo: '교역자의 글' },
  ]);
  expect(records.carriedMemo(writes[2].studentId, WEEK)?.memo).toBe('지난주 메모');
});
