import type { Attendance, RecordState, WeekRecord } from '@ministry-records/core';
import { Observable } from '../observable';
import type { Drafts } from './drafts';
import type { Outbox, OutboxEntry } from './outbox';
import { stampAfter, type RecordAddress, type RecordField, type RecordPlace } from './record-write';

/** The text that an edit starts from. */
export interface MemoBase {
  memo: string;
  /** The stamp of the server's memo that this text descends from. */
  seenMemoUpdatedAt: string | null;
}

export interface RecordView extends RecordState, MemoBase {
  /** Where the unsent memo stands, if there is one. */
  memoDisk: OutboxEntry['disk'] | undefined;
}

interface RecordBookOptions {
  outbox: Outbox;
  drafts: Drafts;
  now: () => number;
  /** The server's replies to our writes, which a roster fetched earlier would not show. */
  confirmed: {
    get: (address: RecordAddress) => WeekRecord | undefined;
    /** Takes effect at once, and resolves when the disk has been tried. */
    put: (record: WeekRecord) => Promise<void>;
  };
}

/** Reads and edits records as the teacher sees them: the newest answer under her unsent writes. */
export class RecordBook extends Observable {
  constructor(private readonly options: RecordBookOptions) {
    super();
    options.outbox.subscribe(() => this.announce());
  }

  async confirm(record: WeekRecord): Promise<void> {
    const { confirmed } = this.options;
    if ((confirmed.get(record)?.revision ?? 0) > record.revision) return;
    await confirmed.put(record);
    this.announce();
  }

  view(address: RecordAddress, answer: RecordState): RecordView {
    const { outbox } = this.options;
    const known = this.newestAnswer(address, answer);
    const mark = outbox.waitingFor(address, 'attendance')?.write;
    const queuedMemo = outbox.waitingFor(address, 'memo');
    const memo = queuedMemo?.write;
    return {
      attendance: mark?.field === 'attendance' ? mark.value : known.attendance,
      attendanceUpdatedAt: mark?.updatedAt ?? known.attendanceUpdatedAt,
      memo: memo?.value ?? known.memo,
      memoUpdatedAt: memo?.updatedAt ?? known.memoUpdatedAt,
      seenMemoUpdatedAt: memo?.field === 'memo' ? memo.seenMemoUpdatedAt : known.memoUpdatedAt,
      memoDisk: queuedMemo?.disk,
      replacedMemos: known.replacedMemos,
      revision: known.revision,
    };
  }

  /** Resolves to whether the mark reached the phone's disk. */
  mark(place: RecordPlace, answer: RecordState, value: Attendance): Promise<boolean> {
    const updatedAt = this.nextStamp(place, answer, 'attendance');
    return this.options.outbox.add({ ...place, field: 'attendance', value, updatedAt });
  }

  /**
   * Keeps the text as a draft, or drops the draft when the text is back to where it began.
   * Resolves to false when a draft did not reach the phone's disk.
   */
  async type(
    place: RecordPlace,
    answer: RecordState,
    base: MemoBase,
    value: string,
  ): Promise<boolean> {
    const { drafts } = this.options;
    if (value === base.memo) return drafts.discard(place).then(() => true);
    return drafts.keep({
      ...place,
      field: 'memo',
      value,
      updatedAt: this.nextStamp(place, answer, 'memo'),
      seenMemoUpdatedAt: base.seenMemoUpdatedAt,
    });
  }

  private newestAnswer(address: RecordAddress, answer: RecordState): RecordState {
    const reply = this.options.confirmed.get(address);
    return reply && reply.revision > answer.revision ? reply : answer;
  }

  private nextStamp(place: RecordPlace, answer: RecordState, field: RecordField): string {
    const { outbox, drafts, now } = this.options;
    const known = this.newestAnswer(place, answer)[`${field}UpdatedAt`];
    const drafted = field === 'memo' ? drafts.for(place)?.write.updatedAt : undefined;
    return stampAfter([known, drafted, ...outbox.stampsFor(place, field)], now());
  }
}
