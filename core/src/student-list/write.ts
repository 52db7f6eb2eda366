import Papa from 'papaparse';
import { guardName, guardNote } from './guard';
import type { ListedStudent } from './types';

const HEADER = {
  en: ['Name', 'Birth year', 'Guardian note'],
  ko: ['이름', '출생 연도', '보호자 참고사항'],
};

/** A table that a spreadsheet, or `readStudentList`, takes from the clipboard. It holds no memos. */
export function writeStudentList(
  students: Omit<ListedStudent, 'className'>[],
  locale: keyof typeof HEADER,
): string {
  const rows = students.map(({ name, birthYear, guardianNote }) => [
    guardName(name.trim()),
    String(birthYear ?? ''),
    guardNote(guardianNote?.trim() ?? ''),
  ]);
  return Papa.unparse([HEADER[locale], ...rows], { delimiter: '\t', newline: '\n' });
}
