import assert from 'node:assert/strict';
import { isBlank } from '@ministry-records/core';
import { TEACHERS, THIS_WEEK, type Church, type Person } from './church';
import { Dice } from './dice';
import { Handset, type World } from './handset';
import { Ledger } from './ledger';
import { Network, type Step } from './network';
import { Stage, type Choices } from './stage';
import type { Tab } from './tab';

const STEPS = 220;
const MINUTE = 60_000;
const CLOCK_ERRORS = [-60 * MINUTE, -MINUTE, 0, 3000, 60 * MINUTE];

/** One seeded Sunday: things go wrong for a while, then all is mended and the ledger is checked. */
export class Schedule {
  readonly ledger = new Ledger();
  private readonly world: World;
  private readonly stage: Stage;
  /** Each schedule has only some kinds of trouble, so that those get to meet each other often. */
  private readonly trouble;
  private readonly briefingDrafts: { person: Person; handset: Handset; body: string }[] = [];
  private undoSinceBackup: (() => void) | undefined;

  constructor(church: Church, seed: number) {
    const { ledger } = this;
    const dice = new Dice(seed);
    this.world = { church, dice, ledger, network: new Network({ church, dice, ledger }) };
    const level = () => dice.pick([0, 1, 1, 3]);
    this.trouble = {
      ...{ network: level(), disk: level(), restart: level(), clock: level() },
      ...{ access: level(), user: level(), expiry: level(), restore: dice.pick([0, 0, 1]) },
    };
    const tabCounts = dice.pick([
      [1, 1],
      [1, 1],
      [2, 1],
      [2, 1],
      [1, 1, 1],
    ]);
    const handsets = tabCounts.map(
      (tabs, index) => new Handset(`phone-${'abc'[index]}`, tabs, this.world),
    );
    this.stage = new Stage(this.world, handsets);
  }

  async run() {
    const { stage } = this;
    const { church, dice, network } = this.world;
    await church.reset();
    for (const [index, handset] of stage.handsets.entries()) {
      await stage.visit(handset, TEACHERS[index] ?? dice.pick(TEACHERS));
    }
    network.faultRate = 0.15 * this.trouble.network;
    for (const handset of stage.handsets) handset.diskFaultRate = 0.08 * this.trouble.disk;
    for (let count = 0; count < STEPS; count += 1) {
      const tab = dice.pick(stage.tabs);
      await stage.take(dice.weighted([...stage.moves(), ...this.acts(tab), ...this.mishaps(tab)]));
    }
    await this.mend();
    await this.collect();
    this.ledger.assertNothingLost();
    await this.assertPhonesAgree();
  }

  private acts(tab: Tab): Choices {
    const { dice } = this.world;
    const { handset, person } = tab;
    const teacher = this.stage.teacherAt(tab);
    // One person cannot sign in or out in two tabs within the same instant.
    const mayChangeUser = handset.isSettled ? 1 : 0;
    if (!teacher || !person) {
      const next = dice.pick<Person>([...TEACHERS, ...TEACHERS, 'outsider']);
      return [[20 * mayChangeUser, () => handset.signIn(tab, next)]];
    }
    const timers = [...tab.running.timers];
    const keep = (body?: string) => body && this.briefingDrafts.push({ person, handset, body });
    const signOut = () => {
      for (const each of handset.tabs) this.stage.teacherAt(each)?.leaveField();
      handset.signOut(tab, dice.chance(0.15) ? 'discard' : 'keep');
    };
    return [
      [7, () => teacher.mark()],
      [2.5, () => teacher.markRestOrUndo()],
      [11, () => teacher.type()],
      [5, () => teacher.addOtherText()],
      [9, () => teacher.leaveField(dice.chance(0.2))],
      [0.5, () => void teacher.draftBriefing().then(keep)],
      [0.5, () => teacher.account.catchUp()],
      [0.6, () => teacher.refetchRoster()],
      [0.6, () => teacher.openTimeline()],
      [6, () => teacher.answerRefusal()],
      // The first is the pause between two polls, unless a write is waiting to be tried again.
      [timers.length > 1 ? 12 : 2, () => void dice.pick(timers)?.()],
      [0.5 * this.trouble.user * mayChangeUser, signOut],
      [0.1 * this.trouble.expiry, () => handset.revoke()],
    ];
  }

  private mishaps(tab: Tab): Choices {
    const { church, dice, ledger } = this.world;
    const { trouble } = this;
    const { handset } = tab;
    const teacher = dice.pick(TEACHERS);
    const noted = (event: string, step: Step) => () => (ledger.note(event, teacher), step());
    const remove = () => {
      for (const edit of ledger.edits) edit.mayBeForgotten ||= edit.person === teacher;
      return church.remove(teacher);
    };
    return [
      [1.5, () => (church.clock.now += dice.between(1000, 30_000))],
      [0.5 * trouble.expiry, noted('tokens expire', () => (church.clock.now += 16 * MINUTE))],
      [
        handset.hasSignal ? 0.5 * trouble.network : 4,
        () => (handset.hasSignal = !handset.hasSignal),
      ],
      [0.8 * trouble.restart, () => tab.restart()],
      [0.6 * trouble.clock, () => handset.setClockError(dice.pick(CLOCK_ERRORS))],
      [0.15 * trouble.access, noted('removed', remove)],
      [0.5 * trouble.access, () => church.admit(teacher)],
      [0.25 * trouble.access, noted('sole teacher', () => church.assign([teacher]))],
      [0.25 * trouble.access, () => church.assign(TEACHERS)],
      [(this.undoSinceBackup ? 1.5 : 4) * trouble.restore, () => this.backUpOrRestore()],
    ];
  }

  private async backUpOrRestore() {
    const { church, dice, ledger } = this.world;
    ledger.note(this.undoSinceBackup ? 'restore' : 'backup');
    if (!this.undoSinceBackup) {
      this.undoSinceBackup = ledger.backUp();
      return church.backUp();
    }
    await church.restore();
    this.undoSinceBackup();
    if (dice.chance(0.3)) await dice.pick(this.stage.handsets).revoke();
  }

  private async mend() {
    const { stage } = this;
    this.ledger.note('all is mended');
    this.world.network.faultRate = 0;
    for (const handset of stage.handsets)
      Object.assign(handset, { hasSignal: true, diskFaultRate: 0 });
    for (const tab of stage.tabs) stage.teacherAt(tab)?.leaveField();
    await this.world.church.admitEveryone();
    await stage.runUntilQuiet();
    for (const { tabs } of stage.handsets) tabs[1]?.close();
    await stage.takeAndFinish(() => stage.tabs.map((tab) => tab.session.account?.catchUp()));
  }

  /** Everyone who wrote on a phone comes back to it once. */
  private async collect() {
    const { stage, ledger } = this;
    for (const handset of stage.handsets) {
      const [tab] = handset.tabs as [Tab];
      if (handset.hadTabs) {
        assert(
          tab.session.account?.outbox.sendable().next().done ?? true,
          'A closed tab’s write is stuck',
        );
        // Drafts pass from a tab that crashed to the next one that opens.
        await stage.takeAndFinish(() => tab.restart());
      }
      const edits = ledger.edits.filter(({ phone }) => phone === handset.name);
      const holder = TEACHERS.filter((teacher) => teacher === tab.person);
      for (const person of new Set([...holder, ...edits.map((edit) => edit.person)])) {
        const teacher = await stage.visit(handset, person);
        assert.deepEqual([...teacher.account.outbox.sendable()], [], 'A write is stuck');
        assert.equal(teacher.account.sender.trouble, undefined);
        for (const edit of teacher.notSaved()) edit.inNotSaved = true;
        for (const draft of ledger.counts['sign-out, discard'] ? [] : this.briefingDrafts) {
          if (draft.handset !== handset || draft.person !== person) continue;
          assert.equal(
            teacher.account.messageDrafts.for(draft.body).body,
            draft.body,
            'A briefing draft is lost',
          );
        }
      }
    }
  }

  /** By polling alone: nobody pulls to refresh. */
  private async assertPhonesAgree() {
    const { stage } = this;
    for (const handset of stage.handsets) {
      await stage.visit(handset, TEACHERS.find((one) => one === handset.tabs[0]?.person) ?? 'hana');
    }
    await stage.takeAndFinish(() => stage.tabs.map((tab) => tab.session.account?.poller.poll()));
    const { students } = await this.world.church.roster();
    // A phone may find only now that its sign-in was revoked.
    for (const { name, session } of stage.tabs.filter(({ person }) => person)) {
      for (const { id, record } of students) {
        const view = session.account?.records.view(id, THIS_WEEK);
        if (view && isBlank(view) && isBlank(record)) continue;
        assert.deepEqual(
          view,
          { ...record, weekKey: THIS_WEEK },
          `${name} and the server disagree`,
        );
      }
    }
  }
}
