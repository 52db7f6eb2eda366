import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { guardianNoteField, LIMITS, nameField, readStudentList, writeStudentList } from '../src';

const thisYear = 2027;
const spelled = (text: string) => text.replaceAll('→', '\t').replaceAll('⏎', '\n');
const read = (text: string) => readStudentList(spelled(text), { thisYear, classNames: ['Acorns'] });

/** Each student as name/year/class/note, without the missing ones at the end. */
const brief = (text: string) =>
  read(text).students.map((student) => Object.values(student).join('/').replace(/\/+$/, ''));

const THREE = ['김하은', '박서준', '이도윤'];
const WITH_YEARS = ['김하은/2019', '박서준/2018'];
const IN_CLASSES = ['김하은//기쁨반', '박서준//기쁨반', '이도윤//사랑반'];

const SAMPLES: [string, string[]][] = [
  ['김하은⏎박서준⏎⏎이도윤⏎', THREE],
  ['김하은, 박서준, 이도윤', THREE],
  ['김하은 박서준 이도윤', THREE],
  ['김하은 / 박서준 / 이도윤', THREE],
  ['김하은→박서준→이도윤', THREE],
  ['김하은，박서준⏎이도윤', THREE],
  ['이름⏎김하은⏎박서준⏎이도윤⏎총 3명', THREE],
  ['[박지영] [오후 3:12] 김하은⏎② 박서준⏎• 이도윤⏎이상입니다.', THREE],
  ['1. 김하은 2019⏎2) 박서준(2018)⏎- 이도윤 2018년생', [...WITH_YEARS, '이도윤/2018']],
  ['김하은→2019⏎박서준→2018', WITH_YEARS],
  ['1→김하은→여→2019.1.2⏎2→박서준→남→180302', WITH_YEARS],
  ['김하은 2019, 박서준 2018', WITH_YEARS],
  ['김하은, 2019, 박서준, 2018', WITH_YEARS],
  ['2019 김하은⏎박서준2018', WITH_YEARS],
  ['이름 생년월일⏎김하은 2019-01-02⏎박서준 2018년 3월 2일', WITH_YEARS],
  ['번호→이름→생년→번호→이름→생년⏎1→김하은→2019→2→박서준→2018', WITH_YEARS],
  ['| 이름 | 생년 |⏎|---|---|⏎| 김하은 | 2019 |⏎| 박서준 | 2018 |', WITH_YEARS],
  [
    '2027 초등부 명단⏎⏎번호→반→성명→생년월일→보호자 연락처⏎1→기쁨반→김하은→2018.03.02→010-0000-0001',
    ['김하은/2018/기쁨반/010-0000-0001'],
  ],
  ['기쁨반 김하은 2018 엄마 010-0000-0001', ['김하은/2018/기쁨반/엄마 010-0000-0001']],
  ['김하은 010-2018-0001', ['김하은///010-2018-0001']],
  ['김하은 (땅콩 알레르기)', ['김하은///땅콩 알레르기']],
  ['* 김하은 우유를 못 먹어요', ['김하은///우유를 못 먹어요']],
  ['김하은→땅콩 알레르기', ['김하은///땅콩 알레르기']],
  ['Name,Class,Birth year⏎Ann Lee,Acorns,2018', ['Ann Lee/2018/Acorns']],
  ['BIRTH YEAR;class;Full name⏎2018;Oaks;Ann Lee', ['Ann Lee/2018/Oaks']],
  ['Ann Lee,Acorns,2018', ['Ann Lee/2018/Acorns']],
  ['Last name,First name,DOB⏎Lee,Ann,"March 2, 2018"', ['Ann Lee/2018']],
  ['Name,Notes⏎"Lee, Ann",shy', ['Lee, Ann///shy']],
  ['반→이름⏎기쁨반→김하은⏎→박서준⏎사랑반→이도윤', IN_CLASSES],
  ['기쁨반→김하은⏎→박서준⏎사랑반→이도윤', IN_CLASSES],
  ['기쁨반: 김하은, 박서준⏎사랑반: 이도윤', IN_CLASSES],
  ['[기쁨반]⏎교사: 이미경⏎김하은⏎박서준⏎⏎사랑반 (1명)⏎이도윤', IN_CLASSES],
  ['기쁨반→사랑반⏎이미경 선생님→최민호 선생님⏎김하은→⏎박서준→이도윤', IN_CLASSES],
  ['기쁨반⏎번호→이름⏎1→김하은⏎2→박서준⏎사랑반⏎번호→이름⏎1→이도윤', IN_CLASSES],
  ['반→이름⏎기쁨반→김하은, 박서준⏎사랑반→이도윤', IN_CLASSES],
  [
    '이름→비고⏎김하은→"땅콩 알레르기⏎이모가 데리러 옴"',
    ['김하은///땅콩 알레르기\n이모가 데리러 옴'],
  ],
  [
    '이름→보호자 성명→전화⏎김하은→이미경→010-0000-0001',
    ['김하은///보호자 성명: 이미경 · 전화: 010-0000-0001'],
  ],
  ['이름→생일→비고⏎김하은→-→-', ['김하은']],
  ['친구→반→생일⏎김하은→기쁨반→2018', ['김하은/2018/기쁨반']],
  ['김하은 2018 엄마가 교사', ['김하은/2018//엄마가 교사']],
  ['```⏎김하은⏎```', ['김하은']],
  ['이름→성별→학교⏎김하은→여→한빛초', ['김하은']],
  ['김하은⏎박서준⏎합계→2명', ['김하은', '박서준']],
  [
    '김 하은⏎Mary Jane Smith⏎김하은A⏎김하은(B)⏎남궁 민수⏎이반',
    ['김 하은', 'Mary Jane Smith', '김하은A', '김하은(B)', '남궁 민수', '이반'],
  ],
  [`\ufeff${'김하은'.normalize('NFD')}\u00a0⏎박\u200b서준⏎\u200b\u3164⏎이도윤`, THREE],
  ['이름→비고⏎<b>→=1+1', ['<b>///=1+1']],
  ['=1+1⏎<b>', ['=1+1', '<b>']],
  ['학년,반,번호,이름⏎1,1,1,김하나⏎2,1,1,박세찬', ['김하나//1-1반', '박세찬//2-1반']],
  ['학년→반→이름⏎1학년→1반→김하나', ['김하나//1학년 1반']],
  ['학년→반→이름⏎1→기쁨반→김하나', ['김하나//기쁨반']],
  ['남: 탁서진, 탁도현⏎여: 탁하늘', ['탁서진', '탁도현', '탁하늘']],
  ['새친구: 최지아', ['최지아']],
  ['1학년: 김하늘, 박서진⏎2학년: 최지아', ['김하늘//1학년', '박서진//1학년', '최지아//2학년']],
  ['소망반(이은혜 선생님): 김하늘, 박서진', ['김하늘//소망반', '박서진//소망반']],
  ['Joy class: Emma Johnson, Liam Smith', ['Emma Johnson//Joy class', 'Liam Smith//Joy class']],
  ['김하늘 박서진 Daniel 이도현', ['김하늘', '박서진', 'Daniel', '이도현']],
  ['소망반 - 이은혜 선생님⏎김하늘⏎감사합니다^^', ['김하늘//소망반']],
  ['2026년 12월 1일 오후 3:12, 김집사 : 보내 드려요⏎김하늘', ['김하늘']],
  ['김하늘→소망반→김철수', ['김하늘//소망반/김철수']],
  [
    '이름,학생연락처,학부모연락처,알레르기⏎김하늘,010-1,010-2,땅콩',
    ['김하늘///학부모연락처: 010-2 · 학생연락처: 010-1 · 알레르기: 땅콩'],
  ],
  ['family_name,first_name,last_name⏎The Parks,Ann,Lee', ['Ann Lee']],
  [
    '구분,꼬마,반,생일⏎학생,김하은,기쁨반,2019⏎학생,박서준,기쁨반,2018',
    ['김하은/2019/기쁨반', '박서준/2018/기쁨반'],
  ],
];

describe('reading a list', () => {
  test.each(SAMPLES)('%j', (text, students) => {
    expect(brief(text)).toEqual(students);
    expect(read(text).problems).toEqual([]);
  });

  test.each(SAMPLES)('%j reads the same under a title, with other line ends', (text, students) => {
    for (const lineEnd of ['\r\n', '\r']) {
      expect(brief(`2027년 초등부 명단⏎⏎${text}⏎`.replaceAll('⏎', lineEnd))).toEqual(students);
    }
  });

  test.each([
    ...['2018-03-02', '2018. 3. 2.', '2018년 3월 2일', '20180302', '180302', '3/2/2018', '18년생'],
    ...['２０１８．０３．０２', '18.03.02', '18.03.15', '3/2/18', '2-Mar-18', '43161', '2018년생'],
  ])('takes 2018 from %s, in a table or a line', (birthday) => {
    expect(brief(`이름→생일⏎김하은→${birthday}`)).toEqual(['김하은/2018']);
    expect(brief(`김하은 ${birthday}`)).toEqual(['김하은/2018']);
  });

  test.each(['3/2', '초2', '3월 2일', '8세', '2200', '10/11/12'])(
    'guesses no year from %s',
    (birthday) => {
      for (const text of [`이름→생일⏎김하은→${birthday}`, `⏎김하은 ${birthday}`]) {
        expect(brief(text)).toEqual(['김하은']);
        expect(read(text).problems).toEqual([{ line: 2, code: 'birth_year_unclear' }]);
      }
    },
  );

  test('says what it leaves out, and on which line a problem is', () => {
    const long = '가'.repeat(LIMITS.guardianNote + 1);
    expect(
      read(`명단⏎이름→성별→비고→학교⏎김하은→여→"두⏎줄"⏎→남→누구⏎${long}⏎박서준→→${long}⏎합계→2명`),
    ).toMatchObject({
      students: [{ name: '김하은' }, { name: '박서준', guardianNote: null }],
      problems: [
        { line: 5, code: 'name_missing' },
        { line: 6, code: 'name_too_long' },
        { line: 7, code: 'note_too_long' },
      ],
      leftOutColumns: ['성별'],
      leftOutLines: ['명단', '합계 2명'],
    });
  });

  test('says when a line could be read another way', () => {
    expect(read('김하은 2018 이미경').problems).toEqual([{ line: 1, code: 'columns_unclear' }]);
    expect(read('이름→비고⏎김하은→"조용함⏎박서준→')).toMatchObject({
      students: [{ name: '김하은' }, { name: '박서준' }],
      problems: [{ line: 2, code: 'quote_unmatched' }],
    });
  });

  test('takes each column for what she says that it is', () => {
    const text = spelled('김→하늘→Oaks→김철수→2018');
    const roles = { 0: 'name', 1: 'name', 2: 'class', 3: 'leftOut' } as const;
    expect(readStudentList(text, { thisYear, roles }).students).toEqual([
      { name: '김하늘', className: 'Oaks', birthYear: 2018, guardianNote: null },
    ]);
  });

  test.each([
    ['Smith, John⏎Lee, Ann', { 0: 'lineUnclear', 1: 'lineUnclear' }],
    ['이름→반⏎김하나→기쁨반⏎최네모→', { 1: 'classGuessed' }],
    ['김하늘⏎넵 알겠', { 1: 'notAName' }],
    ['꼬마→태어난 해⏎김하늘→2018⏎박서진→2019', { 0: 'notAName' }],
    ['김하늘(초2) 박서진(초3)', { 0: 'lineUnclear' }],
  ])('says what is doubtful in %j', (text, doubts) => {
    expect(read(text).doubts).toEqual(doubts);
  });

  test('takes as many as one request can add, and refuses more', () => {
    const lines = (count: number) => Array.from({ length: count }, (_, n) => `학생${n}`).join('\n');
    const most = LIMITS.studentsPerBatch;
    expect(read(lines(most))).toMatchObject({ students: { length: most }, problems: [] });
    expect(read(lines(most + 1))).toMatchObject({
      students: [],
      problems: [{ line: most + 1, code: 'too_many_students' }],
    });
    expect(read('a' + '\u0301\u0316'.repeat(400_000)).students).toHaveLength(1);
    expect(read('가'.repeat(2_000_000)).problems).toEqual([{ line: 1, code: 'text_too_long' }]);
  });
});

const pieces = (...units: string[]) => fc.string({ unit: fc.constantFrom(...units), maxLength: 8 });
const awkward = pieces(
  ...[
    '김하은',
    'Ann',
    '이름',
    '합계',
    '기쁨반',
    '명단',
    '선생님',
    '2018',
    '3/2',
    '1.',
    '010-0000-0001',
  ],
  ...[...'\t\n ,;|"\'=+-@():*\u200b'],
);

describe('for any list', () => {
  const child = fc.record({
    name: fc.constantFrom(
      '김하은',
      '박서준',
      '김 하은',
      '남궁민수',
      'Mary Jane Smith',
      "Ann O'Neil",
    ),
    birthYear: fc.option(fc.integer({ min: 2008, max: 2026 })),
    className: fc.constantFrom('기쁨반', '1-2반', 'Oaks'),
    guardianNote: fc.constantFrom(null, '010-0000-0001', '우유, 땅콩; "조심"', '두\n줄'),
  });
  const HEADINGS = {
    name: ['이름', '성 명', 'Name', "Child's name"],
    birthYear: ['생년월일', '출생 연도', 'Date of birth'],
    className: ['반', '소속', 'Class'],
    guardianNote: ['비고', '보호자 연락처', 'Notes'],
  };
  const DATES = ['Y', 'Y-03-02', 'Y. 3. 2.', 'Y년 3월 2일', 'Y0302', 'y0302', '3/2/Y', 'y년생'];
  const layout = fc.record({
    fields: fc.shuffledSubarray(Object.keys(HEADINGS), { minLength: 4 }),
    wording: fc.nat(),
    letterCase: fc.constantFrom('toUpperCase', 'toLowerCase', 'toString'),
    date: fc.constantFrom(...DATES),
    delimiter: fc.constantFrom('\t', ',', ';', '|'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
    above: fc.constantFrom(
      [],
      [['2027 초등부 명단'], ['']],
      [['Our children'], ['As of', '2027-01-03']],
    ),
    form: fc.constantFrom('NFC', 'NFD'),
  });

  test('separators, line ends, case, titles and date spellings change nothing', () => {
    const property = fc.property(fc.array(child, { minLength: 1 }), layout, (students, how) => {
      const header = how.fields.map((field) =>
        HEADINGS[field][how.wording % HEADINGS[field].length][how.letterCase](),
      );
      const rows = students.map((student) => {
        const year = String(student.birthYear ?? '');
        const birthYear = year && how.date.replace('Y', year).replace('y', year.slice(2));
        return how.fields.map((field) => ({ ...student, birthYear })[field]);
      });
      const { delimiter, newline } = how;
      const text = Papa.unparse([...how.above, header, ...rows], { delimiter, newline });
      expect(read(text.normalize(how.form))).toMatchObject({ students, problems: [] });
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  test('whatever is read, the server would accept', () => {
    const property = fc.property(
      fc.array(fc.oneof(awkward, fc.string({ unit: 'binary' }))),
      (lines) => {
        for (const { name, className, guardianNote } of read(lines.join('\n')).students) {
          expect(nameField.parse(name)).toBe(name);
          expect(nameField.safeParse(className ?? name).success).toBe(true);
          expect(guardianNoteField.safeParse(guardianNote ?? '').success).toBe(true);
        }
      },
    );
    fc.assert(property, { seed: 2, numRuns: 500 });
  });

  test('a copy pastes back to the same students, and holds no cell that a spreadsheet runs', () => {
    const stored = fc.record({
      name: awkward.filter((name) => nameField.safeParse(name).data === name),
      birthYear: fc.option(fc.integer({ min: 1990, max: thisYear })),
      guardianNote: awkward.map((note) => note.replaceAll('\u200b', '').trim() || null),
    });
    const property = fc.property(
      fc.array(stored),
      fc.constantFrom('ko', 'en'),
      (students, locale) => {
        const text = writeStudentList(students, locale);
        expect(read(text)).toMatchObject({ students, problems: [] });
        const cells = Papa.parse<string[]>(text, { delimiter: '\t' }).data.flat();
        expect(cells.filter((cell) => /^\s*[=+\-@]/.test(cell))).toEqual([]);
      },
    );
    fc.assert(property, { seed: 3, numRuns: 1000 });
  });
});

test.each(['반,학년,이름\n2,1,김하나', '학년,반,이름\n1.0,2.0,김하나'])(
  '%j is grade 1, class 2',
  (text) => {
    expect(readStudentList(text).students).toMatchObject([{ name: '김하나', className: '1-2반' }]);
  },
);
