import { LOCALES } from '@ministry-records/core';
import { bigint, boolean, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';

export const locale = pgEnum('locale', LOCALES);

/** An erased account keeps its row, with no name and with its id in place of the email. */
export const users = pgTable('users', {
  id: uuid('id').primaryKey().defaultRandom(),
  email: text('email').notNull(),
  passwordHash: text('password_hash').notNull(),
  /** Tokens carry this, so that a password reset ends them at once. */
  passwordVersion: integer('password_version').notNull().default(1),
  displayName: text('display_name').notNull(),
  locale: locale('locale').notNull().default('ko'),
  localeChosen: boolean('locale_chosen').notNull().default(false),
  remindersOn: boolean('reminders_on').notNull().default(true),
  createdAt: instant('created_at').notNull(),
});

/** One chain of refresh tokens. */
export const signIns = pgTable('sign_ins', {
  id: uuid('id').primaryKey().defaultRandom(),
  userId: uuid('user_id').notNull(),
  passwordVersion: integer('password_version').notNull(),
  /** Only this token and its direct successors are still good. */
  lastUsedHash: text('last_used_hash'),
});

export const refreshTokens = pgTable('refresh_tokens', {
  hash: text('hash').primaryKey(),
  signInId: uuid('sign_in_id').notNull(),
  parentHash: text('parent_hash'),
  expiresAt: instant('expires_at').notNull(),
});

export const passwordResets = pgTable('password_resets', {
  userId: uuid('user_id').primaryKey(),
  codeHash: text('code_hash').notNull(),
  /** The minister who made it, or null for the operator. */
  issuedBy: uuid('issued_by'),
  expiresAt: instant('expires_at').notNull(),
});

/** Recent wrong PINs, codes and passwords, by account, device or email. */
export const attempts = pgTable('attempts', {
  subject: text('subject').primaryKey(),
  /** Milliseconds since 1970, oldest first. */
  failedAt: bigint('failed_at', { mode: 'number' }).array().notNull(),
  lockedUntil: instant('locked_until'),
  expiresAt: instant('expires_at').notNull(),
});
