-- One list of a record's texts takes the place of its versions and its collisions.

create table memo_texts (
  -- Made from the edit, so that it is the same when that is sent again after a restore.
  id uuid not null,
  -- The order of arrival, which settles equal stamps.
  position bigint generated always as identity,
  student_id uuid not null,
  week_key date not null,
  department_id uuid not null,
  -- Null once deleted or pushed out. The row goes on saying what the edit replaced.
  memo text,
  author_id uuid not null,
  -- With the author, this names the writer. Null where that is unknown.
  device text,
  -- Everyone whose words it holds, in order.
  writer_ids uuid[] not null,
  -- The stamp that it counts by, and the one that its writer gave it.
  written_at timestamp (3) with time zone not null,
  sent_at timestamp (3) with time zone,
  -- The stamp of the text that was in her field, if that had not arrived.
  awaited_at timestamp (3) with time zone,
  added_ids uuid[],
  -- Who replaced or hid it. Empty while it stands.
  replaced_by uuid[] not null
) with (fillfactor = 90);

insert into memo_texts (
  id, student_id, week_key, department_id, memo, author_id, device, writer_ids, written_at, replaced_by
)
select id, student_id, week_key, department_id, memo, author_id, null, array[author_id], written_at,
  array[author_id]
from memo_versions
union all
select id, student_id, week_key, department_id, memo, author_id, null, array[author_id], written_at,
  case when memo is null then array[author_id] else '{}' end
from replaced_memos
union all
select gen_random_uuid(), student_id, week_key, department_id, memo, memo_by, coalesce(memo_device, ''),
  array[memo_by], memo_at, '{}'
from week_records where memo_at is not null and memo_by is not null;

create index memo_texts_by_record on memo_texts (student_id, week_key);
alter table memo_texts
  add primary key (id),
  add constraint memo_texts_student foreign key (student_id, department_id)
    references students (id, department_id) on delete cascade,
  enable row level security;

drop table memo_versions, replaced_memos;

alter table week_records drop column missed_memo_at, add column memo_writers uuid[];
create index week_records_with_other_texts on week_records (department_id) where has_replaced_memos;

alter table live.change_log add column pruned_at timestamp (3) with time zone;
