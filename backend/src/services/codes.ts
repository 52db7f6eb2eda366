import { MEMBER_LIMITS } from '@ministry-records/core';
import { and, eq, gt, isNotNull, isNull } from 'drizzle-orm';
import type { Context } from '../context';
import type { Transaction } from '../db/database';
import { lockAsMinister } from '../db/functions/access';
import { mayResetPassword } from '../db/functions/members';
import { departments, invites, passwordResets } from '../db/tables';
import { memberDetails } from '../db/views/members';
import { bypassingRowSecurity, evaluate, type CallerContext } from './caller';
import { firstOrRefuse, Refusal } from './refusal';
import { keyedHash, randomCode } from './secrets';
import { DAY, timeOf } from './time';

const INVITE_LIFETIME = 7 * DAY;
const RESET_LIFETIME = DAY;

export async function storeInvite(
  context: Context,
  tx: Transaction,
  invite: { churchId: string; departmentId?: string; issuedBy?: string },
): Promise<string> {
  const code = randomCode();
  await tx.insert(invites).values({
    ...invite,
    codeHash: keyedHash(context, 'invite', code),
    expiresAt: timeOf(context, INVITE_LIFETIME),
  });
  return code;
}

/** The new code replaces any earlier one. The operator's has no `issuedBy`. */
export async function storeResetCode(
  context: Context,
  tx: Transaction,
  userId: string,
  issuedBy: string | null = null,
): Promise<string> {
  const code = randomCode();
  const reset = {
    codeHash: keyedHash(context, 'reset', code),
    expiresAt: timeOf(context, RESET_LIFETIME),
    issuedBy,
  };
  await tx
    .insert(passwordResets)
    .values({ userId, ...reset })
    .onConflictDoUpdate({ target: passwordResets.userId, set: reset });
  return code;
}

export function inviteMinister(context: CallerContext, departmentId: string): Promise<string> {
  return bypassingRowSecurity(context, async (tx) => {
    await evaluate(tx, lockAsMinister({ department: departmentId }));
    const isOpen = and(
      eq(invites.departmentId, departmentId),
      isNotNull(invites.issuedBy),
      isNull(invites.usedBy),
      gt(invites.expiresAt, timeOf(context)),
    );
    if ((await tx.$count(invites, isOpen)) >= MEMBER_LIMITS.openInvites) {
      throw new Refusal('limit_reached');
    }
    const { churchId } = firstOrRefuse(
      await tx.select().from(departments).where(eq(departments.id, departmentId)),
    );
    return storeInvite(context, tx, { churchId, departmentId, issuedBy: context.userId });
  });
}

export function makeResetCode(context: CallerContext, membershipId: string): Promise<string> {
  const minister = context.userId;
  return bypassingRowSecurity(context, async (tx) => {
    const { userId, departmentId } = firstOrRefuse(
      await tx.select().from(memberDetails).where(eq(memberDetails.id, membershipId)),
    );
    await evaluate(tx, lockAsMinister({ department: departmentId }));
    if (!(await evaluate(tx, mayResetPassword({ minister, person: userId })))) {
      throw new Refusal('operator_only');
    }
    return storeResetCode(context, tx, userId, minister);
  });
}
