import type { Tokens } from '@ministry-records/core';
import type { TokenVault } from '@/services/session/device';
import type { Storage } from '../../../services/session/storage';

export type Operation = 'read' | 'write' | 'remove';

/** Decides when an operation runs, and whether it fails instead. */
export type Gate = <Result>(operation: Operation, run: () => Result) => Promise<Result>;

/** Hears of each change, as a browser's other tabs do. */
export type Watcher = (key: string, text: string | null) => void;

/** What a phone keeps between launches. */
export class MemoryDisk {
  values = new Map<string, string>();
  tokens: Tokens | null = null;
  mostBytes: number | undefined;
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

  storage(gate = this.atOnce, onChange?: Watcher): Storage {
    const write = (key: string, text: string) => {
      const before = this.values.get(key);
      const grownBy = text.length - (before?.length ?? 0);
      if (this.mostBytes && this.bytes() + grownBy > this.mostBytes)
        throw new Error('The disk is full');
      this.values.set(key, text);
      if (text !== before) onChange?.(key, text);
    };
    const remove = (key: string) => this.values.delete(key) && onChange?.(key, null);
    return {
      getAllKeys: () => gate('read', () => this.keys()),
      multiGet: (keys) =>
        gate('read', () => keys.map((key) => [key, this.values.get(key) ?? null] as const)),
      setItem: (key, text) => gate('write', () => write(key, text)),
      multiRemove: (keys) => gate('remove', () => keys.forEach(remove)),
    };
  }

  vault(gate = this.atOnce, onChange?: Watcher): TokenVault {
    const hold = (tokens: Tokens | null) => {
      this.tokens = tokens;
      onChange?.('tokens', tokens && JSON.stringify(tokens));
    };
    return {
      read: () => gate('read', () => this.tokens),
      write: (tokens) => gate('write', () => hold(tokens)),
      clear: () => gate('remove', () => hold(null)),
    };
  }
}

/** Resolves once every promise that can settle without outside help has. */
export const settle = () => new Promise((resolve) => setImmediate(resolve));
