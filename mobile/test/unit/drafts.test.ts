import { expect, test } from 'vitest';
import { launchWork, memo, target } from './support/fixtures';
import { MemoryDisk, type Gate } from './support/memory-storage';

test.each(['할머니 병문안', '', '😀'.repeat(2000)])(
  'a draft is queued at the next launch (%#)',
  async (text) => {
    const disk = new MemoryDisk();
    await (await launchWork(disk)).drafts.keep(memo('a', text));
    expect((await launchWork(disk)).waiting()).toEqual([text]);
    expect(disk.keys('draft:')).toEqual([]);
  },
);

test.each(['가'.repeat(2001), 'half \ud83d'])(
  'text that the server would refuse stays a whole draft (%#)',
  async (text) => {
    const disk = new MemoryDisk();
    const first = await launchWork(disk);
    await first.drafts.keep(memo('a', text));
    expect(await first.drafts.queue(target('a'))).toBe('nothingToSend');
    const { drafts, outbox } = await launchWork(disk);
    expect([outbox.size, drafts.unsendable()]).toEqual([0, [memo('a', text)]]);
  },
);

test('a failed keystroke is reported until one is written', async () => {
  const disk = new MemoryDisk();
  const { drafts } = await launchWork(disk);
  disk.failing.add('write');
  expect(await drafts.keep(memo('a', '할'))).toBe(false);
  expect(drafts.for(target('a'))?.diskFailed).toBe(true);
  disk.failing.clear();
  await drafts.keep(memo('a', '할머', 1));
  expect(drafts.for(target('a'))?.diskFailed).toBe(false);
});

test('typing on while the outbox stores keeps the newer text on disk', async () => {
  const disk = new MemoryDisk();
  const { drafts } = await launchWork(disk);
  await drafts.keep(memo('a', '할머'));
  await Promise.all([drafts.queue(target('a')), drafts.keep(memo('a', '할머니', 1))]);
  expect((await launchWork(disk)).waiting().at(-1)).toBe('할머니');
});

test('a draft stays on disk when the outbox cannot store it, whatever was queued before', async () => {
  const disk = new MemoryDisk();
  let writes = 0;
  const failFourthWrite: Gate = (operation, run) =>
    operation === 'write' && ++writes === 4
      ? Promise.reject(new Error())
      : disk.atOnce(operation, run);
  const { drafts } = await launchWork(disk, failFourthWrite);
  const typeAndLeave = (text: string, second: number) => {
    void drafts.keep(memo('a', text, second));
    return drafts.queue(target('a'));
  };
  const outcomes = await Promise.all([typeAndLeave('할머', 0), typeAndLeave('할머니', 1)]);
  expect(outcomes).toEqual(['stored', 'diskFailed']);
  expect((await launchWork(disk)).waiting().at(-1)).toBe('할머니');
});

test('a draft left behind after it was queued is not queued again', async () => {
  const disk = new MemoryDisk();
  const { drafts } = await launchWork(disk);
  await drafts.keep(memo('a', 'once'));
  disk.failing.add('remove');
  await drafts.queue(target('a'));
  expect((await launchWork(disk)).waiting()).toEqual(['once']);
});

test('discarding all also removes copies that are only on disk', async () => {
  const disk = new MemoryDisk();
  const { drafts } = await launchWork(disk);
  await drafts.keep(memo('a', 'private'));
  disk.failing.add('write');
  await drafts.queue(target('a'));
  await drafts.discardAll(() => true);
  expect(disk.keys()).toEqual([]);
});

test('of two tabs’ drafts of one memo that are too long, neither is hidden', async () => {
  const disk = new MemoryDisk();
  const tabs = [await launchWork(disk), await launchWork(disk)];
  const texts = ['가'.repeat(2001), '나'.repeat(2001)];
  for (const [index, { drafts }] of tabs.entries()) {
    await drafts.keep({ ...memo('a', texts[index] ?? '', index), writerId: `tab-${index}` });
  }
  const { drafts, waiting } = await launchWork(disk);
  expect([...waiting(), ...drafts.unsendable().map(({ value }) => value)]).toEqual(texts);
});
