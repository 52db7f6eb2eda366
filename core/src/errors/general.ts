export const generalErrors = {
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
};
