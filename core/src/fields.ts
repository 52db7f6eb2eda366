import * as z from 'zod';
import { LIMITS } from './limits';
import { countCodePoints, hasText, isStorable, tidyCode, tidyName } from './text';
import { isWeekKey } from './weeks';

/** Why a typed value was refused. The API shows these words, and the app translates by key. */
export const FIELD_PROBLEMS = {
  required: 'must not be empty',
  tooLong: 'is too long',
  unstorable: 'holds a character that cannot be stored',
  email: 'must be an email address',
  emailDomain: 'must end in a domain such as naver.com',
  passwordLength: `must have ${LIMITS.passwordMin} to ${LIMITS.passwordMax} characters`,
  pin: `must be ${LIMITS.pinDigits} digits`,
  code: `must have ${LIMITS.codeLength} letters and digits`,
  year: `must be a year from ${LIMITS.earliestYear} to ${LIMITS.latestYear}`,
  weekKey: 'must be the date of a Sunday, as YYYY-MM-DD',
} as const;

/** Normalising takes quadratic time on a run of combining marks, so the length is checked first. */
const typedText = (longest: number): z.ZodString =>
  z
    .string()
    .refine((value) => value.length <= longest, { message: FIELD_PROBLEMS.tooLong, abort: true });

const storable = (text: z.ZodString): z.ZodString =>
  text.refine(isStorable, FIELD_PROBLEMS.unstorable);

/** Room for decomposed Hangul and stray spaces in a short field. */
const shortText = typedText(1000);

const storableText = storable(shortText);

const upTo = (limit: number, text = storable(typedText(2 * limit))): z.ZodString =>
  text
    .refine((value) => countCodePoints(value) <= limit, FIELD_PROBLEMS.tooLong)
    .meta({ maxLength: limit });

const filled = (text: z.ZodString): z.ZodString => text.refine(hasText, FIELD_PROBLEMS.required);

export const idField = z.guid().toLowerCase();

export const instantField = z.iso.datetime({ offset: true });

export const weekKeyField = z
  .string()
  .refine(isWeekKey, FIELD_PROBLEMS.weekKey)
  .meta({ format: 'date' });

/** A week in which something may be recorded. */
export const recordedWeekField = weekKeyField.refine(
  (weekKey) => weekKey >= String(LIMITS.earliestRecordedYear),
  `must not be before ${LIMITS.earliestRecordedYear}`,
);

export const recordIdField = z
  .string()
  .transform((recordId) => {
    const [studentId = '', ...rest] = recordId.split('_');
    return { studentId, weekKey: rest.join('_') };
  })
  .pipe(z.object({ studentId: idField, weekKey: recordedWeekField }));

export const searchField = upTo(LIMITS.name, storableText.overwrite(tidyName));

export const nameField = filled(searchField);

export const emailField = upTo(
  LIMITS.email,
  storableText.normalize('NFKC').trim().toLowerCase(),
).regex(z.regexes.unicodeEmail, FIELD_PROBLEMS.email);

/** For an email that is to be stored. One that is stored already may have a slip in its domain. */
export const newEmailField = emailField.regex(
  /@(?:[\p{L}\p{M}\d-]+\.)+[\p{L}\p{M}\d-]{2,}$/u,
  FIELD_PROBLEMS.emailDomain,
);

// Normalised so that a password typed on one keyboard also works on another.
const passwordText = storableText.normalize('NFKC');

export const newPasswordField = passwordText.refine((value) => {
  const length = countCodePoints(value);
  return length >= LIMITS.passwordMin && length <= LIMITS.passwordMax;
}, FIELD_PROBLEMS.passwordLength);

export const knownPasswordField = upTo(LIMITS.passwordMax, passwordText).min(
  1,
  FIELD_PROBLEMS.required,
);

export const pinField = shortText
  .overwrite(tidyCode)
  .regex(new RegExp(`^[0-9]{${LIMITS.pinDigits}}$`), FIELD_PROBLEMS.pin);

/** An invite code or a password reset code. */
export const codeField = shortText
  .overwrite(tidyCode)
  .regex(new RegExp(`^[0-9A-Z]{${LIMITS.codeLength}}$`), FIELD_PROBLEMS.code);

export const tokenField = upTo(2000);

export const deviceIdField = upTo(LIMITS.deviceId);

export const birthYearField = z
  .int(FIELD_PROBLEMS.year)
  .min(LIMITS.earliestYear, FIELD_PROBLEMS.year)
  .max(LIMITS.latestYear, FIELD_PROBLEMS.year);

export const memoField = upTo(LIMITS.memo);

export const guardianNoteField = upTo(LIMITS.guardianNote);

export const briefingField = filled(upTo(LIMITS.briefing));

export const commentField = filled(upTo(LIMITS.comment));
