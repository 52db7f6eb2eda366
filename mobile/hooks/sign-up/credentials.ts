import type { RequestOf, Tokens } from '@ministry-records/core';
import { useRef } from 'react';
import { adoptAccountLocale } from '@/hooks/session/language';
import { i18next } from '@/i18n';
import { flashMessage } from '@/lib/toast';
import { failureCode, isRefusal } from '@/services/api/api-error';
import { device } from '@/stores/device';
import { session } from '@/stores/session';
import { lockEnd } from './time-left';

type Credentials = RequestOf<'signIn'>['body'];
type NewAccount = RequestOf<'register'>['body'];
type Reset = RequestOf<'resetPassword'>['body'];

async function startSession(tokens: Tokens): Promise<void> {
  await session.signIn(tokens);
  adoptAccountLocale(session.account?.me.getCurrentResult().data);
}

export async function signIn({ email, password }: Credentials): Promise<void> {
  await startSession(await device.transport('signIn', { body: { email, password } }));
}

export function useCreateAccount(): (body: NewAccount) => Promise<void> {
  const unansweredEmail = useRef<string>(undefined);
  return async (body) => {
    try {
      await startSession(await device.transport('register', { body }));
    } catch (error) {
      if (!isRefusal(error)) unansweredEmail.current = body.email;
      if (failureCode(error) !== 'email_taken' || unansweredEmail.current !== body.email)
        throw error;
      // The try whose reply was lost may be what took the email. If so, her password signs in.
      await signIn(body).catch((second: unknown) => {
        const isWrong = ['wrong_credentials', 'too_many_requests'].includes(failureCode(second));
        throw isWrong ? error : second;
      });
      flashMessage('success', i18next.t('signUp.create.signedIn'));
    }
  };
}

interface PasswordReset {
  reset: (body: Reset) => Promise<void>;
  /** An earlier try got no answer, so a code that is now refused may have worked then. */
  mayHaveWorked: () => boolean;
}

export function usePasswordReset(): PasswordReset {
  const accepted = useRef<string>(undefined);
  const wentUnanswered = useRef(false);
  return {
    mayHaveWorked: () => wentUnanswered.current,
    reset: async (body) => {
      // The code works once, so when only signing in failed, only that is tried again.
      if (accepted.current !== JSON.stringify(body)) {
        await device.transport('resetPassword', { body }).catch((error: unknown) => {
          wentUnanswered.current ||= !isRefusal(error) && !lockEnd(error);
          throw error;
        });
        accepted.current = JSON.stringify(body);
      }
      await signIn(body);
    },
  };
}
