CREATE TABLE "daily_stories" (
	"date" text PRIMARY KEY NOT NULL,
	"chapter_id" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "duel_entries" (
	"duel_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"answers" integer[] NOT NULL,
	"score" integer NOT NULL,
	"time_ms" integer NOT NULL,
	"won" boolean DEFAULT false NOT NULL,
	CONSTRAINT "duel_entries_duel_id_user_id_pk" PRIMARY KEY("duel_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "duels" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"code" text NOT NULL,
	"city_id" text NOT NULL,
	"creator_id" uuid,
	"questions" jsonb NOT NULL,
	"completed" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "duels_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "favourites" (
	"user_id" uuid NOT NULL,
	"city_id" text NOT NULL,
	"added_at" timestamp with time zone NOT NULL,
	CONSTRAINT "favourites_user_id_city_id_pk" PRIMARY KEY("user_id","city_id")
);
--> statement-breakpoint
CREATE TABLE "flags" (
	"chapter_id" text PRIMARY KEY NOT NULL,
	"state" text NOT NULL,
	"flagged_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "generated_chapters" (
	"id" text PRIMARY KEY NOT NULL,
	"city_id" text NOT NULL,
	"kind" text NOT NULL,
	"title" jsonb NOT NULL,
	"body" jsonb NOT NULL,
	"topics" text[] DEFAULT '{}' NOT NULL,
	"sources" text[] NOT NULL,
	"published_on" text
);
--> statement-breakpoint
CREATE TABLE "generated_cities" (
	"id" text PRIMARY KEY NOT NULL,
	"geonames_id" integer NOT NULL,
	"name" jsonb NOT NULL,
	"tagline" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"aliases" text[] DEFAULT '{}' NOT NULL,
	"country_code" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"scene" jsonb NOT NULL,
	"status" text NOT NULL,
	"quiz" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"writing" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"created_by" uuid,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "generated_cities_geonamesId_unique" UNIQUE("geonames_id")
);
--> statement-breakpoint
CREATE TABLE "paid_questions" (
	"user_id" uuid NOT NULL,
	"city_id" text NOT NULL,
	"question" integer NOT NULL,
	CONSTRAINT "paid_questions_user_id_city_id_question_pk" PRIMARY KEY("user_id","city_id","question")
);
--> statement-breakpoint
CREATE TABLE "progress" (
	"user_id" uuid NOT NULL,
	"chapter_id" text NOT NULL,
	"read_at" text,
	"unlocked_on" text,
	"place" jsonb,
	CONSTRAINT "progress_user_id_chapter_id_pk" PRIMARY KEY("user_id","chapter_id")
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"restore_code_hash" text PRIMARY KEY NOT NULL,
	"plan" text NOT NULL,
	"in_trial" boolean NOT NULL,
	"expires_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "rate_counters" (
	"key" text PRIMARY KEY NOT NULL,
	"used" integer NOT NULL,
	"resets_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"user_id" uuid NOT NULL,
	"chapter_id" text NOT NULL,
	"reason" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "reports_user_id_chapter_id_pk" PRIMARY KEY("user_id","chapter_id")
);
--> statement-breakpoint
CREATE TABLE "server_secrets" (
	"name" text PRIMARY KEY NOT NULL,
	"value" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"device_secret_hash" text NOT NULL,
	"language" text NOT NULL,
	"interests" text[] NOT NULL,
	"timezone" text NOT NULL,
	"voice_id" text NOT NULL,
	"notify_hour" integer,
	"daily_dates" text[] DEFAULT '{}' NOT NULL,
	"duel_xp" integer DEFAULT 0 NOT NULL,
	"purchase" text,
	"trial_used" boolean DEFAULT false NOT NULL,
	CONSTRAINT "users_deviceSecretHash_unique" UNIQUE("device_secret_hash")
);
--> statement-breakpoint
ALTER TABLE "duel_entries" ADD CONSTRAINT "duel_entries_duel_id_duels_id_fk" FOREIGN KEY ("duel_id") REFERENCES "public"."duels"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "duel_entries" ADD CONSTRAINT "duel_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "duels" ADD CONSTRAINT "duels_creator_id_users_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourites" ADD CONSTRAINT "favourites_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "generated_cities" ADD CONSTRAINT "generated_cities_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "paid_questions" ADD CONSTRAINT "paid_questions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "progress" ADD CONSTRAINT "progress_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_purchase_purchases_restore_code_hash_fk" FOREIGN KEY ("purchase") REFERENCES "public"."purchases"("restore_code_hash") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "duel_entries_user_id_index" ON "duel_entries" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "duels_creator_id_index" ON "duels" USING btree ("creator_id");--> statement-breakpoint
CREATE INDEX "generated_chapters_city_id_index" ON "generated_chapters" USING btree ("city_id");--> statement-breakpoint
CREATE INDEX "generated_cities_created_by_index" ON "generated_cities" USING btree ("created_by");--> statement-breakpoint
CREATE INDEX "reports_chapter_id_index" ON "reports" USING btree ("chapter_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");