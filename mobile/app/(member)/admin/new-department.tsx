import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NameForm } from '@/components/ui';
import { useDepartment } from '@/hooks/admin/department';
import { useAccount, useMembership } from '@/hooks/session/account';
import { goHome } from '@/lib/navigation';
import { confirmDepartmentName } from '@/stores/confirm-department-name';
import { chooseDepartment } from '@/stores/preferences';

export default function NewDepartmentScreen(): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const { churchId, departmentName } = useMembership();
  const others = useDepartment().data?.otherDepartmentNames ?? [];
  return (
    <NameForm
      title={t('admin.department.create')}
      label={t('admin.department.name')}
      hint={t('admin.department.createHint')}
      submitLabel={t('admin.department.createAction')}
      confirm={(name) => confirmDepartmentName(name, [departmentName, ...others])}
      save={async (name, id) => {
        await account.api.call('createDepartment', { body: { id, name, churchId } });
        // It can be shown only once its membership is known.
        await account.rereadMe();
      }}
      next={(id) => {
        chooseDepartment(id);
        goHome();
      }}
    />
  );
}
