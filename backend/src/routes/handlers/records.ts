import type { recordEndpoints } from '@ministry-records/core';
import * as records from '../../services/records';
import { type Handlers } from './handler';

export const recordHandlers: Handlers<typeof recordEndpoints> = {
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
};
