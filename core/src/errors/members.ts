export const memberErrors = {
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
};
