import type { ErrorBody, ErrorCode } from '@ministry-records/core';

export type FailureCode = ErrorCode | 'offline' | 'timeout' | 'session_ended' | 'storage_failed';

export class ApiError extends Error {
  constructor(
    readonly code: FailureCode,
    /** Present only when our server answered. */
    readonly status?: number,
    readonly lockedUntil?: string,
    readonly reason?: ErrorBody['reason'],
  ) {
    super(code);
  }
}

export function failureCode(error: unknown): FailureCode {
  return error instanceof ApiError ? error.code : 'server_error';
}

const WORTH_RETRYING = [401, 408, 429];

/** The server understood and said no, so sending the same again will not help. */
export function isRefusal(error: unknown): error is ApiError {
  if (!(error instanceof ApiError) || error.status === undefined) return false;
  return error.status < 500 && !WORTH_RETRYING.includes(error.status);
}
