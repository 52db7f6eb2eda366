-- What a record is to its readers. Only the functions of the next files write one.

create policy members_read on week_records for select using (
  department_id = any ((select my_departments())::uuid[])
);

-- Its author, whoever replaced it and the ministers can have a text back.
create function may_have_back(t memo_texts) returns boolean language sql stable as $$
  select t.author_id = caller_id() or caller_id() = any (t.replaced_by)
    or t.department_id = any (ministered_departments())
$$;

create policy members_read on memo_texts for select using (
  department_id = any ((select my_departments())::uuid[])
  and (replaced_by = '{}' or may_have_back(memo_texts))
);

grant select on week_records, memo_texts to ministry_app;

-- Spaces alone are no memo. A test holds this to `hasText` in core. The first character
-- usually settles it, which spares reading the whole memo.
create function has_text(memo text) returns boolean language sql immutable as $$
  select ascii(memo) between ascii('가') and ascii('힣') or ascii(memo) between 33 and 126
    or memo ~ '[^\t-\r \u00a0\u1680\u2000-\u200d\u2028\u2029\u202f\u205f\u2060\u3000\u3164\ufeff]'
$$;

create function is_blank(r week_records) returns boolean language sql immutable as $$
  select r.attendance = 'unrecorded' and not has_text(r.memo) and not r.has_replaced_memos
$$;

create function holds(whole text, part text) returns boolean language sql immutable as $$
  select strpos(whole, btrim(part, E' \t\r\n')) > 0
$$;

-- Each person's latest standing text that the memo does not hold. Those whose writer is unknown
-- could not be replaced by her, so each of them shows.
create function texts_beside(r week_records) returns setof memo_texts language sql stable as $$
  select distinct on (author_id, case when device is null then id end) * from memo_texts t
  where t.student_id = r.student_id and t.week_key = r.week_key
    and t.replaced_by = '{}' and has_text(t.memo) and not holds(r.memo, t.memo)
  order by author_id, case when device is null then id end, written_at desc, device collate "C" desc
$$;

create function texts_beside_json(r week_records) returns json language plpgsql stable as $$
begin
  return to_json(array(
    select json_build_object(
      'id', id, 'memo', memo, 'writtenAt', iso(written_at),
      'authorId', author_id, 'authorName', colleague_name(author_id)
    )
    from texts_beside(r) order by written_at, author_id, id
  ));
end $$;

create function names_of(people uuid[]) returns text[] language plpgsql stable as $$
begin
  return array(select colleague_name(unnest(people)));
end $$;

-- A row of a named type becomes JSON faster than `json_build_object` makes the same.
create type stored_record as (
  "weekKey" date, attendance text, "attendanceAt" timestamptz, "bulkBy" uuid,
  memo text, "memoAt" timestamptz, "memoBy" uuid, revision bigint, "writerNames" text[], beside json
);

create function as_stored(r week_records) returns stored_record language sql stable as $$
  select row(
    r.week_key, r.attendance::text, coalesce(r.bulk_at, r.attendance_at), r.bulk_by,
    r.memo, r.memo_at, r.memo_by, r.revision,
    case when cardinality(r.memo_writers) > 1 then names_of(r.memo_writers) end,
    case when r.has_replaced_memos then texts_beside_json(r) end
  )::stored_record
$$;

create function get_timeline(student uuid, before_week date, most integer) returns json
language plpgsql stable as $$
declare
  department uuid := (select department_id from students where id = student);
begin
  if department is null then perform refuse('no_access'); end if;
  perform read_only_within(array[department]);
  return (
    select json_build_object(
      'records', coalesce(json_agg(record order by week_key desc), '[]'),
      'names', colleague_names(department, array_agg(memo_by))
    )
    from (
      select as_stored(r) as record, r.week_key, r.memo_by from week_records r
      where r.student_id = student and r.week_key < before_week and not is_blank(r)
      order by r.week_key desc
      limit most
    ) page
  );
end $$;
