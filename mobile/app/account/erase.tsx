import { zodResolver } from '@hookform/resolvers/zod';
import { endpoints } from '@ministry-records/core';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PasswordForm } from '@/components/settings/password-form';
import { AccountField } from '@/components/sign-up/account-field';
import { Card, Text } from '@/components/ui';
import { useEraseAccount } from '@/hooks/session/profile';
import { useFormSubmission } from '@/hooks/sign-up/submission';

export default function EraseAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(endpoints.eraseAccount.body),
    defaultValues: { password: '' },
  });
  const submission = useFormSubmission(
    form,
    useEraseAccount(),
    { wrong_credentials: 'password' },
    { wrong_credentials: t('settings.password.wrong') },
  );
  const title = t('settings.erase.title');
  return (
    <PasswordForm title={title} action={title} tone="danger" submission={submission}>
      <Card className="gap-2 p-4">
        <Text variant="strong">{t('settings.erase.goes')}</Text>
        <Text>{t('settings.erase.stays')}</Text>
        <Text tone="quiet">{t('settings.erase.backups')}</Text>
      </Card>
      <AccountField form={form} name="password" kind="currentPassword" next={submission.submit} />
    </PasswordForm>
  );
}
