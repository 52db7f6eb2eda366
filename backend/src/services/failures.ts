import { ERRORS, type ErrorCode } from '@ministry-records/core';
import { DatabaseUnavailableError } from '../db/database';
import { Refusal } from './refusal';

const INSUFFICIENT_PRIVILEGE = '42501';
/** What the request was about has been erased under it. */
const FOREIGN_KEY_VIOLATION = '23503';
/** Raised by `refuse()` in SQL, with an API error code as its message. */
const REFUSED_BY_RULE = 'MR001';

type CodedError = Error & { code?: unknown };

function causesOf(error: unknown): CodedError[] {
  return error instanceof Error ? [error, ...causesOf(error.cause)] : [];
}

function isErrorCode(text: string): text is ErrorCode {
  return Object.hasOwn(ERRORS, text);
}

/** What to tell the caller about an error from a service or from the database. */
export function refusalFor(error: unknown): Refusal {
  for (const cause of causesOf(error)) {
    if (cause instanceof Refusal) return cause;
    if (cause instanceof DatabaseUnavailableError) return new Refusal('unavailable');
    if (cause.code === FOREIGN_KEY_VIOLATION) return new Refusal('no_access');
    if (cause.code === INSUFFICIENT_PRIVILEGE || cause.code === REFUSED_BY_RULE) {
      return new Refusal(isErrorCode(cause.message) ? cause.message : 'no_access');
    }
  }
  return new Refusal('server_error');
}

export interface LoggedFailure {
  type: string;
  code: string | undefined;
  frames: string[];
}

/** An error without its messages, since those of a failed query quote the query's parameters. */
export function describeFailure(error: unknown): LoggedFailure[] {
  return causesOf(error).map(({ constructor, code, message, stack = '' }) => ({
    type: constructor.name,
    code: typeof code === 'string' ? code : undefined,
    frames: stack
      .replace(message, '')
      .split('\n')
      .filter((line) => line.startsWith('    at '))
      .map((line) => line.trim()),
  }));
}
