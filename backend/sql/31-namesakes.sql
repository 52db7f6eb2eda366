-- Keeps students.name_tag: empty for a name of her own, else the birth year where the years of all
-- who share it differ, else a letter. A letter stays with its holder when others come and go.

create function name_key(name text) returns text language sql immutable as $$
  select lower(regexp_replace(name, '[\s\u00a0\u00ad\u200b-\u200f\u2060\u3164\ufeff]', '', 'g'))
$$;

-- A to Z, then A2 to Z2, and so on, counting from 0.
create function letter_tag(n integer) returns text language sql immutable as $$
  select chr(65 + n % 26) || coalesce(nullif(n / 26 + 1, 1)::text, '')
$$;

create function tag_namesakes(department uuid, keys text[]) returns void language plpgsql as $$
declare
  namesakes record;
begin
  for namesakes in
    select count(*)::integer as size, count(distinct birth_year) = count(*) as years_differ,
      array_agg(id) as ids, array_agg(name_tag) as tags,
      array_agg(id order by created_at, position) filter (where name_tag !~ '^[A-Z]') as unlettered
    from students
    where department_id = department and name_key(name) in (select unnest(keys))
    group by name_key(name)
    having count(*) > 1 or max(name_tag) <> ''
  loop
    if namesakes.size = 1 then
      update students set name_tag = '' where id = any (namesakes.ids);
    elsif namesakes.years_differ then
      update students set name_tag = birth_year
      where id = any (namesakes.ids) and name_tag <> birth_year::text;
    else
      update students s set name_tag = given.tag
      from unnest(namesakes.unlettered, array(
        select letter_tag(n) from generate_series(0, namesakes.size - 1) n
        where letter_tag(n) not in (select unnest(namesakes.tags)) order by n
      )) given (id, tag)
      where s.id = given.id;
    end if;
  end loop;
end $$;

create function tag_after_adding_or_erasing() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform tag_namesakes(department_id, array_agg(name_key(name))) from changed group by department_id;
  return null;
end $$;

create function tag_after_editing() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  -- Her letter may be someone else's among her new namesakes.
  update students set name_tag = '' where id = new.id and name_key(old.name) <> name_key(new.name);
  perform tag_namesakes(new.department_id, array[name_key(old.name), name_key(new.name)]);
  return null;
end $$;

create trigger tag_added after insert on students referencing new table as changed
  for each statement execute function tag_after_adding_or_erasing();

create trigger tag_erased after delete on students referencing old table as changed
  for each statement execute function tag_after_adding_or_erasing();

create trigger tag_edited after update of name, birth_year on students for each row
  when ((old.name, old.birth_year) is distinct from (new.name, new.birth_year))
  execute function tag_after_editing();
