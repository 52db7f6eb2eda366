-- Memberships and departments: what a member sees of them.

-- Why joins with a department's present PIN wait for approval, if they do, and whether those with
-- its key do too. A key that is used up guards both kinds, or its holder would guess on and then
-- join without it.
create view pin_states as
  select p.department_id, p.issue_id, p.issued_at,
    case
      when p.member_removed then 'memberRemoved'
      when guessed.with_key or guessed.without_key then 'wrongPins'
    end as guard,
    p.member_removed or guessed.with_key as is_key_guarded
  from department_pins p
  join departments d on d.id = p.department_id
  join churches c on c.id = d.church_id,
  lateral (select
    not p.is_public and p.wrong_pins_with_key >= 50,
    not p.is_public and c.wrong_pin_count - p.wrong_pin_count_at_issue >= 15
  ) guessed (with_key, without_key);

create view department_details with (security_barrier) as
  select d.id, d.church_id, d.name, d.archived, p.issued_at as pin_updated_at, p.guard as pin_guard,
    p.issue_id as pin_issue_id, coalesce(p.is_key_guarded, false) as invitation_guarded,
    (
      select count(*)::integer from briefings b where b.department_id = d.id and b.status = 'open'
    ) as open_briefing_count,
    (
      select count(*)::integer from memberships m
      where m.department_id = d.id and m.status = 'pending'
    ) as pending_count,
    (
      -- One who has already gone again is listed too, since she could read everything meanwhile.
      select coalesce(json_agg(json_build_object(
        'id', m.id, 'displayName', u.display_name, 'role', m.role, 'joinedAt', iso(m.admitted_at),
        'className', (select name from classes where id = m.chosen_class_id),
        'hasLeft', m.status <> 'active'
      ) order by m.admitted_at, m.id), '[]')
      from memberships own
      join memberships m on m.department_id = own.department_id and m.id <> own.id
        and m.admitted_at > own.joins_seen_through
      join users u on u.id = m.user_id
      where own.department_id = d.id and own.user_id = caller_id()
    ) as new_joins,
    array(
      select name from departments where church_id = d.church_id and id <> d.id order by name
    ) as other_department_names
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

-- All that the caller holds or has held, whether or not it is open to her.
create view own_memberships as
  select m.id, m.status, m.notice, m.joined_at, m.department_id,
    d.name as department_name, c.name as church_name
  from memberships m
  join departments d on d.id = m.department_id
  join churches c on c.id = d.church_id
  where m.user_id = caller_id();

create function get_me() returns json language plpgsql stable security definer as $$
begin
  return (
    select json_build_object(
      'id', u.id, 'email', u.email, 'displayName', u.display_name,
      'locale', u.locale, 'localeChosen', u.locale_chosen, 'remindersOn', u.reminders_on,
      'memberships', array(
        select membership_json(m) from member_details m
        where m.user_id = u.id order by m.joined_at, m.id
      ),
      'lostMemberships', array(
        select json_build_object(
          'id', id, 'reason', notice, 'departmentName', department_name, 'churchName', church_name
        )
        from own_memberships where notice is not null order by joined_at, id
      ),
      'closedMemberships', array(
        select json_build_object(
          'id', id, 'departmentId', department_id,
          'departmentName', department_name, 'churchName', church_name
        )
        from own_memberships m
        where status <> 'ended' and (select true from member_details where id = m.id) is null
        order by joined_at, id
      )
    )
    from users u where u.id = caller_id()
  );
end $$;

-- Who left or was removed lately, with the classes that she had then.
create function list_former_members(department uuid, days integer) returns json
language plpgsql stable security definer as $$
declare
  since timestamptz := clock_now() - make_interval(hours => 24 * days);
begin
  perform require_minister(department);
  return (
    select coalesce(json_agg(json_build_object(
      'id', m.id, 'displayName', u.display_name,
      'email', case when u.display_name <> '' then u.email end,
      'departure', m.departure, 'departedAt', iso(m.departed_at),
      'joinedAt', case when m.joined_at <= m.departed_at then iso(m.joined_at) end,
      'classes', array(
        select json_build_object('id', k.id, 'name', k.name, 'duty', s.duty)
        from staff_terms s join classes k on k.id = s.class_id
        where s.user_id = m.user_id and s.department_id = department and s.ended_at = m.departed_at
        group by k.id, s.duty order by s.duty, k.name collate "C"
      )
    )), '[]')
    from memberships m join users u on u.id = m.user_id
    where m.department_id = department and m.status <> 'active' and m.departed_at > since
  );
end $$;

create policy members_read on departments for select using (
  id = any ((select my_departments() || ministered_departments(true))::uuid[])
);

create policy ministers_change on departments for update using (
  id = any ((select ministered_departments(true))::uuid[])
);

grant select on departments, department_details, member_details to ministry_app;
grant update (name, archived) on departments to ministry_app;
