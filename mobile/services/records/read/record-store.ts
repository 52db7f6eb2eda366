import {
  addWeeks,
  BLANK_RECORD,
  byShownName,
  hasText,
  isBlank,
  type DatedRecord,
  type ReplyOf,
  type Roster,
  type RosterStudent,
  type WeekKey,
} from '@ministry-records/core';
import type { QueryKey } from '@tanstack/react-query';
import { parseKey, recordKeys } from '@/services/cache/cache-keys';
import type { Cached, DiskCache } from '@/services/cache/disk-cache';
import { withRecords } from '@/services/cache/stored-roster';
import { Observable } from '@/services/session/observable';
import { KnownRecords, type Source } from './known-records';
import { WeeklyAnswers, type ShownRoster, type StudentOnRoster } from './rosters';

interface ClassList {
  departmentId: string;
  weekKey: WeekKey;
  classIds: string[];
}

const keyOf = ({ departmentId, weekKey, classId }: ShownRoster): QueryKey =>
  recordKeys.roster(departmentId, weekKey, classId);

/** Takes every answer apart into who is in which class and the records, and keeps both on disk. */
export class RecordStore extends Observable {
  readonly known = new KnownRecords();
  readonly rosters = new WeeklyAnswers<ShownRoster>();
  readonly classLists = new WeeklyAnswers<ClassList>();
  /** The students whose whole timeline is kept on disk, with their departments. */
  private readonly timelines = new Map<string, string>();

  constructor(
    private readonly cache: DiskCache,
    private readonly inspect: (studentId: string, fresh: DatedRecord) => void,
  ) {
    super();
  }

  hearRecord(studentId: string, record: DatedRecord, source: Source): void {
    if (this.known.isFresh(studentId, record.weekKey, source)) this.inspect(studentId, record);
    this.known.hear(studentId, record, source);
  }

  hearRoster({ students, ...heading }: Roster, askedAt: number): void {
    const source = { departmentId: heading.departmentId, askedAt };
    const listed = students.map((student) => this.hearStudent(student, heading.weekKey, source));
    this.putRoster({ ...heading, students: listed.sort(byShownName) }, askedAt);
  }

  hearClassList(list: ClassList, askedAt: number): void {
    const key = recordKeys.rosters(list.departmentId, list.weekKey);
    this.classLists.hear(list.departmentId, list, askedAt);
    if (askedAt > 0)
      this.cache.keep(key, () => this.classLists.find(list.departmentId, list.weekKey));
  }

  /** A page also says that the weeks which it passes over are blank. */
  hearTimeline(id: string, before: WeekKey, page: ReplyOf<'getTimeline'>, source: Source): void {
    const listed = new Set(page.entries.map(({ weekKey }) => weekKey));
    for (const { weekKey, ...record } of this.known.of(id)) {
      const isCovered = weekKey >= (page.nextBefore ?? '') && (!before || weekKey < before);
      if (!isCovered || listed.has(weekKey) || isBlank(record)) continue;
      this.known.hear(id, { ...BLANK_RECORD, weekKey, revision: record.revision }, source);
    }
    for (const entry of page.entries) this.hearRecord(id, entry, source);
    this.keepTimeline(id, source.departmentId);
  }

  keepTimeline(studentId: string, departmentId: string): void {
    this.timelines.set(studentId, departmentId);
    const read = (): unknown => this.timelines.has(studentId) && this.known.of(studentId);
    this.cache.keep(recordKeys.timeline(departmentId, studentId), read);
  }

  /** Ends a run of answers: tells the screens, and rewrites each copy on disk that has changed. */
  commit(): void {
    const { changed } = this.known;
    for (const roster of changed.size > 0 ? this.rosters.all() : []) {
      const isChanged = ({ id }: StudentOnRoster): boolean =>
        (changed.get(id) ?? '~') <= roster.weekKey;
      if (roster.students.some(isChanged)) this.keepRoster(roster);
    }
    for (const [id, departmentId] of this.timelines) {
      if (changed.has(id)) this.keepTimeline(id, departmentId);
    }
    changed.clear();
    this.announce();
  }

  /** Takes in what the disk holds. It yields to anything that this tab has heard itself. */
  load(values: Cached[]): void {
    for (const { queryKey, data } of values) {
      const { departmentId, kind, subjectId } = parseKey(queryKey);
      if (kind === 'roster') this.hearRoster(data as Roster, 0);
      if (kind === 'rosters') this.hearClassList(data as ClassList, 0);
      if (kind !== 'timeline') continue;
      this.timelines.set(subjectId, departmentId);
      for (const entry of data as DatedRecord[]) {
        this.known.hear(subjectId, entry, { departmentId, askedAt: 0 });
      }
    }
    this.known.changed.clear();
    this.announce();
  }

  forgetDepartments(isLost: (departmentId: string) => boolean): void {
    this.rosters.forget(isLost);
    this.classLists.forget(isLost);
    this.known.forget(({ departmentId = '' }) => isLost(departmentId));
    for (const [id, departmentId] of this.timelines)
      if (isLost(departmentId)) this.timelines.delete(id);
    this.announce();
  }

  forgetStudents(ids: Set<string>): void {
    this.known.forget(({ studentId }) => ids.has(studentId));
    for (const id of ids) this.timelines.delete(id);
    for (const roster of this.rosters.all()) {
      const students = roster.students.filter(({ id }) => !ids.has(id));
      if (students.length < roster.students.length)
        this.putRoster({ ...roster, students }, this.known.moment());
    }
    this.announce();
  }

  private hearStudent(student: RosterStudent, weekKey: WeekKey, source: Source): StudentOnRoster {
    const { id, name, nameTag, birthYear, guardianNote, earlierRecord, earlierMarks } = student;
    const lastWeek = { ...student.lastWeek, weekKey: addWeeks(weekKey, -1) };
    for (const record of [earlierRecord, lastWeek, { ...student.record, weekKey }]) {
      if (record) this.hearRecord(id, record, source);
    }
    // The roster also says that the weeks which it passes over have no memo, or no such mark.
    const memo = hasText(lastWeek.memo) ? lastWeek : earlierRecord;
    const present = [lastWeek, ...earlierMarks].find(({ attendance }) => attendance === 'present');
    const lastListed = {
      present,
      absent: earlierMarks[1] ?? (present === lastWeek ? present : null),
      unrecorded: lastWeek,
    };
    const weeks = [...this.known.of(id), ...earlierMarks].map((earlier) => earlier.weekKey);
    for (const week of new Set(weeks.filter((earlier) => earlier < lastWeek.weekKey))) {
      const record = { ...BLANK_RECORD, ...this.known.get(id, week), weekKey: week };
      if (week > (memo?.weekKey ?? '') && hasText(record.memo)) record.memo = '';
      if (week > (lastListed[record.attendance]?.weekKey ?? '')) record.attendance = 'unrecorded';
      this.known.hear(
        id,
        { ...record, ...earlierMarks.find((mark) => mark.weekKey === week) },
        source,
      );
    }
    return { id, name, nameTag, birthYear, guardianNote };
  }

  private putRoster(roster: ShownRoster, askedAt: number): void {
    const isChanged = this.rosters.hear(roster.classId, roster, askedAt);
    if (askedAt > 0 && (isChanged || !this.cache.has(keyOf(roster)))) this.keepRoster(roster);
  }

  private keepRoster(heard: ShownRoster): void {
    this.cache.keep(keyOf(heard), () => {
      const roster = this.rosters.find(heard.classId, heard.weekKey);
      const students = roster?.students.map((one) => withRecords(one, heard.weekKey, this.known));
      return roster && { ...roster, students };
    });
  }
}
