alter table live.changes
  add column class_id uuid,
  drop constraint changes_once,
  add constraint changes_once unique nulls not distinct
    (audience, transaction_id, topic, student_id, week_key, class_id);
