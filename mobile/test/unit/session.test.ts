import { expect, test } from 'vitest';
import { ME_KEY } from '@/services/cache/cache-keys';
import { ME, memo, roster, target, tokensOf, WEEK } from './support/fixtures';
import { settle } from './support/memory-storage';
import { accountOf, launchSession, offlinePhone } from './support/offline-phone';

const HANA = tokensOf('hana', 'first');

async function signedIn() {
  const phone = await offlinePhone();
  await phone.account.editor.mark(target('minjun'), 'present');
  await phone.account.drafts.keep(memo('minjun', 'typing'));
  await settle();
  return phone;
}

test('signing out wipes the cache and the tokens, and keeps or discards the writes', async () => {
  const { disk, session } = await signedIn();
  await session.signOut('keep');
  expect(disk.tokens).toBeNull();
  expect(disk.keys().map((key) => key.split(':')[0])).toEqual(['outbox', 'outbox']);

  await session.signIn(HANA);
  await session.signOut('discard');
  expect(disk.keys()).toEqual([]);
});

test('a write that the disk would not take outlives a sign-out', async () => {
  const { disk, session, account } = await signedIn();
  disk.failing.add('write');
  await account.editor.mark(target('seoyeon'), 'absent');
  expect(session.hasUnstoredWork).toBe(true);
  await session.signOut('keep');
  disk.failing.clear();
  await session.signIn(HANA);
  expect(accountOf(session).records.view('seoyeon', WEEK).attendance).toBe('absent');
});

test('a sign-out that the next launch would undo is reported, not pretended', async () => {
  const { disk, session, account } = await signedIn();
  disk.failing.add('remove');
  await expect(session.signOut('keep')).rejects.toMatchObject({ code: 'storage_failed' });
  expect(session.account).toBe(account);
});

test('launching twice opens one account, even when nothing can be removed from the disk', async () => {
  const { disk } = await signedIn();
  disk.failing.add('remove');
  const session = launchSession(disk);
  const opened = new Set();
  session.state.subscribe(() => opened.add(session.account));
  await Promise.all([session.resume(), session.resume()]);
  expect([...opened]).toEqual([accountOf(session)]);
});

test('a cache left by a sign-out that was cut short is wiped at the next launch', async () => {
  const { disk } = await signedIn();
  disk.tokens = null;
  await launchSession(disk).resume();
  expect(disk.keys('cache:')).toEqual([]);
});

test('a lost department that could not be wiped is neither shown nor kept at the next launch', async () => {
  const { disk, account } = await signedIn();
  disk.failing.add('remove');
  account.queries.setQueryData(ME_KEY, { ...ME, memberships: [] });
  await settle();
  disk.failing.clear();
  expect(disk.keys('cache:')).toHaveLength(2);

  const session = launchSession(disk);
  await session.resume();
  expect(accountOf(session).store.rosters.find('lambs', WEEK)).toBeUndefined();
  await settle();
  expect(disk.keys('cache:')).toEqual(['cache:hana:["me"]']);
});

test('leaving a department wipes it and its drafts with no signal, and spares another’s', async () => {
  const { disk, account } = await signedIn();
  const about = { kind: 'briefing', studentId: 'minjun', studentName: '민준' } as const;
  await account.messageDrafts.update('minjun', {
    body: '심방',
    about: { ...about, departmentId: 'primary' },
  });
  await account.messageDrafts.update('other', {
    body: '남음',
    about: { ...about, departmentId: 'youth' },
  });
  await account.forgetDepartment('primary');
  await settle();
  expect(disk.keys().sort()).toEqual(['cache:hana:["me"]', 'message:hana:other']);
  expect(disk.values.get('cache:hana:["me"]')).not.toContain('primary');
  expect(account.store.rosters.all()).toEqual([]);
});

test('the cache gives way to a draft and to a queued write on a disk that is full', async () => {
  const { disk, account, receiveRoster } = await signedIn();
  const fill = async () => {
    disk.mostBytes = undefined;
    await receiveRoster(
      roster('2026-12-06', { memo: `${crypto.randomUUID()}`.repeat(100), revision: 1 }),
    );
    disk.mostBytes = disk.bytes();
  };
  await fill();
  expect(await account.drafts.keep(memo('minjun', '길게 쓴 메모'.repeat(50), 1))).toBe(true);
  await fill();
  expect(await account.drafts.queue(target('minjun'))).toBe('stored');
  expect(disk.keys('cache:').join()).toMatch(/"me".*2027-01-10|2027-01-10.*"me"/);
});

test('a removed member’s draft keeps her words but not the child’s name, until she is back', async () => {
  const { disk, account, receiveRoster } = await offlinePhone();
  const about = {
    kind: 'comment',
    departmentId: 'primary',
    studentId: 'minjun',
    studentName: '민준',
  } as const;
  await account.messageDrafts.update('a briefing', { body: '댓글', about });
  account.queries.setQueryData(ME_KEY, { ...ME, memberships: [] });
  await settle();
  expect([...disk.values.values()].join()).not.toContain('민준');
  account.queries.setQueryData(ME_KEY, ME);
  await receiveRoster(roster(WEEK));
  expect(account.messageDrafts.for('a briefing')).toEqual({ body: '댓글', about });
});
