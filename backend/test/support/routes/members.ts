import { randomUUID } from 'node:crypto';
import type {
  accountEndpoints,
  joiningEndpoints,
  departmentEndpoints,
} from '@ministry-records/core';
import { addInvite, issuePasswordReset } from '../../../src/services/operator';
import { startSignIn } from '../../../src/services/sign-ins';
import { givePassword } from '../credentials';
import { newPerson, type Person } from '../people';
import type { Scene } from '../requests';
import { type Server } from '../server';
import { ANYONE, at, MINISTER, page, SIGNED_IN, type RouteCases } from './route-case';

const HOLDER = ["the class's teacher"];

/** A last minister cannot erase her account. */
async function keepAnotherMinister(person: Person) {
  for (const { role, departmentId: id } of await person.memberships()) {
    if (role !== 'minister') continue;
    const { inviteCode: code } = await person.ok('inviteMinister', at(id));
    await (await newPerson(person.server)).ok('redeemInvite', { body: { code } });
  }
}

export function memberCases(
  server: Server,
  scene: Scene,
): RouteCases<typeof accountEndpoints & typeof joiningEndpoints & typeof departmentEndpoints> {
  const { department, teacher, classId } = scene;
  const { id: departmentId, churchId } = scene.department;
  const account = () => ({ email: `${randomUUID()}@example.org`, password: 'a good password' });
  const refreshBody = async ({ id }: Person) => {
    const { refreshToken } = await startSignIn(server.context, { userId: id, passwordVersion: 1 });
    return { body: { refreshToken } };
  };
  return {
    register: {
      allowed: ANYONE,
      request: () => ({ body: { ...account(), displayName: '새 교사', locale: 'ko' } }),
    },
    signIn: {
      allowed: ANYONE,
      request: async () => {
        const body = account();
        await server.client().ok('register', { body: { ...body, displayName: '새 교사' } });
        return { body };
      },
    },
    refresh: { allowed: ANYONE, request: refreshBody },
    signOut: { allowed: ANYONE, request: refreshBody },
    resetPassword: {
      allowed: ANYONE,
      request: async () => {
        const { email } = await (await newPerson(server)).ok('getMe');
        return {
          body: { ...account(), email, ...(await issuePasswordReset(server.context, email)) },
        };
      },
    },
    getMe: { allowed: SIGNED_IN, request: () => ({}) },
    updateMe: {
      allowed: SIGNED_IN,
      request: () => ({ body: { displayName: '새 이름', locale: 'en', remindersOn: true } }),
    },
    changeCredentials: {
      allowed: SIGNED_IN,
      request: async (caller) => ({
        body: { currentPassword: await givePassword(caller), email: account().email },
      }),
    },
    eraseAccount: {
      allowed: SIGNED_IN,
      disturbs: true,
      request: async (caller) => {
        await keepAnotherMinister(caller);
        return { body: { password: await givePassword(caller) } };
      },
    },
    getChurch: { allowed: ANYONE, request: () => at(churchId) },
    listChurches: { allowed: SIGNED_IN, request: () => ({ query: { q: '교회' } }) },
    verifyPin: { allowed: SIGNED_IN, request: () => ({ body: { pin: department.pin, churchId } }) },
    join: {
      allowed: SIGNED_IN,
      disturbs: true,
      request: async (caller) => ({
        body: { joinTicket: await department.ticketFor(caller), classId },
      }),
    },
    checkInvite: {
      allowed: SIGNED_IN,
      request: async () => ({
        body: { code: (await addInvite(server.context, { churchId })).inviteCode },
      }),
    },
    redeemInvite: {
      allowed: SIGNED_IN,
      disturbs: true,
      request: async () => {
        const { inviteCode } = await addInvite(server.context, { churchId });
        return { body: { code: inviteCode, departmentName: '유치부' } };
      },
    },
    approveMembership: {
      allowed: MINISTER,
      request: () => ({ ...at(teacher.membershipId), body: { status: 'active' } }),
    },
    listClassChoices: { allowed: HOLDER, request: () => at(teacher.membershipId) },
    dismissLostMembership: { allowed: HOLDER, request: () => at(teacher.membershipId) },
    makeResetCode: { allowed: MINISTER, request: () => at(teacher.membershipId) },
    endMembership: {
      allowed: MINISTER,
      request: async () => at((await department.addTeacher()).membershipId),
    },
    createDepartment: {
      allowed: ["another department's minister", ...MINISTER],
      request: () => ({ body: { id: randomUUID(), churchId, name: '유치부' } }),
    },
    getDepartment: { allowed: MINISTER, request: () => at(departmentId) },
    updateDepartment: {
      allowed: MINISTER,
      request: () => ({ ...at(departmentId), body: { name: '새 이름', archived: false } }),
    },
    regeneratePin: { allowed: MINISTER, disturbs: true, request: () => at(departmentId) },
    listMembers: { allowed: MINISTER, request: () => ({ ...at(departmentId), query: page }) },
    listFormerMembers: { allowed: MINISTER, request: () => ({ ...at(departmentId), query: page }) },
    markJoinsSeen: {
      allowed: MINISTER,
      request: () => ({ ...at(departmentId), body: { through: server.time() } }),
    },
    inviteMinister: { allowed: MINISTER, request: () => at(departmentId) },
    health: { allowed: ANYONE, request: () => ({}) },
  };
}
