import { FIELD_PROBLEMS } from '@ministry-records/core';
import { i18next } from '@/i18n';
import { flashMessage } from '@/lib/toast';
import { errors } from '@/locales/en';
import { failureCode, type FailureCode } from '@/services/api/api-error';

/** A newer server may give a code that this app has no words for. */
export function codeMessage(code: string): string {
  return i18next.t(`errors.${code in errors ? (code as FailureCode) : 'server_error'}`);
}

export function failureMessage(error: unknown): string {
  return codeMessage(failureCode(error));
}

export function toastFailure(error: unknown): void {
  flashMessage('error', failureMessage(error));
}

/** Translates what one of core's field schemas reported. Any other message is already in words. */
export function problemMessage(problem: string): string {
  const keys = Object.keys(FIELD_PROBLEMS) as (keyof typeof FIELD_PROBLEMS)[];
  const key = keys.find((candidate) => FIELD_PROBLEMS[candidate] === problem);
  return key ? i18next.t(`problems.${key}`) : problem;
}
