ALTER TABLE "pushes" ADD CONSTRAINT "pushes_userId_users_id_fk" FOREIGN KEY ("userId") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sms_alerts" ADD CONSTRAINT "sms_alerts_registrationId_test_registrations_id_fk" FOREIGN KEY ("registrationId") REFERENCES "public"."test_registrations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sms_alerts" ADD CONSTRAINT "sms_alerts_userId_users_id_fk" FOREIGN KEY ("userId") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "status_events" ADD CONSTRAINT "status_events_byUserId_users_id_fk" FOREIGN KEY ("byUserId") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "articles" ADD CONSTRAINT "articles_imageKey_images_key_fk" FOREIGN KEY ("imageKey") REFERENCES "public"."images"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "test_registrations" ADD CONSTRAINT "test_registrations_districtId_districts_id_fk" FOREIGN KEY ("districtId") REFERENCES "public"."districts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_photoKey_images_key_fk" FOREIGN KEY ("photoKey") REFERENCES "public"."images"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "tickets_by_photo" ON "tickets" USING btree ("photoKey") WHERE "tickets"."photoKey" is not null;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_role" CHECK ("role" in ('citizen', 'officer', 'admin'));--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_version" CHECK (version >= 0);--> statement-breakpoint
ALTER TABLE "districts" ADD CONSTRAINT "districts_isolation_days" CHECK ("isolationDays" > 0);--> statement-breakpoint
ALTER TABLE "sms_alerts" ADD CONSTRAINT "sms_alerts_tries" CHECK (tries >= 0);--> statement-breakpoint
ALTER TABLE "facilities" ADD CONSTRAINT "facilities_type" CHECK ("type" in ('test', 'ccc', 'dchc'));--> statement-breakpoint
ALTER TABLE "facilities" ADD CONSTRAINT "facilities_beds" CHECK (not jsonb_path_exists(beds, '$[*] ? (@.occupied < 0 || @.occupied > @.total || @.total > 5000)'));--> statement-breakpoint
ALTER TABLE "declarations" ADD CONSTRAINT "declarations_status" CHECK ("status" in ('submitted', 'accepted', 'referred', 'completed'));--> statement-breakpoint
ALTER TABLE "declarations" ADD CONSTRAINT "declarations_version" CHECK (version > 0);--> statement-breakpoint
ALTER TABLE "test_registrations" ADD CONSTRAINT "tests_status" CHECK ("status" in ('submitted', 'scheduled', 'sampled', 'closed', 'cancelled'));--> statement-breakpoint
ALTER TABLE "test_registrations" ADD CONSTRAINT "tests_version" CHECK (version > 0);--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_status" CHECK ("status" in ('open', 'in_progress', 'resolved', 'closed'));--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_version" CHECK (version > 0);