import { addWeeks, weekKeyAt, type Membership } from '@ministry-records/core';
import { hashKey, type QueryKey } from '@tanstack/react-query';
import * as z from 'zod';
import {
  bytesOnDisk,
  keysUnder,
  parseStored,
  readUnder,
  succeeds,
  type Storage,
} from '../session/storage';
import { parseKey } from './cache-keys';

export const PRIORITY = { older: 0, department: 1, ownWork: 2, account: 3 };

/** When the disk cache is full, what is worth least goes first. */
export function keepPriority(key: QueryKey, memberships: Membership[], now: number): number {
  const { departmentId, kind, weekKey, subjectId } = parseKey(key);
  if (!departmentId) return PRIORITY.account;
  const held = memberships.find((membership) => membership.departmentId === departmentId);
  if (!held || kind === 'timeline' || weekKey < addWeeks(weekKeyAt(now, held.timezone), -1))
    return PRIORITY.older;
  return kind === 'roster' && subjectId !== held.classId ? PRIORITY.department : PRIORITY.ownWork;
}

// Android's AsyncStorage holds 6 MB in all and 2 MB a value. WebKit holds 5 MiB.
const MOST_BYTES = 3_000_000;
const MOST_BYTES_WITH_WRITES = 5_000_000;
const MOST_BYTES_A_VALUE = 1_500_000;
// Evicting well below the bound spares a sort on every later write.
const SHARE_LEFT_BY_EVICTING = 0.9;

const cached = z.object({
  queryKey: z.array(z.unknown()).readonly(),
  data: z.unknown(),
  /** When it was asked for and when it came, by which answers that disagree are put in order. */
  askedAt: z.number().default(0),
  heardAt: z.number().default(0),
});
export type Cached = z.infer<typeof cached>;

/** Wipes every cache on this phone, or every one but this user's. */
export async function wipeCaches(storage: Storage, exceptUserId?: string): Promise<void> {
  const keys = await keysUnder(storage, 'cache:');
  await storage.multiRemove(keys.filter((key) => !key.startsWith(`cache:${exceptUserId}:`)));
}

/** Copies of the server's answers, within a bound. A failure here costs only a copy. */
export class DiskCache {
  private readonly kept = new Map<string, { queryKey: QueryKey; bytes: number }>();
  private totalBytes = 0;
  /** Settles once everything so far has been offered to the disk. */
  settled: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly storage: Storage,
    private readonly prefix: string,
    private readonly priorityOf: (key: QueryKey) => number,
    private readonly bytesOfWrites: () => number,
  ) {}

  /** In the order in which they came. */
  async open(): Promise<Cached[]> {
    const stored = await readUnder(this.storage, this.prefix, cached);
    for (const { key, text, value } of stored) this.count(key, value.queryKey, text);
    return stored.map(({ value }) => value).sort((a, b) => a.heardAt - b.heardAt);
  }

  /** Takes note of what another tab has stored, and returns it. */
  followOtherTab(key: string, text: string | null): Cached | undefined {
    const value = key.startsWith(this.prefix) ? parseStored(text, cached) : undefined;
    this.count(key, value?.queryKey, text ?? '');
    return value;
  }

  keep(answer: z.input<typeof cached>): void {
    void this.inTurn(() => this.write(answer.queryKey, JSON.stringify(answer)));
  }

  /** Takes what has been erased out of every copy. `clean` is handed each value, however deep. */
  scrub(clean: (value: unknown) => unknown): Promise<boolean> {
    return this.inTurn(async () => {
      for (const { text, value } of await readUnder(this.storage, this.prefix, cached)) {
        const cleaned = JSON.stringify(JSON.parse(text, (_, part: unknown) => clean(part)));
        if (cleaned !== text) await this.write(value.queryKey, cleaned);
      }
    });
  }

  forget(matches: (key: QueryKey) => boolean): Promise<boolean> {
    return this.inTurn(() =>
      this.remove([...this.kept].flatMap(([key, kept]) => (matches(kept.queryKey) ? [key] : []))),
    );
  }

  /** Unsent writes are never evicted, so the cache shrinks as they grow. */
  readonly makeRoom = (): void => {
    if (this.totalBytes > this.mostBytes()) void this.inTurn(() => this.evict(this.mostBytes()));
  };

  /** For a disk that is full sooner than we reckoned. Resolves to whether any room was made. */
  async giveWay(): Promise<boolean> {
    const before = this.totalBytes;
    await succeeds(this.evict(before - 1));
    return this.totalBytes < before;
  }

  private inTurn(work: () => Promise<void>): Promise<boolean> {
    return (this.settled = succeeds(this.settled.then(work)));
  }

  private async write(queryKey: QueryKey, text: string): Promise<void> {
    const key = this.prefix + hashKey(queryKey);
    if (bytesOnDisk(key, text) > MOST_BYTES_A_VALUE) return this.remove([key]);
    this.count(key, queryKey, text);
    await this.evict(this.mostBytes());
    // An older copy left in its place could bring back what has since been erased.
    if (this.kept.has(key)) await this.storage.setItem(key, text).catch(() => this.remove([key]));
  }

  private mostBytes(): number {
    return Math.min(MOST_BYTES, MOST_BYTES_WITH_WRITES - this.bytesOfWrites());
  }

  private async evict(mostBytes: number): Promise<void> {
    if (this.totalBytes <= mostBytes) return;
    let bytesLeft = this.totalBytes;
    const leastWorthKeeping = [...this.kept]
      .map(([key, { queryKey, bytes }]) => ({ key, bytes, priority: this.priorityOf(queryKey) }))
      .filter(({ priority }) => priority < PRIORITY.account)
      .sort((a, b) => a.priority - b.priority)
      .filter(({ bytes }) => (bytesLeft -= bytes) + bytes > mostBytes * SHARE_LEFT_BY_EVICTING);
    await this.remove(leastWorthKeeping.map(({ key }) => key));
  }

  private async remove(keys: string[]): Promise<void> {
    if (keys.length > 0) await this.storage.multiRemove(keys);
    for (const key of keys) this.count(key, undefined, '');
  }

  private count(key: string, queryKey: QueryKey | undefined, text: string): void {
    const bytes = queryKey ? bytesOnDisk(key, text) : 0;
    this.totalBytes += bytes - (this.kept.get(key)?.bytes ?? 0);
    this.kept.delete(key);
    if (queryKey) this.kept.set(key, { queryKey, bytes });
  }
}
