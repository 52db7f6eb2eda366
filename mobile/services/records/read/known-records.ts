import type { DatedRecord, WeekKey } from '@ministry-records/core';
import { replaceEqualDeep } from '@tanstack/react-query';
import type { Matcher } from '../write/record-write';

interface Known {
  record: DatedRecord;
  heardAt: number;
}

/** Where an answer came from. Both times are from `moment()`. */
export interface Source {
  departmentId: string;
  askedAt: number;
  heardAt: number;
}

/** The server's newest word on each record. One of which only the mark is known has revision 0. */
export class KnownRecords {
  private readonly students = new Map<
    string,
    { departmentId: string; weeks: Map<WeekKey, Known> }
  >();
  private lastMoment = 0;

  /** The time, but always later than every moment before, so that it orders answers across launches. */
  moment(now: number): number {
    return (this.lastMoment = Math.max(this.lastMoment + 1, now));
  }

  has(studentId: string): boolean {
    return this.students.has(studentId);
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
  put(studentId: string, record: DatedRecord, source: Source): void {
    const { weekKey } = record;
    const before = this.get(studentId, weekKey);
    const isNewer = record.revision > (before?.revision ?? -1);
    if (!isNewer && !this.isFresh(studentId, weekKey, source)) return;
    if (replaceEqualDeep(before, record) === before) return;
    const student = this.students.get(studentId) ?? { ...source, weeks: new Map() };
    this.students.set(studentId, student);
    student.weeks.set(weekKey, { record, heardAt: source.heardAt });
  }

  forget(matches: Matcher): void {
    for (const [studentId, { departmentId }] of this.students) {
      if (matches({ studentId, departmentId })) this.students.delete(studentId);
    }
  }
}
