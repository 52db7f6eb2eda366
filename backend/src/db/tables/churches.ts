import { DEPARTURES, LOSS_REASONS } from '@ministry-records/core';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  foreignKey,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
  type AnyPgColumn,
  type ForeignKeyBuilder,
} from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { instant } from './columns';

export const memberRole = pgEnum('member_role', ['teacher', 'minister']);
export const memberStatus = pgEnum('member_status', ['active', 'pending', 'ended']);
export const memberDeparture = pgEnum('member_departure', DEPARTURES);
export const memberNotice = pgEnum('member_notice', LOSS_REASONS);
export const classDuty = pgEnum('class_duty', ['teacher', 'substitute']);

/** A reference that cannot point into another department. */
export function withinDepartment(
  name: string,
  [column, departmentId]: [AnyPgColumn, AnyPgColumn],
  target: { id: AnyPgColumn; departmentId: AnyPgColumn },
): ForeignKeyBuilder {
  return foreignKey({
    name,
    columns: [column, departmentId],
    foreignColumns: [target.id, target.departmentId],
  });
}

export const churches = pgTable('churches', {
  id: uuid('id').primaryKey().defaultRandom(),
  name: text('name').notNull(),
  timezone: text('timezone').notNull(),
  active: boolean('active').notNull().default(true),
  registeredAt: instant('registered_at').notNull(),
  wrongPinCount: integer('wrong_pin_count').notNull().default(0),
  /** The last week whose reminders have gone out. */
  remindedWeek: date('reminded_week'),
}).enableRLS();

export const departments = pgTable(
  'departments',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    churchId: uuid('church_id')
      .notNull()
      .references(() => churches.id),
    name: text('name').notNull(),
    archived: boolean('archived').notNull().default(false),
  },
  (table) => [index('departments_church').on(table.churchId)],
).enableRLS();

/** Apart from `departments`, so that no member can read a hash. */
export const departmentPins = pgTable('department_pins', {
  departmentId: uuid('department_id')
    .primaryKey()
    .references(() => departments.id),
  /** Names this issue of the PIN in join tickets. */
  issueId: uuid('issue_id').notNull(),
  salt: text('salt').notNull(),
  hash: text('hash').notNull(),
  issuedAt: instant('issued_at').notNull(),
  wrongPinCountAtIssue: integer('wrong_pin_count_at_issue').notNull(),
  wrongPinsWithKey: integer('wrong_pins_with_key').notNull().default(0),
  memberRemoved: boolean('member_removed').notNull().default(false),
  /** The demo's, which there is no need to guess. */
  isPublic: boolean('is_public').notNull().default(false),
}).enableRLS();

export const invites = pgTable('invites', {
  codeHash: text('code_hash').primaryKey(),
  churchId: uuid('church_id')
    .notNull()
    .references(() => churches.id),
  departmentId: uuid('department_id').references(() => departments.id),
  /** The minister who made it, or null for the operator. */
  issuedBy: uuid('issued_by').references(() => users.id),
  usedBy: uuid('used_by').references(() => users.id),
  expiresAt: instant('expires_at').notNull(),
}).enableRLS();

export const classes = pgTable(
  'classes',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    departmentId: uuid('department_id')
      .notNull()
      .references(() => departments.id),
    name: text('name').notNull(),
    archived: boolean('archived').notNull().default(false),
    /** Each earlier name, under the last Sunday that bore it. */
    formerNames: jsonb('former_names'),
    /** Set when a pasted list made it, from that Sunday. */
    firstWeek: date('first_week'),
  },
  (table) => [
    unique('classes_in_department').on(table.id, table.departmentId),
    index('classes_department').on(table.departmentId),
  ],
).enableRLS();

/** An ended membership stays, so that what its holder wrote keeps her name. */
export const memberships = pgTable(
  'memberships',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id),
    departmentId: uuid('department_id')
      .notNull()
      .references(() => departments.id),
    /** The class picked on joining. `class_staff` says who teaches what now. */
    chosenClassId: uuid('chosen_class_id'),
    role: memberRole('role').notNull(),
    status: memberStatus('status').notNull(),
    joinedAt: instant('joined_at').notNull(),
    /** When she last gained access. Each is later than the department's one before. */
    admittedAt: instant('admitted_at'),
    /** The latest of the department's PINs that she has entered. */
    pinIssueId: uuid('pin_issue_id'),
    /** How she last stopped being an active member. Asking to join again does not clear it. */
    departure: memberDeparture('departure'),
    departedAt: instant('departed_at'),
    /** Why she is shut out, until she dismisses it. */
    notice: memberNotice('notice'),
    /** A minister has been shown the joins up to this time. */
    joinsSeenThrough: instant('joins_seen_through'),
  },
  (table) => [
    unique('memberships_once').on(table.userId, table.departmentId),
    index('memberships_department').on(table.departmentId, table.joinedAt),
    index('memberships_present')
      .on(table.departmentId)
      .where(sql`status <> 'ended'`),
    index('memberships_departed').on(table.departmentId, table.departedAt),
    withinDepartment('memberships_class', [table.chosenClassId, table.departmentId], classes),
  ],
).enableRLS();

export const classStaff = pgTable(
  'class_staff',
  {
    classId: uuid('class_id').notNull(),
    userId: uuid('user_id').notNull(),
    duty: classDuty('duty').notNull(),
    departmentId: uuid('department_id').notNull(),
  },
  (table) => [
    primaryKey({ name: 'class_staff_pkey', columns: [table.classId, table.userId, table.duty] }),
    index('class_staff_user').on(table.userId, table.departmentId),
    withinDepartment('class_staff_class', [table.classId, table.departmentId], classes),
    withinDepartment('class_staff_member', [table.userId, table.departmentId], {
      id: memberships.userId,
      departmentId: memberships.departmentId,
    }),
  ],
).enableRLS();
