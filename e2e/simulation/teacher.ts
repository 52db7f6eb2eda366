import assert from 'node:assert/strict';
import {
  LIMITS,
  NEXT_ATTENDANCE,
  type Me,
  type Roster,
  type RosterStudent,
} from '@ministry-records/core';
import type { Account } from '../../mobile/services/account';
import { ME_KEY } from '../../mobile/services/cache/cache-keys';
import type { MemoBase } from '../../mobile/services/records/record-book';
import type { RecordPlace, RecordWrite } from '../../mobile/services/records/record-write';
import { succeeds } from '../../mobile/services/storage';
import type { Person } from './church';
import type { Handset, World } from './handset';
import type { Edit } from './ledger';
import { fetchRoster, placeOf, shownRoster } from './phone';

const EXCESS = '가'.repeat(LIMITS.memo);

interface FocusedField {
  place: RecordPlace;
  text: string;
  base: MemoBase;
}

/** Whoever holds a phone for the length of one sign-in, doing what the screens let her do. */
export class Teacher {
  private field: FocusedField | undefined;
  private readonly latestEdits = new Map<string, Edit>();

  constructor(
    readonly account: Account,
    private readonly person: Person,
    private readonly handset: Handset,
    private readonly world: World,
  ) {}

  /** What the app does on coming to the foreground or finding the server again. */
  reconnect() {
    this.account.courier.hurry();
    void this.account.rereadMe();
  }

  catchUp() {
    this.reconnect();
    this.refetchRoster();
  }

  refetchRoster() {
    if (this.isMember()) void succeeds(fetchRoster(this.account, this.world.church));
  }

  mark() {
    const row = this.pickRow();
    if (!row) return this.findRoster();
    const { records, outbox } = this.account;
    const shown = records.view(row.place, row.student.record);
    const value = NEXT_ATTENDANCE[shown.attendance];
    const stored = records.mark(row.place, row.student.record, value);
    const write = outbox.waitingFor(row.place, 'attendance')?.write;
    const edit = this.enter(write, value, shown.attendanceUpdatedAt);
    void stored.then((onDisk) => (edit.onDisk = onDisk));
  }

  type() {
    const row = this.pickRow(this.field?.place.studentId);
    if (!row) return this.findRoster();
    const { records, drafts } = this.account;
    const { dice, ledger } = this.world;
    const { place, student } = row;
    const view = records.view(place, student.record);
    const draft = drafts.for(place)?.write;
    const { text, base } = this.field ?? {
      text: draft?.value ?? view.memo,
      base: { memo: view.memo, seenMemoUpdatedAt: (draft ?? view).seenMemoUpdatedAt },
    };
    const typed = `${text.replace(EXCESS, '')}글${ledger.edits.length}.${dice.chance(0.04) ? EXCESS : ''}`;
    this.field = { place, text: typed, base };
    const kept = records.type(place, student.record, base, typed);
    const edit = this.enter(drafts.for(place)?.write, typed, view.memoUpdatedAt);
    void kept.then((onDisk) => (edit.onDisk ||= onDisk));
  }

  /** Hiding the keyboard queues the draft too, but the field keeps its focus. */
  leaveField(keepsFocus = false) {
    const { drafts } = this.account;
    const write = this.field && drafts.for(this.field.place)?.write;
    if (!keepsFocus) this.field = undefined;
    if (!write) return;
    this.world.ledger.note('field left', this.handset.name);
    void drafts.queue(write).then((outcome) => {
      for (const edit of this.editsOf(write)) {
        edit.onDisk ||= outcome === 'stored';
        edit.diskFailureReported ||= outcome === 'diskFailed';
      }
    });
  }

  answerRefusal() {
    const { outbox } = this.account;
    const { dice, ledger } = this.world;
    if (outbox.refusals().length === 0) return;
    const entry = dice.pick(outbox.refusals());
    const retries = dice.chance(0.7);
    ledger.note(retries ? 'retry' : 'discard', entry.write.value);
    if (retries) return void outbox.retry(entry);
    for (const edit of this.editsOf(entry.write)) edit.discarded = true;
    void outbox.remove(entry);
  }

  signOut() {
    const { dice, ledger } = this.world;
    this.leaveField();
    const discards = dice.chance(0.15);
    for (const edit of ledger.edits) {
      if (edit.person === this.person && edit.phone === this.handset.name) {
        edit.discarded ||= discards;
      }
    }
    this.handset.signOut(discards ? 'discard' : 'keep');
  }

  notSaved(): Edit[] {
    const { outbox, drafts } = this.account;
    const writes = [...outbox.refusals().map(({ write }) => write), ...drafts.unsendable()];
    return writes.flatMap((write) => this.editsOf(write));
  }

  assertScreenIsRight() {
    const unsent = [...this.account.outbox.sendable()].flatMap(({ write }) => this.editsOf(write));
    const shown = [...unsent, ...this.notSaved()];
    const roster = shownRoster(this.account, this.world.church);
    if (this.isMember() === false)
      assert(!roster && shown.length === 0, 'A non-member sees records');
    else if (roster) this.assertNoEditUndone(roster);
  }

  private assertNoEditUndone(roster: Roster) {
    const { records, drafts } = this.account;
    for (const { write, accepted, wasRefused, discarded, number } of this.latestEdits.values()) {
      const answer = roster.students.find(({ id }) => id === write.studentId)?.record;
      if (!answer || wasRefused || discarded) continue;
      const view = records.view(write, answer);
      const draft = write.field === 'memo' ? drafts.for(write)?.write.value : undefined;
      const isShown = (draft ?? view[write.field]) === write.value;
      assert(isShown || view.revision >= (accepted ?? Infinity), `The screen undid #${number}`);
    }
  }

  private findRoster() {
    if (this.world.dice.chance(0.3)) this.catchUp();
  }

  private isMember() {
    const me = this.account.queries.getQueryData<Me>(ME_KEY);
    return me?.memberships.some((held) => held.departmentId === this.world.church.departmentId);
  }

  private editsOf(write: RecordWrite) {
    return this.world.ledger.find(this.person, this.handset.name, write);
  }

  private pickRow(studentId?: string): { place: RecordPlace; student: RosterStudent } | undefined {
    const roster = shownRoster(this.account, this.world.church);
    if (!roster?.canEdit || !this.isMember()) return undefined;
    const student =
      roster.students.find(({ id }) => id === studentId) ?? this.world.dice.pick(roster.students);
    return { student, place: placeOf(roster, student) };
  }

  private enter(write: RecordWrite | undefined, value: string, replacedStamp: string | null) {
    assert(write?.value === value, 'An edit is not shown at once');
    const edit = this.world.ledger.made({
      person: this.person,
      phone: this.handset.name,
      write,
      madeAt: this.handset.knowsTime ? this.world.church.clock.now : undefined,
      replacedStamp,
    });
    this.latestEdits.set(write.studentId + write.field, edit);
    return edit;
  }
}
