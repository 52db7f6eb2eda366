-- Deleting a student's row erases her: everything about her goes by cascade.

-- Her department, also once she is erased, so that erasing her again is harmless.
create function department_of_student(student uuid) returns uuid
language plpgsql stable security definer as $$
begin
  return (
    select department_id from (
      select id, department_id from students union all select id, department_id from erased_students
    ) known
    where id = student and department_id = any (my_departments())
    limit 1
  );
end $$;

-- A late retry of the request that added her must not bring her back.
create function refuse_erased_ids() returns trigger language plpgsql security definer as $$
begin
  if exists (select from added join erased_students using (id)) then perform refuse('id_taken'); end if;
  return null;
end $$;

create trigger stay_erased after insert on students referencing new table as added
  for each statement execute function refuse_erased_ids();
