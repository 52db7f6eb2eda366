import { addWeeks, progress, recordIdOf } from '@ministry-records/core';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { newClassroom, newDepartment } from '../support/people';
import {
  countOf,
  DAY,
  first,
  LAST_WEEK,
  NEXT_WEEK,
  onEachEngine,
  THIS_WEEK,
  times,
} from '../support/server';

const WEEK = 7 * DAY;

onEachEngine((server) => {
  async function twoClasses() {
    const classroom = await newClassroom(server);
    const { department, minister, studentId } = classroom;
    const otherId = await department.addClass('소망반');
    const request = (body) => ({ params: { id: studentId }, body });
    const rosters = async (weekKey: string) =>
      (await minister.ok('listRosters', { params: { id: department.id, weekKey } })).rosters;
    return {
      ...classroom,
      otherId,
      rosters,
      edit: (body) => minister.ok('updateStudent', request(body)),
      tryEdit: (body) => minister.outcome('updateStudent', request(body)),
      /** For each week, the classes whose rosters list her. */
      classesIn: (...weeks: string[]) =>
        Promise.all(
          weeks.map(async (week) =>
            (await rosters(week))
              .filter(({ students }) => students.some(({ id }) => id === studentId))
              .map(({ className }) => className)
              .join(),
          ),
        ),
    };
  }

  describe('a move', () => {
    test('leaves earlier weeks as they were, and her memos follow her', async () => {
      const { department, teacher, classId, otherId, studentId, edit, rosters } =
        await twoClasses();
      const newTeacher = await department.addTeacher(otherId);
      await teacher.write(studentId, { attendance: 'present', memo: 'from the old class' });
      const before = await teacher.roster(classId);

      server.now += WEEK;
      await edit({ classId: otherId });
      expect(await teacher.roster(classId)).toEqual(before);
      expect(await rosters(NEXT_WEEK)).toMatchObject([
        { students: [] },
        { students: [{ id: studentId, lastWeek: { memo: 'from the old class' } }] },
      ]);

      // Each week is written by the teacher of the class that held her then.
      server.now += 1000;
      const claimed = { memo: 'x', classId: otherId, departmentId: 'elsewhere' };
      expect(await teacher.write(studentId, claimed)).toMatchObject({
        classId,
        departmentId: department.id,
      });
      expect(await newTeacher.tryWrite(studentId, claimed)).toBe('read_only');
      expect(await teacher.tryWrite(studentId, claimed, NEXT_WEEK)).toBe('read_only');
      expect(await newTeacher.tryWrite(studentId, claimed, NEXT_WEEK)).toBe('ok');
    });

    test('starts next Sunday for them all when one of them is marked', async () => {
      const { department, minister, teacher, classId, otherId, studentId } = await twoClasses();
      const unmarkedId = await department.addStudent('박서준');
      await teacher.write(studentId, { attendance: 'absent' });
      const body = { studentIds: [studentId, unmarkedId], classId: otherId };
      const moved = await minister.ok('moveStudents', { body });
      expect(moved.students).toMatchObject([
        { classId: otherId, classSince: NEXT_WEEK, previousClassId: classId },
        { classId: otherId, classSince: NEXT_WEEK, previousClassId: classId },
      ]);
      expect(await minister.ok('moveStudents', { body })).toEqual(moved);
      expect(await teacher.namesIn(classId)).toEqual(['김하은', '박서준']);
      server.now += 1000;
      expect(await teacher.tryWrite(studentId, { memo: 'in the evening' })).toBe('ok');
    });

    test('back from the same Sunday undoes it, also a week later', async () => {
      const { minister, classId, otherId, studentId, edit, classesIn } = await twoClasses();
      await minister.write(studentId, { memo: 'kept' });
      const before = await minister.ok('getStudent', { params: { id: studentId } });
      await edit({ classId: otherId });
      server.now += WEEK;
      expect(await edit({ classId, fromWeek: THIS_WEEK })).toEqual(before);
      expect(await classesIn(LAST_WEEK, THIS_WEEK, NEXT_WEEK)).toEqual(Array(3).fill('기쁨반'));
      expect((await minister.roster(classId)).students).toMatchObject([
        { record: { memo: 'kept' } },
      ]);
    });

    test('takes a Sunday from the start of her placement to the next one', async () => {
      const { classId, otherId, edit, tryEdit } = await twoClasses();
      await edit({ classId: otherId, fromWeek: LAST_WEEK });
      expect([
        await tryEdit({ classId, fromWeek: addWeeks(LAST_WEEK, -1) }),
        await tryEdit({ classId, fromWeek: addWeeks(NEXT_WEEK, 1) }),
        await tryEdit({ fromWeek: THIS_WEEK }),
        await tryEdit({ firstWeek: '1011-01-06' }),
        await tryEdit({ classId, fromWeek: NEXT_WEEK }),
      ]).toEqual(['invalid_input', 'future_week', 'invalid_input', 'invalid_input', 'ok']);
    });

    test('of several is all or none, and stays within the department', async () => {
      const { department, minister, classId, otherId, studentId } = await twoClasses();
      const newcomerId = await department.addStudent('새친구', { firstWeek: THIS_WEEK });
      const stranger = await newClassroom(server, department.churchId);
      const attempt = (second: string, body: object) =>
        minister.outcome('moveStudents', { body: { studentIds: [studentId, second], ...body } });
      expect([
        await attempt(newcomerId, { classId: otherId, fromWeek: LAST_WEEK }),
        await attempt(stranger.studentId, { archived: true }),
        await attempt(newcomerId, { classId: stranger.classId }),
        await attempt(newcomerId, { classId: otherId, archived: true }),
      ]).toEqual(['invalid_input', 'no_access', 'no_access', 'invalid_input']);
      expect(await minister.namesIn(classId)).toEqual(['김하은', '새친구']);
    });
  });

  describe('archiving', () => {
    test('starts this week, or the next if asked', async () => {
      const { minister, studentId, edit, classesIn } = await twoClasses();
      await minister.write(studentId, { attendance: 'present' });
      expect(await edit({ archived: true, fromWeek: NEXT_WEEK })).toMatchObject({
        markedThisWeek: true,
        archivedFrom: NEXT_WEEK,
      });
      expect(await classesIn(THIS_WEEK)).toEqual(['기쁨반']);
      await edit({ archived: false });
      await edit({ archived: true });
      expect(await classesIn(LAST_WEEK, THIS_WEEK)).toEqual(['기쁨반', '']);
    });

    test('is undone with every week that has a record, and with the gap if asked', async () => {
      const { minister, studentId, edit, classesIn } = await twoClasses();
      const weeks = [0, 1, 2, 3].map((count) => addWeeks(LAST_WEEK, count));
      await minister.write(studentId, { attendance: 'present' });
      await edit({ archived: true, fromWeek: LAST_WEEK });
      server.now += 2 * WEEK;
      await edit({ archived: false });
      expect(await classesIn(...weeks)).toEqual(['', '기쁨반', '', '기쁨반']);

      const { archivedFrom } = await edit({ archived: true });
      await edit({ archived: false, fromWeek: archivedFrom });
      expect(await classesIn(...weeks)).toEqual(['', '기쁨반', '기쁨반', '기쁨반']);
    });

    test('is undone into another class when hers is archived, which keeps her mark', async () => {
      const { minister, classId, otherId, studentId, edit, tryEdit, classesIn } =
        await twoClasses();
      await minister.write(studentId, { attendance: 'present' });
      await edit({ archived: true });
      await minister.ok('updateClass', { params: { id: classId }, body: { archived: true } });
      server.now += WEEK;
      expect(await edit({ classId, name: '김하윤' })).toMatchObject({ archived: true });
      expect(await tryEdit({ archived: false })).toBe('class_archived');
      expect(await edit({ classId: otherId })).toMatchObject({ archived: false });
      expect(await classesIn(THIS_WEEK, NEXT_WEEK)).toEqual(['기쁨반', '소망반']);
    });
  });

  describe('a first week', () => {
    test('is every earlier one only while the whole department has no records', async () => {
      const department = await newDepartment(server);
      const { minister, classId } = department;
      const five = await times(5, (index) => department.addStudent(`학생 ${index}`));
      expect(await minister.namesIn(classId, '2020-01-05')).toHaveLength(5);
      for (const id of five) await minister.write(id, { attendance: 'present' }, LAST_WEEK);
      const progressIn = async (weekKey: string) =>
        progress(
          first(
            (await minister.ok('getOverview', { params: { id: department.id, weekKey } })).classes,
          ),
        );

      const sixth = await department.addStudent('여섯째');
      const newClassId = await department.addClass('새싹반');
      await department.addStudent('새친구', { classId: newClassId });
      expect(await minister.namesIn(newClassId, LAST_WEEK)).toEqual([]);
      expect(await progressIn(LAST_WEEK)).toEqual({ recorded: 5, total: 5 });
      expect(await progressIn(THIS_WEEK)).toEqual({ recorded: 0, total: 6 });
      expect(await minister.tryWrite(sixth, { memo: 'x' }, LAST_WEEK)).toBe('not_on_roster');

      await minister.ok('updateStudent', { params: { id: sixth }, body: { firstWeek: LAST_WEEK } });
      await department.addStudent('일곱째', { firstWeek: LAST_WEEK });
      expect(await progressIn(LAST_WEEK)).toEqual({ recorded: 5, total: 7 });
      expect(await progressIn(addWeeks(LAST_WEEK, -1))).toEqual({ recorded: 0, total: 5 });
    });

    test('cannot hide a record', async () => {
      const { minister, studentId, tryEdit } = await twoClasses();
      await minister.write(studentId, { memo: 'kept' }, LAST_WEEK);
      expect(await tryEdit({ firstWeek: THIS_WEEK })).toBe('invalid_input');
      expect(await tryEdit({ firstWeek: NEXT_WEEK })).toBe('future_week');
      expect(await tryEdit({ firstWeek: LAST_WEEK })).toBe('ok');
    });

    test('is never set while a record before it is being written', async () => {
      const { department, minister, teacher } = await newClassroom(server);
      const ids = await times(30, (index) => department.addStudent(`학생 ${index}`));
      for (const [index, id] of ids.entries()) {
        const outcomes = await Promise.all([
          minister.outcome('updateStudent', { params: { id }, body: { firstWeek: THIS_WEEK } }),
          // Each write starts a little later, so that some land inside the other transaction.
          new Promise((start) => setTimeout(start, index % 15)).then(() =>
            teacher.tryWrite(id, { memo: 'x', updatedAt: server.time(1) }, LAST_WEEK),
          ),
        ]);
        expect(countOf(outcomes).ok).toBe(1);
      }
    });
  });

  test('making namesakes never jams with a batch of records for them', async () => {
    const { department, minister, teacher } = await newClassroom(server);
    const ids = (await times(30, (index) => department.addStudent(`학생 ${index}`))).sort();
    for (const [index, id] of ids.entries()) {
      const writes = ids.map((one) => ({
        id: recordIdOf(one, THIS_WEEK),
        attendance: 'present',
        updatedAt: server.time(index),
      }));
      const outcomes = await Promise.all([
        minister.outcome('updateStudent', {
          params: { id },
          body: { name: `같은 이름 ${index % 15}` },
        }),
        new Promise((start) => setTimeout(start, index % 8)).then(() =>
          teacher.outcome('putRecords', { body: { writes } }),
        ),
      ]);
      expect(outcomes).toEqual(['ok', 'ok']);
    }
  });

  test('no order of changes puts her in two classes, or alters a week before its Sunday', async () => {
    const step = fc.record({
      action: fc.constantFrom('기쁨반', '소망반', 'archive', 'restore', 'mark', 'wait'),
      offset: fc.option(fc.integer({ min: -3, max: 1 })),
      inBulk: fc.boolean(),
    });
    const start = server.now;
    const property = fc.asyncProperty(
      fc.array(step, { minLength: 8, maxLength: 14 }),
      async (steps) => {
        server.now = start;
        const { minister, classId, otherId, studentId, tryEdit, classesIn } = await twoClasses();
        const weeks = [-4, -3, -2, -1, 0].map((count) => addWeeks(THIS_WEEK, count));
        const expected = new Map(weeks.map((week) => [week, '기쁨반']));
        const marked = new Set<string>();
        let [current, lastClass, upcoming] = [THIS_WEEK, '기쁨반', '기쁨반'];
        let isArchived = false;

        for (const { action, offset, inBulk } of steps) {
          if (action === 'wait') {
            server.now += WEEK;
            current = addWeeks(current, 1);
            expected.set(current, upcoming);
          } else if (action === 'mark') {
            const outcome = await minister.tryWrite(studentId, { attendance: 'present' }, current);
            if (outcome === 'ok') marked.add(current);
          } else {
            const target = { archive: '', restore: lastClass }[action] ?? action;
            const fromWeek = offset === null ? undefined : addWeeks(current, offset);
            const change = target
              ? { classId: target === '기쁨반' ? classId : otherId }
              : { archived: true };
            const outcome = inBulk
              ? await minister.outcome('moveStudents', {
                  body: { studentIds: [studentId], fromWeek, ...change },
                })
              : await tryEdit({ archived: false, fromWeek, ...change });
            expect(outcome).toMatch(offset !== null && offset < 0 ? /^ok|invalid_input/ : /^ok/);
            if (outcome === 'ok' && (fromWeek || target !== upcoming)) {
              const from = fromWeek ?? addWeeks(current, target && marked.has(current) ? 1 : 0);
              for (const [week, className] of expected) {
                const comesBack = target && isArchived && marked.has(week) && !className;
                if (week >= from) expected.set(week, target);
                else if (comesBack)
                  expected.set(week, first(await classesIn(week)) || 'some class');
              }
              [lastClass, upcoming, isArchived] = [target || lastClass, target, !target];
            }
          }
          const found = await classesIn(...expected.keys());
          expect(found).toEqual([...expected.values()]);
          expect(found.join(' ')).not.toContain(',');
        }
      },
    );
    await fc.assert(property, server.shareOf({ seed: 11, numRuns: 15 }));
  });
});
