import type { Me, Membership } from '@ministry-records/core';
import { sqlFunction } from '../sql-function';

export const getMe = sqlFunction('get_me', {}).gives<Me>();

export const approveMembership = sqlFunction('approve_membership', {
  membership: 'uuid',
}).gives<Membership>();

export const endMembership = sqlFunction('end_membership', { membership: 'uuid' }).gives<object>();

export const createDepartment = sqlFunction('create_department', {
  new_id: 'uuid',
  church: 'uuid',
  new_name: 'text',
  most: 'integer',
}).gives<''>();
