import type { ListedStudent } from '@/services/records/rosters';

/** Each student's name in roster order, with the birth year where two share a name. */
export function displayNames(students: ListedStudent[]): string[] {
  const uses = new Map<string, number>();
  for (const { name } of students) uses.set(name, (uses.get(name) ?? 0) + 1);
  return students.map(({ name, birthYear }) =>
    birthYear !== null && uses.get(name) !== 1 ? `${name} (${birthYear})` : name,
  );
}
