import type { ReactElement } from 'react';
import { PasteForm } from '@/components/admin/paste/paste-form';

export default function AddToDepartmentScreen(): ReactElement {
  return <PasteForm />;
}
