-- How a membership begins. The functions that are not `security definer` check nobody's rights,
-- and work only for the tables' owner, after the server has checked a PIN or an invite.

-- An admitted member teaches the class that she chose. One who has gone teaches nothing.
create function keep_class_staff() returns trigger language plpgsql as $$
begin
  if new.status = 'ended' then
    delete from class_staff where user_id = new.user_id and department_id = new.department_id;
  elsif new.status = 'active' and old.status is distinct from 'active' then
    perform teach_chosen_class(new);
  end if;
  return null;
end $$;

create trigger keep_class_staff after insert or update of status on memberships
  for each row execute function keep_class_staff();

-- Nothing that she does later undoes this. It only ever grows within a department, which is
-- locked, so that dismissing one join never hides a later one, whatever the clock says.
create function note_admission() returns trigger language plpgsql as $$
begin
  new.admitted_at := greatest(clock_now(), (
    select max(admitted_at) + interval '1 millisecond' from memberships
    where department_id = new.department_id
  ));
  new.joins_seen_through := new.admitted_at;
  return new;
end $$;

create trigger note_admission before insert or update of status on memberships
  for each row when (new.status = 'active') execute function note_admission();

create function teach_chosen_class(m memberships) returns void language sql as $$
  insert into class_staff (class_id, user_id, duty, department_id)
  select id, m.user_id, 'teacher', department_id
  from classes where id = m.chosen_class_id and not archived
  on conflict do nothing
$$;

-- Holds the department's other membership changes back until this transaction ends.
create function admits_members(department uuid) returns boolean language plpgsql as $$
begin
  perform lock_subject(department::text);
  return exists (
    select from departments d join churches c on c.id = d.church_id
    where d.id = department and not d.archived and c.active
  );
end $$;

create function own_membership(department uuid) returns json language sql stable as $$
  select membership_json(m) from member_details m
  where m.user_id = caller_id() and m.department_id = department
$$;

create function add_membership(
  department uuid, new_role member_role, new_status member_status, class uuid, pin_issue uuid
) returns json language plpgsql as $$
begin
  -- Waits for an erasure that is under way.
  perform from users where id = caller_id() and display_name <> '' for share;
  if not found then perform refuse('unauthenticated'); end if;

  insert into memberships (
    user_id, department_id, role, status, chosen_class_id, pin_issue_id, joined_at
  ) values (caller_id(), department, new_role, new_status, class, pin_issue, clock_now())
  on conflict (user_id, department_id) do update set
    role = new_role, status = new_status, chosen_class_id = class, pin_issue_id = pin_issue,
    joined_at = clock_now(), notice = null;
  return own_membership(department);
end $$;

-- Even if what she wrote has been overwritten since.
create function has_recorded(person uuid, department uuid) returns boolean language plpgsql stable as $$
begin
  return exists (select from record_writers where department_id = department and user_id = person);
end $$;

create function require_open_class(class uuid, department uuid) returns void language plpgsql as $$
declare
  is_archived boolean := (select archived from classes where id = class and department_id = department);
begin
  if class is not null and is_archived is null then perform refuse('no_access'); end if;
  if is_archived then perform refuse('class_archived'); end if;
end $$;

create function join_as_teacher(department uuid, pin_issue uuid, has_key boolean, class uuid)
returns json language plpgsql as $$
declare
  pin pin_states;
  must_wait boolean;
begin
  if not admits_members(department) then perform refuse('no_access'); end if;
  if own_membership(department) is not null then return own_membership(department); end if;

  select * into pin from pin_states where department_id = department and issue_id = pin_issue;
  if not found then perform refuse('pin_changed'); end if;
  perform require_open_class(class, department);

  -- Otherwise leaving would be a way to pick another class, or back to an account's old briefings.
  must_wait := has_recorded(caller_id(), department) or exists (
    select from briefings where department_id = department and author_id = caller_id()
  );
  must_wait := must_wait or case when has_key then pin.is_key_guarded else pin.guard is not null end;
  return add_membership(
    department, 'teacher', (case when must_wait then 'pending' else 'active' end)::member_status,
    class, pin_issue
  );
end $$;

create function join_as_minister(department uuid) returns json language sql as $$
  select add_membership(department, 'minister', 'active', null, null)
$$;

-- The caller becomes its only member. Gives null when the id is already in use.
create function start_department(new_id uuid, church uuid, new_name text, most integer) returns json
language plpgsql as $$
begin
  perform lock_subject(church::text);
  insert into departments (id, church_id, name) values (new_id, church, new_name)
  on conflict do nothing;
  if not found then return null; end if;
  if (select count(*) from departments where church_id = church) > most then
    perform refuse('limit_reached');
  end if;
  return join_as_minister(new_id);
end $$;

create function create_department(new_id uuid, church uuid, new_name text, most integer) returns void
language plpgsql security definer as $$
begin
  if not exists (select from caller_departments where church_id = church and role = 'minister') then
    perform refuse('no_access');
  end if;
  perform start_department(new_id, church, new_name, most);
end $$;

create function approve_membership(membership uuid) returns json
language plpgsql security definer as $$
begin
  perform lock_as_minister((select department_id from memberships where id = membership));
  update memberships set status = 'active', joined_at = clock_now()
  where id = membership and status = 'pending';
  if not exists (select from member_details where id = membership) then
    perform refuse('no_access');
  end if;
  return (select membership_json(m) from member_details m where m.id = membership);
end $$;

create function mark_joins_seen(department uuid, through timestamptz) returns json
language plpgsql security definer as $$
begin
  perform require_minister(department);
  -- Joins that are still to come cannot have been seen.
  update memberships
  set joins_seen_through = greatest(joins_seen_through, least(through, (
    select max(admitted_at) from memberships where department_id = department
  )))
  where department_id = department and user_id = caller_id();
  return '{}';
end $$;

create function may_change_class(membership uuid) returns boolean language sql stable as $$
  select role = 'minister' or not has_recorded(user_id, department_id)
  from memberships where id = membership
$$;

-- Swaps the class that her membership shows. Any other duty was a minister's doing, and stays.
create function change_class(membership uuid, class uuid) returns json
language plpgsql security definer as $$
declare
  held member_details;
  changed memberships;
begin
  perform lock_subject(department_id::text) from memberships where id = membership;
  select * into held from member_details where id = membership and not department_archived;
  if not found then perform refuse('no_access'); end if;
  if class is not distinct from held.class_id then return membership_json(held); end if;

  perform require_open_class(class, held.department_id);
  if held.user_id = caller_id() and not may_change_class(membership) then
    perform refuse('already_recorded');
  end if;
  delete from class_staff where class_id = held.class_id and user_id = held.user_id and duty = 'teacher';
  update memberships set chosen_class_id = class where id = membership returning * into changed;
  if changed.status = 'active' then perform teach_chosen_class(changed); end if;
  return (select membership_json(m) from member_details m where m.id = membership);
end $$;

-- Whoever holds a reset code can become that person, so the account must open nothing that is
-- closed to the minister. A request that is still pending counts, since it may be approved.
create function may_reset_password(minister uuid, person uuid) returns boolean language sql stable as $$
  select coalesce(bool_and(
    theirs.role = 'teacher' and exists (
      select from memberships hers
      join departments d on d.id = hers.department_id
      join churches c on c.id = d.church_id
      where hers.user_id = minister and hers.department_id = theirs.department_id
        and hers.role = 'minister' and hers.status = 'active' and c.active
    )
  ), false)
  from memberships theirs where theirs.user_id = person and theirs.status <> 'ended'
$$;

create function caller_may_reset_password(person uuid) returns boolean
language sql stable security definer as $$
  select may_reset_password(caller_id(), person)
$$;
