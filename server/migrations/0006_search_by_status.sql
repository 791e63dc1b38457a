CREATE INDEX "declarations_submitted_by_search" ON "declarations" USING gin ("searchTerms") WHERE "status" in ('submitted');--> statement-breakpoint
CREATE INDEX "declarations_accepted_by_search" ON "declarations" USING gin ("searchTerms") WHERE "status" in ('accepted');--> statement-breakpoint
CREATE INDEX "declarations_referred_by_search" ON "declarations" USING gin ("searchTerms") WHERE "status" in ('referred');--> statement-breakpoint
CREATE INDEX "declarations_completed_by_search" ON "declarations" USING gin ("searchTerms") WHERE "status" in ('completed');--> statement-breakpoint
CREATE INDEX "tests_submitted_by_search" ON "test_registrations" USING gin ("searchTerms") WHERE "status" in ('submitted');--> statement-breakpoint
CREATE INDEX "tests_scheduled_by_search" ON "test_registrations" USING gin ("searchTerms") WHERE "status" in ('scheduled');--> statement-breakpoint
CREATE INDEX "tests_sampled_by_search" ON "test_registrations" USING gin ("searchTerms") WHERE "status" in ('sampled');--> statement-breakpoint
CREATE INDEX "tests_closed_by_search" ON "test_registrations" USING gin ("searchTerms") WHERE "status" in ('closed');--> statement-breakpoint
CREATE INDEX "tests_cancelled_by_search" ON "test_registrations" USING gin ("searchTerms") WHERE "status" in ('cancelled');--> statement-breakpoint
CREATE INDEX "tickets_open_by_search" ON "tickets" USING gin ("searchTerms") WHERE "status" in ('open');--> statement-breakpoint
CREATE INDEX "tickets_in_progress_by_search" ON "tickets" USING gin ("searchTerms") WHERE "status" in ('in_progress');--> statement-breakpoint
CREATE INDEX "tickets_resolved_by_search" ON "tickets" USING gin ("searchTerms") WHERE "status" in ('resolved');--> statement-breakpoint
CREATE INDEX "tickets_closed_by_search" ON "tickets" USING gin ("searchTerms") WHERE "status" in ('closed');