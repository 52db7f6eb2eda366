import type { ErrorCode } from '@ministry-records/core';

const MESSAGES: Record<ErrorCode, string> = {
  invalid_input: 'The request is malformed.',
  reset_code_invalid: 'That reset code is wrong, used or expired.',
  church_required: 'This server has several churches. Say which one the PIN is for.',
  unauthenticated: 'Sign in first.',
  wrong_credentials: 'The email or password is wrong.',
  refresh_refused: 'This sign-in has ended. Sign in again.',
  no_access: 'No access.',
  read_only: "Only the class's teachers and substitutes, and ministers, may record here.",
  ticket_invalid: 'That join ticket is not yours. Enter the PIN again.',
  ticket_expired: 'That join ticket has expired. Enter the PIN again.',
  pin_changed: 'The PIN has changed. Ask your minister for the new one.',
  not_found: 'There is no such route.',
  pin_not_recognised: 'PIN not recognised.',
  invite_not_recognised: 'That invite code is wrong, used or expired.',
  email_taken: 'That email already has an account.',
  id_taken: 'That id already belongs to something else.',
  class_archived: 'That class is archived.',
  class_has_students: "Move or archive the class's students first.",
  last_minister: 'A department must keep at least one minister.',
  limit_reached: 'There is no room for another.',
  too_large: 'The request is too large.',
  department_name_required: 'This invite starts a department. Give it a name.',
  future_week: 'That week has not begun.',
  not_on_roster: 'The student was in no class that week.',
  pin_locked: 'Too many wrong PINs or codes. Try again later.',
  too_many_requests: 'Too many attempts. Try again later.',
  server_error: 'The server failed. Try again.',
  unavailable: 'The database is unavailable. Try again shortly.',
};

/** A request that the rules turn down. Its message is safe to show to whoever asked. */
export class Refusal extends Error {
  readonly lockedUntil: string | undefined;

  constructor(
    readonly code: ErrorCode,
    details: { message?: string; lockedUntil?: string } = {},
  ) {
    super(details.message ?? MESSAGES[code]);
    this.lockedUntil = details.lockedUntil;
  }
}

/** The row that a query found. A hidden row and an unknown id get the same answer. */
export function found<Row>([row]: Row[], otherwise: ErrorCode = 'no_access'): Row {
  if (row === undefined) throw new Refusal(otherwise);
  return row;
}
