CREATE TABLE "ledger_changes" (
	"key" text NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "refunds" (
	"id" text PRIMARY KEY NOT NULL,
	"payment_item_id" uuid NOT NULL,
	"amount" integer NOT NULL,
	"refunded_at" timestamp (3) with time zone NOT NULL,
	"voided_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "unmatched_charges" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"payment_id" uuid NOT NULL,
	"payer_ref" text NOT NULL,
	"amount" integer NOT NULL,
	"receipt_no" text,
	"paid_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
DROP INDEX "payments_updated_at_index";--> statement-breakpoint
DROP INDEX "payments_unmatched_index";--> statement-breakpoint
ALTER TABLE "fuel_fees" ADD COLUMN "owner_ref_when_paid" text;--> statement-breakpoint
ALTER TABLE "fuel_fees" ADD COLUMN "amount_when_paid" integer;--> statement-breakpoint
ALTER TABLE "fuel_fees" ADD COLUMN "balance_when_paid" integer;--> statement-breakpoint
ALTER TABLE "fuel_fees" ADD COLUMN "earlier_payer_refs" text[];--> statement-breakpoint
ALTER TABLE "tickets" ADD COLUMN "owner_ref_when_paid" text;--> statement-breakpoint
ALTER TABLE "tickets" ADD COLUMN "amount_when_paid" integer;--> statement-breakpoint
ALTER TABLE "tickets" ADD COLUMN "balance_when_paid" integer;--> statement-breakpoint
ALTER TABLE "tickets" ADD COLUMN "earlier_payer_refs" text[];--> statement-breakpoint
ALTER TABLE "payment_items" ADD COLUMN "bill" jsonb;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "gateway_receipt_no" text;--> statement-breakpoint
ALTER TABLE "unmatched_charges" ADD CONSTRAINT "unmatched_charges_payment_id_payments_id_fk" FOREIGN KEY ("payment_id") REFERENCES "public"."payments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "ledger_changes_key_index" ON "ledger_changes" USING btree ("key","updated_at");--> statement-breakpoint
CREATE INDEX "ledger_changes_updated_at_index" ON "ledger_changes" USING btree ("updated_at");--> statement-breakpoint
CREATE INDEX "refunds_payment_item_id_index" ON "refunds" USING btree ("payment_item_id");--> statement-breakpoint
CREATE INDEX "unmatched_charges_key_index" ON "unmatched_charges" USING btree ((id::text));--> statement-breakpoint
CREATE INDEX "unmatched_charges_payment_id_index" ON "unmatched_charges" USING btree ("payment_id");--> statement-breakpoint
CREATE INDEX "unmatched_charges_payer_ref_index" ON "unmatched_charges" USING btree ("payer_ref");--> statement-breakpoint
CREATE INDEX "payments_payer_ref_index" ON "payments" USING btree ("payer_ref","paid_at");--> statement-breakpoint
-- Freeze each item's bill. If the bill was reassigned, its plate and place may be another person's.
UPDATE "payment_items" item SET "bill" = jsonb_build_object(
	'ticketNo', ticket_no, 'kind', kind, 'plate', plate, 'place', place, 'placeEn', place_en,
	'issuedAt', to_char(issued_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
	'offence', offence, 'offenceEn', offence_en, 'isPayableOnline', is_payable_online,
	'amount', ticket.amount, 'dueDate', due_date
) || CASE
	WHEN ticket.owner_ref = item.payer_ref THEN '{}'
	WHEN EXISTS (SELECT FROM "vehicles" WHERE owner_ref = item.payer_ref AND plate = ticket.plate) THEN '{}'
	ELSE '{"plate": null, "place": "", "placeEn": null}'
END::jsonb
FROM "tickets" ticket WHERE item.bill_type = 'ticket' AND item.bill_key = ticket.ticket_no;--> statement-breakpoint
UPDATE "payment_items" item SET "bill" = jsonb_build_object(
	'id', fee.id, 'kind', kind, 'plate', plate, 'year', year, 'quarter', quarter, 'isPayableOnline', true,
	'amount', fee.amount, 'dueDate', due_date
) || CASE
	WHEN fee.owner_ref = item.payer_ref THEN '{}'
	WHEN EXISTS (SELECT FROM "vehicles" WHERE owner_ref = item.payer_ref AND plate = fee.plate) THEN '{}'
	ELSE '{"plate": ""}'
END::jsonb
FROM "fuel_fees" fee WHERE item.bill_type = 'fuel_fee' AND item.bill_key = fee.id;--> statement-breakpoint
ALTER TABLE "payment_items" ALTER COLUMN "bill" SET NOT NULL;--> statement-breakpoint
-- An unmatched charge keeps the ID under which it was exported.
INSERT INTO "unmatched_charges" (id, payment_id, payer_ref, amount, receipt_no, paid_at)
SELECT id, id, payer_ref, unmatched_amount, nullif(receipt_no, ''), paid_at FROM "payments" WHERE unmatched_amount IS NOT NULL;--> statement-breakpoint
UPDATE "payments" SET receipt_no = NULL, paid_at = NULL WHERE unmatched_amount IS NOT NULL AND status <> 'succeeded';--> statement-breakpoint
-- A receipt without the gateway's number has shown the payment's ID.
UPDATE "payments" SET gateway_receipt_no = nullif(receipt_no, ''), receipt_no = coalesce(nullif(receipt_no, ''), id::text)
WHERE status = 'succeeded';--> statement-breakpoint
UPDATE "tickets" ticket SET balance_when_paid = ticket.amount - (
	SELECT sum(item.amount) FROM "payment_items" item JOIN "payments" payment ON payment.id = item.payment_id
	WHERE item.bill_type = 'ticket' AND item.bill_key = ticket.ticket_no AND item.payer_ref = ticket.owner_ref
		AND (payment.paid_at AT TIME ZONE 'Asia/Taipei')::date <= (ticket.paid_at AT TIME ZONE 'Asia/Taipei')::date
) WHERE paid_at IS NOT NULL AND ticket_no IN (SELECT bill_key FROM "payment_items");--> statement-breakpoint
UPDATE "fuel_fees" fee SET balance_when_paid = fee.amount - (
	SELECT sum(item.amount) FROM "payment_items" item JOIN "payments" payment ON payment.id = item.payment_id
	WHERE item.bill_type = 'fuel_fee' AND item.bill_key = fee.id AND item.payer_ref = fee.owner_ref
		AND (payment.paid_at AT TIME ZONE 'Asia/Taipei')::date <= (fee.paid_at AT TIME ZONE 'Asia/Taipei')::date
) WHERE paid_at IS NOT NULL AND id IN (SELECT bill_key FROM "payment_items");--> statement-breakpoint
-- The refund rules have changed, so the next export has every row.
INSERT INTO "ledger_changes" (key)
SELECT bill_key FROM "payment_items" WHERE status = 'succeeded' UNION SELECT id::text FROM "unmatched_charges";
