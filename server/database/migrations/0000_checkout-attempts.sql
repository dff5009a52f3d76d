CREATE TYPE "public"."checkout_status" AS ENUM('open', 'pending', 'paid', 'cancelled', 'failed', 'revoked');--> statement-breakpoint
CREATE TABLE "checkout_attempts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"restore_code_hash" text NOT NULL,
	"attempt_number" integer NOT NULL,
	"status" "checkout_status" DEFAULT 'open' NOT NULL,
	"checkout_id" text,
	"checkout_url" text,
	"token" text,
	"token_public_key" text,
	"created_at" timestamp with time zone NOT NULL,
	"checked_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "checkout_attempts_checkout_id_unique" UNIQUE("checkout_id"),
	CONSTRAINT "checkout_attempts_restore_code_hash_attempt_number_unique" UNIQUE("restore_code_hash","attempt_number")
);
