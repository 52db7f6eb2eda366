import { PGlite } from '@electric-sql/pglite';
import { expect, onTestFinished, test } from 'vitest';
import { rowsOf } from '../../src/db/engines/rows';
import { adoptPglite, newPglite } from '../embedded';

const MIGRATIONS_IN_FIRST_RELEASE = 7;

test('upgrading tells apart the namesakes who are already stored', async () => {
  const pglite = await newPglite();
  const old = await adoptPglite(pglite, MIGRATIONS_IN_FIRST_RELEASE);
  await old.asOwnerBypassingRowSecurity((tx) =>
    rowsOf(
      tx,
      `with church as (
        insert into churches (name, timezone, registered_at) values ('c', 'UTC', now()) returning id
      ), department as (
        insert into departments (church_id, name) select id, 'd' from church returning id
      ), class as (
        insert into classes (department_id, name) select id, 'k' from department returning *
      )
      insert into students (department_id, class_id, name, birth_year, created_at)
      select department_id, id, given.name, year, now() - age * interval '1 day' from class, (values
        ('김하은', 2018, 1), ('김 하은', 2200, 2), ('ann lee', null, 3), (e'Ann\\u200bLee', 2018, 4),
        ('박서준', 2018, 5)
      ) given (name, year, age)`,
    ),
  );
  const loadDataDir = await pglite.dumpDataDir('none');
  await old.close();

  const upgraded = await adoptPglite(await PGlite.create({ loadDataDir }));
  onTestFinished(() => upgraded.close());
  const rows = await upgraded.asOwnerBypassingRowSecurity((tx) =>
    rowsOf(tx, 'select name_tag from students order by created_at'),
  );
  expect(rows.map((row) => row.name_tag)).toEqual(['', 'A', 'B', '2200', '2018']);
});
