CREATE TYPE "public"."locale" AS ENUM('ko', 'en');--> statement-breakpoint
CREATE TYPE "public"."briefing_priority" AS ENUM('normal', 'urgent');--> statement-breakpoint
CREATE TYPE "public"."briefing_status" AS ENUM('open', 'closed');--> statement-breakpoint
CREATE TYPE "public"."notification_type" AS ENUM('reply', 'newBriefing', 'reminder');--> statement-breakpoint
CREATE TYPE "public"."class_duty" AS ENUM('teacher', 'substitute');--> statement-breakpoint
CREATE TYPE "public"."member_role" AS ENUM('teacher', 'minister');--> statement-breakpoint
CREATE TYPE "public"."member_status" AS ENUM('active', 'pending', 'ended');--> statement-breakpoint
CREATE TYPE "public"."attendance" AS ENUM('unrecorded', 'present', 'absent');--> statement-breakpoint
CREATE TABLE "attempts" (
	"subject" text PRIMARY KEY NOT NULL,
	"failed_at" bigint[] NOT NULL,
	"locked_until" timestamp (3) with time zone,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "attempts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "password_resets" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "password_resets" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "refresh_tokens" (
	"hash" text PRIMARY KEY NOT NULL,
	"sign_in_id" uuid NOT NULL,
	"parent_hash" text,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "refresh_tokens" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sign_ins" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"password_version" integer NOT NULL,
	"last_used_hash" text
);
--> statement-breakpoint
ALTER TABLE "sign_ins" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"password_version" integer DEFAULT 1 NOT NULL,
	"display_name" text NOT NULL,
	"locale" "locale" DEFAULT 'ko' NOT NULL,
	"reminders_on" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "users" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "briefing_reads" (
	"briefing_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"read_through" bigint NOT NULL,
	CONSTRAINT "briefing_reads_pkey" PRIMARY KEY("briefing_id","user_id")
);
--> statement-breakpoint
ALTER TABLE "briefing_reads" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "briefings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"department_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"priority" "briefing_priority" NOT NULL,
	"body" text NOT NULL,
	"status" "briefing_status" DEFAULT 'open' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_comment_at" timestamp (3) with time zone,
	"pressing" boolean GENERATED ALWAYS AS (priority = 'urgent' and status = 'open') STORED NOT NULL,
	"active_at" timestamp (3) with time zone GENERATED ALWAYS AS (coalesce(last_comment_at, created_at)) STORED NOT NULL
);
--> statement-breakpoint
ALTER TABLE "briefings" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "comments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "comments_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"briefing_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"body" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "comments" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"department_id" uuid NOT NULL,
	"type" "notification_type" NOT NULL,
	"ref_id" uuid NOT NULL,
	"week_key" date,
	"created_at" timestamp (3) with time zone NOT NULL,
	"read" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
ALTER TABLE "notifications" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "churches" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"timezone" text NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"registered_at" timestamp (3) with time zone NOT NULL,
	"wrong_pin_count" integer DEFAULT 0 NOT NULL,
	"reminded_week" date
);
--> statement-breakpoint
ALTER TABLE "churches" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "class_staff" (
	"class_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"duty" "class_duty" NOT NULL,
	"department_id" uuid NOT NULL,
	CONSTRAINT "class_staff_pkey" PRIMARY KEY("class_id","user_id","duty")
);
--> statement-breakpoint
ALTER TABLE "class_staff" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "classes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"department_id" uuid NOT NULL,
	"name" text NOT NULL,
	"archived" boolean DEFAULT false NOT NULL,
	CONSTRAINT "classes_in_department" UNIQUE("id","department_id")
);
--> statement-breakpoint
ALTER TABLE "classes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "department_pins" (
	"department_id" uuid PRIMARY KEY NOT NULL,
	"issue_id" uuid NOT NULL,
	"salt" text NOT NULL,
	"hash" text NOT NULL,
	"issued_at" timestamp (3) with time zone NOT NULL,
	"wrong_pin_count_at_issue" integer NOT NULL,
	"member_removed" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
ALTER TABLE "department_pins" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "departments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"church_id" uuid NOT NULL,
	"name" text NOT NULL,
	"archived" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
ALTER TABLE "departments" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "invites" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"church_id" uuid NOT NULL,
	"department_id" uuid,
	"used_by" uuid,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "invites" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "memberships" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"department_id" uuid NOT NULL,
	"chosen_class_id" uuid,
	"role" "member_role" NOT NULL,
	"status" "member_status" NOT NULL,
	"joined_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "memberships_once" UNIQUE("user_id","department_id")
);
--> statement-breakpoint
ALTER TABLE "memberships" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "placements" (
	"student_id" uuid NOT NULL,
	"first_week" date NOT NULL,
	"last_week" date DEFAULT 'infinity' NOT NULL,
	"class_id" uuid NOT NULL,
	"department_id" uuid NOT NULL,
	CONSTRAINT "placements_pkey" PRIMARY KEY("student_id","first_week"),
	CONSTRAINT "placements_in_order" CHECK ("placements"."first_week" <= "placements"."last_week")
);
--> statement-breakpoint
ALTER TABLE "placements" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "replaced_memos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"student_id" uuid NOT NULL,
	"week_key" date NOT NULL,
	"department_id" uuid NOT NULL,
	"memo" text,
	"author_id" uuid NOT NULL,
	"written_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "replaced_memos" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "students" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"department_id" uuid NOT NULL,
	"class_id" uuid NOT NULL,
	"name" text NOT NULL,
	"birth_year" integer,
	"guardian_note" text DEFAULT '' NOT NULL,
	"archived" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "students_in_department" UNIQUE("id","department_id")
);
--> statement-breakpoint
ALTER TABLE "students" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "week_records" (
	"student_id" uuid NOT NULL,
	"week_key" date NOT NULL,
	"department_id" uuid NOT NULL,
	"attendance" "attendance" DEFAULT 'unrecorded' NOT NULL,
	"attendance_at" timestamp (3) with time zone,
	"attendance_by" uuid,
	"attendance_device" text,
	"memo" text DEFAULT '' NOT NULL,
	"memo_at" timestamp (3) with time zone,
	"memo_by" uuid,
	"memo_device" text,
	"has_replaced_memos" boolean DEFAULT false NOT NULL,
	"seen_writes" bigint[] DEFAULT '{}' NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "week_records_pkey" PRIMARY KEY("student_id","week_key"),
	CONSTRAINT "week_records_on_sunday" CHECK (extract(dow from "week_records"."week_key") = 0)
);
--> statement-breakpoint
ALTER TABLE "week_records" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "password_resets" ADD CONSTRAINT "password_resets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refresh_tokens" ADD CONSTRAINT "refresh_tokens_sign_in_id_sign_ins_id_fk" FOREIGN KEY ("sign_in_id") REFERENCES "public"."sign_ins"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_ins" ADD CONSTRAINT "sign_ins_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "briefing_reads" ADD CONSTRAINT "briefing_reads_briefing_id_briefings_id_fk" FOREIGN KEY ("briefing_id") REFERENCES "public"."briefings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "briefing_reads" ADD CONSTRAINT "briefing_reads_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "briefings" ADD CONSTRAINT "briefings_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "briefings" ADD CONSTRAINT "briefings_student" FOREIGN KEY ("student_id","department_id") REFERENCES "public"."students"("id","department_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_briefing_id_briefings_id_fk" FOREIGN KEY ("briefing_id") REFERENCES "public"."briefings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_department_id_departments_id_fk" FOREIGN KEY ("department_id") REFERENCES "public"."departments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "class_staff" ADD CONSTRAINT "class_staff_class" FOREIGN KEY ("class_id","department_id") REFERENCES "public"."classes"("id","department_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "class_staff" ADD CONSTRAINT "class_staff_member" FOREIGN KEY ("user_id","department_id") REFERENCES "public"."memberships"("user_id","department_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "classes" ADD CONSTRAINT "classes_department_id_departments_id_fk" FOREIGN KEY ("department_id") REFERENCES "public"."departments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "department_pins" ADD CONSTRAINT "department_pins_department_id_departments_id_fk" FOREIGN KEY ("department_id") REFERENCES "public"."departments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "departments" ADD CONSTRAINT "departments_church_id_churches_id_fk" FOREIGN KEY ("church_id") REFERENCES "public"."churches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_church_id_churches_id_fk" FOREIGN KEY ("church_id") REFERENCES "public"."churches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_department_id_departments_id_fk" FOREIGN KEY ("department_id") REFERENCES "public"."departments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_used_by_users_id_fk" FOREIGN KEY ("used_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_department_id_departments_id_fk" FOREIGN KEY ("department_id") REFERENCES "public"."departments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_class" FOREIGN KEY ("chosen_class_id","department_id") REFERENCES "public"."classes"("id","department_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "placements" ADD CONSTRAINT "placements_student" FOREIGN KEY ("student_id","department_id") REFERENCES "public"."students"("id","department_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "placements" ADD CONSTRAINT "placements_class" FOREIGN KEY ("class_id","department_id") REFERENCES "public"."classes"("id","department_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "replaced_memos" ADD CONSTRAINT "replaced_memos_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "replaced_memos" ADD CONSTRAINT "replaced_memos_student" FOREIGN KEY ("student_id","department_id") REFERENCES "public"."students"("id","department_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "replaced_memos" ADD CONSTRAINT "replaced_memos_record" FOREIGN KEY ("student_id","week_key") REFERENCES "public"."week_records"("student_id","week_key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "students" ADD CONSTRAINT "students_class" FOREIGN KEY ("class_id","department_id") REFERENCES "public"."classes"("id","department_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "week_records" ADD CONSTRAINT "week_records_student" FOREIGN KEY ("student_id","department_id") REFERENCES "public"."students"("id","department_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "refresh_tokens_sign_in" ON "refresh_tokens" USING btree ("sign_in_id");--> statement-breakpoint
CREATE INDEX "refresh_tokens_expiry" ON "refresh_tokens" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "sign_ins_user" ON "sign_ins" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "briefings_box" ON "briefings" USING btree ("department_id","pressing","active_at","id");--> statement-breakpoint
CREATE INDEX "comments_thread" ON "comments" USING btree ("briefing_id","position");--> statement-breakpoint
CREATE INDEX "notifications_inbox" ON "notifications" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "notifications_one_reminder" ON "notifications" USING btree ("user_id","ref_id","week_key");--> statement-breakpoint
CREATE INDEX "class_staff_user" ON "class_staff" USING btree ("user_id","department_id");--> statement-breakpoint
CREATE INDEX "classes_department" ON "classes" USING btree ("department_id");--> statement-breakpoint
CREATE INDEX "departments_church" ON "departments" USING btree ("church_id");--> statement-breakpoint
CREATE INDEX "memberships_department" ON "memberships" USING btree ("department_id");--> statement-breakpoint
CREATE INDEX "placements_by_class" ON "placements" USING btree ("class_id");--> statement-breakpoint
CREATE INDEX "replaced_memos_by_record" ON "replaced_memos" USING btree ("student_id","week_key");--> statement-breakpoint
CREATE INDEX "students_by_class" ON "students" USING btree ("class_id");