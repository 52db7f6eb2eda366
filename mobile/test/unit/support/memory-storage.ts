import type { Tokens } from '@ministry-records/core';
import type { TokenVault } from '../../../services/api/signed-in-api';
import type { Storage } from '../../../services/storage';

export type Operation = 'read' | 'write' | 'remove';

/** Decides when an operation runs, and whether it fails instead. */
export type Gate = <Result>(operation: Operation, run: () => Result) => Promise<Result>;

/** What a phone keeps between launches. */
export class MemoryDisk {
  values = new Map<string, string>();
  tokens: Tokens | null = null;
  failing = new Set<Operation>();

  readonly atOnce: Gate = async (operation, run) => {
    if (this.failing.has(operation)) throw new Error(`The disk refused a ${operation}`);
    return run();
  };

  keys(prefix = '') {
    return [...this.values.keys()].filter((key) => key.startsWith(prefix));
  }

  bytes() {
    return [...this.values].reduce((sum, entry) => sum + Buffer.byteLength(entry.join('')), 0);
  }

  storage(gate = this.atOnce): Storage {
    return {
      getAllKeys: () => gate('read', () => this.keys()),
      multiGet: (keys) =>
        gate('read', () => keys.map((key) => [key, this.values.get(key) ?? null] as const)),
      setItem: (key, text) => gate('write', () => void this.values.set(key, text)),
      multiRemove: (keys) => gate('remove', () => keys.forEach((key) => this.values.delete(key))),
    };
  }

  vault(gate = this.atOnce): TokenVault {
    return {
      read: () => gate('read', () => this.tokens),
      write: (tokens) => gate('write', () => void (this.tokens = tokens)),
      clear: () => gate('remove', () => void (this.tokens = null)),
    };
  }
}

/** Resolves once every promise that can settle without outside help has. */
export const settle = () => new Promise((resolve) => setImmediate(resolve));
