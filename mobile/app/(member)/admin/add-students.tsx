import type { ReactElement } from 'react';
import { PasteForm } from '@/components/admin/paste-form';

export default function AddToDepartmentScreen(): ReactElement {
  return <PasteForm />;
}
