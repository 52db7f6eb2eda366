import fs from 'node:fs';
import path from 'node:path';
import { is } from 'drizzle-orm';
import { getTableConfig, getViewConfig, PgTable, PgView } from 'drizzle-orm/pg-core';
import { expect, test } from 'vitest';
import { rowsOf } from '../src/db/engines/rows';
import * as tables from '../src/db/tables';
import * as views from '../src/db/views';
import { onEachEngine } from './support/server';

const linesOf = (rows) => rows.map(({ line }) => line).sort();

onEachEngine((server) => {
  const query = (text: string) =>
    server.context.db.asOwnerBypassingRowSecurity((tx) => rowsOf(tx, text));

  test('the migrations make the columns that Drizzle describes', async () => {
    const declared = Object.values(tables).flatMap((table) =>
      is(table, PgTable)
        ? getTableConfig(table).columns.map((column) =>
            [
              getTableConfig(table).name,
              column.name,
              column.getSQLType().replace(' (', '('),
              column.notNull,
            ].join(' '),
          )
        : [],
    );
    const defined = await query(`
      select concat_ws(' ', relname, attname, format_type(atttypid, atttypmod), attnotnull::text) as line
      from pg_attribute join pg_class on pg_class.oid = attrelid
      where relkind = 'r' and relname in (${[...new Set(declared.map((line) => `'${line.split(' ')[0]}'`))]})
        and relnamespace = 'public'::regnamespace
        and attnum > 0 and not attisdropped`);
    expect(linesOf(defined)).toEqual(expect.arrayContaining(declared));
  });

  // Arguments are passed by name, so the database itself checks those at every call.
  test('every declared function is in the database', async () => {
    const source = fs.readFileSync(
      path.join(import.meta.dirname, '../src/db/functions.ts'),
      'utf8',
    );
    const declared = [...source.matchAll(/^ {2}(\w+)\(/gm)].map(([, name]) => name);
    const defined = await query(`
      select proname::text as line
      from pg_proc where pronamespace = 'public'::regnamespace`);
    expect(declared.length).toBeGreaterThan(10);
    expect(declared.filter((line) => !linesOf(defined).includes(line))).toEqual([]);
  });

  test('every declared view has those columns in the database', async () => {
    const declared = Object.values(views)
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
