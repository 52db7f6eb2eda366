import assert from 'node:assert/strict';
import {
  BLANK_RECORD,
  DEVICE_ID_HEADER,
  type BatchedWrite,
  type MemoText,
  type RecordState,
  type ReplyOf,
  type WeekRecord,
} from '@ministry-records/core';
import type { MemoWrite } from '@/services/records/write/record-write';
import { readClaims } from '../../mobile/services/api/claims';
import { idOf, toRequest } from '../../mobile/services/records/write/record-write';
import { PEOPLE, personOf, TEACHERS, type Person } from './church';
import { describe, isBulk, sameHands, slotOf, type Edit } from './edit';
import type { WireReply, WireRequest } from './wire';

/** Two edits closer than this may be put in either order by clocks that are merely imprecise. */
export const CLOCK_TOLERANCE_MS = 10_000;

const fingerprint = ({ id, memo, attendance, bulk, updatedAt }: BatchedWrite) =>
  [id, updatedAt, bulk, memo ?? attendance].join();

/** Knows what everyone did and what the server answered, and judges the two against each other. */
export class Ledger {
  readonly edits: Edit[] = [];
  readonly story: string[] = [];
  readonly counts: Record<string, number> = {};
  /** Every state that a record has had, by its id and revision. */
  readonly states = new Map<string, RecordState>();
  /** The records whose memos have been written since the stage last looked. */
  readonly newMemos = new Map<string, WeekRecord>();
  readonly phonesWithTabs = new Set<string>();
  private readonly byFingerprint = new Map<string, Edit[]>();
  private records = new Map<string, RecordState>();
  private winners = new Map<string, Edit>();

  note(event: string, detail = '') {
    this.counts[event] = (this.counts[event] ?? 0) + 1;
    this.story.push(`${event} ${detail}`);
  }

  made(facts: Omit<Edit, 'number'>): Edit {
    const edit = { ...facts, number: this.edits.length };
    const key = [edit.person, edit.phone, fingerprint(toRequest(edit.write))].join();
    this.edits.push(edit);
    this.byFingerprint.set(key, [...(this.byFingerprint.get(key) ?? []), edit]);
    this.note(isBulk(edit) ? 'bulk mark' : edit.write.field, describe(edit));
    return edit;
  }

  /** Fails when this person never made that write on this phone. */
  find(person: Person | undefined, phone: string | undefined, write: BatchedWrite): Edit[] {
    const found = this.byFingerprint.get([person, phone, fingerprint(write)].join());
    assert(found, `${person} on ${phone} has a write that is not theirs: ${fingerprint(write)}`);
    return found;
  }

  /** Returns the way to go back to this moment. */
  backUp(): () => void {
    const [records, winners] = [new Map(this.records), new Map(this.winners)];
    const accepted = this.edits.map((edit) => edit.accepted);
    return () => {
      [this.records, this.winners] = [new Map(records), new Map(winners)];
      for (const edit of this.edits) edit.accepted = accepted[edit.number];
    };
  }

  arrived({ headers, payload }: WireRequest, reply: WireReply) {
    const person = personOf(
      readClaims(headers['Authorization']?.replace('Bearer ', '') ?? '').userId,
    );
    const { writes }: { writes: BatchedWrite[] } = JSON.parse(payload ?? '');
    const { results = [] }: Partial<ReplyOf<'putRecords'>> = JSON.parse(reply.data);
    if (writes.length > 1) this.note('batch of several');
    for (const [index, write] of writes.entries()) {
      const copies = this.find(person, headers[DEVICE_ID_HEADER], write);
      const edit = copies.at(-1) as Edit;
      const result = results[index];
      const record = result && 'record' in result ? result.record : undefined;
      this.note(
        `answered ${result && 'code' in result ? result.code : reply.status}`,
        describe(edit),
      );
      const isReplay = this.edits.some(
        (other) =>
          other.accepted !== undefined &&
          other.person === person &&
          fingerprint(toRequest(other.write)) === fingerprint(write),
      );
      if (record) this.judge(edit, record, isReplay);
      for (const copy of copies) {
        copy.accepted ??= record?.revision;
        copy.everAccepted ||= !!record;
        copy.wasRefused ||= !!result && !record;
      }
      if (!record || isReplay || edit.write.field !== 'memo') continue;
      this.judgeTexts(record);
      this.newMemos.set(record.id, record);
    }
  }

  assertNothingLost() {
    const isSettled = (edit: Edit) =>
      edit.accepted !== undefined ||
      edit.inNotSaved ||
      edit.discarded ||
      (edit.everAccepted && edit.mayBeForgotten);
    for (const edit of this.edits) {
      const isSuperseded = this.laterEdits(edit).some(
        (later) => isSettled(later) || (later.excused && later.onDisk),
      );
      assert(isSettled(edit) || edit.excused || isSuperseded, `Lost: ${describe(edit)}`);
    }
  }

  private judge(edit: Edit, record: WeekRecord, isReplay: boolean) {
    const before = this.records.get(record.id) ?? BLANK_RECORD;
    this.records.set(record.id, record);
    this.states.set(`${record.id}/${record.revision}`, record);
    if (isReplay)
      return assert.equal(record.revision, before.revision, 'A replay changed a record');
    if (isBulk(edit)) return this.judgeBulk(edit, record, before);

    const stamp = `${edit.write.field}UpdatedAt` as const;
    const rival = this.winners.get(slotOf(edit));
    // A tap back to unrecorded can win unseen, beneath a later bulk mark.
    if (record.bulkMarkedBy && edit.write.value === 'unrecorded')
      return this.winners.delete(slotOf(edit));
    const hasBulk = this.edits.some((other) => isBulk(other) && slotOf(other) === slotOf(edit));
    const won =
      record.revision !== before.revision &&
      record[edit.write.field] === edit.write.value &&
      (hasBulk || record[stamp] !== before[stamp]);
    if (won) this.winners.set(slotOf(edit), edit);
    if (!rival) {
      const hasTaps = this.edits.some(
        (other) => other.accepted !== undefined && slotOf(other) === slotOf(edit) && !isBulk(other),
      );
      return assert(won || hasTaps, `Lost to nothing, or to a bulk mark: ${describe(edit)}`);
    }
    const [winner, loser] = won ? [edit, rival] : [rival, edit];
    const pair = `${describe(winner)}\n  beat ${describe(loser)}`;
    const storedStamp = won ? undefined : before.bulkMarkedBy ? '' : before[stamp];
    assert(!this.mustBeat(loser, winner, storedStamp), `Wrong winner: ${pair}`);
  }

  private judgeBulk(edit: Edit, record: RecordState, before: RecordState) {
    const mayChange =
      edit.write.value === 'unrecorded'
        ? before.bulkMarkedBy === PEOPLE[edit.person]
        : before.attendance === 'unrecorded';
    assert(
      mayChange || record.attendance === before.attendance,
      `A bulk mark overwrote a mark: ${describe(edit)}`,
    );
  }

  /**
   * Every text is its own word after all that was in her field, so the words alone say what each
   * edit had seen. A text stands until a later one holds it, or its writer has gone on from it.
   */
  private judgeTexts(record: WeekRecord) {
    const memos = this.edits.filter(
      (edit) => edit.write.field === 'memo' && idOf(edit.write) === record.id,
    );
    const taken = memos.filter(({ accepted }) => accepted !== undefined);
    for (const edit of taken) {
      const { value, writerId } = edit.write as MemoWrite;
      const others = taken.filter(({ write }) => write.value !== value);
      const sameWriter = others.filter(
        ({ person, phone, write }) =>
          person === edit.person &&
          phone === edit.phone &&
          (write as MemoWrite).writerId === writerId,
      );
      const beside = record.replacedMemos.filter(
        ({ authorId }) => authorId === PEOPLE[edit.person],
      );
      assert(beside.length <= 1, 'One person has two texts beside a memo');
      if (beside[0]?.memo === value) {
        this.note('text beside a memo');
        const isCorrected = sameWriter.some(({ number }) => number > edit.number);
        assert(
          !isCorrected || !this.clocksWereRight(edit),
          `A text that its writer replaced is shown: ${describe(edit)}`,
        );
      }
      const wasSeen = others.some(({ write }) => write.value.includes(value));
      assert(
        record.memo === value || wasSeen || sameWriter.length > 0 || beside.length > 0,
        `A text that nobody had seen is not shown: ${describe(edit)}`,
      );
    }

    assert(
      !record.memo || record.memoWriterNames.includes(record.memoAuthorName),
      'A memo does not name its author',
    );
    for (const name of record.memoWriterNames)
      assert(
        taken.some(({ person }) => person === name),
        `${name} is named for a memo that she never wrote in`,
      );
  }

  /** Each person's saved texts can be had back, up to five of them. */
  assertTextsKept(record: WeekRecord, versions: MemoText[]) {
    const kept = [record, ...record.replacedMemos, ...versions].map(({ memo }) => memo);
    for (const person of TEACHERS) {
      const hers = this.edits.filter(
        (edit) =>
          edit.person === person &&
          edit.accepted !== undefined &&
          slotOf(edit) === `${record.id}/memo`,
      );
      const texts = [...new Set(hers.map(({ write }) => write.value))];
      assert(
        texts.filter((text) => kept.includes(text)).length >= Math.min(texts.length, 5),
        `${person} cannot have a text back`,
      );
    }
  }

  private mustBeat(loser: Edit, winner: Edit, storedStamp: string | null | undefined): boolean {
    if (loser.number < winner.number) return false;
    const loserArrivedSecond = storedStamp !== undefined;
    // The other tab cannot know of an edit that the disk refused, and may send its successor first.
    const isOvertaken = this.phonesWithTabs.has(winner.phone) && winner.diskFailureReported;
    if (isOvertaken && !this.clocksWereRight(loser)) return false;
    if (loserArrivedSecond && loser.replacedStamp === storedStamp) return true;
    if (!loserArrivedSecond && sameHands(loser, winner)) {
      return !winner.wasRefused && !winner.discarded && !this.isStale(winner);
    }
    return (
      this.clocksWereRight(loser) && (loser.madeAt ?? 0) - (winner.madeAt ?? 0) > CLOCK_TOLERANCE_MS
    );
  }

  private clocksWereRight(edit: Edit): boolean {
    return this.edits.every(
      (other) => slotOf(other) !== slotOf(edit) || other.madeAt !== undefined,
    );
  }

  /** Those by the same person that were made in sight of it. */
  private laterEdits(edit: Edit): Edit[] {
    const words = edit.write.value.replace(/가+$/, '');
    return this.edits.slice(edit.number + 1).filter((later) => {
      if (
        later.person !== edit.person ||
        later.phone !== edit.phone ||
        idOf(later.write) !== idOf(edit.write)
      )
        return false;
      if (later.write.field !== edit.write.field || isBulk(later)) return false;
      return (
        sameHands(later, edit) ||
        edit.write.field === 'attendance' ||
        later.write.value.startsWith(words)
      );
    });
  }

  /** An older copy that the disk gave back, because it would not take the edit that followed. */
  private isStale(edit: Edit): boolean {
    return !edit.accepted && this.laterEdits(edit).some(({ excused }) => excused);
  }
}
