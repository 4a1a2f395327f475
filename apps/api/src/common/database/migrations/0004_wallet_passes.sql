CREATE TABLE "pass_registrations" (
	"account_id" uuid NOT NULL,
	"ticket_id" uuid NOT NULL,
	"device_hash" text NOT NULL,
	CONSTRAINT "pass_registrations_account_id_ticket_id_device_hash_pk" PRIMARY KEY("account_id","ticket_id","device_hash")
);
--> statement-breakpoint
CREATE TABLE "pass_versions" (
	"account_id" uuid NOT NULL,
	"ticket_id" uuid NOT NULL,
	"content_hash" text NOT NULL,
	"modified_at" bigint NOT NULL,
	CONSTRAINT "pass_versions_account_id_ticket_id_pk" PRIMARY KEY("account_id","ticket_id")
);
--> statement-breakpoint
ALTER TABLE "pass_registrations" ADD CONSTRAINT "pass_registrations_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pass_versions" ADD CONSTRAINT "pass_versions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "pass_registrations_device_hash_index" ON "pass_registrations" USING btree ("device_hash");