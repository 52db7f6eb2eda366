import {
  addWeeks,
  attendanceRate,
  BLANK_RECORD,
  byName,
  progress,
  weekKeyAt,
} from '@ministry-records/core';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { rowsOf } from '../../src/db/engines/rows';
import { underRowSecurity } from '../../src/services/caller';
import { newChurch, newClassroom, newDepartment, newPerson, type Person } from '../support/people';
import {
  DAY,
  first,
  LAST_WEEK,
  NEXT_WEEK,
  onEachEngine,
  THIS_WEEK,
  times,
} from '../support/server';

onEachEngine((server) => {
  const overview = async (person: Person, id: string, weekKey = THIS_WEEK) =>
    (await person.ok('getOverview', { params: { id, weekKey } })).classes;
  const edit = (minister: Person, id: string, body: object) =>
    minister.ok('updateStudent', { params: { id }, body });

  describe('weeks', () => {
    test.each([
      ['Asia/Seoul', '2027-01-03T14:59:59Z', '2027-01-10'],
      ['America/Los_Angeles', '2027-01-04T07:59:59Z', '2027-01-10'],
      ['America/New_York', '2026-11-02T04:59:59Z', '2026-11-08'],
    ])('in %s, the second after %s begins the week of %s', async (zone, lastSecond, weekKey) => {
      const { churchId } = await newChurch(server, zone);
      const { department, teacher, classId, studentId } = await newClassroom(server, churchId);
      const outcomes = async () => [
        await teacher.tryWrite(studentId, { attendance: 'present' }, weekKey),
        await teacher.outcome('getRoster', { params: { id: classId, weekKey } }),
        await teacher.outcome('getOverview', { params: { id: department.id, weekKey } }),
      ];
      server.now = Date.parse(lastSecond);
      expect(await outcomes()).toEqual(['future_week', 'future_week', 'future_week']);
      server.now += 1000;
      expect(await outcomes()).toEqual(['ok', 'ok', 'ok']);
    });

    test('are the same in SQL as in the app', async () => {
      const caller = { userId: (await newPerson(server)).id, passwordVersion: 1, deviceId: '' };
      const zones = [
        'Asia/Seoul',
        'America/New_York',
        'Pacific/Kiritimati',
        'Asia/Kathmandu',
        'UTC',
      ];
      const halfHours = fc.integer({ min: 0, max: 48 * 365 * 3 });
      const agree = async (zone: string, step: number) => {
        const now = Date.UTC(2025, 0) + step * 1_800_000;
        const context = { ...server.context, ...caller, clock: () => now };
        const rows = await underRowSecurity(context, (tx) =>
          rowsOf(tx, sql`select current_week(${zone}) as week`),
        );
        expect(rows).toEqual([{ week: weekKeyAt(now, zone) }]);
      };
      await fc.assert(fc.asyncProperty(fc.constantFrom(...zones), halfHours, agree), {
        seed: 1,
        numRuns: 300,
      });
    });

    test.each(['2027-01-09', '2027-02-30', '20270103'])('refuse the key %s', async (weekKey) => {
      const { teacher, studentId } = await newClassroom(server);
      expect(await teacher.tryWrite(studentId, { memo: 'x' }, weekKey)).toBe('invalid_input');
    });
  });

  describe('a roster', () => {
    test("has each student's record beside last week's, and the overview counts them", async () => {
      const { department, teacher, classId, studentId } = await newClassroom(server);
      const others = await times(4, (index) => department.addStudent(`학생 ${index}`));
      await teacher.write(
        studentId,
        { attendance: 'absent', memo: 'Grandma in hospital' },
        LAST_WEEK,
      );
      await teacher.write(studentId, { memo: 'a memo alone is unrecorded' });
      for (const [index, id] of others.entries()) {
        await teacher.write(id, { attendance: index === 0 ? 'absent' : 'present' });
      }

      const roster = await teacher.roster(classId);
      expect(roster.students.slice(0, 2)).toMatchObject([
        {
          record: { attendance: 'unrecorded' },
          lastWeek: { attendance: 'absent', memo: 'Grandma in hospital' },
        },
        { record: { attendance: 'absent', memo: '' }, lastWeek: BLANK_RECORD },
      ]);
      const all = await teacher.ok('listRosters', {
        params: { id: department.id, weekKey: THIS_WEEK },
      });
      expect(all.rosters).toEqual([roster]);

      const counts = first(await overview(teacher, department.id));
      expect(counts.teachers).toEqual([{ id: teacher.id, displayName: '박지영' }]);
      expect([attendanceRate(counts), progress(counts)]).toEqual([75, { recorded: 4, total: 5 }]);
    });

    test('sorts by name, and keeps namesakes distinct', async () => {
      const department = await newDepartment(server);
      const names = [
        '한소율',
        'Zoe',
        'anna',
        '김민서'.normalize('NFD'),
        ' 김민서',
        '학생 10',
        '학생 2',
        '강수아',
      ];
      for (const [index, name] of names.entries())
        await department.addStudent(name, { birthYear: 2015 + index });

      const { students } = await department.minister.roster(department.classId);
      expect(students.map(({ name }) => name).join()).toBe(
        '강수아,김민서,김민서,학생 2,학생 10,한소율,anna,Zoe',
      );
      expect(students).toEqual([...students].sort(byName));
      expect(
        students
          .slice(1, 3)
          .map(({ birthYear }) => birthYear)
          .sort(),
      ).toEqual([2018, 2019]);
    });
  });

  describe('earlier weeks', () => {
    test('stay as they were when a student moves, and her memos follow her', async () => {
      const { department, minister, teacher, classId, studentId } = await newClassroom(server);
      const newClassId = await department.addClass('소망반');
      const newTeacher = await department.addTeacher(newClassId);
      await teacher.write(studentId, { attendance: 'present', memo: 'from the old class' });
      const before = [await teacher.roster(classId), await overview(teacher, department.id)];

      server.now += 7 * DAY;
      await edit(minister, studentId, { classId: newClassId });
      expect([await teacher.roster(classId), await overview(teacher, department.id)]).toEqual(
        before,
      );
      expect(await teacher.namesIn(classId, NEXT_WEEK)).toEqual([]);
      expect((await newTeacher.roster(newClassId, NEXT_WEEK)).students).toMatchObject([
        { id: studentId, lastWeek: { memo: 'from the old class' } },
      ]);

      // Each week is written by the teacher of the class that held her then.
      const claimed = { memo: 'x', classId: newClassId, departmentId: 'elsewhere' };
      expect(await teacher.write(studentId, claimed)).toMatchObject({
        classId,
        departmentId: department.id,
      });
      expect(await newTeacher.tryWrite(studentId, claimed)).toBe('read_only');
      expect(await teacher.tryWrite(studentId, claimed, NEXT_WEEK)).toBe('read_only');
      expect(await newTeacher.tryWrite(studentId, claimed, NEXT_WEEK)).toBe('ok');
    });

    test('stay 5/5 when a sixth student is added, unless the minister backdates her', async () => {
      const department = await newDepartment(server);
      const { minister, classId } = department;
      const five = await times(5, (index) => department.addStudent(`학생 ${index}`));
      expect(await minister.namesIn(classId, '2020-01-05')).toHaveLength(5);
      for (const id of five) await minister.write(id, { attendance: 'present' }, LAST_WEEK);
      const progressIn = async (week: string) =>
        progress(first(await overview(minister, department.id, week)));

      const sixth = await department.addStudent('여섯째');
      expect(await progressIn(LAST_WEEK)).toEqual({ recorded: 5, total: 5 });
      expect(await progressIn(THIS_WEEK)).toEqual({ recorded: 0, total: 6 });
      expect(await minister.tryWrite(sixth, { memo: 'x' }, LAST_WEEK)).toBe('not_on_roster');

      await edit(minister, sixth, { firstWeek: LAST_WEEK });
      await department.addStudent('일곱째', { firstWeek: LAST_WEEK });
      expect(await progressIn(LAST_WEEK)).toEqual({ recorded: 5, total: 7 });
      expect(await progressIn(addWeeks(LAST_WEEK, -1))).toEqual({ recorded: 0, total: 5 });
    });

    test('cannot be hidden by a later first week', async () => {
      const { minister, studentId } = await newClassroom(server);
      await minister.write(studentId, { memo: 'kept' }, LAST_WEEK);
      const startIn = (firstWeek: string) =>
        minister.outcome('updateStudent', { params: { id: studentId }, body: { firstWeek } });
      expect(await startIn(THIS_WEEK)).toBe('invalid_input');
      expect(await startIn(NEXT_WEEK)).toBe('future_week');
      expect(await startIn(LAST_WEEK)).toBe('ok');
    });

    test('keep an archived student and her archived class, and restoring leaves the gap', async () => {
      const { department, minister, classId, studentId } = await newClassroom(server);
      const setClassArchived = (archived: boolean) =>
        minister.ok('updateClass', { params: { id: classId }, body: { archived } });
      await edit(minister, studentId, { archived: true });
      await setClassArchived(true);
      expect(await overview(minister, department.id, LAST_WEEK)).toMatchObject([{ unrecorded: 1 }]);
      expect(await overview(minister, department.id)).toEqual([]);

      server.now += 7 * DAY;
      await setClassArchived(false);
      await edit(minister, studentId, { archived: false });
      const weeks = [LAST_WEEK, THIS_WEEK, NEXT_WEEK].map((week) =>
        minister.namesIn(classId, week),
      );
      expect(await Promise.all(weeks)).toEqual([['김하은'], [], ['김하은']]);
    });

    test("a move undone in the same week leaves one place, and this week's record", async () => {
      const { department, minister, classId, studentId } = await newClassroom(server);
      const otherId = await department.addClass('소망반');
      await minister.write(studentId, { memo: 'kept' });
      for (const to of [otherId, classId, classId])
        await edit(minister, studentId, { classId: to });
      expect((await minister.roster(classId)).students).toMatchObject([
        { record: { memo: 'kept' } },
      ]);
      expect(await minister.namesIn(otherId)).toEqual([]);
    });
  });

  test('the timeline gives written weeks, newest first, twelve at a time', async () => {
    const { teacher, studentId: id } = await newClassroom(server);
    const weeks = Array.from({ length: 24 }, (_, index) => addWeeks(LAST_WEEK, -2 * index));
    for (const [index, week] of weeks.entries()) {
      await teacher.write(id, index % 2 ? { memo: week } : { attendance: 'absent' }, week);
    }
    await teacher.write(id, { attendance: 'unrecorded', memo: '' });

    const page = (before: string) =>
      teacher.ok('getTimeline', { params: { id }, query: { before } });
    const newer = await page('');
    const older = await page(String(newer.nextBefore));
    expect(newer.entries).toHaveLength(12);
    expect([...newer.entries, ...older.entries].map(({ weekKey }) => weekKey)).toEqual(weeks);
    expect(older.nextBefore).toBeNull();
  });
});
