DELETE FROM "ticket_markers" marker
WHERE NOT EXISTS (SELECT FROM "tickets" WHERE ticket_no = marker.ticket_no AND owner_ref = marker.owner_ref);--> statement-breakpoint
ALTER TABLE "ticket_markers" DROP CONSTRAINT "ticket_markers_pkey";--> statement-breakpoint
ALTER TABLE "ticket_markers" ADD PRIMARY KEY ("ticket_no");--> statement-breakpoint
ALTER TABLE "ticket_markers" ALTER COLUMN "ticket_no" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "fuel_fees" ADD COLUMN "barcode_amount" integer;--> statement-breakpoint
ALTER TABLE "fuel_fees" ADD COLUMN "barcode_due_date" date;--> statement-breakpoint
ALTER TABLE "tickets" ADD COLUMN "barcode_amount" integer;--> statement-breakpoint
ALTER TABLE "tickets" ADD COLUMN "barcode_due_date" date;--> statement-breakpoint
CREATE INDEX "ticket_markers_owner_ref_index" ON "ticket_markers" USING btree ("owner_ref","imported_at");