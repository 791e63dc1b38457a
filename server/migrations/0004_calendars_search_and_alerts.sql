DROP INDEX "declarations_by_name";--> statement-breakpoint
DROP INDEX "tests_by_name";--> statement-breakpoint
DROP INDEX "tickets_by_name";--> statement-breakpoint
DROP INDEX "declarations_by_status";--> statement-breakpoint
DROP INDEX "declarations_by_district";--> statement-breakpoint
DROP INDEX "tests_by_status";--> statement-breakpoint
DROP INDEX "tests_by_district";--> statement-breakpoint
DROP INDEX "tests_by_centre";--> statement-breakpoint
DROP INDEX "tickets_by_status";--> statement-breakpoint
DROP INDEX "tickets_by_district";--> statement-breakpoint
ALTER TABLE "sms_alerts" ALTER COLUMN "dueAt" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "test_registrations" ALTER COLUMN "userId" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "facilities" ADD COLUMN "dailyCapacity" integer;--> statement-breakpoint
ALTER TABLE "facilities" ADD COLUMN "closedWeekdays" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "facilities" ADD COLUMN "closedDates" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "facilities" ADD COLUMN "closesAt" text;--> statement-breakpoint
ALTER TABLE "pushes" ADD COLUMN "centreChange" text;--> statement-breakpoint
ALTER TABLE "sms_alerts" ADD COLUMN "requestVersion" integer;--> statement-breakpoint
ALTER TABLE "sms_alerts" ADD COLUMN "kind" text;--> statement-breakpoint
ALTER TABLE "sms_alerts" ADD COLUMN "lastDay" date;--> statement-breakpoint
ALTER TABLE "sms_alerts" ADD COLUMN "giveUpAt" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "status_events" ADD COLUMN "facilityId" uuid;--> statement-breakpoint
ALTER TABLE "status_events" ADD COLUMN "undone" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "declarations" ADD COLUMN "searchTerms" "tsvector";--> statement-breakpoint
ALTER TABLE "test_registrations" ADD COLUMN "searchTerms" "tsvector";--> statement-breakpoint
ALTER TABLE "test_registrations" ADD COLUMN "walkInMobile" text;--> statement-breakpoint
ALTER TABLE "test_registrations" ADD COLUMN "changeRequest" jsonb;--> statement-breakpoint
ALTER TABLE "test_registrations" ADD COLUMN "sampledAt" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "tickets" ADD COLUMN "searchTerms" "tsvector";--> statement-breakpoint
-- run fillSearchTerms
--> statement-breakpoint
UPDATE "status_events" SET "facilityId" = "test"."facilityId"
FROM "test_registrations" "test"
WHERE "test"."id" = "entityId" AND ("status_events"."version" = 1 OR "to" IN ('sampled', 'cancelled'));--> statement-breakpoint
UPDATE "test_registrations" SET "sampledAt" = "at"
FROM "status_events"
WHERE "id" = "entityId" AND "to" = 'sampled' AND "status" = 'sampled';--> statement-breakpoint
UPDATE "sms_alerts" SET "requestVersion" = "test"."version",
	"kind" = CASE WHEN "test"."status" = 'cancelled' THEN 'cancelled' ELSE 'scheduled' END,
	"lastDay" = coalesce("test"."slotDate", greatest("test"."preferredDate", "dueAt"::date + 1)),
	"giveUpAt" = "dueAt" + interval '24 hours'
FROM "test_registrations" "test"
WHERE "test"."id" = "registrationId";--> statement-breakpoint
DELETE FROM "sms_alerts" USING "test_registrations" "test"
WHERE "test"."id" = "registrationId" AND "test"."status" IN ('sampled', 'closed');--> statement-breakpoint
ALTER TABLE "sms_alerts" ALTER COLUMN "requestVersion" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "sms_alerts" ALTER COLUMN "kind" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "sms_alerts" ALTER COLUMN "lastDay" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "sms_alerts" ALTER COLUMN "giveUpAt" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "declarations" ALTER COLUMN "searchTerms" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "test_registrations" ALTER COLUMN "searchTerms" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "tickets" ALTER COLUMN "searchTerms" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "status_events" ADD CONSTRAINT "status_events_facilityId_facilities_id_fk" FOREIGN KEY ("facilityId") REFERENCES "public"."facilities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "events_by_centre" ON "status_events" USING btree ("facilityId","at","to","version") WHERE "facilityId" is not null and not undone;--> statement-breakpoint
CREATE INDEX "tests_by_load" ON "test_registrations" USING btree ("facilityId","slotDate","status") WHERE "test_registrations"."slotDate" is not null;--> statement-breakpoint
CREATE INDEX "tests_by_change_request" ON "test_registrations" USING btree ("districtId","arrival") WHERE "test_registrations"."changeRequest" is not null;--> statement-breakpoint
CREATE INDEX "declarations_by_status" ON "declarations" USING btree ("status","arrival");--> statement-breakpoint
CREATE INDEX "declarations_by_district" ON "declarations" USING btree ("districtId","status","arrival");--> statement-breakpoint
CREATE INDEX "tests_by_status" ON "test_registrations" USING btree ("status","arrival");--> statement-breakpoint
CREATE INDEX "tests_by_district" ON "test_registrations" USING btree ("districtId","status","arrival","preferredDate","slotDate");--> statement-breakpoint
CREATE INDEX "tests_by_centre" ON "test_registrations" USING btree ("facilityId","status","arrival","preferredDate","slotDate");--> statement-breakpoint
CREATE INDEX "tickets_by_status" ON "tickets" USING btree ("status","arrival");--> statement-breakpoint
CREATE INDEX "tickets_by_district" ON "tickets" USING btree ("districtId","status","arrival");--> statement-breakpoint
ALTER TABLE "facilities" ADD CONSTRAINT "facilities_capacity" CHECK ("dailyCapacity" > 0);
