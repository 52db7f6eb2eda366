import type { DepartmentClass } from '../api/classes';
import type { Student } from '../api/students';
import { groupedBy } from '../grouped-by';
import { LIMITS } from '../limits';
import { nameKey } from '../text';
import type { Doubt, ListedStudent, StudentList } from './types';

// What saving a list would do to a department.

export type FoundStudent = Student & { className: string };

export interface PlannedClass {
  name: string;
  /** Missing for a class that saving will create. */
  id?: string;
  studentCount: number;
  /** Two classes have this name, so the list cannot say which it means. */
  isAmbiguous: boolean;
}

export interface PlannedRow extends ListedStudent {
  /** Stays the same when other lines are edited, and once a new class has been created. */
  key: string;
  /** Missing until a class is chosen for those whom the list gives none. */
  target: PlannedClass | undefined;
  doubt: Doubt | undefined;
  /** The department's children who could be this row. */
  namesakes: FoundStudent[];
  /** Which of them she is. Null is a new child, and undefined is for the minister to say. */
  child?: FoundStudent | null;
}

interface Enrolment {
  classes: DepartmentClass[];
  students: FoundStudent[];
}

const byNameKey = <Item extends { name: string }>(items: Item[]): Map<string, Item[]> =>
  groupedBy(items, ({ name }) => nameKey(name));

function rowsByClass(
  { students: listed, doubts }: StudentList,
  department: Enrolment,
  fallback: Partial<DepartmentClass>,
): PlannedRow[] {
  const classes = byNameKey(department.classes);
  const known = byNameKey(department.students);
  const rows = listed.map((student, index) => ({ ...student, doubt: doubts[index] }));
  const byClass = groupedBy(rows, ({ className }) => nameKey(className ?? fallback.name ?? ''));

  return [...byClass].flatMap(([classKey, students]) => {
    const matches = classes.get(classKey) ?? [];
    const chosen = matches.find(({ id }) => id === fallback.id);
    const name = students[0]?.className ?? fallback.name ?? '';
    const isAmbiguous = !chosen && matches.length > 1;
    const target = classKey
      ? { name, studentCount: 0, ...(chosen ?? matches[0]), isAmbiguous }
      : undefined;
    const repeats = new Map<string, number>();

    return students.map((row) => {
      const identity = [classKey, nameKey(row.name), row.birthYear].join('\n');
      repeats.set(identity, (repeats.get(identity) ?? 0) + 1);
      const namesakes = (known.get(nameKey(row.name)) ?? []).filter(
        ({ birthYear }) => !birthYear || !row.birthYear || birthYear === row.birthYear,
      );
      return { ...row, key: `${identity}\n${repeats.get(identity)}`, target, namesakes };
    });
  });
}

const FITS: ((row: PlannedRow, child: Student) => boolean)[] = [
  (row, child) => row.birthYear !== null && row.birthYear === child.birthYear,
  (row, child) => row.target?.id === child.classId,
];

/**
 * `fallback` takes those who have no class. `answers` are what she has said of rows, by their key:
 * a child's id, or null for a different child.
 */
export function planList(
  list: StudentList,
  department: Enrolment,
  fallback: Partial<DepartmentClass>,
  answers: ReadonlyMap<string, string | null> = new Map(),
): PlannedRow[] {
  const rows = rowsByClass(list, department, fallback);
  const taken = new Set<FoundStudent | null | undefined>();
  const free = (row: PlannedRow): FoundStudent[] => row.namesakes.filter((one) => !taken.has(one));
  const open = (): PlannedRow[] => rows.filter(({ child }) => child === undefined);

  for (const row of rows) {
    const answer = answers.get(row.key);
    row.child = answer === null ? null : free(row).find(({ id }) => id === answer);
    taken.add(row.child);
  }
  // A row is a child when exactly one row and one child fit.
  for (const fits of FITS) {
    const pairs = open().flatMap((row) =>
      free(row)
        .filter((child) => fits(row, child))
        .map((child, _, { length }) => ({ row, child, isOnly: length === 1 })),
    );
    for (const [child, [pair, rival]] of groupedBy(pairs, (one) => one.child)) {
      if (!pair?.isOnly || rival) continue;
      pair.row.child = child;
      taken.add(child);
    }
  }
  for (const row of open()) if (free(row).length === 0) row.child = null;
  return rows;
}

/** The answers by which every undecided row is one of its namesakes, her own class's first. */
export function asKnownChildren(rows: PlannedRow[]): [key: string, id: string | null][] {
  const taken = new Set(rows.map(({ child }) => child));
  return rows
    .filter(({ child }) => child === undefined)
    .map(({ key, namesakes, target }) => {
      const free = namesakes.filter((one) => !taken.has(one));
      const child = free.find(({ classId }) => classId === target?.id) ?? free[0];
      taken.add(child);
      return [key, child?.id ?? null];
    });
}

export function effectOf({
  child,
  target,
}: PlannedRow): 'undecided' | 'add' | 'restore' | 'move' | 'stay' {
  if (!child) return child === null ? 'add' : 'undecided';
  if (child.archived) return 'restore';
  return !target || target.id === child.classId ? 'stay' : 'move';
}

/** The children whom a list with classes leaves out. One who may yet be a row is not among them. */
export function unlistedStudents(rows: PlannedRow[], students: FoundStudent[]): FoundStudent[] {
  if (!rows.some(({ className }) => className)) return [];
  const listed = new Set(
    rows.flatMap(({ child, namesakes }) => (child === undefined ? namesakes : child)),
  );
  return students.filter((student) => !student.archived && !listed.has(student));
}

interface Obstacle {
  code: 'undecided' | 'noClass' | 'twinClass' | 'classFull';
  name?: string;
  limit?: number;
}

/** Why these rows cannot be saved as they are. */
export function obstacleTo(rows: PlannedRow[], archived: Student[] = []): Obstacle | undefined {
  if (rows.some(({ child }) => child === undefined)) return { code: 'undecided' };
  const moved = rows.flatMap(({ child }) => (child && !child.archived ? child : []));
  const leaving = groupedBy([...moved, ...archived], ({ classId }) => classId);
  for (const [target, { length }] of groupedBy(rows, (row) => row.target)) {
    if (!target) return { code: 'noClass' };
    const { id = '', name, isAmbiguous, studentCount } = target;
    if (isAmbiguous) return { code: 'twinClass', name };
    const limit = LIMITS.studentsPerClass;
    if (studentCount + length - (leaving.get(id)?.length ?? 0) > limit)
      return { code: 'classFull', name, limit };
  }
  return undefined;
}
