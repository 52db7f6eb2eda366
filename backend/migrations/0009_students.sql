-- Namesakes and erased students.
alter table students add column name_tag text not null default '';
