DROP INDEX "ticket_requests_owner_ref_index";--> statement-breakpoint
CREATE INDEX "ticket_requests_owner_ref_index" ON "ticket_requests" USING btree ("owner_ref","ticket_no");