import { newPasswordField } from '@ministry-records/core';
import { i18next } from '@/i18n';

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
