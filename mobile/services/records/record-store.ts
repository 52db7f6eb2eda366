import {
  addWeeks,
  BLANK_RECORD,
  hasText,
  isBlank,
  type ReplyOf,
  type Roster,
  type RosterStudent,
  type TimelineEntry,
  type WeekKey,
} from '@ministry-records/core';
import { parseKey, recordKeys } from '../cache/cache-keys';
import type { Cached, DiskCache } from '../cache/disk-cache';
import { Observable } from '../observable';
import { KnownRecords, type Source } from './known-records';
import { WeeklyAnswers, type ListedStudent, type ShownRoster } from './rosters';

interface ClassList {
  departmentId: string;
  weekKey: WeekKey;
  classIds: string[];
}

/** Sees each whole record before it is stored. */
type Inspect = (studentId: string, record: TimelineEntry, source: Source) => void;

/** Takes every answer apart into who is in which class and the records, and keeps both on disk. */
export class RecordStore extends Observable {
  readonly known = new KnownRecords();
  readonly rosters = new WeeklyAnswers<ShownRoster>();
  readonly classLists = new WeeklyAnswers<ClassList>();
  /** The students whose whole timeline is kept on disk, with their departments. */
  private readonly timelines = new Map<string, string>();

  constructor(
    private readonly cache: DiskCache,
    private readonly inspect: Inspect,
  ) {
    super();
  }

  hearRecord(studentId: string, record: TimelineEntry, source: Source): void {
    this.inspect(studentId, record, source);
    this.known.hear(studentId, record, source);
  }

  hearRoster({ students, ...heading }: Roster, askedAt: number): void {
    const source = { departmentId: heading.departmentId, askedAt };
    const listed = students.map((student) => this.hearStudent(student, heading.weekKey, source));
    this.putRoster({ ...heading, students: listed }, askedAt);
  }

  hearClassList(list: ClassList, askedAt: number): void {
    const { departmentId, weekKey } = list;
    if (!this.classLists.hear(departmentId, list, askedAt) || askedAt === 0) return;
    const read = (): unknown => this.classLists.find(departmentId, weekKey);
    this.cache.keep(recordKeys.rosters(departmentId, weekKey), read);
  }

  /** A page also says that the weeks which it passes over are blank. */
  hearTimeline(id: string, before: WeekKey, page: ReplyOf<'getTimeline'>, source: Source): void {
    const listed = new Set(page.entries.map(({ weekKey }) => weekKey));
    for (const { weekKey, ...record } of this.known.of(id)) {
      const isCovered = weekKey >= (page.nextBefore ?? '') && (!before || weekKey < before);
      if (!isCovered || listed.has(weekKey) || isBlank(record)) continue;
      this.known.amend(id, weekKey, { ...BLANK_RECORD, revision: record.revision }, source);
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
      const isChanged = ({ id }: ListedStudent): boolean =>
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
      for (const entry of data as TimelineEntry[]) {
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

  private hearStudent(student: RosterStudent, weekKey: WeekKey, source: Source): ListedStudent {
    const { id, name, nameTag, birthYear, guardianNote, earlierRecord, earlierMarks } = student;
    const lastWeek = addWeeks(weekKey, -1);
    // What the roster passes over has no memo, or no mark, any more.
    const memosAfter = hasText(student.lastWeek.memo) ? lastWeek : (earlierRecord?.weekKey ?? '');
    const present = earlierMarks.find(({ attendance }) => attendance === 'present');
    const marksAfter = {
      present: present?.weekKey,
      absent: earlierMarks[1]?.weekKey,
      unrecorded: '~',
    };
    if (earlierRecord) this.hearRecord(id, earlierRecord, source);
    for (const { weekKey: week, memo, attendance } of this.known.of(id)) {
      if (week >= lastWeek) continue;
      const mark = earlierMarks.find((earlier) => earlier.weekKey === week);
      const isUnmarked =
        student.lastWeek.attendance !== 'present' && week > (marksAfter[attendance] ?? '');
      const part = mark ?? (isUnmarked ? { attendance: 'unrecorded' as const } : {});
      this.known.amend(
        id,
        week,
        week > memosAfter && hasText(memo) ? { ...part, memo: '' } : part,
        source,
      );
    }
    for (const mark of earlierMarks) this.known.amend(id, mark.weekKey, mark, source);
    this.hearRecord(id, { ...student.lastWeek, weekKey: lastWeek }, source);
    this.hearRecord(id, { ...student.record, weekKey }, source);
    return { id, name, nameTag, birthYear, guardianNote };
  }

  private putRoster(roster: ShownRoster, askedAt: number): void {
    if (this.rosters.hear(roster.classId, roster, askedAt) && askedAt > 0) this.keepRoster(roster);
  }

  /** On disk a roster holds its records, as the server sends it, so that each copy stands alone. */
  private keepRoster({ departmentId, weekKey, classId }: ShownRoster): void {
    const lastWeek = addWeeks(weekKey, -1);
    const withRecords = (student: ListedStudent): Omit<RosterStudent, 'earlierMemo' | 'away'> => {
      const earlier = this.known.of(student.id).filter((record) => record.weekKey < lastWeek);
      const marks = earlier.filter(({ attendance }) => attendance !== 'unrecorded');
      const present = marks.find(({ attendance }) => attendance === 'present');
      const previous = this.known.get(student.id, lastWeek) ?? BLANK_RECORD;
      return {
        ...student,
        record: this.known.get(student.id, weekKey) ?? BLANK_RECORD,
        lastWeek: previous,
        earlierRecord:
          (!hasText(previous.memo) && earlier.find(({ memo }) => hasText(memo))) || null,
        earlierMarks: marks
          .filter((mark, index) => index < 2 || mark === present)
          .map((mark) => ({ weekKey: mark.weekKey, attendance: mark.attendance })),
      };
    };
    this.cache.keep(recordKeys.roster(departmentId, weekKey, classId), () => {
      const roster = this.rosters.find(classId, weekKey);
      return roster && { ...roster, students: roster.students.map(withRecords) };
    });
  }
}
