import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/list-row';

export function AdminRow(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow icon={Wrench} title={t('admin.title')} detail={t('admin.summary')} href="/admin" />
  );
}
