import { randomUUID } from 'node:crypto';
import { byName, emailField, idField, nameField } from '@ministry-records/core';
import { and, eq, sql } from 'drizzle-orm';
import type * as z from 'zod';
import type { Context } from '../context';
import type { Transaction } from '../db/database';
import { churches, departments, users } from '../db/tables';
import { churchNameKey } from './churches';
import { storeInvite, storeResetCode } from './codes';
import { refusalFor } from './failures';
import { badInput, Refusal } from './refusal';
import { timeOf } from './time';

export interface ChurchListing {
  id: string;
  name: string;
  timezone: string;
  active: boolean;
  registeredAt: string;
  departments: { id: string; name: string; archived: boolean }[];
}

type TypedChurch = { name: string; timezone: string };
type AddedChurch = { churchId: string; inviteCode: string };

function parse(field: z.ZodType<string>, label: string, typed: string): string {
  const { data, error } = field.safeParse(typed);
  if (error) throw badInput(`The ${label} ${error.issues[0]?.message}.`);
  return data;
}

const noSuch = (kind: string, id: string): Refusal =>
  badInput(`There is no ${kind} with the id "${id}".`);

function parseId(kind: string, typed: string): string {
  const { data } = idField.safeParse(typed.trim());
  if (!data) throw noSuch(kind, typed);
  return data;
}

async function churchWithId(tx: Transaction, typed: string): Promise<typeof churches.$inferSelect> {
  const id = parseId('church', typed);
  const [church] = await tx.select().from(churches).where(eq(churches.id, id));
  if (!church) throw noSuch('church', id);
  return church;
}

/**
 * Weeks are worked out both here and in SQL, so both must know the zone. Offsets and abbreviations
 * are refused, because the two read them differently.
 */
async function knownTimeZone(tx: Transaction, typed: string): Promise<string> {
  const name = typed.trim();
  const unknown = badInput(`Unknown time zone "${name}". Use a name such as Asia/Seoul.`);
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

/** Teachers find their church by its name, so no two may look alike. */
async function refuseTwin(tx: Transaction, name: string): Promise<void> {
  await tx.execute(sql`select lock_subject('church names')`);
  const all = await tx.select({ id: churches.id, name: churches.name }).from(churches);
  const twin = all.find((church) => churchNameKey(church.name) === churchNameKey(name));
  if (!twin) return;
  throw badInput(
    `A church named "${twin.name}" already exists (${twin.id}). If this is another, add its town to the name.`,
  );
}

export function addChurch(context: Context, typed: TypedChurch): Promise<AddedChurch> {
  return context.db.asOwnerBypassingRowSecurity(async (tx) => {
    const name = parse(nameField, "church's name", typed.name);
    await refuseTwin(tx, name);
    const timezone = await knownTimeZone(tx, typed.timezone);
    const churchId = randomUUID();
    await tx
      .insert(churches)
      .values({ id: churchId, name, timezone, registeredAt: timeOf(context) });
    return { churchId, inviteCode: await storeInvite(context, tx, { churchId }) };
  });
}

export function editChurch(
  context: Context,
  typedId: string,
  typed: Partial<TypedChurch>,
): Promise<TypedChurch & { churchId: string }> {
  return context.db.asOwnerBypassingRowSecurity(async (tx) => {
    if (typed.name === undefined && typed.timezone === undefined) {
      throw badInput('Give --name, --timezone or both.');
    }
    const church = await churchWithId(tx, typedId);
    const name = parse(nameField, "church's name", typed.name ?? church.name);
    const timezone = await knownTimeZone(tx, typed.timezone ?? church.timezone);
    if (churchNameKey(name) !== churchNameKey(church.name)) await refuseTwin(tx, name);
    await tx.update(churches).set({ name, timezone }).where(eq(churches.id, church.id));
    return { churchId: church.id, name, timezone };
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
    const { id: churchId, active } = await churchWithId(tx, typed.churchId);
    if (!active) throw badInput('That church is inactive. Activate it first.');
    if (typed.departmentId === undefined) {
      return { inviteCode: await storeInvite(context, tx, { churchId }) };
    }

    const departmentId = parseId('department in that church', typed.departmentId);
    const [department] = await tx
      .select()
      .from(departments)
      .where(and(eq(departments.id, departmentId), eq(departments.churchId, churchId)));
    if (!department) throw noSuch('department in that church', departmentId);
    if (department.archived) throw badInput('That department is archived, and admits nobody.');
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
    if (!user) throw badInput(`No account has the email ${email}.`);
    return { code: await storeResetCode(context, tx, user.id) };
  });
}
