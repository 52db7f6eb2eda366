import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DepartmentNameForm } from '@/components/admin/department-name-form';
import { useDepartment, useUpdateDepartment } from '@/hooks/admin/departments';
import { useMembership } from '@/hooks/session/account';

export default function RenameDepartmentScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <DepartmentNameForm
      title={t('admin.department.rename')}
      name={useMembership().departmentName}
      change={useUpdateDepartment()}
      takenNames={useDepartment().data?.otherDepartmentNames ?? []}
    />
  );
}
