import { DEPARTURES, LOSS_REASONS } from '@ministry-records/core';
import { boolean, date, integer, jsonb, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';

export const memberRole = pgEnum('member_role', ['teacher', 'minister']);
export const memberStatus = pgEnum('member_status', ['active', 'pending', 'ended']);
export const memberDeparture = pgEnum('member_departure', DEPARTURES);
export const memberNotice = pgEnum('member_notice', LOSS_REASONS);
export const classDuty = pgEnum('class_duty', ['teacher', 'substitute']);

export const churches = pgTable('churches', {
  id: uuid('id').primaryKey().defaultRandom(),
  name: text('name').notNull(),
  timezone: text('timezone').notNull(),
  active: boolean('active').notNull().default(true),
  registeredAt: instant('registered_at').notNull(),
  wrongPinCount: integer('wrong_pin_count').notNull().default(0),
  /** The last week whose reminders have gone out. */
  remindedWeek: date('reminded_week'),
});

export const departments = pgTable('departments', {
  id: uuid('id').primaryKey().defaultRandom(),
  churchId: uuid('church_id').notNull(),
  name: text('name').notNull(),
  archived: boolean('archived').notNull().default(false),
});

/** Apart from `departments`, so that no member can read a hash. */
export const departmentPins = pgTable('department_pins', {
  departmentId: uuid('department_id').primaryKey(),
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
});

export const invites = pgTable('invites', {
  codeHash: text('code_hash').primaryKey(),
  churchId: uuid('church_id').notNull(),
  departmentId: uuid('department_id'),
  /** The minister who made it, or null for the operator. */
  issuedBy: uuid('issued_by'),
  usedBy: uuid('used_by'),
  expiresAt: instant('expires_at').notNull(),
});

export const classes = pgTable('classes', {
  id: uuid('id').primaryKey().defaultRandom(),
  departmentId: uuid('department_id').notNull(),
  name: text('name').notNull(),
  archived: boolean('archived').notNull().default(false),
  /** Each earlier name, under the last Sunday that bore it. */
  formerNames: jsonb('former_names'),
  /** Set when a pasted list made it, from that Sunday. */
  firstWeek: date('first_week'),
});

/** An ended membership stays, so that what its holder wrote keeps her name. */
export const memberships = pgTable('memberships', {
  id: uuid('id').primaryKey().defaultRandom(),
  userId: uuid('user_id').notNull(),
  departmentId: uuid('department_id').notNull(),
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
});

export const classStaff = pgTable('class_staff', {
  classId: uuid('class_id').notNull(),
  userId: uuid('user_id').notNull(),
  duty: classDuty('duty').notNull(),
  departmentId: uuid('department_id').notNull(),
});

/** Every assignment that `class_staff` holds or has held. A trigger keeps it. */
export const staffTerms = pgTable('staff_terms', {
  classId: uuid('class_id').notNull(),
  userId: uuid('user_id').notNull(),
  duty: classDuty('duty').notNull(),
  departmentId: uuid('department_id').notNull(),
  assignedAt: instant('assigned_at').notNull(),
  endedAt: instant('ended_at'),
  /** The first and last Sundays that name her, where a minister chose them. */
  firstWeek: date('first_week'),
  lastWeek: date('last_week'),
  /** She ended it herself. */
  givenUp: boolean('given_up').notNull().default(false),
});
