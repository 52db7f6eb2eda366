import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DepartmentChoices } from '@/components/settings/department-choices';
import { SignOutRow } from '@/components/settings/exit-rows';
import { Button, Card, NothingHere, ScrollScreen } from '@/components/ui';
import { useArchiveDepartment } from '@/hooks/admin/department';
import { useMembership } from '@/hooks/session/account';
import { toastFailure } from '@/hooks/ui/error-text';

/** Takes the place of a screen while the department is archived. */
export function UnlessArchived({ children }: { children: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const { departmentName, churchName, departmentArchived } = useMembership();
  const update = useArchiveDepartment();
  if (!departmentArchived) return children;
  return (
    <ScrollScreen isTab title={departmentName} subtitle={churchName}>
      <NothingHere
        icon="archive"
        title={t('admin.department.isArchived')}
        hint={t('admin.department.isArchivedHint')}
      >
        <Button
          label={t('admin.department.restore')}
          busy={update.isPending}
          onPress={() => update.mutate({ archived: false }, { onError: toastFailure })}
        />
      </NothingHere>
      <DepartmentChoices />
      <Card>
        <SignOutRow />
      </Card>
    </ScrollScreen>
  );
}
