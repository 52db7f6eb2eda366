import { expect, test } from 'vitest';
import { rowsOf } from '../../src/db/engines/rows';
import { keyedHash } from '../../src/services/secrets';
import { startSignIn } from '../../src/services/sign-ins';
import { givePassword } from '../support/credentials';
import { newClassroom, newDepartment, type Person } from '../support/people';
import { at } from '../support/routes/route-case';
import { countOf, first, MINUTE, onEachEngine } from '../support/server';

onEachEngine((server) => {
  const erase = async (person: Person) =>
    person.outcome('eraseAccount', { body: { password: await givePassword(person) } });

  /** Asks the database for its tables, so that one added later is searched too. */
  const tablesHolding = (texts: string[]) =>
    server.context.db.asOwnerBypassingRowSecurity(async (tx) => {
      const tables = await rowsOf(
        tx,
        `select oid::regclass::text as name from pg_class where relkind in ('r', 'm')
         and relnamespace::regnamespace::text not in ('pg_catalog', 'information_schema')`,
      );
      const holding = [];
      for (const { name } of tables) {
        const rows = JSON.stringify(await rowsOf(tx, `select t::text from ${name} t`));
        if (texts.some((text) => rows.includes(text))) holding.push(name);
      }
      return holding.sort();
    });

  test('no table keeps her name or either email, and what she wrote stays', async () => {
    const { department, minister, classId, studentId } = await newClassroom(server);
    const name = '지워질이름';
    const teacher = await department.addTeacher(classId, name);
    const emails = [`${teacher.id}@example.org`, 'corrected@example.org'];
    const visitor = server.client();
    const guessAt = async (email: string) => {
      await visitor.outcome('signIn', { body: { email, password: 'a guess' } });
      await visitor.outcome('resetPassword', {
        body: { email, code: '22222222', password: 'a new password' },
      });
    };
    const currentPassword = await givePassword(teacher);
    await guessAt(first(emails));
    await teacher.ok('changeCredentials', { body: { currentPassword, email: emails[1] } });
    await guessAt(String(emails[1]));
    await minister.ok('makeResetCode', at(teacher.membershipId));
    const phone = await startSignIn(server.context, { userId: teacher.id, passwordVersion: 1 });

    await teacher.write(studentId, { memo: 'first wording' });
    server.now += MINUTE;
    await minister.write(studentId, { memo: 'unseen by her' });
    server.now += MINUTE;
    await teacher.write(studentId, { attendance: 'present', memo: 'her memo' });
    const briefing = await teacher.ok('createBriefing', {
      body: { studentId, priority: 'normal', body: 'her briefing' },
    });
    await teacher.ok('addComment', { ...at(briefing.id), body: { body: 'her comment' } });

    const traces = [
      name,
      ...emails,
      ...emails.map((email) => keyedHash(server.context, 'email', email)),
    ];
    expect(await tablesHolding(traces)).toEqual(['attempts', 'users']);
    expect(await teacher.outcome('eraseAccount', { body: { password: 'a guess' } })).toBe(
      'wrong_credentials',
    );
    expect(await erase(teacher)).toBe('ok');
    expect(await tablesHolding(traces)).toEqual([]);

    expect(await teacher.outcome('getMe')).toBe('unauthenticated');
    expect(await visitor.outcome('refresh', { body: phone })).toBe('refresh_refused');
    expect(first((await minister.roster(classId)).students).record).toMatchObject({
      memo: 'her memo',
      memoAuthorName: '',
    });
    expect(await minister.ok('getBriefing', at(briefing.id))).toMatchObject({
      authorName: '',
      comments: [{ body: 'her comment' }],
    });
    const former = await minister.ok('listFormerMembers', { ...at(department.id), query: {} });
    expect(former.members).toMatchObject([{ displayName: '', email: null, departure: 'left' }]);
    const again = { email: String(emails[1]), password: currentPassword, displayName: '새 계정' };
    expect(await visitor.outcome('register', { body: again })).toBe('ok');
  });

  test('a last minister is refused, even of an archived department or when two try at once', async () => {
    const [department, other] = [await newDepartment(server), await newDepartment(server)];
    const { minister } = department;
    await other.join(minister, null);
    const archive = (archived: boolean) =>
      minister.ok('updateDepartment', { ...at(department.id), body: { archived } });
    await archive(true);
    expect(await erase(minister)).toBe('last_minister');
    expect(await minister.memberships()).toHaveLength(2);

    await archive(false);
    const both = [minister, await department.addMinister()];
    expect(countOf(await Promise.all(both.map(erase)))).toEqual({ ok: 1, last_minister: 1 });
  });
});
