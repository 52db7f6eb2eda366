import { randomUUID } from 'node:crypto';
import { LIMITS, type Briefing, type BriefingComment, type ReplyOf } from '@ministry-records/core';
import { and, between, eq, ne, sql, type SQL } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { lockSubject, requireMember } from '../db/functions/access';
import { countRecipients } from '../db/functions/briefings';
import { briefings, comments, notifications, unreadBriefings } from '../db/tables';
import { briefingDetails } from '../db/views/briefings';
import { toBriefing } from './briefing-box';
import { underRowSecurity, evaluate, type CallerContext } from './caller';
import { firstOrRefuse, Refusal } from './refusal';
import { sameAsSent, type BodyOf } from './requests';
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
  await evaluate(tx, lockSubject({ subject: `sent by ${context.userId}` }));
  // The end allows for a request that began after this one, and leaves out a clock that once ran ahead.
  const lastDay = between(table.createdAt, timeOf(context, -DAY), timeOf(context, DAY));
  if ((await tx.$count(table, and(eq(table.authorId, context.userId), lastDay))) > limit) {
    throw new Refusal('limit_reached', {
      message: `One person sends at most ${limit} of these in 24 hours.`,
    });
  }
}

export async function countBriefingRecipients(
  context: CallerContext,
  department: string,
): Promise<ReplyOf<'countBriefingRecipients'>> {
  const count = countRecipients({ department, author: context.userId });
  return { recipients: await underRowSecurity(context, (tx) => evaluate(tx, count)) };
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
    await holdToDailyLimit(tx, context, briefings, LIMITS.briefingsPerDay);
    return sameAsSent(await readBriefing(tx, id), sent);
  });
}

export function getBriefing(context: CallerContext, id: string): Promise<ReplyOf<'getBriefing'>> {
  return underRowSecurity(context, async (tx) => {
    const briefing = firstOrRefuse(await readBriefing(tx, id));
    const { departmentId: department, authorId: author } = briefing;
    return {
      ...briefing,
      comments: await readComments(tx, eq(comments.briefingId, id)),
      recipients: await evaluate(tx, countRecipients({ department, author })),
    };
  });
}

export function addComment(
  context: CallerContext,
  briefingId: string,
  { id = randomUUID(), body }: BodyOf<'addComment'>,
): Promise<BriefingComment> {
  const sent = { briefingId, body, authorId: context.userId };
  return underRowSecurity(context, async (tx) => {
    // One at a time, so that the count below is exact.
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
    await holdToDailyLimit(tx, context, comments, LIMITS.commentsPerDay);
    return sameAsSent(await readComments(tx, eq(comments.id, id)), sent);
  });
}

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
    if (read) await markRead(tx, id);
    if (read === false) await markUnread(tx, id, context.userId);
    return firstOrRefuse(await readBriefing(tx, id));
  });
}
