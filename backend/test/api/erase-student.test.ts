import { expect, test } from 'vitest';
import { rowsOf } from '../../src/db/engines/rows';
import { newClassroom } from '../support/people';
import { DAY, LAST_WEEK, onEachEngine } from '../support/server';

const EVERY_TABLE = `
  select oid::regclass::text as name from pg_class
  where relkind in ('r', 'm') and relpersistence <> 't'
    and relnamespace::regnamespace::text not in ('pg_catalog', 'information_schema')`;

onEachEngine((server) => {
  const tablesHolding = (...texts: string[]) =>
    server.context.db.asOwnerBypassingRowSecurity(async (tx) => {
      const holding: string[] = [];
      for (const { name } of await rowsOf(tx, EVERY_TABLE)) {
        const rows = await rowsOf(tx, `select whole::text as line from ${name} whole`);
        if (rows.some(({ line }) => texts.some((text) => line.includes(text)))) holding.push(name);
      }
      return holding.sort();
    });

  test('erasing a student leaves only her bare id, in any table', async () => {
    const {
      department,
      minister,
      teacher,
      classId,
      studentId: classmateId,
    } = await newClassroom(server);
    const [name, secret] = ['지울아이', '지울내용'];
    const id = await department.addStudent(name, { guardianNote: secret, birthYear: 2018 });
    const params = { id };
    await teacher.write(classmateId, { memo: 'stays' });
    for (const [index, writer] of [teacher, teacher, minister, teacher].entries()) {
      await writer.write(id, { attendance: 'present', memo: `${index} ${secret}` }, LAST_WEEK);
      server.now += 1000;
    }
    const briefing = await teacher.ok('createBriefing', {
      body: { studentId: id, priority: 'urgent', body: secret },
    });
    const comment = await minister.ok('addComment', {
      params: { id: briefing.id },
      body: { body: secret },
    });
    await minister.ok('updateStudent', {
      params,
      body: { classId: await department.addClass('소망반') },
    });
    const traces = [name, secret, briefing.id, comment.id];
    expect(await tablesHolding(...traces)).toEqual(
      expect.arrayContaining([
        ...['students', 'week_records', 'memo_texts'],
        ...['briefings', 'comments', 'notifications'],
      ]),
    );

    await minister.ok('eraseStudent', { params });
    expect(await tablesHolding(...traces)).toEqual([]);
    expect(await tablesHolding(id)).toEqual(['erased_students']);
    expect((await teacher.roster(classId)).students).toMatchObject([{ record: { memo: 'stays' } }]);

    // Requests that were under way, or are sent again, bring nothing back.
    const late = { memo: secret, updatedAt: server.time(-DAY) };
    expect([
      await minister.outcome('eraseStudent', { params }),
      await teacher.tryWrite(id, late, LAST_WEEK),
      await minister.outcome('createStudent', { body: { id, name, classId } }),
      await minister.outcome('updateStudent', { params, body: { archived: false } }),
      await teacher.outcome('eraseStudent', { params }),
    ]).toEqual(['ok', 'student_erased', 'id_taken', 'no_access', 'no_access']);
    expect(await tablesHolding(...traces)).toEqual([]);
  });
});
