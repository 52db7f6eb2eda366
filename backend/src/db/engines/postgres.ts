import type { Database } from '../database';
import { openPooled } from './pooled';

export function openPostgres({ url }: { url: string }): Promise<Database> {
  return openPooled({
    connectionString: url,
    application_name: 'ministry-records',
    max: 10,
    connectionTimeoutMillis: 10_000,
    idleTimeoutMillis: 5 * 60_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  });
}
