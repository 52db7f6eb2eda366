import type { DatedRecord } from '@ministry-records/core';
import * as z from 'zod';
import type { Outbox } from '../write/outbox';
import {
  byStamp,
  fieldIdOf,
  idOf,
  noLaterThan,
  queuedWrite,
  stampOf,
  type Matcher,
  type QueuedWrite,
  type RecordAddress,
} from '../write/record-write';
import type { WriteDisk } from '../write/write-disk';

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

/** The answer to a replay has the field's latest stamp, so several edits may have been given one. */
function withRisingStamps(edits: ConfirmedEdit[]): ConfirmedEdit[] {
  const justBeforeNext = new Map<string, string>();
  const latestFirst = (a: ConfirmedEdit, b: ConfirmedEdit): number =>
    byStamp(b.write, a.write) || b.order - a.order;
  return edits
    .sort(latestFirst)
    .map((edit) => {
      if (!edit.write.correctedAt) return edit;
      const field = fieldIdOf(edit.write);
      const write = noLaterThan(edit.write, justBeforeNext.get(field));
      justBeforeNext.set(field, new Date(Date.parse(stampOf(write)) - 1).toISOString());
      return { ...edit, write };
    })
    .reverse();
}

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
  followOtherTab(key: string, text: string | null): void {
    const change = this.disk.followOtherTab(key, text);
    if (change?.kept) this.remember(change.kept);
    else if (change) this.drop(change.id);
  }

  keep(
    { id, order, write }: QueuedWrite,
    record: DatedRecord,
    confirmation: Pick<ConfirmedEdit, 'confirmedAt' | 'databaseId'>,
  ): Promise<boolean> {
    const { revision, memoUpdatedAt } = record;
    // Undoing a bulk mark leaves no stamp of its own.
    const isUndo = write.field === 'attendance' && write.bulk && write.value === 'unrecorded';
    const taken = noLaterThan(write, isUndo ? null : record[`${write.field}UpdatedAt`]);
    const edit = { id, order, write: taken, revision, memoUpdatedAt, ...confirmation };
    this.remember(edit);
    return this.disk.put(edit);
  }

  /** Queues again what another database confirmed. */
  compareDatabase(databaseId: string): void {
    this.queueAgain((edit) => edit.databaseId !== databaseId);
  }

  /** A restore by other means keeps the database's id, and shows only in a record that went back. */
  compareRecord(studentId: string, { weekKey, revision, memoUpdatedAt }: DatedRecord): boolean {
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

  memosOf(address: RecordAddress): ConfirmedEdit[] {
    return [...this.edits.values()].filter(
      ({ write }) => write.field === 'memo' && idOf(write) === idOf(address),
    );
  }

  /** The edit stays without its words, since after a restore it must still replace what it did. */
  async eraseText(address: RecordAddress, text: string): Promise<void> {
    for (const edit of this.memosOf(address)) {
      if (edit.write.field !== 'memo' || edit.write.value !== text) continue;
      edit.write = { ...edit.write, value: '' };
      await this.disk.put(edit);
    }
  }

  private queueAgain(isLost: (edit: ConfirmedEdit) => boolean): void {
    for (const edit of withRisingStamps([...this.edits.values()].filter(isLost))) {
      this.drop(edit.id);
      void this.outbox.addAgain(edit).then(async (stored) => {
        if (stored && !this.edits.has(edit.id)) await this.disk.remove([edit.id]);
      });
    }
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
