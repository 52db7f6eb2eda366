import fs from 'node:fs';
import path from 'node:path';
import { expect, test, vi } from 'vitest';
import { DEMO } from '../../src/cli/demo-data';
import { readSettings } from '../../src/cli/settings';
import { MINISTER, PASSWORD, setUpClassroom, signUp } from './classroom';
import { refusal, createSandbox } from './sandbox';

const sandbox = createSandbox();
const modeOf = (...parts: string[]) => fs.statSync(path.join(...parts)).mode & 0o777;
const demoTeacher = { body: { email: DEMO.accounts.teacher, password: DEMO.password } };

test('help and bad usage touch no data', async () => {
  const installation = sandbox.install();
  const help = await installation.run(['church', 'add', '--help']);
  expect(help.code).toBe(0);
  expect(help.stdout).toMatch(/--timezone[^]*DATA_DIR/);
  expect((await installation.run(['church', 'add', 'A'])).stderr).toMatch('--timezone');
  expect(await installation.run(['serve'], { PORT: 'http' })).toEqual(refusal(/PORT must be/));
  expect(await installation.run(['serve'], { DATABASE_URL: 'postgres://127.0.0.1:1/x' })).toEqual(
    refusal(/set SECRET/),
  );
  for (const command of [
    ['church', 'list'],
    ['account', 'list'],
    ['backup', sandbox.newPath('backup')],
  ]) {
    expect(await installation.run(command)).toEqual(refusal(/no database/));
  }
  expect(fs.existsSync(installation.variables.DATA_DIR)).toBe(false);
});

test('by default it listens on this machine only, and trusts no proxy', () => {
  expect(readSettings({ HOST: '' })).toMatchObject({
    host: '127.0.0.1',
    port: 4000,
    trustProxy: undefined,
  });
  expect(readSettings({ TRUST_PROXY: '::1, 10.0.0.0/8' }).trustProxy).toBe('::1,10.0.0.0/8');
});

test.each([
  ['PORT', '65536'],
  ['PORT', '-1'],
  ['SECRET', 'short'],
  ['TRUST_PROXY', 'true'],
  ['DATABASE_URL', 'mysql://127.0.0.1/records'],
])('%s=%s is refused', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(name);
});

test('every command works through a running server, and after it has stopped', async () => {
  // Longer than a socket's path may be.
  const dataDir = sandbox.newPath('교회 자료 '.repeat(9));
  const installation = sandbox.install({ DATA_DIR: dataDir });
  const { api, url, stop } = await installation.start();
  const { churchId, departmentId, token } = await setUpClassroom(installation, api);
  expect([modeOf(dataDir), modeOf(dataDir, 'secret'), modeOf(dataDir, 'operator.sock')]).toEqual([
    0o700, 0o600, 0o600,
  ]);

  const invite = await installation.json(
    'invite',
    'add',
    '--church',
    churchId,
    '--department',
    departmentId,
  );
  const second = await signUp(api, 'second@example.org');
  expect(await api.ok('redeemInvite', { body: { code: invite.inviteCode } }, second)).toMatchObject(
    { departmentId, role: 'minister' },
  );

  const { code } = await installation.json('password', 'reset', 'second@example.org');
  const renewed = { email: 'second@example.org', password: `${PASSWORD}!` };
  await api.ok('resetPassword', { body: { ...renewed, code } });
  expect(await api.status('signIn', { body: renewed })).toBe(200);

  await installation.json('church', 'edit', churchId, '--name', '새빛교회');
  expect(await installation.run(['church', 'add', '새빛 교회', '--timezone', 'UTC'])).toEqual(
    refusal(/already exists/),
  );
  expect((await installation.run(['account', 'list', '--search', 'SECOND'])).stdout).toBe(
    '박지영  second@example.org\n  새빛교회, 초등부: minister\n',
  );

  await installation.json('church', 'deactivate', churchId);
  expect(await api.status('getDepartment', { params: { id: departmentId } }, token)).toBe(403);

  const unknownZone = ['church', 'add', 'B', '--timezone', 'Mars/Base'];
  expect(await installation.run(unknownZone)).toEqual(refusal(/Unknown time zone/));
  expect(await installation.run(['serve'])).toEqual(refusal(/in use by another process/));
  expect(await stop()).toEqual({ code: 0, stdout: `Ministry Records is at ${url}\n`, stderr: '' });

  // These contend for the folder, and take turns.
  const [refused] = await Promise.all([
    installation.run(unknownZone),
    installation.json('church', 'activate', churchId),
  ]);
  expect(refused).toEqual(refusal(/Unknown time zone/));
  expect(await installation.json('church', 'list')).toMatchObject({
    churches: [{ id: churchId, active: true, departments: [{ id: departmentId }] }],
  });

  expect(await installation.run(['serve'], { SECRET: 'x'.repeat(32) })).toEqual(refusal(/differs/));
  const secret = fs.readFileSync(path.join(dataDir, 'secret'), 'utf8').trim();
  fs.writeFileSync(path.join(dataDir, 'secret'), 'x\n');
  expect(await installation.run(['serve'])).toEqual(refusal(/at least 32 characters/));
  fs.rmSync(path.join(dataDir, 'secret'));
  expect(await installation.run(['serve'])).toEqual(refusal(/secret is missing/));
  const again = await installation.start(['serve'], { SECRET: secret });
  expect(await again.api.status('getDepartment', { params: { id: departmentId } }, token)).toBe(
    200,
  );
});

test.runIf(process.getuid?.() === 0)(
  "root may ask a user's server, but not open her folder",
  async () => {
    const installation = sandbox.install();
    const database = path.join(installation.variables.DATA_DIR, 'database');
    await installation.json('church', 'add', '한빛교회', '--timezone', 'UTC');
    const server = await installation.start();
    fs.chownSync(database, 1, 1);
    expect((await installation.json('backup', sandbox.newPath('backup'))).counts.churches).toBe(1);
    await server.stop();
    for (const command of [['backup', sandbox.newPath('backup')], ['serve']]) {
      expect(await installation.run(command)).toEqual(refusal(/belongs to the user \w+/));
    }
  },
);

test('a backup that fails is logged, and serving goes on', async () => {
  const installation = sandbox.install({ BACKUP_DIR: sandbox.newPath('backups') });
  await installation.json('church', 'add', '한빛교회', '--timezone', 'UTC');
  fs.writeFileSync(installation.variables.BACKUP_DIR, 'not a folder');
  const { api, printed, stop } = await installation.start();
  await vi.waitFor(() => expect(printed.stderr).toMatch(/"job":"backup".*job failed/), 30_000);
  await api.ok('health', {});
  await stop();

  fs.rmSync(installation.variables.BACKUP_DIR);
  await (await installation.start()).stop();
  expect(fs.readdirSync(installation.variables.BACKUP_DIR)).toHaveLength(1);
});

test('the demo keeps its data, and stays apart from a real server', async () => {
  const installation = sandbox.install();
  const demoFolder = path.join(installation.variables.DATA_DIR, 'demo');
  const demo = await installation.start(['demo'], { DATABASE_URL: 'postgres://127.0.0.1:1/x' });
  await signUp(demo.api, MINISTER.email);
  expect(demo.printed.stdout).toContain(DEMO.pin);
  expect(await installation.run(['serve'], { PORT: new URL(demo.url).port })).toEqual(
    refusal(/Port \d+ is in use/),
  );
  await demo.stop();

  expect(await installation.run(['serve'], { DATA_DIR: demoFolder })).toEqual(
    refusal(/holds the demo/),
  );
  const real = await installation.start();
  expect(await real.api.status('signIn', demoTeacher)).toBe(401);

  const restarted = await installation.start(['demo']);
  expect(await restarted.api.status('signIn', { body: MINISTER })).toBe(200);
  await restarted.stop();

  const reset = await installation.start(['demo', '--reset']);
  expect(await reset.api.status('signIn', { body: MINISTER })).toBe(401);
  expect(await reset.api.status('signIn', demoTeacher)).toBe(200);
});

test("the demo leaves a folder named demo alone when it holds someone's data", async () => {
  const installation = sandbox.install();
  const database = path.join(installation.variables.DATA_DIR, 'demo/database');
  fs.mkdirSync(database, { recursive: true });
  expect(await installation.run(['demo', '--reset'])).toEqual(refusal(/other data/));
  expect(fs.existsSync(database)).toBe(true);
});
