import fc from 'fast-check';
import { expect, test } from 'vitest';
import { at, launchWork, memo, target } from './support/fixtures';
import { MemoryDisk } from './support/memory-storage';

async function withRefused(disk: MemoryDisk, write = memo('a', 'refused', 1)) {
  const work = await launchWork(disk);
  await work.outbox.add(write);
  for (const entry of work.outbox.sendable()) await work.outbox.refuse(entry, 'read_only');
  return work;
}

test('every edit is sent, in order, and those of one field count as one change', async () => {
  const work = await launchWork(new MemoryDisk());
  for (const write of [memo('a', 'old'), memo('b', 'other'), memo('a', 'old and new', 1)]) {
    await work.outbox.add(write);
  }
  expect(work.waiting()).toEqual(['old', 'other', 'old and new']);
  expect(work.count()).toBe(2);
});

test('an edit that the disk refuses leaves the earlier one there, and is stored later', async () => {
  const disk = new MemoryDisk();
  const { outbox } = await launchWork(disk);
  await outbox.add(memo('a', 'old'));
  disk.failing.add('write');
  expect(await outbox.add(memo('a', 'old and new', 1))).toBe(false);
  expect((await launchWork(disk)).waiting()).toEqual(['old']);

  disk.failing.clear();
  await outbox.storeWhatFailed();
  expect((await launchWork(disk)).waiting()).toEqual(['old', 'old and new']);
});

test('a removal that failed is made up for by the next', async () => {
  const disk = new MemoryDisk();
  const { outbox } = await launchWork(disk);
  await outbox.add(memo('a', 'old'));
  disk.failing.add('remove');
  await outbox.remove(outbox.all());
  disk.failing.clear();
  await outbox.add(memo('a', 'old and new', 1));
  await outbox.remove(outbox.all());
  expect(disk.keys()).toEqual([]);
  expect(outbox.bytes).toBe(0);
});

test('a refusal survives a restart with its reason', async () => {
  const disk = new MemoryDisk();
  await withRefused(disk);
  const { outbox, waiting } = await launchWork(disk);
  expect(waiting()).toEqual([]);
  expect(outbox.refusals()).toMatchObject([{ refusal: 'read_only', write: { value: 'refused' } }]);
});

test('a refusal is kept beside an earlier edit whose stamp was ahead', async () => {
  const { outbox } = await launchWork(new MemoryDisk());
  await outbox.add({ ...memo('a', 'sent again', 3600), correctedAt: at(0) });
  await outbox.add(memo('a', 'refused', 1));
  for (const entry of [...outbox.sendable()].slice(1)) await outbox.refuse(entry, 'read_only');
  expect(outbox.refusals()).toMatchObject([{ write: { value: 'refused' } }]);
});

test('a refusal that arrives after the same write was tried again keeps it', async () => {
  const { outbox } = await withRefused(new MemoryDisk());
  const [sent] = outbox.refusals();
  await outbox.retry(sent.id);
  await outbox.refuse(sent, 'read_only');
  expect(outbox.refusals()).toMatchObject([{ write: { value: 'refused' } }]);
});

test('retrying an old refusal sends it without hiding or dropping a newer edit', async () => {
  const { outbox, waiting } = await withRefused(new MemoryDisk());
  await outbox.add(memo('a', 'newer', 2));
  for (const entry of outbox.refusals()) await outbox.retry(entry.id);
  expect(waiting()).toEqual(['refused', 'newer']);
  expect(outbox.waiting.ofField(target('a'), 'memo').at(-1)?.write.value).toBe('newer');
});

test('the writes of a lost department are hidden and held', async () => {
  const { outbox, waiting } = await withRefused(new MemoryDisk());
  await outbox.add(memo('b', 'held'));
  outbox.setDepartments(['another']);
  expect([waiting(), outbox.refusals()]).toEqual([[], []]);
  outbox.setDepartments(['primary']);
  expect(waiting()).toEqual(['held']);
  expect(outbox.refusals()).toHaveLength(1);
});

test('a damaged entry is left in place and blocks nothing, but an unreadable disk is an error', async () => {
  const disk = new MemoryDisk();
  disk.values.set('outbox:hana:damaged', '{"id":');
  await (await launchWork(disk)).outbox.add(memo('a', 'fine'));
  expect((await launchWork(disk)).waiting()).toEqual(['fine']);
  expect(disk.keys()).toContain('outbox:hana:damaged');
  disk.failing.add('read');
  await expect(launchWork(disk)).rejects.toThrow();
});

test('whatever fails, each field ends on its last stored edit or a later one, in order', async () => {
  const step = fc.record({
    action: fc.constantFrom('edit', 'edit', 'edit', 'deliver', 'restart'),
    student: fc.constantFrom('a', 'b', 'c'),
    failing: fc.subarray(['write', 'remove'] as const),
  });
  const property = fc.asyncProperty(fc.array(step, { size: 'medium' }), async (steps) => {
    const disk = new MemoryDisk();
    let { outbox } = await launchWork(disk);
    const promised = new Map<string, number>();
    const delivered = new Map<string, number>();
    async function deliver() {
      const [entry] = outbox.sendable();
      if (!entry) return false;
      const { studentId, value } = entry.write;
      delivered.set(studentId, Math.max(delivered.get(studentId) ?? 0, value.length));
      await outbox.remove([entry]);
      return true;
    }

    for (const [index, { action, student, failing }] of steps.entries()) {
      disk.failing = new Set(failing);
      if (action === 'deliver') await deliver();
      else if (action === 'restart') ({ outbox } = await launchWork(disk));
      else if (await outbox.add(memo(student, '.'.repeat(index), index)))
        promised.set(student, index);
      const line = [...outbox.sendable()].map(({ write }) => write.value.length);
      expect(line).toEqual([...line].sort((a, b) => a - b));
    }
    while (await deliver());
    for (const [student, index] of promised) {
      expect(delivered.get(student)).toBeGreaterThanOrEqual(index);
    }
  });
  await fc.assert(property, { seed: 20270110, numRuns: 300 });
});
