CREATE TABLE "sends" (
	"userId" uuid NOT NULL,
	"key" text COLLATE "C" NOT NULL,
	"bodyDigest" text NOT NULL,
	"recordId" uuid,
	"ref" text,
	"bulkResult" jsonb,
	CONSTRAINT "sends_userId_key_pk" PRIMARY KEY("userId","key")
);
--> statement-breakpoint
DROP INDEX "status_events_byUserId_idempotencyKey_index";--> statement-breakpoint
DROP INDEX "declarations_by_account";--> statement-breakpoint
DROP INDEX "tests_by_account";--> statement-breakpoint
DROP INDEX "tickets_by_account";--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "epoch" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "epochVersion" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "articles" ADD COLUMN "version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "contacts" ADD COLUMN "version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "faqs" ADD COLUMN "version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "districts" ADD COLUMN "version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "facilities" ADD COLUMN "version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "pushes" ADD COLUMN "byOwner" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "sends" ADD CONSTRAINT "sends_userId_users_id_fk" FOREIGN KEY ("userId") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "declarations_by_account" ON "declarations" USING btree ("userId","arrival");--> statement-breakpoint
CREATE INDEX "tests_by_account" ON "test_registrations" USING btree ("userId","arrival");--> statement-breakpoint
CREATE INDEX "tickets_by_account" ON "tickets" USING btree ("userId","arrival");--> statement-breakpoint
INSERT INTO "sends" ("userId", "key", "bodyDigest", "recordId", "ref")
SELECT "byUserId", "idempotencyKey", "bodyDigest", "entityId", "ref"
FROM "status_events" JOIN (
	SELECT "id", "ref" FROM "test_registrations"
	UNION ALL SELECT "id", "ref" FROM "declarations"
	UNION ALL SELECT "id", "ref" FROM "tickets"
) "requests" ON "requests"."id" = "entityId"
WHERE "idempotencyKey" IS NOT NULL;--> statement-breakpoint
ALTER TABLE "status_events" DROP COLUMN "idempotencyKey";--> statement-breakpoint
ALTER TABLE "status_events" DROP COLUMN "bodyDigest";