-- What the briefing box and notifications are listed by.
alter table briefings rename column pressing to open_and_urgent;
--> statement-breakpoint
create index briefings_open on briefings (department_id, open_and_urgent, active_at, id)
  where status = 'open';
--> statement-breakpoint
create index briefings_by_student on briefings (student_id);
--> statement-breakpoint
create index briefings_by_author on briefings (author_id, created_at);
--> statement-breakpoint
create index comments_by_author on comments (author_id, created_at);
--> statement-breakpoint

-- Erasing a student erases her briefings, and all that hangs on them.
alter table briefings drop constraint briefings_student,
  add constraint briefings_student foreign key (student_id, department_id)
    references students (id, department_id) on delete cascade;
--> statement-breakpoint
alter table comments drop constraint comments_briefing_id_briefings_id_fk,
  add constraint comments_briefing_id_briefings_id_fk foreign key (briefing_id)
    references briefings (id) on delete cascade;
--> statement-breakpoint
alter table notifications
  add column briefing_id uuid generated always as (case when type <> 'reminder' then ref_id end) stored,
  add constraint notifications_briefing_id_briefings_id_fk foreign key (briefing_id)
    references briefings (id) on delete cascade;
--> statement-breakpoint
create index notifications_by_briefing on notifications (briefing_id);
--> statement-breakpoint

-- What is unread is stored, in place of what has been read, which only ever grows.
create table unread_briefings (
  briefing_id uuid not null
    constraint unread_briefings_briefing_id_briefings_id_fk references briefings (id) on delete cascade,
  user_id uuid not null constraint unread_briefings_user_id_users_id_fk references users (id),
  department_id uuid not null,
  has_reply boolean not null,
  open_and_urgent boolean not null,
  active_at timestamp(3) with time zone not null,
  constraint unread_briefings_pkey primary key (briefing_id, user_id)
);
--> statement-breakpoint
alter table unread_briefings enable row level security;
--> statement-breakpoint
create index unread_briefings_box on unread_briefings (user_id, open_and_urgent, active_at, briefing_id);
--> statement-breakpoint
create index unread_briefings_replies on unread_briefings (user_id, open_and_urgent, active_at, briefing_id)
  where has_reply;
--> statement-breakpoint
insert into unread_briefings
  select b.id, m.user_id, b.department_id, news.has_reply, b.open_and_urgent, b.active_at
  from briefings b
  join memberships m on m.department_id = b.department_id and (
    m.user_id = b.author_id
    or (m.role = 'minister' and m.status = 'active' and m.joined_at <= b.active_at)
  )
  left join briefing_reads r on r.briefing_id = b.id and r.user_id = m.user_id
  cross join lateral (
    select exists (
      select from comments c
      where c.briefing_id = b.id and c.author_id <> m.user_id
        and c.position > coalesce(r.read_through, 0)
    ) as has_reply
  ) news
  where news.has_reply or (m.user_id <> b.author_id and r.read_through is null)
  on conflict do nothing;
--> statement-breakpoint
drop table briefing_reads;
