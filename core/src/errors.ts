import * as z from 'zod';

/** Every error that the API gives, with its HTTP status. The app translates by code. */
export const ERROR_STATUS = {
  invalid_input: 400,
  reset_code_invalid: 400,
  church_required: 400,
  unauthenticated: 401,
  wrong_credentials: 401,
  refresh_refused: 401,
  no_access: 403,
  read_only: 403,
  ticket_invalid: 403,
  ticket_expired: 403,
  pin_changed: 403,
  not_found: 404,
  pin_not_recognised: 404,
  invite_not_recognised: 404,
  email_taken: 409,
  id_taken: 409,
  class_archived: 409,
  class_has_students: 409,
  last_minister: 409,
  limit_reached: 409,
  too_large: 413,
  department_name_required: 422,
  future_week: 422,
  not_on_roster: 422,
  pin_locked: 429,
  too_many_requests: 429,
  server_error: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorBody = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  message: z.string(),
  lockedUntil: z.iso.datetime().optional(),
});

export type ErrorBody = z.infer<typeof errorBody>;
