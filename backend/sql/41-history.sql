-- Who taught and who was placed where, kept after the fact.

create policy members_read on staff_terms for select using (
  department_id = any ((select my_departments())::uuid[])
);

grant select on staff_terms to ministry_app;

create function keep_staff_term() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  update staff_terms set ended_at = clock_now()
  where (class_id, user_id, duty) = (old.class_id, old.user_id, old.duty) and ended_at is null;
  if tg_op <> 'DELETE' then
    insert into staff_terms (class_id, user_id, duty, department_id, assigned_at)
    values (new.class_id, new.user_id, new.duty, new.department_id, clock_now());
  end if;
  return null;
end $$;

create trigger keep_staff_term after insert or update or delete on class_staff
  for each row execute function keep_staff_term();

-- The present teachers, or for a past week those of its Sunday. An assignment that was taken back
-- within a day counts as a slip.
create function teachers_in(class uuid, week date, zone text) returns setof uuid
language sql stable as $$
  select user_id from staff_terms
  where class_id = class and duty = 'teacher' and case
    when week >= current_week(zone) then ended_at is null
    else assigned_at < (week + 1)::timestamp at time zone zone and (
      ended_at is null
      or ended_at > greatest(week::timestamp at time zone zone, assigned_at + interval '1 day')
    )
  end
$$;

create function keep_past_placement() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  insert into past_placements (student_id, first_week, last_week, class_id, department_id, ended_at)
  select id, old.first_week, old.last_week, old.class_id, department_id, clock_now()
  from students where id = old.student_id;
  return null;
end $$;

create trigger keep_past_placement after update or delete on placements
  for each row execute function keep_past_placement();

create function keep_erased_id() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  insert into erased_students values (old.id, old.department_id) on conflict do nothing;
  delete from live.changes where audience = old.department_id and student_id = old.id;
  return null;
end $$;

create trigger keep_erased_id after delete on students
  for each row execute function keep_erased_id();
