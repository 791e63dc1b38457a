ALTER TABLE "declarations" RENAME COLUMN "clockMoveAt" TO "timedTransitionAt";--> statement-breakpoint
ALTER TABLE "test_registrations" RENAME COLUMN "clockMoveAt" TO "timedTransitionAt";--> statement-breakpoint
ALTER TABLE "tickets" RENAME COLUMN "clockMoveAt" TO "timedTransitionAt";
