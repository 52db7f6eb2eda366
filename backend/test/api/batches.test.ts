import { randomUUID } from 'node:crypto';
import { addWeeks, LIMITS, recordIdOf } from '@ministry-records/core';
import { expect, test } from 'vitest';
import { newClassroom } from '../support/people';
import { first, NEXT_WEEK, onEachEngine, THIS_WEEK, times } from '../support/server';
import { databaseFingerprint } from '../support/tables';

onEachEngine((server) => {
  const write = (studentId, change, week = THIS_WEEK) => ({
    id: recordIdOf(studentId, week),
    updatedAt: server.time(),
    ...change,
  });
  const send = async (person, writes) =>
    (await person.ok('putRecords', { body: { writes } })).results;

  test('each write is answered in its place, and a refusal stops no other', async () => {
    const { department, teacher, classId, studentId: id } = await newClassroom(server);
    const elsewhere = await department.addStudent('다른 반', {
      classId: await department.addClass('소망반'),
    });
    const results = await send(teacher, [
      write(id, { attendance: 'present', updatedAt: server.time(-2) }),
      write(elsewhere, { attendance: 'present' }),
      write(id, { memo: 'x'.repeat(LIMITS.memo + 1) }),
      write(id, { memo: 'early' }, NEXT_WEEK),
      null,
      write(id, { memo: 'kept' }),
      write(randomUUID(), { memo: 'nobody' }),
      write(id, { memo: 'ancient' }, addWeeks(THIS_WEEK, -53_000)),
      write(id, { attendance: 'absent' }),
    ]);
    expect(
      results.map(({ code, record }) => code ?? `${record.attendance} ${record.memo}`),
    ).toEqual([
      'present ',
      'read_only',
      'invalid_input',
      'future_week',
      'invalid_input',
      'present kept',
      'no_access',
      'invalid_input',
      'absent kept',
    ]);
    expect(results.at(-1).record).toMatchObject(
      first((await teacher.roster(classId)).students).record,
    );
    expect(await send(teacher, [])).toEqual([]);
  });

  test('someone who may not record changes nothing', async () => {
    const { department, studentId } = await newClassroom(server);
    const callers = [await department.addTeacher(null), (await newClassroom(server)).minister];
    const before = await databaseFingerprint(server);
    const results = await Promise.all(
      callers.map((caller) => send(caller, [write(studentId, { memo: 'x' })])),
    );
    expect(results).toEqual([[{ code: 'read_only' }], [{ code: 'no_access' }]]);
    expect(await databaseFingerprint(server)).toBe(before);
  });

  test('a full batch of full memos is taken, and one more write is refused', async () => {
    const { teacher, studentId } = await newClassroom(server);
    const memo = '🙏'.repeat(LIMITS.memo);
    const writes = Array.from({ length: LIMITS.writesPerBatch }, (_, weeks) =>
      write(studentId, { memo }, addWeeks(THIS_WEEK, -weeks)),
    );
    expect((await send(teacher, writes)).map(({ record }) => record.id)).toEqual(
      writes.map(({ id }) => id),
    );
    expect(await teacher.outcome('putRecords', { body: { writes: [...writes, {}] } })).toBe(
      'invalid_input',
    );
  });

  test('batches in opposite orders can run at once', async () => {
    const { department, teacher, minister, classId } = await newClassroom(server);
    const ids = await times(8, (index) => department.addStudent(`학생 ${index}`));
    await times(10, (round) =>
      round % 2
        ? send(
            teacher,
            ids.map((id) => write(id, { attendance: 'present', updatedAt: server.time(-round) })),
          )
        : send(
            minister,
            ids.map((id) => write(id, { memo: 'x', updatedAt: server.time(-round) })).reverse(),
          ),
    );
    const { students } = await teacher.roster(classId);
    expect(
      students.filter(({ record }) => record.attendance === 'present' && record.memo === 'x'),
    ).toHaveLength(8);
  });
});
