import fs from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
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
  expect(await installation.run(['backup', sandbox.newPath('backup')])).toEqual(
    refusal(/no database/),
  );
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
  fs.rmSync(path.join(dataDir, 'secret'));
  expect(await installation.run(['serve'])).toEqual(refusal(/secret is missing/));
  const again = await installation.start(['serve'], { SECRET: secret });
  expect(await again.api.status('getDepartment', { params: { id: departmentId } }, token)).toBe(
    200,
  );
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
