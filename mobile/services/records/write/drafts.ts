import { memoField } from '@ministry-records/core';
import { readUnder, succeeds, type Storage } from '@/services/session/storage';
import { announce, type Versions } from '@/services/session/versions';
import type { Outbox } from './outbox';
import {
  byStamp,
  idOf,
  memoWrite,
  type Matcher,
  type MemoWrite,
  type RecordAddress,
} from './record-write';

export interface Draft {
  write: MemoWrite;
  diskFailed: boolean;
  /** A draft from the disk may be one that another tab is still typing. */
  origin: 'here' | 'disk';
}

export const isSendable = (write: MemoWrite): boolean => memoField.safeParse(write.value).success;

/** Memos still being typed. Each keystroke goes to disk, in case the app never gets another. */
export class Drafts {
  private readonly drafts = new Map<string, Draft>();

  constructor(
    private readonly storage: Storage,
    private readonly prefix: string,
    private readonly outbox: Outbox,
    readonly versions: Versions,
  ) {}

  async load(): Promise<void> {
    const stored = await readUnder(this.storage, this.prefix, memoWrite);
    stored.sort((a, b) => Date.parse(a.value.updatedAt) - Date.parse(b.value.updatedAt));
    for (const { value: write } of stored) {
      // The app may have stopped after the outbox took its copy and before this one was removed.
      if (this.queuedSince(write).length > 0) await this.removeFromDisk(write);
      else if (isSendable(write)) await this.handOver(write, 'disk');
      else await this.holdUnsendable(write);
    }
  }

  for(address: RecordAddress): Draft | undefined {
    return this.drafts.get(idOf(address));
  }

  all(matches: Matcher = () => true): MemoWrite[] {
    return [...this.drafts.values()].map(({ write }) => write).filter(matches);
  }

  /** Drafts that the server would refuse, such as one over the limit. They wait to be mended. */
  unsendable(): MemoWrite[] {
    return this.all().filter((write) => this.outbox.isVisible(write) && !isSendable(write));
  }

  /** Resolves to whether the text reached the phone's disk. */
  async keep(write: MemoWrite): Promise<boolean> {
    const before = this.for(write);
    const diskFailed = before?.diskFailed ?? false;
    const draft: Draft = { write, diskFailed, origin: 'here' };
    this.drafts.set(idOf(write), draft);
    announce(this.versions, 'drafts');
    const written = await succeeds(this.storage.setItem(this.keyOf(write), JSON.stringify(write)));
    if (draft.diskFailed === written) {
      draft.diskFailed = !written;
      announce(this.versions, 'drafts');
    }
    if (written && before && before.write.writerId !== write.writerId)
      await this.removeFromDisk(before.write);
    return written;
  }

  async queue(address: RecordAddress): Promise<'stored' | 'diskFailed' | 'nothingToSend'> {
    const draft = this.for(address);
    if (!draft || !isSendable(draft.write)) return 'nothingToSend';
    const stored = this.handOver(draft.write, draft.origin);
    this.drafts.delete(idOf(address));
    announce(this.versions, 'drafts');
    return (await stored) ? 'stored' : 'diskFailed';
  }

  async queueAll(): Promise<void> {
    await Promise.all(this.all().map((write) => this.queue(write)));
  }

  async discard(address: RecordAddress): Promise<void> {
    const draft = this.for(address);
    if (!draft) return;
    this.drafts.delete(idOf(address));
    announce(this.versions, 'drafts');
    await this.removeFromDisk(draft.write);
  }

  /** Also removes the copies that are only on disk. */
  async discardAll(matches: Matcher): Promise<void> {
    for (const write of this.all(matches)) this.drafts.delete(idOf(write));
    announce(this.versions, 'drafts');
    const stored = await readUnder(this.storage, this.prefix, memoWrite);
    await this.storage.multiRemove(stored.flatMap(({ key, value }) => (matches(value) ? key : [])));
  }

  /** Two tabs may each have left one. The server will refuse the older, which lists it in "Not saved". */
  private async holdUnsendable(write: MemoWrite): Promise<void> {
    const older = this.for(write);
    this.drafts.set(idOf(write), { write, diskFailed: false, origin: 'disk' });
    if (older) await this.handOver(older.write, 'disk');
  }

  /** A draft's copy on disk goes only once the outbox has its own. */
  private async handOver(write: MemoWrite, origin: Draft['origin']): Promise<boolean> {
    if (!(await this.outbox.add(write, origin))) return false;
    // By now the key may hold newer text, which is still being typed or is not yet safe.
    const typed = this.for(write)?.write;
    const isSafe = (this.queuedSince(write).at(-1)?.disk ?? 'written') === 'written';
    if (isSafe && (!typed || typed.writerId !== write.writerId)) await this.removeFromDisk(write);
    return true;
  }

  private queuedSince(draft: MemoWrite): ReturnType<Outbox['writesTo']> {
    return this.outbox
      .writesTo(draft, 'memo')
      .filter(({ write }) => write.field === 'memo' && write.writerId === draft.writerId)
      .filter(({ write }) => write.updatedAt === draft.updatedAt || byStamp(write, draft) > 0);
  }

  private removeFromDisk(write: MemoWrite): Promise<boolean> {
    return succeeds(this.storage.multiRemove([this.keyOf(write)]));
  }

  /** Two tabs may be typing one memo. */
  private keyOf(write: MemoWrite): string {
    return this.prefix + idOf(write) + (write.writerId ? `:${write.writerId}` : '');
  }
}
