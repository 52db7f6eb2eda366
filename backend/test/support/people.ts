import { randomUUID } from 'node:crypto';
import { DEVICE_ID_HEADER, recordIdOf, type RequestOf } from '@ministry-records/core';
import { users } from '../../src/db/tables';
import { addInvite } from '../../src/services/operator';
import { issueAccessToken } from '../../src/services/tokens';
import { addAnyChurch } from './churches';
import { Client, THIS_WEEK, type Server } from './server';

/** Someone signed in on one device, whose token is fresh however far the clock has moved. */
export class Person extends Client {
  constructor(
    server: Server,
    readonly id: string,
    readonly deviceId: string = randomUUID(),
  ) {
    super(server, async () => ({
      authorization: `Bearer ${await issueAccessToken(server.context, { userId: id, passwordVersion: 1 })}`,
      [DEVICE_ID_HEADER]: deviceId,
    }));
  }

  onDevice(deviceId: string) {
    return new Person(this.server, this.id, deviceId);
  }

  /** A write stamped now, unless the body has its own stamp. */
  writeOf(studentId: string, body: Partial<RequestOf<'putRecord'>['body']>, week = THIS_WEEK) {
    return {
      params: { recordId: recordIdOf(studentId, week) },
      body: { updatedAt: this.server.time(), ...body },
    };
  }

  write(...write: Parameters<Person['writeOf']>) {
    return this.ok('putRecord', this.writeOf(...write));
  }

  tryWrite(...write: Parameters<Person['writeOf']>) {
    return this.outcome('putRecord', this.writeOf(...write));
  }

  async versions(studentId: string, week = THIS_WEEK) {
    const params = { recordId: recordIdOf(studentId, week) };
    return (await this.ok('listMemoVersions', { params })).versions;
  }

  roster(id: string, weekKey = THIS_WEEK) {
    return this.ok('getRoster', { params: { id, weekKey } });
  }

  async namesIn(id: string, weekKey = THIS_WEEK) {
    return (await this.roster(id, weekKey)).students.map(({ name }) => name);
  }

  async memberships() {
    return (await this.ok('getMe')).memberships;
  }

  async notifications() {
    return (await this.ok('listNotifications', { query: {} })).notifications;
  }
}

/** Skips registration, whose password hashing would be most of the suite's time. */
export async function newPerson(server: Server, displayName = '교사') {
  const id = randomUUID();
  const account = { id, displayName, email: `${id}@example.org`, passwordHash: '' };
  await server.context.db.asOwnerBypassingRowSecurity((tx) =>
    tx.insert(users).values({ ...account, createdAt: server.time() }),
  );
  return new Person(server, id);
}

export async function newChurch(server: Server, timezone = 'Asia/Seoul', name = '한빛교회') {
  return addAnyChurch(server.context, { name, timezone });
}

/** A department with its minister, a PIN and one empty class, in a new church unless one is given. */
export async function newDepartment(server: Server, inChurch?: string) {
  const churchId = inChurch ?? (await newChurch(server)).churchId;
  const { inviteCode } = await addInvite(server.context, { churchId });
  const minister = await newPerson(server, '교역자');
  const { departmentId: id, id: ministerMembershipId } = await minister.ok('redeemInvite', {
    body: { code: inviteCode, departmentName: '초등부' },
  });
  const addClass = async (name: string) =>
    (await minister.ok('createClass', { body: { departmentId: id, name } })).id;

  const department = {
    ...{ id, churchId, minister, ministerMembershipId, addClass },
    pin: '',
    classId: await addClass('기쁨반'),

    wrongPin: () => (department.pin === '0000' ? '0001' : '0000'),

    async regeneratePin() {
      department.pin = (await minister.ok('regeneratePin', { params: { id } })).pin;
    },

    async addStudent(name: string, details: Partial<RequestOf<'createStudent'>['body']> = {}) {
      const body: RequestOf<'createStudent'>['body'] = {
        classId: department.classId,
        name,
        ...details,
      };
      return (await minister.ok('createStudent', { body })).id;
    },

    async ticketFor(person: Person): Promise<string> {
      return (await person.ok('verifyPin', { body: { pin: department.pin, churchId } })).joinTicket;
    },

    async join(person: Person, classId: string | null) {
      const joinTicket: string = await department.ticketFor(person);
      return person.ok('join', { body: { joinTicket, classId } });
    },

    /** Joins the first class, unless another or null is given. */
    async addTeacher(
      classId?: string | null,
      name?: string,
    ): Promise<Person & { membershipId: string }> {
      const person = await newPerson(server, name);
      const joined = await department.join(
        person,
        classId === undefined ? department.classId : classId,
      );
      return Object.assign(person, { membershipId: joined.id });
    },

    async addMinister() {
      const person = await newPerson(server, '부교역자');
      const invite = await addInvite(server.context, { churchId, departmentId: id });
      const joined = await person.ok('redeemInvite', { body: { code: invite.inviteCode } });
      return Object.assign(person, { membershipId: joined.id });
    },

    remove: ({ membershipId }: { membershipId: string }) =>
      minister.ok('endMembership', { params: { id: membershipId } }),

    details: () => minister.ok('getDepartment', { params: { id } }),
  };
  await department.regeneratePin();
  return department;
}

/** A department whose class has one teacher and one student. */
export async function newClassroom(server: Server, inChurch?: string) {
  const department = await newDepartment(server, inChurch);
  const { minister, classId } = department;
  const teacher = await department.addTeacher(classId, '박지영');
  const studentId = await department.addStudent('김하은');
  return { department, minister, teacher, classId, studentId };
}
