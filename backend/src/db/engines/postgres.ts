import { connectPool, migrated, type PooledDatabase } from './pooled';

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

interface PostgresOptions {
  url: string;
  /** Stops at an older schema, into which an older backup can be loaded. */
  migrations?: number;
}

export function openPostgres({ url, migrations }: PostgresOptions): Promise<PooledDatabase> {
  return migrated(connectPostgres(url), migrations);
}
