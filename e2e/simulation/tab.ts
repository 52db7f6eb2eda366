import { SERVER_TIME_HEADER } from '@ministry-records/core';
import type { Session } from '../../mobile/services/session/session';
import { succeeds } from '../../mobile/services/session/storage';
import type { Gate } from '../../mobile/test/unit/support/memory-storage';
import { personOf, type Person } from './church';
import type { Handset } from './handset';
import { CLOCK_TOLERANCE_MS } from './ledger';
import type { Step } from './network';
import type { Send } from './wire';

/** One launch of the app. When it is killed, nothing that it was waiting for ever happens. */
interface Launch {
  /** In order, as AsyncStorage runs them. */
  diskSteps: Step[];
  /** In order: word of what the other tab has done to the disk. */
  events: Step[];
  timers: Set<Step>;
  firstEdit: number;
  isKilled: boolean;
  releaseLock?: () => void;
}

/** The app on a handset. Its disk, timers and requests move only when the schedule says. */
export class Tab {
  session!: Session;
  running!: Launch;
  /** Launching, signing in or signing out: the screens take no input. */
  busy = false;

  constructor(
    readonly name: string,
    readonly handset: Handset,
  ) {
    this.start();
  }

  get person(): Person | undefined {
    return personOf(this.session.account?.api.userId);
  }

  restart() {
    this.handset.world.ledger.note('restart', this.name);
    this.kill();
    this.start();
  }

  close() {
    this.handset.world.ledger.note('tab closed', this.name);
    this.kill();
    this.handset.tabs.splice(this.handset.tabs.indexOf(this), 1);
  }

  private kill() {
    const { dice, ledger } = this.handset.world;
    const { running } = this;
    running.isKilled = true;
    running.releaseLock?.();
    // The disk may finish an operation that the app never hears about.
    if (dice.chance(0.5)) running.diskSteps[0]?.();
    for (const edit of ledger.edits.slice(running.firstEdit)) {
      if (edit.tab === this.name) edit.excused = !edit.onDisk || edit.diskFailureReported;
    }
    // An edit that was confirmed but could not be noted as such is beyond a restore's reach.
    const isKept = (text: string) =>
      [...this.handset.disk.values.values()].some((value) => value.includes(text));
    for (const edit of ledger.edits) {
      if (edit.phone === this.handset.name && edit.everAccepted && ledger.counts['disk failure']) {
        edit.mayBeForgotten ||=
          !isKept(`"value":"${edit.write.value}"`) || edit.write.field === 'attendance';
      }
    }
  }

  private start() {
    const { handset } = this;
    const { dice, ledger } = handset.world;
    const launch: Launch = {
      diskSteps: [],
      events: [],
      timers: new Set(),
      firstEdit: ledger.edits.length,
      isKilled: false,
    };
    this.running = launch;
    const gate: Gate = (operation, run) =>
      new Promise((resolve, reject) => {
        const step = () => {
          const readShare = handset.hadTabs ? 0 : 0.2;
          const fails = dice.chance(handset.diskFaultRate * (operation === 'read' ? readShare : 1));
          if (fails) ledger.note('disk failure', `${this.name} ${operation}`);
          const tell = fails ? reject.bind(null, new Error('Disk')) : resolve.bind(null, run());
          if (!launch.isKilled) tell();
        };
        // A browser's storage answers at once. It may be full, but can always be read.
        if (handset.hadTabs) step();
        else launch.diskSteps.push(step);
      });
    this.session = handset.launch({
      gate,
      send: this.sender(launch),
      onChange: (key, text) => {
        for (const { running, session } of handset.tabs.filter((tab) => tab !== this)) {
          running.events.push(() => session.followOtherTab(key, text));
        }
      },
      schedule: (task) => {
        const timer = () => (launch.timers.delete(timer), task());
        launch.timers.add(timer);
        return () => launch.timers.delete(timer);
      },
      alone: (work) => this.alone(launch, work),
    });
    this.busy = true;
    const { session } = this;
    // A launch that cannot read the disk shows an error, from which the user tries again.
    const resume = (): Promise<unknown> => session.resume().then(() => (this.busy = false), resume);
    void resume();
  }

  private alone(launch: Launch, work: () => Promise<void>): Promise<void> {
    return new Promise((resolve) => {
      const hold = (release: () => void) => {
        if (launch.isKilled) return release();
        launch.releaseLock = release;
        const done = work();
        resolve(done);
        void succeeds(done).then(release);
      };
      this.handset.lock = this.handset.lock.then(() => new Promise<void>(hold));
    });
  }

  private sender(launch: Launch): Send {
    const { handset } = this;
    const { church, network } = handset.world;
    const send = network.sender(() => handset.hasSignal);
    const whileAlive = () => (launch.isKilled ? new Promise(() => undefined) : undefined);
    return async (request) => {
      const [sentAt, clockChanges] = [church.clock.now, handset.clockChanges];
      const reply = await send(request).finally(whileAlive);
      const isPrompt = church.clock.now - sentAt < CLOCK_TOLERANCE_MS / 2;
      if (clockChanges !== handset.clockChanges) handset.knowsTime = false;
      else if (isPrompt && SERVER_TIME_HEADER in reply.headers) handset.knowsTime = true;
      return reply;
    };
  }
}
