import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PinPanel } from '@/components/admin/pin-panel';
import { LoadingScreen } from '@/components/forms/loading-screen';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { useDepartment } from '@/hooks/departments';

export default function DepartmentPinScreen(): ReactElement {
  const title = useTranslation().t('members.pin.title');
  const department = useDepartment();
  if (!department.data) return <LoadingScreen title={title} query={department} />;
  return (
    <Screen title={title} subtitle={department.data.name}>
      <ScrollBody>
        <PinPanel key={department.data.id} department={department.data} />
      </ScrollBody>
    </Screen>
  );
}
