import { tally } from '@ministry-records/core';
import { beforeAll, expect, test } from 'vitest';
import { DEMO, seedDemo } from '../../src/cli/demo-data';
import { newPerson } from '../support/people';
import { first, LAST_WEEK, onEachEngine, THIS_WEEK } from '../support/server';

onEachEngine((server) => {
  beforeAll(() => seedDemo(server.context));

  async function signIn(email: string) {
    const tokens = await server.client().ok('signIn', { body: { email, password: DEMO.password } });
    const client = server.client({ authorization: `Bearer ${tokens.accessToken}` });
    return { client, membership: first((await client.ok('getMe')).memberships) };
  }

  test('PIN 4821 needs no church, and leads to five unrecorded students with earlier memos', async () => {
    const person = await newPerson(server);
    const offer = await person.ok('verifyPin', { body: { pin: DEMO.pin } });
    expect(offer.departments.map(({ name }) => name)).toEqual(['중고등부', '초등부']);
    expect(offer.classes).toMatchObject([
      { name: '기쁨반', studentCount: 5, hasTeacher: false },
      { name: '사랑반', studentCount: 3, hasTeacher: true },
      { name: '소망반', studentCount: 12, hasTeacher: true },
    ]);

    const classId = first(offer.classes).id;
    await person.ok('join', { body: { joinTicket: offer.joinTicket, classId } });
    const { students } = await person.roster(classId);
    expect(students.map(({ name }) => name)).toEqual([
      '김하은',
      '박서준',
      '이도윤',
      '정민준',
      '최지우',
    ]);
    expect(tally(students.map(({ record }) => record.attendance)).unrecorded).toBe(5);
    expect(first(students).lastWeek).toMatchObject({
      attendance: 'absent',
      memo: 'Grandma in hospital',
    });

    const [haeun, seojun] = await Promise.all(
      students.map(({ id }) => person.ok('getTimeline', { params: { id }, query: {} })),
    );
    expect(haeun?.entries).toHaveLength(3);
    expect(seojun?.nextBefore).not.toBeNull();
  });

  test("on a weekday the teacher's class is partly recorded for last Sunday, and nothing for the next", async () => {
    const { client, membership } = await signIn(DEMO.accounts.teacher);
    const classesIn = async (weekKey: string) =>
      (await client.ok('getOverview', { params: { id: membership.departmentId, weekKey } }))
        .classes;
    expect(await classesIn(LAST_WEEK)).toMatchObject([
      { name: '기쁨반', unrecorded: 0 },
      { name: '사랑반', unrecorded: 0 },
      { name: '소망반', present: 6, absent: 1, unrecorded: 5, teachers: [{}, {}] },
    ]);
    expect((await classesIn(THIS_WEEK)).map(({ present, absent }) => present + absent)).toEqual([
      0, 0, 0,
    ]);
  });

  test('its rosters show an older memo, and children who are away', async () => {
    const { client, membership } = await signIn(DEMO.accounts.teacher);
    const params = { id: String(membership.classId), weekKey: THIS_WEEK };
    const { students } = await client.ok('getRoster', { params });
    expect(students.filter(({ away }) => away)).toMatchObject([
      { name: '문시우', guardianNote: expect.stringContaining('010-') },
      { name: '한소율' },
    ]);
    expect(students.find(({ name }) => name === '오하준')?.earlierMemo?.weekKey).toBe('2026-12-13');
  });

  test('its notifications are dated after the Sundays that they are about', async () => {
    const { client } = await signIn(DEMO.accounts.teacher);
    expect((await client.ok('listNotifications', { query: {} })).notifications).toMatchObject([
      { type: 'reminder', weekKey: LAST_WEEK, createdAt: '2027-01-03T04:00:00.000Z', read: false },
      { type: 'reply', subjectName: '임건우', createdAt: '2026-12-29T04:00:00.000Z', read: false },
      { type: 'reply', subjectName: '서지호', createdAt: '2026-12-22T04:00:00.000Z', read: true },
    ]);
  });

  test('the substitute may record in two classes, and the youth minister in her own', async () => {
    const editable = async (email: string) => {
      const { client, membership } = await signIn(email);
      const params = { id: membership.departmentId, weekKey: THIS_WEEK };
      const { rosters } = await client.ok('listRosters', { params });
      return rosters.filter(({ canEdit }) => canEdit).map(({ className }) => className);
    };
    expect(await editable(DEMO.accounts.substitute)).toEqual(['사랑반', '소망반']);
    expect(await editable(DEMO.accounts.youth)).toEqual(['믿음반']);
    expect(await editable(DEMO.accounts.minister)).toHaveLength(3);
  });
});
