import { expect, test } from 'vitest';
import type { Roster } from '@ministry-records/core';
import { offlineKeys } from '@/services/cache/cache-keys';
// Phones hold this format. Never regenerate the file: add one for each release that changes it.
import sample from './samples/storage-0.1.json';
import { place, tokensOf, WEEK } from './support/fixtures';
import { MemoryDisk } from './support/memory-storage';
import { accountOf, launchSession } from './support/offline-phone';

test('opens what release 0.1 left on a phone, with no signal', async () => {
  const disk = new MemoryDisk();
  disk.values = new Map(Object.entries(sample).map(([key, value]) => [key, JSON.stringify(value)]));
  disk.tokens = tokensOf('hana', 'first');
  const session = launchSession(disk);
  await session.resume();
  const { outbox, messages, queries, records } = accountOf(session);

  expect([...outbox.sendable()].map(({ write }) => write.value)).toEqual([
    'absent',
    '감기로 결석',
    '쓰던 중',
  ]);
  expect(outbox.refusals()).toMatchObject([
    { refusal: 'read_only', write: { value: '거절된 메모' } },
  ]);
  expect(messages.for('minjun')).toEqual({ body: '심방이 필요합니다', priority: 'urgent' });
  const roster = queries.getQueryData<Roster>(offlineKeys.roster('primary', WEEK, 'lambs'));
  expect(roster?.students.map(({ id, record }) => records.view(place(id), record))).toMatchObject([
    { attendance: 'present', memo: '할머니 퇴원' },
  ]);
});
