import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import * as core from '../src';

const { byName, FIELD_PROBLEMS, LIMITS } = core;
const SEEDED = { seed: 3, numRuns: 500 };
const anyText = fc.string({ unit: 'grapheme', maxLength: 12 });

test.each([
  ['pinField', ' ０４ ８２\n', '0482'],
  ['codeField', 'ab2c–ｄ3e4\u200b', 'AB2CD3E4'],
  ['emailField', ' Jiyoung＠Example.ORG ', 'jiyoung@example.org'],
  ['nameField', `\u3000${'김  하은'.normalize('NFD')}\n`, '김 하은'],
  ['nameField', '\ufeff김\u200b하은\u00a0', '김하은'],
  ['newPasswordField', ' Ｐａｓｓ word ', ' Pass word '],
  ['memoField', ` ${'메모'.normalize('NFD')}\r\n`, ` ${'메모'.normalize('NFD')}\r\n`],
] as const)('%s reads %j as %j', (field, typed, read) => {
  expect(core[field].parse(typed)).toBe(read);
});

test.each([
  ['pinField', '482', 'pin'],
  ['pinField', '48a1', 'pin'],
  ['codeField', 'ABC', 'code'],
  ['emailField', 'jiyoung', 'email'],
  ['nameField', ' \u3000', 'required'],
  ['nameField', '\u200b\u3164\u200d', 'required'],
  ['briefingField', '\n', 'required'],
  ['newPasswordField', '🙏'.repeat(7), 'passwordLength'],
  ['memoField', 'a\0', 'unstorable'],
  ['memoField', 'a\ud83d', 'unstorable'],
  ['birthYearField', 17, 'year'],
  ['weekKeyField', '2027-01-04', 'weekKey'],
] as const)('%s refuses %j as "%s"', (field, typed, problem) => {
  expect(core[field].safeParse(typed).error?.issues[0]?.message).toBe(FIELD_PROBLEMS[problem]);
});

test.each([
  ['memoField', LIMITS.memo],
  ['briefingField', LIMITS.briefing],
  ['commentField', LIMITS.comment],
  ['guardianNoteField', LIMITS.guardianNote],
  ['nameField', LIMITS.name],
] as const)('%s holds %i code points', (field, limit) => {
  for (const character of ['a', '가', '🙏']) {
    expect(core[field].safeParse(character.repeat(limit)).success).toBe(true);
    expect(core[field].safeParse(character.repeat(limit + 1)).success).toBe(false);
  }
});

test.each([
  'emailField',
  'nameField',
  'newPasswordField',
  'knownPasswordField',
  'pinField',
  'codeField',
] as const)('%s refuses a long run of combining marks before it normalises them', (field) => {
  const normalize = vi.spyOn(String.prototype, 'normalize');
  const { error } = core[field].safeParse('a' + '\u0301\u0316'.repeat(16_000));
  const calls = normalize.mock.calls.length;
  normalize.mockRestore();
  expect([error?.issues[0]?.message, calls]).toEqual([FIELD_PROBLEMS.tooLong, 0]);
});

test('any well-formed memo passes unchanged, and any name tidies to one form', () => {
  const holds = fc.property(anyText, (text) => {
    expect(core.memoField.parse(text)).toBe(text);
    expect(core.tidyName(` ${text.normalize('NFD')} `)).toBe(core.tidyName(text));
  });
  fc.assert(holds, SEEDED);
});

test('names sort the same whatever order they came in, namesakes too', () => {
  const names = fc.array(fc.oneof(anyText, fc.constant('김민서')));
  const holds = fc.property(names, (typed) => {
    const people = typed.map((name, index) => ({ id: `id ${index}`, name }));
    expect([...people].reverse().sort(byName)).toEqual([...people].sort(byName));
  });
  fc.assert(holds, SEEDED);
});

test('a value stays one segment of a path', () => {
  expect(core.fillPath('/students/:id/timeline', { id: '../me?x=$&' })).toBe(
    '/students/..%2Fme%3Fx%3D%24%26/timeline',
  );
});
