import { endpoints, type EndpointName } from '@ministry-records/core';
import { beforeAll, expect, test } from 'vitest';
import { newDepartment, newPerson } from '../support/people';
import { newScene, routeCases } from '../support/requests';
import { ANYONE, MEMBERS, OUTSIDERS, RECORDERS } from '../support/routes/route-case';
import { onEachEngine } from '../support/server';
import { databaseFingerprint } from '../support/tables';

function expectedOutcome(name: string, allowed: string[], kind: string) {
  if (allowed.includes(kind)) return 'ok';
  if (kind === 'signed out') return 'unauthenticated';
  const isInSight = allowed === RECORDERS || name === 'dismissReplacedMemo';
  return isInSight && MEMBERS.includes(kind) ? 'read_only' : 'no_access';
}

onEachEngine((server) => {
  async function newCast() {
    const scene = await newScene(server);
    const { department, minister, teacher, classId } = scene;
    const otherClassId = await department.addClass('소망반');
    const colleague = await department.addTeacher(otherClassId);
    const substitute = await department.addTeacher(otherClassId);
    await minister.ok('updateClass', {
      params: { id: classId },
      body: { substituteUserIds: [substitute.id] },
    });
    const removed = await department.addTeacher();
    await department.remove(removed);

    const callers = {
      'no membership': await newPerson(server),
      pending: await department.addTeacher(),
      removed,
      'another church': (await newDepartment(server)).minister,
      "another department's minister": (await newDepartment(server, department.churchId)).minister,
      "another class's teacher": colleague,
      substitute,
      "the class's teacher": teacher,
      minister,
    };
    return { scene, callers };
  }

  let cast: Awaited<ReturnType<typeof newCast>>;
  beforeAll(async () => {
    cast = await newCast();
  });

  test('the table has every route that the server has', async () => {
    const { paths } = (await server.api.inject('/api/openapi.json')).json();
    const operations = Object.values<object>(paths).flatMap((path) => Object.values(path));
    expect(operations.map(({ operationId }) => operationId).sort()).toEqual(
      Object.keys(routeCases(server, cast.scene)).sort(),
    );
  });

  test.each(Object.keys(endpoints) as EndpointName[])(
    '%s admits whom it should, and a refusal changes nothing',
    async (name) => {
      const { allowed, disturbs } = routeCases(server, cast.scene)[name];
      const { scene, callers } = disturbs ? await newCast() : cast;
      const outcomes: Record<string, string> = {};
      for (const [kind, person] of [
        ['signed out', undefined] as const,
        ...Object.entries(callers),
      ]) {
        const request = await routeCases(server, scene)[name].request(person ?? scene.teacher);
        const writes = endpoints[name].method !== 'GET' && !allowed.includes(kind);
        const before = writes && (await databaseFingerprint(server));
        outcomes[kind] = (await (person ?? server.client()).send(name, request)).outcome;
        if (writes) expect(await databaseFingerprint(server), kind).toBe(before);
      }
      expect(outcomes).toEqual(
        Object.fromEntries(ANYONE.map((kind) => [kind, expectedOutcome(name, allowed, kind)])),
      );
    },
  );

  test('lists without a department are empty for every outsider', async () => {
    const { callers } = cast;
    for (const [kind, person] of Object.entries(callers).filter(([kind]) =>
      OUTSIDERS.includes(kind),
    )) {
      expect((await person.ok('listBriefings', { query: {} })).briefings, kind).toEqual([]);
      expect(await person.notifications(), kind).toEqual([]);
    }
  });
});
