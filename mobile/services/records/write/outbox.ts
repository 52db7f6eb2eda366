import { announce, type Versions } from '@/services/session/versions';
import {
  byStamp,
  noLaterThan,
  type Matcher,
  type QueuedWrite,
  type RecordAddress,
  type RecordField,
  type RecordWrite,
} from './record-write';
import type { WriteDisk } from './write-disk';
import { WriteQueue, type OutboxEntry } from './write-queue';

/** A bulk mark depends on what it finds, and another writer's memo may not have been seen. */
function carriesOn(newer: RecordWrite, older: RecordWrite): boolean {
  // A corrected stamp says only that the edit was made by then.
  if (newer.correctedAt || byStamp(newer, older) < 0) return false;
  if (newer.field === 'attendance') return !newer.bulk;
  return older.field === 'memo' && newer.writerId === older.writerId;
}

const entryOf = (queued: QueuedWrite, origin: OutboxEntry['origin']): OutboxEntry => ({
  ...queued,
  origin,
  disk: 'written',
});

/**
 * One user's unsent writes, in order. It sends nothing. A newer edit never takes an older one's
 * place: a copy of that may yet arrive, and is harmless only if the server knows it for a replay.
 */
export class Outbox {
  readonly waiting = new WriteQueue();
  private readonly refused = new WriteQueue();
  private departmentIds = new Set<string>();

  constructor(
    private readonly disk: WriteDisk<QueuedWrite>,
    private readonly newId: () => string,
    readonly versions: Versions,
  ) {}

  async load(): Promise<void> {
    for (const queued of await this.disk.readAll()) this.put(entryOf(queued, 'disk'));
  }

  subscribe(listener: () => void): () => void {
    return this.versions.subscribe(({ outbox }) => outbox, listener);
  }

  /** Follows what another tab has done to the disk. */
  followOtherTab(key: string, text: string | null): void {
    const change = this.disk.followOtherTab(key, text);
    if (!change) return;
    if (change.kept) this.put(entryOf(change.kept, 'otherTab'));
    else this.drop(change.id);
    announce(this.versions, 'outbox');
  }

  /** Shows at once, and resolves to whether the write reached the phone's disk. */
  add(write: RecordWrite, origin: OutboxEntry['origin'] = 'here'): Promise<boolean> {
    return this.enqueue(entryOf({ id: this.newId(), order: this.nextOrder(write), write }, origin));
  }

  /** Puts a write that the server has lost back in its first place. */
  addAgain({ id, order, write }: QueuedWrite): Promise<boolean> {
    return this.enqueue(entryOf({ id, order, write }, 'disk'));
  }

  /** The waiting and refused writes to a field. A new edit has to be later than them all. */
  writesTo(address: RecordAddress, field: RecordField): OutboxEntry[] {
    return [...this.waiting.ofField(address, field), ...this.refused.ofField(address, field)];
  }

  /** The writes that may be shown and sent: those of departments that the user is in now. */
  *sendable(): Generator<OutboxEntry> {
    for (const entry of this.waiting.inOrder()) if (this.isVisible(entry.write)) yield entry;
  }

  refusals(): OutboxEntry[] {
    return [...this.refused.inOrder()].filter((entry) => this.isVisible(entry.write));
  }

  all(matches: Matcher = () => true): OutboxEntry[] {
    return [...this.waiting.inOrder(), ...this.refused.inOrder()].filter(({ write }) =>
      matches(write),
    );
  }

  isVisible(write: RecordWrite): boolean {
    return this.departmentIds.has(write.departmentId);
  }

  get size(): number {
    return this.waiting.size + this.refused.size;
  }

  get bytes(): number {
    return this.disk.bytes;
  }

  /** Writes to any other department wait, unseen, for access to return. */
  setDepartments(departmentIds: string[]): void {
    this.departmentIds = new Set(departmentIds);
    announce(this.versions, 'outbox');
  }

  /** Forgets writes that the server has, or that the user has discarded. */
  async remove(writes: QueuedWrite[]): Promise<void> {
    const ids = writes.map(({ id }) => id).filter((id) => this.drop(id));
    if (ids.length === 0) return;
    announce(this.versions, 'outbox');
    await this.disk.remove(ids);
  }

  /** `at` is the time just after an answer, when the phone's clock can be trusted. */
  async refuse(entry: OutboxEntry, refusal: string, at?: string): Promise<void> {
    const { id, write } = entry;
    if (!this.isVisible(write) || !this.waiting.get(id)) return;
    // A newer edit of the field will get its own answer.
    const newer = this.waiting
      .ofField(write, write.field)
      .filter((other) => other.id !== id && other.order > entry.order)
      .at(-1);
    if (newer?.disk === 'written' && carriesOn(newer.write, write)) return this.remove([entry]);
    await this.enqueue({ ...entry, write: noLaterThan(write, at), refusal });
  }

  /** The stamp stays, so that a retried write cannot beat edits made since. */
  async retry(id: string): Promise<void> {
    const entry = this.refused.get(id);
    if (!entry) return;
    const order = this.nextOrder(entry.write);
    await this.enqueue({ ...entry, order, refusal: undefined, origin: 'disk' });
  }

  async storeWhatFailed(): Promise<void> {
    const failed = this.all().filter(({ disk }) => disk === 'failed');
    await Promise.all(failed.map((entry) => this.store(entry)));
  }

  /** Follows the stamps, so that two tabs, or a draft found late, keep the order of the edits. */
  private nextOrder(write: RecordWrite): number {
    const later = this.writesTo(write, write.field).find((one) => byStamp(one.write, write) > 0);
    if (later) return later.order - 1;
    return Math.max(this.waiting.lastOrder + 1, Date.parse(write.updatedAt));
  }

  private enqueue(entry: OutboxEntry): Promise<boolean> {
    entry.disk = 'writing';
    this.put(entry);
    announce(this.versions, 'outbox');
    return this.store(entry);
  }

  private put(entry: OutboxEntry): void {
    this.drop(entry.id);
    (entry.refusal ? this.refused : this.waiting).add(entry);
  }

  private drop(id: string): boolean {
    return this.waiting.delete(id) || this.refused.delete(id);
  }

  private async store(entry: OutboxEntry): Promise<boolean> {
    const { id, order, write, refusal } = entry;
    const written = await this.disk.put({ id, order, write, refusal });
    if (entry.disk !== 'written') entry.disk = written ? 'written' : 'failed';
    announce(this.versions, 'outbox');
    return entry.disk === 'written';
  }
}
