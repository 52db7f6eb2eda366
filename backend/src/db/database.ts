import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

/** Owns nothing and is bound by row-level security. Every connection rests in this role. */
export const RESTRICTED_ROLE = 'ministry_app';

/** The transaction-local setting from which the policies learn who is asking. */
export const CALLER_SETTING = 'app.user_id';

export type Transaction = PgDatabase<PgQueryResultHKT>;

/** One statement that the engine prepares once per connection. */
export interface PreparedCall {
  name: string;
  /** Selects one text value. It sets the caller itself, so that a request is one round trip. */
  text: string;
}

/** The tables as they stood at one moment, however long they take to read. */
export interface Snapshot {
  migrations: number;
  tables: { name: string; pages: number }[];
  /** Selects `value` from the rows on a range of a table's pages. Each row is a text named `json`. */
  select(
    value: string,
    ...part: [table: string, from: number, to: number]
  ): Promise<{ value: string | null }[]>;
}

/** What both engines offer. A promise resolves only after its commit has reached the disk. */
export interface Database {
  /** A transaction in the restricted role, with this user as the caller. */
  asUser<Result>(userId: string, work: (tx: Transaction) => Promise<Result>): Promise<Result>;
  /** A transaction as the tables' owner, for work that comes before or outside any membership. */
  asOwnerBypassingRowSecurity<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result>;
  /** Runs one statement in the restricted role. */
  call(statement: PreparedCall, parameters: unknown[]): Promise<string | null>;
  /** Other work goes on meanwhile. */
  readSnapshot<Result>(read: (snapshot: Snapshot) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

/** The database cannot be reached, or cannot write, for now. */
export class DatabaseUnavailableError extends Error {}
