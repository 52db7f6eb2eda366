import type { DepartmentClass } from '@ministry-records/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingScreen } from '@/components/ui/loading-screen';
import { useClass } from '@/hooks/admin/classes';

export interface ClassPageProps {
  linked: DepartmentClass;
}

/** Shows a page once the class in the link is known. */
export function LinkedClass({
  page: Page,
}: {
  page: (props: ClassPageProps) => ReactElement;
}): ReactElement {
  const { t } = useTranslation();
  const found = useClass(useLocalSearchParams<{ id: string }>().id);
  if (!found.data) return <LoadingScreen title={t('admin.classes.one')} query={found} />;
  return <Page linked={found.data} />;
}
