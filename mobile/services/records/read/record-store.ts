import {
  addWeeks,
  BLANK_RECORD,
  byShownName,
  datedRecord,
  endpoints,
  hasText,
  type DatedRecord,
  type ReplyOf,
  type Roster,
  type WeekKey,
} from '@ministry-records/core';
import { parseKey } from '@/services/cache/cache-keys';
import type { Cached } from '@/services/cache/disk-cache';
import { impliedByRoster, impliedByTimeline } from './implied-records';
import { KnownRecords } from './known-records';
import { WeeklyAnswers, type ShownRoster } from './rosters';

/** Each kind of answer that holds records or says who is where. */
const ANSWERS = {
  roster: endpoints.getRoster.reply,
  rosters: endpoints.listRosters.reply.pick({ classIds: true }),
  timeline: endpoints.getTimeline.reply,
  record: datedRecord,
};

interface ClassList {
  departmentId: string;
  weekKey: WeekKey;
  classIds: string[];
}

/** Holds who is in which class, and each record once, whichever answers brought them. */
export class RecordStore {
  readonly known = new KnownRecords();
  readonly rosters = new WeeklyAnswers<ShownRoster>();
  readonly classLists = new WeeklyAnswers<ClassList>();

  constructor(private readonly inspect: (studentId: string, fresh: DatedRecord) => void) {}

  /** Takes in what the server has just said. False for a record that a newer one has overtaken. */
  receive(answer: Cached): boolean {
    const { kind, weekKey, subjectId } = parseKey(answer.queryKey);
    this.takeApart(answer, this.inspect);
    return (
      kind !== 'record' ||
      this.known.get(subjectId, weekKey)?.revision === (answer.data as DatedRecord).revision
    );
  }

  /** Takes in an answer from the disk, and says whether it still fits its schema. */
  load(answer: Cached): boolean {
    const kind = parseKey(answer.queryKey).kind as keyof typeof ANSWERS;
    const data = ANSWERS[kind]?.safeParse(answer.data).data;
    this.known.moment(answer.heardAt);
    if (data) this.takeApart({ ...answer, data });
    return data !== undefined;
  }

  /** The classes whose rosters relied on a memo or mark that this record takes away. */
  rostersOutdatedBy(studentId: string, { weekKey, memo, attendance }: DatedRecord): string[] {
    const before = this.known.get(studentId, weekKey) ?? BLANK_RECORD;
    const losesMark = before.attendance !== 'unrecorded' && before.attendance !== attendance;
    if (!losesMark && (hasText(memo) || !hasText(before.memo))) return [];
    return this.rosters
      .all()
      .filter(
        (roster) => roster.weekKey > weekKey && roster.students.some(({ id }) => id === studentId),
      )
      .map(({ classId }) => classId);
  }

  forgetDepartments(isLost: (departmentId: string) => boolean): void {
    this.rosters.forget(isLost);
    this.classLists.forget(isLost);
    this.known.forget(({ departmentId = '' }) => isLost(departmentId));
  }

  forgetStudents(ids: Set<string>): void {
    this.known.forget(({ studentId }) => ids.has(studentId));
    for (const roster of this.rosters.all()) {
      const students = roster.students.filter(({ id }) => !ids.has(id));
      if (students.length < roster.students.length)
        this.rosters.put(roster.classId, { ...roster, students }, this.known.moment(0));
    }
  }

  private takeApart(
    { queryKey, data, askedAt, heardAt }: Cached,
    inspect?: RecordStore['inspect'],
  ): void {
    const { known } = this;
    const { departmentId, kind, weekKey, subjectId } = parseKey(queryKey);
    const source = { departmentId, askedAt, heardAt };
    const take = (
      studentId: string,
      listed: DatedRecord[],
      implied?: (held: DatedRecord[]) => DatedRecord[],
    ): void => {
      for (const record of listed) {
        if (known.isFresh(studentId, record.weekKey, source)) inspect?.(studentId, record);
        known.put(studentId, record, source);
      }
      for (const record of implied?.(known.of(studentId)) ?? [])
        known.put(studentId, record, source);
    };

    if (kind === 'record') {
      take(subjectId, [data as DatedRecord]);
    } else if (kind === 'timeline') {
      const page = data as ReplyOf<'getTimeline'>;
      take(subjectId, page.entries, (held) => impliedByTimeline(held, weekKey, page));
    } else if (kind === 'rosters') {
      this.classLists.put(departmentId, { ...(data as ClassList), departmentId, weekKey }, askedAt);
    } else {
      const roster = data as Roster;
      const students = roster.students.map((student) => {
        const { id, name, nameTag, birthYear, guardianNote, earlierRecord } = student;
        const lastWeek = { ...student.lastWeek, weekKey: addWeeks(weekKey, -1) };
        const listed = [earlierRecord ?? [], lastWeek, { ...student.record, weekKey }].flat();
        take(id, listed, (held) => impliedByRoster(held, lastWeek, student));
        return { id, name, nameTag, birthYear, guardianNote };
      });
      this.rosters.put(subjectId, { ...roster, students: students.sort(byShownName) }, askedAt);
    }
  }
}
