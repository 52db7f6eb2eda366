import * as z from 'zod';
import { readUnder, succeeds, type Storage } from '../storage';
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
  private readonly prefix: string;
  private readonly unremovedKeys = new Set<string>();

  constructor(
    private readonly storage: Storage,
    userId: string,
  ) {
    this.prefix = `outbox:${userId}:`;
  }

  async readAll(): Promise<QueuedWrite[]> {
    const stored = await readUnder(this.storage, this.prefix, queuedWrite);
    return stored.map(({ value }) => value).sort((a, b) => a.order - b.order);
  }

  put(queued: QueuedWrite): Promise<boolean> {
    return succeeds(this.storage.setItem(this.prefix + queued.id, JSON.stringify(queued)));
  }

  /** What cannot be removed now goes with the next removal. Till then it could only replay. */
  async remove(ids: string[]): Promise<void> {
    for (const id of ids) this.unremovedKeys.add(this.prefix + id);
    const keys = [...this.unremovedKeys];
    this.unremovedKeys.clear();
    if (keys.length === 0 || (await succeeds(this.storage.multiRemove(keys)))) return;
    for (const key of keys) this.unremovedKeys.add(key);
  }
}
