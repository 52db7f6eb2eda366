export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Keyboards and pasted messages bring full-width digits, spaces, hyphens and lower case. */
export function tidyCode(typed: string): string {
  return typed
    .normalize('NFKC')
    .replace(/[\s\u200b-\u2015\u2212-]/g, '')
    .toUpperCase();
}

/** Joiners stay, since some scripts and emoji need them between letters. */
const INVISIBLE =
  /[\u00ad\u115f\u1160\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\u3164\uffa0\ufeff]/g;

export function tidyName(typed: string): string {
  return typed.replace(INVISIBLE, '').normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Spaces alone, visible or not, are no text. */
export function hasText(text: string): boolean {
  return /[^\s\u200b-\u200d\u2060\u3164]/.test(text);
}

/** PostgreSQL cannot hold NUL, and UTF-8 cannot hold half of a surrogate pair. */
export function isStorable(text: string): boolean {
  return !text.includes('\0') && !/[\ud800-\udfff]/u.test(text);
}

const nameCollator = new Intl.Collator('ko', { numeric: true });

/** Korean dictionary order, with "Class 2" before "Class 10" and the id settling namesakes. */
export function byName(a: { id: string; name: string }, b: { id: string; name: string }): number {
  return nameCollator.compare(a.name, b.name) || (a.id < b.id ? -1 : 1);
}

/** A student's name as every screen shows it, which tells namesakes apart. */
export function shownName({ name, nameTag }: { name: string; nameTag: string }): string {
  return nameTag ? `${name} (${nameTag})` : name;
}

/** The order on screen, where namesakes follow their tags. */
export function byShownName<Student extends { id: string; name: string; nameTag: string }>(
  a: Student,
  b: Student,
): number {
  return a.name === b.name ? nameCollator.compare(a.nameTag, b.nameTag) : byName(a, b);
}

/** Equal for names that differ only in case, spaces and invisible characters. */
export function nameKey(name: string): string {
  return tidyName(name)
    .replace(/ |\u200c|\u200d/g, '')
    .toLowerCase();
}
