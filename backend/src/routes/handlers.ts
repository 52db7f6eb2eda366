import type { EndpointName, endpoints, ParsedRequestOf, ReplyOf } from '@ministry-records/core';
import type { Context } from '../context';
import * as accounts from '../services/accounts';
import * as briefings from '../services/briefings';
import type { CallerContext } from '../services/caller';
import * as classes from '../services/classes';
import * as departments from '../services/departments';
import * as joining from '../services/joining';
import * as notifications from '../services/notifications';
import * as pins from '../services/pins';
import * as records from '../services/records';
import * as signIns from '../services/sign-ins';
import * as students from '../services/students';
import { checkDatabase } from '../services/upkeep';

/** Only an endpoint that requires sign-in is handed a caller. */
type Handler<Name extends EndpointName> = (
  context: (typeof endpoints)[Name] extends { open: true } ? Context : CallerContext,
  request: ParsedRequestOf<Name>,
) => Promise<ReplyOf<Name>>;

const empty = (): Record<string, never> => ({});

export const handlers: { [Name in EndpointName]: Handler<Name> } = {
  health: (context) => checkDatabase(context).then(() => ({ status: 'ok' })),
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

  getRoster: (context, { params }) => records.getRoster(context, params),
  listRosters: async (context, { params }) => ({
    rosters: await records.listRosters(context, params),
  }),
  getOverview: async (context, { params }) => ({
    classes: await records.getOverview(context, params),
  }),
  putRecord: (context, { params, body }) => records.putRecord(context, params.recordId, body),
  dismissReplacedMemo: (context, { params }) => records.dismissReplacedMemo(context, params.id),
  getTimeline: (context, { params, query }) => records.getTimeline(context, params.id, query),

  listBriefings: (context, { query }) => briefings.listBriefings(context, query),
  createBriefing: (context, { body }) => briefings.createBriefing(context, body),
  getBriefing: (context, { params }) => briefings.getBriefing(context, params.id),
  addComment: (context, { params, body }) => briefings.addComment(context, params.id, body),
  updateBriefing: (context, { params, body }) => briefings.updateBriefing(context, params.id, body),
  listNotifications: (context, { query }) => notifications.listNotifications(context, query),
  readNotification: (context, { params }) =>
    notifications.readNotification(context, params.id).then(empty),

  createDepartment: (context, { body }) => departments.createDepartment(context, body),
  getDepartment: (context, { params }) => departments.getDepartment(context, params.id),
  updateDepartment: (context, { params, body }) =>
    departments.updateDepartment(context, params.id, body),
  regeneratePin: async (context, { params }) => ({
    pin: await pins.regeneratePin(context, params.id),
  }),
  listMembers: (context, { params, query }) => departments.listMembers(context, params.id, query),
  listClasses: async (context, { params }) => ({
    classes: await classes.listClasses(context, params.id),
  }),
  createClass: (context, { body }) => classes.createClass(context, body),
  updateClass: (context, { params, body }) => classes.updateClass(context, params.id, body),
  listStudents: (context, { params, query }) => students.listStudents(context, params.id, query),
  createStudent: (context, { body }) => students.createStudent(context, body),
  getStudent: (context, { params }) => students.getStudent(context, params.id),
  updateStudent: (context, { params, body }) => students.updateStudent(context, params.id, body),
};
