import { ApiError } from '@/services/api/api-error';
import type { Transport } from '@/services/api/transport';
import { Session } from '@/services/session';
import { NOW, Timers } from './fixtures';
import type { MemoryDisk } from './memory-storage';

const noSignal: Transport = () => Promise.reject(new ApiError('offline'));

export function launchSession(disk: MemoryDisk, transport = noSignal) {
  return new Session({
    storage: disk.storage(),
    vault: disk.vault(),
    transport,
    now: () => NOW,
    schedule: new Timers().schedule,
    newId: () => crypto.randomUUID(),
  });
}

export function accountOf({ account }: Session) {
  if (!account) throw new Error('Nobody is signed in');
  return account;
}
