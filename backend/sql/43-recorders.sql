-- Who may write a record. The writing functions bypass row security and rely on these alone.

-- The class that holds the student in that week, if the caller may read it.
create function class_holding(student uuid, week date) returns setof caller_classes
language sql stable as $$
  select * from caller_classes
  where id = (select p.class_id from placements_in(week) p where p.student_id = student)
$$;

create function ended_lately(stamp timestamptz, ended_at timestamptz) returns boolean
language sql stable as $$
  select stamp < ended_at and clock_now() <= ended_at + interval '14 days'
$$;

-- The class in which an edit with this stamp is the caller's to make, though she has since been
-- reassigned, or the child has been moved or archived.
create function class_when_stamped(student uuid, week date, stamp timestamptz)
returns setof caller_classes language sql stable as $$
  select k.* from caller_classes k
  where k.id = any (array(
    select p.class_id from placements_in(week) p where p.student_id = student
    union all
    select p.class_id from past_placements p
    where p.student_id = student and week between p.first_week and p.last_week
      and ended_lately(stamp, p.ended_at)
      -- A later first week is no move: it says that she had not yet come.
      and week >= coalesce((select min(first_week) from placements where student_id = student), week)
  )) and (may_record(k, week) or exists (
    select from staff_terms t
    where t.class_id = k.id and t.user_id = caller_id() and not t.given_up
      and stamp >= t.assigned_at and ended_lately(stamp, t.ended_at)
  ))
  limit 1
$$;

-- The error code for a caller who may not write this record.
create function reason_for_refusal(student uuid, week date) returns text language sql stable as $$
  select case
    when exists (select from class_holding(student, week)) then 'read_only'
    when exists (select from students where id = student and department_id = any (my_departments()))
      then 'not_on_roster'
    when exists (
      select from erased_students where id = student and department_id = any (my_departments())
    ) then 'student_erased'
    else 'no_access'
  end
$$;
