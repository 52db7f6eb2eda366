import * as z from 'zod';
import { briefingField, commentField, idField } from '../fields';
import { emptyReply, nextCursor, pageQuery, type Endpoint } from './endpoint';

const priority = z.enum(['normal', 'urgent']);
const status = z.enum(['open', 'closed']);

/** How many people would be notified of what the caller writes. */
const recipients = z.int();

const comment = z.object({
  id: z.string(),
  briefingId: z.string(),
  authorId: z.string(),
  authorName: z.string(),
  body: z.string(),
  createdAt: z.string(),
});
export type BriefingComment = z.infer<typeof comment>;

const briefing = z.object({
  id: z.string(),
  departmentId: z.string(),
  studentId: z.string(),
  studentName: z.string(),
  nameTag: z.string(),
  className: z.string(),
  authorId: z.string(),
  authorName: z.string(),
  priority,
  body: z.string(),
  status,
  createdAt: z.string(),
  lastCommentAt: z.string().nullable(),
  lastCommentBody: z.string().nullable(),
  /** Someone else has written in it since the caller last read it. */
  unread: z.boolean(),
  /** What is unread includes a comment. */
  hasUnreadReply: z.boolean(),
  /** It was sent to the caller, who has yet to open it. */
  neverRead: z.boolean(),
});
export type Briefing = z.infer<typeof briefing>;

const notification = z.object({
  id: z.string(),
  type: z.enum(['reply', 'newBriefing', 'reminder']),
  /** A briefing, or for a reminder a class. */
  refId: z.string(),
  departmentId: z.string(),
  /** The student's name, or for a reminder the class's. Looked up on reading, never stored. */
  subjectName: z.string(),
  /** The student's, and empty for a reminder. */
  nameTag: z.string(),
  /** It is about an urgent briefing that is still open. */
  urgent: z.boolean(),
  /** The week that a reminder is about. */
  weekKey: z.string().nullable(),
  createdAt: z.string(),
  read: z.boolean(),
});
export type AppNotification = z.infer<typeof notification>;

export const briefingEndpoints = {
  listBriefings: {
    method: 'GET',
    path: '/briefings',
    summary: 'The briefings that the caller may see: urgent open ones first, then latest activity',
    query: pageQuery.extend({
      departmentId: idField.optional(),
      studentId: idField.optional(),
      status: status.optional(),
      /** Only briefings with something, or with a comment, that the caller has not read. */
      only: z.enum(['unread', 'unreadReplies']).optional(),
    }),
    reply: z.object({ briefings: z.array(briefing), nextCursor }),
  },
  createBriefing: {
    method: 'POST',
    path: '/briefings',
    summary: 'Brief the ministers; sending the same id again makes no duplicate',
    body: z.object({ id: idField.optional(), studentId: idField, priority, body: briefingField }),
    reply: briefing,
  },
  getBriefing: {
    method: 'GET',
    path: '/briefings/:id',
    summary: 'A briefing with its comments, oldest first',
    reply: briefing.extend({ comments: z.array(comment), recipients }),
  },
  countBriefingRecipients: {
    method: 'GET',
    path: '/departments/:id/briefing-recipients',
    summary: 'How many ministers a briefing from the caller would reach',
    reply: z.object({ recipients }),
  },
  addComment: {
    method: 'POST',
    path: '/briefings/:id/comments',
    summary: 'Comment on a briefing, which reopens it',
    body: z.object({ id: idField.optional(), body: commentField }),
    reply: comment,
  },
  updateBriefing: {
    method: 'PATCH',
    path: '/briefings/:id',
    summary: 'Mark a briefing and its notifications read, or as a minister close or reopen it',
    body: z.object({ status, read: z.boolean() }).partial(),
    reply: briefing,
  },
  listNotifications: {
    method: 'GET',
    path: '/notifications',
    summary:
      "The caller's notifications, newest first, without reminders that have been dealt with",
    query: pageQuery.extend({ departmentId: idField.optional() }),
    reply: z.object({ notifications: z.array(notification), nextCursor }),
  },
  readNotification: {
    method: 'POST',
    path: '/notifications/:id/read',
    summary: 'Mark a notification read',
    reply: emptyReply,
  },
} as const satisfies Record<string, Endpoint>;
