CREATE TABLE "went_live" (
	"at" timestamp with time zone PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "appointedInTrial" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "confirmed" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "knownDevices" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
CREATE INDEX "sessions_userId_index" ON "sessions" USING btree ("userId");--> statement-breakpoint
ALTER TABLE "sign_in_histories" RENAME COLUMN "mobile" TO "mobileHash";--> statement-breakpoint
-- No device was known before, so all that a number has used so far is in its shared quota.
UPDATE "sign_in_histories" SET
	"mobileHash" = translate(encode(sha256(convert_to("mobileHash", 'UTF8')), 'base64'), '+/=', '-_'),
	"history" = jsonb_build_object(
		'codes', "history"->'sent',
		'known', '{"sentAtMs": [], "textedAtMs": [], "wrongAtMs": []}'::jsonb,
		'shared', jsonb_build_object(
			'sentAtMs', jsonb_path_query_array("history", '$.sent[*].atMs'),
			'textedAtMs', jsonb_path_query_array("history", '$.sent[*].atMs'),
			'wrongAtMs', "history"->'wrongAtMs'
		)
	);--> statement-breakpoint
INSERT INTO "went_live" SELECT "startedAt" FROM "sessions" WHERE NOT "byStandInCode" ORDER BY "startedAt" LIMIT 1;
