import type { TFunction } from 'i18next';

/** An erased account has an empty name. */
export const personName = (t: TFunction, name: string | null): string =>
  name === '' ? t('common.formerMember') : (name ?? '');
