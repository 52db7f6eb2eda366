import { addWeeks, weekKeyAt, type Membership } from '@ministry-records/core';
import type { QueryKey } from '@tanstack/react-query';
import { departmentOfKey, ME_KEY, offlineKeys } from './cache-keys';

const PRIORITY = { older: 0, department: 1, ownWork: 2, account: 3 };

/** When the disk cache is full, what is worth least goes first. Undefined means never kept. */
export type PriorityOf = (key: QueryKey) => number | undefined;

export function keepPriority(openMemberships: Membership[], now: number): PriorityOf {
  const departments = new Map(
    openMemberships.map(({ departmentId, classId, timezone }) => [
      departmentId,
      { ownClassId: classId, lastWeek: addWeeks(weekKeyAt(now, timezone), -1) },
    ]),
  );
  return (key) => {
    if (key[0] === ME_KEY[0]) return PRIORITY.account;
    const [, , kind, weekKey, subjectId] = key as string[];
    const department = departments.get(departmentOfKey(key) ?? '');
    if (!department || !kind || !weekKey || !(kind in offlineKeys)) return undefined;
    if (kind === 'timeline' || weekKey < department.lastWeek) return PRIORITY.older;
    const isAnotherClass = kind === 'roster' && subjectId !== department.ownClassId;
    return isAnotherClass ? PRIORITY.department : PRIORITY.ownWork;
  };
}
