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

create policy own on briefing_reads
  using (user_id = (select caller_id()))
  with check (user_id = caller_id() and (select true from briefings b where b.id = briefing_id));

create policy own on notifications using (
  user_id = (select caller_id())
  and department_id = any ((select my_departments())::uuid[])
  and (type = 'reminder' or (select true from briefings b where b.id = ref_id))
);

-- What the author writes goes to the ministers, and what a minister writes goes to the author.
create function notify_other_party(
  briefing briefings, sender uuid, kind notification_type, sent_at timestamptz
) returns void language sql as $$
  insert into notifications (user_id, department_id, type, ref_id, created_at)
  select m.user_id, m.department_id, kind, briefing.id, sent_at
  from memberships m
  where m.department_id = briefing.department_id and m.status = 'active' and m.user_id <> sender
    and case
      when sender = briefing.author_id then m.role = 'minister' else m.user_id = briefing.author_id
    end
$$;

create function announce_briefing() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform notify_other_party(new, new.author_id, 'newBriefing', new.created_at);
  return null;
end $$;

create trigger announce_briefing after insert on briefings
  for each row execute function announce_briefing();

create function announce_comment() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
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

create view briefing_details with (security_invoker) as
  select b.id, b.department_id, b.student_id, b.author_id, b.priority, b.body, b.status,
    b.created_at, b.last_comment_at, b.open_and_urgent, b.active_at,
    (select s.name from students s where s.id = b.student_id) as student_name,
    colleague_name(b.author_id) as author_name,
    (
      select c.body from comments c where c.briefing_id = b.id order by c.position desc limit 1
    ) as last_comment_body,
    b.author_id <> caller_id() and r.read_through is null as unopened,
    b.last_comment_at is not null and exists (
      select from comments c
      where c.briefing_id = b.id and c.author_id <> caller_id()
        and c.position > coalesce(r.read_through, 0)
    ) as has_unread_comment
  from briefings b
  left join briefing_reads r on r.briefing_id = b.id and r.user_id = (select caller_id());

grant select on briefings, comments, briefing_reads, notifications, briefing_details to ministry_app;
grant insert on briefings, comments, briefing_reads to ministry_app;
grant delete on briefing_reads to ministry_app;
grant update (status) on briefings to ministry_app;
grant update (read_through) on briefing_reads to ministry_app;
grant update (read) on notifications to ministry_app;
