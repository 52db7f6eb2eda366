import type { RecordState } from '@ministry-records/core';
import type { TFunction } from 'i18next';

/** An erased account has an empty name. */
export const personName = (t: TFunction, name: string | null): string =>
  name === '' ? t('common.formerMember') : (name ?? '');

/** Everyone whose words a memo holds, or else whoever emptied it. */
export function writerNames(
  t: TFunction,
  { memoWriterNames, memoAuthorName }: RecordState,
): string {
  const names = memoWriterNames.length > 0 ? memoWriterNames : [memoAuthorName];
  return names.map((name) => personName(t, name)).join(', ');
}
