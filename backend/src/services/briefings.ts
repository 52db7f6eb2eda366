import { randomUUID } from 'node:crypto';
import { LIMITS, type Briefing, type BriefingComment } from '@ministry-records/core';
import { and, between, eq, ne, sql, type SQL } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { briefings, comments, notifications, unreadBriefings } from '../db/tables';
import { briefingDetails } from '../db/views';
import { toBriefing } from './briefing-box';
import { evaluate, underRowSecurity, type CallerContext } from './caller';
import { firstOrRefuse, holdToLimit } from './refusal';
import { sameAsSent, type Service } from './requests';
import { DAY, timeOf } from './time';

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

/** Runs after the insert, so that a retry of one that is already stored is never refused. */
async function holdToDailyLimit(
  tx: Transaction,
  context: CallerContext,
  table: typeof briefings | typeof comments,
  limit: number,
): Promise<void> {
  await evaluate(tx, 'lock_subject', { subject: `sent by ${context.userId}` });
  // The end allows for a request that began after this one, and leaves out a clock that once ran ahead.
  const lastDay = between(table.createdAt, timeOf(context, -DAY), timeOf(context, DAY));
  const sent = await tx.$count(table, and(eq(table.authorId, context.userId), lastDay));
  holdToLimit(sent, limit, 'of these from one person in 24 hours');
}

export const countBriefingRecipients: Service<'countBriefingRecipients'> = (context, { params }) =>
  underRowSecurity(context, async (tx) => {
    const party = { department: params.id, author: context.userId };
    return { recipients: await evaluate(tx, 'count_recipients', party) };
  });

export const createBriefing: Service<'createBriefing'> = (context, { body }) => {
  const { id = randomUUID(), ...content } = body;
  const sent = { ...content, authorId: context.userId };
  return underRowSecurity(context, async (tx) => {
    const departmentId = await evaluate(tx, 'require_member', {
      department: sql`(select department_id from students where id = ${sent.studentId})`,
    });
    await tx
      .insert(briefings)
      .values({ ...sent, id, departmentId, createdAt: timeOf(context) })
      .onConflictDoNothing();
    await holdToDailyLimit(tx, context, briefings, LIMITS.briefingsPerDay);
    return sameAsSent(await readBriefing(tx, id), sent);
  });
};

export const getBriefing: Service<'getBriefing'> = (context, { params: { id } }) =>
  underRowSecurity(context, async (tx) => {
    const briefing = firstOrRefuse(await readBriefing(tx, id));
    const { departmentId: department, authorId: author } = briefing;
    return {
      ...briefing,
      comments: await readComments(tx, eq(comments.briefingId, id)),
      recipients: await evaluate(tx, 'count_recipients', { department, author }),
    };
  });

export const addComment: Service<'addComment'> = (context, { params, body }) => {
  const [briefingId, id = randomUUID()] = [params.id, body.id];
  const sent = { briefingId, body: body.body, authorId: context.userId };
  return underRowSecurity(context, async (tx) => {
    // One at a time, so that the count below is exact.
    await evaluate(tx, 'lock_subject', { subject: briefingId });
    await tx
      .insert(comments)
      .values({ ...sent, id, createdAt: timeOf(context) })
      .onConflictDoNothing();
    const threadLength = await tx.$count(comments, eq(comments.briefingId, briefingId));
    holdToLimit(threadLength, LIMITS.commentsPerBriefing, 'comments on a briefing');
    await holdToDailyLimit(tx, context, comments, LIMITS.commentsPerDay);
    return sameAsSent(await readComments(tx, eq(comments.id, id)), sent);
  });
};

async function markRead(tx: Transaction, id: string): Promise<void> {
  await tx.delete(unreadBriefings).where(eq(unreadBriefings.briefingId, id));
  await tx
    .update(notifications)
    .set({ read: true })
    .where(and(eq(notifications.briefingId, id), eq(notifications.read, false)));
}

async function markUnread(tx: Transaction, briefingId: string, userId: string): Promise<void> {
  const { authorId, departmentId, openAndUrgent, activeAt } = firstOrRefuse(
    await tx.select().from(briefings).where(eq(briefings.id, briefingId)),
  );
  const byOthers = and(eq(comments.briefingId, briefingId), ne(comments.authorId, userId));
  const hasReply = (await tx.$count(comments, byOthers)) > 0;
  if (authorId === userId && !hasReply) return;
  await tx
    .insert(unreadBriefings)
    .values({ briefingId, userId, departmentId, hasReply, openAndUrgent, activeAt })
    .onConflictDoNothing();
}

export const updateBriefing: Service<'updateBriefing'> = (context, { params: { id }, body }) =>
  underRowSecurity(context, async (tx) => {
    if (body.status) {
      firstOrRefuse(
        await tx
          .update(briefings)
          .set({ status: body.status })
          .where(eq(briefings.id, id))
          .returning(),
      );
    }
    if (body.read) await markRead(tx, id);
    if (body.read === false) await markUnread(tx, id, context.userId);
    return firstOrRefuse(await readBriefing(tx, id));
  });
