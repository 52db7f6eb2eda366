import type { TimelineEntry } from '@ministry-records/core';
import * as z from 'zod';
import type { Outbox } from './outbox';
import { idOf, queuedWrite, type Matcher } from './record-write';
import type { WriteDisk } from './write-disk';

const KEPT_FOR_MS = 14 * 24 * 60 * 60 * 1000;
const MOST_BYTES_WITH_OUTBOX = 4_500_000;

export const confirmedEdit = queuedWrite.extend({
  confirmedAt: z.number(),
  databaseId: z.string(),
  /** Of the record as the server confirmed it. Neither ever goes back, short of a restore. */
  revision: z.number(),
  memoUpdatedAt: z.string().nullable(),
});
export type ConfirmedEdit = z.infer<typeof confirmedEdit>;

/** Edits that the server took lately, kept to be sent again should it be restored from a backup. */
export class ConfirmedEdits {
  private readonly edits = new Map<string, ConfirmedEdit>();
  private readonly newestByRecord = new Map<string, ConfirmedEdit>();

  constructor(
    private readonly disk: WriteDisk<ConfirmedEdit>,
    private readonly outbox: Outbox,
  ) {
    outbox.subscribe(() => this.makeRoom());
  }

  get bytes(): number {
    return this.disk.bytes;
  }

  async load(): Promise<void> {
    for (const edit of await this.disk.readAll()) this.remember(edit);
  }

  /** Follows what another tab has done to the disk. */
  hear(key: string, text: string | null): void {
    const change = this.disk.hear(key, text);
    if (change?.kept) this.remember(change.kept);
    else if (change) this.drop(change.id);
  }

  keep(edit: ConfirmedEdit): Promise<boolean> {
    this.remember(edit);
    return this.disk.put(edit);
  }

  /** Queues again what another database confirmed. */
  compareDatabase(databaseId: string): void {
    this.queueAgain((edit) => edit.databaseId !== databaseId);
  }

  /** A restore by other means keeps the database's id, and shows only in a record that went back. */
  compareRecord(studentId: string, { weekKey, revision, memoUpdatedAt }: TimelineEntry): boolean {
    const edit = this.newestByRecord.get(idOf({ studentId, weekKey }));
    const wentBack =
      !!edit && (revision < edit.revision || (memoUpdatedAt ?? '') < (edit.memoUpdatedAt ?? ''));
    if (wentBack) this.queueAgain(() => true);
    return wentBack;
  }

  /** Only for just after `compareDatabase`: until then, an old edit may be one that was lost. */
  expire(now: number, isOpen: (departmentId: string) => boolean): void {
    void this.remove(
      ({ confirmedAt, write }) => now - confirmedAt > KEPT_FOR_MS || !isOpen(write.departmentId),
    );
  }

  discard(matches: Matcher): Promise<void> {
    return this.remove(({ write }) => matches(write));
  }

  private queueAgain(isLost: (edit: ConfirmedEdit) => boolean): void {
    void this.remove((edit) => isLost(edit) && this.isOutdated(edit));
    for (const edit of [...this.edits.values()].filter(isLost)) {
      this.drop(edit.id);
      void this.outbox.addAgain(edit).then(async (stored) => {
        if (stored && !this.edits.has(edit.id)) await this.disk.remove([edit.id]);
      });
    }
  }

  /** Her longer text may reach the server first, and a stamp from a fast clock would then beat it. */
  private isOutdated({ write }: ConfirmedEdit): boolean {
    if (write.field !== 'memo' || write.value === '') return false;
    return this.outbox.waiting
      .ofField(write, 'memo')
      .some(
        ({ write: later, disk }) =>
          disk === 'written' &&
          later.updatedAt > write.updatedAt &&
          later.value.includes(write.value),
      );
  }

  /** What the server has never had matters more. */
  private makeRoom(): void {
    for (const { id } of this.edits.values()) {
      if (this.bytes + this.outbox.bytes <= MOST_BYTES_WITH_OUTBOX) return;
      this.drop(id);
      void this.disk.remove([id]);
    }
  }

  private remove(isOver: (edit: ConfirmedEdit) => boolean): Promise<void> {
    const ids = [...this.edits.values()].filter(isOver).map(({ id }) => id);
    for (const id of ids) this.drop(id);
    return this.disk.remove(ids);
  }

  private remember(edit: ConfirmedEdit): void {
    this.edits.set(edit.id, edit);
    const newest = this.newestByRecord.get(idOf(edit.write));
    if (!newest || newest.revision <= edit.revision)
      this.newestByRecord.set(idOf(edit.write), edit);
  }

  private drop(id: string): void {
    const edit = this.edits.get(id);
    this.edits.delete(id);
    if (edit && this.newestByRecord.get(idOf(edit.write))?.id === id) {
      this.newestByRecord.delete(idOf(edit.write));
    }
  }
}
