import { connectPool, type PooledDatabase } from './pooled';

/** It leaves the schema as it is. */
export function connectPostgres(url: string): PooledDatabase {
  return connectPool({
    connectionString: url,
    application_name: 'ministry-records',
    max: 10,
    connectionTimeoutMillis: 10_000,
    idleTimeoutMillis: 5 * 60_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  });
}
