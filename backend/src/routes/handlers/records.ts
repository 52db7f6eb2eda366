import type { changeEndpoints, recordEndpoints } from '@ministry-records/core';
import { getChanges } from '../../services/changes';
import * as versions from '../../services/memo-versions';
import * as writes from '../../services/records';
import * as rosters from '../../services/rosters';
import { jsonInPieces } from '../downloads';
import type { Handlers } from './handler';

export const recordHandlers: Handlers<typeof recordEndpoints & typeof changeEndpoints> = {
  getRoster: (context, { params }) => rosters.getRoster(context, params),
  listRosters: async (context, { params, query }) => {
    const { classIds, rosters: items } = await rosters.listRosters(context, params, query);
    return jsonInPieces({ classIds }, 'rosters', items);
  },
  getAttendance: (context, { params, query }) => rosters.getAttendance(context, params.id, query),
  getOverview: async (context, { params }) => ({
    classes: await rosters.getOverview(context, params),
  }),
  getTimeline: (context, { params, query }) => rosters.getTimeline(context, params.id, query),
  putRecord: (context, { params, body }) => writes.putRecord(context, params.recordId, body),
  putRecords: (context, { body }) => writes.putRecords(context, body),
  dismissReplacedMemo: (context, { params }) => writes.dismissReplacedMemo(context, params.id),
  listOwnReplacedMemos: async (context) => ({
    replacedMemos: await versions.listOwnReplacedMemos(context),
  }),
  listMemoVersions: async (context, { params }) => ({
    versions: await versions.listMemoVersions(context, params.recordId),
  }),
  deleteMemoVersion: (context, { params }) => versions.deleteMemoVersion(context, params.id),
  getChanges: (context, { query }) => getChanges(context, query.cursor),
};
