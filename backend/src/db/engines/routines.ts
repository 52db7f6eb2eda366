import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import type pg from 'pg';
import { ROUTINES_FOLDER } from '../../paths';
import { RESTRICTED_ROLE } from '../database';

// Routines are the functions, views, types, triggers, policies and grants in backend/sql. They hold no
// data, so they are dropped and made again whenever their files or the tables change.

const DROP_ROUTINES = `
  do $$ declare command text; begin
    for command in
      select format('drop policy if exists %I on %s', polname, polrelid::regclass) from pg_policy
      where polrelid in (select oid from pg_class where relnamespace = 'public'::regnamespace)
      union all
      select format('drop %s if exists %s cascade',
        case relkind when 'v' then 'view' else 'type' end, oid::regclass) from pg_class
      where relkind in ('v', 'c') and relnamespace = 'public'::regnamespace and oid not in (
        select objid from pg_depend where deptype = 'e' and classid = 'pg_class'::regclass)
    loop execute command; end loop;
    for command in
      select format('drop function if exists %s cascade', oid::regprocedure) from pg_proc
      where pronamespace = 'public'::regnamespace and oid not in (
        select objid from pg_depend where deptype = 'e' and classid = 'pg_proc'::regclass)
    loop execute command; end loop;
  end $$;
  revoke all on all tables in schema public from ${RESTRICTED_ROLE}`;

function readRoutines(): { files: string[]; digest: string } {
  const files = fs
    .readdirSync(ROUTINES_FOLDER)
    .filter((name) => name.endsWith('.sql'))
    .sort()
    .map((name) => fs.readFileSync(path.join(ROUTINES_FOLDER, name), 'utf8'));
  return { files, digest: createHash('sha256').update(files.join('')).digest('hex') };
}

export async function routinesAreCurrent(client: pg.ClientBase): Promise<boolean> {
  const { rows } = await client.query<{ digest: string | null }>(
    "select obj_description('drizzle'::regnamespace, 'pg_namespace') as digest",
  );
  return rows[0]?.digest === readRoutines().digest;
}

export async function dropRoutines(client: pg.ClientBase): Promise<void> {
  await client.query(DROP_ROUTINES);
}

export async function createRoutines(client: pg.ClientBase): Promise<void> {
  const { files, digest } = readRoutines();
  for (const file of files) await client.query(file);
  // A comment, unlike a row, is in no backup, so a restored database gets its routines afresh.
  await client.query(`comment on schema drizzle is '${digest}'`);
}
