CREATE TABLE "generation_charges" (
	"city_id" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"charged_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "generation_jobs" (
	"city_id" text NOT NULL,
	"kind" text NOT NULL,
	"key" text NOT NULL,
	"place_id" integer NOT NULL,
	"languages" text[] NOT NULL,
	"state" text NOT NULL,
	"chapters_done" integer NOT NULL,
	"starts" integer NOT NULL,
	"lease_until" timestamp with time zone NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "generation_jobs_city_id_kind_key_pk" PRIMARY KEY("city_id","kind","key")
);
--> statement-breakpoint
CREATE INDEX "generation_charges_user" ON "generation_charges" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "generation_jobs_state" ON "generation_jobs" USING btree ("state");