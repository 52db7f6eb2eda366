import Papa from 'papaparse';
import type { ReplyOf } from './api/endpoints';
import type { Named } from './api/joining';
import { sumTallies, type Attendance } from './attendance';
import { guardNote } from './student-list/guard';
import { byName } from './text';

const COUNTED = ['present', 'absent', 'unrecorded'] as const;

/** A row for each Sunday, which a spreadsheet takes from the clipboard as cells. */
export function writeAttendanceTable(
  weeks: ReplyOf<'getAttendance'>['weeks'],
  words: Record<Attendance | 'sunday' | 'department', string>,
): string {
  // A class that was renamed has columns for each of its names.
  const keyOf = ({ id, name }: Named): string => id + name;
  const everyClass = weeks.flatMap(({ classes }) => classes);
  const columns = [...new Map(everyClass.map((one) => [keyOf(one), one])).values()].sort(byName);
  const names = [words.department, ...columns.map(({ name }) => name)];
  const header = [
    words.sunday,
    ...names.flatMap((name) => COUNTED.map((mark) => `${name} ${words[mark]}`)),
  ];
  const rows = weeks.map(({ weekKey, classes }) => {
    const held = new Map(classes.map((one) => [keyOf(one), one]));
    const tallies = [sumTallies(classes), ...columns.map((column) => held.get(keyOf(column)))];
    return [weekKey, ...tallies.flatMap((counts) => COUNTED.map((mark) => counts?.[mark]))];
  });
  return Papa.unparse([header.map(guardNote), ...rows], { delimiter: '\t', newline: '\n' });
}
