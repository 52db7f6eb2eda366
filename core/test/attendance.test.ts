import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  ATTENDANCE_STATES,
  attendanceRate,
  NEXT_ATTENDANCE,
  progress,
  tally,
  writeAttendanceTable,
  type Attendance,
} from '../src';

const afterTaps = (taps: number): Attendance =>
  taps === 0 ? 'unrecorded' : NEXT_ATTENDANCE[afterTaps(taps - 1)];

test('three students tapped once, one twice and one thrice make 75% and 4 of 5', () => {
  const counts = tally([1, 1, 1, 2, 3].map(afterTaps));
  expect(counts).toEqual({ present: 3, absent: 1, unrecorded: 1 });
  expect(attendanceRate(counts)).toBe(75);
  expect(progress(counts)).toEqual({ recorded: 4, total: 5 });
});

test.each([
  [0, 0, null],
  [0, 2, 0],
  [2, 1, 67],
  [1, 7, 13],
  [29, 171, 15],
])('%i present and %i absent is a rate of %s', (present, absent, rate) => {
  expect(attendanceRate({ present, absent, unrecorded: 4 })).toBe(rate);
});

test('an unrecorded student adds to the total and never moves the rate', () => {
  const holds = fc.property(fc.array(fc.constantFrom(...ATTENDANCE_STATES)), (marks) => {
    const withOneMore = tally([...marks, 'unrecorded']);
    expect(progress(withOneMore).total).toBe(marks.length + 1);
    expect(attendanceRate(withOneMore)).toBe(attendanceRate(tally(marks)));
  });
  fc.assert(holds, { seed: 3 });
});

test("a period's table has a cell for each count, and a class's name stays text", () => {
  const counts = { present: 2, absent: 1, unrecorded: 0 };
  const words = { sunday: 'Sunday', department: 'All', present: 'P', absent: 'A', unrecorded: 'U' };
  const weeks = [
    { weekKey: '2027-01-03', classes: [{ id: 'a', name: '=1+1', ...counts }] },
    {
      weekKey: '2027-01-10',
      classes: [
        { id: 'a', name: '=1+1', ...counts },
        { id: 'b', name: '1-2', ...counts },
      ],
    },
  ];
  expect(writeAttendanceTable(weeks, words).replaceAll('\t', '|').split('\n')).toEqual([
    "Sunday|All P|All A|All U|'=1+1 P|'=1+1 A|'=1+1 U|1-2 P|1-2 A|1-2 U",
    '2027-01-03|2|1|0|2|1|0|||',
    '2027-01-10|4|2|0|2|1|0|2|1|0',
  ]);
});
