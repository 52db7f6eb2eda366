-- All that the restricted role may touch. Accounts, tokens, PINs and invites are not among it.

grant select on
  departments, classes, class_staff, students, placements, week_records, replaced_memos,
  briefings, comments, briefing_reads, notifications,
  caller_departments, caller_classes, department_details, member_details, briefing_details
to ministry_app;
--> statement-breakpoint
grant insert on
  classes, class_staff, students, placements, week_records, replaced_memos,
  briefings, comments, briefing_reads
to ministry_app;
--> statement-breakpoint
grant delete on class_staff, placements, briefing_reads to ministry_app;
--> statement-breakpoint
grant update (name, archived) on departments, classes to ministry_app;
--> statement-breakpoint
grant update (class_id, name, birth_year, guardian_note, archived) on students to ministry_app;
--> statement-breakpoint
grant update (first_week, last_week) on placements to ministry_app;
--> statement-breakpoint
grant update (
  attendance, attendance_at, attendance_by, attendance_device, memo, memo_at, memo_by, memo_device,
  has_replaced_memos, seen_writes, revision
) on week_records to ministry_app;
--> statement-breakpoint
grant update (memo) on replaced_memos to ministry_app;
--> statement-breakpoint
grant update (status) on briefings to ministry_app;
--> statement-breakpoint
grant update (read_through) on briefing_reads to ministry_app;
--> statement-breakpoint
grant update (read) on notifications to ministry_app;
--> statement-breakpoint
-- Any role may name a caller, so no other role may run the functions that believe it.
revoke execute on all functions in schema public from public;
--> statement-breakpoint
grant execute on all functions in schema public to ministry_app;
