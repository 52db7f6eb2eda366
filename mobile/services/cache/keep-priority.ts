import { addWeeks, weekKeyAt, type Membership } from '@ministry-records/core';
import type { QueryKey } from '@tanstack/react-query';
import { parseKey } from './cache-keys';

export const PRIORITY = { older: 0, department: 1, ownWork: 2, account: 3 };

/** When the disk cache is full, what is worth least goes first. */
export function keepPriority(key: QueryKey, memberships: Membership[], now: number): number {
  const { departmentId, kind, weekKey, subjectId } = parseKey(key);
  if (!departmentId) return PRIORITY.account;
  const held = memberships.find((membership) => membership.departmentId === departmentId);
  if (!held || kind === 'timeline' || weekKey < addWeeks(weekKeyAt(now, held.timezone), -1))
    return PRIORITY.older;
  return kind === 'roster' && subjectId !== held.classId ? PRIORITY.department : PRIORITY.ownWork;
}
