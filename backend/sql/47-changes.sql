-- The log by which open screens keep up. A cursor lists the transactions that had not committed
-- when it was given, so a change that commits late is never passed over.
-- No backup holds the schema `live`, so a restored database has a new id and an empty log. A change's
-- audience is a department or one user. It may name one record, or one class's roster.

create function note_change(audiences uuid[], topics text[]) returns void language plpgsql as $$
begin
  insert into live.changes (audience, topic)
  select audience, topic from unnest(audiences) audience, unnest(topics) topic
  on conflict do nothing;
end $$;

-- The trigger's arguments are the column that holds the audience, and then the topics.
create function note_row_change() returns trigger language plpgsql security definer as $$
begin
  perform note_change(array[(to_jsonb(coalesce(new, old)) ->> tg_argv[0])::uuid], tg_argv[1:]);
  return null;
end $$;

do $$
declare
  noted record;
begin
  for noted in values
    ('departments', 'id', 'members'', ''rosters'),
    ('department_pins', 'department_id', 'members'),
    ('memberships', 'department_id', 'members'),
    ('memberships', 'user_id', 'members'),
    ('classes', 'department_id', 'members'', ''rosters'),
    ('class_staff', 'department_id', 'members'),
    ('notifications', 'user_id', 'briefings'),
    ('unread_briefings', 'user_id', 'briefings')
  loop
    execute format(
      'create trigger %I after insert or update or delete on %I
        for each row execute function note_row_change(%L, ''%s'')',
      'note_change_for_' || noted.column2, noted.column1, noted.column2, noted.column3
    );
  end loop;
end $$;

-- Names the classes, so that phones need not read the whole department's rosters again.
create function note_class_change() returns trigger language plpgsql security definer as $$
declare
  touched uuid[] := array[old.class_id, new.class_id];
begin
  -- Her name also stands on the rosters of her earlier classes.
  if tg_table_name = 'students' then
    touched := touched || array(select class_id from placements where student_id = old.id);
  end if;
  insert into live.changes (audience, topic, class_id)
  select coalesce(new.department_id, old.department_id), 'rosters', class
  from unnest(array_remove(touched, null)) class on conflict do nothing;
  return null;
end $$;

create trigger note_class_change after insert or update or delete on students
  for each row execute function note_class_change();

create trigger note_class_change after insert or update or delete on placements
  for each row execute function note_class_change();

create trigger note_class_change after insert or update or delete on class_staff
  for each row execute function note_class_change();

-- Only its parties learn that a briefing has changed. A department's details count the open ones.
create function note_briefing_change() returns trigger language plpgsql security definer as $$
declare
  briefing briefings := coalesce(new, old);
begin
  perform note_change(briefing.author_id || array(
    select user_id from memberships
    where department_id = briefing.department_id and role = 'minister' and status = 'active'
  ), case when new.status = old.status then '{briefings}' else '{briefings, members}' end::text[]);
  return null;
end $$;

create trigger note_change after insert or update or delete on briefings
  for each row execute function note_briefing_change();

create function note_account_change() returns trigger language plpgsql security definer as $$
begin
  perform note_change(array[new.id], '{members}');
  if new.display_name <> old.display_name then
    perform note_change(
      array(select department_id from memberships where user_id = new.id),
      '{records, rosters, members, briefings}'
    );
  end if;
  return null;
end $$;

create trigger note_change after update on users
  for each row execute function note_account_change();

create function note_church_change() returns trigger language plpgsql security definer as $$
begin
  perform note_change(array(select id from departments where church_id = new.id), '{members}');
  return null;
end $$;

create trigger note_change after update of name, timezone, active on churches
  for each row execute function note_church_change();

-- In order. The last stands for all later ones too, so a long list can be cut short.
create function unfinished_transactions() returns bigint[] language plpgsql stable as $$
declare
  moment constant pg_snapshot := pg_current_snapshot();
begin
  return (array(select pg_snapshot_xip(moment)) || pg_snapshot_xmax(moment))[:50]::text;
end $$;

-- Transaction numbers can repeat after a crash, so a cursor holds for one run of one database.
-- Recovering from the crash of one process keeps the start time, but resets the statistics.
create view change_log_now as
  select database_id, pruned_below, unfinished_transactions() as position, left(md5(concat(
    database_id, iso(pg_postmaster_start_time()), iso(pg_stat_get_bgwriter_stat_reset_time())
  )), 12) as run
  from live.change_log;

create function changes_for(person uuid, since bigint[]) returns setof live.changes
language sql stable as $$
  select c.* from live.changes c
  where c.transaction_id >= since[1]
    and (c.transaction_id = any (since) or c.transaction_id > all (since)) and c.audience = any (
    person || array(select department_id from memberships where user_id = person and status = 'active')
  )
$$;

-- Says for many callers at once which of them have nothing to hear. It tells nothing else.
create function find_unchanged(asks json) returns json
language plpgsql stable security definer as $$
begin
  return (
    select json_build_object(
      'run', log.run, 'position', log.position, 'databaseId', log.database_id,
      'unchanged', array(
        select coalesce(
          ask.run = log.run and ask.since[1] >= log.pruned_below
            and ask.version = (select password_version from users where id = ask.person)
            and (select true from changes_for(ask.person, ask.since) limit 1) is null,
          false
        )
        from json_to_recordset(asks) as ask (person uuid, version integer, run text, since bigint[])
      )
    )
    from change_log_now log
  );
end $$;

-- Bypasses row security to read the log, so it checks each record's department itself.
create function get_changes(cursor_run text, cursor_position text, most integer) returns json
language plpgsql stable security definer as $$
declare
  log change_log_now;
  since constant bigint[] := cursor_position;
  open_departments constant uuid[] := my_departments();
  is_followed boolean;
  stale text[];
  class_ids uuid[];
  changed live.changes[];
begin
  select * into log from change_log_now;
  is_followed := cursor_run = log.run and since[1] >= log.pruned_below;
  if is_followed then
    select
      coalesce(array_agg(topic) filter (where student_id is null), '{}'),
      array_agg(class_id) filter (where topic = 'rosters'),
      array_agg((audience, 0, topic, student_id, week_key, class_id)::live.changes)
        filter (where student_id is not null and audience = any (open_departments))
    into stale, class_ids, changed
    from (
      select distinct audience, topic, student_id, week_key, class_id from changes_for(caller_id(), since)
    ) c;
  end if;
  if cardinality(changed) > most then
    stale := stale || '{records}';
    changed := null;
  end if;

  return json_build_object(
    'run', log.run, 'position', log.position, 'databaseId', log.database_id,
    'stale', stale, 'classIds', class_ids,
    'records', array(
      select (
        select written_json(r, null, (select display_name from users where id = r.memo_by))
        from week_records r where r.student_id = c.student_id and r.week_key = c.week_key
      )
      from unnest(changed) c
    ),
    'erasedStudentIds', array(
      select id from erased_students
      where (not is_followed or 'rosters' = any (stale)) and department_id = any (open_departments)
    )
  );
end $$;

-- Drops what was already in the log at the last pruning. Of servers that ask together, one prunes.
create function prune_changes(present timestamptz) returns void language sql as $$
  update live.change_log
  set pruned_below = next_prune_below, next_prune_below = (unfinished_transactions())[1], pruned_at = present
  where pruned_at is null or abs(extract(epoch from present - pruned_at)) > 30 * 60;
  delete from live.changes where transaction_id < (select pruned_below from live.change_log);
  delete from past_placements where not ended_lately('-infinity', ended_at);
$$;
