-- Who is asking, what time it is, and which departments she may enter.
-- Functions that run often are plpgsql, because it keeps its plans between calls.

create function caller_id() returns uuid language sql stable as $$
  select nullif(current_setting('app.user_id', true), '')::uuid
$$;

-- The server's clock within a request, which tests can move.
create function clock_now() returns timestamptz language sql stable as $$
  select coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now())
$$;

-- Left by a server whose clock has since been put back.
create function is_far_ahead(moment timestamptz) returns boolean language sql stable as $$
  select moment > clock_now() + interval '1 hour'
$$;

-- The message is one of the API's error codes.
create function refuse(code text) returns void language plpgsql as $$
begin
  raise exception using
    message = code,
    errcode = case when code in ('no_access', 'read_only') then '42501' else 'MR001' end;
end $$;

-- Starts a request. A token from before the last password reset gets no further.
create function start_request(caller uuid, token_version integer, request_time text) returns void
language plpgsql security definer as $$
begin
  perform set_config('app.user_id', caller::text, true), set_config('app.now', request_time, true)
  from users where id = caller and password_version = token_version;
  if not found then perform refuse('unauthenticated'); end if;
end $$;

-- Makes transactions about one subject run one after another, across server processes.
create function lock_subject(subject text) returns void language sql as $$
  select pg_advisory_xact_lock(hashtextextended(subject, 0))
$$;

create view caller_departments with (security_barrier) as
  select m.department_id, d.church_id, m.role, d.archived, c.timezone
  from memberships m
  join departments d on d.id = m.department_id
  join churches c on c.id = d.church_id
  where m.user_id = caller_id() and m.status = 'active' and c.active;

-- The classes that the caller may read, and whether she may record in each.
create view caller_classes with (security_barrier) as
  select k.id, k.department_id, k.name, k.former_names, k.first_week, k.archived, d.timezone, staff.duty,
    d.role = 'minister' or staff.duty is not null as can_edit
  from classes k
  join caller_departments d using (department_id)
  left join lateral (
    select s.duty from class_staff s
    where s.class_id = k.id and s.user_id = caller_id() order by s.duty limit 1
  ) staff on true
  where not d.archived;

create function look_up_departments() returns uuid[] language plpgsql stable as $$
begin
  return array(select department_id from caller_departments where not archived);
end $$;

create function my_departments() returns uuid[] language sql stable as $$
  select coalesce(nullif(current_setting('app.departments', true), '')::uuid[], look_up_departments())
$$;

-- Spares each policy its own look-up, for the rest of a request that only reads. The departments
-- must have come from a check of the caller's access.
create function read_only_within(departments uuid[]) returns text language sql as $$
  select set_config('app.departments', departments::text, true)
$$;

create function ministered_departments(with_archived boolean default false) returns uuid[]
language plpgsql stable as $$
begin
  return array(
    select department_id from caller_departments
    where role = 'minister' and (with_archived or not archived)
  );
end $$;

-- A policy hides rows without a word. These guards turn "nothing there" into a refusal.
create function require_member(department uuid) returns uuid language plpgsql stable as $$
begin
  if (department = any (my_departments())) is not true then perform refuse('no_access'); end if;
  return department;
end $$;

create function require_minister(department uuid) returns uuid language plpgsql stable as $$
begin
  if (department = any (ministered_departments())) is not true then
    perform refuse('no_access');
  end if;
  return department;
end $$;

-- Changes to one department's members, classes and students run one after another.
create function lock_as_minister(department uuid) returns uuid language plpgsql as $$
begin
  perform lock_subject(department::text);
  return require_minister(department);
end $$;

-- The name of someone who is or was in one of the caller's departments.
create function colleague_name(person uuid) returns text
language plpgsql stable security definer as $$
begin
  return (
    select display_name from users u
    where u.id = person and exists (
      select from memberships m join caller_departments using (department_id)
      where m.user_id = person
    )
  );
end $$;

-- The same for several people, by id, in one look-up.
create function colleague_names(department uuid, people uuid[]) returns json
language plpgsql stable security definer as $$
begin
  return (
    select coalesce(json_object_agg(u.id, u.display_name), '{}') from users u
    where u.id = any (people) and department = any (my_departments())
      and (select true from memberships m where m.user_id = u.id and m.department_id = department)
  );
end $$;

create function iso(moment timestamptz) returns text language sql stable as $$
  select to_char(moment at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
$$;

-- The Sunday that names the present week in a time zone.
create function current_week(zone text) returns date language sql stable as $$
  select date_trunc('week', clock_now() at time zone zone)::date + 6
$$;

create function end_of(week date, zone text) returns timestamptz language sql stable as $$
  select (week + 1)::timestamp at time zone zone
$$;

create function has_begun(week date, zone text) returns boolean language sql stable as $$
  select week <= current_week(zone)
$$;

create function require_begun(week date, zone text) returns date language plpgsql stable as $$
begin
  if not has_begun(week, zone) then perform refuse('future_week'); end if;
  return week;
end $$;

-- Who was in which class in a week. The planner inlines it, so filters reach the indexes.
create function placements_in(week date) returns setof placements language sql stable as $$
  select * from placements where week between first_week and last_week
$$;

grant select on caller_departments, caller_classes to ministry_app;
