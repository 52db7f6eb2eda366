import assert from 'node:assert/strict';
import {
  BLANK_RECORD,
  DEVICE_ID_HEADER,
  type BatchedWrite,
  type RecordState,
  type ReplyOf,
  type WeekRecord,
} from '@ministry-records/core';
import { readClaims } from '../../mobile/services/api/claims';
import { idOf, toRequest } from '../../mobile/services/records/write/record-write';
import { PEOPLE, personOf, type Person } from './church';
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
    if (edit.write.field === 'memo')
      assert(
        this.isKept(loser, winner, record),
        `A memo was overwritten unseen and not kept: ${pair}`,
      );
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

  private isKept(loser: Edit, winner: Edit, { replacedMemos }: RecordState): boolean {
    // Each memo is typed onto the end of the text on screen, so it starts with all that was seen.
    const isCarriedOn = winner.write.value.startsWith(loser.write.value);
    const isRewritten = sameHands(winner, loser) && winner.number > loser.number;
    if (isCarriedOn || isRewritten || this.isStale(winner)) return true;
    this.note('concurrent memo');
    // A record shows one such text for each author, her latest. The others are her versions.
    return replacedMemos.some(
      ({ memo, authorId, writtenAt }) =>
        memo === loser.write.value ||
        (authorId === PEOPLE[loser.person] &&
          (writtenAt >= loser.write.updatedAt || !this.clocksWereRight(loser))),
    );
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
