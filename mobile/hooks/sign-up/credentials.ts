import { newPasswordField, type RequestOf, type Tokens } from '@ministry-records/core';
import { adoptAccountLocale } from '@/hooks/session/language';
import { i18next } from '@/i18n';
import { flashMessage } from '@/lib/toast';
import { failureCode } from '@/services/api/api-error';
import { device } from '@/stores/device';
import { session } from '@/stores/session';

/**
 * A phone's hidden field takes only Latin keys, and a space at either end cannot be seen, so she
 * could never type such a password again. The server accepts them, since older accounts have them.
 */
export const typablePasswordField = newPasswordField
  .refine((password) => /^[ -~]*$/.test(password), {
    error: () => i18next.t('signUp.fields.passwordNotLatin'),
  })
  .refine((password) => password === password.trim(), {
    error: () => i18next.t('signUp.fields.passwordSpace'),
  });

type Credentials = RequestOf<'signIn'>['body'];

async function startSession(tokens: Tokens): Promise<void> {
  await session.signIn(tokens);
  adoptAccountLocale(session.account?.me.getCurrentResult().data);
}

export async function signIn({ email, password }: Credentials): Promise<void> {
  await startSession(await device.transport('signIn', { body: { email, password } }));
}

/** An earlier try, whose reply was lost, may be the cause of a refusal. If so, her password signs in. */
async function signInDespite(refusal: unknown, body: Credentials): Promise<void> {
  if (!['email_taken', 'reset_code_invalid'].includes(failureCode(refusal))) throw refusal;
  await signIn(body).catch((error: unknown) => {
    throw ['wrong_credentials', 'too_many_requests'].includes(failureCode(error)) ? refusal : error;
  });
}

export function createAccount(body: RequestOf<'register'>['body']): Promise<void> {
  return device.transport('register', { body }).then(startSession, async (error: unknown) => {
    await signInDespite(error, body);
    flashMessage('success', i18next.t('signUp.create.signedIn'));
  });
}

export function resetPassword(body: RequestOf<'resetPassword'>['body']): Promise<void> {
  return device.transport('resetPassword', { body }).then(
    () => signIn(body),
    (error: unknown) => signInDespite(error, body),
  );
}
