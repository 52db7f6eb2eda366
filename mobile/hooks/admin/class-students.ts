import {
  addWeeks,
  laterOf,
  LIMITS,
  nameKey,
  type FoundStudent,
  type Membership,
  type ReplyOf,
  type Student,
  type WeekKey,
} from '@ministry-records/core';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useCurrentWeek } from '@/hooks/records/week';
import { useAccount, useMembership } from '@/hooks/session/account';
import {
  usePages,
  useRead,
  useThisDepartment,
  type Loadable,
  type Pages,
} from '@/hooks/session/requests';
import { useWords } from '@/hooks/ui/dates';
import { departmentKey } from '@/services/cache/cache-keys';

const TYPING_PAUSE_MS = 200;
/** Selecting a whole class, or checking a pasted list, needs every page. A mark is in no topic. */
const WHOLE_AND_FRESH = { topic: 'rosters', atOnce: true, staleTime: 0 } as const;

export const useClassStudents = (id: string): Pages<Student> =>
  usePages('listStudents', { params: { id } }, WHOLE_AND_FRESH);

export const useDepartmentStudents = (): Pages<FoundStudent> =>
  usePages('findStudents', useThisDepartment(), WHOLE_AND_FRESH);

export const useDepartmentDates = (): ReplyOf<'findStudents'> | undefined =>
  useRead('findStudents', { ...useThisDepartment(), query: { limit: 1 } }).data;

/** The Sunday from which a change holds: the one that she chooses, or else the usual one. */
export function useFromWeek(students: Student[] = []): [WeekKey, (week: WeekKey) => void] {
  const thisWeek = useCurrentWeek();
  const usual = useDepartmentDates()?.usualFromWeek ?? thisWeek;
  const [chosen, choose] = useState<WeekKey>();
  return [
    chosen ?? (students.some((one) => one.markedThisWeek) ? addWeeks(thisWeek, 1) : usual),
    choose,
  ];
}

/** The marks that these students have from a Sunday on, which archiving them would drop. */
export function useMarksFrom(
  students: Student[],
  from: WeekKey,
): { warning?: string; lastWeek: WeekKey; isKnown: boolean } {
  const { t, day } = useWords();
  const request = { ...useThisDepartment(), query: { from } };
  const { data } = useRead('countMarks', request, { enabled: students.length > 0 });
  const ids = new Set(students.map((student) => student.id));
  const marks = data?.marks.filter(({ studentId }) => ids.has(studentId)) ?? [];
  const count = marks.reduce((sum, hers) => sum + hers.count, 0);
  return {
    warning: count > 0 ? t('admin.place.archive.marked', { count, date: day(from) }) : undefined,
    lastWeek: marks.reduce((latest, { lastWeek }) => laterOf(latest, lastWeek), from),
    isKnown: data !== undefined || students.length === 0,
  };
}

/** Asks once the typing pauses. */
export function useStudentSearch(typed: string): Pages<FoundStudent> {
  // A Korean keyboard shows the next syllable's first letter alone, which is in no name.
  const wanted = [...typed.trim().replace(/[ㄱ-ㅣ]$/, '')].slice(0, LIMITS.name).join('');
  const [q, setQ] = useState(wanted);
  useEffect(() => {
    const timer = setTimeout(() => setQ(wanted), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [wanted]);
  return usePages('findStudents', { ...useThisDepartment(), query: { q } }, { topic: 'rosters' });
}

type Elsewhere = FoundStudent & { departmentName: string };

/** Those with her name and birth year in the other departments that the caller ministers. */
export function useSameChildElsewhere(
  { id, name, birthYear }: Student,
  ministered: Membership[],
): Loadable<Elsewhere[]> {
  const { api } = useAccount();
  const { churchId, departmentId: hereId } = useMembership();
  const others = ministered.filter((it) => it.churchId === churchId && it.departmentId !== hereId);

  async function findIn({ departmentId, departmentName }: Membership): Promise<Elsewhere[]> {
    const query = { q: name, limit: LIMITS.largestPage };
    const { students } = await api.call('findStudents', { params: { id: departmentId }, query });
    return students
      .filter((other) => nameKey(other.name) === nameKey(name) && other.birthYear === birthYear)
      .map((other) => ({ ...other, departmentName }));
  }

  return useQuery({
    queryKey: departmentKey(hereId, 'elsewhere', id),
    queryFn: async () => (await Promise.all(others.map(findIn))).flat(),
    gcTime: 0,
  });
}
