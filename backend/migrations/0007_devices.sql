CREATE TABLE "devices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_ref" text NOT NULL,
	"mode" "session_mode" NOT NULL,
	"credential_version" integer NOT NULL,
	"name" text NOT NULL,
	"sign_in_token_hash" text NOT NULL,
	"poll_token_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "devices_sign_in_token_hash_unique" UNIQUE("sign_in_token_hash"),
	CONSTRAINT "devices_poll_token_hash_unique" UNIQUE("poll_token_hash")
);
--> statement-breakpoint
CREATE TABLE "ticket_markers" (
	"owner_ref" text PRIMARY KEY NOT NULL,
	"ticket_no" text,
	"imported_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "device_id" uuid;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_user_ref_people_user_ref_fk" FOREIGN KEY ("user_ref") REFERENCES "public"."people"("user_ref") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ticket_markers" ADD CONSTRAINT "ticket_markers_owner_ref_people_user_ref_fk" FOREIGN KEY ("owner_ref") REFERENCES "public"."people"("user_ref") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "devices_user_ref_index" ON "devices" USING btree ("user_ref");--> statement-breakpoint
CREATE INDEX "devices_last_used_at_index" ON "devices" USING btree ("last_used_at");--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_device_id_index" ON "sessions" USING btree ("device_id") WHERE device_id is not null;