import { newPasswordField, type RequestOf, type Tokens } from '@ministry-records/core';
import { adoptAccountLocale } from '@/hooks/session/language';
import { i18next } from '@/i18n';
import { flashMessage } from '@/lib/toast';
import { failureCode, isRefusal } from '@/services/api/api-error';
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

let unansweredEmail: string | undefined;

/** A try whose reply was lost may be the cause of the next one's refusal. If so, her password signs in. */
async function signInDespite(failure: unknown, body: Credentials): Promise<void> {
  if (!isRefusal(failure)) unansweredEmail = body.email;
  if (!isRefusal(failure) || unansweredEmail !== body.email) throw failure;
  await signIn(body).catch((error: unknown) => {
    throw ['wrong_credentials', 'too_many_requests'].includes(failureCode(error)) ? failure : error;
  });
  flashMessage('success', i18next.t('signUp.create.signedIn'));
}

export function createAccount(body: RequestOf<'register'>['body']): Promise<void> {
  const attempt = device.transport('register', { body }).then(startSession);
  return attempt.catch((failure: unknown) => signInDespite(failure, body));
}

export function resetPassword(body: RequestOf<'resetPassword'>['body']): Promise<void> {
  const attempt = device.transport('resetPassword', { body }).then(() => signIn(body));
  return attempt.catch((failure: unknown) => signInDespite(failure, body));
}
