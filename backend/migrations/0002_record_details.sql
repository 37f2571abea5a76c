CREATE TYPE "public"."office_kind" AS ENUM('vehicle', 'adjudication');--> statement-breakpoint
ALTER TABLE "fuel_fees" ADD COLUMN "paid_amount" integer;--> statement-breakpoint
ALTER TABLE "fuel_fees" ADD COLUMN "barcode1" text;--> statement-breakpoint
ALTER TABLE "fuel_fees" ADD COLUMN "barcode2" text;--> statement-breakpoint
ALTER TABLE "fuel_fees" ADD COLUMN "barcode3" text;--> statement-breakpoint
ALTER TABLE "tickets" ADD COLUMN "kind" "vehicle_kind";--> statement-breakpoint
ALTER TABLE "tickets" ADD COLUMN "article" text;--> statement-breakpoint
ALTER TABLE "tickets" ADD COLUMN "issuer" text;--> statement-breakpoint
ALTER TABLE "tickets" ADD COLUMN "office_id" text;--> statement-breakpoint
ALTER TABLE "tickets" ADD COLUMN "points" smallint;--> statement-breakpoint
ALTER TABLE "tickets" ADD COLUMN "speed_limit_kmh" smallint;--> statement-breakpoint
ALTER TABLE "tickets" ADD COLUMN "measured_speed_kmh" smallint;--> statement-breakpoint
ALTER TABLE "tickets" ADD COLUMN "photo_count" smallint;--> statement-breakpoint
ALTER TABLE "tickets" ADD COLUMN "amount_within30_days" integer;--> statement-breakpoint
ALTER TABLE "tickets" ADD COLUMN "amount_within60_days" integer;--> statement-breakpoint
ALTER TABLE "tickets" ADD COLUMN "amount_after60_days" integer;--> statement-breakpoint
ALTER TABLE "tickets" ADD COLUMN "paid_amount" integer;--> statement-breakpoint
ALTER TABLE "tickets" ADD COLUMN "barcode1" text;--> statement-breakpoint
ALTER TABLE "tickets" ADD COLUMN "barcode2" text;--> statement-breakpoint
ALTER TABLE "tickets" ADD COLUMN "barcode3" text;--> statement-breakpoint
ALTER TABLE "offices" ADD COLUMN "kind" "office_kind" DEFAULT 'vehicle' NOT NULL;--> statement-breakpoint
ALTER TABLE "vehicles" ADD COLUMN "manufacture_month" text;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_office_id_offices_id_fk" FOREIGN KEY ("office_id") REFERENCES "public"."offices"("id") ON DELETE no action ON UPDATE no action;