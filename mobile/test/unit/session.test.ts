import { BLANK_RECORD } from '@ministry-records/core';
import { expect, test } from 'vitest';
import { ME_KEY, offlineKeys } from '@/services/cache/cache-keys';
import { ME, memo, place, roster, tokensOf, WEEK } from './support/fixtures';
import { MemoryDisk, settle } from './support/memory-storage';
import { accountOf, launchSession } from './support/offline-phone';

const HANA = tokensOf('hana', 'first');
const ROSTER_KEY = offlineKeys.roster('primary', WEEK, 'lambs');

async function signedIn() {
  const disk = new MemoryDisk();
  const session = launchSession(disk);
  await session.signIn(HANA);
  const account = accountOf(session);
  account.queries.setQueryData(ME_KEY, ME);
  account.queries.setQueryData(ROSTER_KEY, roster(WEEK));
  await account.records.mark(place('minjun'), BLANK_RECORD, 'present');
  await account.drafts.keep(memo('minjun', 'typing'));
  await settle();
  return { disk, session, account };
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
  await account.records.mark(place('seoyeon'), BLANK_RECORD, 'absent');
  await session.signOut('keep');
  disk.failing.clear();
  await session.signIn(HANA);
  expect(accountOf(session).records.view(place('seoyeon'), BLANK_RECORD).attendance).toBe('absent');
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
  session.subscribe(() => opened.add(session.account));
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
  expect(accountOf(session).queries.getQueryData(ROSTER_KEY)).toBeUndefined();
  await settle();
  expect(disk.keys('cache:')).toEqual(['cache:hana:["me"]']);
});
