-- How a membership ends or is shut, and what its holder is told.

-- Call with the department locked.
create function close_membership(membership uuid) returns void language plpgsql as $$
declare
  ending memberships := (select m from memberships m where m.id = membership);
  is_own boolean := ending.user_id = caller_id();
  was_active boolean := ending.status = 'active';
begin
  update memberships set
    status = 'ended',
    notice = (case when is_own then null when was_active then 'removed' else 'declined' end)::member_notice,
    departure = case when not was_active then departure when is_own then 'left' else 'removed' end,
    departed_at = case when was_active then clock_now() else departed_at end
  where id = membership;

  if ending.role = 'minister' and not exists (
    select from memberships
    where department_id = ending.department_id and role = 'minister' and status = 'active'
  ) then
    perform refuse('last_minister');
  end if;

  -- An invite that she made would let her back in as a minister.
  delete from invites
  where issued_by = ending.user_id and department_id = ending.department_id and used_by is null;

  -- A removed member may know any PIN. Someone who was declined knows the one that she entered.
  update department_pins set member_removed = true
  where department_id = ending.department_id and not is_own
    and (was_active or issue_id = ending.pin_issue_id);
end $$;

-- Her own can be ended even where the department is closed to her.
create function end_membership(membership uuid, only_pending boolean) returns json
language plpgsql security definer as $$
declare
  held member_status;
begin
  perform lock_subject(department_id::text) from memberships where id = membership;
  select status into held from memberships
  where id = membership and status <> 'ended'
    and (user_id = caller_id() or department_id = any (ministered_departments()));
  if not found then perform refuse('no_access'); end if;
  if only_pending and held = 'active' then perform refuse('already_approved'); end if;
  perform close_membership(membership);
  return '{}';
end $$;

-- For an account that is being erased. Archived departments and inactive churches count too.
create function leave_everything() returns void language plpgsql as $$
declare
  own memberships;
begin
  -- Departments before the account, which is the order in which a join takes its locks.
  perform lock_subject(department_id::text) from memberships
  where user_id = caller_id() order by department_id;
  perform from users where id = caller_id() for no key update;
  for own in select * from memberships where user_id = caller_id() and status <> 'ended' loop
    perform lock_subject(own.department_id::text);
    perform close_membership(own.id);
  end loop;
  update memberships set notice = null where user_id = caller_id() and notice is not null;
end $$;

-- Sets or clears the notices when a department is archived or restored, or a church is switched.
create function tell_members_why() returns trigger language plpgsql security definer as $$
begin
  update memberships m set notice = (case
    when not c.active then 'churchInactive'
    when d.archived and m.role = 'teacher' then 'departmentArchived'
  end)::member_notice
  from departments d join churches c on c.id = d.church_id
  where d.id = m.department_id and m.status <> 'ended'
    and new.id = case tg_table_name when 'churches' then c.id else d.id end;
  return null;
end $$;

create trigger tell_members_why after update of archived on departments
  for each row when (old.archived <> new.archived) execute function tell_members_why();

create trigger tell_members_why after update of active on churches
  for each row when (old.active <> new.active) execute function tell_members_why();
