import {
  effectOf,
  planList,
  readStudentList,
  unlistedStudents,
  type DepartmentClass,
  type FoundStudent,
  type ListOptions,
  type PlannedRow,
  type RequestOf,
  type Student,
  type StudentList,
} from '@ministry-records/core';
import { useMemo, useState } from 'react';
import { useThisYear } from '@/hooks/records/week';
import type { Loadable } from '@/hooks/session/requests';
import { device } from '@/stores/device';
import { useDepartmentStudents } from './class-students';
import { useClasses } from './department';
import { useTicks, type Ticks } from './ticks';

export interface PastePlan {
  list: StudentList;
  /** The query that the plan is still waiting for, if any. */
  awaited: Loadable | undefined;
  classes: DepartmentClass[] | undefined;
  rows: PlannedRow[];
  ticks: Ticks<PlannedRow>;
  /** The ticked rows that change anything. */
  chosen: PlannedRow[];
  /** Says which child each row is, by its key. Null is a different child. */
  answer: (answers: [key: string, id: string | null][]) => void;
  unlisted: FoundStudent[];
  archiveTicks: Ticks<Student>;
  archived: FoundStudent[];
  toRequest: () => Omit<RequestOf<'createStudents'>['body'], 'departmentId'>;
}

/** What saving a pasted list would do, as her choices stand. */
export function usePastePlan(
  text: string,
  roles: ListOptions['roles'],
  fallback: Partial<DepartmentClass>,
): PastePlan {
  const thisYear = useThisYear();
  const [allClasses, department] = [useClasses(), useDepartmentStudents()];
  const [answers, setAnswers] = useState(new Map<string, string | null>());
  // Each new student keeps one id, so that saving again after a lost reply adds nobody twice.
  const [ids] = useState(() => new Map<string, string>());

  const classes = useMemo(
    () => allClasses.items?.filter(({ archived }) => !archived),
    [allClasses.items],
  );
  const students = department.items;
  const list = useMemo(
    () => readStudentList(text, { thisYear, roles, classNames: classes?.map(({ name }) => name) }),
    [text, thisYear, roles, classes],
  );
  const rows = useMemo(
    () => (classes && students ? planList(list, { classes, students }, fallback, answers) : []),
    [list, classes, students, fallback, answers],
  );
  const ticks = useTicks<PlannedRow>(
    ({ key }) => key,
    ({ doubt, child }) => !doubt || doubt === 'classGuessed' || (doubt === 'notAName' && !!child),
  );
  const archiveTicks = useTicks<Student>(
    ({ id }) => id,
    () => false,
  );
  const chosen = rows.filter((row) => ticks.isTicked(row) && effectOf(row) !== 'stay');
  const unlisted = unlistedStudents(rows, students ?? []);
  const archived = unlisted.filter(archiveTicks.isTicked);

  const classOf = ({ target }: PlannedRow): object =>
    target?.id ? { classId: target.id } : { className: target?.name };

  const toRequest: PastePlan['toRequest'] = () => ({
    students: chosen.flatMap((row) => {
      const { key, name, birthYear, guardianNote, child } = row;
      if (!ids.has(key)) ids.set(key, device.newId());
      const details = { name, birthYear, guardianNote: guardianNote ?? '' };
      return child ? [] : { id: ids.get(key), ...details, ...classOf(row) };
    }),
    moves: [
      ...archived.map(({ id }) => ({ studentId: id, archived: true as const })),
      ...chosen.flatMap((row) => (row.child ? { studentId: row.child.id, ...classOf(row) } : [])),
    ],
  });

  const awaited = [allClasses, department].find(({ items }) => !items)?.query;
  const answer: PastePlan['answer'] = (given) => setAnswers(new Map([...answers, ...given]));
  return {
    list,
    awaited,
    classes,
    rows,
    ticks,
    chosen,
    answer,
    unlisted,
    archiveTicks,
    archived,
    toRequest,
  };
}
