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
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useThisYear } from '@/hooks/records/week';
import { device } from '@/stores/device';
import { useDepartmentStudents } from './class-students';
import { useClasses } from './classes';
import { useTicks, type Ticks } from './ticks';

export interface PastePlan {
  list: StudentList;
  /** The query that the plan is still waiting for, if any. */
  awaited: UseQueryResult | undefined;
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
    () => allClasses.data?.filter(({ archived }) => !archived),
    [allClasses.data],
  );
  const students = department.data;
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

  const toRequest: PastePlan['toRequest'] = () => {
    const request: Required<Pick<ReturnType<PastePlan['toRequest']>, 'students' | 'moves'>> = {
      students: [],
      moves: archived.map(({ id }) => ({ studentId: id, archived: true })),
    };
    for (const { key, name, birthYear, guardianNote, target, child } of chosen) {
      const to = target?.id ? { classId: target.id } : { className: target?.name };
      if (!ids.has(key)) ids.set(key, device.newId());
      if (child) request.moves.push({ studentId: child.id, ...to });
      else
        request.students.push({
          id: ids.get(key),
          name,
          birthYear,
          guardianNote: guardianNote ?? '',
          ...to,
        });
    }
    return request;
  };

  const awaited = [allClasses, department].find(({ data }) => !data);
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
