import { tidyName } from './text';

/** Equal for names that differ only in case, spaces and invisible characters. */
export function nameKey(name: string): string {
  return tidyName(name)
    .replace(/ |\u200c|\u200d/g, '')
    .toLowerCase();
}
