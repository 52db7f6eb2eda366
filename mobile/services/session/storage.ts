import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import type * as z from 'zod';

/** The part of AsyncStorage that we use, handed in so that tests can make it fail. */
export type Storage = Pick<
  AsyncStorageStatic,
  'getAllKeys' | 'multiGet' | 'setItem' | 'multiRemove'
>;

export interface Stored<Value> {
  key: string;
  text: string;
  value: Value;
}

export async function keysUnder(storage: Storage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** Android keeps UTF-8 and indexes the key. WebKit takes two bytes a character once one is Hangul. */
export function bytesOnDisk(key: string, text: string): number {
  return 2 * key.length + Math.max(new TextEncoder().encode(text).length, 2 * text.length);
}

export function parseStored<Value>(
  text: string | null,
  schema: z.ZodType<Value>,
): Value | undefined {
  try {
    return text === null ? undefined : schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** A damaged entry is passed over and left in place, so that it cannot block the others. */
export async function readUnder<Value>(
  storage: Storage,
  prefix: string,
  schema: z.ZodType<Value>,
): Promise<Stored<Value>[]> {
  const pairs = await storage.multiGet(await keysUnder(storage, prefix));
  return pairs.flatMap(([key, text]) => {
    const value = parseStored(text, schema);
    return text && value ? [{ key, text, value }] : [];
  });
}

/** Tries a failed write again for as long as `makeRoom` frees some space. */
export function withRoomMade(
  storage: Storage,
  makeRoom: () => Promise<boolean>,
): Storage & { hasUnstored: () => boolean } {
  // The newest write to each key, until the disk has it.
  const newest = new Map<string, symbol>();
  return {
    hasUnstored: () => newest.size > 0,
    getAllKeys: () => storage.getAllKeys(),
    multiGet: (keys) => storage.multiGet(keys),
    multiRemove(keys) {
      for (const key of keys) newest.delete(key);
      return storage.multiRemove(keys);
    },
    async setItem(key, text) {
      const turn = Symbol();
      newest.set(key, turn);
      for (;;) {
        try {
          await storage.setItem(key, text);
          if (newest.get(key) === turn) newest.delete(key);
          return;
        } catch (error) {
          // Another try must not undo what has been done to the key since.
          if (!(await makeRoom()) || newest.get(key) !== turn) throw error;
        }
      }
    },
  };
}

export function succeeds(work: Promise<unknown>): Promise<boolean> {
  return work.then(
    () => true,
    () => false,
  );
}
