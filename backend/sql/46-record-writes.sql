-- The requests that write records.

create type stored_write as (
  "studentId" uuid, "classId" uuid, "departmentId" uuid, "tappedBy" uuid, "authorName" text,
  record stored_record
);

create function written_json(r week_records, class_id uuid, author_name text) returns json
language sql stable as $$
  select to_json(
    row(r.student_id, class_id, r.department_id, r.attendance_by, author_name, as_stored(r))::stored_write
  )
$$;

create function store_records(records week_records[]) returns void
language plpgsql as $$
begin
  with stored as (
    insert into week_records select * from unnest(records)
    on conflict (student_id, week_key) do update set
      attendance = excluded.attendance, attendance_at = excluded.attendance_at,
      attendance_by = excluded.attendance_by, attendance_device = excluded.attendance_device,
      bulk_at = excluded.bulk_at, bulk_by = excluded.bulk_by,
      memo = excluded.memo, memo_at = excluded.memo_at, memo_by = excluded.memo_by,
      memo_device = excluded.memo_device, memo_writers = excluded.memo_writers,
      has_replaced_memos = excluded.has_replaced_memos, seen_writes = excluded.seen_writes,
      revision = excluded.revision
    returning department_id, student_id, week_key
  )
  insert into live.changes (audience, topic, student_id, week_key)
  select department_id, 'records', student_id, week_key from stored on conflict do nothing;
end $$;

-- Gives, in each write's place, the record after it or the code of its refusal. `children` are the
-- writes' students.
create function put_records(children uuid[], writes json) returns json
language plpgsql security definer as $$
declare
  remembered_writes constant integer := 100;
  caller constant uuid := caller_id();
  present constant timestamptz := clock_now();
  w record;
  class caller_classes;
  r week_records;
  is_changed boolean := false;
  changed week_records[] := '{}';
  fingerprint bigint;
  author_name text;
  results json[] := '{}';
begin
  -- Other writes, and changes to these students' placements, wait from here.
  perform from students where id = any (children) order by id for no key update;

  -- One record's writes come together, and in their order, so that it is read and stored once.
  for w in
    select given.*, given, holding, stored, stored_name, caller_name, has_written
    from json_populate_recordset(null::record_write, writes) given
    left join lateral (select k from class_holding(student, week) k limit 1) h (holding) on true
    left join lateral (
      select old, (select display_name from users where id = old.memo_by) from week_records old
      where student_id = student and week_key = week limit 1
    ) s (stored, stored_name) on true,
    lateral (select
      (select display_name from users where id = caller),
      (select true from record_writers where (department_id, user_id) = ((holding).department_id, caller))
    ) c (caller_name, has_written)
    order by student, week, number
  loop
    class := w.holding;
    if class.can_edit is not true then
      select * into class from class_when_stamped(w.student, w.week, w.stamp);
    end if;
    if class.id is null then
      results[w.number] := to_json(reason_for_refusal(w.student, w.week));
      continue;
    elsif not has_begun(w.week, class.timezone) then
      results[w.number] := '"future_week"';
      continue;
    end if;
    if w.has_written is null then
      insert into record_writers values (class.department_id, caller) on conflict do nothing;
    end if;

    if r.student_id is distinct from w.student or r.week_key <> w.week then
      if is_changed then changed := changed || r; end if;
      is_changed := false;
      r := w.stored;
      author_name := w.stored_name;
      if r.student_id is null then
        r.student_id := w.student;
        r.week_key := w.week;
        r.department_id := class.department_id;
        r.attendance := 'unrecorded';
        r.memo := '';
        r.has_replaced_memos := false;
        r.seen_writes := '{}';
        r.revision := 0;
      end if;
    end if;

    -- A write that is known by its fingerprint is a replay, and changes nothing.
    fingerprint :=
      hashtextextended(caller || iso(w.sent) || w.attendance, case when w.bulk then 3 else 1 end);
    if w.attendance is not null and fingerprint <> all (r.seen_writes) then
      r := case when w.bulk
        then with_bulk_mark(r, w.attendance, caller, w.stamp, present)
        else with_tap(r, w.attendance, caller, w.device, w.stamp, present)
      end;
      r.seen_writes := fingerprint || r.seen_writes[:remembered_writes - 1];
      is_changed := true;
    end if;
    fingerprint := hashtextextended(caller || iso(w.sent) || w.memo, 2);
    if w.memo is not null and fingerprint <> all (r.seen_writes) then
      r := with_memo(r, w.given, caller, present);
      r.seen_writes := fingerprint || r.seen_writes[:remembered_writes - 1];
      is_changed := true;
    end if;
    if r.memo_by = caller then author_name := w.caller_name; end if;
    results[w.number] := written_json(r, class.id, author_name);
  end loop;

  if is_changed then changed := changed || r; end if;
  perform store_records(changed);
  return to_json(results);
end $$;

create function put_batch(children uuid[], writes json) returns json
language plpgsql security definer as $$
begin
  return json_build_object(
    'results', put_records(children, writes), 'databaseId', (select database_id from live.change_log)
  );
end $$;

create function dismiss_replaced_memo(wanted uuid) returns json
language plpgsql security definer as $$
declare
  hidden memo_texts;
  r week_records;
begin
  perform from students
  where id = (select student_id from memo_texts where id = wanted) for no key update;
  select * into hidden from memo_texts where id = wanted and department_id = any (my_departments());
  if not found then perform refuse('no_access'); end if;
  if not may_take_down(hidden) then perform refuse('read_only'); end if;

  select * into r from week_records where student_id = hidden.student_id and week_key = hidden.week_key;
  if hidden.replaced_by = '{}' then
    update memo_texts set replaced_by = array[caller_id()] where id = wanted;
    r.has_replaced_memos := exists (select from texts_beside(r));
    r.revision := next_revision(r.revision, clock_now());
    perform store_records(array[r]);
  end if;
  return written_json(
    r, coalesce(
      (select id from class_holding(r.student_id, r.week_key)),
      (select class_id from students where id = r.student_id)
    ),
    colleague_name(r.memo_by)
  );
end $$;
