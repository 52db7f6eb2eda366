import type { endpoints } from '@ministry-records/core';
import { newClassroom } from './people';
import { briefingCases } from './routes/briefings';
import { classCases } from './routes/classes';
import { memberCases } from './routes/members';
import { recordCases } from './routes/records';
import type { RouteCases } from './routes/route-case';
import { first, type Server } from './server';

/** A classroom with one of everything that a route can name. */
export async function newScene(server: Server) {
  const classroom = await newClassroom(server);
  const { teacher, minister, studentId } = classroom;
  await teacher.write(studentId, { memo: 'replaced', updatedAt: server.time(-2) });
  const record = await minister.write(studentId, { memo: 'private', updatedAt: server.time(-1) });
  const briefing = await teacher.ok('createBriefing', {
    body: { studentId, priority: 'normal', body: 'private' },
  });
  await minister.ok('addComment', { params: { id: briefing.id }, body: { body: 'private' } });
  await teacher.ok('updateBriefing', { params: { id: briefing.id }, body: { read: true } });
  return {
    ...classroom,
    briefingId: briefing.id,
    replacedMemoId: first(record.replacedMemos).id,
    notificationId: first(await teacher.notifications()).id,
  };
}

export type Scene = Awaited<ReturnType<typeof newScene>>;

/** For every route, who may call it, and a request to do so. */
export function routeCases(server: Server, scene: Scene): RouteCases<typeof endpoints> {
  return {
    ...memberCases(server, scene),
    ...recordCases(server, scene),
    ...briefingCases(server, scene),
    ...classCases(server, scene),
  };
}
