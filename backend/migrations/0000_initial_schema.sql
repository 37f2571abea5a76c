CREATE TYPE "public"."appointment_status" AS ENUM('booked', 'cancelled', 'attended', 'no_show');--> statement-breakpoint
CREATE TYPE "public"."appointment_type" AS ENUM('licence_car', 'licence_moto', 'bus_training', 'inspection');--> statement-breakpoint
CREATE TYPE "public"."cancellation_reason" AS ENUM('by_user', 'replaced', 'slot_withdrawn');--> statement-breakpoint
CREATE TYPE "public"."licence_status" AS ENUM('valid', 'suspended', 'revoked', 'expired');--> statement-breakpoint
CREATE TYPE "public"."locale" AS ENUM('zh', 'en');--> statement-breakpoint
CREATE TYPE "public"."bill_type" AS ENUM('ticket', 'fuel_fee');--> statement-breakpoint
CREATE TYPE "public"."payment_status" AS ENUM('processing', 'succeeded', 'cancelled', 'failed');--> statement-breakpoint
CREATE TYPE "public"."session_mode" AS ENUM('id_birthday', 'member');--> statement-breakpoint
CREATE TYPE "public"."eslip_status" AS ENUM('sent', 'failed');--> statement-breakpoint
CREATE TYPE "public"."vehicle_kind" AS ENUM('car', 'motorcycle');--> statement-breakpoint
CREATE TABLE "appointments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_ref" text NOT NULL,
	"slot_id" text NOT NULL,
	"type" "appointment_type" NOT NULL,
	"kind" "vehicle_kind",
	"plate" text,
	"status" "appointment_status" NOT NULL,
	"cancellation_reason" "cancellation_reason",
	"has_elapsed" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "slots" (
	"id" text PRIMARY KEY NOT NULL,
	"type" "appointment_type" NOT NULL,
	"office_id" text NOT NULL,
	"slot_start" timestamp (3) with time zone NOT NULL,
	"capacity" integer NOT NULL,
	"booked_count" integer DEFAULT 0 NOT NULL,
	"voided_at" timestamp (3) with time zone,
	CONSTRAINT "slots_within_capacity" CHECK (booked_count between 0 and capacity)
);
--> statement-breakpoint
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
CREATE TABLE "coaches" (
	"plate" text PRIMARY KEY NOT NULL,
	"operator" text NOT NULL,
	"operator_en" text,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"speed_kmh" smallint NOT NULL,
	"reported_at" timestamp (3) with time zone NOT NULL,
	"inspection_valid" boolean NOT NULL,
	"insurance_valid" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "learner_permits" (
	"permit_no" text PRIMARY KEY NOT NULL,
	"owner_ref" text NOT NULL,
	"class" text NOT NULL,
	"class_en" text,
	"issued_at" date NOT NULL,
	"expires_at" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "licences" (
	"owner_ref" text NOT NULL,
	"kind" "vehicle_kind" NOT NULL,
	"licence_no" text NOT NULL,
	"class" text NOT NULL,
	"class_en" text,
	"expires_at" date NOT NULL,
	"status" "licence_status" NOT NULL,
	CONSTRAINT "licences_owner_ref_kind_pk" PRIMARY KEY("owner_ref","kind")
);
--> statement-breakpoint
CREATE TABLE "point_entries" (
	"id" text PRIMARY KEY NOT NULL,
	"owner_ref" text NOT NULL,
	"kind" "vehicle_kind" NOT NULL,
	"date" date NOT NULL,
	"points" smallint NOT NULL,
	"reason" text NOT NULL,
	"reason_en" text,
	"expires_at" date NOT NULL,
	"voided_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "addresses" (
	"user_ref" text PRIMARY KEY NOT NULL,
	"residence_address" jsonb NOT NULL,
	"work_address" jsonb,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" text PRIMARY KEY NOT NULL,
	"owner_ref" text NOT NULL,
	"title" text NOT NULL,
	"title_en" text,
	"body" text NOT NULL,
	"body_en" text,
	"event_start" timestamp (3) with time zone,
	"screen" text,
	"appointment_id" uuid,
	"received_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"read" boolean DEFAULT false NOT NULL,
	"added_to_calendar" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "preferences" (
	"user_ref" text PRIMARY KEY NOT NULL,
	"locale" "locale",
	"push_opt_in" boolean DEFAULT true NOT NULL,
	"reminder_opt_in" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE "announcements" (
	"id" text PRIMARY KEY NOT NULL,
	"office_id" text NOT NULL,
	"title" text NOT NULL,
	"title_en" text,
	"body" text NOT NULL,
	"body_en" text,
	"published_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "counters" (
	"office_id" text NOT NULL,
	"name" text NOT NULL,
	"name_en" text,
	"waiting" integer NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "counters_office_id_name_pk" PRIMARY KEY("office_id","name")
);
--> statement-breakpoint
CREATE TABLE "offices" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"name_en" text,
	"address" text NOT NULL,
	"address_en" text,
	"city" text NOT NULL,
	"city_en" text,
	"phone" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"hours" text,
	"hours_en" text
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
	"unmatched_amount" integer,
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
CREATE TABLE "question_banks" (
	"class" "vehicle_kind" NOT NULL,
	"locale" "locale" NOT NULL,
	"version" text NOT NULL,
	"items" jsonb NOT NULL,
	"images" jsonb NOT NULL,
	CONSTRAINT "question_banks_class_locale_pk" PRIMARY KEY("class","locale")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"hit_count" integer NOT NULL,
	"reset_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "eslips" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_ref" text NOT NULL,
	"kind" "vehicle_kind" NOT NULL,
	"plate" text NOT NULL,
	"email" text NOT NULL,
	"status" "eslip_status" NOT NULL,
	"requested_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "mileage_readings" (
	"id" text PRIMARY KEY NOT NULL,
	"kind" "vehicle_kind" NOT NULL,
	"plate" text NOT NULL,
	"read_at" date NOT NULL,
	"km" integer NOT NULL,
	"source" text NOT NULL,
	"source_en" text
);
--> statement-breakpoint
CREATE TABLE "vehicles" (
	"kind" "vehicle_kind" NOT NULL,
	"plate" text NOT NULL,
	"owner_ref" text NOT NULL,
	"next_inspection" date,
	"inspection_deadline" date,
	"voided_at" timestamp (3) with time zone,
	CONSTRAINT "vehicles_kind_plate_pk" PRIMARY KEY("kind","plate")
);
--> statement-breakpoint
ALTER TABLE "appointments" ADD CONSTRAINT "appointments_owner_ref_people_user_ref_fk" FOREIGN KEY ("owner_ref") REFERENCES "public"."people"("user_ref") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "appointments" ADD CONSTRAINT "appointments_slot_id_slots_id_fk" FOREIGN KEY ("slot_id") REFERENCES "public"."slots"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "slots" ADD CONSTRAINT "slots_office_id_offices_id_fk" FOREIGN KEY ("office_id") REFERENCES "public"."offices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "fuel_fees" ADD CONSTRAINT "fuel_fees_owner_ref_people_user_ref_fk" FOREIGN KEY ("owner_ref") REFERENCES "public"."people"("user_ref") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_owner_ref_people_user_ref_fk" FOREIGN KEY ("owner_ref") REFERENCES "public"."people"("user_ref") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "learner_permits" ADD CONSTRAINT "learner_permits_owner_ref_people_user_ref_fk" FOREIGN KEY ("owner_ref") REFERENCES "public"."people"("user_ref") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "licences" ADD CONSTRAINT "licences_owner_ref_people_user_ref_fk" FOREIGN KEY ("owner_ref") REFERENCES "public"."people"("user_ref") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "point_entries" ADD CONSTRAINT "point_entries_licence_fk" FOREIGN KEY ("owner_ref","kind") REFERENCES "public"."licences"("owner_ref","kind") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "addresses" ADD CONSTRAINT "addresses_user_ref_people_user_ref_fk" FOREIGN KEY ("user_ref") REFERENCES "public"."people"("user_ref") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_owner_ref_people_user_ref_fk" FOREIGN KEY ("owner_ref") REFERENCES "public"."people"("user_ref") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "preferences" ADD CONSTRAINT "preferences_user_ref_people_user_ref_fk" FOREIGN KEY ("user_ref") REFERENCES "public"."people"("user_ref") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "announcements" ADD CONSTRAINT "announcements_office_id_offices_id_fk" FOREIGN KEY ("office_id") REFERENCES "public"."offices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "counters" ADD CONSTRAINT "counters_office_id_offices_id_fk" FOREIGN KEY ("office_id") REFERENCES "public"."offices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_items" ADD CONSTRAINT "payment_items_payment_fk" FOREIGN KEY ("payment_id","status") REFERENCES "public"."payments"("id","status") ON DELETE no action ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_payer_ref_people_user_ref_fk" FOREIGN KEY ("payer_ref") REFERENCES "public"."people"("user_ref") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_ref_people_user_ref_fk" FOREIGN KEY ("user_ref") REFERENCES "public"."people"("user_ref") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "eslips" ADD CONSTRAINT "eslips_owner_ref_people_user_ref_fk" FOREIGN KEY ("owner_ref") REFERENCES "public"."people"("user_ref") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mileage_readings" ADD CONSTRAINT "mileage_readings_vehicle_fk" FOREIGN KEY ("kind","plate") REFERENCES "public"."vehicles"("kind","plate") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vehicles" ADD CONSTRAINT "vehicles_owner_ref_people_user_ref_fk" FOREIGN KEY ("owner_ref") REFERENCES "public"."people"("user_ref") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "appointments_one_active_booking" ON "appointments" USING btree ("owner_ref","type") WHERE status = 'booked' and not has_elapsed;--> statement-breakpoint
CREATE INDEX "appointments_owner_ref_index" ON "appointments" USING btree ("owner_ref");--> statement-breakpoint
CREATE INDEX "appointments_slot_id_index" ON "appointments" USING btree ("slot_id");--> statement-breakpoint
CREATE INDEX "appointments_updated_at_index" ON "appointments" USING btree ("updated_at");--> statement-breakpoint
CREATE INDEX "slots_schedule_index" ON "slots" USING btree ("type","office_id","slot_start");--> statement-breakpoint
CREATE INDEX "fuel_fees_owner_ref_index" ON "fuel_fees" USING btree ("owner_ref");--> statement-breakpoint
CREATE INDEX "fuel_fees_due_date_index" ON "fuel_fees" USING btree ("due_date");--> statement-breakpoint
CREATE INDEX "fuel_fees_updated_at_index" ON "fuel_fees" USING btree ("updated_at");--> statement-breakpoint
CREATE INDEX "tickets_owner_ref_index" ON "tickets" USING btree ("owner_ref");--> statement-breakpoint
CREATE INDEX "tickets_due_date_index" ON "tickets" USING btree ("due_date");--> statement-breakpoint
CREATE INDEX "tickets_updated_at_index" ON "tickets" USING btree ("updated_at");--> statement-breakpoint
CREATE INDEX "coaches_plate_search_index" ON "coaches" USING btree ((replace(plate, '-', '') collate "C"));--> statement-breakpoint
CREATE INDEX "learner_permits_owner_ref_index" ON "learner_permits" USING btree ("owner_ref");--> statement-breakpoint
CREATE INDEX "point_entries_licence_index" ON "point_entries" USING btree ("owner_ref","kind");--> statement-breakpoint
CREATE INDEX "addresses_updated_at_index" ON "addresses" USING btree ("updated_at");--> statement-breakpoint
CREATE INDEX "messages_inbox_index" ON "messages" USING btree ("owner_ref","received_at","id");--> statement-breakpoint
CREATE INDEX "messages_unread_index" ON "messages" USING btree ("owner_ref") WHERE not read;--> statement-breakpoint
CREATE INDEX "announcements_office_index" ON "announcements" USING btree ("office_id","published_at");--> statement-breakpoint
CREATE UNIQUE INDEX "payment_items_one_open_payment" ON "payment_items" USING btree ("bill_key","bill_type") WHERE status = 'processing';--> statement-breakpoint
CREATE INDEX "payment_items_bill_index" ON "payment_items" USING btree ("bill_key","bill_type");--> statement-breakpoint
CREATE INDEX "payment_items_payment_id_index" ON "payment_items" USING btree ("payment_id");--> statement-breakpoint
CREATE INDEX "payment_items_payer_ref_index" ON "payment_items" USING btree ("payer_ref");--> statement-breakpoint
CREATE INDEX "payments_updated_at_index" ON "payments" USING btree ("updated_at");--> statement-breakpoint
CREATE INDEX "payments_unmatched_index" ON "payments" USING btree ("updated_at") WHERE unmatched_amount is not null;--> statement-breakpoint
CREATE INDEX "payments_reconcile_at_index" ON "payments" USING btree ("reconcile_at") WHERE reconcile_at is not null;--> statement-breakpoint
CREATE INDEX "people_birthday_index" ON "people" USING btree (extract(month from birth_date),extract(day from birth_date));--> statement-breakpoint
CREATE INDEX "sessions_user_ref_index" ON "sessions" USING btree ("user_ref");--> statement-breakpoint
CREATE INDEX "eslips_updated_at_index" ON "eslips" USING btree ("updated_at");--> statement-breakpoint
CREATE INDEX "mileage_readings_vehicle_index" ON "mileage_readings" USING btree ("plate","kind","read_at");--> statement-breakpoint
CREATE INDEX "vehicles_owner_ref_index" ON "vehicles" USING btree ("owner_ref");--> statement-breakpoint
CREATE INDEX "vehicles_next_inspection_index" ON "vehicles" USING btree ("next_inspection");