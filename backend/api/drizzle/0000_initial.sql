CREATE TABLE "members" (
	"team_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "members_team_id_user_id_pk" PRIMARY KEY("team_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "organizations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"demo" boolean DEFAULT false NOT NULL,
	"issuer" text NOT NULL,
	"client_id" text NOT NULL,
	"client_secret" text,
	"require_compliance" boolean DEFAULT false NOT NULL,
	"compliance_claim" text DEFAULT 'device_compliant' NOT NULL,
	"offline_days" integer DEFAULT 30 NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "teams" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"name" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"issuer" text NOT NULL,
	"subject" text NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"role" text DEFAULT 'worker' NOT NULL,
	"edition" text DEFAULT 'basic' NOT NULL,
	"licensed" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_issuer_subject_unique" UNIQUE("issuer","subject")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"user_id" uuid NOT NULL,
	"device_compliant" boolean,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sessions_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "demo_records" (
	"id" text PRIMARY KEY NOT NULL,
	"payload" jsonb NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "demo_secrets" (
	"single" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"access_key" text NOT NULL,
	"cookie_key" text NOT NULL,
	"signing_key" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "folders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"team_id" uuid,
	"owner_id" uuid,
	"name" text NOT NULL,
	"menu" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"home" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "log_epoch" (
	"only" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"epoch" uuid DEFAULT gen_random_uuid() NOT NULL,
	"event_format" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "media_references" (
	"media_id" uuid NOT NULL,
	"note_id" uuid NOT NULL,
	"page_id" uuid NOT NULL,
	"log" uuid NOT NULL,
	CONSTRAINT "media_references_media_id_note_id_page_id_log_pk" PRIMARY KEY("media_id","note_id","page_id","log")
);
--> statement-breakpoint
CREATE TABLE "note_events" (
	"note_id" uuid NOT NULL,
	"log" uuid NOT NULL,
	"page_id" uuid,
	"seq" integer NOT NULL,
	"id" text collate "C" NOT NULL,
	"body" text NOT NULL,
	CONSTRAINT "note_events_note_id_log_seq_pk" PRIMARY KEY("note_id","log","seq")
);
--> statement-breakpoint
CREATE TABLE "outline_snapshots" (
	"note_id" uuid PRIMARY KEY NOT NULL,
	"format" integer NOT NULL,
	"revision" bigint NOT NULL,
	"body" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "page_packs" (
	"note_id" uuid NOT NULL,
	"page_id" uuid NOT NULL,
	"log" uuid NOT NULL,
	"position" integer NOT NULL,
	"seq" integer NOT NULL,
	"next_z" integer NOT NULL,
	"body" text storage external NOT NULL,
	CONSTRAINT "page_packs_note_id_page_id_log_position_pk" PRIMARY KEY("note_id","page_id","log","position")
);
--> statement-breakpoint
CREATE TABLE "media" (
	"id" uuid PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"name" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"sha256" text NOT NULL,
	"duration_s" double precision,
	"upload_state" text DEFAULT 'local' NOT NULL,
	"received_bytes" integer DEFAULT 0 NOT NULL,
	"part_keys" text[] DEFAULT '{}' NOT NULL,
	"content_type" text,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "media_documents" (
	"media_id" uuid PRIMARY KEY NOT NULL,
	"document" jsonb NOT NULL,
	"sealed_password" "bytea"
);
--> statement-breakpoint
CREATE TABLE "media_grants" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"media_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "media_owners" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "note_pages" (
	"page_id" uuid NOT NULL,
	"note_id" uuid NOT NULL,
	CONSTRAINT "note_pages_page_id_note_id_pk" PRIMARY KEY("page_id","note_id")
);
--> statement-breakpoint
CREATE TABLE "notes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"folder_id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"title" text NOT NULL,
	"shared" boolean NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"title_seen_version" integer DEFAULT 0 NOT NULL,
	"page_ids" uuid[] NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"seqs" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"deleted_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "teams" ADD CONSTRAINT "teams_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "folders" ADD CONSTRAINT "folders_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "folders" ADD CONSTRAINT "folders_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "folders" ADD CONSTRAINT "folders_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_references" ADD CONSTRAINT "media_references_note_id_notes_id_fk" FOREIGN KEY ("note_id") REFERENCES "public"."notes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "outline_snapshots" ADD CONSTRAINT "outline_snapshots_note_id_notes_id_fk" FOREIGN KEY ("note_id") REFERENCES "public"."notes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "page_packs" ADD CONSTRAINT "page_packs_note_id_notes_id_fk" FOREIGN KEY ("note_id") REFERENCES "public"."notes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_id_media_owners_id_fk" FOREIGN KEY ("id") REFERENCES "public"."media_owners"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_documents" ADD CONSTRAINT "media_documents_media_id_media_id_fk" FOREIGN KEY ("media_id") REFERENCES "public"."media"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_grants" ADD CONSTRAINT "media_grants_media_id_media_id_fk" FOREIGN KEY ("media_id") REFERENCES "public"."media"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_grants" ADD CONSTRAINT "media_grants_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_owners" ADD CONSTRAINT "media_owners_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "note_pages" ADD CONSTRAINT "note_pages_note_id_notes_id_fk" FOREIGN KEY ("note_id") REFERENCES "public"."notes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_folder_id_folders_id_fk" FOREIGN KEY ("folder_id") REFERENCES "public"."folders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "members_user_id_index" ON "members" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "teams_org_id_index" ON "teams" USING btree ("org_id");--> statement-breakpoint
CREATE INDEX "users_org_id_index" ON "users" USING btree ("org_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "folders_team_id_index" ON "folders" USING btree ("team_id");--> statement-breakpoint
CREATE INDEX "folders_owner_id_index" ON "folders" USING btree ("owner_id");--> statement-breakpoint
CREATE UNIQUE INDEX "folders_one_home" ON "folders" USING btree ("owner_id") WHERE "folders"."home";--> statement-breakpoint
CREATE INDEX "media_references_note_id_index" ON "media_references" USING btree ("note_id");--> statement-breakpoint
CREATE UNIQUE INDEX "note_events_once" ON "note_events" USING btree ("id","note_id","log");--> statement-breakpoint
CREATE INDEX "note_events_by_page" ON "note_events" USING btree ("page_id","note_id","log","seq");--> statement-breakpoint
CREATE INDEX "media_grants_session_id_index" ON "media_grants" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "note_pages_note_id_index" ON "note_pages" USING btree ("note_id");--> statement-breakpoint
CREATE INDEX "notes_folder_id_updated_at_id_index" ON "notes" USING btree ("folder_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "notes_in_trash" ON "notes" USING btree ("folder_id","deleted_at","id") WHERE "notes"."deleted_at" is not null;