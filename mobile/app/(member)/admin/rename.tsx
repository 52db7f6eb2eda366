import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NameForm } from '@/components/ui';
import { useDepartment } from '@/hooks/admin/department';
import { useAccount, useMembership } from '@/hooks/session/account';
import { confirmDepartmentName } from '@/stores/confirm-department-name';

export default function RenameDepartmentScreen(): ReactElement {
  const { t } = useTranslation();
  const { api } = useAccount();
  const { departmentId: id, departmentName } = useMembership();
  const others = useDepartment().data?.otherDepartmentNames;
  return (
    <NameForm
      title={t('admin.department.rename')}
      label={t('admin.department.name')}
      name={departmentName}
      confirm={(name) => confirmDepartmentName(name, others)}
      save={(name) => api.call('updateDepartment', { params: { id }, body: { name } })}
    />
  );
}
