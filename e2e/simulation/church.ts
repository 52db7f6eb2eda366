import { API_ROOT, weekKeyAt, type EndpointName, type RequestOf } from '@ministry-records/core';
import { sql } from 'drizzle-orm';
import { users } from '../../backend/src/db/tables';
import { buildApi } from '../../backend/src/routes/api';
import { startSignIn } from '../../backend/src/services/sign-ins';
import { openEmbedded } from '../../backend/test/embedded';
import { addAnyChurch } from '../../backend/test/support/churches';
import { connect, type Send } from './wire';

const SUNDAY_MORNING = Date.parse('2027-01-10T01:00:00Z');
const TIME_ZONE = 'Asia/Seoul';
const RECORD_TABLES = ['week_records', 'memo_texts'];
export const THIS_WEEK = weekKeyAt(SUNDAY_MORNING, TIME_ZONE);

// The ids are fixed because the server settles a tie between two stamps by them.
export const PEOPLE = {
  minister: '00000000-0000-4000-8000-000000000001',
  hana: '00000000-0000-4000-8000-000000000002',
  jisu: '00000000-0000-4000-8000-000000000003',
  outsider: '00000000-0000-4000-8000-000000000004',
};
export type Person = keyof typeof PEOPLE;

export const personOf = (userId: string | undefined) =>
  (Object.keys(PEOPLE) as Person[]).find((person) => PEOPLE[person] === userId);

export const TEACHERS: Person[] = ['hana', 'jisu'];

export type Church = Awaited<ReturnType<typeof openChurch>>;

/** The real server on an in-memory database: one class, its two teachers, and a moved clock. */
export async function openChurch(studentCount: number) {
  const clock = { now: SUNDAY_MORNING };
  const db = await openEmbedded({});
  const context = { db, clock: () => clock.now, secret: 'a secret for the simulated church only' };
  const api = await buildApi(context, { addressLimits: false });

  const send: Send = async ({ url, ...request }) => {
    const reply = await api.inject({ ...request, url: API_ROOT + url });
    return { status: reply.statusCode, headers: reply.headers, data: reply.body };
  };
  const { transport } = connect('office', send, context.clock);

  // Passwords are left out: hashing one takes longer than a whole schedule.
  const tokensFor = (person: Person) =>
    startSignIn(context, { userId: PEOPLE[person], passwordVersion: 1 });
  const accessTokens = new Map<Person, { token: string; issuedAt: number }>();

  async function call<Name extends EndpointName>(as: Person, name: Name, request: RequestOf<Name>) {
    let held = accessTokens.get(as);
    if (!held || Math.abs(clock.now - held.issuedAt) > 600_000) {
      held = { token: (await tokensFor(as)).accessToken, issuedAt: clock.now };
      accessTokens.set(as, held);
    }
    return transport(name, request, held.token);
  }

  await db.asOwnerBypassingRowSecurity((tx) =>
    tx.insert(users).values(
      Object.entries(PEOPLE).map(([name, id]) => ({
        id,
        displayName: name,
        email: `${name}@example.com`,
        passwordHash: '',
        createdAt: new Date(clock.now).toISOString(),
      })),
    ),
  );
  async function foundDepartment(minister: Person, name: string) {
    const { inviteCode: code } = await addAnyChurch(context, { name, timezone: TIME_ZONE });
    return call(minister, 'redeemInvite', { body: { code, departmentName: name } });
  }
  await foundDepartment('outsider', 'Elsewhere');
  const { departmentId, churchId } = await foundDepartment('minister', 'Primary');
  const { id: classId } = await call('minister', 'createClass', {
    body: { departmentId, name: 'Lambs' },
  });
  for (let index = 1; index <= studentCount; index += 1) {
    // A poll lists records in the order of these ids.
    const id = `00000000-0000-4000-9000-${String(index).padStart(12, '0')}`;
    await call('minister', 'createStudent', { body: { id, classId, name: `학생 ${index}` } });
  }
  const { pin } = await call('minister', 'regeneratePin', { params: { id: departmentId } });

  const membershipIds = new Map<Person, string>();
  const assigned = new Set<Person>();
  let resets = 0;

  async function admit(teacher: Person) {
    if (membershipIds.has(teacher)) return;
    const { joinTicket } = await call(teacher, 'verifyPin', { body: { pin, churchId } });
    const { id } = await call(teacher, 'join', { body: { joinTicket, classId } });
    await call('minister', 'approveMembership', { params: { id }, body: { status: 'active' } });
    membershipIds.set(teacher, id);
    assigned.add(teacher);
  }

  async function remove(teacher: Person) {
    const id = membershipIds.get(teacher);
    if (id) await call('minister', 'endMembership', { params: { id } });
    membershipIds.delete(teacher);
    assigned.delete(teacher);
  }

  /** Any other member finds the class read-only. */
  async function assign(teachers: Person[]) {
    const wanted = teachers.filter((teacher) => membershipIds.has(teacher));
    if (wanted.length === assigned.size && wanted.every((teacher) => assigned.has(teacher))) return;
    assigned.clear();
    for (const teacher of wanted) assigned.add(teacher);
    const teacherUserIds = wanted.map((teacher) => PEOPLE[teacher]);
    await call('minister', 'updateClass', { params: { id: classId }, body: { teacherUserIds } });
  }

  async function admitEveryone() {
    for (const teacher of TEACHERS) await admit(teacher);
  }

  const run = (statements: string[]) =>
    db.asOwnerBypassingRowSecurity((tx) =>
      tx.execute(sql.raw(`do $$ begin ${statements.join(';')}; end $$`)),
    );
  const emptied = RECORD_TABLES.toReversed().map((table) => `delete from ${table}`);
  await run(RECORD_TABLES.map((table) => `create temp table kept_${table} (like ${table})`));

  /** Only of the records, since a whole backup takes longer than many schedules. */
  const backUp = () =>
    run(
      RECORD_TABLES.flatMap((table) => [
        `delete from kept_${table}`,
        `insert into kept_${table} select * from ${table}`,
      ]),
    );

  async function restore({ keepsId = false, endsSignIns = false } = {}) {
    await run([
      ...emptied,
      ...RECORD_TABLES.map(
        (table) => `insert into ${table} overriding system value select * from kept_${table}`,
      ),
      'delete from live.changes',
      ...(keepsId ? [] : ['update live.change_log set database_id = gen_random_uuid()']),
      ...(endsSignIns ? ['delete from sign_ins'] : []),
    ]);
  }

  /** Back to a Sunday morning with no records, so that one database serves every schedule. */
  async function reset() {
    clock.now = SUNDAY_MORNING;
    await admitEveryone();
    await assign(TEACHERS);
    await run([
      ...emptied,
      'delete from sign_ins',
      'delete from attempts',
      'delete from live.changes',
      'delete from staff_terms where ended_at is not null',
      `update staff_terms set assigned_at = '2026-01-01'`,
    ]);
    if ((resets += 1) % 20 === 0) await db.maintain('vacuum');
    accessTokens.clear();
  }

  await admitEveryone();
  return {
    ...{ clock, departmentId, classId, send, call, tokensFor },
    ...{ admit, admitEveryone, remove, assign, reset, backUp, restore },
    roster: (weekKey = THIS_WEEK) =>
      call('minister', 'getRoster', { params: { id: classId, weekKey } }),
    close: () => api.close().then(() => db.close()),
  };
}
