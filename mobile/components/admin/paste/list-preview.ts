import { LIMITS, nameKey, type DepartmentClass, type ListedStudent } from '@ministry-records/core';
import type { FoundStudent } from '@/hooks/admin/class-students';

export interface PreviewClass {
  name: string;
  /** Missing for a class that saving will create. */
  id?: string;
  studentCount: number;
  /** Two classes have this name, so the list cannot say which it means. */
  isAmbiguous: boolean;
}

export interface PreviewRow extends ListedStudent {
  /** Stays the same when other lines are edited, and once a new class has been created. */
  key: string;
  /** Missing until a class is chosen for those whom the list gives none. */
  target: PreviewClass | undefined;
  isAlreadyThere: boolean;
  /** Another student of the department with her name. */
  namesake: FoundStudent | undefined;
  isNamesakeInList: boolean;
}

function groupedBy<Item, Key>(items: Item[], keyOf: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const group = groups.get(keyOf(item));
    if (group) group.push(item);
    else groups.set(keyOf(item), [item]);
  }
  return groups;
}

const byNameKey = <Item extends { name: string }>(items: Item[]): Map<string, Item[]> =>
  groupedBy(items, ({ name }) => nameKey(name));

/** What saving a list would do, class by class. `fallback` takes those who have no class. */
export function previewOf(
  listed: ListedStudent[],
  department: { classes: DepartmentClass[]; students: FoundStudent[] },
  fallback: Partial<DepartmentClass>,
): PreviewRow[] {
  const classes = byNameKey(department.classes);
  const known = byNameKey(department.students);
  const inList = byNameKey(listed);
  const byClass = groupedBy(listed, ({ className }) => nameKey(className ?? fallback.name ?? ''));

  return [...byClass].flatMap(([classKey, students]) => {
    const matches = classes.get(classKey) ?? [];
    const chosen = matches.find(({ id }) => id === fallback.id);
    const name = students[0]?.className ?? fallback.name ?? '';
    const target = classKey
      ? {
          name,
          studentCount: 0,
          ...(chosen ?? matches[0]),
          isAmbiguous: !chosen && matches.length > 1,
        }
      : undefined;
    const repeats = new Map<string, number>();

    return students.map((student) => {
      const key = nameKey(student.name);
      const identity = [classKey, key, student.birthYear].join('\n');
      repeats.set(identity, (repeats.get(identity) ?? 0) + 1);
      const namesakes = known.get(key) ?? [];
      return {
        ...student,
        key: `${identity}\n${repeats.get(identity)}`,
        target,
        isAlreadyThere: namesakes.some(
          ({ classId, birthYear, archived }) =>
            !archived && classId === target?.id && birthYear === student.birthYear,
        ),
        namesake: namesakes[0],
        isNamesakeInList: inList.get(key)?.length !== 1,
      };
    });
  });
}

type Obstacle = { code: 'noClass' | 'twinClass' | 'classFull'; name?: string; limit?: number };

/** Why these rows cannot be saved as they are. */
export function obstacleTo(rows: PreviewRow[]): Obstacle | undefined {
  for (const [target, { length }] of groupedBy(rows, (row) => row.target)) {
    if (!target) return { code: 'noClass' };
    const { name, isAmbiguous, studentCount } = target;
    if (isAmbiguous) return { code: 'twinClass', name };
    const limit = LIMITS.studentsPerClass;
    if (studentCount + length > limit) return { code: 'classFull', name, limit };
  }
  return undefined;
}
