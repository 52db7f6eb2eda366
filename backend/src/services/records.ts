import {
  batchedWrite,
  recordIdOf,
  type ErrorCode,
  type ReplyOf,
  type WeekRecord,
} from '@ministry-records/core';
import type * as z from 'zod';
import type { StoredWrite } from '../db/stored';
import { callFunction, type CallerContext } from './caller';
import { firstOrRefuse, Refusal } from './refusal';
import type { Service } from './requests';
import { writtenRecord } from './stored-records';
import { storableStamp, timeOf } from './time';

type Write = z.output<typeof batchedWrite>;

function toArguments(
  { deviceId }: CallerContext,
  writes: Write[],
): { children: string[]; writes: string } {
  const rows = writes.map((write, index) => ({
    number: index + 1,
    student: write.id.studentId,
    week: write.id.weekKey,
    device: write.writerId ? `${deviceId}/${write.writerId}` : deviceId,
    sent: storableStamp(write.updatedAt),
    stamp: [write.updatedAt, write.correctedAt ?? write.updatedAt].map(storableStamp).sort()[0],
    attendance: write.attendance,
    bulk: write.bulk,
    memo: write.memo,
    added_ids: write.addedMemoIds,
    seen_at: write.seenMemoUpdatedAt && storableStamp(write.seenMemoUpdatedAt),
  }));
  return { children: rows.map(({ student }) => student), writes: JSON.stringify(rows) };
}

function weekRecord(context: CallerContext, written: StoredWrite): WeekRecord {
  const { studentId, classId, departmentId, tappedBy } = written;
  const entry = writtenRecord(written);
  const [updatedAt, updatedBy] =
    (entry.attendanceUpdatedAt ?? '') > (entry.memoUpdatedAt ?? '')
      ? [entry.attendanceUpdatedAt, entry.bulkMarkedBy ?? tappedBy]
      : [entry.memoUpdatedAt, written.record.memoBy];
  return {
    id: recordIdOf(studentId, entry.weekKey),
    studentId,
    classId,
    departmentId,
    // An undone bulk mark may leave a record with no stamp at all.
    updatedAt: updatedAt ?? timeOf(context),
    updatedBy: updatedBy ?? context.userId,
    ...entry,
  };
}

export const putRecord: Service<'putRecord'> = async (context, { params, body }) => {
  const given = toArguments(context, [{ id: params.recordId, ...body }]);
  const result = firstOrRefuse(await callFunction(context, 'put_records', given), 'server_error');
  if (typeof result === 'string') throw new Refusal(result);
  return weekRecord(context, result);
};

export const putRecords: Service<'putRecords'> = async (context, { body: { writes } }) => {
  const parsed = writes.map((write) => batchedWrite.safeParse(write).data);
  const wellFormed = parsed.filter((write) => write !== undefined);
  const { results, databaseId } = await callFunction(
    context,
    'put_batch',
    toArguments(context, wellFormed),
  );
  const answer = (
    result: StoredWrite | ErrorCode = 'invalid_input',
  ): ReplyOf<'putRecords'>['results'][number] =>
    typeof result === 'string' ? { code: result } : { record: weekRecord(context, result) };
  return { results: parsed.map((write) => answer(write && results.shift())), databaseId };
};

export const dismissReplacedMemo: Service<'dismissReplacedMemo'> = async (context, { params }) =>
  weekRecord(context, await callFunction(context, 'dismiss_replaced_memo', { wanted: params.id }));

export const listMemoVersions: Service<'listMemoVersions'> = async (context, { params }) => {
  const { studentId: student, weekKey: week } = params.recordId;
  return { versions: await callFunction(context, 'list_memo_versions', { student, week }) };
};

export const deleteMemoVersion: Service<'deleteMemoVersion'> = (context, { params }) =>
  callFunction(context, 'delete_memo_version', { wanted: params.id });

export const listOwnReplacedMemos: Service<'listOwnReplacedMemos'> = async (context) => ({
  replacedMemos: await callFunction(context, 'list_own_replaced_memos', {}),
});
