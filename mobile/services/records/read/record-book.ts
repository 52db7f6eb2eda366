import {
  awayAfter,
  BLANK_RECORD,
  hasText,
  isBlank,
  type Attendance,
  type Away,
  type DatedRecord,
  type WeekKey,
} from '@ministry-records/core';
import { replaceEqualDeep } from '@tanstack/react-query';
import type { Outbox } from '../write/outbox';
import { idOf } from '../write/record-write';
import type { OutboxEntry } from '../write/write-queue';
import type { RecordStore } from './record-store';
import type { ShownRoster } from './rosters';

export interface RecordView extends DatedRecord {
  /** Where the unsent memo stands, if there is one. */
  memoDisk?: OutboxEntry['disk'];
}

/** The one way to read a record: the server's newest word, under this user's unsent edits. */
export class RecordBook {
  private readonly views = new Map<string, RecordView>();

  constructor(
    private readonly store: RecordStore,
    private readonly outbox: Outbox,
    private readonly user: () => { id: string; displayName: string },
  ) {}

  /** The same object for as long as nothing in it changes. */
  view(studentId: string, weekKey: WeekKey): RecordView {
    const known = this.store.known.get(studentId, weekKey);
    const address = { studentId, weekKey };
    const marks = this.outbox.waiting.ofField(address, 'attendance');
    const memos = this.outbox.waiting.ofField(address, 'memo');
    const memo = memos.at(-1);
    if (known && !memo && marks.length === 0) return known;

    const { id, displayName } = this.user();
    const view: RecordView = { ...(known ?? BLANK_RECORD), weekKey };
    for (const { write } of marks) {
      if (write.field !== 'attendance') continue;
      const isUndo = write.value === 'unrecorded';
      if (write.bulk && (isUndo ? view.bulkMarkedBy !== id : view.attendance !== 'unrecorded'))
        continue;
      view.attendance = write.value;
      view.bulkMarkedBy = write.bulk && !isUndo ? id : null;
    }
    if (memo) {
      const { value, updatedAt } = memo.write;
      const added = memos.flatMap(
        ({ write }) => (write.field === 'memo' && write.addedMemoIds) || [],
      );
      const isHeld = (text: string): boolean => value.includes(text.trim());
      // The server has the last word on both of these.
      const earlierWriters = isHeld(view.memo) ? view.memoWriterNames : [];
      Object.assign(view, {
        memoWriterNames: [...new Set([...earlierWriters, displayName])],
        replacedMemos: view.replacedMemos.filter(
          (text) => !added.includes(text.id) && !isHeld(text.memo),
        ),
        memo: value,
        memoUpdatedAt: updatedAt,
        memoAuthorName: displayName,
        memoDisk: memo.disk,
      });
    }
    const stable = replaceEqualDeep(this.views.get(idOf(address)), view);
    this.views.set(idOf(address), stable);
    return stable;
  }

  marks({ students, weekKey }: ShownRoster): Attendance[] {
    return students.map(({ id }) => this.view(id, weekKey).attendance);
  }

  /** The latest memo from before that week. */
  carriedMemo(studentId: string, weekKey: WeekKey): RecordView | undefined {
    return this.weeksBefore(studentId, weekKey).find(({ memo }) => hasText(memo));
  }

  /** Judged on the weeks before that one. */
  away(studentId: string, weekKey: WeekKey): Away | null {
    return awayAfter(this.weeksBefore(studentId, weekKey));
  }

  /** Leaves out a week of which only the mark is known, since it would seem to have no memo. */
  timeline(studentId: string): RecordView[] {
    const isWhole = (view: RecordView): boolean =>
      view.revision > 0 || view !== this.store.known.get(studentId, view.weekKey);
    return this.weeksBefore(studentId).filter((view) => !isBlank(view) && isWhole(view));
  }

  /** Newest first, and with no week given, all of them. */
  private weeksBefore(studentId: string, before?: WeekKey): RecordView[] {
    const unsent = this.outbox.waiting.ofStudent(studentId).map(({ write }) => write);
    const weeks = new Set([...this.store.known.of(studentId), ...unsent].map((r) => r.weekKey));
    const earlier = [...weeks].filter((week) => !before || week < before).sort();
    return earlier.reverse().map((week) => this.view(studentId, week));
  }
}
