import type { ReactElement } from 'react';
import { LinkedClass } from '@/components/admin/linked-class';
import { SubstitutePicker } from '@/components/admin/staff-picker';

export default function ClassSubstitutesScreen(): ReactElement {
  return <LinkedClass page={SubstitutePicker} />;
}
