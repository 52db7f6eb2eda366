import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { migrated, type PooledDatabase } from '../src/db/engines/pooled';
import { connectPostgres } from '../src/db/engines/postgres';
import { openEmbedded } from './embedded';

export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export async function runSql(url: string | undefined, text: string) {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return (await client.query(text)).rows;
  } finally {
    await client.end();
  }
}

export const scratchPrefix = () => `ministry_test_${process.env.TEST_RUN ?? ''}_`;

/** An empty database, or a copy of another, on the PostgreSQL that TEST_DATABASE_URL names. */
export async function createScratchDatabase(template = 'template1') {
  const name = scratchPrefix() + randomBytes(6).toString('hex');
  await runSql(POSTGRES_URL, `create database ${name} template ${template}`);
  const url = new URL(POSTGRES_URL ?? '');
  url.pathname = name;
  return { name, url: url.href, drop: () => runSql(POSTGRES_URL, `drop database ${name} (force)`) };
}

const embedded = { name: 'embedded', open: () => openEmbedded({}) };

const postgres = {
  name: 'PostgreSQL',
  async open() {
    const { url, drop } = await createScratchDatabase();
    const database = await openPostgres({ url });
    return {
      ...database,
      async close() {
        await database.close();
        await drop();
      },
    };
  },
};

/** Each `open` gives a fresh, migrated database, which `close` throws away. */
export const ENGINES: { name: string; open(): Promise<PooledDatabase> }[] = POSTGRES_URL
  ? [embedded, postgres]
  : [embedded];

export const openPostgres = ({ url, migrations }: { url: string; migrations?: number }) =>
  migrated(connectPostgres(url), migrations);
