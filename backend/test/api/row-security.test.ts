import { sql } from 'drizzle-orm';
import { beforeAll, expect, test } from 'vitest';
import { RESTRICTED_ROLE } from '../../src/db/database';
import { rowsOf } from '../../src/db/engines/rows';
import { evaluate } from '../../src/services/caller';
import { newClassroom, type Person } from '../support/people';
import { newScene, type Scene } from '../support/requests';
import { LAST_WEEK, onEachEngine, THIS_WEEK } from '../support/server';
import { databaseFingerprint, TABLE_NAMES } from '../support/tables';

const CLOSED_TABLES = [
  ...['users', 'sign_ins', 'refresh_tokens', 'password_resets', 'attempts'],
  ...['churches', 'department_pins', 'invites', 'memberships'],
  ...['record_writers', 'past_placements', 'erased_students', 'live.changes', 'live.change_log'],
];
const OPEN_TABLES = TABLE_NAMES.filter((name) => !CLOSED_TABLES.includes(name));
const OPEN_VIEWS = [
  'caller_departments',
  'caller_classes',
  'department_details',
  'member_details',
  'briefing_details',
];

const REFUSED = { cause: { code: '42501' } };

/** These go around the API, and speak SQL in the role that the server's connections rest in. */
onEachEngine((server) => {
  let scene: Scene;
  let outsider: Awaited<ReturnType<typeof newClassroom>>;
  let colleague: Person;

  beforeAll(async () => {
    scene = await newScene(server);
    colleague = await scene.department.addTeacher(null);
    outsider = await newClassroom(server, scene.department.churchId);
  });

  const run = ({ id }: Person, statement: string) =>
    server.context.db.asUser(id, async (tx) => {
      await evaluate(tx, 'start_request', {
        caller: id,
        token_version: 1,
        request_time: server.time(),
      });
      return tx.execute(sql.raw(statement));
    });
  const contents = async (person: Person, name: string) =>
    JSON.stringify(
      await server.context.db.asUser(person.id, (tx) =>
        tx.select({ row: sql`t::text` }).from(sql.raw(`${name} t`)),
      ),
    );
  const askOwner = (query: string) =>
    server.context.db.asOwnerBypassingRowSecurity(async (tx) =>
      (await rowsOf(tx, query)).flatMap((row) => Object.values(row)),
    );

  test('every table has row-level security, and no function is open to other roles', async () => {
    const secured = await askOwner(`select oid::regclass::text from pg_class where relrowsecurity`);
    expect(secured.sort()).toEqual([...TABLE_NAMES].sort());
    const open = await askOwner(`
      select proname::text from pg_proc
      where pronamespace = 'public'::regnamespace and has_function_privilege('public', oid, 'execute')`);
    expect(open).toEqual([]);
  });

  test.each([...OPEN_TABLES, ...OPEN_VIEWS])(
    '%s shows nothing to another department, or with no caller',
    async (name) => {
      const ours = new RegExp(`${scene.department.id}|${scene.briefingId}`);
      expect(await contents(scene.minister, name)).toMatch(ours);
      expect(await contents(outsider.minister, name)).not.toMatch(ours);

      const text = `select current_user || ' sees ' || count(*) from ${name}`;
      expect(await server.context.db.call({ name, text }, [])).toBe(`${RESTRICTED_ROLE} sees 0`);
    },
  );

  test.each([...CLOSED_TABLES, 'pin_states'])('%s is closed even to a minister', async (name) => {
    await expect(contents(scene.minister, name)).rejects.toMatchObject(REFUSED);
  });

  test.each(['briefings', 'briefing_details', 'comments', 'unread_briefings', 'notifications'])(
    '%s shows nothing to another teacher of the department',
    async (name) => {
      expect(await contents(colleague, name)).toBe('[]');
    },
  );

  test('a replaced text is hidden from a colleague who neither wrote nor replaced it', async () => {
    const { teacher, minister, studentId } = scene;
    await teacher.write(studentId, { memo: 'taken back' });
    server.now += 1000;
    await teacher.write(studentId, { memo: 'what she meant' });
    expect(await contents(minister, 'memo_texts')).toContain('taken back');
    expect(await contents(colleague, 'memo_texts')).not.toContain('taken back');
  });

  test("the database refuses another department's records, and any write to them", async () => {
    const { studentId, classId, briefingId, department, teacher } = scene;
    const intruder = outsider.minister;
    const before = await databaseFingerprint(server);
    const insertRecord = (departmentId: string) =>
      `insert into week_records (student_id, week_key, department_id) values ('${studentId}', '${LAST_WEEK}', '${departmentId}')`;

    const refused: [Person, string][] = [
      [intruder, `select get_timeline('${studentId}', 'infinity', 12)`],
      [intruder, `select get_roster('${classId}', '${THIS_WEEK}', null, 40)`],
      [intruder, insertRecord(department.id)],
      [intruder, insertRecord(outsider.department.id)],
      [intruder, `insert into classes (department_id, name) values ('${department.id}', 'x')`],
      [intruder, `update students set department_id = '${department.id}'`],
      [colleague, insertRecord(department.id)],
      [intruder, `update week_records set memo = 'x'`],
      [intruder, `select store_records(array[null::week_records])`],
      [colleague, `update week_records set memo = 'x'`],
      [colleague, `update memo_texts set memo = null`],
      [
        colleague,
        `insert into class_staff values ('${classId}', '${colleague.id}', 'substitute', '${department.id}')`,
      ],
      [
        colleague,
        `insert into comments (briefing_id, author_id, body, created_at) values ('${briefingId}', '${colleague.id}', 'x', now())`,
      ],
      [colleague, `select notify_other_party(null, '${teacher.id}', 'reply', now())`],
      [teacher, `update memberships set role = 'minister'`],
      [teacher, `delete from week_records`],
    ];
    for (const [person, statement] of refused) {
      await expect(run(person, statement), statement).rejects.toMatchObject(REFUSED);
    }
    await run(teacher, `update briefings set status = 'closed'`);
    await run(teacher, `update students set name = 'x'`);
    expect(await databaseFingerprint(server)).toBe(before);
  });

  test("a minister cannot pull another department's student into her own class", async () => {
    const { classId, department, minister } = outsider;
    const capture = `insert into placements values ('${scene.studentId}', '${THIS_WEEK}', 'infinity', '${classId}', '${department.id}')`;
    await expect(run(minister, capture)).rejects.toMatchObject({ cause: { code: '23503' } });
  });
});
