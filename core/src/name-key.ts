import { tidyName } from './text';

/** Equal for names that differ only in case and spaces. */
export function nameKey(name: string): string {
  return tidyName(name).replace(/ /g, '').toLowerCase();
}
