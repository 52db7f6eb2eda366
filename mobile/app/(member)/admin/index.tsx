import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ClassSections } from '@/components/admin/classes/class-sections';
import { AccessRows, DepartmentRows } from '@/components/admin/department-rows';
import { ScrollScreen } from '@/components/ui/screen';
import { useDepartmentRefresh } from '@/hooks/records/department-refresh';
import { useMembership } from '@/hooks/session/account';

export default function AdminScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen
      title={t('admin.title')}
      subtitle={useMembership().departmentName}
      onRefresh={useDepartmentRefresh()}
    >
      <AccessRows />
      <ClassSections />
      <DepartmentRows />
    </ScrollScreen>
  );
}
