-- What is kept of a memo that another replaces: a version for its author and the ministers, and
-- for all to see, text that lost to a writer who had not seen it.

create policy author_and_ministers on memo_versions using (
  department_id = any ((select my_departments())::uuid[]) and (
    author_id = (select caller_id())
    or department_id = any ((select ministered_departments())::uuid[])
  )
);

grant select, delete on memo_versions to ministry_app;

create function contains(whole text, part text) returns boolean language sql immutable as $$
  select strpos(whole, btrim(part, E' \t\r\n')) > 0
$$;

-- Keeps each author's latest five, so that one person's edits never push out another's.
create function keep_version(r week_records, words text, author uuid, written timestamptz)
returns void language plpgsql as $$
begin
  with others as (
    select id, memo, written_at from memo_versions
    where student_id = r.student_id and week_key = r.week_key and author_id = author
  ), staying as (
    select * from (
      select id, written_at from others where memo <> words
      union all select null, written
    ) candidates order by written_at desc, id desc limit 5
  ), dropped as (
    delete from memo_versions
    where id = any (array(select id from others except select id from staying))
  )
  insert into memo_versions (student_id, week_key, department_id, memo, author_id, written_at)
  select r.student_id, r.week_key, r.department_id, words, author, written
  from staying where id is null;
end $$;

-- Shows the later of this text and its author's last such text, and makes the other a version.
-- Gives whether the record now shows something else.
create function keep_collision(r week_records, words text, author uuid, written timestamptz)
returns boolean language plpgsql as $$
declare
  hers replaced_memos;
begin
  if words = r.memo or (author = r.memo_by and contains(r.memo, words)) or exists (
    select from replaced_memos
    where student_id = r.student_id and week_key = r.week_key and memo = words
  ) then
    return false;
  end if;

  select * into hers from replaced_memos
  where student_id = r.student_id and week_key = r.week_key and author_id = author
    and not stays_until_dismissed;
  if hers.memo is not null and hers.written_at > written then
    if not contains(hers.memo, words) then perform keep_version(r, words, author, written); end if;
    return false;
  end if;

  if not contains(words, hers.memo) then
    perform keep_version(r, hers.memo, author, hers.written_at);
  end if;
  delete from replaced_memos where id = hers.id;
  insert into replaced_memos (student_id, week_key, department_id, memo, author_id, written_at)
  values (r.student_id, r.week_key, r.department_id, words, author, written);
  return true;
end $$;

create function has_replaced_memos(student uuid, week date) returns boolean language sql as $$
  select exists (
    select from replaced_memos where student_id = student and week_key = week and memo is not null
  )
$$;

create function list_memo_versions(student uuid, week date) returns json
language plpgsql stable as $$
begin
  if not exists (select from students where id = student) then perform refuse('no_access'); end if;
  return to_json(array(
    select json_build_object(
      'id', id, 'memo', memo, 'authorName', colleague_name(author_id), 'writtenAt', iso(written_at)
    )
    from memo_versions where student_id = student and week_key = week
    order by written_at desc, id desc
  ));
end $$;

create function delete_memo_version(wanted uuid) returns json language plpgsql as $$
begin
  delete from memo_versions where id = wanted;
  if not found then perform refuse('no_access'); end if;
  return '{}';
end $$;

create function list_own_replaced_memos() returns json language plpgsql stable as $$
begin
  return to_json(array(
    select json_build_object(
      'id', m.id, 'memo', m.memo, 'writtenAt', iso(m.written_at),
      'departmentId', m.department_id, 'weekKey', m.week_key,
      'studentId', s.id, 'studentName', s.name, 'nameTag', s.name_tag,
      'classId', coalesce(
        (select p.class_id from placements_in(m.week_key) p where p.student_id = s.id), s.class_id
      )
    )
    from replaced_memos m join students s on s.id = m.student_id
    where m.author_id = caller_id() and m.memo is not null
    order by m.written_at desc limit 50
  ));
end $$;
