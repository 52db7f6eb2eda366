import { PassThrough, type Writable } from 'node:stream';
import { json } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '../context';
import { DataFolderInUseError } from '../db/engines/folder-lock';
import { listAccounts } from '../services/account-list';
import {
  addChurch,
  addInvite,
  editChurch,
  issuePasswordReset,
  listChurches,
  setChurchActive,
} from '../services/operator';
import { writeBackup } from './backup-file';
import { ForeignFolderError } from './data-folder';
import { askServer, NobodyListeningError } from './operator-socket';
import type { Settings } from './settings';
import { openStore, type Purpose, type Store } from './store';

const SERVICES = {
  addInvite,
  editChurch,
  issuePasswordReset,
  listAccounts,
  listChurches,
  addChurch,
  setChurchActive,
};

type ServiceName = keyof typeof SERVICES;
type InputOf<Name extends ServiceName> =
  Parameters<(typeof SERVICES)[Name]> extends [Context, ...infer Input] ? Input : never;
type ResultOf<Name extends ServiceName> = Awaited<ReturnType<(typeof SERVICES)[Name]>>;

export type Order = { name: 'backup' } | { name: ServiceName; input: unknown[] };

const PURPOSES: Partial<Record<Order['name'], Purpose>> = {
  backup: 'copy',
  addChurch: 'create',
};

const LOCK_PATIENCE_MS = 20_000;

/** Carries out an order, in whichever process has the database open. */
export async function perform(store: Store, order: Order, output: Writable): Promise<void> {
  if (order.name === 'backup') return writeBackup(store, output);
  const service = SERVICES[order.name] as (context: Context, ...input: unknown[]) => unknown;
  output.end(JSON.stringify((await service(store.context, ...order.input)) ?? null));
}

/** Opens the database if it is free, and otherwise goes through the server that holds it. */
export async function submit(settings: Settings, order: Order, output: Writable): Promise<void> {
  const giveUpAt = Date.now() + LOCK_PATIENCE_MS;
  for (;;) {
    let obstacle: Error;
    try {
      const store = await openStore(settings, PURPOSES[order.name] ?? 'manage');
      return await perform(store, order, output).finally(store.close);
    } catch (error) {
      // Root may not open another user's database, but may ask that user's server.
      const isRootsLimit = error instanceof ForeignFolderError && process.getuid?.() === 0;
      if (!(isRootsLimit || error instanceof DataFolderInUseError)) throw error;
      obstacle = error;
    }
    try {
      return await askServer(settings.dataDir, order, output);
    } catch (error) {
      if (!(error instanceof NobodyListeningError)) throw error;
    }
    if (obstacle instanceof ForeignFolderError || Date.now() > giveUpAt) throw obstacle;
    await sleep(100);
  }
}

export async function operate<Name extends ServiceName>(
  settings: Settings,
  name: Name,
  ...input: InputOf<Name>
): Promise<ResultOf<Name>> {
  const output = new PassThrough();
  const [result] = await Promise.all([json(output), submit(settings, { name, input }, output)]);
  return result as ResultOf<Name>;
}
