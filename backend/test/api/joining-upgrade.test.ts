import fs from 'node:fs';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { newPglite } from '../embedded';

const folder = path.join(import.meta.dirname, '../../migrations');
const script = (name: string) => fs.readFileSync(path.join(folder, name), 'utf8');
const id = (label: string) => `md5('${label}')::uuid`;

test("an upgrade tells those already shut out, and knows whose request used today's PIN", async () => {
  const db = await newPglite();
  onTestFinished(() => db.close());
  await db.exec(script('0000_tables.sql'));
  await db.exec(`
    insert into churches (id, name, timezone, active, registered_at) values
      (${id('on')}, 'on', 'UTC', true, '2026-01-01'), (${id('off')}, 'off', 'UTC', false, '2026-01-01');
    insert into departments (id, church_id, name, archived) values
      (${id('open')}, ${id('on')}, 'open', false), (${id('archived')}, ${id('on')}, 'archived', true),
      (${id('dark')}, ${id('off')}, 'dark', false);
    insert into department_pins (department_id, issue_id, salt, hash, issued_at, wrong_pin_count_at_issue)
      values (${id('open')}, ${id('pin')}, '', '', '2026-06-01', 0);
    create temporary table people (name, department, role, status, joined_at) as values
      ('asked before', 'open', 'teacher', 'pending', '2026-05-01'),
      ('asked since', 'open', 'teacher', 'pending', '2026-07-01'),
      ('in archived', 'archived', 'teacher', 'active', '2026-02-01'),
      ('left archived', 'archived', 'teacher', 'ended', '2026-02-01'),
      ('ministers archived', 'archived', 'minister', 'active', '2026-01-01'),
      ('ministers dark', 'dark', 'minister', 'active', '2026-01-01');
    insert into users (id, email, password_hash, display_name, created_at)
      select md5(name)::uuid, name, '', name, now() from people;
    insert into memberships (user_id, department_id, role, status, joined_at)
      select md5(name)::uuid, md5(department)::uuid, role::member_role, status::member_status,
        joined_at::timestamptz
      from people`);

  await db.exec(script('0008_joining.sql'));
  const { rows } = await db.query(
    `select display_name, notice, pin_issue_id is not null, joins_seen_through::date::text
     from memberships join users u on u.id = user_id order by 1`,
    [],
    { rowMode: 'array' },
  );
  expect(rows).toEqual([
    ['asked before', null, false, null],
    ['asked since', null, true, null],
    ['in archived', 'departmentArchived', false, null],
    ['left archived', null, false, null],
    ['ministers archived', null, false, '2026-02-01'],
    ['ministers dark', 'churchInactive', false, '2026-01-01'],
  ]);
});
