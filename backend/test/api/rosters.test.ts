import {
  addWeeks,
  attendanceRate,
  BLANK_RECORD,
  byShownName,
  progress,
  weekKeyAt,
} from '@ministry-records/core';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { rowsOf } from '../../src/db/engines/rows';
import { underRowSecurity } from '../../src/services/caller';
import { newChurch, newClassroom, newDepartment, newPerson, type Person } from '../support/people';
import { first, LAST_WEEK, onEachEngine, THIS_WEEK, times } from '../support/server';

onEachEngine((server) => {
  const overview = async (person: Person, id: string, weekKey = THIS_WEEK) =>
    (await person.ok('getOverview', { params: { id, weekKey } })).classes;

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
      expect(students[1].id < students[2].id).toBe(true);
      expect(
        students
          .sort(byShownName)
          .slice(1, 3)
          .map(({ nameTag }) => nameTag),
      ).toEqual(['2018', '2019']);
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
