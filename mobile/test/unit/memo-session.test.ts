import { expect, test } from 'vitest';
import { MemoSession } from '@/services/records/write/memo-session';
import { at, memo, roster, target, WEEK } from './support/fixtures';
import { settle } from './support/memory-storage';
import { offlinePhone } from './support/offline-phone';

async function openField() {
  const phone = await offlinePhone();
  const { editor, outbox } = phone.account;
  const hearMemo = (text: string, second: number) =>
    phone.receiveRoster(roster(WEEK, { memo: text, memoUpdatedAt: at(second), revision: second }));
  const field = new MemoSession(editor, target('minjun'), () => undefined);
  async function write(text: string) {
    field.focus();
    await field.type(text);
    await field.blur();
  }
  const queued = () => [...outbox.sendable()].map(({ write }) => write);
  return { ...phone, field, hearMemo, write, queued };
}

test('a field follows her colleague until she types, and then names the memo that it saw', async () => {
  const { field, hearMemo, queued } = await openField();
  field.focus();
  await hearMemo('seen', 1);
  expect(field.text).toBe('seen');
  await field.type('seen, and');
  await hearMemo('unseen', 60);
  expect(field.text).toBe('seen, and');
  await field.type('seen, and mine');
  await field.blur();
  expect(queued()).toMatchObject([{ seenMemoUpdatedAt: at(1) }]);
  expect(Date.parse(queued()[0]?.updatedAt ?? '')).toBeGreaterThan(Date.parse(at(60)));
});

test('text typed back to where it began writes nothing, and an emptied memo is written', async () => {
  const { field, hearMemo, write, queued } = await openField();
  await hearMemo('as it was', 1);
  field.focus();
  await field.type('as it was!');
  await write('as it was');
  expect(queued()).toEqual([]);
  await write('');
  expect(queued()).toMatchObject([{ value: '' }]);
});

test('an edit carries on the writer of this tab’s unsent memo, but not of another tab’s', async () => {
  const { session, write, queued } = await openField();
  await write('one');
  await write('two');
  const theirs = { ...memo('minjun', 'three', 60), writerId: 'theirs' };
  session.followOtherTab(
    'outbox:hana:x',
    JSON.stringify({ id: 'x', order: Date.parse(at(60)), write: theirs }),
  );
  await write('four');
  const writers = queued().map((sent) => sent.field === 'memo' && sent.writerId);
  expect(writers.map((writer) => writers.indexOf(writer))).toEqual([0, 0, 2, 3]);
  expect(queued()[3]).toMatchObject({ seenMemoUpdatedAt: at(60) });
});

test('an edit is stamped after a refused one', async () => {
  const { account, field, write, queued } = await openField();
  await account.outbox.add(memo('minjun', 'refused', 60));
  for (const entry of account.outbox.all()) await account.outbox.refuse(entry, 'read_only');
  expect(field.status).toBe('refused');
  await write('again');
  expect(Date.parse(queued()[0]?.updatedAt ?? '')).toBeGreaterThan(Date.parse(at(60)));
});

test('a syllable that comes after the blur is queued', async () => {
  const { field, write, queued } = await openField();
  await write('할머');
  await field.type('할머니');
  await settle();
  expect([queued().at(-1)?.value, field.status]).toEqual(['할머니', 'willSync']);
});

test('putting a version back sends what was being typed first', async () => {
  const { field, queued } = await openField();
  field.focus();
  await field.type('typed');
  field.putBack('earlier');
  await settle();
  expect([field.text, ...queued().map(({ value }) => value)]).toEqual([
    'earlier',
    'typed',
    'earlier',
  ]);
});

test.each([
  ['a short text', 'hers'],
  ['a text over the limit', '가'.repeat(2001)],
])('adding %s to the memo says whether the disk has taken it', async (_, text) => {
  const { disk, field } = await openField();
  disk.failing.add('write');
  expect(await field.append({ id: 'first', memo: text })).toBe(false);
  disk.failing.clear();
  expect(await field.append({ id: 'second', memo: 'another' })).toBe(true);
  expect([...disk.values.values()].join()).toContain(`${text}\\nanother`);
});
