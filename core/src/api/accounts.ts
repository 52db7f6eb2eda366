import * as z from 'zod';
import {
  codeField,
  emailField,
  knownPasswordField,
  nameField,
  newEmailField,
  newPasswordField,
  tokenField,
} from '../fields';
import { emptyReply, type Endpoint } from './endpoint';
import { lostMembership, membership } from './joining';

export const LOCALES = ['ko', 'en'] as const;
export type Locale = (typeof LOCALES)[number];

const tokens = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokens>;

const me = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  locale: z.enum(LOCALES),
  /** False while `locale` is only the default. */
  localeChosen: z.boolean().default(false),
  remindersOn: z.boolean(),
  memberships: z.array(membership),
  lostMemberships: z.array(lostMembership).default([]),
  /** Those that she still holds in an archived department or an inactive church, and can leave. */
  closedMemberships: z
    .array(lostMembership.omit({ reason: true }).extend({ departmentId: z.string() }))
    .default([]),
});
export type Me = z.infer<typeof me>;

const refreshTokenBody = z.object({ refreshToken: tokenField });

export const accountEndpoints = {
  health: {
    method: 'GET',
    path: '/health',
    summary: 'Answers once the database does',
    open: true,
    reply: z.object({ status: z.literal('ok') }),
  },
  register: {
    method: 'POST',
    path: '/auth/register',
    summary: 'Create an account',
    open: true,
    body: z.object({
      displayName: nameField,
      email: newEmailField,
      password: newPasswordField,
      locale: z.enum(LOCALES).optional(),
    }),
    secret: true,
    reply: tokens,
  },
  signIn: {
    method: 'POST',
    path: '/auth/session',
    summary: 'Sign in',
    open: true,
    body: z.object({ email: emailField, password: knownPasswordField }),
    secret: true,
    reply: tokens,
  },
  refresh: {
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Trade a refresh token for new tokens',
    open: true,
    body: refreshTokenBody,
    secret: true,
    reply: tokens,
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End one sign-in',
    open: true,
    body: refreshTokenBody,
    reply: emptyReply,
  },
  resetPassword: {
    method: 'POST',
    path: '/auth/password-reset',
    summary: 'Set a new password with a one-time code',
    open: true,
    body: z.object({ email: emailField, code: codeField, password: newPasswordField }),
    reply: emptyReply,
  },
  getMe: { method: 'GET', path: '/me', summary: 'The account and its memberships', reply: me },
  updateMe: {
    method: 'PATCH',
    path: '/me',
    summary: 'Change the name, language or reminder setting',
    body: z
      .object({ displayName: nameField, locale: z.enum(LOCALES), remindersOn: z.boolean() })
      .partial(),
    reply: me,
  },
  changeCredentials: {
    method: 'POST',
    path: '/me/credentials',
    summary: 'Change the email or the password. A new password ends every other sign-in.',
    body: z.object({
      currentPassword: knownPasswordField,
      email: newEmailField.optional(),
      password: newPasswordField.optional(),
    }),
    secret: true,
    reply: tokens,
  },
  eraseAccount: {
    method: 'POST',
    path: '/me/erase',
    summary: 'Erase the account for good. What it wrote stays, with no name.',
    body: z.object({ password: knownPasswordField }),
    reply: emptyReply,
  },
} as const satisfies Record<string, Endpoint>;
