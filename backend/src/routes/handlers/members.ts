import type {
  accountEndpoints,
  departmentEndpoints,
  joiningEndpoints,
} from '@ministry-records/core';
import * as accounts from '../../services/accounts';
import * as churches from '../../services/churches';
import * as codes from '../../services/codes';
import * as credentials from '../../services/credentials';
import * as departments from '../../services/departments';
import * as joining from '../../services/joining';
import * as memberships from '../../services/memberships';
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
  resetPassword: (context, { body }) => credentials.resetPassword(context, body).then(empty),
  getMe: (context) => accounts.getMe(context),
  updateMe: (context, { body }) => accounts.updateMe(context, body),
  changeCredentials: (context, { body }) => credentials.changeCredentials(context, body),
  eraseAccount: (context, { body }) => credentials.eraseAccount(context, body.password).then(empty),
  getChurch: (context, { params, query }) => churches.getChurch(context, params.id, query.key),
  listChurches: async (context, { query }) => ({
    churches: await churches.searchChurches(context, query.q),
  }),
  verifyPin: (context, { body }) => pins.verifyPin(context, body),
  join: (context, { body }) => joining.join(context, body),
  checkInvite: (context, { body }) => joining.checkInvite(context, body.code),
  redeemInvite: (context, { body }) => joining.redeemInvite(context, body),
  approveMembership: (context, { params, body }) =>
    body.status
      ? memberships.approve(context, params.id)
      : memberships.changeClass(context, params.id, body.classId ?? null),
  listClassChoices: (context, { params }) => memberships.listClassChoices(context, params.id),
  dismissLostMembership: (context, { params }) =>
    memberships.dismissNotice(context, params.id).then(empty),
  makeResetCode: async (context, { params }) => ({
    code: await codes.makeResetCode(context, params.id),
  }),
  endMembership: (context, { params, query }) =>
    memberships.end(context, params.id, query.only).then(empty),
  createDepartment: (context, { body }) => departments.createDepartment(context, body),
  getDepartment: (context, { params }) => departments.getDepartment(context, params.id),
  updateDepartment: (context, { params, body }) =>
    departments.updateDepartment(context, params.id, body),
  regeneratePin: (context, { params }) => pins.regeneratePin(context, params.id),
  listMembers: (context, { params, query }) => departments.listMembers(context, params.id, query),
  listFormerMembers: (context, { params, query }) =>
    departments.listFormerMembers(context, params.id, query),
  markJoinsSeen: (context, { params, body }) =>
    departments.markJoinsSeen(context, params.id, body.through).then(empty),
  inviteMinister: async (context, { params }) => ({
    inviteCode: await codes.inviteMinister(context, params.id),
  }),
  health: (context) => checkDatabase(context).then(() => ({ status: 'ok' })),
};
