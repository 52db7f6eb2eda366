import { expect, test } from 'vitest';
import { addInvite, issuePasswordReset, setChurchActive } from '../../src/services/operator';
import { newClassroom, newDepartment, type Person } from '../support/people';
import { at } from '../support/routes/route-case';
import { onEachEngine } from '../support/server';

type Room = Awaited<ReturnType<typeof newClassroom>>;

onEachEngine((server) => {
  const password = 'a new password';
  const emailOf = ({ id }: Person) => `${id}@example.org`;
  const makeCode = ({ minister, teacher }: Room) =>
    minister.send('makeResetCode', at(teacher.membershipId));
  const tryCode = (person: Person, code: string) =>
    server.client().outcome('resetPassword', { body: { email: emailOf(person), code, password } });

  async function takeOver(room: Room) {
    expect(await tryCode(room.teacher, (await makeCode(room)).answer.code)).toBe('ok');
    const body = { email: emailOf(room.teacher), password };
    const { accessToken } = await server.client().ok('signIn', { body });
    return server.client({ authorization: `Bearer ${accessToken}` });
  }

  async function joinElsewhere({ teacher }: Room, churchId?: string) {
    const other = await newDepartment(server, churchId);
    return { other, membership: await other.join(teacher, other.classId) };
  }

  const WIDER_ACCOUNTS: Record<string, (room: Room) => Promise<unknown>> = {
    'teaches in another department': (room) => joinElsewhere(room, room.department.churchId),
    'teaches in another church': (room) => joinElsewhere(room),
    'waits for approval elsewhere': async ({ teacher }) => {
      const other = await newDepartment(server);
      await other.remove(await other.addTeacher());
      expect((await other.join(teacher, null)).status).toBe('pending');
    },
    'is in an archived department elsewhere': async (room) => {
      const { other } = await joinElsewhere(room);
      await other.minister.ok('updateDepartment', { ...at(other.id), body: { archived: true } });
    },
    'is in an inactive church elsewhere': async (room) => {
      const { other } = await joinElsewhere(room);
      await setChurchActive(server.context, other.churchId, false);
    },
    'is a minister of the same department': async ({ department, teacher }) => {
      const target = { churchId: department.churchId, departmentId: department.id };
      const { inviteCode: code } = await addInvite(server.context, target);
      await teacher.ok('redeemInvite', { body: { code } });
    },
    'teaches where the minister is only a teacher': async (room) => {
      const { other } = await joinElsewhere(room);
      await other.join(room.minister, null);
    },
  };

  test.each(Object.entries(WIDER_ACCOUNTS))(
    "a minister's code is neither made nor honoured for someone who %s",
    async (_, widen) => {
      const room = await newClassroom(server);
      const earlier = (await makeCode(room)).answer.code;
      await widen(room);
      expect((await makeCode(room)).outcome).toBe('operator_only');
      expect(await tryCode(room.teacher, earlier)).toBe('reset_code_invalid');
      await room.teacher.ok('getMe');
    },
  );

  test("it dies with its maker's membership or the teacher's, but the operator's does not", async () => {
    const [room, other] = [await newClassroom(server), await newClassroom(server)];
    const second = await room.department.addMinister();
    const byRemoved = await second.ok('makeResetCode', at(room.teacher.membershipId));
    await room.department.remove(second);
    expect(await tryCode(room.teacher, byRemoved.code)).toBe('reset_code_invalid');

    const forRemoved = (await makeCode(other)).answer.code;
    await other.department.remove(other.teacher);
    expect(await tryCode(other.teacher, forRemoved)).toBe('reset_code_invalid');

    await makeCode(room);
    await joinElsewhere(room);
    const { code } = await issuePasswordReset(server.context, emailOf(room.teacher));
    expect(await tryCode(room.teacher, code)).toBe('ok');
  });

  test('it works for a teacher of two departments that are both hers', async () => {
    const room = await newClassroom(server);
    const { other } = await joinElsewhere(room, room.department.churchId);
    const { inviteCode: code } = await other.minister.ok('inviteMinister', at(other.id));
    await room.minister.ok('redeemInvite', { body: { code } });
    expect((await (await takeOver(room)).ok('getMe')).memberships).toHaveLength(2);
  });

  test('its holder learns nothing of a department that the teacher used to be in', async () => {
    const room = await newClassroom(server);
    const { other, membership } = await joinElsewhere(room);
    const studentId = await other.addStudent('다른 부서 아이');
    const { id } = await room.teacher.ok('createBriefing', {
      body: { studentId, priority: 'normal', body: 'private' },
    });
    await other.minister.ok('addComment', { ...at(id), body: { body: 'private' } });
    await other.minister.ok('endMembership', at(membership.id));
    await other.regeneratePin();

    const holder = await takeOver(room);
    expect((await holder.ok('getMe')).lostMemberships).toEqual([]);
    // Even with that department's PIN, which alone would never show a colleague's briefing.
    const { joinTicket } = await holder.ok('verifyPin', {
      body: { pin: other.pin, churchId: other.churchId },
    });
    expect((await holder.ok('join', { body: { joinTicket } })).status).toBe('pending');
    expect(await holder.outcome('getBriefing', at(id))).toBe('no_access');
    expect((await holder.ok('listBriefings', { query: {} })).briefings).toEqual([]);
    expect((await holder.ok('listNotifications', { query: {} })).notifications).toEqual([]);
  });
});
