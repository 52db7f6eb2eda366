import { POSTGRES_URL, runSql, scratchPrefix } from './engines';

/** Workers keep their databases to the end, so the run drops them. */
export default function setUp() {
  process.env.TEST_RUN = crypto.randomUUID().slice(0, 8);
  return async () => {
    if (!POSTGRES_URL) return;
    const left = `select datname from pg_database where starts_with(datname, '${scratchPrefix()}')`;
    for (const { datname } of await runSql(POSTGRES_URL, left))
      await runSql(POSTGRES_URL, `drop database ${datname} (force)`);
  };
}
