import {
  endpoints,
  type EndpointName,
  type ParsedRequestOf,
  type ReplyOf,
} from '@ministry-records/core';
import type { Context } from '../context';
import type { CallerContext } from './caller';
import { firstOrRefuse } from './refusal';

type PartOf<Name extends EndpointName, Part extends string> =
  ParsedRequestOf<Name> extends Record<Part, infer Parsed> ? Parsed : never;

export type BodyOf<Name extends EndpointName> = PartOf<Name, 'body'>;
export type QueryOf<Name extends EndpointName> = PartOf<Name, 'query'>;

/** A long list in an answer may be read only as fast as it is downloaded. */
export type Streamed<Reply> = { [Key in keyof Reply]: Reply[Key] | InPieces<Reply[Key]> };
type InPieces<List> = List extends (infer Item)[] ? AsyncIterable<Streamed<Item>> : never;

/** Answers one endpoint. Only one that requires sign-in is handed a caller. */
export type Service<Name extends EndpointName, Reply = ReplyOf<Name>> = (
  context: (typeof endpoints)[Name] extends { open: true } ? Context : CallerContext,
  request: ParsedRequestOf<Name>,
) => [Reply] extends [Record<string, never>] ? Promise<void> : Promise<Reply>;

/** An UPDATE must set something, while a PATCH may be empty. */
export function hasChanges(changes: object): boolean {
  return Object.values(changes).some((value) => value !== undefined);
}

/**
 * The row under an id that the client chose. It is either new or from an earlier try of the same
 * request; if it says anything else, answering with it would pass for saving what was sent.
 */
export function sameAsSent<Row>(rows: Row[], sent: Partial<NoInfer<Row>>): Row {
  const fields = Object.keys(sent) as (keyof Row)[];
  return firstOrRefuse(
    rows.filter((row) => fields.every((field) => row[field] === sent[field])),
    'id_taken',
  );
}
