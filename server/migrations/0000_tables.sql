CREATE TABLE "cards" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"request_id" text NOT NULL,
	"fingerprint" text NOT NULL,
	"kind" text NOT NULL,
	"status" text NOT NULL,
	"revision" integer NOT NULL,
	"payload" jsonb NOT NULL,
	"counterparty" jsonb NOT NULL,
	"terms" jsonb,
	"notes" jsonb,
	"payee" jsonb NOT NULL,
	"payee_key" text,
	"blocked_by" text,
	"blocked_params" jsonb,
	"warnings" jsonb NOT NULL,
	"decision_id" text,
	"proof" jsonb,
	"stage" text,
	"failure_code" text,
	"rail_ref" text,
	"attempts" integer NOT NULL,
	"due_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"changed_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"approved_at" timestamp (3) with time zone,
	"sent_at" timestamp (3) with time zone,
	"ended_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "alerts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigserial NOT NULL,
	"user_id" uuid NOT NULL,
	"ref_id" uuid NOT NULL,
	"summary" text NOT NULL,
	"is_read" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "alerts_refId_unique" UNIQUE("ref_id")
);
--> statement-breakpoint
CREATE TABLE "inbox_items" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"connection_id" uuid NOT NULL,
	"source" text NOT NULL,
	"ref" text NOT NULL,
	"thread" text,
	"sender_name" text NOT NULL,
	"sender_account" text NOT NULL,
	"title" text NOT NULL,
	"text" text NOT NULL,
	"attachments" text[] NOT NULL,
	"reasons" text[] NOT NULL,
	"occurred_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone,
	"is_all_day" boolean NOT NULL,
	"remind_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "audits" (
	"ran_at" timestamp (3) with time zone PRIMARY KEY NOT NULL,
	"checks" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "chat_cursors" (
	"account" text PRIMARY KEY NOT NULL,
	"cursor" text,
	"problem" text
);
--> statement-breakpoint
CREATE TABLE "chat_rooms" (
	"id" text PRIMARY KEY NOT NULL,
	"inviter" text NOT NULL,
	"name" text NOT NULL,
	"state" text NOT NULL,
	"invited_at" timestamp (3) with time zone NOT NULL,
	"due_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "connections" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"status" text NOT NULL,
	"account" text,
	"pairing_code" text,
	"pairing_expires_at" timestamp (3) with time zone,
	"consent_state" text,
	"return_to" text,
	"sealed" "bytea",
	"cursor" text,
	"problem" text,
	"sync_due_at" timestamp (3) with time zone,
	"linked_at" timestamp (3) with time zone,
	CONSTRAINT "connections_pairingCode_unique" UNIQUE("pairing_code"),
	CONSTRAINT "connections_consentState_unique" UNIQUE("consent_state")
);
--> statement-breakpoint
CREATE TABLE "transactions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "transactions_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"card_id" uuid,
	"kind" text NOT NULL,
	"direction" text NOT NULL,
	"counterparty" jsonb,
	"payee_key" text,
	"amount_micros" bigint NOT NULL,
	"fee_micros" bigint NOT NULL,
	"status" text NOT NULL,
	"rail_ref" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"completed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "transfers" (
	"posting_key" text NOT NULL,
	"leg" smallint NOT NULL,
	"from_type" text NOT NULL,
	"from_owner" uuid,
	"to_type" text NOT NULL,
	"to_owner" uuid,
	"amount_micros" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "transfers_posting_key_leg_pk" PRIMARY KEY("posting_key","leg"),
	CONSTRAINT "amount_positive" CHECK ("transfers"."amount_micros" > 0)
);
--> statement-breakpoint
CREATE TABLE "wallets" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"balance_micros" bigint DEFAULT 0 NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "balance_not_negative" CHECK ("wallets"."balance_micros" >= 0)
);
--> statement-breakpoint
CREATE TABLE "device_keys" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"method" text NOT NULL,
	"public_key" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"revoked_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"phone" text NOT NULL,
	"handle" text,
	"name" text,
	"country" text NOT NULL,
	"city" text DEFAULT '' NOT NULL,
	"language" text NOT NULL,
	"kyc_status" text DEFAULT 'pending' NOT NULL,
	"frozen_at" timestamp (3) with time zone,
	"deleted_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_phone_unique" UNIQUE("phone"),
	CONSTRAINT "users_handle_unique" UNIQUE("handle")
);
--> statement-breakpoint
CREATE TABLE "requests" (
	"user_id" uuid NOT NULL,
	"request_id" text NOT NULL,
	"fingerprint" text NOT NULL,
	"status" integer,
	"sealed_body" "bytea",
	"started_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "requests_user_id_request_id_pk" PRIMARY KEY("user_id","request_id")
);
--> statement-breakpoint
CREATE TABLE "throttles" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"resets_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_ref_id_inbox_items_id_fk" FOREIGN KEY ("ref_id") REFERENCES "public"."inbox_items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wallets" ADD CONSTRAINT "wallets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_keys" ADD CONSTRAINT "device_keys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "one_card_a_request" ON "cards" USING btree ("user_id","request_id");--> statement-breakpoint
CREATE UNIQUE INDEX "one_card_a_decision" ON "cards" USING btree ("user_id","decision_id") WHERE "cards"."decision_id" is not null;--> statement-breakpoint
CREATE INDEX "cards_user_id_changed_at_index" ON "cards" USING btree ("user_id","changed_at");--> statement-breakpoint
CREATE INDEX "cards_due_at_index" ON "cards" USING btree ("due_at") WHERE "cards"."due_at" is not null;--> statement-breakpoint
CREATE INDEX "cards_approved_at_index" ON "cards" USING btree ("approved_at") WHERE "cards"."status" = 'executing';--> statement-breakpoint
CREATE INDEX "alerts_user_id_seq_index" ON "alerts" USING btree ("user_id","seq");--> statement-breakpoint
CREATE INDEX "unread_alerts" ON "alerts" USING btree ("user_id","seq") WHERE not "alerts"."is_read";--> statement-breakpoint
CREATE UNIQUE INDEX "inbox_items_connection_id_ref_index" ON "inbox_items" USING btree ("connection_id","ref");--> statement-breakpoint
CREATE INDEX "inbox_items_user_id_occurred_at_index" ON "inbox_items" USING btree ("user_id","occurred_at");--> statement-breakpoint
CREATE INDEX "inbox_items_occurred_at_index" ON "inbox_items" USING btree ("occurred_at");--> statement-breakpoint
CREATE INDEX "inbox_items_remind_at_index" ON "inbox_items" USING btree ("remind_at") WHERE "inbox_items"."remind_at" is not null;--> statement-breakpoint
CREATE INDEX "chat_rooms_inviter_index" ON "chat_rooms" USING btree ("inviter");--> statement-breakpoint
CREATE INDEX "chat_rooms_due_at_index" ON "chat_rooms" USING btree ("due_at") WHERE "chat_rooms"."due_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "connections_user_id_kind_index" ON "connections" USING btree ("user_id","kind");--> statement-breakpoint
CREATE UNIQUE INDEX "one_member_a_chat_account" ON "connections" USING btree ("account") WHERE "connections"."kind" = 'messaging';--> statement-breakpoint
CREATE INDEX "connections_sync_due_at_index" ON "connections" USING btree ("sync_due_at") WHERE "connections"."sync_due_at" is not null;--> statement-breakpoint
CREATE INDEX "transactions_user_id_seq_index" ON "transactions" USING btree ("user_id","seq");--> statement-breakpoint
CREATE INDEX "transactions_user_id_created_at_index" ON "transactions" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "transactions_user_id_payee_key_created_at_index" ON "transactions" USING btree ("user_id","payee_key","created_at") WHERE "transactions"."payee_key" is not null;--> statement-breakpoint
CREATE INDEX "transactions_card_id_index" ON "transactions" USING btree ("card_id") WHERE "transactions"."direction" = 'in' and "transactions"."card_id" is not null;--> statement-breakpoint
CREATE INDEX "transfers_from_owner_created_at_index" ON "transfers" USING btree ("from_owner","created_at") WHERE "transfers"."from_owner" is not null;--> statement-breakpoint
CREATE INDEX "transfers_to_owner_created_at_index" ON "transfers" USING btree ("to_owner","created_at") WHERE "transfers"."to_owner" is not null;--> statement-breakpoint
CREATE INDEX "device_keys_user_id_index" ON "device_keys" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "requests_started_at_index" ON "requests" USING btree ("started_at");--> statement-breakpoint
CREATE INDEX "throttles_resets_at_index" ON "throttles" USING btree ("resets_at");