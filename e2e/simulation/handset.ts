import assert from 'node:assert/strict';
import { succeeds } from '../../mobile/services/session/storage';
import type { Church, Person } from './church';
import type { Dice } from './dice';
import type { Ledger } from './ledger';
import type { Network } from './network';
import { Phone } from './phone';
import { Tab } from './tab';

export interface World {
  church: Church;
  dice: Dice;
  ledger: Ledger;
  network: Network;
}

/** A phone or a browser in a schedule, with the app open once or in two tabs. */
export class Handset extends Phone {
  readonly tabs: Tab[] = [];
  readonly hadTabs: boolean;
  hasSignal = true;
  diskFaultRate = 0;
  /** Whether the server has answered promptly since the clock was last set wrong. */
  knowsTime = true;
  clockChanges = 0;
  /** The browser's lock, which a tab holds until its work is done or it is closed. */
  lock: Promise<unknown> = Promise.resolve();
  /** Whom the owner believes to be signed in. A change cut short leaves two possibilities. */
  private expected: (Person | undefined)[] = [undefined];
  private mayExpire = false;

  constructor(
    name: string,
    tabCount: number,
    readonly world: World,
  ) {
    super(name, world.church);
    this.hadTabs = tabCount > 1;
    if (this.hadTabs) world.ledger.phonesWithTabs.add(name);
    for (let count = 1; count <= tabCount; count += 1)
      this.tabs.push(new Tab(`${name}${count}`, this));
  }

  /** No tab is launching, or has yet to hear what another did. */
  get isSettled() {
    return this.tabs.every(({ busy, running }) => !busy && running.events.length === 0);
  }

  setClockError(errorMs: number) {
    this.world.ledger.note('wrong clock', `${this.name} ${errorMs}`);
    this.clockErrorMs = errorMs;
    this.clockChanges += 1;
    this.knowsTime = false;
  }

  async signIn(tab: Tab, person: Person) {
    this.world.ledger.note('sign-in', `${person} on ${tab.name}`);
    const tokens = await this.world.church.tokensFor(person);
    this.change(tab, person, () => tab.session.signIn(tokens));
  }

  signOut(tab: Tab, unsentWrites: 'keep' | 'discard') {
    const { ledger } = this.world;
    ledger.note(`sign-out, ${unsentWrites}`, tab.name);
    for (const edit of ledger.edits) {
      if (edit.person !== tab.person || edit.phone !== this.name) continue;
      edit.mayBeForgotten = true;
      edit.discarded ||= unsentWrites === 'discard';
    }
    // If this is cut short, the server may have been told all the same.
    this.mayExpire = true;
    this.change(tab, undefined, () => tab.session.signOut(unsentWrites));
  }

  /** The server ends this phone's sign-in, as a password reset would. */
  async revoke() {
    const refreshToken = this.disk.tokens?.refreshToken;
    if (!refreshToken || !this.isSettled) return;
    this.world.ledger.note('sign-in revoked', this.name);
    this.mayExpire = true;
    await this.world.church.call('minister', 'signOut', { body: { refreshToken } });
  }

  assertRightPersonSignedIn() {
    for (const { name, person } of this.isSettled ? this.tabs : []) {
      const isRight = this.expected.includes(person) || (this.mayExpire && !person);
      assert(isRight, `${name} is signed in as ${person}`);
    }
  }

  private change(tab: Tab, person: Person | undefined, work: () => Promise<void>) {
    tab.busy = true;
    this.expected.push(person);
    void succeeds(work()).then((done) => {
      tab.busy = false;
      if (!done) return;
      this.expected = [person];
      this.mayExpire = false;
    });
  }
}
