import type { WeekKey } from '@ministry-records/core';
import type { QueryKey } from '@tanstack/react-query';

export const ME_KEY = ['me'] as const;

/** Every query about a department starts with this, so that losing the department wipes it. */
export function departmentKey(departmentId: string, ...rest: unknown[]): QueryKey {
  return ['department', departmentId, ...rest];
}

/** After the kind come a week and a subject, either of which may be empty. */
export const recordKeys = {
  rosters: (departmentId: string, weekKey: WeekKey) =>
    departmentKey(departmentId, 'rosters', weekKey),
  roster: (departmentId: string, weekKey: WeekKey, classId: string) =>
    departmentKey(departmentId, 'roster', weekKey, classId),
  record: (departmentId: string, weekKey: WeekKey, studentId: string) =>
    departmentKey(departmentId, 'record', weekKey, studentId),
  timeline: (departmentId: string, before: WeekKey, studentId: string) =>
    departmentKey(departmentId, 'timeline', before, studentId),
} satisfies Record<string, (...parts: string[]) => QueryKey>;

type KeyParts = Record<'departmentId' | 'kind' | 'weekKey' | 'subjectId', string>;

/** The parts that a key lacks are empty. */
export function parseKey(key: QueryKey): KeyParts {
  const [, departmentId = '', kind = '', weekKey = '', subjectId = ''] =
    key[0] === 'department' ? key.map(String) : [];
  return { departmentId, kind, weekKey, subjectId };
}
