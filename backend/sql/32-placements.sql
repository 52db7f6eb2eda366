-- Which class holds a student in which weeks. These run under the policies, and whoever calls the
-- ones that write has locked the students' rows, so that no record is written meanwhile.

create view student_details with (security_invoker) as
  select s.*,
    (select nullif(min(first_week), '-infinity') from placements where student_id = s.id) as first_week,
    nullif(latest.first_week, '-infinity') as class_since,
    (
      select class_id from placements where student_id = s.id and last_week = latest.first_week - 7
    ) as previous_class_id,
    nullif(coalesce(
      (
        select max(first_week) from placements
        where student_id = s.id and first_week <= current_week(d.timezone)
      ),
      case when not s.archived then current_week(d.timezone) end
    ), '-infinity') as earliest_from_week,
    nullif(latest.last_week, 'infinity') + 7 as archived_from,
    coalesce((
      select attendance <> 'unrecorded' from week_records
      where student_id = s.id and week_key = (select current_week(d.timezone))
    ), false) as marked_this_week
  from students s
  join caller_departments d using (department_id)
  left join lateral (
    select first_week, last_week from placements
    where student_id = s.id order by first_week desc limit 1
  ) latest on true;

grant select on student_details to ministry_app;

create function department_has_records(department uuid) returns boolean language plpgsql stable as $$
begin
  return exists (
    select from students s,
      lateral (select from week_records r where r.student_id = s.id and not is_blank(r) limit 1) r
    where s.department_id = department
  );
end $$;

-- The Sunday from which a change holds unless another is chosen. Once today's service is being
-- marked, it is the next, so that today's counts stay as they are.
create function usual_from_week(department uuid) returns date language plpgsql stable as $$
declare
  zone text := (select timezone from caller_departments where department_id = department);
  today date := clock_now() at time zone zone;
begin
  return current_week(zone) + 7 * exists (
    select from students s, lateral (
      select from week_records r
      where r.student_id = s.id and r.week_key = today and r.attendance <> 'unrecorded' limit 1
    ) r
    where s.department_id = department
  )::integer;
end $$;

-- Takes [{id, classId, fromWeek}]. From that Sunday on, each student is in that class, or in none
-- if it is null. Earlier weeks are left alone.
create function place_students(changes json) returns void language plpgsql as $$
begin
  -- She is archived from the class that she had then, and not from one that she was to move to.
  update students s set class_id = p.class_id
  from json_to_recordset(changes) c (id uuid, "classId" uuid, "fromWeek" date), lateral (
    select class_id from placements where student_id = c.id and first_week <= c."fromWeek"
    order by first_week desc limit 1
  ) p
  where c."classId" is null and s.id = c.id and s.class_id <> p.class_id;

  delete from placements p
  using json_to_recordset(changes) c (id uuid, "fromWeek" date)
  where p.student_id = c.id and p.first_week >= c."fromWeek";

  update placements p set last_week = c."fromWeek" - 7
  from json_to_recordset(changes) c (id uuid, "fromWeek" date)
  where p.student_id = c.id and p.last_week >= c."fromWeek";

  insert into placements (student_id, first_week, class_id, department_id)
  select c.id, c."fromWeek", k.id, k.department_id
  from json_to_recordset(changes) c (id uuid, "classId" uuid, "fromWeek" date)
  join classes k on k.id = c."classId";

  -- Unbroken weeks in one class become one placement, so that a move back leaves no trace.
  with marked as (
    select *, (lag(class_id) over own, lag(last_week) over own + 7)
      is distinct from (class_id, first_week) as begins
    from placements
    where student_id in (select id from json_to_recordset(changes) c (id uuid))
    window own as (partition by student_id order by first_week)
  ), runs as (
    select *, max(first_week) filter (where begins)
      over (partition by student_id order by first_week) as run_start
    from marked
  ), absorbed as (
    delete from placements p using runs r
    where not r.begins and (p.student_id, p.first_week) = (r.student_id, r.first_week)
    returning r.student_id, r.run_start, r.last_week
  )
  update placements p set last_week = a.last_week
  from (select student_id, run_start, max(last_week) as last_week from absorbed group by 1, 2) a
  where (p.student_id, p.first_week) = (a.student_id, a.run_start);
end $$;

-- Puts back each week in which these students have a record but no class. It goes to the class
-- that she was archived from, or in an older gap to the class that she was in before it.
create function restore_recorded_weeks(restored uuid[]) returns void language plpgsql as $$
begin
  insert into placements (student_id, first_week, last_week, class_id, department_id)
  select s.id, r.week_key, r.week_key, coalesce((
    select p.class_id from placements p
    where p.student_id = s.id and p.last_week < r.week_key
      and exists (select from placements where student_id = s.id and first_week > r.week_key)
    order by p.first_week desc limit 1
  ), s.class_id), s.department_id
  from students s
  join week_records r on r.student_id = s.id
  where s.id = any (restored) and not is_blank(r)
    and not exists (select from placements_in(r.week_key) where student_id = s.id);
end $$;
