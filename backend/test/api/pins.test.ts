import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { churches, departmentPins } from '../../src/db/tables';
import { setChurchActive } from '../../src/services/operator';
import { issuePin, verifyPin } from '../../src/services/pins';
import { newChurch, newClassroom, newDepartment, newPerson, type Person } from '../support/people';
import { countOf, DAY, first, MINUTE, onEachEngine, times } from '../support/server';

type Department = Awaited<ReturnType<typeof newDepartment>>;

onEachEngine((server) => {
  const enter = (person: Person, { churchId }: Department, pin: string) =>
    person.outcome('verifyPin', { body: { pin, churchId } });
  const guess = (person: Person, department: Department) =>
    enter(person, department, department.wrongPin());
  const contextOf = ({ id }: Person) => ({
    ...server.context,
    userId: id,
    passwordVersion: 1,
    deviceId: '',
  });

  /** Issues the first of these PINs that the rules allow. */
  const issueOneOf = (department: Department, ...draws: string[]) =>
    issuePin(contextOf(department.minister), department.id, () => String(draws.shift()));

  describe('a right PIN', () => {
    test("offers the church's departments and the classes of its own, without children's names", async () => {
      const { department } = await newClassroom(server);
      const { minister, churchId } = department;
      await minister.ok('createDepartment', { body: { churchId, name: '유치부' } });
      await department.addClass('10반');
      await department.addClass('2반');
      const gone = await department.addClass('지난 반');
      await minister.ok('updateClass', { params: { id: gone }, body: { archived: true } });

      const fullWidth = department.pin.replace(
        /\d/g,
        (digit) => `${'０１２３４５６７８９'[Number(digit)]} `,
      );
      const person = await newPerson(server);
      const offer = await person.ok('verifyPin', { body: { pin: fullWidth, churchId } });
      expect(offer.department).toEqual({ id: department.id, name: '초등부' });
      expect(offer.departments.map(({ name }) => name)).toEqual(['유치부', '초등부']);
      expect(offer.classes).toMatchObject([
        { name: '2반', studentCount: 0, hasTeacher: false },
        { name: '10반' },
        { name: '기쁨반', studentCount: 1, hasTeacher: true },
      ]);
      expect(JSON.stringify(offer)).not.toContain('김하은');
    });

    test('opens only its own church when two churches share it', async () => {
      const both = [await newDepartment(server), await newDepartment(server)];
      const person = await newPerson(server);
      for (const department of both) {
        const { pin } = await issueOneOf(department, '0482', '0483');
        const { churchId } = department;
        const offer = await person.ok('verifyPin', { body: { pin, churchId } });
        expect(offer.departments).toMatchObject([{ id: department.id }]);
      }
      expect(await person.outcome('verifyPin', { body: { pin: '0482' } })).toBe('church_required');
    });

    test('admits nobody to an inactive church or an archived department', async () => {
      const [inactive, archived] = [await newDepartment(server), await newDepartment(server)];
      const person = await newPerson(server);
      const tickets = [await inactive.ticketFor(person), await archived.ticketFor(person)];
      await setChurchActive(server.context, inactive.churchId, false);
      await archived.minister.ok('updateDepartment', {
        params: { id: archived.id },
        body: { archived: true },
      });

      const tries = await times(6, () => enter(person, archived, archived.pin));
      expect(countOf(tries)).toEqual({ department_archived: 6 });
      expect(await enter(person, inactive, inactive.pin)).toBe('pin_not_recognised');
      for (const joinTicket of tickets) {
        expect(await person.outcome('join', { body: { joinTicket } })).toBe('no_access');
      }
    });
  });

  test('churches are found by part of a name, as typed, while active', async () => {
    const { churchId } = await newChurch(server, 'Asia/Seoul', '푸른 숲 100% Church');
    const person = await newPerson(server);
    const search = async (q: string) =>
      (await person.ok('listChurches', { query: { q } })).churches;
    for (const typed of ['푸른숲'.normalize('NFD'), ' cHURCH ', '%', '１００']) {
      expect(await search(typed)).toMatchObject([{ id: churchId }]);
    }
    await setChurchActive(server.context, churchId, false);
    expect(await search('푸른')).toEqual([]);
  });

  test('churches that share a name are numbered, in the list and behind their links', async () => {
    const older = await newChurch(server, 'Asia/Seoul', '쌍둥이교회');
    server.now += MINUTE;
    const newer = await newChurch(server, 'Asia/Seoul', '쌍둥이 교회');
    const person = await newPerson(server);
    const { churches: listed } = await person.ok('listChurches', { query: { q: '쌍둥이' } });
    expect(Object.fromEntries(listed.map(({ id, nameTag }) => [id, nameTag]))).toEqual({
      [older.churchId]: '1',
      [newer.churchId]: '2',
    });
    const link = { params: { id: newer.churchId } };
    expect(await server.client().ok('getChurch', link)).toMatchObject({ nameTag: '2' });
    await setChurchActive(server.context, newer.churchId, false);
    expect(await server.client().outcome('getChurch', link)).toBe('no_access');
  });

  describe('wrong PINs', () => {
    test('lock on the fifth, for ten minutes, even against the right PIN', async () => {
      const department = await newDepartment(server);
      const person = await newPerson(server);
      expect(countOf(await times(4, () => guess(person, department)))).toEqual({
        pin_not_recognised: 4,
      });
      expect(await enter(person, department, department.pin)).toBe('ok');

      const body = { pin: department.wrongPin(), churchId: department.churchId };
      const locked = { code: 'pin_locked', lockedUntil: server.time(10 * MINUTE) };
      expect((await person.send('verifyPin', { body })).answer).toMatchObject(locked);
      server.now += 10 * MINUTE - 1;
      expect((await person.send('verifyPin', { body })).answer).toMatchObject(locked);
      expect(await enter(person, department, department.pin)).toBe('pin_locked');
      server.now += 1;
      expect(await guess(person, department)).toBe('pin_not_recognised');
      expect(await enter(person, department, department.pin)).toBe('ok');
    });

    test('made while the clock ran a year ahead lock nobody once it is corrected', async () => {
      const department = await newDepartment(server);
      const person = await newPerson(server);
      server.now += 365 * DAY;
      await times(5, () => guess(person, department));
      server.now -= 365 * DAY;
      expect(await guess(person, department)).toBe('pin_not_recognised');
    });

    test('count over any ten minutes', async () => {
      const department = await newDepartment(server);
      const person = await newPerson(server);
      await guess(person, department);
      server.now += 9 * MINUTE;
      await times(3, () => guess(person, department));
      server.now += 2 * MINUTE;
      expect(await guess(person, department)).toBe('pin_not_recognised');
      expect(await guess(person, department)).toBe('pin_locked');
    });

    test('count with wrong invite codes', async () => {
      const department = await newDepartment(server);
      const person = await newPerson(server);
      const redeem = () => person.outcome('redeemInvite', { body: { code: '22222222' } });
      expect(countOf(await times(4, redeem))).toEqual({ invite_not_recognised: 4 });
      expect(await guess(person, department)).toBe('pin_locked');
      expect(await redeem()).toBe('pin_locked');
    });

    test.each([
      [
        'one account on many devices',
        (one: Person, index: number) => one.onDevice(`${one.id}${index}`),
      ],
      ['one account that names no device', (one: Person) => one.onDevice('')],
      [
        'many accounts on one device',
        async (one: Person) => (await newPerson(server)).onDevice(one.id),
      ],
    ])('20 at once from %s get five evaluated', async (_, sender) => {
      const department = await newDepartment(server);
      const one = await newPerson(server);
      const senders = await times(20, async (index) => sender(one, index));
      const outcomes = await Promise.all(senders.map((person) => guess(person, department)));
      expect(countOf(outcomes)).toEqual({ pin_not_recognised: 4, pin_locked: 16 });

      const church = await server.context.db.asOwnerBypassingRowSecurity((tx) =>
        tx.select().from(churches).where(eq(churches.id, department.churchId)),
      );
      expect(first(church).wrongPinCount).toBe(5);
    });

    test('guard the PIN at the fifteenth, until it is regenerated', async () => {
      const department = await newDepartment(server);
      const strangerGuesses = (count: number) =>
        times(count, async () => guess(await newPerson(server), department));
      const statusOfJoin = async () =>
        (await department.join(await newPerson(server), null)).status;

      await strangerGuesses(14);
      expect(await statusOfJoin()).toBe('active');
      await strangerGuesses(1);
      expect(await statusOfJoin()).toBe('pending');
      expect(await department.details()).toMatchObject({ pinGuard: 'wrongPins', pendingCount: 1 });

      await department.regeneratePin();
      expect(await statusOfJoin()).toBe('active');
      expect((await department.details()).pinGuard).toBeNull();
    });
  });

  describe('regenerating', () => {
    test('refuses the old PIN and its tickets, and leaves members alone', async () => {
      const { department, teacher, studentId } = await newClassroom(server);
      const person = await newPerson(server);
      const { pin } = department;
      const joinTicket = await department.ticketFor(person);
      await department.regeneratePin();

      expect(await enter(person, department, pin)).toBe('pin_not_recognised');
      expect(await person.outcome('join', { body: { joinTicket } })).toBe('pin_changed');
      expect(await teacher.tryWrite(studentId, { attendance: 'present' })).toBe('ok');
    });

    test("never gives the present PIN or another department's, even an archived one's", async () => {
      const department = await newDepartment(server);
      const sibling = await newDepartment(server, department.churchId);
      await sibling.minister.ok('updateDepartment', {
        params: { id: sibling.id },
        body: { archived: true },
      });
      const taken = [department.pin, sibling.pin];
      const free = first(['0001', '0002', '0003'].filter((pin) => !taken.includes(pin)));
      expect(await issueOneOf(department, ...taken, free)).toMatchObject({ pin: free });
      expect(await enter(await newPerson(server), department, free)).toBe('ok');
    });

    test("stores a hash that is salted, and useless without the server's secret", async () => {
      const both = [await newDepartment(server), await newDepartment(server)];
      for (const department of both) department.pin = await issueOneOf(department, '4821', '4822');
      const stored = await server.context.db.asOwnerBypassingRowSecurity((tx) =>
        tx.select().from(departmentPins),
      );
      expect(new Set(stored.map(({ hash }) => hash)).size).toBe(stored.length);

      const { pin, churchId } = first(both);
      const withOtherSecret = { ...contextOf(await newPerson(server)), secret: 'another' };
      await expect(verifyPin(withOtherSecret, { body: { pin, churchId } })).rejects.toThrow(
        'not recognised',
      );
    });
  });
});
