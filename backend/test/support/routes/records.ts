import { recordIdOf, type changeEndpoints, type recordEndpoints } from '@ministry-records/core';
import type { Scene } from '../requests';
import { first, LAST_WEEK, THIS_WEEK, type Server } from '../server';
import {
  at,
  AUTHOR_AND_MINISTER,
  inWeek,
  MEMBERS,
  RECORDERS,
  SIGNED_IN,
  type RouteCases,
} from './route-case';

export function recordCases(
  server: Server,
  scene: Scene,
): RouteCases<typeof recordEndpoints & typeof changeEndpoints> {
  const { teacher, classId, studentId } = scene;
  const { id: departmentId } = scene.department;
  const recordId = recordIdOf(studentId, THIS_WEEK);
  return {
    getRoster: { allowed: MEMBERS, request: () => inWeek(classId) },
    listRosters: { allowed: MEMBERS, request: () => inWeek(departmentId) },
    getOverview: { allowed: MEMBERS, request: () => inWeek(departmentId) },
    getAttendance: {
      allowed: MEMBERS,
      request: () => ({ ...at(departmentId), query: { from: LAST_WEEK, to: THIS_WEEK } }),
    },
    putRecord: {
      allowed: RECORDERS,
      request: () =>
        teacher.writeOf(studentId, {
          attendance: 'present',
          memo: 'x',
          seenMemoUpdatedAt: server.time(-1),
        }),
    },
    dismissReplacedMemo: { allowed: AUTHOR_AND_MINISTER, request: () => at(scene.replacedMemoId) },
    putRecords: {
      // Each write in it is refused by itself, which batches.test.ts checks.
      allowed: SIGNED_IN,
      request: () => ({
        body: { writes: [{ id: recordId, attendance: 'absent', updatedAt: server.time() }] },
      }),
    },
    listMemoVersions: { allowed: MEMBERS, request: () => ({ params: { recordId } }) },
    deleteMemoVersion: {
      allowed: AUTHOR_AND_MINISTER,
      request: async () => {
        for (const memo of ['overwritten', '']) {
          server.now += 1;
          await teacher.write(studentId, { memo }, LAST_WEEK);
        }
        return at(first(await teacher.versions(studentId, LAST_WEEK)).id);
      },
    },
    listOwnReplacedMemos: { allowed: SIGNED_IN, request: () => ({}) },
    getChanges: { allowed: SIGNED_IN, request: () => ({ query: { cursor: 'a.1' } }) },
    getTimeline: {
      allowed: MEMBERS,
      request: () => ({ ...at(studentId), query: { before: THIS_WEEK, limit: 5 } }),
    },
  };
}
