-- A class's name and teachers can change from a Sunday.

alter table classes add column former_names jsonb, add column first_week date;

alter table staff_terms
  add column first_week date,
  add column last_week date,
  add column given_up boolean not null default false;

update staff_terms t set given_up = true
from memberships m
where (m.user_id, m.department_id) = (t.user_id, t.department_id)
  and m.departure = 'left' and m.departed_at = t.ended_at;
