import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { SERVER_TIME_HEADER } from '@ministry-records/core';
import { sql } from 'drizzle-orm';
import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { describe, expect, onTestFinished, test } from 'vitest';
import type { Context } from '../../src/context';
import { DatabaseUnavailableError } from '../../src/db/database';
import { buildApi, type ApiOptions } from '../../src/routes/api';
import { issueAccessToken } from '../../src/services/tokens';
import { newClassroom, newDepartment, newPerson, Person } from '../support/people';
import { countOf, MINUTE, onEachEngine, Server, THIS_WEEK, times } from '../support/server';

onEachEngine((server) => {
  /** Another server on the same database. */
  async function serverWith(options: ApiOptions, changes: Partial<Context> = {}) {
    const other = new Server();
    other.context = { ...server.context, ...changes };
    other.api = await buildApi(other.context, options);
    onTestFinished(() => other.api.close());
    return other;
  }

  test.each([
    ['/api/health', 200, undefined],
    ['/api/me', 401, 'unauthenticated'],
    ['/api/nothing', 404, 'not_found'],
    ['/api/students/%E0', 400, 'invalid_input'],
  ])('%s is answered %i with the time, and is not cached', async (url, status, code) => {
    const response = await server.api.inject(url);
    expect([response.statusCode, response.json().code]).toEqual([status, code]);
    expect(response.headers).toMatchObject({
      [SERVER_TIME_HEADER]: server.time(),
      'cache-control': 'no-store',
    });
  });

  test('no browser may take an answer for a page or a script', async () => {
    const { headers } = await server.api.inject('/api/health');
    expect(headers).toMatchObject({
      'content-type': 'application/json; charset=utf-8',
      'x-content-type-options': 'nosniff',
    });
  });

  test('a large answer is sent whole from the disk, and leaves no file', async () => {
    const { minister, classId } = await newClassroom(server);
    const memo = '긴 메모🙏'.repeat(400);
    await times(70, async (index) => {
      const { id } = await minister.ok('createStudent', {
        body: { classId, name: `학생 ${index}` },
      });
      await minister.ok('putRecord', minister.writeOf(id, { memo }));
    });
    const answerFolder = fs.mkdtempSync(path.join(os.tmpdir(), 'ministry-'));
    const person = new Person(await serverWith({ answerFolder }), minister.id);
    const roster = { params: { id: classId, weekKey: THIS_WEEK } };
    const { students } = await person.ok('getRoster', roster);
    expect(students.filter(({ record }) => record.memo === memo)).toHaveLength(70);
    // Only an empty folder can be removed.
    fs.rmdirSync(answerFolder);
    expect((await person.ok('getRoster', roster)).students).toEqual(students);
  });

  test('a body that is not JSON is refused as such', async () => {
    const response = await server.api.inject({
      method: 'POST',
      url: '/api/auth/session',
      headers: { 'content-type': 'application/json' },
      payload: '{"email": "a@example.org",}',
    });
    expect([response.statusCode, response.json().message]).toEqual([
      400,
      'The body is not valid JSON.',
    ]);
  });

  test.each([undefined, 'application/json', 'application/x-www-form-urlencoded'])(
    'a POST or DELETE without a body works with the content type %s',
    async (type) => {
      const { department, minister, teacher } = await newClassroom(server);
      const headers = { ...(await minister.headers()), ...(type && { 'content-type': type }) };
      const responses = [
        await server.api.inject({
          method: 'POST',
          url: `/api/departments/${department.id}/pin`,
          headers,
        }),
        await server.api.inject({
          method: 'DELETE',
          url: `/api/memberships/${teacher.membershipId}`,
          headers,
        }),
      ];
      expect(responses.map(({ statusCode }) => statusCode)).toEqual([200, 200]);
    },
  );

  test('forged, expired and unsigned tokens are refused, and so is a join ticket', async () => {
    const department = await newDepartment(server);
    const person = await newPerson(server);
    const caller = { userId: person.id, passwordVersion: 1 };
    const genuine = await issueAccessToken(server.context, caller);
    const claims = decodeJwt(genuine);
    const [header, , signature] = genuine.split('.');
    const asMinister = Buffer.from(JSON.stringify({ ...claims, sub: department.minister.id }));
    const tryToken = (token: string) =>
      server.client({ authorization: `Bearer ${token}` }).outcome('getMe');

    expect(await tryToken(genuine)).toBe('ok');
    const refused = [
      'nonsense',
      `${header}.${asMinister.toString('base64url')}.${signature}`,
      new UnsecuredJWT(claims).encode(),
      await new SignJWT(claims).setProtectedHeader({ alg: 'HS256' }).sign(new Uint8Array(32)),
      await issueAccessToken({ ...server.context, secret: 'another server' }, caller),
      await issueAccessToken({ ...server.context, clock: () => server.now - 15 * MINUTE }, caller),
      await department.ticketFor(person),
    ];
    expect(countOf(await Promise.all(refused.map(tryToken)))).toEqual({
      unauthenticated: refused.length,
    });
  });

  describe('limits per address', () => {
    test('let 60 teachers on one Wi-Fi register, mistype the PIN and join at once', async () => {
      const { pin, churchId, classId, wrongPin } = await newDepartment(server);
      const limited = await serverWith({});
      const roles = await times(60, async (index) => {
        const body = {
          email: `wifi${index}@example.org`,
          password: 'a good password',
          displayName: '교사',
        };
        const { accessToken } = await limited.client().ok('register', { body });
        const client = limited.client({ authorization: `Bearer ${accessToken}` });
        await client.send('verifyPin', { body: { pin: wrongPin(), churchId } });
        const { joinTicket } = await client.ok('verifyPin', { body: { pin, churchId } });
        return (await client.ok('join', { body: { joinTicket, classId } })).role;
      });
      expect(countOf(roles)).toEqual({ teacher: 60 });
    });

    test.each([
      ['is believed from a trusted proxy', '127.0.0.1', 'invalid_input'],
      ['is ignored from another proxy', '192.0.2.200', 'too_many_requests'],
      ['is ignored when no proxy is trusted', undefined, 'too_many_requests'],
    ])('X-Forwarded-For %s', async (_, trustProxy, outcomeElsewhere) => {
      const limited = await serverWith({ trustProxy });
      const from = async (address: string) =>
        (await limited.client({ 'x-forwarded-for': address }).send('resetPassword', { body: {} }))
          .outcome;
      // The client's own claim comes first, and the proxy adds what it saw.
      const flood = await times(61, (index) => from(`198.51.100.${index}, 192.0.2.1`));
      expect(countOf(flood)).toEqual({ invalid_input: 60, too_many_requests: 1 });
      expect(await from('192.0.2.2')).toBe(outcomeElsewhere);
    });
  });

  test('an unavailable database is answered 503, and never as a refused sign-in', async () => {
    const fail = () => Promise.reject(new DatabaseUnavailableError('down'));
    const down = await serverWith(
      {},
      { db: { ...server.context.db, call: fail, asOwnerBypassingRowSecurity: fail } },
    );
    expect([
      await down.client().outcome('health'),
      await down.client().outcome('refresh', { body: { refreshToken: 'any' } }),
      await new Person(down, (await newPerson(server)).id).outcome('getMe'),
    ]).toEqual(['unavailable', 'unavailable', 'unavailable']);
  });

  test('logs hold no memo, name, PIN, password or token, even when a query fails', async () => {
    const { department, minister, classId, studentId } = await newClassroom(server);
    const lines: string[] = [];
    const logged = await serverWith({ logger: { stream: { write: (line) => lines.push(line) } } });
    const person = new Person(logged, minister.id);
    const breakTables = (change: string) =>
      server.context.db.asOwnerBypassingRowSecurity(async (tx) => {
        for (const table of ['students', 'week_records', 'users']) {
          await tx.execute(sql.raw(`alter table ${table} ${change}`));
        }
      });
    await breakTables('add constraint broken check (false) not valid');
    onTestFinished(() => breakTables('drop constraint broken'));

    const { pin, churchId } = department;
    const { joinTicket } = await person.ok('verifyPin', { body: { pin, churchId } });
    await person.ok('listChurches', { query: { q: 'secret search' } });
    const account = {
      email: 'secret@example.org',
      password: 'secret password',
      displayName: 'secret',
    };
    const failures = [
      await person.send('putRecord', person.writeOf(studentId, { memo: 'secret memo' })),
      await person.send('createStudent', {
        body: { classId, name: 'secret', guardianNote: '$&\n    at secret' },
      }),
      await person.send('register', { body: account }),
    ];
    expect(failures.map(({ outcome }) => outcome)).toEqual(Array(3).fill('server_error'));

    const entries = lines.map((line) => JSON.parse(line));
    expect(entries.map(({ route }) => route)).toEqual([
      '/api/records/:recordId',
      '/api/students',
      '/api/auth/register',
    ]);
    const said = JSON.stringify([entries, failures]);
    expect(said).toContain('23514');
    expect(said).not.toContain(`"${pin}"`);
    expect(said).not.toMatch(/secret|argon2|eyJ/);
    expect(said).not.toContain(joinTicket);
  });
});
