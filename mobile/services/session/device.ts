import type { Tokens } from '@ministry-records/core';
import type { Transport } from '../api/transport';
import type { Schedule } from '../records/sync/sender';
import type { Storage } from './storage';

export interface TokenVault {
  read(): Promise<Tokens | null>;
  write(tokens: Tokens): Promise<void>;
  clear(): Promise<void>;
}

/** What the phone lends an account. Tests hand in one that fails in every way. */
export interface Device {
  storage: Storage;
  vault: TokenVault;
  transport: Transport;
  now: () => number;
  schedule: Schedule;
  newId: () => string;
  /** The app is in front, and the server answered last time. */
  canAsk: () => boolean;
  /** Runs the work while no other tab runs any. */
  alone: (work: () => Promise<void>) => Promise<void>;
}
