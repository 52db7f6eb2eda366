import type { Database } from '../database';
import { openPooled } from './pooled';

interface PostgresOptions {
  url: string;
  /** Stops at an older schema, into which an older backup can be loaded. */
  migrations?: number;
}

export function openPostgres({ url, migrations }: PostgresOptions): Promise<Database> {
  return openPooled(
    {
      connectionString: url,
      application_name: 'ministry-records',
      max: 10,
      connectionTimeoutMillis: 10_000,
      idleTimeoutMillis: 5 * 60_000,
      keepAlive: true,
      keepAliveInitialDelayMillis: 10_000,
    },
    migrations,
  );
}
