import { nameKey } from '@ministry-records/core';
import { i18next } from '@/i18n';
import { confirmDestructive } from './dialog';

/** Asks before a church gets two departments of one name, which share nothing. */
export async function confirmDepartmentName(typed = '', existing: string[] = []): Promise<boolean> {
  const name = existing.find((candidate) => nameKey(candidate) === nameKey(typed));
  return (
    name === undefined ||
    confirmDestructive(
      i18next.t('members.sameName.title', { name }),
      i18next.t('members.sameName.hint'),
      i18next.t('members.sameName.confirm'),
    )
  );
}
