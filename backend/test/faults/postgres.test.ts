import { once } from 'node:events';
import net from 'node:net';
import pg from 'pg';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { knownMigrations } from '../../src/db/engines/migrate';
import { MINISTER, setUpClassroom, signUp } from '../cli/classroom';
import { refusal, createSandbox } from '../cli/sandbox';
import { createScratchDatabase, POSTGRES_URL, runSql } from '../engines';

const SECRET = 's'.repeat(32);

async function scratchUrl() {
  const { url, drop } = await createScratchDatabase();
  onTestFinished(async () => void (await drop()));
  return url;
}

/** A relay to the database that can go down, since other tests are using the database itself. */
async function relayTo(url: string) {
  const { hostname, port } = new URL(url);
  const sockets = new Set<net.Socket>();
  const relay = net.createServer((near) => {
    const far = net.connect(Number(port || 5432), hostname);
    for (const socket of [near, far]) sockets.add(socket.on('error', () => undefined));
    near.pipe(far).pipe(near);
  });
  const up = (on: number) => once(relay.listen(on, '127.0.0.1'), 'listening');
  const down = () => {
    relay.close();
    for (const socket of sockets) socket.destroy();
  };
  await up(0);
  onTestFinished(down);
  const relayPort = (relay.address() as net.AddressInfo).port;
  const relayUrl = Object.assign(new URL(url), { host: `127.0.0.1:${relayPort}` }).href;
  return { url: relayUrl, down, up: () => up(relayPort) };
}

describe.skipIf(!POSTGRES_URL)('on PostgreSQL', () => {
  const sandbox = createSandbox();

  test('two servers behave as one', async () => {
    const url = await scratchUrl();
    const installation = sandbox.install({ DATABASE_URL: url, SECRET });
    const startBoth = () => Promise.all([installation.start(), installation.start()]);
    const count = async (rows: string) => (await runSql(url, `select from ${rows}`)).length;
    const servers = await startBoth();
    const [one, two] = servers.map(({ api }) => api);
    const either = (index: number) => (index % 2 ? one : two);
    expect(await count('drizzle.__drizzle_migrations')).toBe(knownMigrations());

    const room = await setUpClassroom(installation, one);
    const first = await one.ok('signIn', { body: MINISTER });
    const second = await two.ok('refresh', { body: { refreshToken: first.refreshToken } });
    const third = await one.ok('refresh', { body: { refreshToken: second.refreshToken } });
    expect(await two.status('getMe', {}, third.accessToken)).toBe(200);
    expect(await two.status('refresh', { body: { refreshToken: first.refreshToken } })).toBe(401);
    expect(await one.status('refresh', { body: { refreshToken: third.refreshToken } })).toBe(401);

    const stranger = await signUp(one, 'stranger@example.org');
    const wrongPin = { body: { pin: room.pin === '0000' ? '0001' : '0000' } };
    const guesses = await Promise.all(
      Array.from({ length: 20 }, (_, index) =>
        either(index).status('verifyPin', wrongPin, stranger),
      ),
    );
    expect(guesses.sort()).toEqual([...Array(4).fill(404), ...Array(16).fill(429)]);

    const now = Date.now();
    await Promise.all(
      Array.from({ length: 30 }, (_, index) => {
        const age = (index * 7 + 13) % 30;
        return either(index).ok(
          'putRecord',
          room.memoWrite(0, `${age} s old`, now - age * 1000),
          room.token,
        );
      }),
    );
    expect([await room.memos(one), await room.memos(two)]).toEqual([['0 s old'], ['0 s old']]);

    const teacher = await signUp(two, 'teacher@example.org');
    const { joinTicket } = await one.ok('verifyPin', { body: { pin: room.pin } }, teacher);
    await two.ok('join', { body: { joinTicket, classId: room.classId } }, teacher);
    await Promise.all(servers.map(({ stop }) => stop()));
    // A zone where Sunday morning has passed or is days away, so that a reminder is due now.
    const zone = new Date(now + 14 * 3_600_000).getUTCDay() === 0 ? 'Etc/GMT+12' : 'Etc/GMT-14';
    await runSql(
      url,
      `update churches set reminded_week = null, timezone = '${zone}';
      update memberships set joined_at = joined_at - interval '30 days'`,
    );
    await Promise.all((await startBoth()).map(({ stop }) => stop()));
    expect(await count("notifications where type = 'reminder'")).toBe(1);

    await runSql(
      url,
      "insert into drizzle.__drizzle_migrations (hash, created_at) values ('', 9e15)",
    );
    expect(await installation.run(['serve'])).toEqual(refusal(/newer release/));
  });

  test('a command needs a database and the secret that the server last started with', async () => {
    const url = await scratchUrl();
    const installation = sandbox.install({ DATABASE_URL: url, SECRET });
    const other = { SECRET: 'o'.repeat(32) };
    const list = (variables = {}) => installation.run(['church', 'list'], variables);
    expect(await list()).toEqual(refusal(/no database/));
    expect(await runSql(url, "select from pg_tables where schemaname = 'public'")).toEqual([]);

    await installation.json('church', 'add', '한빛교회', '--timezone', 'UTC');
    expect(await installation.run(['backup', sandbox.newPath('backup')], other)).toEqual(
      refusal(/SECRET differs/),
    );
    const { stderr } = await (await installation.start(['serve'], other)).stop();
    expect(stderr).toMatch('SECRET has changed');
    expect((await list(other)).stdout).toMatch('한빛교회');
    expect(await list()).toEqual(refusal(/SECRET differs/));
  });

  test('while the database is away requests get 503, and then they recover', async () => {
    const url = await scratchUrl();
    const relay = await relayTo(url);
    const installation = sandbox.install({ DATABASE_URL: relay.url, SECRET });
    const { api, stop } = await installation.start();
    const room = await setUpClassroom(installation, api);
    const requests = () =>
      Promise.all([
        api.status('putRecord', room.memoWrite(0, '비밀 메모'), room.token),
        api.status(
          'updateStudent',
          { params: { id: room.students[0] }, body: { name: '비밀' } },
          room.token,
        ),
      ]);

    // A clean shutdown says goodbye to each connection, and a crash just drops them.
    const waiting =
      "from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
    for (const interrupt of [
      () => runSql(url, `select pg_terminate_backend(pid) ${waiting}`),
      relay.down,
    ]) {
      const blocker = new pg.Client(url);
      await blocker.connect();
      await blocker.query('begin; lock table users');
      const inFlight = requests();
      await vi.waitUntil(async () => (await runSql(url, `select ${waiting}`)).length >= 2, 30_000);
      await interrupt();
      expect(await inFlight).toEqual([503, 503]);
      await blocker.end();
    }
    expect(await requests()).toEqual([503, 503]);
    expect(await api.status('health', {})).toBe(503);
    expect(await installation.run(['church', 'list'])).toEqual(refusal(/database is unavailable/));

    await relay.up();
    expect(await requests()).toEqual([200, 200]);
    const { code, stderr } = await stop();
    expect(code).toBe(0);
    expect(stderr).not.toContain('비밀');
  });
});
