import type { Roster, RosterStudent, WeekKey } from '@ministry-records/core';
import type { Account } from '../../mobile/services/account';
import { offlineKeys } from '../../mobile/services/cache/cache-keys';
import { deriveRoster } from '../../mobile/services/cache/cached-weeks';
import type { Schedule } from '../../mobile/services/records/courier';
import type { RecordPlace } from '../../mobile/services/records/record-write';
import { Session } from '../../mobile/services/session';
import { MemoryDisk, type Gate } from '../../mobile/test/unit/support/memory-storage';
import { THIS_WEEK, type Church } from './church';
import { connect, type Send } from './wire';

/** How one launch of the app meets the world. */
export interface Surroundings {
  send: Send;
  gate?: Gate;
  schedule: Schedule;
}

/** What lasts between launches: the disk, the clock and its correction. */
export class Phone {
  readonly disk = new MemoryDisk();
  clockErrorMs = 0;
  private readonly clockOffset = { ms: 0 };
  private idsIssued = 0;

  constructor(
    readonly name: string,
    protected readonly church: Church,
  ) {}

  launch({ send, gate, schedule }: Surroundings): Session {
    const phoneNow = () => this.church.clock.now + this.clockErrorMs;
    return new Session({
      ...connect(this.name, send, phoneNow, this.clockOffset),
      storage: this.disk.storage(gate),
      vault: this.disk.vault(gate),
      schedule,
      newId: () => `write-${(this.idsIssued += 1)}`,
    });
  }
}

const rosterKey = ({ departmentId, classId }: Church, weekKey: WeekKey) =>
  offlineKeys.roster(departmentId, weekKey, classId);

export function fetchRoster(account: Account, church: Church, weekKey = THIS_WEEK) {
  return account.queries.fetchQuery({
    queryKey: rosterKey(church, weekKey),
    queryFn: () => account.api.call('getRoster', { params: { id: church.classId, weekKey } }),
    staleTime: 0,
  });
}

/** The roster that the screen would show without a request. */
export function shownRoster({ queries }: Account, church: Church, weekKey = THIS_WEEK) {
  return (
    queries.getQueryData<Roster>(rosterKey(church, weekKey)) ??
    deriveRoster(queries, church.departmentId, weekKey, church.classId)
  );
}

export function placeOf(roster: Roster, student: RosterStudent): RecordPlace {
  const { departmentId, classId, weekKey } = roster;
  return { departmentId, classId, weekKey, studentId: student.id, studentName: student.name };
}
