import { randomUUID } from 'node:crypto';
import { LIMITS, type Membership } from '@ministry-records/core';
import { and, eq, gt, isNull } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { churches, departments, invites } from '../db/tables';
import { tryToJoin } from './attempts';
import { bypassingRowSecurity, evaluate, type CallerContext } from './caller';
import { Refusal } from './refusal';
import type { Service } from './requests';
import { keyedHash } from './secrets';
import { timeOf } from './time';
import { readTicket } from './tokens';

type Invite = typeof invites.$inferSelect & { churchName: string };

export const join: Service<'join'> = async (context, { body: { joinTicket, classId } }) => {
  const { departmentId, pinIssueId, hasKey } = await readTicket(context, joinTicket);
  return bypassingRowSecurity(context, (tx) =>
    evaluate(tx, 'join_as_teacher', {
      department: departmentId,
      pin_issue: pinIssueId,
      has_key: hasKey,
      class: classId,
    }),
  );
};

/** Counts a wrong guess when the code names no live invite, or when `act` gives nothing for it. */
function withInvite<Result>(
  context: CallerContext,
  code: string,
  act: (tx: Transaction, invite: Invite) => Promise<Result | null>,
): Promise<Result> {
  return tryToJoin(context, 'invite_not_recognised', async (tx) => {
    const [found] = await tx
      .select({ invite: invites, churchName: churches.name })
      .from(invites)
      .innerJoin(churches, eq(churches.id, invites.churchId))
      .where(
        and(
          eq(invites.codeHash, keyedHash(context, 'invite', code)),
          gt(invites.expiresAt, timeOf(context)),
          eq(churches.active, true),
        ),
      );
    return found && act(tx, { ...found.invite, churchName: found.churchName });
  });
}

export const checkInvite: Service<'checkInvite'> = (context, { body: { code } }) =>
  withInvite(context, code, async (tx, { churchId, churchName, departmentId, usedBy }) => {
    if (usedBy) return null;
    const existing = departmentId
      ? []
      : await tx.select().from(departments).where(eq(departments.churchId, churchId));
    return {
      church: { id: churchId, name: churchName },
      departmentNames: existing.map(({ name }) => name).sort(),
    };
  });

async function becomeMinister(
  tx: Transaction,
  { churchId, departmentId }: Invite,
  newName: string | undefined,
): Promise<Membership | null> {
  if (departmentId) return evaluate(tx, 'join_as_minister', { department: departmentId });
  if (!newName) throw new Refusal('department_name_required');
  return evaluate(tx, 'start_department', {
    new_id: randomUUID(),
    church: churchId,
    new_name: newName,
    most: LIMITS.departmentsPerChurch,
  });
}

export const redeemInvite: Service<'redeemInvite'> = (context, { body }) =>
  withInvite(context, body.code, async (tx, invite) => {
    const { departmentId: department, usedBy, codeHash } = invite;
    // Its minister is told what she already has: her reply was lost, or she is trying out a code.
    const held = await evaluate(tx, 'own_membership', { department });
    if (held?.role === 'minister' && (usedBy ?? context.userId) === context.userId) return held;
    // The department is locked before the invite, as it is when the invite's maker is removed.
    if (department && !(await evaluate(tx, 'admits_members', { department }))) return null;
    const isUnused = and(eq(invites.codeHash, codeHash), isNull(invites.usedBy));
    if ((await tx.select().from(invites).where(isUnused).for('update')).length === 0) return null;

    const membership = await becomeMinister(tx, invite, body.departmentName);
    await tx
      .update(invites)
      .set({ usedBy: context.userId, departmentId: membership?.departmentId })
      .where(isUnused);
    return membership;
  });
