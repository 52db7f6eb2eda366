import { randomUUID } from 'node:crypto';
import { LIMITS, type RequestOf } from '@ministry-records/core';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { briefings, comments, notifications, placements, students } from '../../src/db/tables';
import { newClassroom, newDepartment, type Person } from '../support/people';
import { DAY, first, MINUTE, onEachEngine, times } from '../support/server';

onEachEngine((server) => {
  const brief = (
    author: Person,
    studentId: string,
    body = '연락이 닿지 않아요',
    priority: 'normal' | 'urgent' = 'normal',
  ) => author.ok('createBriefing', { body: { studentId, priority, body } });
  const comment = (author: Person, id: string, body = '심방할게요') =>
    author.ok('addComment', { params: { id }, body: { body } });
  const update = (person: Person, id: string, body: RequestOf<'updateBriefing'>['body']) =>
    person.ok('updateBriefing', { params: { id }, body });
  const box = async (person: Person, query: RequestOf<'listBriefings'>['query'] = {}) =>
    (await person.ok('listBriefings', { query })).briefings;
  const typesFor = async (person: Person) => (await person.notifications()).map(({ type }) => type);

  test('a briefing reaches the ministers, and a reply reaches its author as unread', async () => {
    const { department, teacher, minister, studentId } = await newClassroom(server);
    const [second, colleague] = [await department.addMinister(), await department.addTeacher()];
    const { id, unread } = await brief(teacher, studentId, 'Please call', 'urgent');
    expect(unread).toBe(false);
    expect(await box(minister)).toMatchObject([
      { id, unread: true, studentName: '김하은', authorName: '박지영' },
    ]);
    expect(await box(minister, { only: 'unreadReplies' })).toEqual([]);

    server.now += MINUTE;
    await comment(minister, id, 'I will');
    expect(await box(teacher, { only: 'unreadReplies' })).toMatchObject([
      { id, unread: true, lastCommentBody: 'I will', lastCommentAt: server.time() },
    ]);
    expect(await teacher.notifications()).toMatchObject([
      { type: 'reply', refId: id, subjectName: '김하은', read: false },
    ]);
    await comment(teacher, id, 'Thanks');
    expect(await Promise.all([minister, second, colleague].map(typesFor))).toEqual([
      ['reply', 'newBriefing'],
      ['reply', 'newBriefing'],
      [],
    ]);
    expect(await box(colleague)).toEqual([]);
    const thread = await teacher.ok('getBriefing', { params: { id } });
    expect(thread.comments).toMatchObject([
      { body: 'I will', authorName: '교역자' },
      { body: 'Thanks' },
    ]);
  });

  test("reading clears the dot and one's own notifications, until someone else writes", async () => {
    const { teacher, minister, studentId } = await newClassroom(server);
    const { id } = await brief(teacher, studentId);
    await comment(minister, id);
    expect((await update(teacher, id, { read: true })).unread).toBe(false);
    expect(await teacher.notifications()).toMatchObject([{ read: true }]);
    expect(await minister.notifications()).toMatchObject([{ read: false }]);
    await minister.ok('readNotification', {
      params: { id: first(await minister.notifications()).id },
    });
    expect(await minister.notifications()).toMatchObject([{ read: true }]);

    await comment(teacher, id);
    expect(await box(teacher)).toMatchObject([{ unread: false }]);
    await comment(minister, id);
    expect(await box(teacher)).toMatchObject([{ unread: true }]);
    await update(teacher, id, { read: true });
    expect((await update(teacher, id, { read: false })).unread).toBe(true);
  });

  test('only a minister closes or reopens, and a comment reopens', async () => {
    const { teacher, minister, studentId } = await newClassroom(server);
    const { id } = await brief(teacher, studentId);
    await update(minister, id, { status: 'closed' });
    expect(
      await teacher.outcome('updateBriefing', { params: { id }, body: { status: 'open' } }),
    ).toBe('no_access');
    expect(await box(teacher, { status: 'open' })).toEqual([]);
    expect(await box(teacher, { status: 'closed' })).toMatchObject([{ id }]);
    await comment(teacher, id);
    expect(await box(minister, { status: 'open' })).toMatchObject([{ id }]);
  });

  test('sending again makes no duplicate, notifies once and does not reopen', async () => {
    const { teacher, minister, studentId } = await newClassroom(server);
    const briefing = { id: randomUUID(), studentId, priority: 'normal', body: 'once' } as const;
    const reply = { params: { id: briefing.id }, body: { id: randomUUID(), body: 'once' } };
    await times(3, () => teacher.ok('createBriefing', { body: briefing }));
    await times(3, () => minister.ok('addComment', reply));
    await update(minister, briefing.id, { status: 'closed' });
    await minister.ok('addComment', reply);

    expect(await teacher.ok('getBriefing', reply)).toMatchObject({
      status: 'closed',
      comments: [{ body: 'once' }],
    });
    expect([await typesFor(minister), await typesFor(teacher)]).toEqual([
      ['newBriefing'],
      ['reply'],
    ]);
    expect([
      await minister.outcome('createBriefing', { body: briefing }),
      await teacher.outcome('createBriefing', { body: { ...briefing, body: 'edited' } }),
      await teacher.outcome('addComment', reply),
    ]).toEqual(['id_taken', 'id_taken', 'id_taken']);
  });

  test('the box pages through urgent open briefings first, then by latest activity', async () => {
    const { department, teacher, minister, studentId } = await newClassroom(server);
    const send = async (body: string, priority?: 'urgent') => {
      server.now += MINUTE;
      return (await brief(teacher, studentId, body, priority)).id;
    };
    await send('urgent', 'urgent');
    await update(minister, await send('urgent but closed', 'urgent'), { status: 'closed' });
    const answered = await send('answered');
    await send('newest');
    server.now += MINUTE;
    await comment(minister, answered);

    const bodies = [];
    let cursor: string | undefined;
    do {
      const page = await minister.ok('listBriefings', {
        query: { departmentId: department.id, limit: 1, cursor },
      });
      bodies.push(...page.briefings.map(({ body }) => body));
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    expect(bodies).toEqual(['urgent', 'answered', 'newest', 'urgent but closed']);
  });

  test('notifications from one moment are each on exactly one page', async () => {
    const { teacher, minister, studentId } = await newClassroom(server);
    const sent = await times(4, () => brief(teacher, studentId));
    const top = await minister.ok('listNotifications', { query: { limit: 2 } });
    const rest = await minister.ok('listNotifications', {
      query: { limit: 2, cursor: String(top.nextCursor) },
    });
    const refIds = [...top.notifications, ...rest.notifications].map(({ refId }) => refId);
    expect(refIds.sort()).toEqual(sent.map(({ id }) => id).sort());
    expect(rest.nextCursor).toBeNull();
  });

  test('a notification holds no name, and is listed only while its subject may be seen', async () => {
    const { department, teacher, minister, studentId } = await newClassroom(server);
    const second = await department.addMinister();
    const { id } = await brief(teacher, studentId);
    await comment(minister, id);
    await minister.ok('updateStudent', { params: { id: studentId }, body: { name: '김하늘' } });
    expect(await second.notifications()).toMatchObject([{ subjectName: '김하늘' }]);

    await second.ok('endMembership', { params: { id: second.membershipId } });
    await department.join(second, null);
    await department.remove(teacher);
    expect([
      await second.notifications(),
      await teacher.notifications(),
      await box(teacher),
    ]).toEqual([[], [], []]);
    expect(await box(minister)).toMatchObject([{ authorName: '박지영' }]);
  });

  test('what is unread is listed urgent first, from every department, closed threads included', async () => {
    const { department, teacher, minister, studentId } = await newClassroom(server);
    const other = await newDepartment(server, department.churchId);
    await other.join(teacher, null);
    const threads = [
      [minister, await brief(teacher, studentId, 'was urgent', 'urgent')],
      [
        other.minister,
        await brief(teacher, await other.addStudent('남태윤'), 'elsewhere', 'urgent'),
      ],
      [minister, await brief(teacher, studentId, 'read')],
      [minister, await brief(teacher, studentId, 'latest')],
    ] as const;
    for (const [answerer, { id }] of threads) {
      server.now += MINUTE;
      await comment(answerer, id);
    }
    await update(minister, threads[0][1].id, { status: 'closed' });
    await update(teacher, threads[2][1].id, { read: true });

    const top = await teacher.ok('listBriefings', { query: { only: 'unread', limit: 2 } });
    const rest = await box(teacher, { only: 'unread', cursor: String(top.nextCursor) });
    expect([...top.briefings, ...rest].map(({ body }) => body)).toEqual([
      'elsewhere',
      'latest',
      'was urgent',
    ]);
    expect(
      await box(teacher, { only: 'unreadReplies', departmentId: department.id, status: 'open' }),
    ).toMatchObject([{ body: 'latest', hasUnreadReply: true }]);
    expect(await other.minister.notifications()).toMatchObject([{ urgent: true }]);
  });

  test('to a new minister, only what is written after she joined is unread', async () => {
    const { department, teacher, studentId } = await newClassroom(server);
    const { id } = await brief(teacher, studentId);
    await comment(teacher, (await brief(teacher, studentId)).id);
    const newcomer = await department.addMinister();
    expect(await box(newcomer)).toMatchObject([{ unread: false }, { unread: false }]);
    await comment(teacher, id);
    expect(await box(newcomer, { only: 'unread' })).toMatchObject([{ id }]);
  });

  test('a writer can learn beforehand that her words would reach nobody', async () => {
    const { department, teacher, minister, studentId } = await newClassroom(server);
    const { id } = await brief(teacher, studentId);
    const reach = async (person: Person) => [
      (await person.ok('countBriefingRecipients', { params: { id: department.id } })).recipients,
      (await person.ok('getBriefing', { params: { id } })).recipients,
    ];
    expect([await reach(teacher), await reach(minister)]).toEqual([
      [1, 1],
      [0, 1],
    ]);
    await department.remove(teacher);
    await department.addMinister();
    expect(await reach(minister)).toEqual([1, 0]);
  });

  test("briefings and notifications carry a namesake's tag, and go with her row", async () => {
    const { teacher, minister, studentId } = await newClassroom(server);
    await comment(minister, (await brief(teacher, studentId)).id);
    const { db } = server.context;
    const hers = eq(students.id, studentId);
    await db.asOwnerBypassingRowSecurity((tx) =>
      tx.update(students).set({ nameTag: '2018' }).where(hers),
    );
    expect([await box(teacher), await teacher.notifications()]).toMatchObject([
      [{ nameTag: '2018' }],
      [{ nameTag: '2018' }],
    ]);
    await db.asOwnerBypassingRowSecurity(async (tx) => {
      await tx.delete(placements).where(eq(placements.studentId, studentId));
      await tx.delete(students).where(hers);
      expect(await tx.$count(notifications, eq(notifications.userId, teacher.id))).toBe(0);
    });
    expect(await box(minister)).toEqual([]);
  });

  test('one person sends a limited number in a day, and a retry of the last is not refused', async () => {
    const { department, teacher, minister, studentId } = await newClassroom(server);
    const sent = { authorId: teacher.id, body: 'x', createdAt: server.time() };
    await server.context.db.asOwnerBypassingRowSecurity(async (tx) => {
      const earlier = await tx
        .insert(briefings)
        .values(
          Array(LIMITS.briefingsPerDay - 1).fill({
            ...sent,
            studentId,
            departmentId: department.id,
            priority: 'normal',
          }),
        )
        .returning();
      await tx.insert(comments).values(
        Array.from({ length: LIMITS.commentsPerDay - 1 }, (_, index) => ({
          ...sent,
          briefingId: earlier[index % earlier.length]?.id ?? '',
        })),
      );
    });
    const send = async (person: Person, id: string, thread: string) => [
      await person.outcome('createBriefing', {
        body: { id, studentId, priority: 'urgent', body: 'x' },
      }),
      await person.outcome('addComment', { params: { id: thread }, body: { id, body: 'x' } }),
    ];
    const last = randomUUID();
    expect(await send(teacher, last, last)).toEqual(['ok', 'ok']);
    expect(await send(teacher, last, last)).toEqual(['ok', 'ok']);
    expect(await send(teacher, randomUUID(), last)).toEqual(['limit_reached', 'limit_reached']);
    expect(await send(minister, randomUUID(), last)).toEqual(['ok', 'ok']);
    server.now += DAY + MINUTE;
    expect(await send(teacher, randomUUID(), last)).toEqual(['ok', 'ok']);
  });

  test('a full thread refuses another comment', async () => {
    const { teacher, studentId } = await newClassroom(server);
    const { id } = await brief(teacher, studentId);
    const filler = { briefingId: id, authorId: teacher.id, body: 'x', createdAt: server.time() };
    await server.context.db.asOwnerBypassingRowSecurity((tx) =>
      tx.insert(comments).values(Array(LIMITS.commentsPerBriefing - 1).fill(filler)),
    );
    await comment(teacher, id);
    expect(await teacher.outcome('addComment', { params: { id }, body: { body: 'x' } })).toBe(
      'limit_reached',
    );
  });
});
