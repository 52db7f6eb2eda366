import { rosterInWeek } from '../../mobile/services/records/read/rosters';
import type { Account } from '../../mobile/services/session/account';
import type { Device } from '../../mobile/services/session/device';
import { Session } from '../../mobile/services/session/session';
import { MemoryDisk, type Gate, type Watcher } from '../../mobile/test/unit/support/memory-storage';
import { THIS_WEEK, type Church } from './church';
import { connect, type Send } from './wire';

/** How one launch of the app meets the world. */
export interface Surroundings extends Pick<Device, 'schedule'>, Partial<Pick<Device, 'alone'>> {
  send: Send;
  gate?: Gate;
  onChange?: Watcher;
}

/** What lasts between launches, and what a browser's tabs share: the disk and the clock. */
export class Phone {
  readonly disk = new MemoryDisk();
  clockErrorMs = 0;
  private readonly clockOffset = { ms: 0 };
  private idsIssued = 0;

  constructor(
    readonly name: string,
    protected readonly church: Church,
  ) {}

  launch({ send, gate, onChange, schedule, alone = (work) => work() }: Surroundings): Session {
    const phoneNow = () => this.church.clock.now + this.clockErrorMs;
    return new Session({
      ...connect(this.name, send, phoneNow, this.clockOffset),
      storage: this.disk.storage(gate, onChange),
      vault: this.disk.vault(gate, onChange),
      schedule,
      alone,
      canAsk: () => true,
      newId: () => `id-${String((this.idsIssued += 1)).padStart(8, '0')}`,
    });
  }
}

/** The roster that the screen would show without a request. */
export function shownRoster({ store }: Account, church: Church, weekKey = THIS_WEEK) {
  const found = store.rosters.find(church.classId, weekKey);
  return found && rosterInWeek(found, weekKey);
}
