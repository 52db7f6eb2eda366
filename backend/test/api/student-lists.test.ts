import { randomUUID } from 'node:crypto';
import {
  addWeeks,
  LIMITS,
  readStudentList,
  shownName,
  writeStudentList,
} from '@ministry-records/core';
import { describe, expect, test } from 'vitest';
import { newClassroom, newDepartment } from '../support/people';
import { DAY, first, LAST_WEEK, onEachEngine, THIS_WEEK } from '../support/server';
import { databaseFingerprint } from '../support/tables';

const pasted = (text: string, classId?: string) =>
  readStudentList(text).students.map(({ className, guardianNote, ...student }) => ({
    ...student,
    ...(className ? { className } : { classId }),
    guardianNote: guardianNote ?? undefined,
  }));

onEachEngine((server) => {
  const find = async ({ minister, id }, q?: string) =>
    (await minister.ok('findStudents', { params: { id }, query: { q } })).students;

  describe('a batch', () => {
    test('finds classes whatever their spacing, creates the rest, and is safe to repeat', async () => {
      const department = await newDepartment(server);
      const { minister, id: departmentId, classId } = department;
      const students = [
        { name: '김하은', className: '기쁨 반' },
        { name: '박서준', className: 'Acorns', birthYear: 2018 },
        { name: '이도윤', className: 'ACORNS', guardianNote: '땅콩' },
        { name: '최지우', classId },
      ].map((student) => ({ ...student, id: randomUUID() }));
      const body = { departmentId, firstWeek: LAST_WEEK, students };
      const created = await minister.ok('createStudents', { body });
      expect(await minister.ok('createStudents', { body })).toEqual(created);
      expect(await find(department)).toMatchObject([
        { name: '김하은', className: '기쁨반', firstWeek: LAST_WEEK },
        { name: '박서준', className: 'Acorns', birthYear: 2018 },
        { name: '이도윤', className: 'Acorns', guardianNote: '땅콩' },
        { name: '최지우', className: '기쁨반' },
      ]);
    });

    test('with one bad student adds nobody, and no class', async () => {
      const { department, minister, classId, studentId } = await newClassroom(server);
      const stranger = await newClassroom(server);
      const closedId = await department.addClass('옛반');
      await minister.ok('updateClass', { params: { id: closedId }, body: { archived: true } });
      for (const name of ['쌍둥이반', '쌍둥이 반']) await department.addClass(name);
      const good = { id: randomUUID(), name: '새친구', className: '새싹반' };
      const many = (count: number) => Array(count).fill({ name: 'A', classId });
      const attempt = (...bad: object[]) =>
        minister.send('createStudents', {
          body: { departmentId: department.id, students: [good, ...bad] },
        });

      const untouched = await databaseFingerprint(server);
      const answers = [
        await attempt({ name: 'A', classId: stranger.classId }),
        await attempt({ name: 'A', classId: closedId }),
        await attempt({ name: 'A', classId, id: studentId }),
        await attempt({ name: '김하은', classId, id: stranger.studentId }),
        await attempt(...many(LIMITS.studentsPerClass)),
        await attempt({ name: 'A', className: '쌍둥이반' }),
        await attempt({ name: 'A' }),
        await attempt(good),
        await attempt(...many(LIMITS.studentsPerBatch)),
      ];
      expect(answers.map(({ outcome }) => outcome)).toEqual([
        ...['no_access', 'class_archived', 'id_taken', 'id_taken', 'limit_reached'],
        ...Array(4).fill('invalid_input'),
      ]);
      expect(answers.at(-1)?.answer.message).toBe('students: must hold at most 2000');
      expect(await databaseFingerprint(server)).toBe(untouched);
    });
  });

  test('a student is found by part of her name, archived or not', async () => {
    const { department, minister, studentId } = await newClassroom(server);
    for (const name of ['정 하은', 'Ann Lee', '박서준']) await department.addStudent(name);
    await minister.ok('updateStudent', { params: { id: studentId }, body: { archived: true } });
    const namesFor = async (q: string) => (await find(department, q)).map(({ name }) => name);
    expect(await namesFor(' 하은'.normalize('NFD'))).toEqual(['정 하은', '김하은']);
    expect(await namesFor('annL')).toEqual(['Ann Lee']);
    expect(await namesFor('%')).toEqual([]);
  });

  test('namesakes are told apart by year, or else by a letter that stays theirs', async () => {
    const department = await newDepartment(server);
    const { minister } = department;
    await (await newDepartment(server, department.churchId)).addStudent('김하은');
    const ids: string[] = [];
    const add = async (name: string, birthYear?: number) =>
      ids.push(await department.addStudent(name, { birthYear }));
    const at = (index: number) => ({ params: { id: first(ids.slice(index)) } });
    const names = async () => {
      const students = await find(department);
      return ids
        .flatMap((wanted) => students.filter(({ id }) => id === wanted))
        .map(shownName)
        .join(', ');
    };

    await add('김하은', 2018);
    expect(await names()).toBe('김하은');
    await add('김 하은', 2019);
    expect(await names()).toBe('김하은 (2018), 김 하은 (2019)');
    await add('김하은');
    expect(await names()).toBe('김하은 (A), 김 하은 (B), 김하은 (C)');
    await minister.ok('eraseStudent', at(0));
    expect(await names()).toBe('김 하은 (B), 김하은 (C)');
    await minister.ok('updateStudent', { ...at(2), body: { birthYear: 2017 } });
    expect(await names()).toBe('김 하은 (2019), 김하은 (2017)');
    await minister.ok('updateStudent', { ...at(1), body: { name: '김하윤' } });
    expect(await names()).toBe('김하윤, 김하은');
  });

  test('a department is pasted in, records through December, and moves up in January', async () => {
    const january = server.now;
    server.now -= 35 * DAY;
    const department = await newDepartment(server);
    const { minister, id: departmentId, churchId } = department;
    const list =
      '반\t이름\t생년월일\t비고\n1반\t김하은\t190302\n\t박서준\t2019\n2반\t이도윤\t2018\n3반\t최지우\t2017\t=땅콩';
    const { students } = await minister.ok('createStudents', {
      body: { departmentId, students: pasted(list) },
    });
    const [one, two, three] = [...new Set(students.map(({ classId }) => classId))];
    const teachers = [
      await department.addTeacher(one, '박지영'),
      await department.addTeacher(two, '최민호'),
    ];

    const december = [-5, -4, -3, -2].map((count) => addWeeks(THIS_WEEK, count));
    for (const [round, week] of december.entries()) {
      for (const [index, { id }] of students.entries()) {
        await minister.write(
          id,
          { attendance: (round + index) % 3 ? 'present' : 'absent', memo: week },
          week,
        );
      }
      server.now += 7 * DAY;
    }
    const decemberAnswers = () =>
      Promise.all(
        december.flatMap((weekKey) =>
          (['listRosters', 'getOverview'] as const).map((name) =>
            minister.ok(name, { params: { id: departmentId, weekKey } }),
          ),
        ),
      );
    server.now = january;
    const before = await decemberAnswers();

    const idsIn = (wanted?: string) =>
      students.filter(({ classId }) => classId === wanted).map(({ id }) => id);
    for (const [from, to] of [
      [one, { classId: two }],
      [two, { classId: three }],
      [three, { archived: true }],
    ] as const) {
      await minister.ok('moveStudents', {
        body: { studentIds: idsIn(from), ...to, fromWeek: LAST_WEEK },
      });
    }
    await minister.ok('createStudents', {
      body: { departmentId, firstWeek: LAST_WEEK, students: pasted('새싹반: 강수아, 문시우') },
    });
    for (const [index, id] of [two, three].entries()) {
      const teacherUserIds = teachers.slice(index, index + 1).map((teacher) => teacher.id);
      await minister.ok('updateClass', { params: { id: String(id) }, body: { teacherUserIds } });
    }
    await minister.ok('updateClass', {
      params: { id: String(one) },
      body: { teacherUserIds: [], archived: true },
    });

    expect(await decemberAnswers()).toEqual(before);
    expect(await minister.namesIn(String(two), LAST_WEEK)).toEqual(['김하은', '박서준']);
    expect(await minister.namesIn(String(three), LAST_WEEK)).toEqual(['이도윤']);

    const next = await newDepartment(server, churchId);
    const copy = writeStudentList(await find(department, '최지우'), 'ko');
    const arrived = await next.minister.ok('createStudents', {
      body: { departmentId: next.id, students: pasted(copy, next.classId) },
    });
    expect(arrived.students).toMatchObject([
      { name: '최지우', birthYear: 2017, guardianNote: '=땅콩' },
    ]);
    const params = { id: first(arrived.students).id };
    expect((await next.minister.ok('getTimeline', { params, query: {} })).entries).toEqual([]);
  });
});
