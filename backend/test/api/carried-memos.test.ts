import { addWeeks, ATTENDANCE_STATES, hasText } from '@ministry-records/core';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { rowsOf } from '../../src/db/engines/rows';
import { newClassroom } from '../support/people';
import { first, onEachEngine, THIS_WEEK } from '../support/server';

const ago = (weeks: number) => addWeeks(THIS_WEEK, -weeks);

onEachEngine((server) => {
  test('the latest earlier memo stands in for a week without one', async () => {
    const { teacher, classId, studentId } = await newClassroom(server);
    const child = async () => first((await teacher.roster(classId)).students);
    await teacher.write(studentId, { memo: 'older still' }, ago(9));
    await teacher.write(studentId, { memo: '아버지가 지방으로 발령' }, ago(3));
    await teacher.write(studentId, { memo: ' \u3000\n' }, ago(2));
    await teacher.write(studentId, { attendance: 'present', memo: ' ' }, ago(1));
    expect((await child()).earlierMemo).toEqual({
      weekKey: ago(3),
      memo: '아버지가 지방으로 발령',
    });
    expect((await child()).earlierRecord?.memoAuthorName).toBe('박지영');

    server.now += 1;
    await teacher.write(studentId, { memo: 'last week' }, ago(1));
    expect(await child()).toMatchObject({ earlierMemo: null, lastWeek: { memo: 'last week' } });
  });

  test('a child is away after two absences, whatever weeks were left unrecorded', async () => {
    const { department, teacher, classId } = await newClassroom(server);
    const marks = fc.array(fc.constantFrom(...ATTENDANCE_STATES), { minLength: 1, maxLength: 7 });
    const holds = fc.asyncProperty(marks, async (newestFirst) => {
      const id = await department.addStudent('학생', { firstWeek: ago(8) });
      for (const [weeks, attendance] of newestFirst.entries()) {
        await teacher.write(id, { attendance }, ago(weeks));
      }
      const before = newestFirst
        .slice(1)
        .map(([letter]) => letter)
        .join('');
      const lastPresent = before.indexOf('p');
      const { students } = await teacher.roster(classId);
      expect(students.find((student) => student.id === id)?.away).toEqual(
        /^u*au*a/.test(before)
          ? { lastPresentWeek: lastPresent < 0 ? null : ago(lastPresent + 1) }
          : null,
      );
    });
    await fc.assert(holds, {
      seed: 4,
      numRuns: 30,
      examples: [
        [['present', 'unrecorded', 'absent', 'absent', 'absent', 'unrecorded', 'present']],
      ],
    });
  });

  test('the database and the app agree on which characters are only space', async () => {
    const rows = await server.context.db.asOwnerBypassingRowSecurity((tx) =>
      rowsOf(
        tx,
        sql`select code from generate_series(1, 65535) code
          where case when code not between 55296 and 57343 then not has_text(chr(code)) end`,
      ),
    );
    const codes = Array.from({ length: 65535 }, (_, index) => index + 1);
    expect(rows.map(({ code }) => code)).toEqual(
      codes.filter((code) => !hasText(String.fromCharCode(code))),
    );
  });
});
