import { expect, test } from 'vitest';
import { sendDueReminders } from '../../src/jobs/reminders';
import { newChurch, newClassroom, type Person } from '../support/people';
import { DAY, NEXT_WEEK, onEachEngine, THIS_WEEK, times } from '../support/server';

const SUNDAY_13_IN_SEOUL = Date.parse('2027-01-10T04:00:00Z');
const SUNDAY_13_IN_NEW_YORK = Date.parse('2027-01-10T18:00:00Z');

onEachEngine((server) => {
  const runAt = (now: number) => {
    server.now = now;
    return sendDueReminders(server.context);
  };
  const remindedWeeks = async (person: Person) =>
    (await person.notifications()).map(({ weekKey }) => weekKey);

  test('two teachers get one reminder each a week, however often and at once the job runs', async () => {
    const { department, teacher, classId } = await newClassroom(server);
    const coTeacher = await department.addTeacher();
    await times(2, () => runAt(SUNDAY_13_IN_SEOUL));
    await runAt(SUNDAY_13_IN_SEOUL + DAY);
    for (const person of [teacher, coTeacher]) {
      expect(await person.notifications()).toMatchObject([
        { type: 'reminder', refId: classId, subjectName: '기쁨반', weekKey: THIS_WEEK },
      ]);
    }
    await runAt(SUNDAY_13_IN_SEOUL + 7 * DAY);
    expect(await remindedWeeks(teacher)).toEqual([NEXT_WEEK]);
  });

  test("it is due at 13:00 in the church's own zone, and not for a week before she joined", async () => {
    const seoul = await newClassroom(server);
    const newYork = await newClassroom(
      server,
      (await newChurch(server, 'America/New_York')).churchId,
    );
    const countsAt = async (now: number) => {
      await runAt(now);
      return [
        (await remindedWeeks(seoul.teacher)).length,
        (await remindedWeeks(newYork.teacher)).length,
      ];
    };
    expect(await countsAt(server.now)).toEqual([0, 0]);
    expect(await countsAt(SUNDAY_13_IN_SEOUL - 1)).toEqual([0, 0]);
    expect(await countsAt(SUNDAY_13_IN_SEOUL)).toEqual([1, 0]);
    expect(await countsAt(SUNDAY_13_IN_NEW_YORK - 1)).toEqual([1, 0]);
    expect(await countsAt(SUNDAY_13_IN_NEW_YORK)).toEqual([1, 1]);
  });

  test('it comes late if no server ran on Sunday, and a memo alone does not stop it', async () => {
    const { teacher, studentId } = await newClassroom(server);
    await teacher.write(studentId, { memo: 'no attendance yet' });
    await runAt(SUNDAY_13_IN_SEOUL + 2 * DAY);
    expect(await remindedWeeks(teacher)).toEqual([THIS_WEEK]);
  });

  test('it is listed only while she teaches the class and a child is unrecorded', async () => {
    const { department, minister, teacher, classId, studentId } = await newClassroom(server);
    const coTeacher = await department.addTeacher();
    await runAt(SUNDAY_13_IN_SEOUL);
    await minister.ok('updateClass', {
      params: { id: classId },
      body: { teacherUserIds: [teacher.id] },
    });
    expect([await remindedWeeks(teacher), await remindedWeeks(coTeacher)]).toEqual([
      [THIS_WEEK],
      [],
    ]);
    await teacher.write(studentId, { attendance: 'present' });
    expect(await remindedWeeks(teacher)).toEqual([]);
  });

  test('one run with the clock a year ahead leaves nothing behind, and stops no later reminder', async () => {
    const { teacher } = await newClassroom(server);
    await runAt(SUNDAY_13_IN_SEOUL);
    await runAt(SUNDAY_13_IN_SEOUL + 365 * DAY);
    await runAt(SUNDAY_13_IN_SEOUL + DAY);
    expect(await remindedWeeks(teacher)).toEqual([THIS_WEEK]);
    await runAt(SUNDAY_13_IN_SEOUL + 7 * DAY);
    expect(await remindedWeeks(teacher)).toEqual([NEXT_WEEK]);
  });

  test('one that is never opened goes when the next Sunday comes', async () => {
    const { teacher } = await newClassroom(server);
    await runAt(SUNDAY_13_IN_SEOUL);
    server.now = Date.parse('2027-01-16T23:59:00+09:00');
    expect(await remindedWeeks(teacher)).toEqual([THIS_WEEK]);
    server.now += 60_000;
    expect(await remindedWeeks(teacher)).toEqual([]);
  });

  test('none goes to a finished or empty class, a substitute, a minister or someone who turned it off', async () => {
    const finished = await newClassroom(server);
    await finished.teacher.write(finished.studentId, { attendance: 'absent' });
    const { department, minister, teacher, classId } = await newClassroom(server);
    const substitute = await department.addTeacher(await department.addClass('빈 반'));
    await minister.ok('updateClass', {
      params: { id: classId },
      body: { substituteUserIds: [substitute.id] },
    });
    await teacher.ok('updateMe', { body: { remindersOn: false } });

    await runAt(SUNDAY_13_IN_SEOUL);
    const people = [finished.teacher, substitute, minister, teacher];
    expect(await Promise.all(people.map(remindedWeeks))).toEqual([[], [], [], []]);
  });
});
