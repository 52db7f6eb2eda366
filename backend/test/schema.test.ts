import fs from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { is } from 'drizzle-orm';
import { getViewConfig, PgView } from 'drizzle-orm/pg-core';
import { expect, onTestFinished, test } from 'vitest';
import { rowsOf } from '../src/db/engines/rows';
import * as tables from '../src/db/tables';
import { onEachEngine } from './support/server';

// drizzle-kit's ES module build calls `require`, and so cannot be imported.
const { generateDrizzleJson, generateMigration } = createRequire(import.meta.url)(
  'drizzle-kit/api',
);

const OURS = `(
  select oid from pg_class where relkind = 'r'
  and relnamespace::regnamespace::text not in ('pg_catalog', 'information_schema', 'drizzle')
)`;

const SHAPE = `
  select concat_ws(' ', attrelid::regclass, attname, format_type(atttypid, atttypmod), attnotnull,
    attidentity, attgenerated, pg_get_expr(adbin, adrelid)) as line
  from pg_attribute left join pg_attrdef on (adrelid, adnum) = (attrelid, attnum)
  where attrelid in ${OURS} and attnum > 0 and not attisdropped
  union all select concat_ws(' ', conrelid::regclass, conname, pg_get_constraintdef(oid))
  from pg_constraint where conrelid in ${OURS} and contype <> 'n'
  union all select pg_get_indexdef(indexrelid) from pg_index where indrelid in ${OURS}
  union all select concat_ws(' ', oid::regclass, relrowsecurity) from pg_class where oid in ${OURS}
  union all select concat_ws(' ', enumtypid::regtype, enumlabel) from pg_enum`;

const linesOf = (rows) => rows.map(({ line }) => line).sort();

async function exportsOf(folder: string) {
  const root = path.join(import.meta.dirname, '../src/db', folder);
  const modules = await Promise.all(fs.readdirSync(root).map((file) => import(`${root}/${file}`)));
  return modules.flatMap((module) => Object.values<never>(module));
}

onEachEngine((server) => {
  const query = (text: string) =>
    server.context.db.asOwnerBypassingRowSecurity((tx) => rowsOf(tx, text));

  test('the migrations make the tables that Drizzle describes', async ({ skip }) => {
    const [{ version }] = await query('select version()');
    skip(!version.includes('PGlite'), 'Versions of PostgreSQL word their definitions differently.');
    const described = await PGlite.create();
    onTestFinished(() => described.close());
    const statements = await generateMigration(
      generateDrizzleJson({}),
      generateDrizzleJson(tables),
    );
    await described.exec(statements.join('\n'));
    expect(linesOf(await query(SHAPE))).toEqual(linesOf((await described.query(SHAPE)).rows));
  });

  test('every declared function has those arguments in the database', async () => {
    const declared = (await exportsOf('functions')).map(
      ({ sqlName, signature }) =>
        `${sqlName}(${Object.entries(signature)
          .map((pair) => pair.join(' '))
          .join(', ')})`,
    );
    const defined = await query(`
      select proname || '(' || pg_get_function_identity_arguments(oid) || ')' as line
      from pg_proc where pronamespace = 'public'::regnamespace`);
    expect(declared.length).toBeGreaterThan(10);
    expect(declared.filter((line) => !linesOf(defined).includes(line))).toEqual([]);
  });

  test('every declared view has those columns in the database', async () => {
    const declared = (await exportsOf('views'))
      .filter((view) => is(view, PgView))
      .map(getViewConfig)
      .flatMap(({ name, selectedFields }) =>
        Object.values(selectedFields).map((column) => `${name}.${column.name}`),
      );
    const defined = await query(`
      select table_name || '.' || column_name as line
      from information_schema.columns where table_schema = 'public'`);
    expect(declared.length).toBeGreaterThan(10);
    expect(declared.filter((line) => !linesOf(defined).includes(line))).toEqual([]);
  });
});
