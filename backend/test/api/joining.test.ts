import { randomUUID } from 'node:crypto';
import { LIMITS } from '@ministry-records/core';
import { describe, expect, test } from 'vitest';
import { invites } from '../../src/db/tables';
import { addInvite, setChurchActive } from '../../src/services/operator';
import { newChurch, newClassroom, newDepartment, newPerson, type Person } from '../support/people';
import { countOf, DAY, MINUTE, onEachEngine, THIS_WEEK, times } from '../support/server';

onEachEngine((server) => {
  const tryRoster = (person: Person, id: string) =>
    person.outcome('getRoster', { params: { id, weekKey: THIS_WEEK } });
  const tryEnd = (person: Person, id: string) =>
    person.outcome('endMembership', { params: { id } });

  describe('joining', () => {
    test('adds a co-teacher, and doing it again changes nothing', async () => {
      const { department, teacher, minister, classId } = await newClassroom(server);
      const person = await newPerson(server);
      const body = { joinTicket: await department.ticketFor(person), classId, role: 'minister' };
      const [joined, doubleTap] = await times(2, () => person.ok('join', { body }));
      expect(joined).toMatchObject({
        role: 'teacher',
        status: 'active',
        classId,
        className: '기쁨반',
      });
      expect(doubleTap).toEqual(joined);

      server.now += MINUTE;
      expect(await department.join(person, await department.addClass('소망반'))).toEqual(joined);
      expect((await department.join(minister, classId)).role).toBe('minister');
      const { classes } = await minister.ok('listClasses', { params: { id: department.id } });
      expect(classes.map((each) => each.teacherUserIds)).toEqual([
        [teacher.id, person.id].sort(),
        [],
      ]);
    });

    test('may choose no class yet', async () => {
      const department = await newDepartment(server);
      const teacher = await department.addTeacher(null);
      expect(await teacher.memberships()).toMatchObject([{ classId: null, className: null }]);
      expect((await teacher.roster(department.classId)).canEdit).toBe(false);
    });

    test('needs a ticket that is fresh and her own, and a class of its department', async () => {
      const department = await newDepartment(server);
      const sibling = await newDepartment(server, department.churchId);
      const [person, other] = [await newPerson(server), await newPerson(server)];
      const joinTicket = await department.ticketFor(person);
      const accessToken = String((await person.headers()).authorization).replace('Bearer ', '');
      const tryJoin = async (who: Person, body: object) =>
        (await who.send('join', { body })).outcome;

      expect(await tryJoin(person, { classId: department.classId })).toBe('invalid_input');
      expect(await tryJoin(person, { joinTicket: accessToken })).toBe('ticket_invalid');
      expect(await tryJoin(other, { joinTicket })).toBe('ticket_invalid');
      expect(await tryJoin(person, { joinTicket, classId: sibling.classId })).toBe('no_access');
      expect(await tryJoin(person, { joinTicket, classId: randomUUID() })).toBe('no_access');

      const { classId, minister } = department;
      await minister.ok('updateClass', { params: { id: classId }, body: { archived: true } });
      expect(await tryJoin(person, { joinTicket, classId })).toBe('class_archived');
      server.now += 10 * MINUTE;
      expect(await tryJoin(person, { joinTicket })).toBe('ticket_expired');
      expect([...(await person.memberships()), ...(await other.memberships())]).toEqual([]);
    });
  });

  describe('a removed member', () => {
    test('loses access and her classes at once', async () => {
      const { department, teacher, minister, classId, studentId } = await newClassroom(server);
      await minister.ok('updateClass', {
        params: { id: classId },
        body: { substituteUserIds: [teacher.id] },
      });
      await teacher.roster(classId);
      await department.remove(teacher);

      expect(await tryRoster(teacher, classId)).toBe('no_access');
      expect(await teacher.tryWrite(studentId, { memo: 'late' })).toBe('no_access');
      expect(await teacher.memberships()).toEqual([]);
      const { classes } = await minister.ok('listClasses', { params: { id: department.id } });
      expect(classes).toMatchObject([{ teacherUserIds: [], substituteUserIds: [] }]);
      const approval = {
        params: { id: teacher.membershipId },
        body: { status: 'active' },
      } as const;
      expect(await minister.outcome('approveMembership', approval)).toBe('no_access');
    });

    test('waits for approval on coming back, even with a ticket from before', async () => {
      const { department, teacher, minister, classId } = await newClassroom(server);
      const joinTicket = await department.ticketFor(teacher);
      await department.remove(teacher);
      const { id, status } = await teacher.ok('join', { body: { joinTicket, classId } });
      expect(status).toBe('pending');
      expect(await teacher.memberships()).toMatchObject([{ status, className: '기쁨반' }]);
      expect(await tryRoster(teacher, classId)).toBe('no_access');
      expect(await department.details()).toMatchObject({
        pinGuard: 'memberRemoved',
        pendingCount: 1,
      });

      const approval = { params: { id }, body: { status: 'active' } } as const;
      expect(await teacher.outcome('approveMembership', approval)).toBe('no_access');
      expect(await minister.ok('approveMembership', approval)).toMatchObject({
        status: 'active',
        classId,
      });
      expect((await teacher.roster(classId)).canEdit).toBe(true);
    });
  });

  describe('leaving', () => {
    test('ends access without guarding the PIN', async () => {
      const { department, teacher, classId } = await newClassroom(server);
      expect(await tryEnd(teacher, teacher.membershipId)).toBe('ok');
      expect(await tryRoster(teacher, classId)).toBe('no_access');
      expect(await department.join(teacher, null)).toMatchObject({
        status: 'active',
        classId: null,
      });
    });

    test('is open to someone still waiting for approval', async () => {
      const { department, teacher } = await newClassroom(server);
      await department.remove(teacher);
      const waiting = await department.addTeacher();
      expect(await tryEnd(waiting, waiting.membershipId)).toBe('ok');
      expect((await department.details()).pendingCount).toBe(0);
    });

    test('keeps one minister, even when two leave or remove each other at once', async () => {
      const department = await newDepartment(server);
      const { minister, ministerMembershipId } = department;
      expect(await tryEnd(minister, ministerMembershipId)).toBe('last_minister');
      const second = await department.addMinister();
      const leaving = [tryEnd(minister, ministerMembershipId), tryEnd(second, second.membershipId)];
      expect(countOf(await Promise.all(leaving))).toEqual({ ok: 1, last_minister: 1 });

      const other = await newDepartment(server);
      const rival = await other.addMinister();
      const removing = [
        tryEnd(other.minister, rival.membershipId),
        tryEnd(rival, other.ministerMembershipId),
      ];
      expect(countOf(await Promise.all(removing))).toEqual({ ok: 1, no_access: 1 });
    });
  });

  describe('an invite', () => {
    const redeem = (person: Person, code: string) =>
      person.outcome('redeemInvite', { body: { code, departmentName: '초등부' } });

    test('without a department asks for its name, at no cost, and is taken as typed', async () => {
      const { churchId, inviteCode: code } = await newChurch(server);
      const person = await newPerson(server);
      const unnamed = await times(6, () => person.outcome('redeemInvite', { body: { code } }));
      expect(countOf(unnamed)).toEqual({ department_name_required: 6 });

      const body = {
        code: ` ${code.slice(0, 4)} - ${code.slice(4)}`.toLowerCase(),
        departmentName: '유치부',
      };
      const membership = await person.ok('redeemInvite', { body });
      expect(membership).toMatchObject({ churchId, role: 'minister', departmentName: '유치부' });
      // The reply was lost, and she sends it again.
      expect(await person.ok('redeemInvite', { body })).toEqual(membership);
    });

    test('names its church and the departments that exist, without being used', async () => {
      const { churchId } = await newDepartment(server);
      const { inviteCode: code } = await addInvite(server.context, { churchId });
      const person = await newPerson(server);
      expect(await person.ok('checkInvite', { body: { code } })).toEqual({
        church: { id: churchId, name: '한빛교회' },
        departmentNames: ['초등부'],
      });
      expect(await redeem(person, code)).toBe('ok');
      const checks = await times(5, () => person.outcome('checkInvite', { body: { code } }));
      expect(countOf(checks)).toEqual({ invite_not_recognised: 4, pin_locked: 1 });
    });

    test('from a minister opens her own department, and dies with her membership', async () => {
      const department = await newDepartment(server);
      const second = await department.addMinister();
      const invite = async () =>
        (await second.ok('inviteMinister', { params: { id: department.id } })).inviteCode;
      const [used, keptBack] = [await invite(), await invite()];
      const person = await newPerson(server);
      expect(await redeem(person, used)).toBe('ok');
      expect(await person.memberships()).toMatchObject([
        { departmentId: department.id, role: 'minister' },
      ]);

      const more = await times(LIMITS.openInvites, () =>
        second.outcome('inviteMinister', { params: { id: department.id } }),
      );
      expect(countOf(more)).toEqual({ ok: LIMITS.openInvites - 1, limit_reached: 1 });
      await department.remove(second);
      expect(await redeem(second, keptBack)).toBe('invite_not_recognised');
    });

    test('has no look-alike characters and is not stored', async () => {
      const { churchId } = await newChurch(server);
      const codes = await times(
        30,
        async () => (await addInvite(server.context, { churchId })).inviteCode,
      );
      expect(codes.join('')).toMatch(/^[2-9A-HJKMNP-Z]{240}$/);
      const stored = JSON.stringify(
        await server.context.db.asOwnerBypassingRowSecurity((tx) => tx.select().from(invites)),
      );
      expect(codes.filter((code) => stored.includes(code))).toEqual([]);
    });

    test('makes one minister when people race for it', async () => {
      const { inviteCode } = await newChurch(server);
      const people = await times(6, () => newPerson(server));
      const outcomes = await Promise.all(people.map((person) => redeem(person, inviteCode)));
      expect(countOf(outcomes)).toEqual({ ok: 1, invite_not_recognised: 5 });
      expect((await Promise.all(people.map((person) => person.memberships()))).flat()).toHaveLength(
        1,
      );
    });

    test('lasts seven days, in an active church', async () => {
      const [early, late, inactive] = [
        await newChurch(server),
        await newChurch(server),
        await newChurch(server),
      ];
      const person = await newPerson(server);
      await setChurchActive(server.context, inactive.churchId, false);
      server.now += 7 * DAY - 1;
      expect(await redeem(person, inactive.inviteCode)).toBe('invite_not_recognised');
      expect(await redeem(person, early.inviteCode)).toBe('ok');
      server.now += 1;
      expect(await redeem(person, late.inviteCode)).toBe('invite_not_recognised');
    });

    test('promotes a teacher, and cannot bring her back once she is removed', async () => {
      const { department, teacher, classId } = await newClassroom(server);
      const { churchId, id: departmentId } = department;
      const { inviteCode } = await addInvite(server.context, { churchId, departmentId });
      expect(await redeem(teacher, inviteCode)).toBe('ok');
      expect(await teacher.memberships()).toMatchObject([
        { departmentId, role: 'minister', classId },
      ]);

      await department.remove(teacher);
      expect(await redeem(teacher, inviteCode)).toBe('invite_not_recognised');
      expect(await department.join(teacher, null)).toMatchObject({
        role: 'teacher',
        status: 'pending',
      });
    });
  });
});
