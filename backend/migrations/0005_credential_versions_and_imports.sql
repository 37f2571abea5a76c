CREATE TABLE "record_imports" (
	"record_type" text PRIMARY KEY NOT NULL,
	"imported_at" timestamp (3) with time zone NOT NULL,
	"changed_row_count" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reminder_runs" (
	"type" text PRIMARY KEY NOT NULL,
	"input_version" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "people" DROP CONSTRAINT "people_national_id_hash_unique";--> statement-breakpoint
ALTER TABLE "people" DROP CONSTRAINT "people_username_unique";--> statement-breakpoint
ALTER TABLE "people" ADD COLUMN "credential_version" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "credential_version" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
CREATE UNIQUE INDEX "people_national_id_hash_index" ON "people" USING btree ("national_id_hash") WHERE national_id_hash is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "people_username_index" ON "people" USING btree ("username") WHERE username is not null;