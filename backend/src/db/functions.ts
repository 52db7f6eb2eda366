import type {
  ErrorCode,
  FormerMember,
  Me,
  Membership,
  MemoText,
  Named,
  OwnReplacedMemo,
} from '@ministry-records/core';
import type { SQL } from 'drizzle-orm';
import type {
  LogPosition,
  StoredChanges,
  StoredRoster,
  StoredSummary,
  StoredTimeline,
  StoredWrite,
} from './stored';

/** Arguments that are given as text or, within a transaction, as a subquery. */
type Given<Name extends string> = Record<Name, string | SQL | null>;
type NewDepartment = Given<'new_id' | 'church' | 'new_name'> & { most: number };
type Some = { chosen: string[] | null; most: number };
type Writes = { children: string[]; writes: string };

/** The functions of backend/sql that services call. A test holds each to the database's own. */
export interface SqlFunctions {
  start_request(given: Given<'caller' | 'request_time'> & { token_version: number }): void;
  lock_subject(given: Given<'subject'>): void;

  // Each of these four refuses the caller, or gives its first argument back.
  require_member(given: Given<'department'>): string;
  require_minister(given: Given<'department'>): string;
  lock_as_minister(given: Given<'department'>): string;
  require_begun(given: Given<'week' | 'zone'>): string;

  get_me(given: object): Me;
  approve_membership(given: Given<'membership'>): Membership;
  change_class(given: Given<'membership' | 'class'>): Membership;
  end_membership(given: Given<'membership'> & { only_pending: boolean }): void;
  create_department(given: NewDepartment): void;
  list_former_members(given: Given<'department'> & { days: number }): FormerMember[];
  mark_joins_seen(given: Given<'department' | 'through'>): void;
  count_recipients(given: Given<'department' | 'author'>): number;

  get_roster(given: Given<'wanted' | 'week'> & Some): StoredRoster;
  list_classes(given: Given<'department' | 'week'>): (Named & { isHers: boolean })[];
  get_overview(given: Given<'department' | 'week'>): StoredSummary[];
  get_timeline(given: Given<'student' | 'before_week'> & { most: number }): StoredTimeline;
  put_records(given: Writes): (StoredWrite | ErrorCode)[];
  put_batch(given: Writes): { results: (StoredWrite | ErrorCode)[]; databaseId: string };
  dismiss_replaced_memo(given: Given<'wanted'>): StoredWrite;
  list_own_replaced_memos(given: object): OwnReplacedMemo[];
  list_memo_versions(given: Given<'student' | 'week'>): MemoText[];
  delete_memo_version(given: Given<'wanted'>): void;

  department_has_records(given: Given<'department'>): boolean;
  usual_from_week(given: Given<'department'>): string;
  place_students(given: Given<'changes'>): void;
  restore_recorded_weeks(given: { restored: string[] }): void;

  find_unchanged(given: Given<'asks'>): LogPosition & { unchanged: boolean[] };
  get_changes(given: Given<'cursor_run' | 'cursor_position'> & { most: number }): StoredChanges;

  // These check nobody's rights, so they work only in a transaction that bypasses row security.
  may_change_class(given: Given<'membership'>): boolean;
  join_as_teacher(
    given: Given<'department' | 'pin_issue' | 'class'> & { has_key: boolean },
  ): Membership;
  join_as_minister(given: Given<'department'>): Membership;
  start_department(given: NewDepartment): Membership | null;
  own_membership(given: Given<'department'>): Membership | null;
  admits_members(given: Given<'department'>): boolean;
  may_reset_password(given: Given<'minister' | 'person'>): boolean;
  leave_everything(given: object): void;
  prune_changes(given: Given<'present'>): void;
}

export type SqlName = keyof SqlFunctions;
export type SqlArguments<Name extends SqlName> = Parameters<SqlFunctions[Name]>[0];
export type SqlResult<Name extends SqlName> = ReturnType<SqlFunctions[Name]>;
