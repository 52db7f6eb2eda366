import { nameKey } from '../text';

export type Column = 'name' | 'family' | 'given' | 'birth' | 'class' | 'grade' | 'note' | 'number';

// The first match wins, so that "보호자 성명" is a note and "반 이름" a class.
const HEADINGS: [Column, RegExp][] = [
  [
    'name',
    /^(?:학생|어린이|아동|아이|원아|유아|자녀)?(?:이름|성명|성함)$|^(?:학생|어린이|아동|원아)명?$/,
  ],
  ['name', /^(?:students?|childs?|pupils?|kids?)?(?:full)?names?$|^(?:student|child|pupil)$/],
  ['family', /^(?:성|lastname|surname|familyname)$/],
  ['given', /^(?:firstname|givenname)$/],
  [
    'class',
    /^(?:소속|분)?(?:반|학급|목장|셀|조)(?:명|이름)?$|^소속$|^(?:class(?:room)?|group)(?:name)?$/,
  ],
  ['grade', /^(?:학년|grade)$/],
  [
    'birth',
    /^(?:생년|생일|출생|년생)|^(?:(?:date|year)of)?birth(?:day|date|year)?$|^(?:born|dob|year)$/,
  ],
  [
    'note',
    /^(?:보호자|학?부모|엄마|아빠|어머니|아버지|비고|메모|특이|참고)|연락처|전화|휴대폰|핸드폰|알레르기/,
  ],
  ['note', /guardian|parent|mother|father|phone|mobile|contact|note|memo|remark|comment|allerg/],
  ['number', /^(?:번호|순번|연번|순서|no|num|number|#)$/],
];

export function columnOf(heading: string): Column | undefined {
  if (heading.length > 40) return undefined;
  const key = nameKey(heading.normalize('NFKC')).replace(/\([^()]*\)|[_.:*'’/-]/g, '');
  return HEADINGS.find(([, pattern]) => pattern.test(key))?.[0];
}

export const namesStudents = (column: Column | undefined): boolean =>
  column === 'name' || column === 'given';

const TOTAL =
  /^(?:합계|총계|소계|총원|총인원|인원|재적|계|총|이상|(?:sub|grand)?total|count|sum)?[:=]?(?:\d+(?:명|students|children))?\d*$/;

export function isTotal(text: string): boolean {
  const key = nameKey(text.normalize('NFKC')).replace(/[()]/g, '');
  return key.length <= 30 && /\p{L}/u.test(key) && TOTAL.test(key);
}

const TITLE =
  /명단|명부|목록|출석부|현황|주소록|편성|기준|작성일|교회$|주일학교|[아치년등동생이]부(?: |$)|^(?:[※#]|sep=)|\b(?:roster|class list|student list|list of|sunday school|exported)\b/i;
const SENTENCE = /(?:니다|[세해어예에려네게까아]요)[^가-힣]{0,9}$/;

/** Judges a line that stands alone. A sentence after a name is a note about her. */
export function isTitle(text: string): boolean {
  const [firstWord = ''] = /[가-힣]+/.exec(text) ?? [];
  const isAboutChild = firstWord.length === 3 && isKoreanName(firstWord);
  return TITLE.test(text) || (SENTENCE.test(text) && !isAboutChild);
}

/** Lists often name each class's teacher among its children. */
export const isTeacher = (text: string): boolean =>
  /^\(?[가-힣]{0,4} ?(?:선생님|쌤|교사|전도사님?|목사님?)\)?$|^(?:담임|담당|부?교사|teachers?)(?:$|[ :])/i.test(
    text,
  );

/** The class that a text such as "기쁨반", "[기쁨반]" or "기쁨반 (8명):" names, or else ''. */
export function classIn(text: string, knownKeys: ReadonlySet<string>): string {
  if (knownKeys.has(nameKey(text))) return text;
  const name = text
    .slice(0, 200)
    .replace(/\([^()]*\):?$|\d+명$/, '')
    .replace(/^[^\p{L}\d]+|[^\p{L}\d]+$/gu, '');
  const looksLikeOne =
    /^(?:\S+ )?(?:\S{2,}|[^가-힣\s]) ?반$|^\d ?학년$|^(?:\S+ class|class \S{1,2})$/i.test(name);
  return looksLikeOne || knownKeys.has(nameKey(name)) ? name : '';
}

const FAMILY_NAMES =
  '김이박최정강조윤장임한오서신권황안송류유전홍고문양손배백허남심노하곽성차주우구나민진지엄채원천방공현함변염여추도소석선설마길연위표명기반라왕금옥육인맹제모탁국어은편용예경봉사부가복태목형피두감음빈동온호범좌팽승간상시갈단견당화창독';

const KOREAN_NAME = new RegExp(
  `^(?:[${FAMILY_NAMES}] ?[가-힣]{1,3}|(?:남궁|황보|제갈|선우) [가-힣]{1,2}) ?[A-Za-z\\d]?$`,
);

export const isKoreanName = (text: string): boolean => KOREAN_NAME.test(text);

/** Only asked where a text could be either another student or a note. Any text can be a name. */
export const looksLikeName = (text: string): boolean =>
  /[가-힣]/.test(text)
    ? isKoreanName(text)
    : /^\p{L}[\p{L}'’.-]*(?: [\p{L}'’.-]+){0,3}$/u.test(text);

/** Stricter, for a word that may as well be part of a sentence or a heading. */
export const isFullName = (text: string): boolean =>
  /^[가-힣]{3}$/.test(text)
    ? isKoreanName(text) && !/(?:[를을가는에요함음]|학생|아이|친구)$/.test(text)
    : /^\p{Lu}\S+ \p{Lu}\S+$/u.test(text);
