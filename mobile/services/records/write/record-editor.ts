import { shownName, type Attendance } from '@ministry-records/core';
import { Observable } from '@/services/session/observable';
import type { KnownRecords } from '../read/known-records';
import type { RecordBook } from '../read/record-book';
import type { ShownRoster, StudentOnRoster } from '../read/rosters';
import {
  stampAfter,
  stampOf,
  type MemoWrite,
  type RecordField,
  type RecordPlace,
} from './record-write';
import type { UnsentWork } from './unsent-work';

export type MemoStatus =
  'diskFailed' | 'unsendable' | 'typing' | 'saving' | 'willSync' | 'refused' | 'saved';

const QUEUED_STATUS = { writing: 'saving', written: 'willSync', failed: 'diskFailed' } as const;

/** What an edit starts from. */
export interface MemoBase extends Pick<MemoWrite, 'seenMemoUpdatedAt' | 'writerId'> {
  memo: string;
}

export type RosterHeading = Pick<ShownRoster, 'departmentId' | 'classId' | 'weekKey'>;

export function placeOf(roster: RosterHeading, student: StudentOnRoster): RecordPlace {
  const { departmentId, classId, weekKey } = roster;
  return { departmentId, classId, weekKey, studentId: student.id, studentName: shownName(student) };
}

interface EditorOptions {
  userId: string;
  records: RecordBook;
  known: KnownRecords;
  work: UnsentWork;
  now: () => number;
  newId: () => string;
}

/** Turns taps and typing into stamped writes. Each resolves to whether the phone's disk took it. */
export class RecordEditor extends Observable {
  /** The memo most recently queued from a field. */
  lastMemo: { place: RecordPlace; text: string; at: number } | undefined;

  constructor(private readonly options: EditorOptions) {
    super();
    for (const part of [options.records, options.work.drafts])
      part.subscribe(() => this.announce());
  }

  mark(place: RecordPlace, value: Attendance, bulk?: true): Promise<boolean> {
    const updatedAt = this.nextStamp(place, 'attendance');
    return this.options.work.outbox.add({ ...place, field: 'attendance', value, bulk, updatedAt });
  }

  markRest(roster: ShownRoster): Promise<boolean> {
    const marks = this.options.records.marks(roster);
    const rest = roster.students.filter((_, index) => marks[index] === 'unrecorded');
    return this.markInBulk(roster, rest, 'present');
  }

  undoMarkRest(roster: ShownRoster): Promise<boolean> {
    return this.markInBulk(roster, this.ownBulkMarks(roster), 'unrecorded');
  }

  ownBulkMarks({ students, weekKey }: ShownRoster): StudentOnRoster[] {
    const { records, userId } = this.options;
    return students.filter(({ id }) => records.view(id, weekKey).bulkMarkedBy === userId);
  }

  memoText(place: RecordPlace): string {
    const { records, work } = this.options;
    return work.drafts.for(place)?.write.value ?? records.view(place.studentId, place.weekKey).memo;
  }

  /** Only this tab's own unsent text is carried on by the same writer: another tab may be typing. */
  memoBase(place: RecordPlace): MemoBase {
    const { records, work, newId } = this.options;
    const { memo, memoUpdatedAt } = records.view(place.studentId, place.weekKey);
    const queued = work.outbox.waiting.ofField(place, 'memo').at(-1);
    const from = work.drafts.for(place) ?? (queued?.origin === 'here' ? queued : undefined);
    if (from?.write.field !== 'memo')
      return { memo, seenMemoUpdatedAt: memoUpdatedAt, writerId: newId() };
    const { seenMemoUpdatedAt, writerId } = from.write;
    return { memo, seenMemoUpdatedAt, writerId: from.origin === 'here' ? writerId : newId() };
  }

  /** Keeps the text as a draft, or drops the draft when the text is back to where it began. */
  type(place: RecordPlace, { memo, ...base }: MemoBase, value: string): Promise<boolean> {
    const { drafts } = this.options.work;
    if (value === memo) return drafts.discard(place).then(() => true);
    const updatedAt = this.nextStamp(place, 'memo');
    return drafts.keep({ ...place, ...base, field: 'memo', value, updatedAt });
  }

  hasDraft(place: RecordPlace): boolean {
    return this.options.work.drafts.for(place) !== undefined;
  }

  async queueMemo(place: RecordPlace): Promise<boolean> {
    const { work, now } = this.options;
    const draft = work.drafts.for(place);
    if (draft?.isSendable) this.lastMemo = { place, text: draft.write.value, at: now() };
    return (await work.drafts.queue(place)) !== 'diskFailed';
  }

  /** Never "saved" unless `text` is the memo that the server has. */
  memoStatus(place: RecordPlace, text: string): MemoStatus | undefined {
    const { records, work, userId } = this.options;
    const draft = work.drafts.for(place);
    if (draft?.diskFailed) return 'diskFailed';
    if (draft) return draft.isSendable ? 'typing' : 'unsendable';
    const view = records.view(place.studentId, place.weekKey);
    const { memo, memoDisk, memoUpdatedAt } = view;
    if (memoDisk) return QUEUED_STATUS[memoDisk];
    const isRefused = work.outbox
      .writesTo(place, 'memo')
      .some(
        ({ write }) =>
          stampOf(write) > (memoUpdatedAt ?? '') || (write.value === text && text !== memo),
      );
    if (isRefused) return 'refused';
    // Whether a colleague's text is saved is not what its loser wants to know.
    const hasLost = view.replacedMemos.some(
      ({ authorId, authorName }) => authorId === userId && authorName !== view.memoAuthorName,
    );
    return memoUpdatedAt && memo === text && !hasLost ? 'saved' : undefined;
  }

  private async markInBulk(
    roster: ShownRoster,
    students: StudentOnRoster[],
    value: Attendance,
  ): Promise<boolean> {
    const stored = students.map((student) => this.mark(placeOf(roster, student), value, true));
    return (await Promise.all(stored)).every(Boolean);
  }

  private nextStamp(place: RecordPlace, field: RecordField): string {
    const { known, work, now } = this.options;
    const drafted = field === 'memo' ? work.drafts.for(place)?.write.updatedAt : undefined;
    const unsent = work.outbox.writesTo(place, field).map(({ write }) => stampOf(write));
    const stored = known.get(place.studentId, place.weekKey)?.[`${field}UpdatedAt`];
    return stampAfter([stored, drafted, ...unsent], now());
  }
}
