import * as z from 'zod';
import { ERRORS, type ErrorCode } from '../errors';
import { idField, nameField, recordIdField, tokenField, weekKeyField } from '../fields';
import { LIMITS } from '../limits';

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  /** Needs no access token. */
  open?: true;
  /** Its answer holds a token, code or key, so it is never compressed: its size could give that away. */
  secret?: true;
  /** The largest body, where that is more than `LIMITS.requestBytes`. */
  bodyBytes?: number;

  /** Made from the path. */
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  reply: z.ZodType;
}

export const errorBody = z.object({
  code: z.enum(Object.keys(ERRORS) as ErrorCode[]),
  message: z.string(),
  lockedUntil: z.iso.datetime().optional(),
  /** Why a sign-in has ended, where that is known. */
  reason: z.enum(['passwordChanged', 'accountErased']).optional(),
});

export type ErrorBody = z.infer<typeof errorBody>;

/** What each name in a path stands for. */
export const PATH_FIELDS = { id: idField, weekKey: weekKeyField, recordId: recordIdField };

export const emptyReply = z.object({});

export const pageSize = (usual: number): z.ZodDefault<z.ZodCoercedNumber<number>> =>
  z.coerce.number<number>().int().min(1).max(LIMITS.largestPage).default(usual);

export const pageQuery = z.object({
  cursor: tokenField.optional(),
  limit: pageSize(LIMITS.listPage),
});

export const nextCursor = z.string().nullable();

export const renameOrArchive = z.object({ name: nameField, archived: z.boolean() });

/** Chosen by the caller, so that sending again after a lost reply makes no duplicate. */
export const ownId = { id: idField.optional() };
