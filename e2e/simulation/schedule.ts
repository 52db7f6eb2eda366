import assert from 'node:assert/strict';
import { settle } from '../../mobile/test/unit/support/memory-storage';
import { TEACHERS, type Church, type Person } from './church';
import { Dice } from './dice';
import { Handset, type World } from './handset';
import { Ledger } from './ledger';
import { Network, type Step } from './network';
import { placeOf, shownRoster } from './phone';
import { Teacher } from './teacher';

const STEPS = 220;
const MINUTE = 60_000;
const CLOCK_ERRORS = [-60 * MINUTE, -MINUTE, 0, 3000, 60 * MINUTE];

type Choices = [weight: number, step: Step][];

/** One seeded Sunday: things go wrong for a while, then all is mended and the ledger is checked. */
export class Schedule {
  readonly ledger = new Ledger();
  private readonly world: World;
  private readonly handsets: Handset[];
  private readonly teachers = new Map<Handset, Teacher>();
  /** Each schedule has only some kinds of trouble, so that those get to meet each other often. */
  private readonly trouble;

  constructor(church: Church, seed: number) {
    const { ledger } = this;
    const dice = new Dice(seed);
    this.world = { church, dice, ledger, network: new Network({ church, dice, ledger }) };
    const level = () => dice.pick([0, 1, 1, 3]);
    this.trouble = {
      ...{ network: level(), disk: level(), restart: level(), clock: level() },
      ...{ access: level(), user: level(), expiry: level() },
    };
    const names = ['phone-a', 'phone-b', 'phone-c'].slice(0, dice.between(2, 3));
    this.handsets = names.map((name) => new Handset(name, this.world));
  }

  async run() {
    const { church, dice, network } = this.world;
    await church.reset();
    for (const [index, handset] of this.handsets.entries()) {
      await this.openRoster(handset, TEACHERS[index] ?? dice.pick(TEACHERS));
    }
    network.faultRate = 0.15 * this.trouble.network;
    for (const handset of this.handsets) handset.diskFaultRate = 0.08 * this.trouble.disk;
    for (let count = 0; count < STEPS; count += 1) {
      const handset = dice.pick(this.handsets);
      await this.take(
        dice.weighted([...this.moves(), ...this.acts(handset), ...this.mishaps(handset)]),
      );
    }
    await this.mend();
    await this.collect();
    this.ledger.assertNothingLost();
    await this.assertPhonesAgree();
  }

  private async take(step: Step) {
    this.world.church.clock.now += this.world.dice.between(1, 150);
    await step();
    await settle();
    for (const handset of this.handsets) {
      handset.assertRightPersonSignedIn();
      this.teacherAt(handset)?.assertScreenIsRight();
    }
  }

  private teacherAt(handset: Handset): Teacher | undefined {
    const { busy, person, session } = handset;
    if (busy || !person || !session.account) return undefined;
    if (this.teachers.get(handset)?.account !== session.account) {
      this.teachers.set(handset, new Teacher(session.account, person, handset, this.world));
    }
    return this.teachers.get(handset);
  }

  /** What is under way: disk operations in order, and messages in any order. */
  private moves(): Choices {
    const { dice, network } = this.world;
    const anyOf = (steps: Step[]) => () =>
      steps.splice(dice.between(0, steps.length - 1), 1)[0]?.();
    const disks = this.handsets.map(({ running }) => running.diskSteps);
    return [
      ...disks.map((steps): Choices[0] => [steps.length && 60, () => steps.shift()?.()]),
      [Math.min(network.inFlight.length, 3) * 25, anyOf(network.inFlight)],
      [network.stragglers.length && 2, anyOf(network.stragglers)],
    ];
  }

  private acts(handset: Handset): Choices {
    const { dice } = this.world;
    const teacher = this.teacherAt(handset);
    if (!teacher) {
      const person = dice.pick<Person>([...TEACHERS, ...TEACHERS, 'outsider']);
      return [[handset.busy ? 0 : 20, () => handset.signIn(person)]];
    }
    const [timer] = handset.running.timers;
    return [
      [7, () => teacher.mark()],
      [11, () => teacher.type()],
      [9, () => teacher.leaveField(dice.chance(0.2))],
      [0.7, () => teacher.catchUp()],
      [1.3, () => teacher.refetchRoster()],
      [6, () => teacher.answerRefusal()],
      [timer ? 12 : 0, () => timer?.()],
      [0.5 * this.trouble.user, () => teacher.signOut()],
      [0.1 * this.trouble.expiry, () => handset.revoke()],
    ];
  }

  private mishaps(handset: Handset): Choices {
    const { church, dice, ledger } = this.world;
    const { trouble } = this;
    const teacher = dice.pick(TEACHERS);
    const noted = (event: string, step: Step) => () => (ledger.note(event, teacher), step());
    return [
      [1.5, () => (church.clock.now += dice.between(1000, 30_000))],
      [0.5 * trouble.expiry, noted('tokens expire', () => (church.clock.now += 16 * MINUTE))],
      [
        handset.hasSignal ? 0.5 * trouble.network : 4,
        () => (handset.hasSignal = !handset.hasSignal),
      ],
      [0.8 * trouble.restart, () => handset.restart()],
      [0.6 * trouble.clock, () => handset.setClockError(dice.pick(CLOCK_ERRORS))],
      [0.15 * trouble.access, noted('removed', () => church.remove(teacher))],
      [0.5 * trouble.access, () => church.admit(teacher)],
      [0.25 * trouble.access, noted('sole teacher', () => church.assign([teacher]))],
      [0.25 * trouble.access, () => church.assign(TEACHERS)],
    ];
  }

  private async runUntilQuiet() {
    for (let count = 0; this.moves().some(([weight]) => weight > 0); count += 1) {
      assert(count < 5000, 'The phones never go quiet');
      await this.take(this.world.dice.weighted(this.moves()));
    }
  }

  private async mend() {
    this.ledger.note('all is mended');
    this.world.network.faultRate = 0;
    for (const handset of this.handsets) {
      Object.assign(handset, { hasSignal: true, diskFaultRate: 0 });
      this.teacherAt(handset)?.leaveField();
    }
    await this.world.church.admitEveryone();
    await this.runUntilQuiet();
    for (const handset of this.handsets)
      await this.take(() => this.teacherAt(handset)?.reconnect());
  }

  /** Signs the person in, unless she is already, and lets the app finish what it is doing. */
  private async visit(handset: Handset, person: Person): Promise<Teacher> {
    await settle();
    await this.runUntilQuiet();
    if (handset.person !== person) {
      if (handset.person) await this.take(() => handset.signOut('keep'));
      await this.runUntilQuiet();
      await this.take(() => handset.signIn(person));
      await this.runUntilQuiet();
    }
    const teacher = this.teacherAt(handset);
    assert(teacher, `${person} cannot sign in on ${handset.name}`);
    return teacher;
  }

  private async openRoster(handset: Handset, person: Person): Promise<Teacher> {
    const teacher = await this.visit(handset, person);
    await this.take(() => teacher.refetchRoster());
    await this.runUntilQuiet();
    // A phone may find only now that its sign-in was revoked.
    return handset.person ? teacher : this.openRoster(handset, person);
  }

  /** Everyone who wrote on a phone comes back to it once. */
  private async collect() {
    await this.runUntilQuiet();
    for (const handset of this.handsets) {
      const authors = this.ledger.edits.filter(({ phone }) => phone === handset.name);
      const holder = TEACHERS.filter((teacher) => teacher === handset.person);
      for (const person of new Set([...holder, ...authors.map((edit) => edit.person)])) {
        const teacher = await this.visit(handset, person);
        assert.deepEqual([...teacher.account.outbox.sendable()], [], 'A write is stuck');
        assert.equal(teacher.account.courier.trouble, undefined);
        for (const edit of teacher.notSaved()) edit.inNotSaved = true;
      }
    }
  }

  private async assertPhonesAgree() {
    const { church } = this.world;
    const teachers: Teacher[] = [];
    for (const handset of this.handsets) {
      const holder = TEACHERS.find((teacher) => teacher === handset.person);
      teachers.push(await this.openRoster(handset, holder ?? 'hana'));
    }
    const truth = await church.roster();
    for (const { account } of teachers) {
      for (const [index, student] of truth.students.entries()) {
        const answer = shownRoster(account, church)?.students[index]?.record;
        assert(answer, 'A phone has no roster');
        const view = account.records.view(placeOf(truth, student), answer);
        assert.deepEqual({ ...view, ...student.record }, view, 'A phone and the server disagree');
      }
    }
  }
}
