import assert from 'node:assert/strict';
import type { Attendance } from '@ministry-records/core';
import { QueryObserver } from '@tanstack/react-query';
import { recordKeys } from '@/services/cache/cache-keys';
import type { StudentOnRoster } from '../../mobile/services/records/read/rosters';
import { MemoSession } from '../../mobile/services/records/write/memo-session';
import { targetOf, type RosterHeading } from '../../mobile/services/records/write/record-editor';
import type { Account } from '../../mobile/services/session/account';
import type { Session } from '../../mobile/services/session/session';
import { settle } from '../../mobile/test/unit/support/memory-storage';
import { THIS_WEEK, type Person } from './church';
import { Phone } from './phone';
import type { Send } from './wire';

export const NO_SIGNAL: Send = () => Promise.reject(new Error('No signal'));

/** A phone whose disk and requests take effect at once, for scripted cases and benchmarks. */
export class DirectPhone extends Phone {
  /** Replace it to cut the signal or to tamper with replies. */
  network: Send = this.church.send;
  session!: Session;

  get account(): Account {
    assert(this.session.account, 'Nobody is signed in');
    return this.session.account;
  }

  async restart(): Promise<void> {
    this.session?.account?.api.end();
    this.session = this.launch({
      send: (request) => this.network(request),
      // A pause lasts until `sync` cuts it short.
      schedule: () => () => undefined,
    });
    await this.session.resume();
    await this.session.account?.poller.poll();
    await settle();
  }

  async signIn(person: Person): Promise<void> {
    if (!this.session) await this.restart();
    await this.session.signIn(await this.church.tokensFor(person));
    await this.read();
  }

  async read(weekKey = THIS_WEEK): Promise<void> {
    await this.account.sync.readRoster(this.church.classId, weekKey);
    await this.account.cache.settled;
  }

  /** As a screen does, which is read again only when the app decides to. */
  showRoster(): void {
    const { departmentId, classId } = this.church;
    const { queries, sync } = this.account;
    const queryKey = recordKeys.roster(departmentId, THIS_WEEK, classId);
    new QueryObserver(queries, {
      queryKey,
      queryFn: () => sync.readRoster(classId, THIS_WEEK),
      meta: { topic: 'rosters' },
    }).subscribe(() => undefined);
  }

  async mark(roster: RosterHeading, student: StudentOnRoster, value: Attendance): Promise<void> {
    assert(await this.account.editor.mark(targetOf(roster, student), value));
  }

  openField(roster: RosterHeading, student: StudentOnRoster): MemoSession {
    return new MemoSession(this.account.editor, targetOf(roster, student), () => undefined);
  }

  async writeMemo(roster: RosterHeading, student: StudentOnRoster, text: string): Promise<void> {
    const field = this.openField(roster, student);
    field.focus();
    await field.type(text);
    assert(await field.blur());
  }

  /** The signal is back. Resolves once nothing is left to send. */
  async sync(network = this.church.send): Promise<void> {
    this.network = network;
    await Promise.all([this.account.rereadMe(), this.account.poller.poll()]);
    await this.drain();
  }

  async drain(): Promise<void> {
    await this.account.sender.sendEverything();
    await settle();
  }
}
