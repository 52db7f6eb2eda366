import { shownName, type Attendance } from '@ministry-records/core';
import { announce } from '@/services/session/versions';
import type { KnownRecords } from '../read/known-records';
import type { RecordBook } from '../read/record-book';
import type { ShownRoster, StudentOnRoster } from '../read/rosters';
import { isSendable } from './drafts';
import {
  stampAfter,
  stampOf,
  type MemoWrite,
  type RecordField,
  type RecordTarget,
} from './record-write';
import type { UnsentWork } from './unsent-work';

export type MemoStatus =
  'diskFailed' | 'unsendable' | 'typing' | 'saving' | 'willSync' | 'refused' | 'saved';

const QUEUED_STATUS = { writing: 'saving', written: 'willSync', failed: 'diskFailed' } as const;

/** What an edit starts from. */
export interface MemoBase extends Pick<
  MemoWrite,
  'seenMemoUpdatedAt' | 'writerId' | 'addedMemoIds'
> {
  memo: string;
}

export type RosterHeading = Pick<ShownRoster, 'departmentId' | 'classId' | 'weekKey'>;

export function targetOf(roster: RosterHeading, student: StudentOnRoster): RecordTarget {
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
export class RecordEditor {
  /** The memo most recently queued from a field. */
  lastMemo: { target: RecordTarget; text: string; at: number } | undefined;

  constructor(private readonly options: EditorOptions) {}

  mark(target: RecordTarget, value: Attendance, bulk?: true): Promise<boolean> {
    const updatedAt = this.nextStamp(target, 'attendance');
    return this.options.work.outbox.add({ ...target, field: 'attendance', value, bulk, updatedAt });
  }

  /** Marks those who are unrecorded present, or with 'unrecorded' takes that back. */
  async markInBulk(
    roster: ShownRoster,
    students: StudentOnRoster[],
    value: 'present' | 'unrecorded',
  ): Promise<boolean> {
    const stored = students.map((student) => this.mark(targetOf(roster, student), value, true));
    return (await Promise.all(stored)).every(Boolean);
  }

  memoText(target: RecordTarget): string {
    const { records, work } = this.options;
    return (
      work.drafts.for(target)?.write.value ?? records.view(target.studentId, target.weekKey).memo
    );
  }

  /** Only this tab's own unsent text is carried on by the same writer: another tab may be typing. */
  memoBase(target: RecordTarget): MemoBase {
    const { records, work, newId } = this.options;
    const { memo, memoUpdatedAt } = records.view(target.studentId, target.weekKey);
    const queued = work.outbox.waiting.ofField(target, 'memo').at(-1);
    const from = work.drafts.for(target) ?? (queued?.origin === 'here' ? queued : undefined);
    if (from?.write.field !== 'memo')
      return { memo, seenMemoUpdatedAt: memoUpdatedAt, writerId: newId() };
    const { seenMemoUpdatedAt, addedMemoIds, writerId } = from.write;
    return {
      memo,
      seenMemoUpdatedAt,
      addedMemoIds,
      writerId: from.origin === 'here' ? writerId : newId(),
    };
  }

  /** Keeps the text as a draft, or drops the draft when the text is back to where it began. */
  type(target: RecordTarget, { memo, ...base }: MemoBase, value: string): Promise<boolean> {
    const { drafts } = this.options.work;
    if (value === memo) return drafts.discard(target).then(() => true);
    const updatedAt = this.nextStamp(target, 'memo');
    return drafts.keep({ ...target, ...base, field: 'memo', value, updatedAt });
  }

  hasDraft(target: RecordTarget): boolean {
    return this.options.work.drafts.for(target) !== undefined;
  }

  async queueMemo(target: RecordTarget): Promise<boolean> {
    const { work, now } = this.options;
    const typed = work.drafts.for(target)?.write;
    if (typed && isSendable(typed)) this.lastMemo = { target, text: typed.value, at: now() };
    const queued = work.drafts.queue(target);
    // A field that she has left follows the record again, even if nothing was queued.
    announce(work.versions, 'drafts');
    return (await queued) !== 'diskFailed';
  }

  /** Never "saved" unless `text` is the memo that the server has. */
  memoStatus(target: RecordTarget, text: string): MemoStatus | undefined {
    const { records, work, userId } = this.options;
    const draft = work.drafts.for(target);
    if (draft?.diskFailed) return 'diskFailed';
    if (draft) return isSendable(draft.write) ? 'typing' : 'unsendable';
    const view = records.view(target.studentId, target.weekKey);
    const { memo, memoDisk, memoUpdatedAt } = view;
    if (memoDisk) return QUEUED_STATUS[memoDisk];
    const isRefused = work.outbox
      .writesTo(target, 'memo')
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

  private nextStamp(target: RecordTarget, field: RecordField): string {
    const { known, work, now } = this.options;
    const drafted = field === 'memo' ? work.drafts.for(target)?.write.updatedAt : undefined;
    const unsent = work.outbox.writesTo(target, field).map(({ write }) => stampOf(write));
    const stored = known.get(target.studentId, target.weekKey)?.[`${field}UpdatedAt`];
    return stampAfter([stored, drafted, ...unsent], now());
  }
}
