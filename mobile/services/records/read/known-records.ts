import type { DatedRecord, WeekKey } from '@ministry-records/core';
import { replaceEqualDeep } from '@tanstack/react-query';
import type { Matcher } from '../write/record-write';

interface Known {
  record: DatedRecord;
  heardAt: number;
}

/** Where an answer came from. `askedAt` is a `moment()` from before its request, or 0 for the disk. */
export interface Source {
  departmentId: string;
  askedAt: number;
}

/** The server's newest word on each record. One of which only the mark is known has revision 0. */
export class KnownRecords {
  /** For each student whose records have changed, the earliest such week. */
  readonly changed = new Map<string, WeekKey>();
  private readonly students = new Map<
    string,
    { departmentId: string; weeks: Map<WeekKey, Known> }
  >();
  private moments = 0;

  moment(): number {
    return (this.moments += 1);
  }

  get(studentId: string, weekKey: WeekKey): DatedRecord | undefined {
    return this.students.get(studentId)?.weeks.get(weekKey)?.record;
  }

  /** Newest first. */
  of(studentId: string): DatedRecord[] {
    const known = [...(this.students.get(studentId)?.weeks.values() ?? [])];
    return known.map(({ record }) => record).sort((a, b) => (a.weekKey < b.weekKey ? 1 : -1));
  }

  /** What was asked for after we heard is the newer, even if it says that the record is gone. */
  isFresh(studentId: string, weekKey: WeekKey, { askedAt }: Source): boolean {
    return askedAt > (this.students.get(studentId)?.weeks.get(weekKey)?.heardAt ?? 0);
  }

  /** Of two answers that crossed on the way, the revision tells the newer. */
  hear(studentId: string, record: DatedRecord, source: Source): void {
    const { weekKey } = record;
    const before = this.get(studentId, weekKey);
    const isNewer = record.revision > (before?.revision ?? -1);
    if (!isNewer && !this.isFresh(studentId, weekKey, source)) return;
    if (replaceEqualDeep(before, record) === before) return;
    const student = this.students.get(studentId) ?? { ...source, weeks: new Map() };
    this.students.set(studentId, student);
    student.weeks.set(weekKey, { record, heardAt: this.moment() });
    if (weekKey < (this.changed.get(studentId) ?? '~')) this.changed.set(studentId, weekKey);
  }

  forget(matches: Matcher): void {
    for (const [studentId, { departmentId }] of this.students) {
      if (matches({ studentId, departmentId })) this.students.delete(studentId);
    }
  }
}
