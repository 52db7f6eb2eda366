import { addWeeks } from '@ministry-records/core';
import type { QueryKey } from '@tanstack/react-query';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ME_KEY, recordKeys } from '@/services/cache/cache-keys';
import { DiskCache, keepPriority } from '@/services/cache/disk-cache';
import { ME, NOW, WEEK } from './support/fixtures';
import { MemoryDisk } from './support/memory-storage';

const rosterKey = (weeksAgo: number, classId = 'lambs') =>
  recordKeys.roster('primary', addWeeks(WEEK, -weeksAgo), classId);

async function openCache(disk = new MemoryDisk()) {
  const outbox = { bytes: 0 };
  const priorityOf = (key: QueryKey) => keepPriority(key, ME.memberships, NOW);
  const cache = new DiskCache(disk.storage(), 'cache:hana:', priorityOf, () => outbox.bytes);
  await cache.open();
  async function answer(key: QueryKey, kilobytes: number, label = '') {
    cache.keep({ queryKey: key, data: { label, text: '가'.repeat((kilobytes * 1000) / 3) } });
    await cache.settled;
  }
  const labels = () => [...disk.values.values()].map((text) => JSON.parse(text).data.label);
  return { disk, outbox, cache, answer, labels };
}

test('a copy that cannot be brought up to date is taken away', async () => {
  const { disk, answer } = await openCache();
  await answer(rosterKey(0), 1, 'since erased');
  disk.failing.add('write');
  await answer(rosterKey(0), 1);
  expect(disk.keys()).toEqual([]);
});

test('an answer too large for one value also takes its older copy away', async () => {
  const { disk, answer } = await openCache();
  await answer(rosterKey(0), 1);
  await answer(rosterKey(0), 1600);
  expect(disk.keys()).toEqual([]);
});

test('older weeks go first, then other classes, then her own, and the account never', async () => {
  const { outbox, cache, answer, labels } = await openCache();
  await answer(ME_KEY, 400, 'account');
  await answer(rosterKey(1), 400, 'own class');
  await answer(rosterKey(0, 'doves'), 400, 'other class');
  await answer(rosterKey(9), 400, 'old week');
  await answer(recordKeys.timeline('primary', '', 'minjun'), 400, 'timeline, read later');

  const evicted: string[] = [];
  for (outbox.bytes = 2_000_000; outbox.bytes <= 5_000_000; outbox.bytes += 100_000) {
    const before = labels();
    cache.makeRoom();
    await cache.settled;
    const gone = before.filter((label) => !labels().includes(label));
    expect(gone.length).toBeLessThan(2);
    evicted.push(...gone);
  }
  expect(evicted).toEqual(['old week', 'timeline, read later', 'other class', 'own class']);
});

test('the cache stays within 3 MB across restarts, and keeps her class', async () => {
  const step = fc.record({
    weeksAgo: fc.nat(8),
    classId: fc.constantFrom('doves', 'lions'),
    kilobytes: fc.nat(1800),
    restarts: fc.boolean(),
  });
  const property = fc.asyncProperty(fc.array(step, { minLength: 6 }), async (steps) => {
    let phone = await openCache();
    await phone.answer(rosterKey(0), 150, 'own class');
    for (const { weeksAgo, classId, kilobytes, restarts } of steps) {
      if (restarts) phone = await openCache(phone.disk);
      await phone.answer(rosterKey(weeksAgo, classId), kilobytes);
      expect(phone.disk.bytes()).toBeLessThanOrEqual(3_000_000);
    }
    expect(phone.labels()).toContain('own class');
  });
  await fc.assert(property, { seed: 20270110, numRuns: 15 });
});
