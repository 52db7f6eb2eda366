import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DepartmentNameForm } from '@/components/admin/department-name-form';
import { useCreateDepartment, useDepartment } from '@/hooks/admin/departments';
import { useMembership } from '@/hooks/session/account';
import { goHome } from '@/lib/navigation';
import { chooseDepartment } from '@/stores/preferences';

export default function NewDepartmentScreen(): ReactElement {
  const { t } = useTranslation();
  const others = useDepartment().data?.otherDepartmentNames ?? [];
  return (
    <DepartmentNameForm
      title={t('admin.department.create')}
      hint={t('admin.department.createHint')}
      submitLabel={t('admin.department.createAction')}
      change={useCreateDepartment()}
      takenNames={[useMembership().departmentName, ...others]}
      next={({ id }) => {
        chooseDepartment(id);
        goHome();
      }}
    />
  );
}
