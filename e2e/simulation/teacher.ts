import assert from 'node:assert/strict';
import { LIMITS, NEXT_ATTENDANCE } from '@ministry-records/core';
import { QueryObserver } from '@tanstack/react-query';
import { recordKeys } from '../../mobile/services/cache/cache-keys';
import { MemoSession } from '../../mobile/services/records/write/memo-session';
import { targetOf } from '../../mobile/services/records/write/record-editor';
import { toRequest, type RecordWrite } from '../../mobile/services/records/write/record-write';
import type { Account } from '../../mobile/services/session/account';
import { succeeds } from '../../mobile/services/session/storage';
import { PEOPLE, THIS_WEEK, type Person } from './church';
import { slotOf, type Edit } from './edit';
import type { World } from './handset';
import { shownRoster } from './phone';
import { assertNewestWord, assertOneAnswer } from './screen-checks';
import type { Tab } from './tab';

const EXCESS = '가'.repeat(LIMITS.memo);

/** Whoever holds a tab for the length of one sign-in, with the class's roster open. */
export class Teacher {
  private field: MemoSession | undefined;
  private checkedVersion: unknown;
  private readonly latestEdits = new Map<string, Edit>();
  private readonly revisions = new Map<string, number>();
  private readonly roster: QueryObserver<unknown>;
  private readonly world: World;

  constructor(
    readonly account: Account,
    private readonly person: Person,
    private readonly tab: Tab,
  ) {
    this.world = tab.handset.world;
    const { departmentId, classId } = this.world.church;
    this.roster = new QueryObserver<unknown>(account.queries, {
      queryKey: recordKeys.roster(departmentId, THIS_WEEK, classId),
      queryFn: () => account.sync.readRoster(classId, THIS_WEEK),
      meta: { topic: 'rosters' },
    });
    this.roster.subscribe(() => undefined);
  }

  refetchRoster() {
    void this.roster.refetch();
  }

  openTimeline() {
    const target = this.pickTarget();
    if (target)
      void succeeds(this.account.sync.readTimeline(target.departmentId, target.studentId, ''));
  }

  mark() {
    const target = this.pickTarget();
    if (!target) return this.findRoster();
    const { records, editor } = this.account;
    const value = NEXT_ATTENDANCE[records.view(target.studentId, target.weekKey).attendance];
    this.enterMarks(() => editor.mark(target, value));
    assert.equal(
      records.view(target.studentId, target.weekKey).attendance,
      value,
      'A tap is not shown at once',
    );
  }

  markRestOrUndo() {
    const roster = shownRoster(this.account, this.world.church);
    if (!roster || !this.pickTarget()) return;
    const { editor } = this.account;
    const viewOf = ({ id }) => this.account.records.view(id, THIS_WEEK);
    const hers = roster.students.filter((one) => viewOf(one).bulkMarkedBy === PEOPLE[this.person]);
    const rest = roster.students.filter((one) => viewOf(one).attendance === 'unrecorded');
    this.enterMarks(() =>
      hers.length > 0
        ? editor.markInBulk(roster, hers, 'unrecorded')
        : editor.markInBulk(roster, rest, 'present'),
    );
  }

  type() {
    const target = this.pickTarget();
    if (!target) return this.findRoster();
    const { records, drafts, editor } = this.account;
    const { dice, ledger } = this.world;
    const field = (this.field ??= new MemoSession(editor, target, () => undefined));
    field.focus();
    const { memoUpdatedAt } = records.view(field.target.studentId, THIS_WEEK);
    const typed = `${field.text.replace(EXCESS, '')}글${ledger.edits.length}.${dice.chance(0.04) ? EXCESS : ''}`;
    const kept = field.type(typed);
    assert.equal(field.text, typed, 'A keystroke is not shown at once');
    const edit = this.enter(drafts.for(field.target)?.write as RecordWrite, memoUpdatedAt);
    void kept.then((onDisk) => (edit.onDisk ||= onDisk));
  }

  /** "Add to the memo", for a text that stands beside one. */
  addOtherText() {
    const target = this.field?.target ?? this.pickTarget();
    if (!target || !this.pickTarget()) return;
    const { records, drafts, outbox, editor } = this.account;
    const { replacedMemos, memoUpdatedAt } = records.view(target.studentId, THIS_WEEK);
    const field = this.field ?? new MemoSession(editor, target, () => undefined);
    const other = replacedMemos.find(({ memo }) => !field.text.includes(memo));
    if (!other || field.text.includes(EXCESS)) return;
    const stored = field.append(other);
    assert(field.text.endsWith(other.memo), 'An added text is not shown at once');
    assert(
      !records.view(target.studentId, THIS_WEEK).replacedMemos.includes(other),
      'An added text still stands',
    );
    const { write } = drafts.for(target) ?? outbox.waiting.ofField(target, 'memo').at(-1);
    const edit = this.enter(write, memoUpdatedAt);
    this.world.ledger.note('text added');
    void stored.then((onDisk) => Object.assign(edit, { onDisk, diskFailureReported: !onDisk }));
  }

  /** Hiding the keyboard queues the draft too, but the field keeps its focus. */
  leaveField(keepsFocus = false) {
    const { field } = this;
    if (!field) return;
    const write = this.account.drafts.for(field.target)?.write;
    if (!keepsFocus) this.field = undefined;
    this.world.ledger.note('field left', this.tab.name);
    void (keepsFocus ? field.queue() : field.blur()).then((stored) => {
      for (const edit of write ? this.editsOf(write) : []) edit.diskFailureReported ||= !stored;
    });
  }

  /** Resolves to the text once the disk has it. */
  async draftBriefing(): Promise<string | undefined> {
    const { departmentId } = this.world.church;
    const body = `${this.person} ${this.world.ledger.story.length}`;
    const about = { kind: 'briefing', departmentId, studentId: body, studentName: '' } as const;
    this.world.ledger.note('briefing draft', this.tab.name);
    return (await this.account.messageDrafts.update(body, { body, about })) ? body : undefined;
  }

  answerRefusal() {
    const { outbox } = this.account;
    const { dice, ledger } = this.world;
    if (outbox.refusals().length === 0) return;
    const entry = dice.pick(outbox.refusals());
    const retries = dice.chance(0.7);
    ledger.note(retries ? 'retry' : 'discard', entry.write.value);
    if (retries) return void outbox.retry(entry.id);
    for (const edit of this.editsOf(entry.write)) edit.discarded = true;
    void outbox.remove([entry]);
  }

  notSaved(): Edit[] {
    const { outbox, drafts } = this.account;
    const writes = [...outbox.refusals().map(({ write }) => write), ...drafts.unsendable()];
    return writes.flatMap((write) => this.editsOf(write));
  }

  assertScreenIsRight() {
    const { account, world } = this;
    const version = account.work.versions.getState();
    if (version === this.checkedVersion) return;
    this.checkedVersion = version;
    const unsent = [...account.outbox.sendable()].flatMap(({ write }) => this.editsOf(write));
    const shown = [...unsent, ...this.notSaved()];
    const roster = shownRoster(account, world.church);
    for (const [, { body }] of account.messageDrafts.all()) {
      assert(body.startsWith(this.person), 'A briefing draft is shown to someone else');
    }
    if (this.isMember() === false)
      assert(!roster && shown.length === 0, 'A non-member sees records');
    if (!roster) return this.revisions.clear();
    assertOneAnswer(account, roster);
    assertNewestWord(account, roster, world.ledger, this.revisions);
    this.assertNoEditUndone();
  }

  private assertNoEditUndone() {
    const { records, editor } = this.account;
    const { ledger } = this.world;
    for (const edit of this.latestEdits.values()) {
      const { write, accepted, wasRefused, discarded } = edit;
      const isOvertaken = ledger.edits.some(
        (other) =>
          other.tab !== edit.tab && other.phone === edit.phone && slotOf(other) === slotOf(edit),
      );
      if (wasRefused || discarded || isOvertaken || ledger.counts['restore']) continue;
      const view = records.view(write.studentId, write.weekKey);
      const shown = write.field === 'memo' ? editor.memoText(write) : view.attendance;
      // The other tab may have sent it, and failed to pass the answer on.
      const isAwaited = this.tab.handset.hadTabs && accepted !== undefined;
      assert(
        shown === write.value || view.revision >= (accepted ?? Infinity) || isAwaited,
        `The screen undid #${edit.number}`,
      );
    }
  }

  private findRoster() {
    if (this.world.dice.chance(0.2)) this.account.catchUp();
  }

  private isMember() {
    const me = this.account.me.getCurrentResult().data;
    return me?.memberships.some((held) => held.departmentId === this.world.church.departmentId);
  }

  private editsOf(write: RecordWrite) {
    return this.world.ledger.find(this.person, this.tab.handset.name, toRequest(write));
  }

  private pickTarget() {
    const roster = shownRoster(this.account, this.world.church);
    if (!roster?.canEdit || !this.isMember()) return undefined;
    return targetOf(roster, this.world.dice.pick(roster.students));
  }

  private enterMarks(act: () => Promise<boolean>) {
    const { outbox, store } = this.account;
    const before = new Set(outbox.all());
    const stored = act();
    for (const { write } of outbox.all().filter((entry) => !before.has(entry))) {
      const known = store.known.get(write.studentId, write.weekKey);
      const edit = this.enter(write, known?.attendanceUpdatedAt ?? null);
      if (write.field === 'attendance' && write.bulk) this.latestEdits.delete(slotOf(edit));
      void stored.then((onDisk) => Object.assign(edit, { onDisk, diskFailureReported: !onDisk }));
    }
  }

  private enter(write: RecordWrite, replacedStamp: string | null) {
    const { handset, name: tab } = this.tab;
    const madeAt = handset.knowsTime ? this.world.church.clock.now : undefined;
    const edit = this.world.ledger.made({
      person: this.person,
      phone: handset.name,
      tab,
      write,
      madeAt,
      replacedStamp,
    });
    this.latestEdits.set(slotOf(edit), edit);
    return edit;
  }
}
