import { Observable } from '../observable';
import type { OutboxDisk, QueuedWrite } from './outbox-disk';
import { idOf, type RecordAddress, type RecordField, type RecordWrite } from './record-write';

export interface OutboxEntry extends QueuedWrite {
  disk: 'writing' | 'written' | 'failed';
  /**
   * A copy may still be on its way. Such a write stays in line until it is answered, so that the
   * server knows that copy for a replay and cannot let it undo a newer edit.
   */
  mayBeSent: boolean;
  /** Older writes to the same field. They leave the disk only once this one is safe. */
  replacedIds: string[];
}

const slotOf = (address: RecordAddress, field: RecordField): string => `${idOf(address)}/${field}`;

const slotOfEntry = ({ write }: OutboxEntry): string => slotOf(write, write.field);

/** One user's unsent writes, in order. It sends nothing. */
export class Outbox extends Observable {
  private readonly waiting = new Set<OutboxEntry>();
  private readonly newestBySlot = new Map<string, OutboxEntry>();
  private readonly refused = new Set<OutboxEntry>();
  private departmentIds = new Set<string>();
  private lastOrder = 0;

  constructor(
    private readonly disk: OutboxDisk,
    private readonly newId: () => string,
  ) {
    super();
  }

  async load(): Promise<void> {
    for (const queued of await this.disk.readAll()) {
      const entry: OutboxEntry = { ...queued, disk: 'written', mayBeSent: true, replacedIds: [] };
      this.lastOrder = queued.order;
      if (entry.refusal) this.refused.add(entry);
      else this.addToQueue(entry);
    }
    this.announce();
  }

  /** Shows at once, and resolves to whether the write reached the phone's disk. */
  add(write: RecordWrite): Promise<boolean> {
    return this.enqueue({ id: this.newId(), write, mayBeSent: false, replacedIds: [] });
  }

  waitingFor(address: RecordAddress, field: RecordField): OutboxEntry | undefined {
    return this.newestBySlot.get(slotOf(address, field));
  }

  /** The stamps that a new edit of this field has to be later than. */
  stampsFor(address: RecordAddress, field: RecordField): string[] {
    const slot = slotOf(address, field);
    return [this.newestBySlot.get(slot), ...this.refused].flatMap((entry) =>
      entry && slotOfEntry(entry) === slot ? [entry.write.updatedAt] : [],
    );
  }

  /** The writes that may be shown and sent: those of departments that the user is in now. */
  *sendable(): Generator<OutboxEntry> {
    for (const entry of this.waiting) if (this.isVisible(entry.write)) yield entry;
  }

  /** The write to send now, if any. It stays in line until it is removed or refused. */
  takeNext(): OutboxEntry | undefined {
    const [first] = this.sendable();
    if (!first || first.disk === 'writing') return undefined;
    first.mayBeSent = true;
    return first;
  }

  refusals(): OutboxEntry[] {
    return [...this.refused].filter((entry) => this.isVisible(entry.write));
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
    this.announce();
  }

  /** Forgets writes that the server has, or that the user has discarded. */
  async remove(...entries: OutboxEntry[]): Promise<void> {
    for (const entry of entries) {
      this.removeFromQueue(entry);
      this.refused.delete(entry);
    }
    this.announce();
    await this.disk.remove(entries.flatMap((entry) => [...entry.replacedIds, entry.id]));
  }

  removeAll(): Promise<void> {
    return this.remove(...this.waiting, ...this.refused);
  }

  async refuse(entry: OutboxEntry, refusal: string): Promise<void> {
    if (!this.isVisible(entry.write) || !this.removeFromQueue(entry)) return;
    // A newer edit of the field carries this one on, and will get its own answer.
    const newer = this.newestBySlot.get(slotOfEntry(entry));
    if (newer) return void newer.replacedIds.push(...entry.replacedIds, entry.id);
    entry.refusal = refusal;
    this.refused.add(entry);
    this.announce();
    await this.store(entry);
  }

  /** The stamp stays, so that a retried write cannot beat edits made since. */
  async retry(entry: OutboxEntry): Promise<void> {
    const { id, write, replacedIds } = entry;
    if (this.refused.delete(entry)) await this.enqueue({ id, write, replacedIds, mayBeSent: true });
  }

  async storeWhatFailed(): Promise<void> {
    const failed = [...this.waiting, ...this.refused].filter(({ disk }) => disk === 'failed');
    await Promise.all(failed.map((entry) => this.store(entry)));
  }

  private enqueue(fresh: Omit<OutboxEntry, 'order' | 'disk'>): Promise<boolean> {
    this.lastOrder += 1;
    const entry: OutboxEntry = { ...fresh, order: this.lastOrder, disk: 'writing' };
    this.addToQueue(entry);
    this.announce();
    return this.store(entry);
  }

  private addToQueue(entry: OutboxEntry): void {
    this.waiting.add(entry);
    const rival = this.newestBySlot.get(slotOfEntry(entry));
    if (rival && rival.write.updatedAt > entry.write.updatedAt) return;
    this.newestBySlot.set(slotOfEntry(entry), entry);
    if (!rival || rival.mayBeSent) return;
    this.waiting.delete(rival);
    entry.replacedIds.push(...rival.replacedIds, rival.id);
  }

  private removeFromQueue(entry: OutboxEntry): boolean {
    const slot = slotOfEntry(entry);
    if (this.newestBySlot.get(slot) === entry) this.newestBySlot.delete(slot);
    return this.waiting.delete(entry);
  }

  private async store(entry: OutboxEntry): Promise<boolean> {
    const { id, order, write, refusal } = entry;
    const written = await this.disk.put({ id, order, write, refusal });
    if (entry.disk !== 'written') entry.disk = written ? 'written' : 'failed';
    this.announce();
    if (written) void this.disk.remove(entry.replacedIds.splice(0));
    return entry.disk === 'written';
  }
}
