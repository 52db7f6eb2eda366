import {
  BLANK_RECORD,
  type Me,
  type RecordState,
  type Roster,
  type Tokens,
} from '@ministry-records/core';
import type { Schedule } from '@/services/records/sync/sender';
import type { MemoWrite, RecordTarget } from '@/services/records/write/record-write';
import { UnsentWork } from '@/services/records/write/unsent-work';
import type { Gate, MemoryDisk } from './memory-storage';

export const WEEK = '2027-01-10';
export const NOW = Date.parse('2027-01-10T01:00:00Z');

export const at = (second: number) => new Date(NOW + second * 1000).toISOString();

export const target = (studentId: string): RecordTarget => ({
  departmentId: 'primary',
  classId: 'lambs',
  studentId,
  studentName: `Name of ${studentId}`,
  weekKey: WEEK,
});

export const memo = (studentId: string, value: string, second = 0): MemoWrite => ({
  ...target(studentId),
  field: 'memo',
  value,
  updatedAt: at(second),
  seenMemoUpdatedAt: null,
});

export const roster = (weekKey: string, record: Partial<RecordState> = {}): Roster => ({
  classId: 'lambs',
  className: 'Lambs',
  departmentId: 'primary',
  weekKey,
  ...{ canEdit: true, duty: 'teacher', dutyThen: 'teacher', teachers: [], beginsOn: null },
  students: [
    {
      ...{ id: 'minjun', name: '민준', nameTag: '', birthYear: 2019, guardianNote: '' },
      ...{ earlierMemo: null, earlierRecord: null, earlierMarks: [], away: null },
      record: { ...BLANK_RECORD, ...record },
      lastWeek: BLANK_RECORD,
    },
  ],
});

export const ME: Me = {
  ...{ id: 'hana', email: 'hana@example.com', displayName: 'Hana' },
  ...{
    locale: 'ko',
    remindersOn: true,
    localeChosen: true,
    lostMemberships: [],
    closedMemberships: [],
  },
  memberships: [
    {
      ...{ id: 'seat', userId: 'hana', role: 'teacher', status: 'active', joinedAt: at(0) },
      ...{ churchId: 'church', churchName: 'Church', timezone: 'Asia/Seoul' },
      ...{ departmentId: 'primary', departmentName: 'Primary', departmentArchived: false },
      ...{ classId: 'lambs', className: 'Lambs' },
    },
  ],
};

export function tokensOf(sub: string, refreshToken: string, expiresAt = NOW + 900_000): Tokens {
  const claims = Buffer.from(JSON.stringify({ sub, exp: expiresAt / 1000 })).toString('base64url');
  return { accessToken: `header.${claims}.${refreshToken}`, refreshToken };
}

/** A launch of the app, as far as Hana's outbox and drafts. */
export async function launchWork(disk: MemoryDisk, gate?: Gate) {
  const work = new UnsentWork(disk.storage(gate), 'hana', () => crypto.randomUUID());
  await work.load();
  work.outbox.setDepartments(['primary']);
  const waiting = () => [...work.outbox.sendable()].map(({ write }) => write.value);
  return Object.assign(work, { waiting });
}

/** Timers that fire only when a test says. */
export class Timers {
  readonly pauses: number[] = [];
  readonly pending = new Set<() => void>();

  readonly schedule: Schedule = (task, pauseMs) => {
    this.pauses.push(pauseMs);
    this.pending.add(task);
    return () => this.pending.delete(task);
  };

  fire() {
    for (const task of [...this.pending]) task();
  }
}
