CREATE TABLE "raildata_accounts" (
	"account" text PRIMARY KEY NOT NULL,
	"usage" json NOT NULL
);
