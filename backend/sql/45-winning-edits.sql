-- Which edit of a field wins.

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

create function with_memo(
  stored week_records, words text, seen_at timestamptz,
  caller uuid, device text, sent timestamptz, present timestamptz
) returns week_records language plpgsql as $$
declare
  stored_writer text := stored.memo_by || stored.memo_device;
  stamp timestamptz := winning_stamp(sent, caller || device, stored.memo_at, stored_writer, present);
  r week_records := stored;
begin
  if stamp is null then
    if not has_text(words) then
      return r;
    elsif sent = r.missed_memo_at then
      if not contains(r.memo, words) then perform keep_version(r, words, caller, sent); end if;
    elsif keep_collision(r, words, caller, sent) then
      r.has_replaced_memos := true;
      r.revision := next_revision(r.revision, present);
    end if;
    return r;
  end if;

  r.memo := words;
  r.memo_at := stamp;
  r.memo_by := caller;
  r.memo_device := device;
  r.missed_memo_at := case when seen_at > coalesce(stored.memo_at, '-infinity') then seen_at end;
  r.revision := next_revision(r.revision, present);

  if r.has_replaced_memos then
    update replaced_memos set memo = null
    where student_id = r.student_id and week_key = r.week_key and author_id = caller
      and not stays_until_dismissed and contains(words, memo);
    if found then r.has_replaced_memos := has_replaced_memos(r.student_id, r.week_key); end if;
  end if;

  if not has_text(stored.memo) then return r; end if;
  if not contains(words, stored.memo) then
    perform keep_version(r, stored.memo, stored.memo_by, stored.memo_at);
  end if;
  -- A writer knew her own memo when she wrote over it.
  if seen_at is distinct from stored.memo_at and caller || device <> stored_writer then
    r.has_replaced_memos :=
      keep_collision(r, stored.memo, stored.memo_by, stored.memo_at) or r.has_replaced_memos;
  end if;
  return r;
end $$;
