-- Why a membership ended, which PIN it came by, and who made a code.
CREATE TYPE "public"."member_departure" AS ENUM('left', 'removed');--> statement-breakpoint
CREATE TYPE "public"."member_notice" AS ENUM('declined', 'removed', 'departmentArchived', 'churchInactive');--> statement-breakpoint
ALTER TABLE "memberships"
  ADD COLUMN "pin_issue_id" uuid,
  ADD COLUMN "departure" "member_departure",
  ADD COLUMN "departed_at" timestamp (3) with time zone,
  ADD COLUMN "notice" "member_notice",
  ADD COLUMN "joins_seen_through" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "locale_chosen" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "invites" ADD COLUMN "issued_by" uuid
  CONSTRAINT "invites_issued_by_users_id_fk" REFERENCES "public"."users"("id");--> statement-breakpoint
ALTER TABLE "password_resets" ADD COLUMN "issued_by" uuid
  CONSTRAINT "password_resets_issued_by_users_id_fk" REFERENCES "public"."users"("id");--> statement-breakpoint
DROP INDEX "memberships_department";--> statement-breakpoint
CREATE INDEX "memberships_department" ON "memberships" USING btree ("department_id", "joined_at");--> statement-breakpoint
CREATE INDEX "memberships_present" ON "memberships" USING btree ("department_id") WHERE status <> 'ended';--> statement-breakpoint
CREATE INDEX "memberships_departed" ON "memberships" USING btree ("department_id", "departed_at");--> statement-breakpoint

-- The app has always sent its language with a new account. Only the demo's have the default.
UPDATE "users" SET "locale_chosen" = "locale" <> 'ko' OR "email" NOT LIKE '%@example.org';--> statement-breakpoint

UPDATE "memberships" m SET "pin_issue_id" = p."issue_id"
FROM "department_pins" p
WHERE p."department_id" = m."department_id" AND m."joined_at" >= p."issued_at";--> statement-breakpoint

-- Those who joined before the upgrade are no news.
UPDATE "memberships" m SET "joins_seen_through" = (
  SELECT max("joined_at") FROM "memberships" WHERE "department_id" = m."department_id"
) WHERE m."role" = 'minister';--> statement-breakpoint

UPDATE "memberships" m
SET "notice" = (CASE WHEN c."active" THEN 'departmentArchived' ELSE 'churchInactive' END)::"member_notice"
FROM "departments" d JOIN "churches" c ON c."id" = d."church_id"
WHERE d."id" = m."department_id" AND m."status" <> 'ended'
  AND (NOT c."active" OR (d."archived" AND m."role" = 'teacher'));
