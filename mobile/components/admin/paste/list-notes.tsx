import { LIMITS, type StudentList } from '@ministry-records/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';

const MOST_NAMED = 8;
const LONGEST_NAMED = 30;

const LIMIT_OF: Record<string, number> = {
  name_too_long: LIMITS.name,
  class_too_long: LIMITS.name,
  note_too_long: LIMITS.guardianNote,
  too_many_students: LIMITS.studentsPerBatch,
  text_too_long: LIMITS.studentsPerBatch,
};

function firstFew(items: unknown[]): string {
  const few = items
    .slice(0, MOST_NAMED)
    .map((item) => [...String(item)].slice(0, LONGEST_NAMED).join(''));
  return few.join(', ') + (items.length > MOST_NAMED ? ` … (${items.length})` : '');
}

/** What could not be read, and what was left out. */
export function ListNotes({ list }: { list: StudentList }): ReactElement {
  const { t } = useTranslation();
  const { problems, leftOutLines } = list;
  return (
    <>
      {[...new Set(problems.map(({ code }) => code))].map((code) => {
        const lines = problems.filter((problem) => problem.code === code).map(({ line }) => line);
        const facts = {
          lines: firstFew([...new Set(lines)]),
          limit: LIMIT_OF[code]?.toLocaleString('en'),
        };
        return <Notice key={code} tone="absent" text={t(`paste.problems.${code}`, facts)} />;
      })}
      {leftOutLines.length > 0 && (
        <Notice text={t('paste.leftOutLines', { lines: firstFew(leftOutLines) })} />
      )}
    </>
  );
}
