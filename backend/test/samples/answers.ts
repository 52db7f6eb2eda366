import { addWeeks, weekKeyAt } from '@ministry-records/core';
import { DEMO } from '../../src/cli/demo-data';
import { startServer } from '../../src/cli/start-server';
import type { Context } from '../../src/context';
import { rowsOf } from '../../src/db/engines/rows';
import { apiAt } from '../cli/http';

/** What the API says about the demo's church, at the moment when its sample was made. */
export async function answersOf(context: Context) {
  const server = await startServer({ ...context, host: '127.0.0.1', port: 0, webRoot: '/nowhere' });
  try {
    const api = apiAt(server.url);
    const body = { email: DEMO.accounts.teacher, password: DEMO.password };
    const { accessToken: token } = await api.ok('signIn', { body });
    const me = await api.ok('getMe', {}, token);
    const [membership] = me.memberships;
    if (!membership) throw new Error("The demo's teacher is in no department.");
    const weekKey = addWeeks(weekKeyAt(context.clock(), membership.timezone), -1);
    const params = { id: membership.departmentId, weekKey };
    return {
      me,
      pinOpens: (await api.ok('verifyPin', { body: { pin: DEMO.pin } }, token)).department,
      ...(await api.ok('listRosters', { params }, token)),
      ...(await api.ok('listBriefings', { query: {} }, token)),
    };
  } finally {
    await server.close();
  }
}

/** An embedded engine opens only the folders that were made with its own catalogue version. */
export function folderFormatOf({ db }: Context) {
  return db.asOwnerBypassingRowSecurity((tx) =>
    rowsOf(tx, 'select pg_control_version, catalog_version_no from pg_control_system()'),
  );
}
