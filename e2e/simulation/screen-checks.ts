import assert from 'node:assert/strict';
import { addWeeks, BLANK_RECORD, hasText, isBlank, recordIdOf } from '@ministry-records/core';
import type { ShownRoster } from '../../mobile/services/records/read/rosters';
import type { Account } from '../../mobile/services/session/account';
import type { Ledger } from './ledger';

/** The roster, its counts, next week's page and the timeline all show one value for a record. */
export function assertOneAnswer({ records }: Account, roster: ShownRoster) {
  const { weekKey } = roster;
  const marks = records.marks(roster);
  for (const [index, { id }] of roster.students.entries()) {
    const view = records.view(id, weekKey);
    assert.equal(marks[index], view.attendance);
    assert.equal(records.timeline(id)[0], isBlank(view) ? undefined : view);
    assert.equal(
      records.carriedMemo(id, addWeeks(weekKey, 1)),
      hasText(view.memo) ? view : undefined,
    );
  }
}

/** Beneath its unsent edits, a record is one that the server has had, and never an older one. */
export function assertNewestWord(
  { store }: Account,
  roster: ShownRoster,
  ledger: Ledger,
  revisions: Map<string, number>,
) {
  for (const { id } of roster.students) {
    const known = store.known.get(id, roster.weekKey) ?? BLANK_RECORD;
    const wentBack = known.revision < (revisions.get(id) ?? 0);
    assert(!wentBack || ledger.counts['restore'], 'An older answer replaced a newer one');
    revisions.set(id, known.revision);
    // A timeline says that a week is blank without saying since when.
    if (isBlank(known) || ledger.counts['restore']) continue;
    const state = ledger.states.get(`${recordIdOf(id, roster.weekKey)}/${known.revision}`);
    const isReal = known.attendance === state?.attendance && known.memo === state.memo;
    assert(isReal, 'A phone shows a record that the server never had');
  }
}
