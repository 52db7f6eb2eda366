import { byName, emailField, idField, nameField } from '@ministry-records/core';
import { and, eq, sql } from 'drizzle-orm';
import type * as z from 'zod';
import type { Context } from '../context';
import type { Transaction } from '../db/database';
import { churches, departments, invites, passwordResets, users } from '../db/tables';
import { refusalFor } from './failures';
import { firstOrRefuse, Refusal } from './refusal';
import { keyedHash, randomCode } from './secrets';
import { DAY, timeOf } from './time';

const INVITE_LIFETIME = 7 * DAY;
const RESET_LIFETIME = DAY;

export interface ChurchListing {
  id: string;
  name: string;
  timezone: string;
  active: boolean;
  registeredAt: string;
  departments: { id: string; name: string; archived: boolean }[];
}

const mistake = (message: string): Refusal => new Refusal('invalid_input', { message });

function parse(field: z.ZodType<string>, label: string, typed: string): string {
  const { data, error } = field.safeParse(typed);
  if (error) throw mistake(`The ${label} ${error.issues[0]?.message}.`);
  return data;
}

const noSuch = (kind: string, id: string): Refusal =>
  mistake(`There is no ${kind} with the id "${id}".`);

function parseId(kind: string, typed: string): string {
  const { data } = idField.safeParse(typed.trim());
  if (!data) throw noSuch(kind, typed);
  return data;
}

/**
 * Weeks are worked out both here and in SQL, so both must know the zone. Offsets and abbreviations
 * are refused, because the two read them differently.
 */
async function knownTimeZone(tx: Transaction, typed: string): Promise<string> {
  const name = typed.trim();
  const unknown = mistake(`Unknown time zone "${name}". Use a name such as Asia/Seoul.`);
  if (!/^(utc|[a-z]+\/[\w/+-]+)$/i.test(name)) throw unknown;
  try {
    const { timeZone } = new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions();
    await tx.execute(sql`select now() at time zone ${name}`);
    // Intl mends the case, but it also swaps some names for older ones.
    return timeZone.toLowerCase() === name.toLowerCase() ? timeZone : name;
  } catch (error) {
    throw refusalFor(error).code === 'unavailable' ? error : unknown;
  }
}

async function storeInvite(
  context: Context,
  tx: Transaction,
  target: { churchId: string; departmentId?: string },
): Promise<string> {
  const code = randomCode();
  await tx.insert(invites).values({
    ...target,
    codeHash: keyedHash(context, 'invite', code),
    expiresAt: timeOf(context, INVITE_LIFETIME),
  });
  return code;
}

export function addChurch(
  context: Context,
  typed: { name: string; timezone: string },
): Promise<{ churchId: string; inviteCode: string }> {
  return context.db.asOwnerBypassingRowSecurity(async (tx) => {
    const church = {
      name: parse(nameField, "church's name", typed.name),
      timezone: await knownTimeZone(tx, typed.timezone),
      registeredAt: timeOf(context),
    };
    const { id: churchId } = firstOrRefuse(await tx.insert(churches).values(church).returning());
    return { churchId, inviteCode: await storeInvite(context, tx, { churchId }) };
  });
}

export function listChurches(context: Context): Promise<ChurchListing[]> {
  return context.db.asOwnerBypassingRowSecurity(async (tx) => {
    const allDepartments = (await tx.select().from(departments)).sort(byName);
    const allChurches = (await tx.select().from(churches)).sort(byName);
    return allChurches.map(({ id, name, timezone, active, registeredAt }) => ({
      ...{ id, name, timezone, active, registeredAt },
      departments: allDepartments
        .filter(({ churchId }) => churchId === id)
        .map(({ churchId, ...department }) => department),
    }));
  });
}

export async function setChurchActive(
  context: Context,
  typedId: string,
  active: boolean,
): Promise<void> {
  const id = parseId('church', typedId);
  const changed = await context.db.asOwnerBypassingRowSecurity((tx) =>
    tx.update(churches).set({ active }).where(eq(churches.id, id)).returning(),
  );
  if (changed.length === 0) throw noSuch('church', id);
}

export function addInvite(
  context: Context,
  typed: { churchId: string; departmentId?: string },
): Promise<{ inviteCode: string }> {
  return context.db.asOwnerBypassingRowSecurity(async (tx) => {
    const churchId = parseId('church', typed.churchId);
    const [church] = await tx.select().from(churches).where(eq(churches.id, churchId));
    if (!church) throw noSuch('church', churchId);
    if (!church.active) throw mistake('That church is inactive. Activate it first.');
    if (typed.departmentId === undefined) {
      return { inviteCode: await storeInvite(context, tx, { churchId }) };
    }

    const departmentId = parseId('department in that church', typed.departmentId);
    const [department] = await tx
      .select()
      .from(departments)
      .where(and(eq(departments.id, departmentId), eq(departments.churchId, churchId)));
    if (!department) throw noSuch('department in that church', departmentId);
    if (department.archived) throw mistake('That department is archived, and admits nobody.');
    return { inviteCode: await storeInvite(context, tx, { churchId, departmentId }) };
  });
}

/** The new code replaces any earlier one. */
export function issuePasswordReset(
  context: Context,
  typedEmail: string,
): Promise<{ code: string }> {
  return context.db.asOwnerBypassingRowSecurity(async (tx) => {
    const email = parse(emailField, 'email', typedEmail);
    const [user] = await tx.select({ id: users.id }).from(users).where(eq(users.email, email));
    if (!user) throw mistake(`No account has the email ${email}.`);

    const code = randomCode();
    const reset = {
      codeHash: keyedHash(context, 'reset', code),
      expiresAt: timeOf(context, RESET_LIFETIME),
    };
    await tx
      .insert(passwordResets)
      .values({ userId: user.id, ...reset })
      .onConflictDoUpdate({ target: passwordResets.userId, set: reset });
    return { code };
  });
}
