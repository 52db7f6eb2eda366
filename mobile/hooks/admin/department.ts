import {
  nameKey,
  type ClassDuties,
  type DepartmentClass,
  type Member,
} from '@ministry-records/core';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/hooks/session/account';
import {
  useChange,
  usePages,
  useRead,
  useThisDepartment,
  type Change,
  type Pages,
  type Read,
} from '@/hooks/session/requests';
import { chooseDepartment } from '@/stores/preferences';

export const useDepartment = (): Read<'getDepartment'> =>
  useRead('getDepartment', useThisDepartment(), { topic: 'members' });

export const useDepartmentPeople = (): Pages<Member> =>
  usePages('listMembers', useThisDepartment(), { topic: 'members', atOnce: true });

/** "소망반 · Substitute in 기쁨반", or nothing for someone with no class. */
export const dutyWords = (t: TFunction, classes: ClassDuties): string =>
  classes
    .map(({ name, duty }) => (duty === 'teacher' ? name : t('members.list.substitute', { name })))
    .join(' · ');

export const useClasses = (): Pages<DepartmentClass> =>
  usePages('listClasses', useThisDepartment(), { topic: 'rosters' });

/** Says so when another class in use has a name. Twins that are already stored stay as they are. */
export function useTwinClassProblem(ownId?: string): (name: string) => string | undefined {
  const { t } = useTranslation();
  const others = useClasses().items?.filter(({ id, archived }) => id !== ownId && !archived);
  return (name) => {
    const twin = others?.find((other) => nameKey(other.name) === nameKey(name));
    return twin && t('admin.classes.twin', { name: twin.name });
  };
}

export function useArchiveDepartment(): Change<{ archived: boolean }> {
  const { api } = useAccount();
  const { params } = useThisDepartment();
  return useChange((body) => {
    // Otherwise archiving would drop the minister into another department without a word.
    chooseDepartment(params.id);
    return api.call('updateDepartment', { params, body });
  });
}
