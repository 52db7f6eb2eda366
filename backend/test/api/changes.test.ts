import { TOPICS } from '@ministry-records/core';
import { eq } from 'drizzle-orm';
import pg from 'pg';
import { describe, expect, onTestFinished, test } from 'vitest';
import { users } from '../../src/db/tables';
import { pruneChanges } from '../../src/services/changes';
import { DAY, MINUTE } from '../../src/services/time';
import { POSTGRES_URL } from '../engines';
import { newClassroom } from '../support/people';
import { onEachEngine, THIS_WEEK, times } from '../support/server';

const NOTHING = { stale: [], records: [] };

onEachEngine((server) => {
  /** Gives a function that tells what she has heard since it was last called. */
  async function follow(person) {
    let cursor;
    async function hear() {
      const answer = await person.ok('getChanges', { query: { cursor } });
      cursor = answer.cursor;
      return answer;
    }
    expect((await hear()).stale).toEqual(TOPICS);
    return hear;
  }

  test("a colleague's record arrives once, and never in another department", async () => {
    const { department, teacher, minister, studentId } = await newClassroom(server);
    const outsider = (await newClassroom(server, department.churchId)).minister;
    const [hear, overhear] = [await follow(teacher), await follow(outsider)];
    await minister.write(studentId, { attendance: 'absent' });
    await minister.write(studentId, { memo: '감기' });
    expect(await hear()).toMatchObject({
      stale: [],
      records: [
        {
          studentId,
          weekKey: THIS_WEEK,
          attendance: 'absent',
          memo: '감기',
          memoAuthorName: '교역자',
        },
      ],
    });
    expect(await overhear()).toMatchObject(NOTHING);
    const quiet = await hear();
    expect(quiet).toMatchObject(NOTHING);
    expect(JSON.stringify(quiet).length).toBeLessThan(200);
  });

  test('callers who ask together each get their own answer', async () => {
    const rooms = await times(4, () => newClassroom(server));
    const listeners = await Promise.all(rooms.map(({ teacher }) => follow(teacher)));
    await rooms[2].minister.write(rooms[2].studentId, { attendance: 'present' });
    const answers = await Promise.all(listeners.map((hear) => hear()));
    expect(answers.map(({ records }) => records.length)).toEqual([0, 0, 1, 0]);
  });

  test('a briefing is news only to its parties', async () => {
    const { department, teacher, minister, studentId } = await newClassroom(server);
    const colleague = await department.addTeacher();
    const listeners = [await follow(minister), await follow(colleague)];
    await teacher.ok('createBriefing', { body: { studentId, priority: 'urgent', body: 'x' } });
    expect(await Promise.all(listeners.map(async (hear) => (await hear()).stale))).toEqual([
      ['members', 'briefings'],
      [],
    ]);
  });

  test('a change of class is news, and removal is the last that she hears', async () => {
    const { department, teacher, minister, classId, studentId } = await newClassroom(server);
    const hear = await follow(teacher);
    await minister.ok('updateClass', { params: { id: classId }, body: { teacherUserIds: [] } });
    expect((await hear()).stale).toEqual(['rosters', 'members']);
    await minister.write(studentId, { memo: 'private' });
    await department.remove(teacher);
    expect(await hear()).toMatchObject({ stale: expect.arrayContaining(['members']), records: [] });
    await minister.write(studentId, { attendance: 'present' });
    expect(await hear()).toMatchObject(NOTHING);
  });

  test('a change to a student names only the classes that show her', async () => {
    const { department, teacher, minister, classId, studentId } = await newClassroom(server);
    const [otherId, thirdId] = [
      await department.addClass('소망반'),
      await department.addClass('화평반'),
    ];
    const hear = await follow(teacher);
    const touchedBy = async (body) => {
      await minister.ok('updateStudent', { params: { id: studentId }, body });
      return (await hear()).staleClassIds?.sort();
    };
    expect(await touchedBy({ guardianNote: '할머니' })).toEqual([classId]);
    expect(await touchedBy({ classId: otherId })).toEqual([classId, otherId].sort());
    expect(await touchedBy({ name: '새 이름' })).toEqual([classId, otherId].sort());

    const params = { id: department.id, weekKey: THIS_WEEK };
    expect(await teacher.ok('listRosters', { params, query: { only: otherId } })).toMatchObject({
      rosters: [{ classId: otherId, students: [{ name: '새 이름' }] }],
      classIds: [classId, otherId, thirdId],
    });
    await minister.ok('updateClass', { params: { id: thirdId }, body: { name: '사랑반' } });
    expect(await hear()).toMatchObject({ stale: ['rosters', 'members'], staleClassIds: null });
  });

  test('a token from before a password reset is refused, though nothing else has changed', async () => {
    const { teacher } = await newClassroom(server);
    await server.context.db.asOwnerBypassingRowSecurity((tx) =>
      tx.update(users).set({ passwordVersion: 2 }).where(eq(users.id, teacher.id)),
    );
    const { cursor } = await (await newClassroom(server)).teacher.ok('getChanges', { query: {} });
    expect(await teacher.outcome('getChanges', { query: { cursor } })).toBe('unauthenticated');
  });

  test('two servers that prune in the same minute cost nobody her cursor', async () => {
    const { teacher, minister, studentId } = await newClassroom(server);
    const hear = await follow(teacher);
    await minister.write(studentId, { memo: 'x' });
    server.now += DAY;
    await times(2, () => pruneChanges(server.context));
    expect(await hear()).toMatchObject({ stale: [], records: [{ memo: 'x' }] });
  });

  test.skipIf(!POSTGRES_URL)(
    'a transaction left open in another database repeats nothing',
    async () => {
      const other = new pg.Client(POSTGRES_URL);
      await other.connect();
      onTestFinished(() => other.end());
      await other.query('begin; select pg_current_xact_id()');
      const { teacher, minister, studentId } = await newClassroom(server);
      const hear = await follow(teacher);
      await minister.write(studentId, { memo: 'x' });
      expect([await hear(), await hear()]).toMatchObject([
        { stale: [], records: [{ memo: 'x' }] },
        NOTHING,
      ]);
    },
  );

  describe('everything is stale', () => {
    test('once the log has been pruned past the cursor', async () => {
      const { teacher, minister, studentId } = await newClassroom(server);
      const { cursor } = await teacher.ok('getChanges', {});
      await minister.write(studentId, { memo: 'x' });
      // Pruning waits for every open transaction, other tests' too.
      await expect
        .poll(
          async () => {
            server.now += 60 * MINUTE;
            await pruneChanges(server.context);
            return teacher.ok('getChanges', { query: { cursor } });
          },
          { timeout: 60_000, interval: 200 },
        )
        .toMatchObject({ stale: TOPICS, records: [] });
    });

    test.each(['0123456789ab.1', 'nonsense'])('for the foreign cursor %s', async (cursor) => {
      const { teacher } = await newClassroom(server);
      expect((await teacher.ok('getChanges', { query: { cursor } })).stale).toEqual(TOPICS);
    });
  });
});
