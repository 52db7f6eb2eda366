import type {
  accountEndpoints,
  joiningEndpoints,
  departmentEndpoints,
} from '@ministry-records/core';
import * as accounts from '../../services/accounts';
import * as departments from '../../services/departments';
import * as joining from '../../services/joining';
import * as pins from '../../services/pins';
import * as signIns from '../../services/sign-ins';
import { checkDatabase } from '../../services/upkeep';
import { empty, type Handlers } from './handler';

export const memberHandlers: Handlers<
  typeof accountEndpoints & typeof joiningEndpoints & typeof departmentEndpoints
> = {
  register: (context, { body }) => accounts.register(context, body),
  signIn: (context, { body }) => accounts.signIn(context, body),
  refresh: (context, { body }) => signIns.refreshSignIn(context, body.refreshToken),
  signOut: (context, { body }) => signIns.endSignIn(context, body.refreshToken).then(empty),
  resetPassword: (context, { body }) => accounts.resetPassword(context, body).then(empty),
  getMe: (context) => accounts.getMe(context),
  updateMe: (context, { body }) => accounts.updateMe(context, body),
  listChurches: async (context, { query }) => ({
    churches: await pins.searchChurches(context, query.q),
  }),
  verifyPin: (context, { body }) => pins.verifyPin(context, body),
  join: (context, { body }) => joining.join(context, body),
  redeemInvite: (context, { body }) => joining.redeemInvite(context, body),
  approveMembership: (context, { params }) => departments.approveMembership(context, params.id),
  endMembership: (context, { params }) => departments.endMembership(context, params.id).then(empty),
  createDepartment: (context, { body }) => departments.createDepartment(context, body),
  getDepartment: (context, { params }) => departments.getDepartment(context, params.id),
  updateDepartment: (context, { params, body }) =>
    departments.updateDepartment(context, params.id, body),
  regeneratePin: async (context, { params }) => ({
    pin: await pins.regeneratePin(context, params.id),
  }),
  listMembers: (context, { params, query }) => departments.listMembers(context, params.id, query),
  health: (context) => checkDatabase(context).then(() => ({ status: 'ok' })),
};
