import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NameForm } from '@/components/ui';
import { useTwinClassProblem } from '@/hooks/admin/department';
import { useAccount, useMembership } from '@/hooks/session/account';

export default function NewClassScreen(): ReactElement {
  const { t } = useTranslation();
  const { api } = useAccount();
  const { departmentId } = useMembership();
  return (
    <NameForm
      title={t('admin.classes.add')}
      label={t('admin.classes.name')}

      problem={useTwinClassProblem()}
      save={(name, id) => api.call('createClass', { body: { id, name, departmentId } })}
      next={(id) => router.replace(`/admin/class/${id}`)}
    />
  );
}
