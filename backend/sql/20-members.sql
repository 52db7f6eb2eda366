-- Memberships and departments: what a member sees of them, and how they change.

-- Why joins with a department's present PIN wait for approval, if they do.
create view pin_states as
  select p.department_id, p.issue_id, p.issued_at,
    case
      when p.member_removed then 'memberRemoved'
      when c.wrong_pin_count - p.wrong_pin_count_at_issue >= 50 then 'wrongPins'
    end as guard
  from department_pins p
  join departments d on d.id = p.department_id
  join churches c on c.id = d.church_id;

create view department_details with (security_barrier) as
  select d.id, d.church_id, d.name, d.archived, p.issued_at as pin_updated_at, p.guard as pin_guard,
    (
      select count(*)::integer from memberships m
      where m.department_id = d.id and m.status = 'pending'
    ) as pending_count
  from departments d
  left join pin_states p on p.department_id = d.id
  where d.id = any ((select ministered_departments(true))::uuid[]);

-- The caller's own memberships, and everyone's in the departments that she ministers.
create view member_details with (security_barrier) as
  select m.id, m.user_id, u.display_name, u.email, m.role, m.status, m.joined_at,
    d.church_id, c.name as church_name, c.timezone,
    m.department_id, d.name as department_name, d.archived as department_archived,
    taught.id as class_id, taught.name as class_name
  from memberships m
  join users u on u.id = m.user_id
  join departments d on d.id = m.department_id
  join churches c on c.id = d.church_id
  left join lateral (
    select k.id, k.name from classes k
    where not k.archived and k.id = any (
      case when m.status = 'pending' then array[m.chosen_class_id] else array(
        select s.class_id from class_staff s
        where s.user_id = m.user_id and s.department_id = m.department_id and s.duty = 'teacher'
      ) end
    )
    order by k.id is distinct from m.chosen_class_id, k.name collate "C", k.id
    limit 1
  ) taught on true
  where m.status <> 'ended' and c.active and (
    (m.user_id = caller_id() and (not d.archived or m.role = 'minister'))
    or m.department_id = any ((select ministered_departments())::uuid[])
  );

create function membership_json(m member_details) returns json language sql stable as $$
  select json_build_object(
    'id', m.id, 'userId', m.user_id, 'role', m.role, 'status', m.status,
    'joinedAt', iso(m.joined_at),
    'churchId', m.church_id, 'churchName', m.church_name, 'timezone', m.timezone,
    'departmentId', m.department_id, 'departmentName', m.department_name,
    'departmentArchived', m.department_archived,
    'classId', m.class_id, 'className', m.class_name
  )
$$;

create function get_me() returns json
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return (
    select json_build_object(
      'id', u.id, 'email', u.email, 'displayName', u.display_name,
      'locale', u.locale, 'remindersOn', u.reminders_on,
      'memberships', array(
        select membership_json(m) from member_details m
        where m.user_id = u.id order by m.joined_at, m.id
      )
    )
    from users u where u.id = caller_id()
  );
end $$;

-- An admitted member teaches the class that she chose. One who has gone teaches nothing.
create function keep_class_staff() returns trigger language plpgsql as $$
begin
  if new.status = 'ended' then
    delete from class_staff where user_id = new.user_id and department_id = new.department_id;
  elsif new.status = 'active' and old.status is distinct from 'active' then
    insert into class_staff (class_id, user_id, duty, department_id)
    select id, new.user_id, 'teacher', department_id
    from classes where id = new.chosen_class_id and not archived
    on conflict do nothing;
  end if;
  return null;
end $$;

create trigger keep_class_staff after insert or update of status on memberships
  for each row execute function keep_class_staff();

create function approve_membership(membership uuid) returns json
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform lock_as_minister((select department_id from memberships where id = membership));
  update memberships set status = 'active' where id = membership and status <> 'ended';
  if not found then perform refuse('no_access'); end if;
  return (select membership_json(m) from member_details m where m.id = membership);
end $$;

create function end_membership(membership uuid) returns json
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  ending member_details;
begin
  perform lock_subject(department_id::text) from memberships where id = membership;
  select * into ending from member_details where id = membership;
  if not found then perform refuse('no_access'); end if;

  update memberships set status = 'ended' where id = membership;
  if ending.role = 'minister' and not exists (
    select from memberships
    where department_id = ending.department_id and role = 'minister' and status = 'active'
  ) then
    perform refuse('last_minister');
  end if;

  -- Whoever was removed still knows the PIN.
  if ending.user_id <> caller_id() then
    update department_pins set member_removed = true where department_id = ending.department_id;
  end if;
  return '{}';
end $$;

-- A minister of a church starts another department there, as its only member.
create function create_department(new_id uuid, church uuid, new_name text, most integer) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if not exists (select from caller_departments where church_id = church and role = 'minister') then
    perform refuse('no_access');
  end if;
  perform lock_subject(church::text);

  insert into departments (id, church_id, name) values (new_id, church, new_name)
  on conflict do nothing;
  if not found then return; end if;
  if (select count(*) from departments where church_id = church) > most then
    perform refuse('limit_reached');
  end if;

  insert into memberships (user_id, department_id, role, status, joined_at)
  values (caller_id(), new_id, 'minister', 'active', clock_now());
end $$;

create policy members_read on departments for select using (
  id = any ((select my_departments() || ministered_departments(true))::uuid[])
);

create policy ministers_change on departments for update using (
  id = any ((select ministered_departments(true))::uuid[])
);

grant select on departments, department_details, member_details to ministry_app;
grant update (name, archived) on departments to ministry_app;
