import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  addChurch,
  addInvite,
  issuePasswordReset,
  listChurches,
  setChurchActive,
} from '../../src/services/operator';
import { newDepartment } from '../support/people';
import { onEachEngine } from '../support/server';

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
