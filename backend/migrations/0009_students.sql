-- Namesakes and erased students.
alter table students add column name_tag text not null default '';
alter table students add column position bigint generated always as identity;
create index students_by_department on students (department_id);

alter table placements drop constraint placements_student;
alter table placements add constraint placements_student foreign key (student_id, department_id)
  references students (id, department_id) on delete cascade;

with keyed as (
  select *, lower(regexp_replace(name, '[\s\u00a0\u00ad\u200b-\u200f\u2060\u3164\ufeff]', '', 'g')) as key
  from students
), namesakes as (
  select department_id, key, count(distinct birth_year) = count(*) as years_differ
  from keyed group by department_id, key having count(*) > 1
), numbered as (
  select id, birth_year, years_differ, (row_number() over (
    partition by department_id, key order by created_at, position
  ))::integer - 1 as n
  from keyed join namesakes using (department_id, key)
)
update students s set name_tag = case
  when years_differ then numbered.birth_year::text
  else chr(65 + n % 26) || coalesce(nullif(n / 26 + 1, 1)::text, '')
end
from numbered where numbered.id = s.id;
