import { hashKey, type Query, type QueryClient, type QueryKey } from '@tanstack/react-query';
import * as z from 'zod';
import { bytesOnDisk, keysUnder, readUnder, succeeds, type Storage } from '../storage';
import type { PriorityOf } from './keep-priority';

// Android's AsyncStorage holds 6 MB in all and 2 MB a value.
const MOST_BYTES = 3_000_000;
const MOST_BYTES_WITH_OUTBOX = 5_000_000;
const MOST_BYTES_A_VALUE = 1_500_000;
// Evicting well below the bound spares a sort on every later write.
const SHARE_LEFT_BY_EVICTING = 0.9;

const CACHE_PREFIX = 'cache:';

const storedAnswer = z.object({
  queryKey: z.array(z.unknown()),
  updatedAt: z.number(),
  data: z.unknown(),
});

interface Kept {
  queryKey: QueryKey;
  updatedAt: number;
  bytes: number;
}

/** Wipes every cache on this phone, or every one but this user's. */
export async function wipeCaches(storage: Storage, exceptUserId?: string): Promise<void> {
  const keys = await keysUnder(storage, CACHE_PREFIX);
  await storage.multiRemove(
    keys.filter((key) => !key.startsWith(`${CACHE_PREFIX}${exceptUserId}:`)),
  );
}

/** Mirrors the query cache to disk, one value per query, within a bound. */
export class DiskCache {
  private readonly prefix: string;
  private readonly kept = new Map<string, Kept>();
  private readonly changed = new Set<Query>();
  private totalBytes = 0;
  private writing: Promise<unknown> = Promise.resolve();
  private unsubscribe: (() => void) | undefined;

  constructor(
    private readonly storage: Storage,
    userId: string,
    private readonly queries: QueryClient,
    private readonly currentPriority: () => PriorityOf,
    private readonly outboxBytes: () => number,
  ) {
    this.prefix = `${CACHE_PREFIX}${userId}:`;
  }

  async open(): Promise<void> {
    for (const { key, text, value } of await readUnder(this.storage, this.prefix, storedAnswer)) {
      const { queryKey, updatedAt, data } = value;
      this.queries.setQueryData(queryKey, data, { updatedAt });
      this.count(key, { queryKey, updatedAt, bytes: bytesOnDisk(key, text) });
    }
    this.unsubscribe = this.queries.getQueryCache().subscribe((event) => {
      if (event.type !== 'updated' || event.action.type !== 'success') return;
      if (this.changed.size === 0) this.inTurn(() => this.writeChanged());
      this.changed.add(event.query);
    });
  }

  /** Resolves once every answer so far has been offered to the disk. */
  async settled(): Promise<void> {
    await this.writing;
  }

  forget(isLost: (key: QueryKey) => boolean): void {
    this.inTurn(() =>
      this.remove([...this.kept].filter(([, kept]) => isLost(kept.queryKey)).map(([key]) => key)),
    );
  }

  /** The outbox is never evicted, so the cache gives way as it grows. */
  readonly makeRoom = (): void => {
    if (this.totalBytes > this.mostBytes()) this.inTurn(() => this.evict(this.currentPriority()));
  };

  async close(): Promise<void> {
    this.unsubscribe?.();
    this.changed.clear();
    await this.settled();
  }

  // A failure costs only a copy of what the server has.
  private inTurn(work: () => Promise<void>): void {
    this.writing = succeeds(this.writing.then(work));
  }

  private async writeChanged(): Promise<void> {
    const priorityOf = this.currentPriority();
    for (const query of this.changed) {
      this.changed.delete(query);
      if (priorityOf(query.queryKey) !== undefined) await succeeds(this.write(query, priorityOf));
    }
  }

  private async write({ queryKey, state }: Query, priorityOf: PriorityOf): Promise<void> {
    if (state.data === undefined) return;
    const key = this.prefix + hashKey(queryKey);
    const updatedAt = state.dataUpdatedAt;
    const text = JSON.stringify({ queryKey, updatedAt, data: state.data });
    const bytes = bytesOnDisk(key, text);
    if (bytes > MOST_BYTES_A_VALUE) return this.remove([key]);
    this.count(key, { queryKey, updatedAt, bytes });
    await this.evict(priorityOf);
    if (this.kept.has(key)) await this.storage.setItem(key, text);
  }

  private mostBytes(): number {
    return Math.min(MOST_BYTES, MOST_BYTES_WITH_OUTBOX - this.outboxBytes());
  }

  private async evict(priorityOf: PriorityOf): Promise<void> {
    if (this.totalBytes <= this.mostBytes()) return;
    const bytesWanted = this.mostBytes() * SHARE_LEFT_BY_EVICTING;
    let bytesLeft = this.totalBytes;
    const leastWorthKeeping = [...this.kept]
      .map(([key, kept]) => ({ key, ...kept, worth: priorityOf(kept.queryKey) ?? -1 }))
      .sort((a, b) => a.worth - b.worth || a.updatedAt - b.updatedAt)
      .filter(({ bytes }) => (bytesLeft -= bytes) + bytes > bytesWanted)
      .map(({ key }) => key);
    await this.remove(leastWorthKeeping);
  }

  private async remove(keys: string[]): Promise<void> {
    if (keys.length > 0) await this.storage.multiRemove(keys);
    for (const key of keys) this.count(key, undefined);
  }

  private count(key: string, kept: Kept | undefined): void {
    this.totalBytes += (kept?.bytes ?? 0) - (this.kept.get(key)?.bytes ?? 0);
    if (kept) this.kept.set(key, kept);
    else this.kept.delete(key);
  }
}
