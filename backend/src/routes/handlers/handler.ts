import type { EndpointName, endpoints, ParsedRequestOf, ReplyOf } from '@ministry-records/core';
import type { Context } from '../../context';
import type { CallerContext } from '../../services/caller';
import type { JsonPieces } from '../downloads';

/** Only an endpoint that requires sign-in is handed a caller. */
type Handler<Name extends EndpointName> = (
  context: (typeof endpoints)[Name] extends { open: true } ? Context : CallerContext,
  request: ParsedRequestOf<Name>,
) => Promise<ReplyOf<Name> | JsonPieces>;

/** One handler for each endpoint in a table of them. */
export type Handlers<Table> = { [Name in keyof Table & EndpointName]: Handler<Name> };

export const empty = (): Record<string, never> => ({});
