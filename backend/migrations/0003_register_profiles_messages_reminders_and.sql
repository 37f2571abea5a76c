ALTER TABLE "preferences" ALTER COLUMN "locale" DROP DEFAULT;--> statement-breakpoint
ALTER TABLE "preferences" ALTER COLUMN "locale" DROP NOT NULL;--> statement-breakpoint
CREATE INDEX "fuel_fees_due_date_index" ON "fuel_fees" USING btree ("due_date");--> statement-breakpoint
CREATE INDEX "tickets_due_date_index" ON "tickets" USING btree ("due_date");--> statement-breakpoint
CREATE INDEX "messages_unread_index" ON "messages" USING btree ("owner_ref") WHERE not read;--> statement-breakpoint
CREATE INDEX "people_birthday_index" ON "people" USING btree (extract(month from birth_date),extract(day from birth_date));