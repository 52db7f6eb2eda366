import { expect, test } from 'vitest';
import { newClassroom } from '../support/people';
import { MINUTE, onEachEngine } from '../support/server';

onEachEngine((server) => {
  const bulk = (attendance, minutesAgo) => ({
    ...tap(attendance, minutesAgo),
    bulk: true as const,
  });
  const tap = (attendance, minutesAgo) => ({
    attendance,
    updatedAt: server.time(-minutesAgo * MINUTE),
  });

  test.each([
    ['made first', 9, 5],
    ['made last', 5, 9],
  ])(
    'a tap %s beats a bulk mark and its undoing, in any order of arrival',
    async (_, tapped, filled) => {
      const { department, teacher, minister } = await newClassroom(server);
      for (const place of [0, 1, 2]) {
        const id = await department.addStudent(`학생 ${place}`);
        const writes = [
          () => teacher.write(id, bulk('present', filled)),
          () => teacher.write(id, bulk('unrecorded', 1)),
        ];
        writes.splice(place, 0, () => minister.write(id, tap('absent', tapped)));
        const marks = [];
        for (const write of writes) marks.push((await write()).attendance);
        expect(marks.slice(place)).toEqual(Array(3 - place).fill('absent'));
      }
    },
  );

  test("undoing clears only the caller's own bulk mark, and a replay does not bring it back", async () => {
    const { teacher, minister, studentId: id } = await newClassroom(server);
    const filled = await teacher.write(id, bulk('present', 9));
    expect(filled).toMatchObject({
      attendance: 'present',
      bulkMarkedBy: teacher.id,
      updatedBy: teacher.id,
    });
    expect(await minister.write(id, bulk('present', 8))).toEqual(filled);
    expect(await minister.write(id, bulk('unrecorded', 7))).toEqual(filled);

    const undone = await teacher.write(id, bulk('unrecorded', 6));
    expect(undone).toMatchObject({ attendance: 'unrecorded', bulkMarkedBy: null });
    expect(undone.revision).toBeGreaterThan(filled.revision);
    expect(await teacher.write(id, bulk('present', 9))).toEqual(undone);
  });

  test('a child tapped present is no longer in the bulk mark', async () => {
    const { teacher, studentId: id } = await newClassroom(server);
    await teacher.write(id, bulk('present', 9));
    await teacher.write(id, tap('present', 8));
    expect((await teacher.write(id, bulk('unrecorded', 7))).attendance).toBe('present');
  });

  test.each([
    [9, 5, 'present'],
    [5, 9, 'unrecorded'],
  ])(
    'a tap back to unrecorded %i minutes ago and a bulk mark %i ago leave %s',
    async (tapped, filled, left) => {
      const { department, teacher, minister, studentId: id } = await newClassroom(server);
      const twin = await department.addStudent('쌍둥이');
      await minister.write(id, tap('unrecorded', tapped));
      await teacher.write(twin, bulk('present', filled));
      expect((await teacher.write(id, bulk('present', filled))).attendance).toBe(left);
      expect((await minister.write(twin, tap('unrecorded', tapped))).attendance).toBe(left);
    },
  );
});
