import { Observable } from '../observable';
import type { OutboxDisk, QueuedWrite } from './outbox-disk';
import { idOf, type RecordAddress, type RecordField, type RecordWrite } from './record-write';

export interface OutboxEntry extends QueuedWrite {
  disk: 'writing' | 'written' | 'failed';
  /** Older writes to the same field. They leave the disk only once this one is safe. */
  replacedIds: string[];
}

const slotOf = (address: RecordAddress, field: RecordField): string => `${idOf(address)}/${field}`;

/** One user's unsent writes, in order, with only the newest for each field. It sends nothing. */
export class Outbox extends Observable {
  private readonly waiting = new Map<string, OutboxEntry>();
  private readonly refused = new Map<string, OutboxEntry>();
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
      const entry: OutboxEntry = { ...queued, disk: 'written', replacedIds: [] };
      this.lastOrder = queued.order;
      if (entry.refusal) this.refused.set(entry.id, entry);
      else this.line(entry);
    }
    this.announce();
  }

  /** Shows at once, and resolves to whether the write reached the phone's disk. */
  add(write: RecordWrite): Promise<boolean> {
    return this.enqueue(this.newId(), write);
  }

  waitingFor(address: RecordAddress, field: RecordField): OutboxEntry | undefined {
    return this.waiting.get(slotOf(address, field));
  }

  /** The writes that may be shown and sent: those of departments that the user is in now. */
  *sendable(): Generator<OutboxEntry> {
    for (const entry of this.waiting.values()) if (this.isVisible(entry.write)) yield entry;
  }

  refusals(): OutboxEntry[] {
    return [...this.refused.values()].filter((entry) => this.isVisible(entry.write));
  }

  isVisible(write: RecordWrite): boolean {
    return this.departmentIds.has(write.departmentId);
  }

  get size(): number {
    return this.waiting.size + this.refused.size;
  }

  /** A write refused because its department was lost waits, unseen, for access to return. */
  setDepartments(departmentIds: string[]): void {
    this.departmentIds = new Set(departmentIds);
    for (const entry of [...this.refused.values()]) {
      if (entry.refusal === 'no_access' && !this.isVisible(entry.write)) void this.retry(entry);
    }
    this.announce();
  }

  /** Forgets a write that the server has, or that the user has discarded. */
  async remove(entry: OutboxEntry): Promise<void> {
    this.leaveLine(entry);
    this.refused.delete(entry.id);
    this.announce();
    await this.disk.remove([...entry.replacedIds, entry.id]);
  }

  async removeAll(): Promise<void> {
    const entries = [...this.waiting.values(), ...this.refused.values()];
    await Promise.all(entries.map((entry) => this.remove(entry)));
  }

  async refuse(entry: OutboxEntry, refusal: string): Promise<void> {
    // If a newer write has taken its place, that one will get its own answer.
    if (!this.isVisible(entry.write) || !this.leaveLine(entry)) return;
    entry.refusal = refusal;
    this.refused.set(entry.id, entry);
    await this.store(entry);
  }

  /** The stamp stays, so that a retried write cannot beat edits made since. */
  async retry(entry: OutboxEntry): Promise<void> {
    if (this.refused.delete(entry.id)) await this.enqueue(entry.id, entry.write);
  }

  async storeWhatFailed(): Promise<void> {
    const entries = [...this.waiting.values(), ...this.refused.values()];
    await Promise.all(entries.filter(({ disk }) => disk === 'failed').map((e) => this.store(e)));
  }

  private async enqueue(id: string, write: RecordWrite): Promise<boolean> {
    this.lastOrder += 1;
    const entry: OutboxEntry = {
      id,
      order: this.lastOrder,
      write,
      disk: 'writing',
      replacedIds: [],
    };
    const newest = this.line(entry);
    this.announce();
    return this.store(newest);
  }

  private line(entry: OutboxEntry): OutboxEntry {
    const slot = slotOf(entry.write, entry.write.field);
    const rival = this.waiting.get(slot);
    if (rival && rival.write.updatedAt >= entry.write.updatedAt) {
      rival.replacedIds.push(entry.id);
      return rival;
    }
    if (rival) entry.replacedIds.push(...rival.replacedIds, rival.id);
    // Deleting first moves the slot to the end of the line.
    this.waiting.delete(slot);
    this.waiting.set(slot, entry);
    return entry;
  }

  private leaveLine(entry: OutboxEntry): boolean {
    const slot = slotOf(entry.write, entry.write.field);
    return this.waiting.get(slot) === entry && this.waiting.delete(slot);
  }

  private async store(entry: OutboxEntry): Promise<boolean> {
    const { id, order, write, refusal } = entry;
    const written = await this.disk.put({ id, order, write, refusal });
    if (entry.disk !== 'written') entry.disk = written ? 'written' : 'failed';
    this.announce();
    if (written) await this.disk.remove(entry.replacedIds.splice(0));
    return entry.disk === 'written';
  }
}
