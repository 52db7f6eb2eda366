import { addWeeks } from '@ministry-records/core';
import { expect, test } from 'vitest';
import { newClassroom } from '../support/people';
import { DAY, LAST_WEEK, MINUTE, NEXT_WEEK, onEachEngine, THIS_WEEK } from '../support/server';

onEachEngine((server) => {
  const assign = (minister, id, teacherUserIds) =>
    minister.ok('updateClass', { params: { id }, body: { teacherUserIds } });

  test('an edit stamped while she taught the class counts for 14 days after', async () => {
    const { department, minister, teacher, classId, studentId } = await newClassroom(server);
    const tooEarly = server.time(-MINUTE);
    const whileAssigned = server.time(MINUTE);
    const outcome = (updatedAt) => teacher.tryWrite(studentId, { memo: server.time(), updatedAt });
    server.now += DAY;
    await assign(minister, classId, []);
    server.now += 14 * DAY;
    expect([
      await outcome(tooEarly),
      await outcome(whileAssigned),
      await outcome(server.time()),
    ]).toEqual(['read_only', 'ok', 'read_only']);
    server.now += 1;
    expect(await outcome(whileAssigned)).toBe('read_only');
    server.now -= 1;
    await department.remove(teacher);
    expect(await outcome(whileAssigned)).toBe('no_access');
  });

  test.each([
    ['moved', 'read_only'],
    ['archived', 'not_on_roster'],
  ])('so does one stamped before the child was %s out of that week', async (how, refusal) => {
    const { department, minister, teacher, studentId } = await newClassroom(server);
    const bystander = await department.addTeacher(null);
    const write = { memo: 'written offline', updatedAt: server.time() };
    server.now += MINUTE;
    const body =
      how === 'moved' ? { classId: await department.addClass('소망반') } : { archived: true };
    await minister.ok('updateStudent', { params: { id: studentId }, body });
    expect(await bystander.tryWrite(studentId, write)).toBe(refusal);
    expect(await teacher.tryWrite(studentId, { memo: 'written since' })).toBe(refusal);
    expect((await teacher.write(studentId, write)).memo).toBe('written offline');
  });

  test('but not one for a week before her new first week', async () => {
    const { minister, teacher, studentId } = await newClassroom(server);
    const write = { memo: 'x', updatedAt: server.time(-MINUTE) };
    await minister.ok('updateStudent', {
      params: { id: studentId },
      body: { firstWeek: THIS_WEEK },
    });
    expect(await teacher.tryWrite(studentId, write, LAST_WEEK)).toBe('not_on_roster');
  });

  test('a past week names the teachers of its Sunday, and no class that began later', async () => {
    const { department, minister, teacher, classId, studentId } = await newClassroom(server);
    await teacher.write(studentId, { attendance: 'present' });
    const successor = await department.addTeacher(null, '최민호');
    server.now += 4 * DAY;
    await assign(minister, classId, [teacher.id, minister.id]);
    await assign(minister, classId, [teacher.id]);
    server.now += 3 * DAY;
    await assign(minister, classId, [successor.id]);
    const newClassId = await department.addClass('새싹반');
    await department.addStudent('새 친구', { classId: newClassId, firstWeek: NEXT_WEEK });

    const staffIn = async (weekKey) =>
      (await minister.ok('getOverview', { params: { id: department.id, weekKey } })).classes.map(
        ({ name, teachers }) => [name, ...teachers.map(({ displayName }) => displayName)],
      );
    expect(await staffIn(THIS_WEEK)).toEqual([['기쁨반', '박지영']]);
    expect(await staffIn(NEXT_WEEK)).toEqual([['기쁨반', '최민호'], ['새싹반']]);
    expect(await successor.roster(classId)).toMatchObject({
      duty: 'teacher',
      teachers: [{ id: teacher.id }],
    });
    expect(await minister.roster(newClassId, addWeeks(NEXT_WEEK, -2))).toMatchObject({
      beginsOn: NEXT_WEEK,
      duty: null,
    });
  });
});
