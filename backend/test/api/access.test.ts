import { endpoints, type EndpointName } from '@ministry-records/core';
import { beforeAll, expect, test } from 'vitest';
import { newDepartment, newPerson } from '../support/people';
import { newScene, validRequests } from '../support/requests';
import { onEachEngine } from '../support/server';
import { databaseFingerprint } from '../support/tables';

const MINISTER = ['minister'];
const AUTHOR_AND_MINISTER = ["the class's teacher", ...MINISTER];
const RECORDERS = ['substitute', ...AUTHOR_AND_MINISTER];
const MEMBERS = ["another class's teacher", ...RECORDERS];
const OUTSIDERS = [
  'no membership',
  'pending',
  'removed',
  'another church',
  "another department's minister",
];
const SIGNED_IN = [...OUTSIDERS, ...MEMBERS];
const ANYONE = ['signed out', ...SIGNED_IN];

const ALLOWED: Record<EndpointName, string[]> = {
  health: ANYONE,
  register: ANYONE,
  signIn: ANYONE,
  refresh: ANYONE,
  signOut: ANYONE,
  resetPassword: ANYONE,
  getMe: SIGNED_IN,
  updateMe: SIGNED_IN,
  listChurches: SIGNED_IN,
  verifyPin: SIGNED_IN,
  join: SIGNED_IN,
  redeemInvite: SIGNED_IN,
  approveMembership: MINISTER,
  endMembership: MINISTER,
  getRoster: MEMBERS,
  listRosters: MEMBERS,
  getOverview: MEMBERS,
  putRecord: RECORDERS,
  dismissReplacedMemo: RECORDERS,
  getTimeline: MEMBERS,
  listBriefings: MEMBERS,
  createBriefing: MEMBERS,
  getBriefing: AUTHOR_AND_MINISTER,
  addComment: AUTHOR_AND_MINISTER,
  updateBriefing: AUTHOR_AND_MINISTER,
  listNotifications: MEMBERS,
  readNotification: ["the class's teacher"],
  createDepartment: ["another department's minister", ...MINISTER],
  getDepartment: MINISTER,
  updateDepartment: MINISTER,
  regeneratePin: MINISTER,
  listMembers: MINISTER,
  listClasses: MINISTER,
  createClass: MINISTER,
  updateClass: MINISTER,
  listStudents: MINISTER,
  createStudent: MINISTER,
  getStudent: MEMBERS,
  updateStudent: MINISTER,
};

/** These change who the callers are, or the PIN, so each gets a department of its own. */
const DISTURBING: EndpointName[] = ['join', 'redeemInvite', 'regeneratePin'];

function expectedOutcome(name: EndpointName, kind: string) {
  if (ALLOWED[name].includes(kind)) return 'ok';
  if (kind === 'signed out') return 'unauthenticated';
  return ALLOWED[name] === RECORDERS && MEMBERS.includes(kind) ? 'read_only' : 'no_access';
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
      Object.keys(ALLOWED).sort(),
    );
  });

  test.each(Object.keys(endpoints) as EndpointName[])(
    '%s admits whom it should, and a refusal changes nothing',
    async (name) => {
      const { scene, callers } = DISTURBING.includes(name) ? await newCast() : cast;
      const outcomes: Record<string, string> = {};
      for (const [kind, person] of [
        ['signed out', undefined] as const,
        ...Object.entries(callers),
      ]) {
        const request = await validRequests(server, scene)[name](person ?? scene.teacher);
        const writes = endpoints[name].method !== 'GET' && !ALLOWED[name].includes(kind);
        const before = writes && (await databaseFingerprint(server));
        outcomes[kind] = (await (person ?? server.client()).send(name, request)).outcome;
        if (writes) expect(await databaseFingerprint(server), kind).toBe(before);
      }
      expect(outcomes).toEqual(
        Object.fromEntries(ANYONE.map((kind) => [kind, expectedOutcome(name, kind)])),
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
