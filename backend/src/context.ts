import type { Database } from './db/database';

/** Milliseconds since 1970. The only source of time for services and for SQL. */
export type Clock = () => number;

/** What every service is handed. */
export interface Context {
  db: Database;
  clock: Clock;
  secret: string;
  /** The operator has published a phone app for this server. */
  hasPhoneApp?: true;
}
