import type { recordEndpoints } from '@ministry-records/core';
import type { Scene } from '../requests';
import { THIS_WEEK, type Server } from '../server';
import { at, inWeek, MEMBERS, RECORDERS, type RouteCases } from './route-case';

export function recordCases(server: Server, scene: Scene): RouteCases<typeof recordEndpoints> {
  const { teacher, classId, studentId } = scene;
  const { id: departmentId } = scene.department;
  return {
    getRoster: { allowed: MEMBERS, request: () => inWeek(classId) },
    listRosters: { allowed: MEMBERS, request: () => inWeek(departmentId) },
    getOverview: { allowed: MEMBERS, request: () => inWeek(departmentId) },
    putRecord: {
      allowed: RECORDERS,
      request: () =>
        teacher.writeOf(studentId, {
          attendance: 'present',
          memo: 'x',
          seenMemoUpdatedAt: server.time(-1),
        }),
    },
    dismissReplacedMemo: { allowed: RECORDERS, request: () => at(scene.replacedMemoId) },
    getTimeline: {
      allowed: MEMBERS,
      request: () => ({ ...at(studentId), query: { before: THIS_WEEK, limit: 5 } }),
    },
  };
}
