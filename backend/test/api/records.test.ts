import { LIMITS, recordIdOf, type WeekRecord } from '@ministry-records/core';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { newClassroom } from '../support/people';
import { DAY, first, MINUTE, onEachEngine, THIS_WEEK, times } from '../support/server';

onEachEngine((server) => {
  const minutesAgo = (minutes: number) => server.time(-minutes * MINUTE);
  const replaced = ({ replacedMemos }: Pick<WeekRecord, 'replacedMemos'>) =>
    replacedMemos.map(({ memo }) => memo);

  describe('last write wins', () => {
    test('for each field by itself, and the loser is told how things stand', async () => {
      const { teacher, minister, studentId } = await newClassroom(server);
      await teacher.write(studentId, { attendance: 'absent', updatedAt: minutesAgo(1) });
      const stands = await minister.write(studentId, {
        memo: 'older',
        attendance: 'present',
        updatedAt: minutesAgo(5),
      });
      expect(stands).toMatchObject({
        id: recordIdOf(studentId, THIS_WEEK),
        attendance: 'absent',
        attendanceUpdatedAt: minutesAgo(1),
        memo: 'older',
        memoUpdatedAt: minutesAgo(5),
        updatedBy: teacher.id,
        updatedAt: minutesAgo(1),
      });
      expect(
        await minister.write(studentId, { attendance: 'present', updatedAt: minutesAgo(2) }),
      ).toEqual(stands);
      expect((await teacher.write(studentId, { attendance: 'present' })).memo).toBe('older');
      expect((await minister.write(studentId, { memo: '' })).memo).toBe('');
    });

    test('with a stamp in the future counting as now', async () => {
      const { teacher, minister, studentId } = await newClassroom(server);
      const fast = { attendance: 'present', updatedAt: '9999-12-31T23:59:59-12:00' } as const;
      expect((await teacher.write(studentId, fast)).attendanceUpdatedAt).toBe(server.time());
      const sameMoment = await minister.write(studentId, {
        attendance: 'absent',
        updatedAt: server.time(1),
      });
      expect(sameMoment.attendance).toBe('absent');
      server.now += 1000;
      expect((await minister.write(studentId, { attendance: 'unrecorded' })).attendance).toBe(
        'unrecorded',
      );
    });

    test('with equal stamps settled the same way in either order', async () => {
      const { department, teacher, minister, studentId } = await newClassroom(server);
      const twin = await department.addStudent('쌍둥이');
      await teacher.write(studentId, { memo: 'teacher' });
      const oneWay = await minister.write(studentId, { memo: 'minister' });
      await minister.write(twin, { memo: 'minister' });
      const otherWay = await teacher.write(twin, { memo: 'teacher' });
      expect([otherWay.memo, replaced(otherWay)]).toEqual([oneWay.memo, replaced(oneWay)]);
      expect(replaced(oneWay)).toHaveLength(1);
    });

    test('when first writes from many devices arrive at once', async () => {
      const { teacher, classId, studentId } = await newClassroom(server);
      await times(12, (index) =>
        teacher.onDevice(`phone ${index}`).write(studentId, {
          memo: `memo ${'ABCDEFGHIJKL'[index]}`,
          updatedAt: minutesAgo(index),
        }),
      );
      const { record } = first((await teacher.roster(classId)).students);
      expect(record.memo).toBe('memo A');
      expect(replaced(record)).toEqual(['memo B']);
    });
  });

  test('a replay changes nothing, even stamped in the future and after later edits', async () => {
    const { teacher, minister, studentId } = await newClassroom(server);
    const write = { attendance: 'present', memo: 'first', updatedAt: server.time(DAY) } as const;
    const written = await teacher.write(studentId, write);
    server.now += MINUTE;
    expect(await teacher.write(studentId, write)).toEqual(written);

    await teacher.write(studentId, { memo: 'her own second', updatedAt: server.time(DAY) });
    server.now += MINUTE;
    const edited = await minister.write(studentId, { attendance: 'absent', memo: 'third' });
    server.now += MINUTE;
    expect(await teacher.write(studentId, write)).toEqual(edited);
  });

  test('the revision grows with every change, even if the clock goes back', async () => {
    const { teacher, studentId } = await newClassroom(server);
    const { revision } = await teacher.write(studentId, { attendance: 'present' });
    expect(revision).toBe(server.now);
    server.now -= MINUTE;
    expect((await teacher.write(studentId, { memo: 'later' })).revision).toBe(revision + 1);
  });

  test('a memo comes back as typed, up to 2,000 code points', async () => {
    const { teacher, classId, studentId } = await newClassroom(server);
    const typed = [
      `  "'); drop table students; -- \\u0000 {a,b} $1\r\n\t${'한글'.normalize('NFD')} `,
      '🙏'.repeat(LIMITS.memo),
    ];
    for (const memo of typed) {
      server.now += 1;
      expect((await teacher.write(studentId, { memo })).memo).toBe(memo);
      expect(await teacher.tryWrite(studentId, { memo: '가'.repeat(LIMITS.memo + 1) })).toBe(
        'invalid_input',
      );
      expect(first((await teacher.roster(classId)).students).record.memo).toBe(memo);
    }
  });

  describe('a memo that loses to one whose writer had not seen it', () => {
    test.each([
      ['first', (writes: (() => Promise<WeekRecord>)[]) => writes],
      ['last', (writes: (() => Promise<WeekRecord>)[]) => writes.reverse()],
    ])('is kept until dismissed, when it arrives %s', async (_, inOrder) => {
      const { department, teacher, minister, studentId } = await newClassroom(server);
      const losing = () =>
        teacher.write(studentId, {
          memo: 'hers',
          updatedAt: minutesAgo(5),
          seenMemoUpdatedAt: null,
        });
      const winning = () => minister.write(studentId, { memo: 'his', seenMemoUpdatedAt: null });
      const answers = [];
      for (const write of inOrder([losing, winning])) answers.push(await write());
      const [one, both] = answers as [WeekRecord, WeekRecord];
      expect(both).toMatchObject({
        memo: 'his',
        replacedMemos: [{ memo: 'hers', authorName: '박지영', writtenAt: minutesAgo(5) }],
      });
      expect(both.revision).toBeGreaterThan(one.revision);

      const dismissal = { params: { id: first(both.replacedMemos).id } };
      const reader = await department.addTeacher(null);
      expect(await reader.outcome('dismissReplacedMemo', dismissal)).toBe('read_only');
      const dismissed = await teacher.ok('dismissReplacedMemo', dismissal);
      expect(dismissed).toMatchObject({
        memo: 'his',
        replacedMemos: [],
        revision: both.revision + 1,
      });
      expect(await minister.ok('dismissReplacedMemo', dismissal)).toEqual(dismissed);
      expect([await losing(), await winning()]).toEqual([dismissed, dismissed]);
    });

    test('is not kept if it was seen, empty, the same text, or from the same phone', async () => {
      const { teacher, minister, studentId } = await newClassroom(server);
      await teacher.write(studentId, { memo: 'draft', updatedAt: minutesAgo(9) });
      await teacher.write(studentId, { memo: 'fuller', updatedAt: minutesAgo(7) });
      await minister.write(studentId, {
        memo: 'same',
        updatedAt: minutesAgo(6),
        seenMemoUpdatedAt: minutesAgo(7),
      });
      await teacher.write(studentId, { memo: 'same', updatedAt: minutesAgo(4) });
      const last = await minister.write(studentId, { memo: '', updatedAt: minutesAgo(5) });
      expect(last).toMatchObject({ memo: 'same', replacedMemos: [] });
    });

    test('is kept when it is retried after a later memo from another writer on that phone', async () => {
      const { teacher, studentId } = await newClassroom(server);
      await teacher.write(studentId, { memo: 'written afresh', writerId: 'second' });
      const retried = await teacher.write(studentId, { memo: 'refused', updatedAt: minutesAgo(8) });
      expect([retried.memo, replaced(retried)]).toEqual(['written afresh', ['refused']]);
    });

    test('stays on the timeline under an emptied memo, with the name of an author who has left', async () => {
      const { department, teacher, minister, studentId: id } = await newClassroom(server);
      await teacher.write(id, { memo: 'hers', updatedAt: minutesAgo(1) });
      await minister.write(id, { memo: '' });
      await department.remove(teacher);
      const { entries } = await minister.ok('getTimeline', { params: { id }, query: {} });
      expect(entries).toMatchObject([
        { memo: '', replacedMemos: [{ memo: 'hers', authorName: '박지영' }] },
      ]);
    });

    test('in any schedule of three devices, is gone only if its replacer had seen it', async () => {
      const { department, teacher, minister } = await newClassroom(server);
      const devices = [teacher, teacher.onDevice('tablet'), minister];
      const step = fc.record({
        device: fc.nat(2),
        pause: fc.nat(2),
        skew: fc.integer({ min: -3, max: 3 }),
        hearsReply: fc.boolean(),
        replays: fc.nat(),
      });
      const losesNothing = fc.asyncProperty(
        fc.array(step, { minLength: 2, maxLength: 8 }),
        async (steps) => {
          const studentId = await department.addStudent('학생');
          const onScreen = new Map<number, WeekRecord>();
          const sent: {
            device: number;
            memo: string;
            sawMemo?: string;
            send(): Promise<WeekRecord>;
          }[] = [];
          for (const [index, { device, pause, skew, hearsReply, replays }] of steps.entries()) {
            server.now += pause;
            const seen = onScreen.get(device);
            const body = {
              memo: `memo ${index}`,
              updatedAt: server.time(skew),
              seenMemoUpdatedAt: seen?.memoUpdatedAt,
            };
            const send = () => first(devices.slice(device)).write(studentId, body);
            sent.push({ device, memo: body.memo, sawMemo: seen?.memo, send });
            const record = await send();
            if (hearsReply) onScreen.set(device, record);
            expect(await sent[replays % sent.length]?.send()).toEqual(record);

            const versions = await minister.versions(studentId);
            const authorOf = (write) => devices[write.device].id;
            // An author's newer collision sends her older one to her versions.
            const setAside = sent.filter(
              (write) =>
                record.replacedMemos.some(({ authorId }) => authorId === authorOf(write)) &&
                (versions.some(({ memo }) => memo === write.memo) ||
                  sent.filter((other) => authorOf(other) === authorOf(write)).length > 6),
            );
            const shown = [record.memo, ...replaced(record), ...setAside.map(({ memo }) => memo)];
            for (const write of sent.filter(({ memo }) => !shown.includes(memo))) {
              const knowingly = sent.filter(
                (other) =>
                  other !== write &&
                  (other.sawMemo === write.memo || other.device === write.device),
              );
              expect(knowingly).not.toEqual([]);
            }
          }
        },
      );
      await fc.assert(losesNothing, server.shareOf({ seed: 7, numRuns: 60 }));
    });
  });
});
