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

/** On Android an entry is a SQLite row, whose key is stored again in the index. */
export function bytesOnDisk(key: string, text: string): number {
  return 2 * key.length + new TextEncoder().encode(text).length;
}

/** A damaged entry is passed over and left in place, so that it cannot block the others. */
export async function readUnder<Value>(
  storage: Storage,
  prefix: string,
  schema: z.ZodType<Value>,
): Promise<Stored<Value>[]> {
  const pairs = await storage.multiGet(await keysUnder(storage, prefix));
  return pairs.flatMap(([key, text]) => {
    try {
      return text === null ? [] : [{ key, text, value: schema.parse(JSON.parse(text)) }];
    } catch {
      return [];
    }
  });
}

export function succeeds(work: Promise<unknown>): Promise<boolean> {
  return work.then(
    () => true,
    () => false,
  );
}
