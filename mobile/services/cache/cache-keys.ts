import type { WeekKey } from '@ministry-records/core';
import type { QueryKey } from '@tanstack/react-query';

export const ME_KEY = ['me'] as const;
/** Her own texts that lost to a colleague's, and the ids of those that she has been told about. */
export const LOST_MEMOS_KEY = ['lostMemos'] as const;
export const TOLD_MEMOS_KEY = ['toldMemos'] as const;

/** Every query about a department starts with this, so that losing the department wipes it. */
export function departmentKey(departmentId: string, ...rest: unknown[]): QueryKey {
  return ['department', departmentId, ...rest];
}

export const recordKeys = {
  rosters: (departmentId: string, weekKey: WeekKey) =>
    departmentKey(departmentId, 'rosters', weekKey),
  roster: (departmentId: string, weekKey: WeekKey, classId: string) =>
    departmentKey(departmentId, 'roster', weekKey, classId),
  timeline: (departmentId: string, studentId: string) =>
    departmentKey(departmentId, 'timeline', studentId),
} satisfies Record<string, (...parts: string[]) => QueryKey>;

type KeyParts = Record<'departmentId' | 'kind' | 'weekKey' | 'subjectId', string>;

/** The parts that a key lacks are empty. */
export function parseKey(key: QueryKey): KeyParts {
  const [, departmentId = '', kind = '', ...rest] = key[0] === 'department' ? key.map(String) : [];
  const [weekKey = '', subjectId = ''] = kind === 'timeline' ? ['', ...rest] : rest;
  return { departmentId, kind, weekKey, subjectId };
}
