import { randomUUID } from 'node:crypto';
import type { classEndpoints } from '@ministry-records/core';
import type { Scene } from '../requests';
import { LAST_WEEK, type Server } from '../server';
import { at, MEMBERS, MINISTER, page, type RouteCases } from './route-case';

export function classCases(_server: Server, scene: Scene): RouteCases<typeof classEndpoints> {
  const { teacher, classId, studentId } = scene;
  const { id: departmentId } = scene.department;
  return {
    listClasses: { allowed: MINISTER, request: () => at(departmentId) },
    createClass: {
      allowed: MINISTER,
      request: () => ({ body: { id: randomUUID(), departmentId, name: '새 반' } }),
    },
    updateClass: {
      allowed: MINISTER,
      request: () => ({
        ...at(classId),
        body: { name: '새 이름', teacherUserIds: [teacher.id] },
      }),
    },
    listStudents: { allowed: MINISTER, request: () => ({ ...at(classId), query: page }) },
    countMarks: {
      allowed: MINISTER,
      request: () => ({ ...at(departmentId), query: { from: LAST_WEEK } }),
    },
    createStudent: {
      allowed: MINISTER,
      request: () => ({
        body: {
          id: randomUUID(),
          classId,
          name: '새 친구',
          birthYear: 2017,
          guardianNote: 'x',
          firstWeek: LAST_WEEK,
        },
      }),
    },
    createStudents: {
      allowed: MINISTER,
      request: () => ({
        body: {
          departmentId,
          firstWeek: LAST_WEEK,
          students: [
            { classId, name: '새 친구' },
            { className: '새싹반', name: '다른 친구' },
          ],
        },
      }),
    },
    moveStudents: {
      allowed: MINISTER,
      request: () => ({ body: { studentIds: [studentId], classId, fromWeek: LAST_WEEK } }),
    },
    findStudents: {
      allowed: MEMBERS,
      request: () => ({ ...at(departmentId), query: { ...page, q: '하은' } }),
    },
    eraseStudent: { allowed: MINISTER, disturbs: true, request: () => at(studentId) },
    getStudent: { allowed: MEMBERS, request: () => at(studentId) },
    updateStudent: {
      allowed: MINISTER,
      request: () => ({
        ...at(studentId),
        body: { classId, name: '새 이름', birthYear: 2017, archived: false, firstWeek: LAST_WEEK },
      }),
    },
  };
}
