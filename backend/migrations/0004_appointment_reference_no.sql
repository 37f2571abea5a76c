ALTER TYPE "public"."cancellation_reason" ADD VALUE 'vehicle_removed';--> statement-breakpoint
CREATE SEQUENCE "public"."appointment_reference_nos" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1000001 CACHE 1;--> statement-breakpoint
ALTER TABLE "appointments" ADD COLUMN "reference_no" text DEFAULT nextval('appointment_reference_nos')::text NOT NULL;--> statement-breakpoint
-- The authority's next incremental export then carries the reference of each open booking.
UPDATE "appointments" SET "updated_at" = now() WHERE "status" = 'booked' AND NOT "has_elapsed";
