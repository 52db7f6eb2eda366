import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NameForm } from '@/components/forms/name-form';
import { useCreateDepartment } from '@/hooks/departments';
import { goHome } from '@/lib/navigation';
import { chooseDepartment } from '@/stores/preferences';

export default function NewDepartmentScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <NameForm
      title={t('admin.department.create')}
      label={t('admin.department.name')}
      hint={t('admin.department.createHint')}
      submitLabel={t('admin.department.createAction')}
      change={useCreateDepartment()}
      toInput={(name) => ({ name })}
      next={({ id }) => {
        chooseDepartment(id);
        goHome();
      }}
    />
  );
}
