import {
  BLANK_RECORD,
  hasText,
  isBlank,
  type DatedRecord,
  type ReplyOf,
  type RosterStudent,
  type WeekKey,
} from '@ministry-records/core';

// An answer lists few weeks, but also says something of those that it passes over.

/** A page of a timeline says that they are blank. */
export function impliedByTimeline(
  known: DatedRecord[],
  before: WeekKey,
  page: ReplyOf<'getTimeline'>,
): DatedRecord[] {
  const listed = new Set(page.entries.map(({ weekKey }) => weekKey));
  return known
    .filter(({ weekKey }) => weekKey >= (page.nextBefore ?? '') && (!before || weekKey < before))
    .filter((record) => !listed.has(record.weekKey) && !isBlank(record))
    .map(({ weekKey, revision }) => ({ ...BLANK_RECORD, weekKey, revision }));
}

/** A roster says that they have no memo after its earlier one, and no mark after those it lists. */
export function impliedByRoster(
  known: DatedRecord[],
  lastWeek: DatedRecord,
  { earlierRecord, earlierMarks }: RosterStudent,
): DatedRecord[] {
  const memo = hasText(lastWeek.memo) ? lastWeek : earlierRecord;
  const present = [lastWeek, ...earlierMarks].find(({ attendance }) => attendance === 'present');
  // For each kind of mark, the week back to which the roster lists every one.
  const completeBackTo = {
    present,
    absent: earlierMarks[1] ?? (present === lastWeek ? present : null),
    unrecorded: lastWeek,
  };
  const blanks = earlierMarks.map(({ weekKey }) => ({ ...BLANK_RECORD, weekKey }));
  const byWeek = new Map([...blanks, ...known].map((record) => [record.weekKey, record]));
  return [...byWeek.values()]
    .filter(({ weekKey }) => weekKey < lastWeek.weekKey)
    .map(({ ...record }) => {
      const { weekKey, attendance } = record;
      if (weekKey > (memo?.weekKey ?? '') && hasText(record.memo)) record.memo = '';
      if (weekKey > (completeBackTo[attendance]?.weekKey ?? '')) record.attendance = 'unrecorded';
      return { ...record, ...earlierMarks.find((mark) => mark.weekKey === weekKey) };
    });
}
