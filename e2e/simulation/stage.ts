import assert from 'node:assert/strict';
import { settle } from '../../mobile/test/unit/support/memory-storage';
import type { Person } from './church';
import type { Handset, World } from './handset';
import type { Step } from './network';
import type { Tab } from './tab';
import { Teacher } from './teacher';

export type Choices = [weight: number, step: Step][];

/** Moves the phones of one schedule a step at a time, and checks every screen after each. */
export class Stage {
  private readonly teachers = new Map<Tab, Teacher>();

  constructor(
    readonly world: World,
    readonly handsets: Handset[],
  ) {}

  get tabs(): Tab[] {
    return this.handsets.flatMap(({ tabs }) => tabs);
  }

  async take(step: Step) {
    this.world.church.clock.now += this.world.dice.between(1, 150);
    await step();
    await settle();
    const { church, ledger } = this.world;
    for (const [recordId, record] of ledger.newMemos) {
      ledger.newMemos.delete(recordId);
      ledger.assertTextsKept(
        record,
        (await church.call('minister', 'listMemoVersions', { params: { recordId } })).versions,
      );
    }
    for (const handset of this.handsets) handset.assertRightPersonSignedIn();
    for (const tab of this.tabs) this.teacherAt(tab)?.assertScreenIsRight();
  }

  teacherAt(tab: Tab): Teacher | undefined {
    const { busy, person, session } = tab;
    if (busy || !person || !session.account) return undefined;
    if (this.teachers.get(tab)?.account !== session.account) {
      this.teachers.set(tab, new Teacher(session.account, person, tab));
    }
    return this.teachers.get(tab);
  }

  /** What is under way: disk operations and word between tabs in order, messages in any order. */
  moves(): Choices {
    const { dice, network } = this.world;
    const anyOf = (steps: Step[]) => () =>
      steps.splice(dice.between(0, steps.length - 1), 1)[0]?.();
    const lines = this.tabs.flatMap(({ running }) => [running.diskSteps, running.events]);
    return [
      ...lines.map((steps): Choices[0] => [steps.length && 60, () => steps.shift()?.()]),
      [Math.min(network.inFlight.length, 3) * 25, anyOf(network.inFlight)],
      [network.stragglers.length && 2, anyOf(network.stragglers)],
    ];
  }

  async runUntilQuiet() {
    await this.take(() => undefined);
    await settle();
    for (let count = 0; this.moves().some(([weight]) => weight > 0); count += 1) {
      assert(count < 5000, 'The phones never go quiet');
      await this.take(this.world.dice.weighted(this.moves()));
      // A screen that has just opened asks for its roster.
      if (this.moves().every(([weight]) => weight === 0)) await settle();
    }
  }

  async takeAndFinish(step: Step) {
    await this.take(step);
    await this.runUntilQuiet();
  }

  /** Signs the person in, unless she is already, and lets the app finish what it is doing. */
  async visit(handset: Handset, person: Person): Promise<Teacher> {
    const [tab] = handset.tabs as [Tab];
    await this.runUntilQuiet();
    if (tab.person !== person) {
      if (tab.person) await this.takeAndFinish(() => handset.signOut(tab, 'keep'));
      await this.takeAndFinish(() => handset.signIn(tab, person));
    }
    const teacher = this.teacherAt(tab);
    assert(teacher, `${person} cannot sign in on ${tab.name}`);
    return teacher;
  }
}
