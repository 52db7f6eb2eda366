import { LIMITS, readStudentList } from '@ministry-records/core';
import { expect, test } from 'vitest';
import { obstacleTo, previewOf } from '../../components/admin/paste/list-preview';

const joy = { id: 'joy', name: '기쁨반', studentCount: 1 };
const twins = ['a', 'b'].map((id) => ({ id, name: '사랑반', studentCount: 0 }));
const students = [
  { name: '김하은', birthYear: 2018, classId: 'joy', archived: false },
  { name: '박서준', birthYear: null, classId: 'joy', archived: true },
];

const preview = (text, fallback = {}, classes = [joy, ...twins]) =>
  previewOf(readStudentList(text).students, { classes, students } as never, fallback);

test('only someone in that class with that name and year is already there', () => {
  const rows = preview('김 하은 2018\n김하은 2019\n박서준\n은혜반 김하은 2018', joy);
  expect(rows).toMatchObject([
    { isAlreadyThere: true, target: joy },
    { isAlreadyThere: false, namesake: students[0] },
    { isAlreadyThere: false, namesake: students[1] },
    { isAlreadyThere: false, target: { name: '은혜반' } },
  ]);
  expect(rows[3]?.target?.id).toBeUndefined();
});

test('rows keep distinct keys when lines are added and their class is created', () => {
  const keys = (rows) => rows.map(({ key }) => key);
  const before = keys(preview('은혜반: 이도윤, 이도윤'));
  const after = preview('은혜반: 최지우, 이도윤, 이도윤', {}, [{ ...joy, name: '은혜반' }]);
  expect(new Set(before).size).toBe(2);
  expect(keys(after).slice(1)).toEqual(before);
});

test('a list cannot be saved into no class, one of twins, or a full one', () => {
  const full = { ...joy, studentCount: LIMITS.studentsPerClass };
  expect([
    obstacleTo(preview('이도윤')),
    obstacleTo(preview('사랑반 이도윤')),
    obstacleTo(preview('사랑반 이도윤', twins[1])),
    obstacleTo(preview('기쁨반 이도윤', {}, [full])),
  ]).toEqual([
    { code: 'noClass' },
    { code: 'twinClass', name: '사랑반' },
    undefined,
    { code: 'classFull', name: '기쁨반', limit: 500 },
  ]);
});
