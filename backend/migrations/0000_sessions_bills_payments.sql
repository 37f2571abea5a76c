CREATE TYPE "public"."bill_type" AS ENUM('ticket', 'fuel_fee');--> statement-breakpoint
CREATE TYPE "public"."payment_status" AS ENUM('processing', 'succeeded', 'cancelled', 'failed');--> statement-breakpoint
CREATE TYPE "public"."session_mode" AS ENUM('id_birthday', 'member');--> statement-breakpoint
CREATE TYPE "public"."vehicle_kind" AS ENUM('car', 'motorcycle');--> statement-breakpoint
CREATE TABLE "fuel_fees" (
	"id" text PRIMARY KEY NOT NULL,
	"kind" "vehicle_kind" NOT NULL,
	"plate" text NOT NULL,
	"year" smallint NOT NULL,
	"quarter" smallint,
	"owner_ref" text NOT NULL,
	"amount" integer NOT NULL,
	"due_date" date NOT NULL,
	"paid_at" timestamp (3) with time zone,
	"receipt_no" text,
	"voided_at" timestamp (3) with time zone,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tickets" (
	"ticket_no" text PRIMARY KEY NOT NULL,
	"plate" text,
	"issued_at" timestamp (3) with time zone NOT NULL,
	"place" text NOT NULL,
	"place_en" text,
	"offence" text NOT NULL,
	"offence_en" text,
	"is_payable_online" boolean DEFAULT true NOT NULL,
	"owner_ref" text NOT NULL,
	"amount" integer NOT NULL,
	"due_date" date NOT NULL,
	"paid_at" timestamp (3) with time zone,
	"receipt_no" text,
	"voided_at" timestamp (3) with time zone,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payment_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"payment_id" uuid NOT NULL,
	"status" "payment_status" NOT NULL,
	"bill_type" "bill_type" NOT NULL,
	"bill_key" text NOT NULL,
	"payer_ref" text NOT NULL,
	"amount" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"payer_ref" text NOT NULL,
	"amount" integer NOT NULL,
	"status" "payment_status" NOT NULL,
	"return_url" text NOT NULL,
	"payment_url" text,
	"receipt_no" text,
	"paid_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"reconcile_at" timestamp (3) with time zone,
	CONSTRAINT "payments_id_status_unique" UNIQUE("id","status")
);
--> statement-breakpoint
CREATE TABLE "people" (
	"user_ref" text PRIMARY KEY NOT NULL,
	"national_id_hash" text NOT NULL,
	"masked_national_id" text NOT NULL,
	"is_foreign_or_entity" boolean NOT NULL,
	"name" text NOT NULL,
	"birth_date" date,
	"username" text,
	"password_hash" text,
	CONSTRAINT "people_national_id_hash_unique" UNIQUE("national_id_hash"),
	CONSTRAINT "people_username_unique" UNIQUE("username")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_ref" text NOT NULL,
	"mode" "session_mode" NOT NULL,
	"is_foreign_or_entity" boolean NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"hit_count" integer NOT NULL,
	"reset_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "fuel_fees" ADD CONSTRAINT "fuel_fees_owner_ref_people_user_ref_fk" FOREIGN KEY ("owner_ref") REFERENCES "public"."people"("user_ref") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_owner_ref_people_user_ref_fk" FOREIGN KEY ("owner_ref") REFERENCES "public"."people"("user_ref") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_items" ADD CONSTRAINT "payment_items_payment_fk" FOREIGN KEY ("payment_id","status") REFERENCES "public"."payments"("id","status") ON DELETE no action ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_payer_ref_people_user_ref_fk" FOREIGN KEY ("payer_ref") REFERENCES "public"."people"("user_ref") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_ref_people_user_ref_fk" FOREIGN KEY ("user_ref") REFERENCES "public"."people"("user_ref") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "fuel_fees_owner_ref_index" ON "fuel_fees" USING btree ("owner_ref");--> statement-breakpoint
CREATE INDEX "fuel_fees_updated_at_index" ON "fuel_fees" USING btree ("updated_at");--> statement-breakpoint
CREATE INDEX "tickets_owner_ref_index" ON "tickets" USING btree ("owner_ref");--> statement-breakpoint
CREATE INDEX "tickets_updated_at_index" ON "tickets" USING btree ("updated_at");--> statement-breakpoint
CREATE UNIQUE INDEX "payment_items_one_open_payment" ON "payment_items" USING btree ("bill_key","bill_type") WHERE status = 'processing';--> statement-breakpoint
CREATE INDEX "payment_items_bill_index" ON "payment_items" USING btree ("bill_key","bill_type");--> statement-breakpoint
CREATE INDEX "payment_items_payment_id_index" ON "payment_items" USING btree ("payment_id");--> statement-breakpoint
CREATE INDEX "payment_items_payer_ref_index" ON "payment_items" USING btree ("payer_ref");--> statement-breakpoint
CREATE INDEX "payments_updated_at_index" ON "payments" USING btree ("updated_at");--> statement-breakpoint
CREATE INDEX "payments_reconcile_at_index" ON "payments" USING btree ("reconcile_at") WHERE reconcile_at is not null;--> statement-breakpoint
CREATE INDEX "sessions_user_ref_index" ON "sessions" USING btree ("user_ref");