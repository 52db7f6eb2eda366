import i18next from 'i18next';
import { useEffect, useRef } from 'react';
import { flashMessage } from '@/lib/toast';
import { useMembership } from './account';

/** A link or a notification can lead into another of her departments, so she is told when one has. */
export function useSwitchNotice(): void {
  const { departmentId, departmentName: name } = useMembership();
  const shown = useRef(departmentId);
  useEffect(() => {
    if (shown.current !== departmentId)
      flashMessage('success', i18next.t('settings.departments.switched', { name }));
    shown.current = departmentId;
  }, [departmentId, name]);
}
