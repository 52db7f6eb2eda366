import type { Roster } from '@ministry-records/core';
import { ApiError } from '@/services/api/api-error';
import type { Transport } from '@/services/api/transport';
import { ME_KEY } from '@/services/cache/cache-keys';
import { Session } from '@/services/session/session';
import { ME, NOW, roster, Timers, tokensOf, WEEK } from './fixtures';
import { MemoryDisk, settle } from './memory-storage';

const noSignal: Transport = () => Promise.reject(new ApiError('offline'));

export function launchSession(disk: MemoryDisk, transport = noSignal) {
  return new Session({
    storage: disk.storage(),
    vault: disk.vault(),
    transport,
    now: () => NOW,
    schedule: new Timers().schedule,
    canAsk: () => true,
    alone: (work) => work(),
    newId: () => crypto.randomUUID(),
  });
}

export function accountOf({ account }: Session) {
  if (!account) throw new Error('Nobody is signed in');
  return account;
}

/** Hana, signed in and with no signal, holding this week's roster. */
export async function offlinePhone(disk = new MemoryDisk()) {
  const replies = new Map<string, unknown>();
  const session = launchSession(
    disk,
    async (name, request) => (replies.get(name) as never) ?? noSignal(name, request),
  );
  await session.signIn(tokensOf('hana', 'first'));
  const account = accountOf(session);
  async function answer(name: string, reply: unknown, ask: () => Promise<unknown>) {
    replies.set(name, reply);
    await ask();
    await settle();
  }
  const receiveRoster = (given: Roster | Promise<Roster>) =>
    answer('getRoster', given, () => account.sync.readRoster('lambs', WEEK));
  account.queries.setQueryData(ME_KEY, ME);
  await receiveRoster(roster(WEEK));
  return { disk, session, account, answer, receiveRoster };
}

export async function relaunch(disk: MemoryDisk) {
  const session = launchSession(disk);
  await session.resume();
  await settle();
  return accountOf(session);
}
