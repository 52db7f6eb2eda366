-- Which edit of a field wins.
-- Attendance and memo each keep their own stamp and writer. `attendance_*` are about the latest tap,
-- even while a bulk mark gives the attendance. `has_replaced_memos` spares a roster a look-up.

-- The stamp that a write leaves on a field, or null if it loses. A stamp in the future counts as
-- now and wins, as does any over one left by a server whose clock ran ahead. A tie goes to the
-- greater writer. A field's stamp always moves forward, so one stamp never names two memos.
create function winning_stamp(
  sent timestamptz, writer text, stored timestamptz, stored_writer text, present timestamptz
) returns timestamptz language sql stable as $$
  select case
    when stored is null or sent > present or sent > stored or is_far_ahead(stored)
      or (sent = stored and writer >= stored_writer collate "C")
    then greatest(least(sent, present), stored + interval '1 millisecond')
  end
$$;

-- Tied to the clock, so that it still grows after a restore from backup.
create function next_revision(previous bigint, present timestamptz) returns bigint
language sql stable as $$
  select greatest((date_part('epoch', present) * 1000)::bigint, previous + 1)
$$;

-- These with_ functions give the record after one field's write, with a new revision if it shows.

-- Any tap beats a bulk mark, but one back to unrecorded beats only an earlier bulk mark.
create function with_tap(
  r week_records, mark attendance, caller uuid, device text, sent timestamptz, present timestamptz
) returns week_records language plpgsql as $$
declare
  stamp timestamptz :=
    winning_stamp(sent, caller || device, r.attendance_at, r.attendance_by || r.attendance_device, present);
begin
  if stamp is null then return r; end if;
  r.attendance_at := stamp;
  r.attendance_by := caller;
  r.attendance_device := device;
  if mark = 'unrecorded' and sent < r.bulk_at then return r; end if;
  r.attendance := mark;
  r.bulk_at := null;
  r.bulk_by := null;
  r.revision := next_revision(r.revision, present);
  return r;
end $$;

create function with_bulk_mark(
  r week_records, mark attendance, caller uuid, sent timestamptz, present timestamptz
) returns week_records language plpgsql as $$
begin
  if mark = 'unrecorded' and r.bulk_by = caller and sent >= r.bulk_at then
    r.bulk_at := null;
    r.bulk_by := null;
  elsif mark <> 'unrecorded' and r.attendance = 'unrecorded'
    and (r.attendance_at is null or sent >= least(r.attendance_at, present))
  then
    r.bulk_at := least(sent, present);
    r.bulk_by := caller;
  else
    return r;
  end if;
  r.attendance := mark;
  r.revision := next_revision(r.revision, present);
  return r;
end $$;

create function with_memo(stored week_records, w record_write, caller uuid, present timestamptz)
returns week_records language plpgsql as $$
declare
  stamp timestamptz;
  r week_records := stored;
  shown_before uuid[];
  shown uuid[];
  text_count integer;
begin
  -- A named writer's stamps always grow, so they order her texts even when her clock is ahead.
  if w.stamp > present and w.device like '%/%' then
    select least(w.stamp, min(written_at) - interval '1 millisecond') into w.stamp from memo_texts
    where (student_id, week_key, author_id, device) = (w.student, w.week, caller, w.device)
      and sent_at > w.sent;
  end if;
  stamp := winning_stamp(w.stamp, caller || w.device, r.memo_at, r.memo_by || r.memo_device, present);
  if stamp is null then
    shown_before := array(select id from texts_beside(r));
    perform add_text(stored, w, w.stamp);
  else
    r.memo_writers := add_text(stored, w, stamp);
    r.memo := w.memo;
    r.memo_at := stamp;
    r.memo_by := caller;
    r.memo_device := w.device;
  end if;

  if stored.memo_at is not null then
    select array(select id from texts_beside(r)), count(*) into shown, text_count
    from memo_texts where student_id = r.student_id and week_key = r.week_key;
    if text_count > 6 then perform trim_texts(r); end if;
    if shown = shown_before then return r; end if;
    r.has_replaced_memos := shown <> '{}';
  end if;
  r.revision := next_revision(r.revision, present);
  return r;
end $$;
