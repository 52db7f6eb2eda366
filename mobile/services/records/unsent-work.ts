import { MessageDrafts } from '../message-drafts';
import type { Storage } from '../storage';
import { confirmedEdit, ConfirmedEdits } from './confirmed-edits';
import { Drafts } from './drafts';
import { Outbox } from './outbox';
import { fieldIdOf, queuedWrite, type Matcher } from './record-write';
import { WriteDisk } from './write-disk';

/** A message draft of release 0.1 may not say its department, and then counts for any. */
export const inDepartment =
  (id: string): Matcher =>
  ({ departmentId = id }) =>
    departmentId === id;

/** What one user has written on this phone that the server lacks, or may yet lose. */
export class UnsentWork {
  readonly outbox: Outbox;
  readonly drafts: Drafts;
  readonly messages: MessageDrafts;
  readonly confirmed: ConfirmedEdits;

  constructor(storage: Storage, userId: string, newId: () => string) {
    this.outbox = new Outbox(new WriteDisk(storage, `outbox:${userId}:`, queuedWrite), newId);
    this.drafts = new Drafts(storage, `draft:${userId}:`, this.outbox);
    this.messages = new MessageDrafts(storage, `message:${userId}:`);
    const confirmedDisk = new WriteDisk(storage, `confirmed:${userId}:`, confirmedEdit);
    this.confirmed = new ConfirmedEdits(confirmedDisk, this.outbox);
  }

  /** Rejects when the disk cannot be read, rather than overlook a write. */
  async load(): Promise<void> {
    await Promise.all([this.outbox.load(), this.messages.load(), this.confirmed.load()]);
    await this.drafts.load();
  }

  /** Follows what another tab has done to the disk. */
  hear(key: string, text: string | null): void {
    for (const part of [this.outbox, this.messages, this.confirmed]) part.hear(key, text);
  }

  /** Several edits of one mark or memo count as one. */
  count(matches?: Matcher): number {
    const writes = [
      ...this.outbox.all(matches).map(({ write }) => write),
      ...this.drafts.all(matches),
    ];
    return new Set(writes.map(fieldIdOf)).size + this.messages.all(matches).length;
  }

  async discard(matches: Matcher): Promise<void> {
    await Promise.all([
      this.drafts.discardAll(matches),
      this.messages.discardAll(matches),
      this.outbox.remove(this.outbox.all(matches)),
      this.confirmed.discard(matches),
    ]);
  }
}
