import { fileURLToPath } from 'node:url';
import { endpoints, fillPath } from '@ministry-records/core';
import { eq } from 'drizzle-orm';
import { startServer } from '../../backend/src/cli/start-server';
import { users } from '../../backend/src/db/tables';
import { startSignIn } from '../../backend/src/services/sign-ins';

/** Sunday 10 January 2027, 11:00 in Seoul. Browsers keep the real time, so the app must correct it. */
export const START = Date.parse('2027-01-10T02:00:00Z');
export const THIS_WEEK = '2027-01-10';
export const LAST_WEEK = '2027-01-03';
/** Noon in Seoul on the Wednesday after it. */
export const WEDNESDAY = '2027-01-13T03:00:00Z';
export const MINUTE = 60_000;
export const DAY = 24 * 60 * MINUTE;

export const SECRET = 'a secret that only the browser tests use, long enough';

export const WEB_ROOT =
  process.env.WEB_ROOT ?? fileURLToPath(new URL('../../dist/web', import.meta.url));

/** The real server and embedded database, in this process so that a test can move its clock. */
export async function launchServer(db, start = START) {
  let offset = start + MINUTE - Date.now();
  const clock = () => Date.now() + offset;
  const open = async (port, webRoot = WEB_ROOT) => {
    const context = { db, clock, secret: SECRET };
    const http = await startServer({ ...context, host: '127.0.0.1', port, webRoot, logger: false });
    return { context, http };
  };
  let running = await open(0);
  const { url } = running.http;
  const stop = () => running.http.close();

  async function call(name, request = {}, accessToken?) {
    const { method, path } = endpoints[name];
    const query = new URLSearchParams(request.query);
    const response = await fetch(`${url}/api${fillPath(path, request.params)}?${query}`, {
      method,
      headers: {
        ...(request.body && { 'content-type': 'application/json' }),
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
      },
      body: request.body && JSON.stringify(request.body),
    });
    const reply = await response.json();
    if (!response.ok) throw new Error(`${name}: ${response.status} ${reply.code}`);
    return reply;
  }

  /** Skips the password, whose hashing takes longer than most steps of a test. */
  async function tokensOf(email) {
    const [{ id, passwordVersion }] = await db.asOwnerBypassingRowSecurity((tx) =>
      tx.select().from(users).where(eq(users.email, email)),
    );
    return startSignIn(running.context, { userId: id, passwordVersion });
  }

  /** A person at the API. Sign in again after moving the clock past the token's 15 minutes. */
  async function as(email, password?) {
    const tokens = await (password
      ? call('signIn', { body: { email, password } })
      : tokensOf(email));
    const callAs = (name, request?) => call(name, request, tokens.accessToken);
    const me = await callAs('getMe');
    return { call: callAs, tokens, me, membership: me.memberships[0] };
  }

  return {
    url,
    call,
    as,
    stop,
    now: clock,
    context: () => running.context,
    advance: (ms) => void (offset += ms),
    setTime: (iso) => void (offset = Date.parse(iso) - Date.now()),
    async whileDown(work) {
      await stop();
      await work().finally(async () => (running = await open(Number(new URL(url).port))));
    },
    /** With `webRoot`, it comes back serving another build of the app, as after an upgrade. */
    async restart(webRoot?) {
      await stop();
      running = await open(Number(new URL(url).port), webRoot);
    },
  };
}
