-- Who taught and who was placed where, kept after the fact.

create policy members_read on staff_terms for select using (
  department_id = any ((select my_departments())::uuid[])
);

create policy ministers_change on staff_terms for update using (
  department_id = any ((select ministered_departments())::uuid[])
);

grant select, update (first_week, last_week) on staff_terms to ministry_app;

create function keep_staff_term() returns trigger language plpgsql security definer as $$
begin
  update staff_terms set ended_at = clock_now(), given_up = user_id is not distinct from caller_id()
  where (class_id, user_id, duty) = (old.class_id, old.user_id, old.duty) and ended_at is null;
  if tg_op <> 'DELETE' then
    insert into staff_terms (class_id, user_id, duty, department_id, assigned_at)
    values (new.class_id, new.user_id, new.duty, new.department_id, clock_now());
  end if;
  return null;
end $$;

create trigger keep_staff_term after insert or update or delete on class_staff
  for each row execute function keep_staff_term();

-- The teachers of a week: as a minister dated them, or else the present ones, or for a past week
-- those of its Sunday. An assignment that was taken back within a day counts as a slip.
create function teachers_in(class uuid, week date, zone text) returns setof uuid
language sql stable as $$
  select user_id from staff_terms
  where class_id = class and duty = 'teacher'
    and coalesce(first_week <= week, assigned_at < end_of(week, zone) or week >= current_week(zone))
    and coalesce(week <= last_week, ended_at is null or (
      week < current_week(zone)
      and ended_at > greatest(end_of(week - 1, zone), assigned_at + interval '1 day')
    ))
$$;

-- What the caller was to a class when a Sunday ended, or will be. What she gave up does not count.
create function duty_in(class uuid, week date, zone text) returns class_duty
language plpgsql stable as $$
begin
  return (
    select min(duty) from staff_terms
    where class_id = class and user_id = caller_id() and not given_up
      and coalesce(first_week <= week, assigned_at < end_of(week, zone))
      and (ended_at is null or last_week >= week or ended_at between end_of(week, zone) and clock_now())
  );
end $$;

-- Whoever had a class on a Sunday can write that Sunday until the next one ends.
create function may_record(class caller_classes, week date) returns boolean language sql stable as $$
  select class.can_edit or (
    week >= current_week(class.timezone) - 7 and duty_in(class.id, week, class.timezone) is not null
  )
$$;

-- A placement as it stood before a move or an archiving.
create function keep_past_placement() returns trigger language plpgsql security definer as $$
begin
  insert into past_placements (student_id, first_week, last_week, class_id, department_id, ended_at)
  select id, old.first_week, old.last_week, old.class_id, department_id, clock_now()
  from students where id = old.student_id;
  return null;
end $$;

create trigger keep_past_placement after update or delete on placements
  for each row execute function keep_past_placement();

-- Only the random id, by which phones know to drop what they hold of her.
create function keep_erased_id() returns trigger language plpgsql security definer as $$
begin
  insert into erased_students values (old.id, old.department_id) on conflict do nothing;
  delete from live.changes where audience = old.department_id and student_id = old.id;
  return null;
end $$;

create trigger keep_erased_id after delete on students
  for each row execute function keep_erased_id();
