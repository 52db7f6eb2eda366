import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PinPanel } from '@/components/admin/members/pin-panel';
import { LoadingScreen } from '@/components/ui/load-state';
import { useDepartment } from '@/hooks/admin/department';

export default function DepartmentPinScreen(): ReactElement {
  const { t } = useTranslation();
  const department = useDepartment();
  if (!department.data) return <LoadingScreen title={t('members.pin.invite')} query={department} />;
  return <PinPanel key={department.data.id} department={department.data} />;
}
