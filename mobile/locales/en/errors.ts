import type { FailureCode } from '@/services/api/api-error';
import { classErrors } from './admin';
import { memberErrors } from './sign-up';
import { recordErrors } from './sync';

export const errors = {
  ...memberErrors,
  ...recordErrors,
  ...classErrors,
  offline: 'Needs connection',
  timeout: 'The server is taking too long. Please try again.',
  server_error: 'The server had a problem. Please try again.',
  unavailable: 'The server is not ready. Please try again shortly.',
  storage_failed: 'Could not save on this phone. Free some space and try again.',
  session_ended: 'You were signed out. Please sign in again.',
  unauthenticated: 'Could not confirm your sign-in. Please try again.',
  invalid_input: 'The server could not accept what was entered.',
  too_large: 'That is too long to send.',
  too_many_requests: 'Too many tries. Please wait a few minutes.',
  no_access: 'No access',
  not_found: 'That could not be found.',
  id_taken: 'That could not be saved. Go back and try again.',
  limit_reached: 'There is no room for more here.',
} satisfies Record<FailureCode, string>;
