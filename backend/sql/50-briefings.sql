-- Briefings are seen by their author and the department's ministers, and so is all that hangs on one.

create policy parties_read on briefings for select using (
  department_id = any ((select my_departments())::uuid[]) and (
    author_id = (select caller_id())
    or department_id = any ((select ministered_departments())::uuid[])
  )
);

create policy members_add on briefings for insert with check (
  author_id = caller_id() and department_id = any ((select my_departments())::uuid[])
);

create policy ministers_change on briefings for update using (
  department_id = any ((select ministered_departments())::uuid[])
);

-- These look up one briefing for each row. With EXISTS, the planner may list them all instead.
create policy parties_read on comments for select using (
  (select true from briefings b where b.id = briefing_id)
);

create policy parties_add on comments for insert with check (
  author_id = caller_id() and (select true from briefings b where b.id = briefing_id)
);

create policy own on unread_briefings using (
  user_id = (select caller_id()) and (select true from briefings b where b.id = briefing_id)
);

create policy own on notifications using (
  user_id = (select caller_id())
  and department_id = any ((select my_departments())::uuid[])
  and (type = 'reminder' or (select true from briefings b where b.id = ref_id))
);

-- What the author writes goes to the ministers, and what a minister writes goes to the author.
create function other_party(department uuid, author uuid, sender uuid) returns setof uuid
language sql stable as $$
  select user_id from memberships
  where department_id = department and status = 'active' and user_id <> sender
    and case when sender = author then role = 'minister' else user_id = author end
$$;

-- How many would be notified if the caller wrote in a briefing by that author.
create function count_recipients(department uuid, author uuid) returns integer
language sql stable security definer as $$
  select count(*)::integer from other_party(require_member(department), author, caller_id())
$$;

-- A thread becomes unread for all who can read it now, so a later minister inherits no old news.
create function notify_other_party(
  briefing briefings, sender uuid, kind notification_type, sent_at timestamptz
) returns void language sql as $$
  insert into notifications (user_id, department_id, type, ref_id, created_at)
  select recipient, briefing.department_id, kind, briefing.id, sent_at
  from other_party(briefing.department_id, briefing.author_id, sender) recipient;

  insert into unread_briefings (briefing_id, user_id, department_id, has_reply, open_and_urgent, active_at)
  select briefing.id, reader, briefing.department_id, kind = 'reply',
    briefing.open_and_urgent, briefing.active_at
  from (
    select briefing.author_id
    union select other_party(briefing.department_id, briefing.author_id, briefing.author_id)
  ) readers (reader)
  where reader <> sender
  on conflict (briefing_id, user_id) do update set has_reply = true;
$$;

create function announce_briefing() returns trigger language plpgsql security definer as $$
begin
  perform notify_other_party(new, new.author_id, 'newBriefing', new.created_at);
  return null;
end $$;

create trigger announce_briefing after insert on briefings
  for each row execute function announce_briefing();

create function announce_comment() returns trigger language plpgsql security definer as $$
declare
  briefing briefings;
begin
  update briefings set status = 'open', last_comment_at = new.created_at
  where id = new.briefing_id
  returning * into briefing;
  perform notify_other_party(briefing, new.author_id, 'reply', new.created_at);
  return null;
end $$;

create trigger announce_comment after insert on comments
  for each row execute function announce_comment();

create function reorder_unread() returns trigger language plpgsql security definer as $$
begin
  update unread_briefings set open_and_urgent = new.open_and_urgent, active_at = new.active_at
  where briefing_id = new.id;
  return null;
end $$;

create trigger reorder_unread after update on briefings
  for each row execute function reorder_unread();

-- A reminder is news while its reader still teaches the class, and a child in it is unrecorded.
create function needs_reminder(teacher uuid, class uuid, week date) returns boolean
language plpgsql stable as $$
begin
  return exists (
    select from class_staff s where s.class_id = class and s.user_id = teacher and s.duty = 'teacher'
  ) and exists (
    select from placements_in(week) p
    left join week_records r on r.student_id = p.student_id and r.week_key = week
    where p.class_id = class and coalesce(r.attendance, 'unrecorded') = 'unrecorded'
  );
end $$;

create view briefing_details with (security_invoker) as
  select b.id, b.department_id, b.student_id, b.author_id, b.priority, b.body, b.status,
    b.created_at, b.last_comment_at, b.open_and_urgent, b.active_at,
    (select s.name from students s where s.id = b.student_id) as student_name,
    (
      select k.name from classes k where k.id = (select class_id from students where id = b.student_id)
    ) as class_name,
    coalesce((
      select not n.read from notifications n where n.briefing_id = b.id and n.type = 'newBriefing' limit 1
    ), false) as never_read,
    (select s.name_tag from students s where s.id = b.student_id) as name_tag,
    colleague_name(b.author_id) as author_name,
    (
      select c.body from comments c where c.briefing_id = b.id order by c.position desc limit 1
    ) as last_comment_body,
    (
      select u.has_reply from unread_briefings u
      where u.briefing_id = b.id and u.user_id = (select caller_id())
    ) as unread_has_reply
  from briefings b;

grant select on briefings, comments, unread_briefings, notifications, briefing_details to ministry_app;
grant insert on briefings, comments, unread_briefings to ministry_app;
grant delete on unread_briefings to ministry_app;
grant update (status) on briefings to ministry_app;
grant update (read) on notifications to ministry_app;
