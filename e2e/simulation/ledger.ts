import assert from 'node:assert/strict';
import {
  BLANK_RECORD,
  DEVICE_ID_HEADER,
  type RecordState,
  type WeekRecord,
} from '@ministry-records/core';
import { readClaims } from '../../mobile/services/api/claims';
import { idOf, type RecordWrite } from '../../mobile/services/records/record-write';
import { PEOPLE, type Person } from './church';
import type { WireReply, WireRequest } from './wire';

/** Two edits closer than this may be put in either order by clocks that are merely imprecise. */
export const CLOCK_TOLERANCE_MS = 10_000;

/** One tap or keystroke, and what became of it. */
export interface Edit {
  number: number;
  person: Person;
  phone: string;
  write: RecordWrite;
  /** The true time, or undefined when the phone had no way to know it. */
  madeAt: number | undefined;
  /** The stamp of the value that was on screen. */
  replacedStamp: string | null;
  onDisk?: boolean;
  diskFailureReported?: boolean;
  /** The app was killed while this was not known to be on disk. */
  excused?: boolean;
  /** Its author threw it away. */
  discarded?: boolean;
  inNotSaved?: boolean;
  wasRefused?: boolean;
  /** The record's revision when the server first took it. */
  accepted?: number;
}

const slotOf = ({ write }: Edit) => `${idOf(write)}/${write.field}`;

const sameHands = (a: Edit, b: Edit) => a.person === b.person && a.phone === b.phone;

const describe = ({ number, person, phone, write }: Edit) =>
  `#${number} by ${person} on ${phone}: ${write.studentName} "${write.value.slice(0, 60)}" @${write.updatedAt}`;

/** Knows what everyone did and what the server answered, and judges the two against each other. */
export class Ledger {
  readonly edits: Edit[] = [];
  readonly story: string[] = [];
  readonly counts: Record<string, number> = {};
  private readonly records = new Map<string, RecordState>();
  private readonly winners = new Map<string, Edit>();

  note(event: string, detail = '') {
    this.counts[event] = (this.counts[event] ?? 0) + 1;
    this.story.push(`${event} ${detail}`);
  }

  made(facts: Omit<Edit, 'number'>): Edit {
    const edit = { ...facts, number: this.edits.length };
    this.edits.push(edit);
    this.note(edit.write.field, describe(edit));
    return edit;
  }

  /** Fails when this person never made that write on this phone. */
  find(person: Person | undefined, phone: string | undefined, write: WriteFacts): Edit[] {
    const found = this.edits.filter(
      (edit) =>
        edit.person === person &&
        edit.phone === phone &&
        idOf(edit.write) === idOf(write) &&
        edit.write.value === write.value &&
        edit.write.updatedAt === write.updatedAt,
    );
    assert(
      found.length > 0,
      `${person} on ${phone} has a write that is not theirs: ${write.value}`,
    );
    return found;
  }

  arrived({ url, headers, payload }: WireRequest, reply: WireReply) {
    const { userId } = readClaims(headers['Authorization']?.replace('Bearer ', '') ?? '');
    const person = (Object.keys(PEOPLE) as Person[]).find((name) => PEOPLE[name] === userId);
    const { memo, attendance, updatedAt } = JSON.parse(payload ?? '');
    const [studentId = '', weekKey = ''] = url.replace('/records/', '').split('_');
    const sent = { studentId, weekKey, value: memo ?? attendance, updatedAt };
    const copies = this.find(person, headers[DEVICE_ID_HEADER], sent);
    const edit = copies.at(-1) as Edit;
    this.note(`answered ${reply.status}`, describe(edit));
    const record: WeekRecord | undefined =
      reply.status === 200 ? JSON.parse(reply.data) : undefined;
    if (record) this.judge(edit, record, copies[0]?.accepted !== undefined);
    for (const copy of copies) {
      copy.accepted ??= record?.revision;
      copy.wasRefused ||= reply.status === 403;
    }
  }

  private judge(edit: Edit, record: WeekRecord, isReplay: boolean) {
    const stamp = `${edit.write.field}UpdatedAt` as const;
    const before = this.records.get(record.id) ?? BLANK_RECORD;
    const rival = this.winners.get(slotOf(edit));
    const won = record[stamp] !== before[stamp];
    this.records.set(record.id, record);
    if (won) this.winners.set(slotOf(edit), edit);

    if (isReplay)
      return assert.equal(record.revision, before.revision, 'A replay changed a record');
    if (!rival) return assert(won, `Lost to nothing: ${describe(edit)}`);
    const [winner, loser] = won ? [edit, rival] : [rival, edit];
    const pair = `${describe(winner)}\n  beat ${describe(loser)}`;
    assert(!this.mustBeat(loser, winner, won ? undefined : before[stamp]), `Wrong winner: ${pair}`);

    if (edit.write.field !== 'memo') return;
    // Each memo is typed onto the end of the text on screen, so it starts with all that was seen.
    const isCarriedOn = winner.write.value.startsWith(loser.write.value);
    const isRewritten = won && sameHands(winner, loser) && winner.number > loser.number;
    if (isCarriedOn || isRewritten || this.isStale(winner)) return;
    this.note('concurrent memo');
    const isKept = record.replacedMemos.some(({ memo }) => memo === loser.write.value);
    assert(isKept, `A memo was overwritten unseen and not kept: ${pair}`);
  }

  private mustBeat(loser: Edit, winner: Edit, storedStamp: string | null | undefined): boolean {
    if (loser.number < winner.number) return false;
    const loserArrivedSecond = storedStamp !== undefined;
    if (loserArrivedSecond && loser.replacedStamp === storedStamp) return true;
    if (!loserArrivedSecond && sameHands(loser, winner)) {
      return !winner.wasRefused && !winner.discarded && !this.isStale(winner);
    }
    const clocksWereRight = this.edits.every(
      (edit) => slotOf(edit) !== slotOf(loser) || edit.madeAt !== undefined,
    );
    return clocksWereRight && (loser.madeAt ?? 0) - (winner.madeAt ?? 0) > CLOCK_TOLERANCE_MS;
  }

  private laterEdits(edit: Edit): Edit[] {
    return this.edits
      .slice(edit.number + 1)
      .filter((later) => sameHands(later, edit) && slotOf(later) === slotOf(edit));
  }

  /** An older copy that the disk gave back, because it would not take the edit that followed. */
  private isStale(edit: Edit): boolean {
    return !edit.accepted && this.laterEdits(edit).some(({ excused }) => excused);
  }

  assertNothingLost() {
    const isSettled = (edit: Edit) => edit.accepted || edit.inNotSaved || edit.discarded;
    for (const edit of this.edits) {
      const isSuperseded = this.laterEdits(edit).some(
        (later) => isSettled(later) || (later.excused && later.onDisk),
      );
      assert(isSettled(edit) || edit.excused || isSuperseded, `Lost: ${describe(edit)}`);
    }
  }
}

type WriteFacts = Pick<RecordWrite, 'studentId' | 'weekKey' | 'updatedAt'> & { value: string };
