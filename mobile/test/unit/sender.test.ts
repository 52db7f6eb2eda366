import { LIMITS } from '@ministry-records/core';
import { expect, test } from 'vitest';
import { ApiError } from '@/services/api/api-error';
import { Sender, type Deliver } from '@/services/records/sync/sender';
import { launchWork, memo, Timers } from './support/fixtures';
import { MemoryDisk, settle } from './support/memory-storage';

async function setUp(failure: (value: string) => Error | undefined) {
  const disk = new MemoryDisk();
  const work = await launchWork(disk);
  const timers = new Timers();
  const sent: string[] = [];
  const batchSizes: number[] = [];
  const deliver: Deliver = async (batch) => {
    batchSizes.push(batch.length);
    for (const { write } of batch) {
      sent.push(write.value);
      const error = failure(write.value);
      if (error) throw error;
    }
    await work.outbox.remove(batch);
  };
  const sender = new Sender(work.outbox, deliver, timers.schedule);
  async function queue(...values: string[]) {
    await Promise.all(values.map((value) => work.outbox.add(memo(value, value))));
    await settle();
  }
  const fireTimers = () => (timers.fire(), settle());
  return { ...work, disk, timers, sent, batchSizes, sender, queue, fireTimers };
}

test('pauses double up to 30 s, never end, and start again from 1 s after a success', async () => {
  let offline = true;
  const { timers, queue, fireTimers } = await setUp(() =>
    offline ? new ApiError('offline') : undefined,
  );
  await queue('first');
  for (let count = 0; count < 50; count += 1) await fireTimers();
  expect(timers.pauses).toEqual([1000, 2000, 4000, 8000, 16_000, ...Array(46).fill(30_000)]);

  offline = false;
  await fireTimers();
  offline = true;
  await queue('second');
  expect(timers.pauses.slice(51)).toEqual([1000]);
});

test.each([
  new ApiError('offline'),
  new ApiError('timeout'),
  new ApiError('unauthenticated', 401),
  new ApiError('invalid_input', 408),
  new ApiError('too_many_requests', 429),
  new ApiError('server_error', 500),
  new ApiError('unavailable', 503),
  new TypeError('The keychain is locked'),
])('%s holds the line and is tried again', async (error) => {
  const failures = [error];
  const { sent, sender, outbox, queue, fireTimers } = await setUp(() => failures.pop());
  await queue('first', 'second');
  expect(sent).toEqual(['first']);
  expect(sender.trouble).toBeDefined();
  await fireTimers();
  expect(sent).toEqual(['first', 'first', 'second']);
  expect([outbox.size, sender.trouble]).toEqual([0, undefined]);
});

test('a write for which a whole batch is refused moves aside, and the rest go on', async () => {
  const { sent, outbox, queue } = await setUp((value) =>
    value === 'first' ? new ApiError('not_on_roster', 422) : undefined,
  );
  await queue('first', 'second');
  expect(sent).toEqual(['first', 'first', 'second']);
  expect(outbox.refusals().map(({ refusal }) => refusal)).toEqual(['not_on_roster']);
});

test('new writes do not cut a pause short, but hurrying does', async () => {
  const { sent, sender, timers, queue } = await setUp(() => new ApiError('offline'));
  await queue('first');
  await queue('second');
  expect(sent).toEqual(['first']);
  sender.hurry();
  await settle();
  expect(sent).toEqual(['first', 'first']);
  expect(timers.pending.size).toBe(1);
});

test('a write that the disk would not take is still sent', async () => {
  const { disk, sent, queue } = await setUp(() => undefined);
  disk.failing.add('write');
  await queue('first');
  expect(sent).toEqual(['first']);
});

test('trouble ends when nothing is left to send', async () => {
  const { sender, outbox, queue, fireTimers } = await setUp(() => new ApiError('timeout'));
  await queue('first');
  outbox.setDepartments([]);
  await fireTimers();
  expect(sender.trouble).toBeUndefined();
});

test('a stopped sender sends nothing and leaves no timer', async () => {
  const { sent, sender, timers, queue } = await setUp(() => new ApiError('offline'));
  await queue('first');
  sender.stop();
  sender.hurry();
  await queue('second');
  expect([sent, timers.pending.size]).toEqual([['first'], 0]);
});

test('batches keep their order, and stay within the count and the bytes allowed', async () => {
  const { sent, batchSizes, queue } = await setUp(() => undefined);
  const short = Array.from({ length: 150 }, (_, index) => `memo ${index}`);
  await queue(...short);
  expect([sent, batchSizes.splice(0)]).toEqual([short, [100, 50]]);

  await queue(...short.map((text) => text.padEnd(LIMITS.memo, '\u0001')));
  expect(Math.max(...batchSizes) * (6 * LIMITS.memo + 500)).toBeLessThan(LIMITS.recordBatchBytes);
});

test('a batch that times out is halved', async () => {
  const failures = [new ApiError('timeout')];
  const { batchSizes, queue, fireTimers } = await setUp(() => failures.pop());
  await queue('a', 'b', 'c', 'd');
  await fireTimers();
  expect(batchSizes).toEqual([4, 2, 2]);
});
