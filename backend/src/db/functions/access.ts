import { sqlFunction } from '../sql-function';

export const startRequest = sqlFunction('start_request', {
  caller: 'uuid',
  token_version: 'integer',
  request_time: 'text',
}).gives<''>();

export const lockSubject = sqlFunction('lock_subject', { subject: 'text' }).gives<''>();

// Each of these refuses the caller, or gives its first argument back.

export const requireMember = sqlFunction('require_member', { department: 'uuid' }).gives<string>();

export const requireMinister = sqlFunction('require_minister', {
  department: 'uuid',
}).gives<string>();

export const lockAsMinister = sqlFunction('lock_as_minister', {
  department: 'uuid',
}).gives<string>();

export const requireBegun = sqlFunction('require_begun', {
  week: 'date',
  zone: 'text',
}).gives<string>();
