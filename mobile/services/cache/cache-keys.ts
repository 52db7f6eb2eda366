import type { WeekKey } from '@ministry-records/core';
import type { QueryKey } from '@tanstack/react-query';

export const ME_KEY = ['me'] as const;

/** Every query about a department starts with this, so that losing the department wipes it. */
export function departmentKey(departmentId: string, ...rest: unknown[]): QueryKey {
  return ['department', departmentId, ...rest];
}

export function departmentOfKey(key: QueryKey): string | undefined {
  return key[0] === 'department' ? String(key[1]) : undefined;
}

/** The queries that are also kept on the phone's disk. */
export const offlineKeys = {
  overview: (departmentId: string, weekKey: WeekKey) =>
    departmentKey(departmentId, 'overview', weekKey),
  roster: (departmentId: string, weekKey: WeekKey, classId: string) =>
    departmentKey(departmentId, 'roster', weekKey, classId),
  confirmed: (departmentId: string, weekKey: WeekKey, studentId: string) =>
    departmentKey(departmentId, 'confirmed', weekKey, studentId),
  timeline: (departmentId: string, studentId: string) =>
    departmentKey(departmentId, 'timeline', studentId),
} satisfies Record<string, (...parts: string[]) => QueryKey>;
