import type { Membership } from '@ministry-records/core';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { lockSubject } from '../db/functions/access';
import { churches, classes, departments, invites, memberships } from '../db/tables';
import { memberDetails, pinStates } from '../db/views/members';
import { beginAttempt, countFailure, joiningThrottle, unlessRefused } from './attempts';
import { evaluate, bypassingRowSecurity, type CallerContext } from './caller';
import { firstOrRefuse, Refusal } from './refusal';
import type { BodyOf } from './requests';
import { keyedHash } from './secrets';
import { timeOf } from './time';
import { readTicket } from './tokens';

type Seat = Omit<typeof memberships.$inferInsert, 'userId' | 'joinedAt'>;

async function ownMembership(
  { userId }: CallerContext,
  tx: Transaction,
  departmentId: string,
): Promise<Membership[]> {
  const rows = await tx
    .select({ membership: sql<Membership>`membership_json(${memberDetails})` })
    .from(memberDetails)
    .where(and(eq(memberDetails.userId, userId), eq(memberDetails.departmentId, departmentId)));
  return rows.map((row) => row.membership);
}

async function takeSeat(context: CallerContext, tx: Transaction, seat: Seat): Promise<Membership> {
  const joined = { ...seat, joinedAt: timeOf(context) };
  await tx
    .insert(memberships)
    .values({ ...joined, userId: context.userId })
    .onConflictDoUpdate({ target: [memberships.userId, memberships.departmentId], set: joined });
  return firstOrRefuse(await ownMembership(context, tx, seat.departmentId));
}

/** Holds the department's other membership changes back until this transaction ends. */
async function admitsMembers(tx: Transaction, departmentId: string): Promise<boolean> {
  await evaluate(tx, lockSubject({ subject: departmentId }));
  const open = await tx
    .select({ id: departments.id })
    .from(departments)
    .innerJoin(churches, eq(churches.id, departments.churchId))
    .where(
      and(
        eq(departments.id, departmentId),
        eq(departments.archived, false),
        eq(churches.active, true),
      ),
    );
  return open.length > 0;
}

export async function join(
  context: CallerContext,
  { joinTicket, classId }: BodyOf<'join'>,
): Promise<Membership> {
  const { departmentId, pinIssueId } = await readTicket(context, joinTicket);
  return bypassingRowSecurity(context, async (tx) => {
    if (!(await admitsMembers(tx, departmentId))) throw new Refusal('no_access');
    const chosen = classId
      ? firstOrRefuse(
          await tx
            .select({ archived: classes.archived })
            .from(classes)
            .where(and(eq(classes.id, classId), eq(classes.departmentId, departmentId))),
        )
      : undefined;

    const [existing] = await ownMembership(context, tx, departmentId);
    if (existing) return existing;

    const pin = firstOrRefuse(
      await tx
        .select()
        .from(pinStates)
        .where(and(eq(pinStates.departmentId, departmentId), eq(pinStates.issueId, pinIssueId))),
      'pin_changed',
    );
    if (chosen?.archived) throw new Refusal('class_archived');
    return takeSeat(context, tx, {
      departmentId,
      chosenClassId: classId,
      role: 'teacher',
      status: pin.guard ? 'pending' : 'active',
    });
  });
}

async function startDepartment(tx: Transaction, churchId: string, name?: string): Promise<string> {
  if (!name) throw new Refusal('department_name_required');
  return firstOrRefuse(await tx.insert(departments).values({ churchId, name }).returning()).id;
}

async function spendInvite(
  context: CallerContext,
  tx: Transaction,
  { code, departmentName }: BodyOf<'redeemInvite'>,
): Promise<Membership | undefined> {
  const matchesCode = eq(invites.codeHash, keyedHash(context, 'invite', code));
  const [invite] = await tx
    .select({
      churchId: invites.churchId,
      departmentId: invites.departmentId,
      usedBy: invites.usedBy,
    })
    .from(invites)
    .innerJoin(churches, eq(churches.id, invites.churchId))
    .where(and(matchesCode, gt(invites.expiresAt, timeOf(context)), eq(churches.active, true)))
    .for('update', { of: invites });
  if (!invite) return undefined;

  // After a lost reply, the holder is told again what she already has.
  if (invite.usedBy === context.userId && invite.departmentId) {
    const held = await ownMembership(context, tx, invite.departmentId);
    return held.find(({ role }) => role === 'minister');
  }
  if (invite.usedBy) return undefined;

  const departmentId =
    invite.departmentId ?? (await startDepartment(tx, invite.churchId, departmentName));
  if (!(await admitsMembers(tx, departmentId))) return undefined;
  await tx.update(invites).set({ usedBy: context.userId, departmentId }).where(matchesCode);
  return takeSeat(context, tx, {
    departmentId,
    chosenClassId: null,
    role: 'minister',
    status: 'active',
  });
}

export async function redeemInvite(
  context: CallerContext,
  body: BodyOf<'redeemInvite'>,
): Promise<Membership> {
  const throttle = joiningThrottle(context);
  const outcome = await bypassingRowSecurity(context, async (tx) => {
    await beginAttempt(context, tx, throttle);
    const membership = await spendInvite(context, tx, body);
    return membership ?? countFailure(context, tx, throttle, 'invite_not_recognised');
  });
  return unlessRefused(outcome);
}
