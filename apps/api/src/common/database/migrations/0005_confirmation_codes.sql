ALTER TABLE "recoveries" ADD COLUMN "unproven_email" text;--> statement-breakpoint
ALTER TABLE "recoveries" ADD COLUMN "code_hash" text;--> statement-breakpoint
ALTER TABLE "recoveries" ADD COLUMN "code_expires_at" bigint;--> statement-breakpoint
ALTER TABLE "recoveries" ADD COLUMN "code_tries" integer DEFAULT 0 NOT NULL;