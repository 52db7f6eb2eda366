import type * as z from 'zod';
import {
  bytesOnDisk,
  parseStored,
  readUnder,
  succeeds,
  type Storage,
} from '@/services/session/storage';
import type { QueuedWrite } from './record-write';

/** One storage key per write, so that no write ever rewrites, or can damage, another. */
export class WriteDisk<Kept extends QueuedWrite> {
  bytes = 0;
  private readonly bytesByKey = new Map<string, number>();
  private readonly unremovedKeys = new Set<string>();

  constructor(
    private readonly storage: Storage,
    private readonly prefix: string,
    private readonly schema: z.ZodType<Kept>,
  ) {}

  async readAll(): Promise<Kept[]> {
    const stored = await readUnder(this.storage, this.prefix, this.schema);
    for (const { key, text } of stored) this.count(key, text);
    return stored.map(({ value }) => value).sort((a, b) => a.order - b.order);
  }

  /** What another tab has done to a write, if the key is one of ours. */
  followOtherTab(
    key: string,
    text: string | null,
  ): { id: string; kept: Kept | undefined } | undefined {
    if (!key.startsWith(this.prefix)) return undefined;
    this.count(key, text);
    return { id: key.slice(this.prefix.length), kept: parseStored(text, this.schema) };
  }

  put(kept: Kept): Promise<boolean> {
    const key = this.prefix + kept.id;
    const text = JSON.stringify(kept);
    this.count(key, text);
    this.unremovedKeys.delete(key);
    return succeeds(this.storage.setItem(key, text));
  }

  /** Each removal repeats those not yet done, so that no write outlasts the one that replaced it. */
  async remove(ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    for (const id of ids) {
      this.unremovedKeys.add(this.prefix + id);
      this.count(this.prefix + id, null);
    }
    const keys = [...this.unremovedKeys];
    if (!(await succeeds(this.storage.multiRemove(keys)))) return;
    for (const key of keys) this.unremovedKeys.delete(key);
  }

  private count(key: string, text: string | null): void {
    const bytes = text === null ? 0 : bytesOnDisk(key, text);
    this.bytes += bytes - (this.bytesByKey.get(key) ?? 0);
    if (bytes > 0) this.bytesByKey.set(key, bytes);
    else this.bytesByKey.delete(key);
  }
}
