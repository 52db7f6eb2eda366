import { randomUUID } from 'node:crypto';
import type { briefingEndpoints } from '@ministry-records/core';
import type { Scene } from '../requests';
import { type Server } from '../server';
import { at, AUTHOR_AND_MINISTER, MEMBERS, page, type RouteCases } from './route-case';

export function briefingCases(_server: Server, scene: Scene): RouteCases<typeof briefingEndpoints> {
  const { studentId } = scene;
  const { id: departmentId } = scene.department;
  return {
    listBriefings: {
      allowed: MEMBERS,
      request: () => ({
        query: { ...page, departmentId, status: 'open', only: 'unreadReplies' },
      }),
    },
    createBriefing: {
      allowed: MEMBERS,
      request: () => ({
        body: { id: randomUUID(), studentId, priority: 'urgent', body: 'x' },
      }),
    },
    getBriefing: { allowed: AUTHOR_AND_MINISTER, request: () => at(scene.briefingId) },
    countBriefingRecipients: { allowed: MEMBERS, request: () => at(departmentId) },
    addComment: {
      allowed: AUTHOR_AND_MINISTER,
      request: () => ({ ...at(scene.briefingId), body: { id: randomUUID(), body: 'x' } }),
    },
    updateBriefing: {
      allowed: AUTHOR_AND_MINISTER,
      request: () => ({ ...at(scene.briefingId), body: { read: true } }),
    },
    listNotifications: { allowed: MEMBERS, request: () => ({ query: { ...page, departmentId } }) },
    readNotification: { allowed: ["the class's teacher"], request: () => at(scene.notificationId) },
  };
}
