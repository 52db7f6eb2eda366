import { randomUUID } from 'node:crypto';
import type { EndpointName, RequestOf } from '@ministry-records/core';
import { addInvite, issuePasswordReset } from '../../src/services/operator';
import { startSignIn } from '../../src/services/sign-ins';
import { newClassroom, newPerson, type Person } from './people';
import { first, LAST_WEEK, THIS_WEEK, type Server } from './server';

/** A classroom with one of everything that a route can name. */
export async function newScene(server: Server) {
  const classroom = await newClassroom(server);
  const { teacher, minister, studentId } = classroom;
  await teacher.write(studentId, { memo: 'replaced', updatedAt: server.time(-2) });
  const record = await minister.write(studentId, { memo: 'private', updatedAt: server.time(-1) });
  const briefing = await teacher.ok('createBriefing', {
    body: { studentId, priority: 'normal', body: 'private' },
  });
  await minister.ok('addComment', { params: { id: briefing.id }, body: { body: 'private' } });
  await teacher.ok('updateBriefing', { params: { id: briefing.id }, body: { read: true } });
  return {
    ...classroom,
    briefingId: briefing.id,
    replacedMemoId: first(record.replacedMemos).id,
    notificationId: first(await teacher.notifications()).id,
  };
}

export type Scene = Awaited<ReturnType<typeof newScene>>;

type Makers = {
  [Name in EndpointName]: (caller: Person) => RequestOf<Name> | Promise<RequestOf<Name>>;
};

/** For every route, a request that is right in all but perhaps who sends it. */
export function validRequests(server: Server, scene: Scene): Makers {
  const { department, teacher, classId, studentId } = scene;
  const { id: departmentId, churchId } = department;
  const at = (id: string) => ({ params: { id } });
  const inWeek = (id: string) => ({ params: { id, weekKey: THIS_WEEK } });
  const account = () => ({ email: `${randomUUID()}@example.org`, password: 'a good password' });
  const refreshBody = async ({ id }: Person) => {
    const { refreshToken } = await startSignIn(server.context, { userId: id, passwordVersion: 1 });
    return { body: { refreshToken } };
  };
  const page = { limit: 5, cursor: '' };

  return {
    health: () => ({}),
    register: () => ({ body: { ...account(), displayName: '새 교사', locale: 'ko' } }),
    signIn: async () => {
      const body = account();
      await server.client().ok('register', { body: { ...body, displayName: '새 교사' } });
      return { body };
    },
    refresh: refreshBody,
    signOut: refreshBody,
    resetPassword: async () => {
      const { email } = await (await newPerson(server)).ok('getMe');
      return {
        body: { ...account(), email, ...(await issuePasswordReset(server.context, email)) },
      };
    },
    getMe: () => ({}),
    updateMe: () => ({ body: { displayName: '새 이름', locale: 'en', remindersOn: true } }),
    listChurches: () => ({ query: { q: '교회' } }),
    verifyPin: () => ({ body: { pin: department.pin, churchId } }),
    join: async (caller) => ({ body: { joinTicket: await department.ticketFor(caller), classId } }),
    redeemInvite: async () => {
      const { inviteCode } = await addInvite(server.context, { churchId });
      return { body: { code: inviteCode, departmentName: '유치부' } };
    },
    approveMembership: () => ({ ...at(teacher.membershipId), body: { status: 'active' } }),
    endMembership: async () => at((await department.addTeacher()).membershipId),

    getRoster: () => inWeek(classId),
    listRosters: () => inWeek(departmentId),
    getOverview: () => inWeek(departmentId),
    putRecord: () =>
      teacher.writeOf(studentId, {
        attendance: 'present',
        memo: 'x',
        seenMemoUpdatedAt: server.time(-1),
      }),
    dismissReplacedMemo: () => at(scene.replacedMemoId),
    getTimeline: () => ({ ...at(studentId), query: { before: THIS_WEEK, limit: 5 } }),

    listBriefings: () => ({
      query: { ...page, departmentId, status: 'open', only: 'unreadReplies' },
    }),
    createBriefing: () => ({
      body: { id: randomUUID(), studentId, priority: 'urgent', body: 'x' },
    }),
    getBriefing: () => at(scene.briefingId),
    addComment: () => ({ ...at(scene.briefingId), body: { id: randomUUID(), body: 'x' } }),
    updateBriefing: () => ({ ...at(scene.briefingId), body: { read: true } }),
    listNotifications: () => ({ query: { ...page, departmentId } }),
    readNotification: () => at(scene.notificationId),

    createDepartment: () => ({ body: { id: randomUUID(), churchId, name: '유치부' } }),
    getDepartment: () => at(departmentId),
    updateDepartment: () => ({ ...at(departmentId), body: { name: '새 이름', archived: false } }),
    regeneratePin: () => at(departmentId),
    listMembers: () => ({ ...at(departmentId), query: page }),
    listClasses: () => at(departmentId),
    createClass: () => ({ body: { id: randomUUID(), departmentId, name: '새 반' } }),
    updateClass: () => ({
      ...at(classId),
      body: { name: '새 이름', teacherUserIds: [teacher.id] },
    }),
    listStudents: () => ({ ...at(classId), query: page }),
    createStudent: () => ({
      body: {
        id: randomUUID(),
        classId,
        name: '새 친구',
        birthYear: 2017,
        guardianNote: 'x',
        firstWeek: LAST_WEEK,
      },
    }),
    getStudent: () => at(studentId),
    updateStudent: () => ({
      ...at(studentId),
      body: { classId, name: '새 이름', birthYear: 2017, archived: false, firstWeek: LAST_WEEK },
    }),
  };
}
