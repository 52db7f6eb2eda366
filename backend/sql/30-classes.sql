-- Classes and the students in them.

-- Members read a department's rows, and only its ministers arrange them.
do $$
declare
  arranged text;
  member text := 'department_id = any ((select my_departments())::uuid[])';
  minister text := 'department_id = any ((select ministered_departments())::uuid[])';
begin
  foreach arranged in array array['classes', 'class_staff', 'students', 'placements'] loop
    execute format('create policy members_read on %I for select using (%s)', arranged, member);
    execute format('create policy ministers_add on %I for insert with check (%s)', arranged, minister);
    execute format('create policy ministers_change on %I for update using (%s)', arranged, minister);
    execute format('create policy ministers_remove on %I for delete using (%s)', arranged, minister);
  end loop;
end $$;

grant select, insert on classes, class_staff, students, placements to ministry_app;
grant delete on class_staff, students, placements to ministry_app;
grant update (name, former_names, archived) on classes to ministry_app;
grant update (class_id, name, name_tag, birth_year, guardian_note, archived) on students to ministry_app;
grant update (first_week, last_week) on placements to ministry_app;

-- What a class was called in a week, or null if that is its newest name.
create function former_name(former_names jsonb, week date) returns text
language plpgsql stable strict as $$
begin
  return (select value from jsonb_each_text(former_names) where key::date >= week order by key limit 1);
end $$;

-- What `former_names` must be for the weeks before this one to keep their names.
create function names_before(class classes, week date) returns jsonb language sql stable as $$
  select jsonb_object_agg(key, value) from (
    select key, value from jsonb_each_text(class.former_names) where key::date < week
    union select (week - 7)::text, coalesce(former_name(class.former_names, week - 7), class.name)
  ) kept
$$;
