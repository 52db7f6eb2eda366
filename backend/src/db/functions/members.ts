import type { FormerMember, Me, Membership } from '@ministry-records/core';
import { sqlFunction } from '../sql-function';

export const getMe = sqlFunction('get_me', {}).gives<Me>();

export const approveMembership = sqlFunction('approve_membership', {
  membership: 'uuid',
}).gives<Membership>();

export const endMembership = sqlFunction('end_membership', {
  membership: 'uuid',
  only_pending: 'boolean',
}).gives<object>();

export const createDepartment = sqlFunction('create_department', {
  new_id: 'uuid',
  church: 'uuid',
  new_name: 'text',
  most: 'integer',
}).gives<''>();

export const listFormerMembers = sqlFunction('list_former_members', {
  department: 'uuid',
  days: 'integer',
}).gives<FormerMember[]>();

export const markJoinsSeen = sqlFunction('mark_joins_seen', {
  department: 'uuid',
  through: 'timestamp with time zone',
}).gives<object>();

export const changeClass = sqlFunction('change_class', {
  membership: 'uuid',
  class: 'uuid',
}).gives<Membership>();

// These check nobody's rights, so they work only in a transaction that bypasses row security.

export const mayChangeClass = sqlFunction('may_change_class', {
  membership: 'uuid',
}).gives<boolean>();

export const joinAsTeacher = sqlFunction('join_as_teacher', {
  department: 'uuid',
  pin_issue: 'uuid',
  has_key: 'boolean',
  class: 'uuid',
}).gives<Membership>();

export const joinAsMinister = sqlFunction('join_as_minister', {
  department: 'uuid',
}).gives<Membership>();

export const startDepartment = sqlFunction('start_department', {
  new_id: 'uuid',
  church: 'uuid',
  new_name: 'text',
  most: 'integer',
}).gives<Membership | null>();

export const admitsMembers = sqlFunction('admits_members', { department: 'uuid' }).gives<boolean>();

export const mayResetPassword = sqlFunction('may_reset_password', {
  minister: 'uuid',
  person: 'uuid',
}).gives<boolean>();

export const leaveEverything = sqlFunction('leave_everything', {}).gives<''>();

export const ownMembership = sqlFunction('own_membership', {
  department: 'uuid',
}).gives<Membership | null>();
