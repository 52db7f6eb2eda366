import assert from 'node:assert/strict';
import type { Attendance, Roster, RosterStudent } from '@ministry-records/core';
import type { Account } from '../../mobile/services/account';
import type { Session } from '../../mobile/services/session';
import { settle } from '../../mobile/test/unit/support/memory-storage';
import type { Person } from './church';
import { fetchRoster, Phone, placeOf } from './phone';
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
    this.session?.account?.courier.stop();
    this.session = this.launch({
      send: (request) => this.network(request),
      // A pause lasts until `sync` cuts it short.
      schedule: () => () => undefined,
    });
    await this.session.resume();
    await settle();
  }

  async signIn(person: Person): Promise<Roster | undefined> {
    if (!this.session) await this.restart();
    await this.session.signIn(await this.church.tokensFor(person));
    return fetchRoster(this.account, this.church).catch(() => undefined);
  }

  async mark(roster: Roster, student: RosterStudent, value: Attendance): Promise<void> {
    assert(await this.account.records.mark(placeOf(roster, student), student.record, value));
  }

  async writeMemo(roster: Roster, student: RosterStudent, text: string): Promise<void> {
    const { records, drafts } = this.account;
    const place = placeOf(roster, student);
    await records.type(place, student.record, records.view(place, student.record), text);
    assert.equal(await drafts.queue(place), 'stored');
  }

  /** The signal is back. Resolves once nothing is left to send. */
  async sync(): Promise<void> {
    this.network = this.church.send;
    const { outbox, courier } = this.account;
    await this.account.rereadMe();
    await new Promise<void>((resolve) => {
      const check = () => outbox.sendable().next().done && (stop(), resolve());
      const stop = outbox.subscribe(check);
      courier.hurry();
      check();
    });
  }
}
