import { BLANK_RECORD, type WeekRecord } from '@ministry-records/core';
import { expect, test } from 'vitest';
import { RecordBook } from '@/services/records/record-book';
import { at, launchWork, memo, NOW, place, replyTo } from './support/fixtures';
import { MemoryDisk } from './support/memory-storage';

const BLANK_BASE = { memo: '', seenMemoUpdatedAt: null };

async function setUp() {
  const work = await launchWork(new MemoryDisk());
  const clock = { now: NOW };
  let reply: WeekRecord | undefined;
  const records = new RecordBook({
    ...work,
    now: () => clock.now,
    confirmed: { get: () => reply, put: async (record) => void (reply = record) },
  });
  const draftStamp = () => Date.parse(work.drafts.for(place('a'))?.write.updatedAt ?? '');
  return { ...work, clock, records, draftStamp };
}

test('a late reply or an old roster never undoes a newer answer', async () => {
  const { records } = await setUp();
  await records.confirm(replyTo(memo('a', 'second'), 2));
  await records.confirm(replyTo(memo('a', 'first'), 1));
  expect(records.view(place('a'), BLANK_RECORD).memo).toBe('second');
  expect(records.view(place('a'), replyTo(memo('a', 'third'), 3)).memo).toBe('third');
});

test('an unsent mark shows over the answer and leaves the memo alone', async () => {
  const { records } = await setUp();
  const answer = replyTo(memo('a', 'kept'));
  await records.mark(place('a'), answer, 'absent');
  expect(records.view(place('a'), answer)).toMatchObject({ attendance: 'absent', memo: 'kept' });
});

test('text typed back to where it began writes nothing, and an emptied memo is written', async () => {
  const { records, drafts } = await setUp();
  const base = { ...BLANK_BASE, memo: 'as it was' };
  await records.type(place('a'), BLANK_RECORD, base, 'as it was!');
  await records.type(place('a'), BLANK_RECORD, base, 'as it was');
  expect(await drafts.queue(place('a'))).toBe('nothingToSend');
  await records.type(place('a'), BLANK_RECORD, base, '');
  expect(await drafts.queue(place('a'))).toBe('stored');
});

test('an edit is stamped after the answer, even under an older unsent write', async () => {
  const { records, outbox, draftStamp } = await setUp();
  await outbox.add(memo('a', 'unsent', 10));
  await records.type(place('a'), replyTo(memo('a', 'theirs', 60)), BLANK_BASE, 'mine');
  expect(draftStamp()).toBeGreaterThan(Date.parse(at(60)));
});

test('an edit is stamped after a refused one', async () => {
  const { records, outbox, draftStamp } = await setUp();
  await outbox.add(memo('a', 'refused', 60));
  for (const entry of outbox.sendable()) await outbox.refuse(entry, 'read_only');
  await records.type(place('a'), BLANK_RECORD, BLANK_BASE, 'again');
  expect(draftStamp()).toBeGreaterThan(Date.parse(at(60)));
});

test('keystrokes stay in order when the clock is set back', async () => {
  const { records, clock, draftStamp } = await setUp();
  await records.type(place('a'), BLANK_RECORD, BLANK_BASE, '할');
  clock.now -= 3_600_000;
  await records.type(place('a'), BLANK_RECORD, BLANK_BASE, '할머');
  expect(draftStamp()).toBeGreaterThan(NOW);
});
