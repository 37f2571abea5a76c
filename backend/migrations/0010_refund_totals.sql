CREATE TABLE "refund_totals" (
	"refund_count" integer NOT NULL,
	"amount" bigint NOT NULL,
	"expires_at" timestamp (3) with time zone PRIMARY KEY NOT NULL
);
