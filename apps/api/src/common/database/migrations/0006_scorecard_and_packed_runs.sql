CREATE TABLE "packed_trains" (
	"railway" text NOT NULL,
	"train" text NOT NULL,
	"number" text NOT NULL,
	"line_id" text,
	"last_date" date NOT NULL,
	"stations" json NOT NULL,
	"tracks" json NOT NULL,
	"base64_values" text NOT NULL,
	CONSTRAINT "packed_trains_railway_train_pk" PRIMARY KEY("railway","train")
);
--> statement-breakpoint
CREATE TABLE "prediction_scores" (
	"railway" text NOT NULL,
	"kind" text NOT NULL,
	"pattern" text NOT NULL,
	"right" bigint NOT NULL,
	"total" bigint NOT NULL,
	"strong_right" bigint NOT NULL,
	"strong_total" bigint NOT NULL,
	"recent_right" double precision NOT NULL,
	CONSTRAINT "prediction_scores_railway_kind_pattern_pk" PRIMARY KEY("railway","kind","pattern")
);
--> statement-breakpoint
ALTER TABLE "recorded_runs" ADD COLUMN "line_id" text;--> statement-breakpoint
ALTER TABLE "recorded_runs" ADD COLUMN "direction_id" integer;--> statement-breakpoint
ALTER TABLE "recorded_runs" ADD COLUMN "predictions" json;