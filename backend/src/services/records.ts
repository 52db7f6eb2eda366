import {
  batchedWrite,
  recordIdOf,
  type ErrorCode,
  type ReplyOf,
  type WeekRecord,
} from '@ministry-records/core';
import type * as z from 'zod';
import * as inSql from '../db/functions/records';
import type { StoredWrite } from '../db/functions/records';
import { callFunction, type CallerContext } from './caller';
import { firstOrRefuse, Refusal } from './refusal';
import type { BodyOf } from './requests';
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

export async function putRecord(
  context: CallerContext,
  id: Write['id'],
  change: BodyOf<'putRecord'>,
): Promise<WeekRecord> {
  const results = await callFunction(
    context,
    inSql.putRecords(toArguments(context, [{ id, ...change }])),
  );
  const result = firstOrRefuse(results, 'server_error');
  if (typeof result === 'string') throw new Refusal(result);
  return weekRecord(context, result);
}

export async function putRecords(
  context: CallerContext,
  { writes }: BodyOf<'putRecords'>,
): Promise<ReplyOf<'putRecords'>> {
  const parsed = writes.map((write) => batchedWrite.safeParse(write).data);
  const wellFormed = parsed.filter((write) => write !== undefined);
  const { results, databaseId } = await callFunction(
    context,
    inSql.putBatch(toArguments(context, wellFormed)),
  );
  const answer = (
    result: StoredWrite | ErrorCode = 'invalid_input',
  ): ReplyOf<'putRecords'>['results'][number] =>
    typeof result === 'string' ? { code: result } : { record: weekRecord(context, result) };
  return { results: parsed.map((write) => answer(write && results.shift())), databaseId };
}

export async function dismissReplacedMemo(context: CallerContext, id: string): Promise<WeekRecord> {
  return weekRecord(
    context,
    await callFunction(context, inSql.dismissReplacedMemo({ wanted: id })),
  );
}
