import { memoField } from '@ministry-records/core';
import { Observable } from '../observable';
import { keysUnder, readUnder, succeeds, type Storage } from '../storage';
import type { Outbox } from './outbox';
import { idOf, memoWrite, type MemoWrite, type RecordAddress } from './record-write';

export interface Draft {
  write: MemoWrite;
  diskFailed: boolean;
}

export const isSendable = (write: MemoWrite): boolean => memoField.safeParse(write.value).success;

/** Memos still being typed. Each keystroke goes to disk, in case the app never gets another. */
export class Drafts extends Observable {
  private readonly prefix: string;
  private readonly drafts = new Map<string, Draft>();

  constructor(
    private readonly storage: Storage,
    userId: string,
    private readonly outbox: Outbox,
  ) {
    super();
    this.prefix = `draft:${userId}:`;
  }

  async load(): Promise<void> {
    for (const { value: write } of await readUnder(this.storage, this.prefix, memoWrite)) {
      // The app may have stopped after the outbox took its copy and before this one was removed.
      const wasQueued = this.outbox.stampsFor(write, 'memo').some((at) => at >= write.updatedAt);
      if (wasQueued) await this.discard(write);
      else this.drafts.set(idOf(write), { write, diskFailed: false });
    }
    await this.queueAll();
  }

  get size(): number {
    return this.drafts.size;
  }

  for(address: RecordAddress): Draft | undefined {
    return this.drafts.get(idOf(address));
  }

  /** Drafts that the server would refuse, such as one over the limit. They wait to be mended. */
  unsendable(): MemoWrite[] {
    return [...this.drafts.values()]
      .map(({ write }) => write)
      .filter((write) => this.outbox.isVisible(write) && !isSendable(write));
  }

  /** Resolves to whether the text reached the phone's disk. */
  async keep(write: MemoWrite): Promise<boolean> {
    const draft = { write, diskFailed: this.for(write)?.diskFailed ?? false };
    this.drafts.set(idOf(write), draft);
    this.announce();
    const written = await succeeds(
      this.storage.setItem(this.prefix + idOf(write), JSON.stringify(write)),
    );
    if (draft.diskFailed === written) {
      draft.diskFailed = !written;
      this.announce();
    }
    return written;
  }

  /** Hands a draft to the outbox. Its copy on disk goes only once the outbox has its own. */
  async queue(address: RecordAddress): Promise<'stored' | 'diskFailed' | 'nothingToSend'> {
    const draft = this.for(address);
    if (!draft || !isSendable(draft.write)) return 'nothingToSend';
    const added = this.outbox.add(draft.write);
    this.drafts.delete(idOf(address));
    this.announce();
    if (!(await added)) return 'diskFailed';
    // By now the key may hold newer text, which is still being typed or is not yet safe.
    const newestDisk = this.outbox.waitingFor(address, 'memo')?.disk ?? 'written';
    if (!this.for(address) && newestDisk === 'written') await this.discard(address);
    return 'stored';
  }

  async queueAll(): Promise<void> {
    await Promise.all([...this.drafts.values()].map(({ write }) => this.queue(write)));
  }

  async discard(address: RecordAddress): Promise<void> {
    if (this.drafts.delete(idOf(address))) this.announce();
    await succeeds(this.storage.multiRemove([this.prefix + idOf(address)]));
  }

  async discardAll(): Promise<void> {
    this.drafts.clear();
    this.announce();
    await this.storage.multiRemove(await keysUnder(this.storage, this.prefix));
  }
}
