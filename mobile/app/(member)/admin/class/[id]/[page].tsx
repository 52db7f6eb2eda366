import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ClassPage, type ClassPageProps } from '@/components/admin/classes/class-page';
import { RenameForm } from '@/components/admin/classes/rename-form';
import { StaffPicker } from '@/components/admin/classes/staff-picker';
import { AddStudentsForm } from '@/components/admin/paste/add-students-form';
import { CopyForm } from '@/components/admin/students/copy-form';
import { PlacementForm } from '@/components/admin/students/placement-form';
import { LoadingScreen } from '@/components/ui';
import { useClasses } from '@/hooks/admin/department';
import { findById } from '@/hooks/session/requests';

const PAGES: Record<string, (props: ClassPageProps) => ReactElement> = {
  'add-students': AddStudentsForm,
  rename: RenameForm,
  teachers: (props) => <StaffPicker {...props} duty="teacher" />,
  substitutes: (props) => <StaffPicker {...props} duty="substitute" />,
  move: (props) => <PlacementForm {...props} action="move" />,
  archive: (props) => <PlacementForm {...props} action="archive" />,
  restore: (props) => <PlacementForm {...props} action="restore" />,
  copy: CopyForm,
};

/** A class, or one of its forms, once the class in the link is known. */
export default function AdminClassScreen(): ReactElement {
  const { t } = useTranslation();
  const { id, page = '' } = useLocalSearchParams<{ id: string; page?: string }>();
  const found = findById(useClasses(), id);
  if (!found.data) return <LoadingScreen title={t('admin.classes.one')} query={found} />;
  const Page = PAGES[page] ?? ClassPage;
  return <Page linked={found.data} />;
}
