CREATE TABLE "recorded_runs" (
	"railway" text NOT NULL,
	"number" text NOT NULL,
	"service_date" date NOT NULL,
	"seen_at" bigint NOT NULL,
	"cancelled" boolean NOT NULL,
	"stops" json NOT NULL,
	CONSTRAINT "recorded_runs_railway_number_service_date_pk" PRIMARY KEY("railway","number","service_date")
);
--> statement-breakpoint
CREATE INDEX "recorded_runs_by_date" ON "recorded_runs" USING btree ("railway","service_date");