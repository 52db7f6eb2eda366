-- Reading rosters. Each get_ and list_ function is a whole request, and runs under the policies.

-- A child's latest two marks before a week, and her latest present one, in no order.
create function earlier_marks(student uuid, before_week date)
returns table (week_key date, attendance attendance) language sql stable as $$
  with latest as (
    select week_key, attendance from week_records
    where student_id = student and week_key < before_week and attendance <> 'unrecorded'
    order by week_key desc limit 2
  ) table latest union all (
    select week_key, attendance from week_records
    where student_id = student and week_key < before_week and attendance = 'present'
      and not exists (select from latest where attendance = 'present')
    order by week_key desc limit 1
  )
$$;

create function first_week_of(class uuid) returns date language plpgsql stable as $$
begin
  return (select min(first_week) from placements where class_id = class);
end $$;

create function name_in(class caller_classes, week date) returns text language sql stable as $$
  select coalesce(former_name(class.former_names, week), class.name)
$$;

create type stored_student as (
  id uuid, name text, "nameTag" text, "birthYear" integer, "guardianNote" text,
  "thisWeek" stored_record, "lastWeek" stored_record, earlier stored_record, marks json
);

-- At most so many of the class's students, or of those who are chosen.
create function get_roster(wanted uuid, week date, chosen uuid[], most integer) returns json
language plpgsql stable as $$
declare
  class caller_classes;
  children json;
  authors uuid[];
  teachers uuid[];
begin
  select * into class from caller_classes where id = wanted;
  if not found then perform refuse('no_access'); end if;
  perform read_only_within(array[class.department_id]), require_begun(week, class.timezone);

  select
    json_agg(row(
      s.id, s.name, s.name_tag, s.birth_year, s.guardian_note,
      this_week.record, last_week.record, earlier.record,
      case when last_week.attendance is distinct from 'present' then (
        select json_object_agg(m.week_key, m.attendance) from earlier_marks(s.id, week - 7) m
      ) end
    )::stored_student),
    array_agg(this_week.memo_by) || array_agg(last_week.memo_by) || array_agg(earlier.memo_by),
    array(select * from teachers_in(class.id, week, class.timezone))
  into children, authors, teachers
  from (
    select student_id from placements_in(week)
    where class_id = class.id and (student_id = any (chosen)) is not false limit most
  ) p
  -- Each LIMIT holds the planner to one index look-up for each child, whatever the tables' sizes.
  cross join lateral (select * from students where id = p.student_id limit 1) s
  left join lateral (
    select as_stored(r) as record, r.memo_by from week_records r
    where r.student_id = s.id and r.week_key = week limit 1
  ) this_week on true
  left join lateral (
    select as_stored(r) as record, r.memo_by, r.attendance, has_text(r.memo) as has_memo
    from week_records r where r.student_id = s.id and r.week_key = week - 7 limit 1
  ) last_week on true
  left join lateral (
    select as_stored(r) as record, r.memo_by from week_records r
    where last_week.has_memo is not true
      and r.student_id = s.id and r.week_key < week - 7 and r.memo <> '' and has_text(r.memo)
    order by r.week_key desc limit 1
  ) earlier on true;

  return json_build_object(
    'classId', class.id, 'className', name_in(class, week), 'departmentId', class.department_id,
    'weekKey', week, 'canEdit', may_record(class, week),
    'duty', class.duty, 'dutyThen', case when class.duty = 'teacher' and caller_id() = any (teachers)
      then class.duty else duty_in(class.id, week, class.timezone) end,
    'beginsOn', case when children is null then nullif(greatest(first_week_of(class.id), week), week) end,
    'teacherIds', teachers, 'students', coalesce(children, '[]'),
    'names', colleague_names(class.department_id, authors || teachers)
  );
end $$;

-- A class appears from its first child's first week, and once archived only while it had children.
-- The current week also shows one that is waiting for its first.
create function classes_in_week(department uuid, week date) returns setof caller_classes
language plpgsql stable rows 10 as $$
declare
  zone text := (select timezone from caller_departments where department_id = department);
begin
  perform read_only_within(array[require_member(department)]);
  perform require_begun(week, zone);
  return query
    select * from caller_classes k
    where k.department_id = department and case
      when k.archived then (select count(*) > 0 from placements_in(week) p where p.class_id = k.id)
      else (week = current_week(zone) and coalesce(k.first_week <= week, true))
        or first_week_of(k.id) <= week
    end;
end $$;

create function list_classes(department uuid, week date) returns json language plpgsql stable as $$
begin
  return to_json(array(
    select json_build_object(
      'id', k.id, 'name', name_in(k, week),
      'isHers', coalesce(k.duty, duty_in(k.id, week, k.timezone)) is not null
    )
    from classes_in_week(department, week) k
  ));
end $$;

create function count_marks(class uuid, week date)
returns table (present bigint, absent bigint, unrecorded bigint) language sql stable as $$
  select count(*) filter (where mark = 'present'), count(*) filter (where mark = 'absent'),
    count(*) filter (where coalesce(mark, 'unrecorded') = 'unrecorded')
  from placements_in(week) p
  left join lateral (
    select attendance as mark from week_records where student_id = p.student_id and week_key = week limit 1
  ) r on true
  where p.class_id = class
$$;

create function get_overview(department uuid, week date) returns json
language plpgsql stable as $$
begin
  return to_json(array(
    select json_build_object(
      'id', k.id, 'name', name_in(k, week), 'canEdit', may_record(k, week),
      'teacherNames',
        colleague_names(department, array(select * from teachers_in(k.id, week, k.timezone))),
      'present', present, 'absent', absent, 'unrecorded', unrecorded
    )
    from classes_in_week(department, week) k, count_marks(k.id, week)
  ));
end $$;
