CREATE TABLE "recorded_runs" (
	"railway" text NOT NULL,
	"train" text NOT NULL,
	"number" text NOT NULL,
	"service_date" date NOT NULL,
	"seen_at" bigint NOT NULL,
	"cancelled" boolean NOT NULL,
	"stops" json NOT NULL,
	CONSTRAINT "recorded_runs_railway_train_service_date_pk" PRIMARY KEY("railway","train","service_date")
);
--> statement-breakpoint
CREATE INDEX "recorded_runs_by_date" ON "recorded_runs" USING btree ("railway","service_date");