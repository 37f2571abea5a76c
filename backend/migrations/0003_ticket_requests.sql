CREATE TYPE "public"."ticket_request_status" AS ENUM('submitted', 'in_review', 'accepted', 'rejected', 'withdrawn');--> statement-breakpoint
CREATE TYPE "public"."ticket_request_type" AS ENUM('objection', 'driver_transfer', 'instalments');--> statement-breakpoint
CREATE TABLE "attachments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_ref" text NOT NULL,
	"request_id" uuid,
	"position" smallint,
	"content" "bytea" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ticket_requests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"case_no" text NOT NULL,
	"owner_ref" text NOT NULL,
	"ticket_no" text NOT NULL,
	"plate" text,
	"offence" text NOT NULL,
	"offence_en" text,
	"amount" integer NOT NULL,
	"office_id" text,
	"type" "ticket_request_type" NOT NULL,
	"reason" text,
	"statement" text NOT NULL,
	"driver_name" text,
	"driver_national_id_hash" text,
	"driver_masked_national_id" text,
	"instalment_count" smallint,
	"status" "ticket_request_status" NOT NULL,
	"reply" text,
	"reply_en" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"review_started_at" timestamp (3) with time zone,
	"decided_at" timestamp (3) with time zone,
	"withdrawn_at" timestamp (3) with time zone,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "ticket_requests_case_no_unique" UNIQUE("case_no")
);
--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_owner_ref_people_user_ref_fk" FOREIGN KEY ("owner_ref") REFERENCES "public"."people"("user_ref") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_request_id_ticket_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."ticket_requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ticket_requests" ADD CONSTRAINT "ticket_requests_owner_ref_people_user_ref_fk" FOREIGN KEY ("owner_ref") REFERENCES "public"."people"("user_ref") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ticket_requests" ADD CONSTRAINT "ticket_requests_ticket_no_tickets_ticket_no_fk" FOREIGN KEY ("ticket_no") REFERENCES "public"."tickets"("ticket_no") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ticket_requests" ADD CONSTRAINT "ticket_requests_office_id_offices_id_fk" FOREIGN KEY ("office_id") REFERENCES "public"."offices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "attachments_request_id_index" ON "attachments" USING btree ("request_id");--> statement-breakpoint
CREATE UNIQUE INDEX "ticket_requests_one_open_request" ON "ticket_requests" USING btree ("owner_ref","ticket_no","type") WHERE status in ('submitted', 'in_review');--> statement-breakpoint
CREATE INDEX "ticket_requests_owner_ref_index" ON "ticket_requests" USING btree ("owner_ref","created_at");--> statement-breakpoint
CREATE INDEX "ticket_requests_updated_at_index" ON "ticket_requests" USING btree ("updated_at");