import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NameForm } from '@/components/ui/name-form';
import { useCreateClass, useTwinClassProblem } from '@/hooks/admin/classes';

export default function NewClassScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <NameForm
      title={t('admin.classes.add')}
      label={t('admin.classes.name')}
      change={useCreateClass()}
      problem={useTwinClassProblem()}
      toInput={(name) => ({ name })}
      next={({ id }) => router.replace(`/admin/class/${id}`)}
    />
  );
}
