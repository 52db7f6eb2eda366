import { zodResolver } from '@hookform/resolvers/zod';
import { endpoints, newEmailField } from '@ministry-records/core';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PasswordForm } from '@/components/settings/password-form';
import { AccountField } from '@/components/sign-up/account-field';
import { useMe } from '@/hooks/session/account';
import { useChangeCredentials } from '@/hooks/session/profile';
import { useFormSubmission } from '@/hooks/sign-up/submission';

const fields = endpoints.changeCredentials.body.extend({ email: newEmailField });

export default function EmailScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(fields),
    defaultValues: { email: useMe().email, currentPassword: '' },
  });
  const submission = useFormSubmission(
    form,
    useChangeCredentials(t('settings.email.changed')),
    { wrong_credentials: 'currentPassword', email_taken: 'email' },
    {
      wrong_credentials: t('settings.password.wrong'),
      email_taken: t('settings.email.taken'),
    },
  );
  return (
    <PasswordForm
      title={t('settings.email.title')}
      action={t('common.save')}
      submission={submission}
    >
      <AccountField
        form={form}
        name="email"
        kind="email"
        next="currentPassword"
        hint={t('settings.email.hint')}
      />
      <AccountField
        form={form}
        name="currentPassword"
        kind="currentPassword"
        next={submission.submit}
      />
    </PasswordForm>
  );
}
