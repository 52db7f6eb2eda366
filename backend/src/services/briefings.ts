import { randomUUID } from 'node:crypto';
import {
  idField,
  LIMITS,
  type Briefing,
  type BriefingComment,
  type ReplyOf,
} from '@ministry-records/core';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import * as z from 'zod';
import type { Transaction } from '../db/database';
import { lockSubject, requireMember } from '../db/functions/access';
import { briefingReads, briefings, comments, notifications } from '../db/tables';
import { briefingDetails } from '../db/views/briefings';
import { underRowSecurity, evaluate, type CallerContext } from './caller';
import { cursorTime, pageOf, readCursor } from './paging';
import { firstOrRefuse, Refusal } from './refusal';
import { sameAsSent, type BodyOf, type QueryOf } from './requests';
import { timeOf } from './time';

const boxKey = z.tuple([z.boolean(), cursorTime, idField]);

function toBriefing(row: typeof briefingDetails.$inferSelect): Briefing {
  const { openAndUrgent, activeAt, unopened, hasUnreadComment, ...briefing } = row;
  return { ...briefing, unread: unopened || hasUnreadComment };
}

async function readBriefing(tx: Transaction, id: string): Promise<Briefing[]> {
  const rows = await tx.select().from(briefingDetails).where(eq(briefingDetails.id, id));
  return rows.map(toBriefing);
}

function readComments(tx: Transaction, where: SQL): Promise<BriefingComment[]> {
  const { id, briefingId, authorId, body, createdAt } = comments;
  const authorName = sql<string>`colleague_name(${authorId})`;
  return tx
    .select({ id, briefingId, authorId, authorName, body, createdAt })
    .from(comments)
    .where(where)
    .orderBy(comments.position);
}

export function listBriefings(
  context: CallerContext,
  { departmentId, status, only, cursor, limit }: QueryOf<'listBriefings'>,
): Promise<ReplyOf<'listBriefings'>> {
  const after = readCursor(cursor, boxKey);
  const { openAndUrgent, activeAt, id } = briefingDetails;
  return underRowSecurity(context, async (tx) => {
    if (departmentId) await evaluate(tx, requireMember({ department: departmentId }));
    const rows = await tx
      .select()
      .from(briefingDetails)
      .where(
        and(
          departmentId ? eq(briefingDetails.departmentId, departmentId) : undefined,
          status && eq(briefingDetails.status, status),
          only && eq(briefingDetails.hasUnreadComment, true),
          after && sql`(${openAndUrgent}, ${activeAt}, ${id}) < ${after}`,
        ),
      )
      .orderBy(desc(openAndUrgent), desc(activeAt), desc(id))
      .limit(limit + 1);
    const page = pageOf(rows, limit, (row) => [row.openAndUrgent, row.activeAt, row.id]);
    return { briefings: page.items.map(toBriefing), nextCursor: page.nextCursor };
  });
}

export function createBriefing(
  context: CallerContext,
  { id = randomUUID(), ...content }: BodyOf<'createBriefing'>,
): Promise<Briefing> {
  const sent = { ...content, authorId: context.userId };
  return underRowSecurity(context, async (tx) => {
    const departmentId = await evaluate(
      tx,
      requireMember({
        department: sql`(select department_id from students where id = ${sent.studentId})`,
      }),
    );
    await tx
      .insert(briefings)
      .values({ ...sent, id, departmentId, createdAt: timeOf(context) })
      .onConflictDoNothing();
    return sameAsSent(await readBriefing(tx, id), sent);
  });
}

export function getBriefing(context: CallerContext, id: string): Promise<ReplyOf<'getBriefing'>> {
  return underRowSecurity(context, async (tx) => ({
    ...firstOrRefuse(await readBriefing(tx, id)),
    comments: await readComments(tx, eq(comments.briefingId, id)),
  }));
}

export function addComment(
  context: CallerContext,
  briefingId: string,
  { id = randomUUID(), body }: BodyOf<'addComment'>,
): Promise<BriefingComment> {
  const sent = { briefingId, body, authorId: context.userId };
  return underRowSecurity(context, async (tx) => {
    // Comments must appear in the order of their positions, or one could be passed over as read.
    await evaluate(tx, lockSubject({ subject: briefingId }));
    await tx
      .insert(comments)
      .values({ ...sent, id, createdAt: timeOf(context) })
      .onConflictDoNothing();
    const threadLength = await tx.$count(comments, eq(comments.briefingId, briefingId));
    if (threadLength > LIMITS.commentsPerBriefing) {
      throw new Refusal('limit_reached', {
        message: `A briefing holds at most ${LIMITS.commentsPerBriefing} comments.`,
      });
    }
    return sameAsSent(await readComments(tx, eq(comments.id, id)), sent);
  });
}

async function markRead(tx: Transaction, briefingId: string, userId: string): Promise<void> {
  const readThrough = sql`(
    select coalesce(max(position), 0) from comments where briefing_id = ${briefingId}
  )`;
  await tx
    .insert(briefingReads)
    .values({ briefingId, userId, readThrough })
    .onConflictDoUpdate({
      target: [briefingReads.briefingId, briefingReads.userId],
      set: { readThrough },
    });
  await tx
    .update(notifications)
    .set({ read: true })
    .where(and(eq(notifications.refId, briefingId), eq(notifications.read, false)));
}

export function updateBriefing(
  context: CallerContext,
  id: string,
  { status, read }: BodyOf<'updateBriefing'>,
): Promise<Briefing> {
  return underRowSecurity(context, async (tx) => {
    if (status) {
      firstOrRefuse(
        await tx.update(briefings).set({ status }).where(eq(briefings.id, id)).returning(),
      );
    }
    if (read) await markRead(tx, id, context.userId);
    if (read === false) await tx.delete(briefingReads).where(eq(briefingReads.briefingId, id));
    return firstOrRefuse(await readBriefing(tx, id));
  });
}
