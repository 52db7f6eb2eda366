import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { invites, refreshTokens } from '../../src/db/tables';
import { listAccounts } from '../../src/services/account-list';
import {
  addChurch,
  addInvite,
  editChurch,
  issuePasswordReset,
  listChurches,
  setChurchActive,
} from '../../src/services/operator';
import { pruneCautiously } from '../../src/services/upkeep';
import { addAnyChurch } from '../support/churches';
import { newDepartment } from '../support/people';
import { DAY, onEachEngine } from '../support/server';

onEachEngine((server) => {
  test('a church is registered with its name and zone tidied, and listed with its departments', async () => {
    const { churchId } = await addChurch(server.context, {
      name: ' 새빛  교회 ',
      timezone: ' asia/seoul',
    });
    const { id } = await newDepartment(server, churchId);
    await setChurchActive(server.context, churchId.toUpperCase(), false);
    expect(await listChurches(server.context)).toContainEqual({
      id: churchId,
      name: '새빛 교회',
      timezone: 'Asia/Seoul',
      active: false,
      registeredAt: server.time(),
      departments: [{ id, name: '초등부', archived: false }],
    });
    await expect(addInvite(server.context, { churchId })).rejects.toThrow('inactive');
  });

  test.each(['Asia/Seul', 'KST', 'CET', '+09:00', ''])(
    'the zone "%s" is refused',
    async (timezone) => {
      await expect(addChurch(server.context, { name: 'A', timezone })).rejects.toThrow(
        'Unknown time zone',
      );
    },
  );

  test('a name that looks like another is refused, also when two are added at once', async () => {
    const add = (name: string) => addChurch(server.context, { name, timezone: 'UTC' });
    const tries = await Promise.allSettled([add('Grace 교회'), add('Grace 교회')]);
    expect(tries.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
    for (const twin of ['grace교회', 'Ｇrace 교회'.normalize('NFD')]) {
      await expect(add(twin)).rejects.toThrow('"Grace 교회" already exists');
    }
    const { churchId } = await add('Grace 교회 (부산)');
    await expect(editChurch(server.context, churchId, { name: 'GRACE 교회' })).rejects.toThrow(
      'already exists',
    );
  });

  test('a church is corrected, one field at a time', async () => {
    const { churchId } = await addAnyChurch(server.context, { name: '믿음교회', timezone: 'UTC' });
    await addAnyChurch(server.context, { name: '믿음교회', timezone: 'UTC' });
    const edit = (changes: object) => editChurch(server.context, churchId, changes);
    await edit({ timezone: 'asia/seoul' });
    await edit({ name: ' 서울 믿음교회 ' });
    await expect(edit({ name: '바뀌지 않음', timezone: 'KST' })).rejects.toThrow(
      'Unknown time zone',
    );
    await expect(edit({})).rejects.toThrow('--name');
    expect((await listChurches(server.context)).find(({ id }) => id === churchId)).toMatchObject({
      name: '서울 믿음교회',
      timezone: 'Asia/Seoul',
    });
  });

  test('an account is found by part of its name or email, however that is typed', async () => {
    const { id: departmentId, churchId, minister } = await newDepartment(server);
    await minister.ok('updateMe', { body: { displayName: '남궁 하늘' } });
    const { email } = await minister.ok('getMe');
    for (const search of ['궁하'.normalize('NFD'), ` ${email.toUpperCase()}`]) {
      expect(await listAccounts(server.context, search)).toMatchObject([
        {
          email,
          displayName: '남궁 하늘',
          memberships: [{ churchId, departmentId, role: 'minister' }],
        },
      ]);
    }
    expect(await listAccounts(server.context, '%')).toEqual([]);
  });

  test('pruning under a clock a year ahead deletes no sign-in or invite, and in time it does', async () => {
    const { context } = server;
    await addChurch(context, { name: 'A', timezone: 'UTC' });
    const body = { email: 'stays@example.org', password: 'a good password', displayName: '교사' };
    await server.client().ok('register', { body });
    const counts = () =>
      context.db.asOwnerBypassingRowSecurity(async (tx) => [
        await tx.$count(invites),
        await tx.$count(refreshTokens),
      ]);
    const before = await counts();
    const pruneHourlyFor = async (days: number) => {
      for (let hour = 0; hour < days * 24; hour += 1) await pruneCautiously(context);
    };
    server.now += 365 * DAY;
    await pruneHourlyFor(1);
    expect(await counts()).toEqual(before);
    await pruneHourlyFor(12);
    expect(await counts()).toEqual([0, before[1]]);
  });

  test('mistakes are named plainly', async () => {
    const { context } = server;
    const [{ churchId }, elsewhere] = [await newDepartment(server), await newDepartment(server)];
    await expect(addChurch(context, { name: ' ', timezone: 'UTC' })).rejects.toThrow(
      'name must not be empty',
    );
    for (const id of ['42', randomUUID()]) {
      await expect(setChurchActive(context, id, true)).rejects.toThrow(
        `no church with the id "${id}"`,
      );
      await expect(addInvite(context, { churchId: id })).rejects.toThrow('no church');
    }
    await expect(addInvite(context, { churchId, departmentId: elsewhere.id })).rejects.toThrow(
      'no department',
    );
    await expect(issuePasswordReset(context, 'nobody@example.org')).rejects.toThrow('No account');
  });
});
