import { expect, test } from 'vitest';
import {
  asKnownChildren,
  effectOf,
  LIMITS,
  obstacleTo,
  planList,
  readStudentList,
  unlistedStudents,
} from '../src';

const joy = { id: 'joy', name: '기쁨반', studentCount: 1 };
const twins = ['a', 'b'].map((id) => ({ id, name: '사랑반', studentCount: 0 }));
const students = [
  { id: 'haeun', name: '김하은', birthYear: 2018, classId: 'joy', archived: false },
  { id: 'seojun', name: '박서준', birthYear: null, classId: 'joy', archived: true },
];

const preview = (text, fallback = {}, classes = [joy, ...twins], answers?) =>
  planList(readStudentList(text), { classes, students } as never, fallback, new Map(answers));

test.each([
  ['김 하은 2018', ['stay']],
  ['김하은', ['stay']],
  ['김하은 2019', ['add']],
  ['박서준', ['restore']],
  ['은혜반 김하은 2018', ['move']],
  ['은혜반 김하은', ['undecided']],
  ['은혜반 김하은 2018\n믿음반 김하은 2018', ['undecided', 'undecided']],
  ['김하은 2018\n은혜반 김하은', ['stay', 'add']],
])('pasting %j into her class would %j', (text, effects) => {
  expect(preview(text, joy).map(effectOf)).toEqual(effects);
});

test('she says who a namesake is, and only then can the other be left off the list', () => {
  const plan = (answers?) => preview('은혜반 김하은', {}, [joy], answers);
  expect(obstacleTo(plan())).toEqual({ code: 'undecided' });
  expect(unlistedStudents(plan(), students as never)).toEqual([]);
  expect(plan(asKnownChildren(plan())).map(effectOf)).toEqual(['move']);
  const different = plan([[plan()[0].key, null]]);
  expect([different.map(effectOf), unlistedStudents(different, students as never)]).toEqual([
    ['add'],
    [students[0]],
  ]);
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
