import type { NewJoin } from '@ministry-records/core';
import { boolean, integer, json, pgView, text, uuid } from 'drizzle-orm/pg-core';
import { memberRole } from '../tables';
import { instant } from '../tables/columns';

// backend/sql defines these views. Only the columns that services read are named here.

export const departmentDetails = pgView('department_details', {
  id: uuid('id').notNull(),
  churchId: uuid('church_id').notNull(),
  name: text('name').notNull(),
  archived: boolean('archived').notNull(),
  pinUpdatedAt: instant('pin_updated_at'),
  pinGuard: text('pin_guard', { enum: ['wrongPins', 'memberRemoved'] }),
  pinIssueId: uuid('pin_issue_id'),
  invitationGuarded: boolean('invitation_guarded').notNull(),
  openBriefingCount: integer('open_briefing_count').notNull(),
  pendingCount: integer('pending_count').notNull(),
  newJoins: json('new_joins').$type<NewJoin[]>().notNull(),
  otherDepartmentNames: text('other_department_names').array().notNull(),
}).existing();

export const memberDetails = pgView('member_details', {
  id: uuid('id').notNull(),
  userId: uuid('user_id').notNull(),
  departmentId: uuid('department_id').notNull(),
  displayName: text('display_name').notNull(),
  email: text('email').notNull(),
  role: memberRole('role').notNull(),
  status: text('status', { enum: ['active', 'pending'] }).notNull(),
  joinedAt: instant('joined_at').notNull(),
  classId: uuid('class_id'),
  className: text('class_name'),
}).existing();
