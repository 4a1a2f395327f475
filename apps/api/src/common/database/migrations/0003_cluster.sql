CREATE UNLOGGED TABLE "publications" (
	"cluster" text NOT NULL,
	"topic" text NOT NULL,
	"version" text NOT NULL,
	"body" "bytea" NOT NULL,
	CONSTRAINT "publications_cluster_topic_pk" PRIMARY KEY("cluster","topic")
);
--> statement-breakpoint
CREATE TABLE "secret_checks" (
	"name" text PRIMARY KEY NOT NULL,
	"value" text NOT NULL
);
