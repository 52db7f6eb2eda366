import { addWeeks, nameKey } from '@ministry-records/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY, MINUTE } from '../../src/services/time';
import { newClassroom, newDepartment } from '../support/people';
import { LAST_WEEK, NEXT_WEEK, onEachEngine, THIS_WEEK, times } from '../support/server';

const SUNDAY_AFTERNOON = Date.parse('2027-01-10T15:00:00+09:00');
const WEEKS = [-3, -2, -1, 0].map((weeks) => addWeeks(THIS_WEEK, weeks));

onEachEngine((server) => {
  /** Two classes of two children, each with a teacher since the autumn. */
  async function newYear() {
    const today = server.now;
    server.now -= 100 * DAY;
    const department = await newDepartment(server);
    const { minister, id } = department;
    const classIds = [department.classId, await department.addClass('사랑반')];
    const teachers = [
      await department.addTeacher(classIds[0], '가'),
      await department.addTeacher(classIds[1], '나'),
    ];
    const children = await times(4, (at) =>
      department.addStudent(`아이 ${at}`, { classId: classIds[at % 2] }),
    );
    server.now = today;
    return {
      ...{ department, minister, classIds, teachers, children },
      edit: (at, body) => minister.ok('updateClass', { params: { id: classIds[at] }, body }),
      paste: (body) => minister.send('createStudents', { body: { departmentId: id, ...body } }),
      overview: async (weekKey) =>
        (await minister.ok('getOverview', { params: { id, weekKey } })).classes,
    };
  }

  test('no dated change alters a week before its Sunday, and a period equals its overviews', async () => {
    const change = fc.record({
      kind: fc.constantFrom('rename', 'teachers', 'move', 'archive', 'paste'),
      week: fc.integer({ min: -2, max: 1 }),
      which: fc.nat(3),
    });
    const property = fc.asyncProperty(
      fc.array(change, { minLength: 5, maxLength: 8 }),
      fc.boolean(),
      async (changes, isSunday) => {
        server.now = SUNDAY_AFTERNOON - (isSunday ? 0 : 4 * DAY);
        const { department, minister, classIds, teachers, children, edit, paste, overview } =
          await newYear();
        for (const [at, week] of WEEKS.slice(1).entries())
          await minister.write(children[at], { attendance: at ? 'present' : 'absent' }, week);
        const read = () =>
          Promise.all(
            WEEKS.map((weekKey) =>
              minister.ok('listRosters', { params: { id: department.id, weekKey } }),
            ),
          );
        const archived = new Set();
        let before = await read();
        for (const [step, { kind, week, which }] of changes.entries()) {
          server.now += MINUTE;
          const fromWeek = addWeeks(THIS_WEEK, week);
          const studentId = children[which];
          // Restoring is the exception: it brings back every week in which she has a record.
          if (archived.has(studentId)) continue;
          if (kind === 'archive') archived.add(studentId);
          await {
            rename: () => edit(which % 2, { name: `이름 ${step}`, fromWeek }),
            teachers: () =>
              edit(which % 2, { teacherUserIds: [teachers[which >> 1].id], fromWeek }),
            move: () =>
              minister.send('moveStudents', {
                body: { studentIds: [studentId], classId: classIds[step % 2], fromWeek },
              }),
            archive: () =>
              minister.send('moveStudents', {
                body: { studentIds: [studentId], archived: true, fromWeek },
              }),
            paste: () =>
              paste({
                firstWeek: fromWeek,
                students: [{ name: `새 ${step}`, classId: classIds[0] }],
                moves: [{ studentId, className: `새 반 ${step}` }],
              }),
          }[kind]();
          const after = await read();
          expect(after.slice(0, week + 3)).toEqual(before.slice(0, week + 3));
          before = after;
        }

        const { weeks } = await minister.ok('getAttendance', {
          params: { id: department.id },
          query: { from: WEEKS[0], to: NEXT_WEEK },
        });
        const overviews = await Promise.all(
          WEEKS.map(async (weekKey) => ({ weekKey, classes: await overview(weekKey) })),
        );
        expect(
          overviews.filter(({ classes }) => classes.some((one) => one.present + one.absent)),
        ).toMatchObject(weeks);
      },
    );
    await fc.assert(property, server.shareOf({ seed: 18, numRuns: 12 }));
  });

  test('after the last service, new names and teachers hold from next Sunday, and both teachers can write', async () => {
    server.now = SUNDAY_AFTERNOON;
    const {
      classIds,
      teachers: [old, next],
      children,
      edit,
    } = await newYear();
    await edit(0, { name: '2학넌', teacherUserIds: [next.id], fromWeek: NEXT_WEEK });
    await edit(0, { name: '2학년' });
    const write = (person, week) => person.tryWrite(children[0], { memo: server.time() }, week);
    server.now += MINUTE;
    expect([await write(old, THIS_WEEK), await write(next, THIS_WEEK)]).toEqual(['ok', 'ok']);

    server.now += 3 * DAY;
    expect([await old.roster(classIds[0]), await old.roster(classIds[0], NEXT_WEEK)]).toMatchObject(
      [
        { className: '기쁨반', teachers: [{ id: old.id }], canEdit: true, dutyThen: 'teacher' },
        { className: '2학년', teachers: [{ id: next.id }], canEdit: false, dutyThen: null },
      ],
    );
  });

  test('whoever had a class on Sunday can write that Sunday until the next one ends, and no other', async () => {
    const {
      teachers: [teacher],
      children,
      edit,
    } = await newYear();
    await edit(0, { teacherUserIds: [] });
    server.now = SUNDAY_AFTERNOON;
    const outcomes = () =>
      Promise.all(WEEKS.slice(1).map((week) => teacher.tryWrite(children[0], { memo: 'x' }, week)));
    expect(await outcomes()).toEqual(['read_only', 'ok', 'read_only']);
    server.now += DAY;
    expect(await outcomes()).toEqual(['read_only', 'read_only', 'read_only']);
  });

  test('once anyone is marked on a Sunday, an unmarked class moves from the next one too', async () => {
    server.now = SUNDAY_AFTERNOON;
    const { minister, classIds, children } = await newYear();
    await minister.write(children[0], { attendance: 'present' });
    const moved = await minister.ok('moveStudents', {
      body: { studentIds: [children[1]], classId: classIds[0] },
    });
    expect(moved.students).toMatchObject([{ classSince: NEXT_WEEK }]);
  });

  test('moved from next week, archived and restored, her mark counts in the class that she attended', async () => {
    const {
      department,
      minister,
      classIds,
      children: [id],
      overview,
    } = await newYear();
    await minister.write(id, { attendance: 'present' });
    const before = await overview(THIS_WEEK);
    const counted = await minister.ok('countMarks', {
      params: { id: department.id },
      query: { from: LAST_WEEK },
    });
    expect(counted.marks).toEqual([{ studentId: id, count: 1, lastWeek: THIS_WEEK }]);
    for (const body of [{ classId: classIds[1] }, { archived: true }, { archived: false }]) {
      await minister.ok('updateStudent', { params: { id }, body });
    }
    expect(await overview(THIS_WEEK)).toEqual(before);
  });

  test('a paste moves, archives and adds from one Sunday, all or none, and can be repeated', async () => {
    const { minister, classIds, children, paste, overview } = await newYear();
    await minister.write(children[0], { attendance: 'present' });
    const moves = [
      { studentId: children[0], className: '믿음반' },
      { studentId: children[1], archived: true },
    ];
    const tooMany = Array.from({ length: 2000 }, () => ({ name: '아이', classId: classIds[0] }));
    expect((await paste({ moves, students: tooMany })).outcome).toBe('limit_reached');
    const body = {
      moves,
      students: [{ id: crypto.randomUUID(), name: '새 친구', classId: classIds[1] }],
    };
    const saved = await paste(body);
    expect(saved.answer.students).toMatchObject([{ firstWeek: NEXT_WEEK }]);
    expect(await paste(body)).toEqual(saved);
    server.now += 7 * DAY;
    expect((await overview(NEXT_WEEK)).map(({ name, unrecorded }) => name + unrecorded)).toEqual([
      '기쁨반1',
      '믿음반1',
      '사랑반2',
    ]);
  });

  test('a joiner in a name does not keep namesakes apart', async () => {
    const { department, minister, classId } = await newClassroom(server);
    await department.addStudent('김하\u200d은');
    expect(nameKey('김하\u200d은')).toBe(nameKey('김하은'));
    expect((await minister.roster(classId)).students.map(({ nameTag }) => nameTag).sort()).toEqual([
      'A',
      'B',
    ]);
  });
});
