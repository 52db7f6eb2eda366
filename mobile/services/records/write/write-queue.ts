import { byStamp, type QueuedWrite, type RecordAddress, type RecordField } from './record-write';

export interface OutboxEntry extends QueuedWrite {
  disk: 'writing' | 'written' | 'failed';
  /** Made since this launch, found on the disk, or left to the tab that made it for now. */
  origin: 'here' | 'disk' | 'otherTab';
}

/** Writes in their order, indexed so that drawing a row searches only that child's. */
export class WriteQueue {
  private byId = new Map<string, OutboxEntry>();
  private readonly byStudent = new Map<string, Set<OutboxEntry>>();
  private isSorted = true;
  lastOrder = 0;

  get size(): number {
    return this.byId.size;
  }

  get(id: string): OutboxEntry | undefined {
    return this.byId.get(id);
  }

  inOrder(): Iterable<OutboxEntry> {
    if (!this.isSorted) this.byId = new Map([...this.byId].sort((a, b) => a[1].order - b[1].order));
    this.isSorted = true;
    return this.byId.values();
  }

  ofStudent(studentId: string): OutboxEntry[] {
    return [...(this.byStudent.get(studentId) ?? [])];
  }

  /** Oldest stamp first. */
  ofField({ studentId, weekKey }: RecordAddress, field: RecordField): OutboxEntry[] {
    return this.ofStudent(studentId)
      .filter(({ write }) => write.weekKey === weekKey && write.field === field)
      .sort((a, b) => byStamp(a.write, b.write));
  }

  add(entry: OutboxEntry): void {
    const { studentId } = entry.write;
    this.delete(entry.id);
    this.byId.set(entry.id, entry);
    this.byStudent.set(studentId, (this.byStudent.get(studentId) ?? new Set()).add(entry));
    this.isSorted &&= entry.order >= this.lastOrder;
    this.lastOrder = Math.max(this.lastOrder, entry.order);
  }

  delete(id: string): boolean {
    const entry = this.byId.get(id);
    if (entry) this.byStudent.get(entry.write.studentId)?.delete(entry);
    return this.byId.delete(id);
  }
}
