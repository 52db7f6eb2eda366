import assert from 'node:assert/strict';
import { SERVER_TIME_HEADER } from '@ministry-records/core';
import type { Session } from '../../mobile/services/session';
import { succeeds } from '../../mobile/services/storage';
import type { Gate } from '../../mobile/test/unit/support/memory-storage';
import { PEOPLE, type Church, type Person } from './church';
import type { Dice } from './dice';
import { CLOCK_TOLERANCE_MS, type Ledger } from './ledger';
import type { Network, Step } from './network';
import { Phone } from './phone';
import type { Send } from './wire';

export interface World {
  church: Church;
  dice: Dice;
  ledger: Ledger;
  network: Network;
}

/** One launch of the app. When it is killed, nothing that it was waiting for ever happens. */
interface Launch {
  /** In order, as AsyncStorage runs them. */
  diskSteps: Step[];
  timers: Set<Step>;
  firstEdit: number;
}

/** A phone in a schedule: its disk, timers and requests move only when the schedule says. */
export class Handset extends Phone {
  session!: Session;
  running!: Launch;
  hasSignal = true;
  diskFaultRate = 0;
  /** Whether the server has answered promptly since the clock was last set wrong. */
  knowsTime = true;
  /** Launching, signing in or signing out: the screens take no input. */
  busy = false;
  /** Whom the owner believes to be signed in. A change cut short leaves two possibilities. */
  private expected: (Person | undefined)[] = [undefined];
  private mayExpire = false;
  private clockChanges = 0;

  constructor(
    name: string,
    private readonly world: World,
  ) {
    super(name, world.church);
    this.start();
  }

  get person(): Person | undefined {
    const userId = this.session.account?.api.userId;
    return (Object.keys(PEOPLE) as Person[]).find((person) => PEOPLE[person] === userId);
  }

  restart() {
    const { dice, ledger } = this.world;
    ledger.note('restart', this.name);
    // The disk may finish an operation that the app never hears about.
    const [unheard] = this.running.diskSteps;
    const dying = this.running;
    this.start();
    if (dice.chance(0.5)) unheard?.();
    for (const edit of ledger.edits.slice(dying.firstEdit)) {
      if (edit.phone === this.name) edit.excused = !edit.onDisk || edit.diskFailureReported;
    }
  }

  setClockError(errorMs: number) {
    this.world.ledger.note('wrong clock', `${this.name} ${errorMs}`);
    this.clockErrorMs = errorMs;
    this.clockChanges += 1;
    this.knowsTime = false;
  }

  async signIn(person: Person) {
    this.world.ledger.note('sign-in', `${person} on ${this.name}`);
    const tokens = await this.world.church.tokensFor(person);
    this.change(person, () => this.session.signIn(tokens));
  }

  signOut(unsentWrites: 'keep' | 'discard') {
    this.world.ledger.note(`sign-out, ${unsentWrites}`, this.name);
    // If this is cut short, the server may have been told all the same.
    this.mayExpire = true;
    this.change(undefined, () => this.session.signOut(unsentWrites));
  }

  /** The server ends this phone's sign-in, as a password reset would. */
  async revoke() {
    const refreshToken = this.disk.tokens?.refreshToken;
    if (!refreshToken) return;
    this.world.ledger.note('sign-in revoked', this.name);
    this.mayExpire = true;
    await this.world.church.call('minister', 'signOut', { body: { refreshToken } });
  }

  assertRightPersonSignedIn() {
    if (this.busy || (this.mayExpire && !this.person)) return;
    assert(this.expected.includes(this.person), `${this.name} is signed in as ${this.person}`);
  }

  private change(person: Person | undefined, work: () => Promise<void>) {
    this.busy = true;
    this.expected.push(person);
    void succeeds(work()).then((done) => {
      this.busy = false;
      if (!done) return;
      this.expected = [person];
      this.mayExpire = false;
    });
  }

  private start() {
    const { dice, ledger } = this.world;
    const launch: Launch = { diskSteps: [], timers: new Set(), firstEdit: ledger.edits.length };
    this.running = launch;
    const gate: Gate = (operation, run) =>
      new Promise((resolve, reject) => {
        launch.diskSteps.push(() => {
          const fails = dice.chance(this.diskFaultRate / (operation === 'read' ? 5 : 1));
          if (fails) ledger.note('disk failure', `${this.name} ${operation}`);
          const tell = fails ? reject.bind(null, new Error('Disk')) : resolve.bind(null, run());
          if (this.running === launch) tell();
        });
      });
    this.session = this.launch({
      gate,
      send: this.sender(launch),
      schedule: (task) => {
        const timer = () => (launch.timers.delete(timer), task());
        launch.timers.add(timer);
        return () => launch.timers.delete(timer);
      },
    });
    this.busy = true;
    const { session } = this;
    // A launch that cannot read the disk shows an error, from which the user tries again.
    const resume = (): Promise<unknown> => session.resume().then(() => (this.busy = false), resume);
    void resume();
  }

  private sender(launch: Launch): Send {
    const { church, network } = this.world;
    const send = network.sender(() => this.hasSignal);
    const whileAlive = () => (this.running === launch ? undefined : new Promise(() => undefined));
    return async (request) => {
      const [sentAt, clockChanges] = [church.clock.now, this.clockChanges];
      const reply = await send(request).finally(whileAlive);
      const isPrompt = church.clock.now - sentAt < CLOCK_TOLERANCE_MS / 2;
      if (clockChanges !== this.clockChanges) this.knowsTime = false;
      else if (isPrompt && SERVER_TIME_HEADER in reply.headers) this.knowsTime = true;
      return reply;
    };
  }
}
