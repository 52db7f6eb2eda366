import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NameForm } from '@/components/forms/name-form';
import { useMembership } from '@/hooks/account';
import { useUpdateDepartment } from '@/hooks/departments';

export default function RenameDepartmentScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <NameForm
      title={t('admin.department.rename')}
      label={t('admin.department.name')}
      name={useMembership().departmentName}
      change={useUpdateDepartment()}
      toInput={(name) => ({ name })}
    />
  );
}
