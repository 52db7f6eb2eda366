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
grant update (name, archived) on classes to ministry_app;
grant update (class_id, name, birth_year, guardian_note, archived) on students to ministry_app;
grant update (first_week, last_week) on placements to ministry_app;
