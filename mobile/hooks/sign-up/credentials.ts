import type { ErrorCode, RequestOf } from '@ministry-records/core';
import { failureCode, isRefusal } from '@/services/api/api-error';
import { device } from '@/stores/device';
import { session } from '@/stores/session';

type Credentials = RequestOf<'signIn'>['body'];

export async function signIn({ email, password }: Credentials): Promise<void> {
  await session.signIn(await device.transport('signIn', { body: { email, password } }));
}

/**
 * After a lost reply, a second try is refused because the first one worked.
 * If so, the password that was just typed signs in.
 */
function unlessAlreadyDone(code: ErrorCode, typed: Credentials): (error: unknown) => Promise<void> {
  return async (error) => {
    if (!isRefusal(error) || error.code !== code) throw error;
    await signIn(typed).catch((second: unknown) => {
      throw ['wrong_credentials', 'too_many_requests'].includes(failureCode(second))
        ? error
        : second;
    });
  };
}

export function createAccount(body: RequestOf<'register'>['body']): Promise<void> {
  return device
    .transport('register', { body })
    .then((tokens) => session.signIn(tokens), unlessAlreadyDone('email_taken', body));
}

export function resetPassword(body: RequestOf<'resetPassword'>['body']): Promise<void> {
  return device
    .transport('resetPassword', { body })
    .then(() => signIn(body), unlessAlreadyDone('reset_code_invalid', body));
}
