import { zodResolver } from '@hookform/resolvers/zod';
import { endpoints } from '@ministry-records/core';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PasswordForm } from '@/components/settings/password-form';
import { AccountField } from '@/components/sign-up/account-field';
import { Notice } from '@/components/ui';
import { useChangeCredentials } from '@/hooks/session/profile';
import { typablePasswordField } from '@/hooks/sign-up/credentials';
import { useFormSubmission } from '@/hooks/sign-up/submission';

const fields = endpoints.changeCredentials.body.extend({ password: typablePasswordField });

export default function PasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(fields),
    defaultValues: { currentPassword: '', password: '' },
  });
  const submission = useFormSubmission(
    form,
    useChangeCredentials(t('settings.password.changed')),
    { wrong_credentials: 'currentPassword' },
    { wrong_credentials: t('settings.password.wrong') },
  );
  return (
    <PasswordForm
      title={t('settings.password.title')}
      action={t('common.save')}
      submission={submission}
    >
      <AccountField
        form={form}
        name="currentPassword"
        kind="currentPassword"
        next="password"
        hint={t('settings.password.forgot')}
      />
      <AccountField form={form} name="password" kind="newPassword" next={submission.submit} />
      <Notice text={t('settings.password.hint')} />
    </PasswordForm>
  );
}
