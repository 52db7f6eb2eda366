import { randomUUID } from 'node:crypto';
import { byName, LIMITS } from '@ministry-records/core';
import { describe, expect, test } from 'vitest';
import { classes, departments, students } from '../../src/db/tables';
import { setChurchActive } from '../../src/services/operator';
import { newClassroom, newDepartment, newPerson } from '../support/people';
import { countOf, MINUTE, onEachEngine, THIS_WEEK, times } from '../support/server';

onEachEngine((server) => {
  describe('a department', () => {
    test("makes its creator its minister, and gives her nothing of the church's others", async () => {
      const { minister, churchId, id: firstId } = await newDepartment(server);
      const sibling = await newDepartment(server, churchId);
      server.now += MINUTE;
      const body = { id: randomUUID(), churchId, name: '유치부' };
      const created = await minister.ok('createDepartment', { body });
      expect(created).toMatchObject({
        ...body,
        pinUpdatedAt: null,
        pinGuard: null,
        pendingCount: 0,
      });
      expect(await minister.ok('createDepartment', { body })).toEqual(created);

      const seizure = { body: { churchId, id: sibling.id, name: '초등부' } };
      expect(await minister.outcome('createDepartment', seizure)).toBe('id_taken');
      expect(await minister.memberships()).toMatchObject([
        { departmentId: firstId, role: 'minister' },
        { departmentId: body.id, role: 'minister' },
      ]);
    });

    test('when archived shows only to its ministers, and only so that they can restore it', async () => {
      const { department, minister, teacher, classId, studentId } = await newClassroom(server);
      const params = { id: department.id };
      await minister.ok('updateDepartment', {
        params,
        body: { archived: true, name: '옛 초등부' },
      });
      expect(await teacher.memberships()).toEqual([]);
      expect(await minister.memberships()).toMatchObject([{ departmentArchived: true }]);
      expect(await department.details()).toMatchObject({ archived: true, name: '옛 초등부' });
      expect([
        await minister.outcome('getRoster', { params: { id: classId, weekKey: THIS_WEEK } }),
        await minister.outcome('listMembers', { params, query: {} }),
        await minister.outcome('regeneratePin', { params }),
        await teacher.tryWrite(studentId, { memo: 'x' }),
        await teacher.outcome('updateDepartment', { params, body: { archived: false } }),
      ]).toEqual(Array(5).fill('no_access'));

      await minister.ok('updateDepartment', { params, body: { archived: false } });
      expect(await teacher.tryWrite(studentId, { memo: 'x' })).toBe('ok');
    });

    test('of an inactive church shows to nobody until it is active again', async () => {
      const { department, minister, studentId } = await newClassroom(server);
      await setChurchActive(server.context, department.churchId, false);
      expect(await minister.memberships()).toEqual([]);
      expect(await minister.outcome('getDepartment', { params: { id: department.id } })).toBe(
        'no_access',
      );
      expect(await minister.tryWrite(studentId, { memo: 'x' })).toBe('no_access');
      await setChurchActive(server.context, department.churchId, true);
      expect(await minister.tryWrite(studentId, { memo: 'x' })).toBe('ok');
    });

    test('lists its members in pages, those waiting first', async () => {
      const department = await newDepartment(server);
      for (const name of ['하영', '가영', '나영']) await department.addTeacher(null, name);
      await department.remove(await department.addTeacher());
      await department.addTeacher(department.classId, '희망');

      const page = (cursor?: string) =>
        department.minister.ok('listMembers', {
          params: { id: department.id },
          query: { cursor, limit: 3 },
        });
      const top = await page();
      const rest = await page(String(top.nextCursor));
      const members = [...top.members, ...rest.members];
      expect(members.map(({ displayName }) => displayName)).toEqual([
        '희망',
        '가영',
        '교역자',
        '나영',
        '하영',
      ]);
      expect(members[0]).toMatchObject({
        status: 'pending',
        className: '기쁨반',
        joinedAt: server.time(),
      });
      expect(rest.nextCursor).toBeNull();
    });
  });

  describe('a class', () => {
    test('is archived only once empty, takes no students then, and can be restored', async () => {
      const { department, minister, teacher, classId, studentId } = await newClassroom(server);
      const editClass = (body: object) =>
        minister.outcome('updateClass', { params: { id: classId }, body });
      const editStudent = (body: object) =>
        minister.outcome('updateStudent', { params: { id: studentId }, body });

      expect(await editClass({ archived: true, name: 'not kept' })).toBe('class_has_students');
      expect(await editStudent({ archived: true })).toBe('ok');
      expect(await editClass({ archived: true })).toBe('ok');
      expect(await teacher.memberships()).toMatchObject([{ classId: null }]);
      expect(await editStudent({ archived: false })).toBe('class_archived');
      expect(await minister.outcome('createStudent', { body: { classId, name: 'A' } })).toBe(
        'class_archived',
      );

      expect([
        await editClass({ archived: false }),
        await editStudent({ archived: false }),
      ]).toEqual(['ok', 'ok']);
      expect(
        (await minister.ok('listClasses', { params: { id: department.id } })).classes,
      ).toMatchObject([
        { name: '기쁨반', archived: false, studentCount: 1, teacherUserIds: [teacher.id] },
      ]);
    });

    test('is never both archived and given a student, when the two race', async () => {
      const { minister, addClass } = await newDepartment(server);
      const races = await times(5, async (index) => {
        const classId = await addClass(`${index}반`);
        return Promise.all([
          minister.outcome('createStudent', { body: { classId, name: 'A' } }),
          minister.outcome('updateClass', { params: { id: classId }, body: { archived: true } }),
        ]);
      });
      expect(races.map((outcomes) => countOf(outcomes).ok)).toEqual([1, 1, 1, 1, 1]);
    });

    test('is staffed by approved members only, with effect on the next request', async () => {
      const { department, minister, teacher, classId, studentId } = await newClassroom(server);
      const otherId = await department.addClass('소망반');
      const helper = await department.addTeacher(otherId);
      const staff = (id: string, body: object) =>
        minister.outcome('updateClass', { params: { id }, body });

      expect(await helper.tryWrite(studentId, { memo: 'x' })).toBe('read_only');
      expect(
        await staff(classId, { substituteUserIds: [helper.id, helper.id], teacherUserIds: [] }),
      ).toBe('ok');
      expect(await helper.tryWrite(studentId, { memo: 'x' })).toBe('ok');
      expect(await helper.memberships()).toMatchObject([{ classId: otherId }]);
      expect(await teacher.tryWrite(studentId, { memo: 'y' })).toBe('read_only');
      expect(await staff(otherId, { teacherUserIds: [teacher.id] })).toBe('ok');
      expect(await teacher.memberships()).toMatchObject([
        { classId: otherId, className: '소망반' },
      ]);

      await department.remove(helper);
      for (const outsider of [helper, await department.addTeacher(), await newPerson(server)]) {
        expect(await staff(classId, { teacherUserIds: [outsider.id] })).toBe('invalid_input');
      }
    });

    test('changes one tick of its staff without undoing a join made meanwhile', async () => {
      const { department, minister, teacher, classId } = await newClassroom(server);
      const newcomer = await department.addTeacher(classId);
      const staffChanges = [
        { userId: teacher.id, duty: 'teacher', assigned: false },
        { userId: teacher.id, duty: 'substitute', assigned: true },
      ] as const;
      expect(
        await minister.ok('updateClass', {
          params: { id: classId },
          body: { staffChanges: [...staffChanges] },
        }),
      ).toMatchObject({ teacherUserIds: [newcomer.id], substituteUserIds: [teacher.id] });
    });

    test('is listed by name, whatever its attendance', async () => {
      const { department, minister, studentId } = await newClassroom(server);
      await minister.write(studentId, { attendance: 'present' });
      for (const name of ['화평반', '10반', '2반']) await department.addClass(name);
      const params = { id: department.id, weekKey: THIS_WEEK };
      const lists = [
        (await minister.ok('listClasses', { params })).classes.map(({ name }) => name),
        (await minister.ok('getOverview', { params })).classes.map(({ name }) => name),
        (await minister.ok('listRosters', { params })).rosters.map(({ className }) => className),
      ];
      expect(lists).toEqual(Array(3).fill(['2반', '10반', '기쁨반', '화평반']));
    });
  });

  describe('a student', () => {
    test('is edited field by field, and moves only within the department', async () => {
      const { department, minister, studentId } = await newClassroom(server);
      const params = { id: studentId };
      await minister.ok('updateStudent', {
        params,
        body: { birthYear: 2017, guardianNote: '땅콩 알레르기' },
      });
      await minister.ok('updateStudent', { params, body: { birthYear: null } });

      const { churchId } = department;
      const second = await minister.ok('createDepartment', { body: { churchId, name: '유치부' } });
      const away = await minister.ok('createClass', {
        body: { departmentId: second.id, name: '새싹반' },
      });
      expect(await minister.outcome('updateStudent', { params, body: { classId: away.id } })).toBe(
        'no_access',
      );
      expect(await minister.ok('getStudent', { params })).toMatchObject({
        classId: department.classId,
        birthYear: null,
        guardianNote: '땅콩 알레르기',
      });
    });

    test('is listed once across pages, archived ones last, even as others are added', async () => {
      const { department, minister, classId, studentId } = await newClassroom(server);
      await minister.ok('updateStudent', { params: { id: studentId }, body: { archived: true } });
      const namesakes = await times(4, async () => ({
        name: '한소율',
        id: await department.addStudent('한소율'),
      }));
      const page = (cursor?: string) =>
        minister.ok('listStudents', { params: { id: classId }, query: { cursor, limit: 3 } });

      const top = await page();
      await department.addStudent('강수아');
      const rest = await page(String(top.nextCursor));
      expect([...top.students, ...rest.students]).toMatchObject([
        ...namesakes.sort(byName),
        { id: studentId },
      ]);
    });
  });

  test('creating again with the same id makes no duplicate, and takes nothing of anyone else', async () => {
    const [{ minister, id: departmentId }, other] = [
      await newDepartment(server),
      await newClassroom(server),
    ];
    const newClass = { id: randomUUID(), departmentId, name: '소망반' };
    const newStudent = { id: randomUUID(), classId: newClass.id, name: '김하은' };
    await times(2, () => minister.ok('createClass', { body: newClass }));
    await times(2, () => minister.ok('createStudent', { body: newStudent }));
    expect(await minister.namesIn(newClass.id)).toEqual(['김하은']);

    expect([
      await minister.outcome('createClass', { body: { ...newClass, id: other.classId } }),
      await minister.outcome('createStudent', { body: { ...newStudent, id: other.studentId } }),
      await minister.outcome('createStudent', { body: { ...newStudent, name: '다른 아이' } }),
      await minister.outcome('createStudent', { body: { ...newStudent, guardianNote: '땅콩' } }),
    ]).toEqual(Array(4).fill('id_taken'));
  });

  test('one more than a limit is refused', async () => {
    const { minister, churchId, classId, id: departmentId } = await newDepartment(server);
    const name = 'filler';
    await server.context.db.asOwnerBypassingRowSecurity(async (tx) => {
      const student = { classId, departmentId, name, createdAt: server.time() };
      await tx
        .insert(departments)
        .values(Array(LIMITS.departmentsPerChurch - 2).fill({ churchId, name }));
      await tx
        .insert(classes)
        .values(Array(LIMITS.classesPerDepartment - 2).fill({ departmentId, name }));
      await tx.insert(students).values(Array(LIMITS.studentsPerClass - 1).fill(student));
    });
    for (const outcome of ['ok', 'limit_reached']) {
      expect(await minister.outcome('createDepartment', { body: { churchId, name } })).toBe(
        outcome,
      );
      expect(await minister.outcome('createClass', { body: { departmentId, name } })).toBe(outcome);
      expect(await minister.outcome('createStudent', { body: { classId, name } })).toBe(outcome);
    }
  });
});
