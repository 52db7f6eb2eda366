import { addWeeks, LIMITS, type StaffChange, type WeekKey } from '@ministry-records/core';
import { and, eq, inArray, isNull, notInArray, type SQL } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { classStaff, staffTerms } from '../db/tables';
import { memberDetails } from '../db/views';
import { badInput, holdToLimit } from './refusal';

type TermWeeks = { firstWeek: WeekKey } | { lastWeek: WeekKey };

/** Touches only the rows that differ, since each removal is kept as the end of an assignment. */
export async function setStaff(
  tx: Transaction,
  post: { classId: string; departmentId: string; duty: StaffChange['duty'] },
  wantedIds: string[],
  fromWeek: WeekKey | undefined,
): Promise<void> {
  holdToLimit(wantedIds.length, LIMITS.staffPerClass, 'people for each duty in a class');
  const members = await tx
    .select({ userId: memberDetails.userId })
    .from(memberDetails)
    .where(
      and(
        eq(memberDetails.departmentId, post.departmentId),
        eq(memberDetails.status, 'active'),
        inArray(memberDetails.userId, wantedIds),
      ),
    );
  if (members.length !== wantedIds.length) {
    throw badInput(`${post.duty}UserIds: must all be approved members of the department`);
  }
  const ofPost = (table: typeof classStaff | typeof staffTerms): SQL | undefined =>
    and(eq(table.classId, post.classId), eq(table.duty, post.duty));
  const isOpenTerm = and(ofPost(staffTerms), isNull(staffTerms.endedAt));
  const dateTerms = (weeks: TermWeeks, whose: SQL): Promise<unknown> =>
    tx.update(staffTerms).set(weeks).where(and(isOpenTerm, whose));
  if (fromWeek)
    await dateTerms({ lastWeek: addWeeks(fromWeek, -1) }, notInArray(staffTerms.userId, wantedIds));
  const isUnwanted = and(ofPost(classStaff), notInArray(classStaff.userId, wantedIds));
  await tx.delete(classStaff).where(isUnwanted);
  if (members.length === 0) return;
  const rows = members.map((member) => ({ ...post, ...member }));
  const added = await tx.insert(classStaff).values(rows).onConflictDoNothing().returning();
  const addedIds = added.map(({ userId }) => userId);
  if (fromWeek) await dateTerms({ firstWeek: fromWeek }, inArray(staffTerms.userId, addedIds));
}
