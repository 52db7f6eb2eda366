import type { briefingEndpoints } from '@ministry-records/core';
import { listBriefings } from '../../services/briefing-box';
import * as briefings from '../../services/briefings';
import * as notifications from '../../services/notifications';
import { empty, type Handlers } from './handler';

export const briefingHandlers: Handlers<typeof briefingEndpoints> = {
  listBriefings: (context, { query }) => listBriefings(context, query),
  createBriefing: (context, { body }) => briefings.createBriefing(context, body),
  getBriefing: (context, { params }) => briefings.getBriefing(context, params.id),
  countBriefingRecipients: (context, { params }) =>
    briefings.countBriefingRecipients(context, params.id),
  addComment: (context, { params, body }) => briefings.addComment(context, params.id, body),
  updateBriefing: (context, { params, body }) => briefings.updateBriefing(context, params.id, body),
  listNotifications: (context, { query }) => notifications.listNotifications(context, query),
  readNotification: (context, { params }) =>
    notifications.readNotification(context, params.id).then(empty),
};
