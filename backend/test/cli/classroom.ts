import { recordIdOf, weekKeyAt } from '@ministry-records/core';
import type { Installation } from './command';
import type { Api } from './http';

export const PASSWORD = 'a long password';
export const MINISTER = { email: 'eunhye@example.org', password: PASSWORD };

export async function signUp(api: Api, email: string) {
  const body = { email, password: PASSWORD, displayName: '박지영' };
  return (await api.ok('register', { body })).accessToken;
}

/** Takes a running, empty server to a class of students with a minister who may write. */
export async function setUpClassroom(installation: Installation, api: Api, size = 1) {
  const church = await installation.json('church', 'add', '한빛교회', '--timezone', 'Asia/Seoul');
  const token = await signUp(api, MINISTER.email);
  const invite = { code: church.inviteCode, departmentName: '초등부' };
  const { departmentId } = await api.ok('redeemInvite', { body: invite }, token);
  const { pin } = await api.ok('regeneratePin', { params: { id: departmentId } }, token);
  const created = await api.ok('createClass', { body: { departmentId, name: '기쁨반' } }, token);
  const classId = created.id;
  const students: string[] = [];
  while (students.length < size) {
    const body = { classId, name: `학생 ${String(students.length).padStart(3, '0')}` };
    students.push((await api.ok('createStudent', { body }, token)).id);
  }
  const weekKey = weekKeyAt(Date.now(), 'Asia/Seoul');
  let latest = 0;

  const memoWrite = (student: number, memo: string, at = Math.max(Date.now(), latest + 1)) => ({
    params: { recordId: recordIdOf(students[student] ?? '', weekKey) },
    body: { memo, updatedAt: new Date((latest = at)).toISOString() },
  });
  const roster = (through: Api) =>
    through.ok('getRoster', { params: { id: classId, weekKey } }, token);
  return {
    ...{
      churchId: church.churchId as string,
      departmentId,
      classId,
      students,
      weekKey,
      pin,
      token,
    },
    memoWrite,
    roster,
    memos: async (through: Api) =>
      (await roster(through)).students.map(({ record }) => record.memo),
  };
}

export type Classroom = Awaited<ReturnType<typeof setUpClassroom>>;
