import fc from 'fast-check';
import { expect, test } from 'vitest';
import { users } from '../../src/db/tables';
import { hashPassword } from '../../src/services/passwords';
import { newClassroom, newDepartment, newPerson } from '../support/people';
import { first, onEachEngine, THIS_WEEK, times } from '../support/server';

onEachEngine((server) => {
  const verify = async (department, pin, invitationKey?, person?) =>
    (person ?? (await newPerson(server))).send('verifyPin', {
      body: { pin, churchId: department.churchId, invitationKey },
    });

  async function statusOfJoin(department, key?) {
    const person = await newPerson(server);
    const { joinTicket } = (await verify(department, department.pin, key, person)).answer;
    return (await person.ok('join', { body: { joinTicket } })).status;
  }

  test('a key names its department for as long as the PIN lasts, and opens no other', async () => {
    const department = await newDepartment(server);
    const sibling = await newDepartment(server, department.churchId);
    const { invitationKey: key } = await department.details();
    const named = async () =>
      (
        await server
          .client()
          .ok('getChurch', { params: { id: department.churchId }, query: { key } })
      ).department;
    expect(await named()).toEqual({ id: department.id, name: '초등부' });
    expect((await verify(department, sibling.pin, key)).outcome).toBe('pin_not_recognised');
    await department.regeneratePin();
    expect(await named()).toBeUndefined();
    expect(await statusOfJoin(sibling, key)).toBe('active');
  });

  test('strangers get fifteen tries in all, and never hold up a teacher with the link', async () => {
    const department = await newDepartment(server);
    await times(15, () => verify(department, department.wrongPin()));
    const { invitationKey, ...details } = await department.details();
    expect(details).toMatchObject({ pinGuard: 'wrongPins', invitationGuarded: false });
    expect(await statusOfJoin(department)).toBe('pending');
    await times(50, () => verify(department, department.wrongPin(), 'a guess'));
    expect(await statusOfJoin(department, invitationKey)).toBe('active');
  });

  test('a key gets fifty tries of its own, and is then no way around the guard', async () => {
    const department = await newDepartment(server);
    const sibling = await newDepartment(server, department.churchId);
    const { invitationKey: key } = await department.details();
    const statuses = async () => [
      await statusOfJoin(department, key),
      await statusOfJoin(department),
      await statusOfJoin(sibling),
    ];
    await times(49, () => verify(department, department.wrongPin(), key));
    expect(await statuses()).toEqual(['active', 'active', 'active']);
    await verify(department, department.wrongPin(), key);
    expect(await statuses()).toEqual(['pending', 'pending', 'active']);
  });

  test('answers are compressed, except those that carry a secret', async () => {
    const { department, minister, classId } = await newClassroom(server);
    await times(12, () => department.addTeacher());
    const headers = { ...(await minister.headers()), 'accept-encoding': 'gzip' };
    const details = await server.api.inject({ url: `/api/departments/${department.id}`, headers });
    const roster = await server.api.inject({
      url: `/api/classes/${classId}/week/${THIS_WEEK}`,
      headers,
    });
    expect(details.body.length).toBeGreaterThan(1500);
    expect([details, roster].map((reply) => reply.headers['content-encoding'])).toEqual([
      undefined,
      'gzip',
    ]);
    expect(details.headers['referrer-policy']).toBe('no-referrer');
  });

  test('a minister who tries her own invite leaves it unused', async () => {
    const { minister, id } = await newDepartment(server);
    const { inviteCode: code } = await minister.ok('inviteMinister', { params: { id } });
    for (const person of [minister, await newPerson(server)]) {
      expect(await person.ok('redeemInvite', { body: { code } })).toMatchObject({
        role: 'minister',
        userId: person.id,
      });
    }
  });

  test('declining a request that has been approved meanwhile removes nobody', async () => {
    const { teacher, minister } = await newClassroom(server);
    const decline = { params: { id: teacher.membershipId }, query: { only: 'pending' } } as const;
    expect(await minister.outcome('endMembership', decline)).toBe('already_approved');
    expect(await teacher.memberships()).toHaveLength(1);
  });

  test('Members says whose password she cannot reset, until that teacher leaves an archived department', async () => {
    const { department, teacher, minister } = await newClassroom(server);
    const other = await newDepartment(server, department.churchId);
    await other.join(teacher, null);
    await other.minister.ok('updateDepartment', {
      params: { id: other.id },
      body: { archived: true },
    });
    const canReset = async () =>
      (await minister.ok('listMembers', { params: { id: department.id } })).members.find(
        ({ userId }) => userId === teacher.id,
      )?.canResetPassword;
    expect(await canReset()).toBe(false);
    const { id } = first((await teacher.ok('getMe')).closedMemberships);
    await teacher.ok('endMembership', { params: { id } });
    expect(await canReset()).toBe(true);
  });

  test.each(['kim@naver,com', 'kim@naver', 'kim@naver.com.'])(
    '%s is refused by name, but signs in if it is stored',
    async (email) => {
      const body = { email, password: 'a long password', displayName: '김' };
      expect((await server.client().send('register', { body })).answer.message).toMatch(
        /^email: .*domain/,
      );
      const passwordHash = await hashPassword(body.password);
      await server.context.db.asOwnerBypassingRowSecurity((tx) =>
        tx.insert(users).values({ ...body, passwordHash, createdAt: server.time() }),
      );
      expect(await server.client().outcome('signIn', { body })).toBe('ok');
    },
  );

  test('whatever she does, each minister is shown her join, and she cannot write in a class that she left', async () => {
    const action = fc.tuple(
      fc.constantFrom('join', 'join', 'change', 'leave', 'approve', 'remove', 'write', 'dismiss'),
      fc.nat(1),
    );
    const property = fc.asyncProperty(
      fc.array(action, { minLength: 8, maxLength: 14 }),
      async (actions) => {
        const department = await newDepartment(server);
        const ministers = [department.minister, await department.addMinister()];
        const classIds = [department.classId, await department.addClass('사랑반')];
        const students = [
          await department.addStudent('가'),
          await department.addStudent('나', { classId: classIds[1] }),
        ];
        const person = await newPerson(server, '그 사람');
        const owed = [false, false];
        /** For each class that she has left herself, a time when she had it. */
        const left = new Map();
        const removedFrom = new Set();
        let [held] = await person.memberships();
        for (const [name, which] of actions) {
          const stamp = server.time(1);
          server.now += 1000;
          const at = { params: { id: held?.id ?? department.id } };
          const params = { id: department.id };
          await {
            join: () => department.join(person, classIds[which]),
            change: () =>
              person.send('approveMembership', { ...at, body: { classId: classIds[which] } }),
            leave: () => person.send('endMembership', at),
            approve: () =>
              ministers[which].send('approveMembership', { ...at, body: { status: 'active' } }),
            remove: () => ministers[which].send('endMembership', at),
            write: () => person.tryWrite(students[which], { memo: 'x' }),
            dismiss: () =>
              ministers[which].ok('markJoinsSeen', { params, body: { through: server.time() } }),
          }[name]();
          const before = held?.status === 'active' ? held : undefined;
          [held] = await person.memberships();
          if (name === 'dismiss') owed[which] = false;
          if (!before && held?.status === 'active') owed.fill(true);
          if (before && name === 'remove') removedFrom.add(before.classId);
          if (before && !removedFrom.has(before.classId)) left.set(before.classId, stamp);
          if (held?.status === 'active') left.delete(held.classId);

          for (const [index, minister] of ministers.entries()) {
            const { newJoins } = await minister.ok('getDepartment', { params });
            expect(newJoins.some(({ displayName }) => displayName === '그 사람')).toBe(owed[index]);
          }
          for (const [classId, updatedAt] of left) {
            expect(
              await person.tryWrite(students[classIds.indexOf(classId)], {
                memo: 'late',
                updatedAt,
              }),
            ).not.toBe('ok');
          }
        }
      },
    );
    const vanishing = ['join', 'write', 'leave', 'join', 'leave'].map((name) => [name, 0]);
    await fc.assert(property, {
      ...server.shareOf({ seed: 17, numRuns: 12 }),
      examples: [[vanishing]],
    });
  });
});
