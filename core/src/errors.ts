/** Every error that the API gives, with its status and usual message. The app translates by code. */
export const ERRORS = {
  invalid_input: { status: 400, message: 'The request is malformed.' },
  unauthenticated: { status: 401, message: 'Sign in first.' },
  no_access: { status: 403, message: 'No access.' },
  not_found: { status: 404, message: 'There is no such route.' },
  id_taken: { status: 409, message: 'That id already belongs to something else.' },
  limit_reached: { status: 409, message: 'There is no room for another.' },
  too_large: { status: 413, message: 'The request is too large.' },
  too_many_requests: { status: 429, message: 'Too many attempts. Try again later.' },
  server_error: { status: 500, message: 'The server failed. Try again.' },
  unavailable: { status: 503, message: 'The database is unavailable. Try again shortly.' },
  reset_code_invalid: { status: 400, message: 'That reset code is wrong, used or expired.' },
  church_required: {
    status: 400,
    message: 'This server has several churches. Say which one the PIN is for.',
  },
  wrong_credentials: { status: 401, message: 'The email or password is wrong.' },
  refresh_refused: { status: 401, message: 'This sign-in has ended. Sign in again.' },
  ticket_invalid: { status: 403, message: 'That join ticket is not yours. Enter the PIN again.' },
  ticket_expired: { status: 403, message: 'That join ticket has expired. Enter the PIN again.' },
  pin_changed: { status: 403, message: 'The PIN has changed. Ask your minister for the new one.' },
  operator_only: {
    status: 403,
    message: 'This account reaches beyond your departments, so only the operator can reset it.',
  },
  pin_not_recognised: { status: 404, message: 'PIN not recognised.' },
  invite_not_recognised: { status: 404, message: 'That invite code is wrong, used or expired.' },
  email_taken: { status: 409, message: 'That email already has an account.' },
  department_archived: { status: 409, message: "That PIN's department is archived." },
  already_recorded: {
    status: 409,
    message: 'You have written records here, so a minister changes your class.',
  },
  already_approved: { status: 409, message: 'That request has been approved meanwhile.' },
  last_minister: { status: 409, message: 'A department must keep at least one minister.' },
  department_name_required: {
    status: 422,
    message: 'This invite starts a department. Give it a name.',
  },
  pin_locked: { status: 429, message: 'Too many wrong PINs or codes. Try again later.' },
  read_only: {
    status: 403,
    message: "Only the class's teachers and substitutes, and ministers, may record here.",
  },
  student_erased: { status: 410, message: 'That student has been erased.' },
  future_week: { status: 422, message: 'That week has not begun.' },
  not_on_roster: { status: 422, message: 'The student was in no class that week.' },
  class_archived: { status: 409, message: 'That class is archived.' },
  class_has_students: { status: 409, message: "Move or archive the class's students first." },
};

export type ErrorCode = keyof typeof ERRORS;
