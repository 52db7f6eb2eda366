import { describe, expect, test } from 'vitest';
import { setChurchActive } from '../../src/services/operator';
import { newClassroom, newDepartment, newPerson, type Person } from '../support/people';
import { at } from '../support/routes/route-case';
import { DAY, MINUTE, onEachEngine } from '../support/server';

onEachEngine((server) => {
  type Member = Person & { membershipId: string };
  const changeClass = (person: Person, { membershipId }: Member, classId: string | null) =>
    person.outcome('approveMembership', { ...at(membershipId), body: { classId } });
  const leave = (member: Member) => member.ok('endMembership', at(member.membershipId));
  const reasonsOf = async (person: Person) =>
    (await person.ok('getMe')).lostMemberships.map(({ reason }) => reason);

  describe("a teacher's class", () => {
    test('is hers to change until she has written, even if that is overwritten', async () => {
      const { department, teacher, minister, classId, studentId } = await newClassroom(server);
      const other = await department.addClass('소망반');
      expect(await changeClass(teacher, teacher, other)).toBe('ok');
      expect(await teacher.memberships()).toMatchObject([{ classId: other }]);
      expect((await teacher.roster(classId)).canEdit).toBe(false);
      expect(await changeClass(teacher, teacher, null)).toBe('ok');
      expect(await changeClass(teacher, teacher, classId)).toBe('ok');

      await teacher.write(studentId, { attendance: 'present' });
      server.now += MINUTE;
      await minister.write(studentId, { attendance: 'absent' });
      expect(await changeClass(teacher, teacher, other)).toBe('already_recorded');
      expect(await changeClass(teacher, teacher, classId)).toBe('ok');
      expect(await teacher.ok('listClassChoices', at(teacher.membershipId))).toMatchObject({
        canChange: false,
        classes: [{ name: '기쁨반' }, { name: '소망반' }],
      });
    });

    test('changes only for its holder or a minister, to an open class of her department', async () => {
      const { department, teacher, minister } = await newClassroom(server);
      const [open, archived] = [await department.addClass('1'), await department.addClass('2')];
      await minister.ok('updateClass', { ...at(archived), body: { archived: true } });
      const elsewhere = await newDepartment(server, department.churchId);
      expect([
        await changeClass(minister, teacher, open),
        await changeClass(await department.addTeacher(), teacher, open),
        await changeClass(teacher, teacher, elsewhere.classId),
        await changeClass(teacher, teacher, archived),
      ]).toEqual(['ok', 'no_access', 'no_access', 'class_archived']);
    });

    test('cannot be changed by leaving and joining again, once she has written', async () => {
      const { department, teacher, studentId } = await newClassroom(server);
      const other = await department.addClass('소망반');
      await teacher.write(studentId, { memo: 'hers' });
      await leave(teacher);
      expect(await department.join(teacher, other)).toMatchObject({ status: 'pending' });
      expect((await department.details()).pinGuard).toBeNull();
    });

    test('can be changed while she waits, which admits her to nothing', async () => {
      const { department, teacher, minister } = await newClassroom(server);
      await department.remove(teacher);
      const [waiting, other] = [await department.addTeacher(), await department.addClass('소망반')];
      expect(await changeClass(waiting, waiting, other)).toBe('ok');
      expect(await waiting.memberships()).toMatchObject([{ status: 'pending', classId: other }]);
      expect((await minister.roster(other)).teachers).toEqual([]);
    });
  });

  describe('ministers', () => {
    test('are each shown every join until they have seen it, also of one who has gone', async () => {
      const { department, teacher, minister } = await newClassroom(server);
      server.now += MINUTE;
      const second = await department.addMinister();
      const newsFor = async (person: Person) =>
        (await person.ok('getDepartment', at(department.id))).newJoins;
      expect(await newsFor(minister)).toMatchObject([
        { id: teacher.membershipId, displayName: '박지영', className: '기쁨반', hasLeft: false },
        { role: 'minister' },
      ]);

      const through = server.time();
      server.now += MINUTE;
      await leave(await department.addTeacher(null, '잠깐'));
      await minister.ok('markJoinsSeen', { ...at(department.id), body: { through } });
      for (const person of [minister, second]) {
        expect(await newsFor(person)).toMatchObject([{ displayName: '잠깐', hasLeft: true }]);
      }
    });

    test('are shown joins as usual once a clock that ran a year ahead is put right', async () => {
      const now = server.now;
      server.now += 365 * DAY;
      const { department, minister } = await newClassroom(server);
      const names = async () =>
        (await department.details()).newJoins.map((join) => join.displayName);
      const dismiss = async () =>
        minister.ok('markJoinsSeen', {
          ...at(department.id),
          body: { through: (await department.details()).newJoins.at(-1).joinedAt },
        });
      await dismiss();
      server.now += MINUTE;
      await department.addTeacher(null, '내년');

      server.now = now;
      await department.addTeacher(null, '올해');
      expect(await names()).toEqual(['내년', '올해']);
      await dismiss();
      expect(await names()).toEqual([]);
    });

    test("see each member's duties, and for 90 days who went, how and from which classes", async () => {
      const { department, teacher, minister, classId } = await newClassroom(server);
      const other = await department.addClass('소망반');
      await minister.ok('updateClass', { ...at(other), body: { substituteUserIds: [teacher.id] } });
      const classes = [
        { id: classId, name: '기쁨반', duty: 'teacher' },
        { id: other, name: '소망반', duty: 'substitute' },
      ];
      const list = { ...at(department.id), query: {} };
      const { members } = await minister.ok('listMembers', list);
      expect(members.map((member) => member.classes)).toEqual([[], classes]);

      const leaver = await department.addTeacher(null, '한미경');
      const joinedAt = server.time();
      server.now += DAY;
      await leave(leaver);
      server.now += DAY;
      await department.remove(teacher);
      await department.remove(await department.addTeacher(null, 'Declined'));
      const former = async () => (await minister.ok('listFormerMembers', list)).members;
      expect(await former()).toMatchObject([
        {
          displayName: '박지영',
          departure: 'removed',
          joinedAt,
          departedAt: server.time(),
          classes,
        },
        { displayName: '한미경', departure: 'left', classes: [] },
      ]);

      // Asking again and withdrawing wipes no trace.
      await department.join(teacher, null);
      await leave(teacher);
      server.now += 89 * DAY;
      expect(await former()).toMatchObject([{ displayName: '박지영', departure: 'removed' }]);
    });
  });

  describe('someone shut out', () => {
    test('is told that she was removed or declined, until she dismisses it or joins', async () => {
      const { department, teacher } = await newClassroom(server);
      await department.remove(teacher);
      expect((await teacher.ok('getMe')).lostMemberships).toEqual([
        {
          id: teacher.membershipId,
          reason: 'removed',
          departmentName: '초등부',
          churchName: '한빛교회',
        },
      ]);
      await department.join(teacher, null);
      expect(await reasonsOf(teacher)).toEqual([]);
      await department.remove(teacher);
      expect(await reasonsOf(teacher)).toEqual(['declined']);
      await teacher.ok('dismissLostMembership', at(teacher.membershipId));
      expect(await reasonsOf(teacher)).toEqual([]);

      await department.join(teacher, null);
      await leave(teacher);
      expect(await reasonsOf(teacher)).toEqual([]);
    });

    test('is told of an archived department or an inactive church, each time', async () => {
      const { department, teacher, minister } = await newClassroom(server);
      const archive = (archived: boolean) =>
        minister.ok('updateDepartment', { ...at(department.id), body: { archived } });
      const told = async () => [await reasonsOf(teacher), await reasonsOf(minister)];
      await archive(true);
      expect(await told()).toEqual([['departmentArchived'], []]);
      await teacher.ok('dismissLostMembership', at(teacher.membershipId));
      await archive(false);
      await archive(true);
      expect(await told()).toEqual([['departmentArchived'], []]);
      await archive(false);

      await setChurchActive(server.context, department.churchId, false);
      expect(await told()).toEqual([['churchInactive'], ['churchInactive']]);
      await setChurchActive(server.context, department.churchId, true);
      expect(await told()).toEqual([[], []]);
      expect(await teacher.memberships()).toHaveLength(1);
    });
  });

  test('declining guards only a PIN that the declined person has entered', async () => {
    const { department, teacher } = await newClassroom(server);
    await department.remove(teacher);
    const [old, told] = [await department.addTeacher(), await department.addTeacher()];
    await department.regeneratePin();
    await department.ticketFor(told);

    await department.remove(old);
    expect((await department.details()).pinGuard).toBeNull();
    expect((await department.join(await newPerson(server), null)).status).toBe('active');
    await department.remove(told);
    expect((await department.details()).pinGuard).toBe('memberRemoved');
  });
});
