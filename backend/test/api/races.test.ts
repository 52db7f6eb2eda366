import { setTimeout } from 'node:timers/promises';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { users } from '../../src/db/tables';
import { newClassroom, newDepartment, newPerson } from '../support/people';
import { onEachEngine, times } from '../support/server';

onEachEngine((server) => {
  test('a comment or briefing sent while the child is erased is taken or refused, and never fails', async () => {
    const { department, teacher, minister } = await newClassroom(server);
    for (let round = 0; round < 15; round += 1) {
      const studentId = await department.addStudent('학생');
      const body = { studentId, priority: 'normal', body: '글' } as const;
      const { id } = await teacher.ok('createBriefing', { body });
      const outcomes = await Promise.all([
        minister.outcome('eraseStudent', { params: { id: studentId } }),
        setTimeout(round % 5).then(() => minister.outcome('addComment', { params: { id }, body })),
        teacher.outcome('createBriefing', { body }),
      ]);
      expect(outcomes.join()).toMatch(/^ok(,ok|,no_access){2}$/);
    }
  });

  test('an account renamed while it is erased keeps no name, and its other phones are told why', async () => {
    const anyone = server.client();
    const body = { email: 'leaving@example.org', password: 'a long password', displayName: '김' };
    const { accessToken, refreshToken } = await anyone.ok('register', { body });
    const person = server.client({ authorization: `Bearer ${accessToken}` });
    const { id } = await person.ok('getMe');
    const keepRenaming = async () => {
      while ((await person.outcome('updateMe', { body: { displayName: '새 이름' } })) === 'ok');
    };
    await Promise.all([person.ok('eraseAccount', { body }), times(4, keepRenaming)]);
    const stored = await server.context.db.asOwnerBypassingRowSecurity((tx) =>
      tx.select().from(users).where(eq(users.id, id)),
    );
    expect(stored).toMatchObject([{ displayName: '' }]);
    expect((await anyone.send('refresh', { body: { refreshToken } })).answer.reason).toBe(
      'accountErased',
    );
  });

  test('a flood of guesses leaves connections for another church', async () => {
    const [guessed, { teacher, classId }] = [
      await newDepartment(server),
      await newClassroom(server),
    ];
    const strangers = await times(60, () => newPerson(server));
    let answered = 0;
    const body = { pin: guessed.wrongPin(), churchId: guessed.churchId };
    const guesses = strangers.map((one) =>
      one.send('verifyPin', { body }).then(() => (answered += 1)),
    );
    await Promise.race(guesses);
    await teacher.roster(classId);
    expect(answered).toBeLessThan(45);
    await Promise.all(guesses);
  });
});
