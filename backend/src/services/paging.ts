import { byName, type Named } from '@ministry-records/core';
import * as z from 'zod';
import { badInput } from './refusal';

export interface PageQuery {
  cursor?: string;
  limit: number;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** A time in a cursor, kept to the years that the database accepts. */
export const cursorTime = z.iso.datetime({ precision: 3 }).regex(/^[12]/);

/** A cursor is the sort key of the last item given, so that new rows never shift a page. */
export function readCursor<Key>(
  cursor: string | undefined,
  shape: z.ZodType<Key>,
): Key | undefined {
  if (!cursor) return undefined;
  try {
    return shape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw badInput('cursor: must come from the previous page');
  }
}

/** Takes the rows after the cursor, with at least one more than the limit if there are more. */
export function pageOf<Item>(
  rows: Item[],
  limit: number,
  keyOf: (item: Item) => unknown,
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: last ? Buffer.from(JSON.stringify(keyOf(last))).toString('base64url') : null,
  };
}

const nameKey = z.object({ group: z.number(), id: z.string(), name: z.string() });
type NameKey = Named & { group: number };

/** Sorted here, because the two engines share no Korean collation. */
export function pageByName<Item>(
  all: Item[],
  { cursor, limit }: PageQuery,
  keyOf: (item: Item) => NameKey,
): Page<Item> {
  const compare = (a: NameKey, b: NameKey): number => a.group - b.group || byName(a, b);
  const after = readCursor(cursor, nameKey);
  const rest = all.filter((item) => !after || compare(after, keyOf(item)) < 0);
  return pageOf(
    rest.sort((a, b) => compare(keyOf(a), keyOf(b))),
    limit,
    keyOf,
  );
}
