-- What a record is to its readers. Only the functions of the next files write one.

create policy members_read on week_records for select using (
  department_id = any ((select my_departments())::uuid[])
);

create policy members_read on replaced_memos for select using (
  department_id = any ((select my_departments())::uuid[])
);

grant select on week_records, replaced_memos to ministry_app;

-- Spaces alone are no memo. A test holds this to `hasText` in core. The first character
-- usually settles it, which spares reading the whole memo.
create function has_text(memo text) returns boolean language sql immutable as $$
  select ascii(memo) between ascii('가') and ascii('힣') or ascii(memo) between 33 and 126
    or memo ~ '[^\t-\r \u00a0\u1680\u2000-\u200d\u2028\u2029\u202f\u205f\u2060\u3000\u3164\ufeff]'
$$;

create function is_blank(r week_records) returns boolean language sql immutable as $$
  select r.attendance = 'unrecorded' and not has_text(r.memo) and not r.has_replaced_memos
$$;

create function replaced_memos_json(student uuid, week date) returns json
language plpgsql stable as $$
begin
  return to_json(array(
    select json_build_object(
      'id', id, 'memo', memo, 'writtenAt', iso(written_at),
      'authorId', author_id, 'authorName', colleague_name(author_id)
    )
    from replaced_memos
    where student_id = student and week_key = week and memo is not null
    order by written_at, id
  ));
end $$;

-- An array, since building objects was most of a roster's time. `StoredRecord` names its parts.
create function record_json(r week_records) returns json language sql stable as $$
  select json_build_array(
    r.week_key, r.attendance::text, coalesce(r.bulk_at, r.attendance_at), r.bulk_by,
    r.memo, r.memo_at, r.memo_by, r.revision,
    case when r.has_replaced_memos then replaced_memos_json(r.student_id, r.week_key) end
  )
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
      select record_json(r) as record, r.week_key, r.memo_by from week_records r
      where r.student_id = student and r.week_key < before_week and not is_blank(r)
      order by r.week_key desc
      limit most
    ) page
  );
end $$;
