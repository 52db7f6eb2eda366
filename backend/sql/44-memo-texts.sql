-- A record keeps one list of its memo's texts, each either standing or replaced.

-- A null attendance or memo is a field that the write leaves alone. `stamp` is what it counts by.
create type record_write as (
  number integer, student uuid, week date, device text, sent timestamptz, stamp timestamptz,
  attendance attendance, bulk boolean, memo text, seen_at timestamptz, added_ids uuid[]
);

create function runs_of_ten(words text) returns setof text[] language sql immutable as $$
  select regexp_matches(substr(words, start), '.{10}', 'g') from generate_series(1, 10) start
$$;

-- Whether two texts share ten characters in a row, or all of the shorter.
create function share_words(a text, b text) returns boolean language plpgsql immutable strict as $$
begin
  if not (has_text(a) and has_text(b)) then return false; end if;
  if holds(a, b) or holds(b, a) or strpos(a, left(b, 10)) > 0 then return true; end if;
  return exists (select * from runs_of_ten(a) intersect select * from runs_of_ten(b));
end $$;

-- The texts that are kept but not shown.
create function versions_of(r week_records) returns setof memo_texts language sql stable as $$
  select * from memo_texts t
  where t.student_id = r.student_id and t.week_key = r.week_key
    and has_text(t.memo) and t.memo <> r.memo and t.id <> all (array(select id from texts_beside(r)))
$$;

-- Keeps each author's latest five versions, so that one person's edits never push out another's.
create function trim_texts(r week_records) returns void language plpgsql as $$
begin
  update memo_texts set memo = null where id = any (array(
    select unnest(ids) from (
      select array_agg(id) as ids,
        row_number() over (partition by author_id order by max(written_at) desc) as age
      from versions_of(r) group by author_id, memo
    ) texts where age > 5
  ));
  delete from memo_texts where id = any (array(
    select id from memo_texts
    where student_id = r.student_id and week_key = r.week_key and has_text(memo) is not true
    order by position desc offset 100
  ));
end $$;

-- An edit replaces the text that was in her field, those that she added to it, and the same
-- writer's earlier texts, whichever of them arrives first. Gives the new text's writers.
create function add_text(r week_records, w record_write, stamp timestamptz) returns uuid[]
language plpgsql as $$
declare
  caller constant uuid := caller_id();
  -- It begins with the time, so that new ids lie together in their index.
  new_id constant uuid := to_char(w.sent at time zone 'UTC', 'YYMMDDHH24')
    || left(md5(concat(r.student_id, r.week_key, caller, iso(w.sent), w.memo)), 24);
  seen memo_texts;
  t memo_texts;
  replaced uuid[];
  replacers uuid[] := '{}';
  writers uuid[];
begin
  if w.seen_at is not null then
    -- Until the server has answered, she knows her own text by the stamp that she gave it. Of two
    -- texts with one stamp, she saw the one that she has carried on, or else the first.
    select * into seen from memo_texts
    where student_id = r.student_id and week_key = r.week_key and device is not null
      and (written_at = w.seen_at or (author_id = caller and sent_at = w.seen_at))
    order by holds(w.memo, memo) is true desc, written_at = w.seen_at desc, position limit 1;
  end if;

  for t in
    select * from memo_texts where student_id = r.student_id and week_key = r.week_key order by position
  loop
    if t.id = any (w.added_ids) then
      replaced := replaced || t.id;
      if share_words(t.memo, w.memo) then writers := writers || t.writer_ids; end if;
    elsif (t.author_id, t.device) = (caller, w.device) and t.written_at <= stamp then
      replaced := replaced || t.id;
    elsif (t.author_id = caller and (t.device = w.device or t.awaited_at = w.sent))
      or t.awaited_at = stamp or new_id = any (t.added_ids)
    then
      replacers := replacers || t.author_id;
    end if;
  end loop;

  if found then
    update memo_texts set replaced_by = replaced_by || caller
    where student_id = r.student_id and week_key = r.week_key
      and replaced || seen.id @> array[id] and caller <> all (replaced_by);
  end if;
  if share_words(coalesce(seen.memo, r.memo), w.memo) then
    writers := coalesce(seen.writer_ids, r.memo_writers, array[r.memo_by]) || writers;
  end if;

  insert into memo_texts (
    id, student_id, week_key, department_id, memo, author_id, device, written_at, sent_at,
    awaited_at, added_ids, replaced_by, writer_ids
  ) values (
    new_id, r.student_id, r.week_key, r.department_id, w.memo, caller, w.device, stamp, w.sent,
    case when seen.id is null then w.seen_at end, w.added_ids, replacers,
    array(select id from unnest(writers || caller) with ordinality w (id, n) group by id order by min(n))
  ) on conflict do nothing returning writer_ids into writers;
  return writers;
end $$;

create function list_memo_versions(student uuid, week date) returns json
language plpgsql stable as $$
begin
  if not exists (select from students where id = student) then perform refuse('no_access'); end if;
  return to_json(array(
    select json_build_object(
      'id', id, 'memo', memo, 'writtenAt', iso(written_at),
      'authorId', author_id, 'authorName', colleague_name(author_id)
    )
    from (
      select distinct on (t.author_id, t.memo) t.* from week_records r, versions_of(r) t
      where r.student_id = student and r.week_key = week and may_have_back(t)
      order by t.author_id, t.memo, t.written_at desc
    ) versions
    order by written_at desc, id desc
  ));
end $$;

create function delete_memo_version(wanted uuid) returns json
language plpgsql security definer as $$
begin
  -- A text that she saved twice is listed once.
  update memo_texts set memo = null where id = any (array(
    select copy.id
    from memo_texts t join week_records r using (student_id, week_key), versions_of(r) copy
    where t.id = wanted and may_take_down(t) and (copy.author_id, copy.memo) = (t.author_id, t.memo)
  ));
  if not found then perform refuse('no_access'); end if;
  return '{}';
end $$;

create function may_take_down(t memo_texts) returns boolean language sql stable as $$
  select t.department_id = any (
    case when t.author_id = caller_id() then my_departments() else ministered_departments() end
  )
$$;

create function list_own_replaced_memos() returns json language plpgsql stable as $$
begin
  return to_json(array(
    select json_build_object(
      'id', t.id, 'memo', t.memo, 'writtenAt', iso(t.written_at),
      'departmentId', t.department_id, 'weekKey', t.week_key,
      'studentId', s.id, 'studentName', s.name, 'nameTag', s.name_tag,
      'classId', coalesce(
        (select p.class_id from placements_in(t.week_key) p where p.student_id = s.id), s.class_id
      )
    )
    from week_records r join students s on s.id = r.student_id, texts_beside(r) t
    where r.has_replaced_memos and t.author_id = caller_id()
    order by t.written_at desc limit 50
  ));
end $$;
