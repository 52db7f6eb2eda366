import type { MemoText, OwnReplacedMemo } from '@ministry-records/core';
import * as inSql from '../db/functions/records';
import { callFunction, type CallerContext } from './caller';
import type { ParamsOf } from './requests';

export function listMemoVersions(
  context: CallerContext,
  { studentId, weekKey }: ParamsOf<'listMemoVersions'>['recordId'],
): Promise<MemoText[]> {
  return callFunction(context, inSql.listMemoVersions({ student: studentId, week: weekKey }));
}

export function deleteMemoVersion(
  context: CallerContext,
  id: string,
): Promise<Record<string, never>> {
  return callFunction(context, inSql.deleteMemoVersion({ wanted: id }));
}

export function listOwnReplacedMemos(context: CallerContext): Promise<OwnReplacedMemo[]> {
  return callFunction(context, inSql.listOwnReplacedMemos({}));
}
