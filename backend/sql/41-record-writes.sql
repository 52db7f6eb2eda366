-- Writing records: who may, which write wins, and what is kept of the one that loses.

-- The class that held the student in that week, if the caller may record there. Otherwise refuses.
create function require_recorder(
  student uuid, week date, out class_id uuid, out department_id uuid
) language plpgsql stable security definer set search_path = public, pg_temp as $$
declare
  zone text;
  can_edit boolean;
begin
  select k.id, k.department_id, k.timezone, k.can_edit into class_id, department_id, zone, can_edit
  from caller_classes k
  where k.id = (
    select p.class_id from placements p
    where p.student_id = student and week between p.first_week and p.last_week
  );
  if not found then
    perform require_member((select s.department_id from students s where s.id = student));
    perform refuse('not_on_roster');
  end if;
  if not can_edit then perform refuse('read_only'); end if;
  if week > current_week(zone) then perform refuse('future_week'); end if;
end $$;

do $$
declare
  written text;
  recorder text := 'department_id = (require_recorder(student_id, week_key)).department_id';
begin
  foreach written in array array['week_records', 'replaced_memos'] loop
    execute format('create policy recorders_add on %I for insert with check (%s)', written, recorder);
    execute format(
      'create policy recorders_change on %I for update using (%s) with check (%s)',
      written, 'department_id = any ((select my_departments())::uuid[])', recorder
    );
  end loop;
end $$;

-- The stamp that a write leaves on a field, or null if it loses. A stamp in the future counts as
-- now and wins, and a tie goes to the greater writer. A field's stamp always moves forward, so one
-- stamp never names two different memos.
create function winning_stamp(
  sent timestamptz, writer text, stored timestamptz, stored_writer text
) returns timestamptz language sql stable as $$
  select case
    when stored is null or sent > clock_now() or sent > stored
      or (sent = stored and writer >= stored_writer collate "C")
    then greatest(least(sent, clock_now()), stored + interval '1 millisecond')
  end
$$;

-- Tied to the clock, so that it still grows after a restore from backup.
create function next_revision(previous bigint) returns bigint language sql stable as $$
  select greatest((extract(epoch from clock_now()) * 1000)::bigint, previous + 1)
$$;

create function written_json(r week_records, class_id uuid) returns json language sql stable as $$
  select json_build_object(
    'state', record_json(r), 'studentId', r.student_id, 'classId', class_id,
    'departmentId', r.department_id, 'updatedAt', iso(greatest(r.attendance_at, r.memo_at)),
    'updatedBy', case
      when r.memo_at is null or r.attendance_at > r.memo_at then r.attendance_by else r.memo_by
    end
  )
$$;

-- A null attendance or memo is a field that this write leaves alone.
create function put_record(
  student uuid, week date, device text,
  new_attendance attendance, new_memo text, sent timestamptz, seen_memo_at timestamptz
) returns json language plpgsql as $$
declare
  remembered_writes constant integer := 100;
  place record := require_recorder(student, week);
  writer text := caller_id() || device;
  signature text := caller_id() || iso(sent);
  attendance_print bigint := hashtextextended(signature || new_attendance, 1);
  memo_print bigint := hashtextextended(signature || new_memo, 2);
  stored week_records;
  r week_records;
  stamp timestamptz;
  lost replaced_memos;
  changed boolean := false;
begin
  perform lock_subject(student::text);
  select * into stored from week_records where student_id = student and week_key = week;
  r := stored;
  if not found then
    r.student_id := student;
    r.week_key := week;
    r.department_id := place.department_id;
    r.attendance := 'unrecorded';
    r.memo := '';
    r.has_replaced_memos := false;
    r.seen_writes := '{}';
  end if;

  if new_attendance is not null and attendance_print <> all (r.seen_writes) then
    r.seen_writes := attendance_print || r.seen_writes;
    stamp := winning_stamp(sent, writer, r.attendance_at, r.attendance_by || r.attendance_device);
    if stamp is not null then
      r.attendance := new_attendance;
      r.attendance_at := stamp;
      r.attendance_by := caller_id();
      r.attendance_device := device;
      changed := true;
    end if;
  end if;

  if new_memo is not null and memo_print <> all (r.seen_writes) then
    r.seen_writes := memo_print || r.seen_writes;
    stamp := winning_stamp(sent, writer, r.memo_at, r.memo_by || r.memo_device);
    if stamp is null then
      lost.memo := new_memo;
      lost.author_id := caller_id();
      lost.written_at := sent;
    else
      if seen_memo_at is distinct from r.memo_at then
        lost.memo := r.memo;
        lost.author_id := r.memo_by;
        lost.written_at := r.memo_at;
      end if;
      r.memo := new_memo;
      r.memo_at := stamp;
      r.memo_by := caller_id();
      r.memo_device := device;
      changed := true;
    end if;

    -- A phone knew its own memo when it wrote over it, but not one that reaches us only now.
    if (stamp is null or writer <> (stored.memo_by || stored.memo_device))
      and lost.memo not in ('', r.memo)
    then
      insert into replaced_memos (student_id, week_key, department_id, memo, author_id, written_at)
      select student, week, r.department_id, lost.memo, lost.author_id, lost.written_at
      where not exists (
        select from replaced_memos
        where student_id = student and week_key = week and memo = lost.memo
      );
      changed := changed or found;
      r.has_replaced_memos := true;
    end if;
  end if;

  if changed then r.revision := next_revision(r.revision); end if;
  if stored.student_id is null then
    insert into week_records values (r.*);
  elsif r.seen_writes <> stored.seen_writes then
    update week_records set
      attendance = r.attendance, attendance_at = r.attendance_at,
      attendance_by = r.attendance_by, attendance_device = r.attendance_device,
      memo = r.memo, memo_at = r.memo_at, memo_by = r.memo_by, memo_device = r.memo_device,
      has_replaced_memos = r.has_replaced_memos, revision = r.revision,
      seen_writes = r.seen_writes[:remembered_writes]
    where student_id = student and week_key = week;
    -- The caller was removed after the first check, and must not be told that this was saved.
    if not found then perform refuse('no_access'); end if;
  end if;
  return written_json(r, place.class_id);
end $$;

create function dismiss_replaced_memo(wanted uuid) returns json language plpgsql as $$
declare
  dismissed replaced_memos;
  place record;
begin
  select * into dismissed from replaced_memos where id = wanted;
  if not found then perform refuse('no_access'); end if;
  place := require_recorder(dismissed.student_id, dismissed.week_key);
  perform lock_subject(dismissed.student_id::text);

  update replaced_memos set memo = null where id = wanted and memo is not null;
  if found then
    update week_records set
      revision = next_revision(revision),
      has_replaced_memos = cardinality(replaced_memos_json(student_id, week_key)) > 0
    where student_id = dismissed.student_id and week_key = dismissed.week_key;
  end if;
  return (
    select written_json(r, place.class_id) from week_records r
    where r.student_id = dismissed.student_id and r.week_key = dismissed.week_key
  );
end $$;

grant insert on week_records, replaced_memos to ministry_app;
grant update (
  attendance, attendance_at, attendance_by, attendance_device, memo, memo_at, memo_by, memo_device,
  has_replaced_memos, seen_writes, revision
) on week_records to ministry_app;
grant update (memo) on replaced_memos to ministry_app;
