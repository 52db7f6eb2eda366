import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { CALLER_SETTING, RESTRICTED_ROLE, type Database } from '../../src/db/database';
import { rowsOf } from '../../src/db/engines/rows';
import { ENGINES } from '../engines';

const USER = '00000000-0000-4000-8000-000000000001';
const WHO = `current_user || ':' || coalesce(current_setting('${CALLER_SETTING}', true), '')`;
const who = { name: 'who', text: `select ${WHO}` };
const half = { name: 'half', text: 'select (10 / $1::int)::text' };

describe.each(ENGINES)('the $name engine', ({ open }) => {
  let db: Database;
  const numbers = () => db.asOwnerBypassingRowSecurity((tx) => rowsOf(tx, 'table numbers'));

  beforeAll(async () => {
    db = await open();
    await db.asOwnerBypassingRowSecurity((tx) =>
      tx.execute(sql`create table numbers (n int primary key)`),
    );
  });
  afterAll(() => db.close());

  test('rests in the restricted role, with no caller, after every kind of work', async () => {
    const inside = await db.asUser(USER, (tx) => rowsOf(tx, `select ${WHO} as who`));
    expect(inside).toEqual([{ who: `${RESTRICTED_ROLE}:${USER}` }]);
    expect(await db.call(who, [])).toBe(`${RESTRICTED_ROLE}:`);
    await expect(
      db.asOwnerBypassingRowSecurity((tx) => tx.execute(sql`select 1 / 0`)),
    ).rejects.toThrow();
    expect(await db.call(who, [])).toBe(`${RESTRICTED_ROLE}:`);
    await expect(db.call({ name: 'peek', text: 'table numbers' }, [])).rejects.toMatchObject({
      code: '42501',
    });
  });

  test('gives each of many calls its own answer, failed ones among them', async () => {
    const divisors = Array.from({ length: 60 }, (_, index) => ['0', '5', 'x', '2'][index % 4]);
    const answers = await Promise.all(
      divisors.map((divisor) => db.call(half, [divisor]).catch((error) => error.code)),
    );
    expect(answers).toEqual(divisors.map((_, index) => ['22012', '2', '22P02', '5'][index % 4]));
  });

  test('runs no call inside the transaction of another request', async () => {
    const slowOwner = () =>
      db.asOwnerBypassingRowSecurity(async (tx) => {
        await sleep(5);
        return (await rowsOf(tx, 'select current_user = session_user as is_owner'))[0].is_owner;
      });
    const answers = await Promise.all(
      Array.from({ length: 30 }, async (_, index) => {
        await sleep(index);
        return index % 3 === 0 ? slowOwner() : db.call(who, []);
      }),
    );
    expect(answers).toEqual(answers.map((_, index) => index % 3 === 0 || `${RESTRICTED_ROLE}:`));
  });

  test('keeps nothing of a transaction that throws', async () => {
    const work = db.asOwnerBypassingRowSecurity(async (tx) => {
      await tx.execute(sql`insert into numbers values (1)`);
      throw new Error('changed my mind');
    });
    await expect(work).rejects.toThrow('changed my mind');
    expect(await numbers()).toEqual([]);
  });

  test('does not confirm a transaction whose error was swallowed', async () => {
    const work = db.asOwnerBypassingRowSecurity(async (tx) => {
      await tx.execute(sql`insert into numbers values (2)`);
      await tx.execute(sql`insert into numbers values (${2})`).catch(() => undefined);
    });
    await expect(work).rejects.toThrow('rolled back');
    expect(await numbers()).toEqual([]);
  });
});
