import { randomBytes, randomUUID } from 'node:crypto';
import { byName, type Named, type ReplyOf } from '@ministry-records/core';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Transaction } from '../db/database';
import { churches, departmentPins, departments, memberships } from '../db/tables';
import { tryToJoin } from './attempts';
import { bypassingRowSecurity, evaluate, type CallerContext } from './caller';
import { classesOnOffer } from './memberships';
import { firstOrRefuse, Refusal } from './refusal';
import type { Service } from './requests';
import { invitationKeyOf, keyedHash, randomPin } from './secrets';
import { timeOf } from './time';
import { issueTicket } from './tokens';

interface PinHolder extends Named {
  archived: boolean;
  pin: typeof departmentPins.$inferSelect | null;
}

function departmentsOf(tx: Transaction, churchId: string): Promise<PinHolder[]> {
  const { id, name, archived } = departments;
  return tx
    .select({ id, name, archived, pin: departmentPins })
    .from(departments)
    .leftJoin(departmentPins, eq(departmentPins.departmentId, id))
    .where(eq(departments.churchId, churchId));
}

function holderOf(context: Context, holders: PinHolder[], digits: string): PinHolder | undefined {
  return holders.find(
    ({ pin }) => pin?.hash === keyedHash(context, 'pin', `${pin?.salt}${digits}`),
  );
}

const nameOnly = ({ id, name }: Named): Named => ({ id, name });

/** The department that an invitation's key names, unless its PIN has changed since. */
function invitedTo(context: Context, holders: PinHolder[], key = ''): PinHolder | undefined {
  // Hashes are compared, so that the time taken says nothing about the key.
  const blind = (text: string): string => keyedHash(context, 'pin', text);
  const given = blind(key);
  return holders.find(
    ({ pin }) => key && pin && blind(invitationKeyOf(context, pin.issueId)) === given,
  );
}

export async function departmentOfKey(
  context: Context,
  tx: Transaction,
  churchId: string,
  key?: string,
): Promise<Named | undefined> {
  const invited = invitedTo(context, await departmentsOf(tx, churchId), key);
  return invited && nameOnly(invited);
}

async function countWrongPin(tx: Transaction, church: Named, invited?: Named): Promise<void> {
  await (invited
    ? tx
        .update(departmentPins)
        .set({ wrongPinsWithKey: sql`${departmentPins.wrongPinsWithKey} + 1` })
        .where(eq(departmentPins.departmentId, invited.id))
    : tx
        .update(churches)
        .set({ wrongPinCount: sql`${churches.wrongPinCount} + 1` })
        .where(eq(churches.id, church.id)));
}

/** Locks the church's row, so that its wrong PINs are counted in the order they were tried. */
async function churchOfPin(tx: Transaction, churchId?: string): Promise<Named | undefined> {
  const candidates = await tx
    .select({ id: churches.id, name: churches.name })
    .from(churches)
    .where(and(eq(churches.active, true), churchId ? eq(churches.id, churchId) : undefined))
    .orderBy(churches.id)
    .limit(2)
    .for('no key update');
  if (candidates.length > 1) throw new Refusal('church_required');
  return candidates[0];
}

export const verifyPin: Service<'verifyPin'> = async (context, { body }) => {
  const { pin, churchId, invitationKey } = body;
  const { ticket, ...offer } = await tryToJoin(context, 'pin_not_recognised', async (tx) => {
    const church = await churchOfPin(tx, churchId);
    if (!church) return null;

    const all = await departmentsOf(tx, church.id);
    const invited = invitedTo(context, all, invitationKey);
    // A try with a key is not counted against the other departments, so it must not open them.
    const department = holderOf(context, invited ? [invited] : all, pin);
    if (!department?.pin) return countWrongPin(tx, church, invited).then(() => null);
    if (department.archived) throw new Refusal('department_archived');
    // Someone who is already waiting now knows this PIN too.
    await tx
      .update(memberships)
      .set({ pinIssueId: department.pin.issueId })
      .where(
        and(
          eq(memberships.userId, context.userId),
          eq(memberships.departmentId, department.id),
          eq(memberships.status, 'pending'),
        ),
      );
    return {
      ticket: {
        departmentId: department.id,
        pinIssueId: department.pin.issueId,
        hasKey: !!invited,
      },
      church,
      department: nameOnly(department),
      departments: all
        .filter(({ archived }) => !archived)
        .map(nameOnly)
        .sort(byName),
      classes: await classesOnOffer(tx, department.id),
    };
  });

  return { ...offer, joinTicket: await issueTicket(context, ticket) };
};

/** Draws until the PIN differs from every one in the church, the department's own included. */
export function issuePin(
  context: CallerContext,
  departmentId: string,
  draw: () => string = randomPin,
): Promise<ReplyOf<'regeneratePin'>> {
  return bypassingRowSecurity(context, async (tx) => {
    await evaluate(tx, 'lock_as_minister', { department: departmentId });
    const church = firstOrRefuse(
      await tx
        .select({ id: churches.id, wrongPinCount: churches.wrongPinCount })
        .from(churches)
        .innerJoin(departments, eq(departments.churchId, churches.id))
        .where(eq(departments.id, departmentId))
        .for('no key update', { of: churches }),
    );
    const holders = await departmentsOf(tx, church.id);
    let pin = draw();
    while (holderOf(context, holders, pin)) pin = draw();

    const salt = randomBytes(16).toString('base64url');
    const issue = {
      issueId: randomUUID(),
      salt,
      hash: keyedHash(context, 'pin', `${salt}${pin}`),
      issuedAt: timeOf(context),
      wrongPinCountAtIssue: church.wrongPinCount,
      wrongPinsWithKey: 0,
      memberRemoved: false,
      isPublic: false,
    };
    await tx
      .insert(departmentPins)
      .values({ departmentId, ...issue })
      .onConflictDoUpdate({ target: departmentPins.departmentId, set: issue });
    return { pin, invitationKey: invitationKeyOf(context, issue.issueId) };
  });
}

export const regeneratePin: Service<'regeneratePin'> = (context, { params }) =>
  issuePin(context, params.id);
