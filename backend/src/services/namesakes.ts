import { groupedBy, nameKey, type Student } from '@ministry-records/core';
import { eq, sql } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { students } from '../db/tables';

type Namesake = Pick<Student, 'id' | 'birthYear' | 'nameTag'>;

/** A to Z, then A2 to Z2, and so on, counting from 0. */
const letterTag = (n: number): string =>
  String.fromCharCode(65 + (n % 26)) + (n < 26 ? '' : Math.floor(n / 26) + 1);

/** Birth years where they all differ, else letters. A letter stays hers when others come and go. */
function tagsFor(group: Namesake[]): string[] {
  if (group.length === 1) return [''];
  const years = new Set(group.flatMap(({ birthYear }) => birthYear ?? []));
  if (years.size === group.length) return [...years].map(String);
  const taken = new Set(group.map(({ nameTag }) => nameTag));
  const free = group.map((_, n) => letterTag(n)).filter((letter) => !taken.has(letter));
  // Names that were once told apart may each have had this letter.
  const keeps = (tag: string): boolean => /^[A-Z]/.test(tag) && taken.delete(tag);
  return group.map(({ nameTag }) => (keeps(nameTag) ? nameTag : (free.shift() ?? '')));
}

/** Call after any change to a department's names or birth years, with its students locked. */
export async function tagNamesakes(tx: Transaction, departmentId: string): Promise<void> {
  const { id, name, birthYear, nameTag } = students;
  const all = await tx
    .select({ id, name, birthYear, nameTag })
    .from(students)
    .where(eq(students.departmentId, departmentId))
    .orderBy(students.createdAt, students.position);
  const changes = [...groupedBy(all, (student) => nameKey(student.name)).values()].flatMap(
    (group) =>
      tagsFor(group).flatMap((tag, at) =>
        tag === group[at]?.nameTag ? [] : { id: group[at]?.id, tag },
      ),
  );
  await tx.execute(sql`
    update students s set name_tag = c.tag
    from json_to_recordset(${JSON.stringify(changes)}) c (id uuid, tag text) where s.id = c.id
  `);
}
