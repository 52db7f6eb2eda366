import { LIMITS } from '@ministry-records/core';
import { and, eq, gt, isNotNull, isNull } from 'drizzle-orm';
import type { Context } from '../context';
import type { Transaction } from '../db/database';
import { departments, invites, passwordResets } from '../db/tables';
import { memberDetails } from '../db/views';
import { bypassingRowSecurity, evaluate } from './caller';
import { firstOrRefuse, holdToLimit, Refusal } from './refusal';
import type { Service } from './requests';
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

export const inviteMinister: Service<'inviteMinister'> = (context, { params }) =>
  bypassingRowSecurity(context, async (tx) => {
    const departmentId = await evaluate(tx, 'lock_as_minister', { department: params.id });
    const isOpen = and(
      eq(invites.departmentId, departmentId),
      isNotNull(invites.issuedBy),
      isNull(invites.usedBy),
      gt(invites.expiresAt, timeOf(context)),
    );
    holdToLimit((await tx.$count(invites, isOpen)) + 1, LIMITS.openInvites, 'unused invites');
    const { churchId } = firstOrRefuse(
      await tx.select().from(departments).where(eq(departments.id, departmentId)),
    );
    const invite = { churchId, departmentId, issuedBy: context.userId };
    return { inviteCode: await storeInvite(context, tx, invite) };
  });

export const makeResetCode: Service<'makeResetCode'> = (context, { params }) => {
  const minister = context.userId;
  return bypassingRowSecurity(context, async (tx) => {
    const { userId, departmentId } = firstOrRefuse(
      await tx.select().from(memberDetails).where(eq(memberDetails.id, params.id)),
    );
    await evaluate(tx, 'lock_as_minister', { department: departmentId });
    if (!(await evaluate(tx, 'may_reset_password', { minister, person: userId }))) {
      throw new Refusal('operator_only');
    }
    return { code: await storeResetCode(context, tx, userId, minister) };
  });
};
