-- Bulk marks, memo versions, past assignments and the log of changes.

alter table week_records
  add column bulk_at timestamp (3) with time zone,
  add column bulk_by uuid,
  add column missed_memo_at timestamp (3) with time zone,
  drop constraint week_records_student,
  add constraint week_records_student foreign key (student_id, department_id)
    references students (id, department_id) on delete cascade;
create index week_records_with_memo on week_records (student_id, week_key) where memo <> '';
create index week_records_present on week_records (student_id, week_key) where attendance = 'present';

alter table replaced_memos
  add column stays_until_dismissed boolean not null default true,
  drop constraint replaced_memos_record,
  drop constraint replaced_memos_student,
  add constraint replaced_memos_student foreign key (student_id, department_id)
    references students (id, department_id) on delete cascade;
alter table replaced_memos alter column stays_until_dismissed set default false;
create index replaced_memos_by_author on replaced_memos (author_id, written_at) where memo is not null;

create table memo_versions (
  id uuid primary key default gen_random_uuid(),
  student_id uuid not null,
  week_key date not null,
  department_id uuid not null,
  memo text not null,
  author_id uuid not null constraint memo_versions_author_id_users_id_fk references users (id),
  written_at timestamp (3) with time zone not null,
  constraint memo_versions_student foreign key (student_id, department_id)
    references students (id, department_id) on delete cascade
);
create index memo_versions_by_record on memo_versions (student_id, week_key);

create table record_writers (
  department_id uuid not null,
  user_id uuid not null,
  constraint record_writers_pkey primary key (department_id, user_id)
);
insert into record_writers
  select department_id, writer from week_records, unnest(array[attendance_by, memo_by]) writer
  where writer is not null
  union select department_id, author_id from replaced_memos;

create table staff_terms (
  class_id uuid not null,
  user_id uuid not null,
  duty class_duty not null,
  department_id uuid not null,
  assigned_at timestamp (3) with time zone not null,
  ended_at timestamp (3) with time zone,
  constraint staff_terms_class foreign key (class_id, department_id)
    references classes (id, department_id) on delete cascade
);
create index staff_terms_by_class on staff_terms (class_id);
create index staff_terms_by_user on staff_terms (user_id);
-- Nobody knows when these began, so every earlier week goes on naming them.
insert into staff_terms select class_id, user_id, duty, department_id, '-infinity' from class_staff;

create table past_placements (
  student_id uuid not null,
  first_week date not null,
  last_week date not null,
  class_id uuid not null,
  department_id uuid not null,
  ended_at timestamp (3) with time zone not null,
  constraint past_placements_student foreign key (student_id, department_id)
    references students (id, department_id) on delete cascade
);
create index past_placements_by_student on past_placements (student_id);

create table erased_students (id uuid primary key, department_id uuid not null);
create index erased_students_by_department on erased_students (department_id);

create schema live;

create table live.changes (
  audience uuid not null,
  transaction_id bigint not null default pg_current_xact_id()::text::bigint,
  topic text not null,
  student_id uuid,
  week_key date,
  constraint changes_once unique nulls not distinct
    (audience, transaction_id, topic, student_id, week_key)
);

create table live.change_log (
  database_id uuid primary key default gen_random_uuid(),
  pruned_below bigint not null default 0,
  next_prune_below bigint not null default 0
);
insert into live.change_log default values;

alter table memo_versions enable row level security;
alter table record_writers enable row level security;
alter table staff_terms enable row level security;
alter table past_placements enable row level security;
alter table erased_students enable row level security;
alter table live.changes enable row level security;
alter table live.change_log enable row level security;
