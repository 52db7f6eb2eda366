import { API_ROOT, endpoints, errorBody, LIMITS } from '@ministry-records/core';
import type { Endpoint, EndpointName } from '@ministry-records/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import * as z from 'zod';
import { newScene, routeCases } from '../support/requests';
import { DAY, onEachEngine, type AnyRequest } from '../support/server';
import { databaseFingerprint, emptyTables } from '../support/tables';

const asCursor = (key: unknown) => Buffer.from(JSON.stringify(key)).toString('base64url');
const AN_ID = '00000000-0000-0000-0000-000000000000';

const BAD_TEXTS = [
  ...['', ' ', 'a\0b', "' or 1=1 --", '%', '../..', 'x'.repeat(3000), '-1', '1e99', AN_ID],
  ...['2027-02-30', '0000-01-02', '1000-01-05', '2999-12-29', `${AN_ID}_2027-01-03_`],
  ...['2027-02-30T00:00:00Z', '0000-01-01T00:00:00+23:59', '9999-12-31T23:59:59.999999999-23:59'],
  asCursor([true, '0000-01-01T00:00:00.000Z', AN_ID]),
  asCursor(['2027-02-30T00:00:00.000Z', AN_ID]),
];
const BAD_VALUES = [
  ...[undefined, null, true, -1, 1.5, 2 ** 31, 1e308, [], [null], [AN_ID], {}, '\ud800'],
  ...fc.sample(fc.jsonValue({ stringUnit: 'binary' }), { seed: 5, numRuns: 6 }),
  ...BAD_TEXTS,
];

const BAD_BODIES = [
  ...['{', 'null', '[]', '"text"', '{"__proto__":{"admin":true}}'],
  '['.repeat(30_000) + ']'.repeat(30_000),
  '{"a":'.repeat(10_000) + '1' + '}'.repeat(10_000),
];

const withInput = (Object.entries(endpoints) as [EndpointName, Endpoint][]).filter(
  ([, { params, query, body }]) => params ?? query ?? body,
);

/** The valid request with one field spoiled, for every field in the route's schemas. */
function* spoiled(endpoint: Endpoint, valid: AnyRequest) {
  for (const part of ['params', 'query', 'body'] as const) {
    const schema = endpoint[part];
    const fields = schema
      ? Object.keys(z.toJSONSchema(schema, { io: 'input' }).properties ?? {})
      : [];
    for (const field of fields) {
      for (const value of part === 'body' ? BAD_VALUES : BAD_TEXTS) {
        const label = `${part}.${field} = ${JSON.stringify(value)?.slice(0, 60)}`;
        const input = { ...(valid[part] as object), [field]: value };
        yield {
          label,
          request: { ...valid, [part]: input },
          fitsSchema: schema?.safeParse(input).success,
        };
      }
    }
  }
}

// A wrong guess is refused and still counted, which is a write.
const MAY_WRITE = /^ok$|not_recognised|wrong_credentials|reset_code|pin_locked|too_many/;

onEachEngine((server) => {
  test.each(withInput)(
    '%s meets bad input with no fault and no partial write',
    async (name, endpoint) => {
      await emptyTables(server.context.db);
      const scene = await newScene(server);
      const valid = await routeCases(server, scene)[name].request(scene.minister);
      const client = server.client(await scene.minister.headers());
      const cases = [...spoiled(endpoint, valid)];
      expect(cases).not.toEqual([]);

      const untouched = await databaseFingerprint(server);
      // These are refused before they reach the database, so one engine is enough.
      const misfits = cases.filter(({ fitsSchema }) => !fitsSchema && server.engineNumber === 0);
      for (const { label, request } of misfits) {
        expect((await client.send(name, request)).outcome, label).toMatch(
          /invalid_input|not_found/,
        );
      }
      let fingerprint = await databaseFingerprint(server);
      expect(fingerprint).toBe(untouched);

      for (const { label, request } of cases.filter(({ fitsSchema }) => fitsSchema)) {
        const { outcome } = await client.send(name, request);
        expect(outcome, label).not.toBe('server_error');
        const previous = fingerprint;
        fingerprint = await databaseFingerprint(server);
        if (!MAY_WRITE.test(outcome)) expect(fingerprint, label).toBe(previous);
      }
    },
  );

  test('a body that is broken, deeply nested, huge or not JSON is refused by every route', async () => {
    const scene = await newScene(server);
    const signedIn = await scene.minister.headers();
    const casesFor = (bodyBytes?: number) => [
      ...BAD_BODIES.map((payload) => ({
        payload,
        type: 'application/json',
        code: 'invalid_input',
      })),
      {
        payload: `"${'x'.repeat(bodyBytes ?? LIMITS.requestBytes)}"`,
        type: 'application/json',
        code: 'too_large',
      },
      { payload: 'a=1', type: 'application/x-www-form-urlencoded', code: 'invalid_input' },
    ];
    for (const [name, { method, path, bodyBytes }] of withInput.filter(([, { body }]) => body)) {
      const url = API_ROOT + path.replace(':recordId', `${AN_ID}_2027-01-03`).replace(':id', AN_ID);
      for (const { payload, type, code } of casesFor(bodyBytes)) {
        const response = await server.api.inject({
          method,
          url,
          payload,
          headers: { ...signedIn, 'content-type': type },
        });
        // To a PATCH, a nested object is only an unknown field, and the request goes on without it.
        if (method === 'PATCH' && payload.startsWith('{"a"'))
          expect(response.statusCode).toBeLessThan(500);
        else
          expect(errorBody.parse(response.json()).code, `${name} ${payload.slice(0, 20)}`).toBe(
            code,
          );
      }
    }
  });

  test('a refusal names the field and the cause', async () => {
    const { teacher, studentId } = await newScene(server);
    const messageFor = async (body: object, person = teacher.onDevice('phone')) =>
      (await person.send('putRecord', person.writeOf(studentId, body))).answer.message;
    expect(await messageFor({ memo: 'x'.repeat(LIMITS.memo + 1) })).toBe('memo: is too long');
    expect(await messageFor({ updatedAt: server.time(DAY) })).toBe(
      'body: must hold attendance or memo',
    );
    expect(await messageFor({ memo: 'x' }, teacher.onDevice('x'.repeat(101)))).toBe(
      'X-Device-Id: is too long',
    );
  });
});
