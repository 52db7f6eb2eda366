import * as z from 'zod';
import { bytesOnDisk, readUnder, succeeds, type Storage } from '../storage';
import { recordWrite } from './record-write';

const queuedWrite = z.object({
  id: z.string(),
  /** Its place in the queue. */
  order: z.number(),
  write: recordWrite,
  /** The error code, once the server has refused it for good. */
  refusal: z.string().optional(),
});

export type QueuedWrite = z.infer<typeof queuedWrite>;

/** One storage key per write, so that no write ever rewrites, or can damage, another. */
export class OutboxDisk {
  bytes = 0;
  private readonly prefix: string;
  private readonly bytesByKey = new Map<string, number>();
  private readonly unremovedKeys = new Set<string>();

  constructor(
    private readonly storage: Storage,
    userId: string,
  ) {
    this.prefix = `outbox:${userId}:`;
  }

  async readAll(): Promise<QueuedWrite[]> {
    const stored = await readUnder(this.storage, this.prefix, queuedWrite);
    for (const { key, text } of stored) this.count(key, bytesOnDisk(key, text));
    return stored.map(({ value }) => value).sort((a, b) => a.order - b.order);
  }

  put(queued: QueuedWrite): Promise<boolean> {
    const key = this.prefix + queued.id;
    const text = JSON.stringify(queued);
    this.count(key, bytesOnDisk(key, text));
    return succeeds(this.storage.setItem(key, text));
  }

  /** Each removal repeats those not yet done, so that no write outlasts the one that replaced it. */
  async remove(ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    for (const id of ids) this.unremovedKeys.add(this.prefix + id);
    const keys = [...this.unremovedKeys];
    if (!(await succeeds(this.storage.multiRemove(keys)))) return;
    for (const key of keys) {
      this.unremovedKeys.delete(key);
      this.count(key, 0);
    }
  }

  private count(key: string, bytes: number): void {
    this.bytes += bytes - (this.bytesByKey.get(key) ?? 0);
    if (bytes > 0) this.bytesByKey.set(key, bytes);
    else this.bytesByKey.delete(key);
  }
}
