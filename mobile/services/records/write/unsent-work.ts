import { MessageDrafts } from '@/services/briefings/message-drafts';
import type { Storage } from '@/services/session/storage';
import { createVersions } from '@/services/session/versions';
import { confirmedEdit, ConfirmedEdits } from '../sync/confirmed-edits';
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
  readonly versions = createVersions();
  readonly outbox: Outbox;
  readonly drafts: Drafts;
  readonly messageDrafts: MessageDrafts;
  readonly confirmed: ConfirmedEdits;

  constructor(storage: Storage, userId: string, newId: () => string) {
    this.outbox = new Outbox(
      new WriteDisk(storage, `outbox:${userId}:`, queuedWrite),
      newId,
      this.versions,
    );
    this.drafts = new Drafts(storage, `draft:${userId}:`, this.outbox, this.versions);
    this.messageDrafts = new MessageDrafts(storage, `message:${userId}:`, this.versions);
    const confirmedDisk = new WriteDisk(storage, `confirmed:${userId}:`, confirmedEdit);
    this.confirmed = new ConfirmedEdits(confirmedDisk, this.outbox);
  }

  /** Rejects when the disk cannot be read, rather than overlook a write. */
  async load(): Promise<void> {
    await Promise.all([this.outbox.load(), this.messageDrafts.load(), this.confirmed.load()]);
    await this.drafts.load();
  }

  /** Follows what another tab has done to the disk. */
  followOtherTab(key: string, text: string | null): void {
    for (const part of [this.outbox, this.messageDrafts, this.confirmed])
      part.followOtherTab(key, text);
  }

  /** Several edits of one mark or memo count as one. */
  count(matches?: Matcher): number {
    const writes = [
      ...this.outbox.all(matches).map(({ write }) => write),
      ...this.drafts.all(matches),
    ];
    return new Set(writes.map(fieldIdOf)).size + this.messageDrafts.all(matches).length;
  }

  async discard(matches: Matcher): Promise<void> {
    await Promise.all([
      this.drafts.discardAll(matches),
      this.messageDrafts.discardAll(matches),
      this.outbox.remove(this.outbox.all(matches)),
      this.confirmed.discard(matches),
    ]);
  }
}
