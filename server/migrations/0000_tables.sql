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
CREATE TABLE "addresses" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"rank" bigserial NOT NULL,
	"parts" jsonb NOT NULL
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
CREATE TABLE "challenges" (
	"nonce" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"intent" jsonb NOT NULL,
	"proof" jsonb,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"token_hash" text NOT NULL,
	"user_id" uuid NOT NULL,
	"device_id" uuid,
	"is_restricted" boolean NOT NULL,
	"can_enrol" boolean NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"phone" text PRIMARY KEY NOT NULL,
	"country" text NOT NULL,
	"language" text NOT NULL,
	"code_stamp" text NOT NULL,
	"tries" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "chat_messages" (
	"user_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"id" uuid NOT NULL,
	"request_id" text,
	"role" text NOT NULL,
	"text" text NOT NULL,
	"is_markdown" boolean NOT NULL,
	"card_id" uuid,
	"chips" jsonb NOT NULL,
	"steps" jsonb NOT NULL,
	"attachment" jsonb,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "chat_messages_user_id_seq_pk" PRIMARY KEY("user_id","seq")
);
--> statement-breakpoint
CREATE TABLE "conversations" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"last_seq" integer NOT NULL,
	"state" jsonb NOT NULL,
	"sent_count" integer NOT NULL,
	"minute_ends_at" timestamp (3) with time zone NOT NULL,
	"state_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "community_opt_outs" (
	"user_id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "community_posts" (
	"seq" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "community_posts_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"id" uuid NOT NULL,
	"market" text NOT NULL,
	"symbol_or_item" text NOT NULL,
	"side" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "cases" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "cases_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"kind" text NOT NULL,
	"ref_id" text NOT NULL,
	"user_id" uuid,
	"cause" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"outcome" text,
	"reason" text,
	"operator" text,
	"decided_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "listed_names" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "listed_names_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"name" text NOT NULL,
	CONSTRAINT "listed_names_seq_unique" UNIQUE("seq"),
	CONSTRAINT "listed_names_name_unique" UNIQUE("name")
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
	"time_zone" text NOT NULL,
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
CREATE TABLE "device_changes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "device_changes_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"status" text NOT NULL,
	"device_id" uuid NOT NULL,
	"device_name" text NOT NULL,
	"platform" text NOT NULL,
	"keys" jsonb NOT NULL,
	"session_id" uuid,
	"code" text,
	"signing_device_id" uuid,
	"reason" text,
	"effective_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"platform" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"revoked_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "identity_checks" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "identity_checks_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"purpose" text NOT NULL,
	"status" text NOT NULL,
	"legal_name" text NOT NULL,
	"birth_date" date NOT NULL,
	"reason" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"decided_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "identity_photos" (
	"check_id" uuid PRIMARY KEY NOT NULL,
	"id_photo" "bytea" NOT NULL,
	"selfie" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "interest_progress" (
	"is_only" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"midnight" timestamp (3) with time zone NOT NULL,
	"after_user_id" uuid,
	CONSTRAINT "one_row" CHECK ("interest_progress"."is_only")
);
--> statement-breakpoint
CREATE TABLE "interest_rates" (
	"seq" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "interest_rates_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"apy_bps" integer NOT NULL,
	"set_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "operator_log" (
	"seq" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "operator_log_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"operator" text NOT NULL,
	"action" text NOT NULL,
	"subject" text NOT NULL,
	"reason" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "operator_sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"operator_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "operators" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"role" text NOT NULL,
	"store_id" uuid,
	"password_hash" text NOT NULL,
	"sealed_secret" "bytea" NOT NULL,
	"last_code_step" integer DEFAULT 0 NOT NULL,
	"is_demo" boolean NOT NULL,
	CONSTRAINT "operators_email_unique" UNIQUE("email"),
	CONSTRAINT "store_role_has_store" CHECK (("operators"."role" = 'store') = ("operators"."store_id" is not null))
);
--> statement-breakpoint
CREATE TABLE "outbound_sends" (
	"card_id" uuid PRIMARY KEY NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"is_sent" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "recipients" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"type" text NOT NULL,
	"name" text NOT NULL,
	"is_saved" boolean NOT NULL,
	"member_id" uuid,
	"rail" text,
	"account" text,
	"holder_name" text,
	"institution" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "one_row_a_payee" UNIQUE NULLS NOT DISTINCT("user_id","member_id","rail","account"),
	CONSTRAINT "member_or_account" CHECK (("recipients"."member_id" is null) <> ("recipients"."account" is null))
);
--> statement-breakpoint
CREATE TABLE "payout_returns" (
	"seq" bigint PRIMARY KEY NOT NULL,
	"rail_ref" text NOT NULL,
	"card_id" uuid,
	"amount_minor" bigint NOT NULL,
	"currency" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"fx_rate" text,
	"credited_micros" bigint,
	CONSTRAINT "payout_returns_railRef_unique" UNIQUE("rail_ref")
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigserial NOT NULL,
	"user_id" uuid NOT NULL,
	"shop_id" text NOT NULL,
	"checkout_id" text NOT NULL,
	"terms" jsonb NOT NULL,
	"status" text NOT NULL,
	"timeline" jsonb NOT NULL,
	"decision" text,
	"rail_ref" text,
	"shop_order_id" text,
	"label" text,
	"tracking" jsonb,
	"due_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "fills" (
	"card_id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"symbol" text NOT NULL,
	"units" bigint NOT NULL,
	"amount_micros" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "holdings" (
	"user_id" uuid NOT NULL,
	"symbol" text NOT NULL,
	"units" bigint NOT NULL,
	"reserved_units" bigint NOT NULL,
	"cost_micros" bigint NOT NULL,
	CONSTRAINT "holdings_user_id_symbol_pk" PRIMARY KEY("user_id","symbol"),
	CONSTRAINT "sells_only_what_is_held" CHECK ("holdings"."reserved_units" between 0 and "holdings"."units")
);
--> statement-breakpoint
CREATE TABLE "store_orders" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "store_orders_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"store_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"seller" text NOT NULL,
	"buyer" text NOT NULL,
	"items" jsonb NOT NULL,
	"price_cents" bigint NOT NULL,
	"shipping_cents" bigint NOT NULL,
	"address" text NOT NULL,
	"status" text NOT NULL,
	"cancel_reason" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "store_photos" (
	"product_id" uuid PRIMARY KEY NOT NULL,
	"id" uuid NOT NULL,
	"jpeg" "bytea" NOT NULL,
	CONSTRAINT "store_photos_id_unique" UNIQUE("id")
);
--> statement-breakpoint
CREATE TABLE "store_products" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "store_products_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"store_id" uuid NOT NULL,
	"title" text NOT NULL,
	"description" text NOT NULL,
	"price_cents" bigint NOT NULL,
	"stock" integer NOT NULL,
	"is_listed" boolean NOT NULL,
	"photo_id" uuid,
	CONSTRAINT "store_products_seq_unique" UNIQUE("seq"),
	CONSTRAINT "stock_not_negative" CHECK ("store_products"."stock" >= 0)
);
--> statement-breakpoint
CREATE TABLE "stores" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "stores_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"name" text NOT NULL,
	"city" text NOT NULL,
	"is_verified" boolean DEFAULT false NOT NULL,
	"shipping_cents" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "stores_seq_unique" UNIQUE("seq"),
	CONSTRAINT "stores_name_unique" UNIQUE("name")
);
--> statement-breakpoint
CREATE TABLE "deposits" (
	"id" uuid PRIMARY KEY NOT NULL,
	"rail" text NOT NULL,
	"rail_ref" text NOT NULL,
	"local_minor" bigint NOT NULL,
	"currency" text NOT NULL,
	"match_key" text,
	"payer" text,
	"paid_at" timestamp (3) with time zone NOT NULL,
	"status" text NOT NULL,
	"user_id" uuid,
	"topup_id" uuid,
	"fit" text,
	"current_rate" text,
	"credited_micros" bigint,
	"failed_returns" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "statement_marks" (
	"name" text PRIMARY KEY NOT NULL,
	"read_to" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "topups" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"rail" text NOT NULL,
	"currency" text NOT NULL,
	"local_minor" bigint NOT NULL,
	"amount_micros" bigint NOT NULL,
	"total_micros" bigint NOT NULL,
	"fx_rate" text NOT NULL,
	"covered_minor" bigint NOT NULL,
	"credited_micros" bigint NOT NULL,
	"match_key" text,
	"instructions" jsonb,
	"status" text NOT NULL,
	"return_card_id" uuid,
	"revision" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "quote_not_overused" CHECK ("topups"."covered_minor" <= "topups"."local_minor")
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
	"device_id" uuid NOT NULL,
	"method" text NOT NULL,
	"public_key" text NOT NULL,
	"origin" text,
	"passcode_hash" text,
	"tries" integer DEFAULT 0 NOT NULL,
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
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_changes" ADD CONSTRAINT "device_changes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "identity_checks" ADD CONSTRAINT "identity_checks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "identity_photos" ADD CONSTRAINT "identity_photos_check_id_identity_checks_id_fk" FOREIGN KEY ("check_id") REFERENCES "public"."identity_checks"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "operator_sessions" ADD CONSTRAINT "operator_sessions_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recipients" ADD CONSTRAINT "recipients_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recipients" ADD CONSTRAINT "recipients_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "store_photos" ADD CONSTRAINT "store_photos_product_id_store_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."store_products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "store_products" ADD CONSTRAINT "store_products_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wallets" ADD CONSTRAINT "wallets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_keys" ADD CONSTRAINT "device_keys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "one_card_a_request" ON "cards" USING btree ("user_id","request_id");--> statement-breakpoint
CREATE UNIQUE INDEX "one_card_a_decision" ON "cards" USING btree ("user_id","decision_id") WHERE "cards"."decision_id" is not null;--> statement-breakpoint
CREATE INDEX "cards_user_id_changed_at_index" ON "cards" USING btree ("user_id","changed_at");--> statement-breakpoint
CREATE INDEX "cards_due_at_index" ON "cards" USING btree ("due_at") WHERE "cards"."due_at" is not null;--> statement-breakpoint
CREATE INDEX "cards_user_id_index" ON "cards" USING btree ("user_id") WHERE "cards"."status" = 'executing';--> statement-breakpoint
CREATE INDEX "cards_approved_at_index" ON "cards" USING btree ("approved_at") WHERE "cards"."status" = 'executing';--> statement-breakpoint
CREATE INDEX "addresses_user_id_rank_index" ON "addresses" USING btree ("user_id","rank");--> statement-breakpoint
CREATE INDEX "alerts_user_id_seq_index" ON "alerts" USING btree ("user_id","seq");--> statement-breakpoint
CREATE INDEX "unread_alerts" ON "alerts" USING btree ("user_id","seq") WHERE not "alerts"."is_read";--> statement-breakpoint
CREATE UNIQUE INDEX "inbox_items_connection_id_ref_index" ON "inbox_items" USING btree ("connection_id","ref");--> statement-breakpoint
CREATE INDEX "inbox_items_user_id_occurred_at_index" ON "inbox_items" USING btree ("user_id","occurred_at");--> statement-breakpoint
CREATE INDEX "inbox_items_occurred_at_index" ON "inbox_items" USING btree ("occurred_at");--> statement-breakpoint
CREATE INDEX "inbox_items_remind_at_index" ON "inbox_items" USING btree ("remind_at") WHERE "inbox_items"."remind_at" is not null;--> statement-breakpoint
CREATE INDEX "challenges_expires_at_index" ON "challenges" USING btree ("expires_at") WHERE "challenges"."proof" is null;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "sign_in_codes_expires_at_index" ON "sign_in_codes" USING btree ("expires_at");--> statement-breakpoint
CREATE UNIQUE INDEX "one_message_a_request" ON "chat_messages" USING btree ("user_id","request_id","role");--> statement-breakpoint
CREATE UNIQUE INDEX "one_open_case_a_matter" ON "cases" USING btree ("kind","ref_id") WHERE "cases"."decided_at" is null;--> statement-breakpoint
CREATE INDEX "cases_kind_seq_index" ON "cases" USING btree ("kind","seq");--> statement-breakpoint
CREATE INDEX "chat_rooms_inviter_index" ON "chat_rooms" USING btree ("inviter");--> statement-breakpoint
CREATE INDEX "chat_rooms_due_at_index" ON "chat_rooms" USING btree ("due_at") WHERE "chat_rooms"."due_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "connections_user_id_kind_index" ON "connections" USING btree ("user_id","kind");--> statement-breakpoint
CREATE UNIQUE INDEX "one_member_a_chat_account" ON "connections" USING btree ("account") WHERE "connections"."kind" = 'messaging';--> statement-breakpoint
CREATE INDEX "connections_sync_due_at_index" ON "connections" USING btree ("sync_due_at") WHERE "connections"."sync_due_at" is not null;--> statement-breakpoint
CREATE INDEX "device_changes_user_id_status_index" ON "device_changes" USING btree ("user_id","status");--> statement-breakpoint
CREATE INDEX "device_changes_session_id_seq_index" ON "device_changes" USING btree ("session_id","seq");--> statement-breakpoint
CREATE INDEX "device_changes_effective_at_index" ON "device_changes" USING btree ("effective_at") WHERE "device_changes"."status" = 'waiting';--> statement-breakpoint
CREATE INDEX "devices_user_id_index" ON "devices" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "identity_checks_user_id_seq_index" ON "identity_checks" USING btree ("user_id","seq");--> statement-breakpoint
CREATE INDEX "operator_sessions_operator_id_index" ON "operator_sessions" USING btree ("operator_id");--> statement-breakpoint
CREATE INDEX "recipients_user_id_index" ON "recipients" USING btree ("user_id") WHERE "recipients"."is_saved";--> statement-breakpoint
CREATE INDEX "recipients_member_id_index" ON "recipients" USING btree ("member_id") WHERE "recipients"."member_id" is not null;--> statement-breakpoint
CREATE INDEX "payout_returns_card_id_index" ON "payout_returns" USING btree ("card_id");--> statement-breakpoint
CREATE INDEX "payout_returns_seq_index" ON "payout_returns" USING btree ("seq") WHERE "payout_returns"."credited_micros" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "one_order_a_checkout" ON "orders" USING btree ("shop_id","checkout_id");--> statement-breakpoint
CREATE INDEX "orders_user_id_seq_index" ON "orders" USING btree ("user_id","seq");--> statement-breakpoint
CREATE INDEX "orders_due_at_index" ON "orders" USING btree ("due_at") WHERE "orders"."due_at" is not null;--> statement-breakpoint
CREATE INDEX "store_orders_store_id_status_seq_index" ON "store_orders" USING btree ("store_id","status","seq");--> statement-breakpoint
CREATE INDEX "store_orders_user_id_seq_index" ON "store_orders" USING btree ("user_id","seq");--> statement-breakpoint
CREATE INDEX "store_products_store_id_seq_index" ON "store_products" USING btree ("store_id","seq");--> statement-breakpoint
CREATE UNIQUE INDEX "one_deposit_a_payment" ON "deposits" USING btree ("rail","rail_ref");--> statement-breakpoint
CREATE INDEX "deposits_topup_id_paid_at_index" ON "deposits" USING btree ("topup_id","paid_at");--> statement-breakpoint
CREATE INDEX "deposits_paid_at_id_index" ON "deposits" USING btree ("paid_at","id");--> statement-breakpoint
CREATE INDEX "deposits_status_id_index" ON "deposits" USING btree ("status","id") WHERE "deposits"."status" in ('received', 'returning');--> statement-breakpoint
CREATE UNIQUE INDEX "one_open_topup_a_rail" ON "topups" USING btree ("user_id","rail") WHERE "topups"."status" = 'awaiting';--> statement-breakpoint
CREATE INDEX "topups_match_key_created_at_index" ON "topups" USING btree ("match_key","created_at");--> statement-breakpoint
CREATE INDEX "topups_user_id_created_at_index" ON "topups" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "transactions_user_id_seq_index" ON "transactions" USING btree ("user_id","seq");--> statement-breakpoint
CREATE INDEX "transactions_user_id_created_at_index" ON "transactions" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "transactions_user_id_kind_seq_index" ON "transactions" USING btree ("user_id","kind","seq");--> statement-breakpoint
CREATE INDEX "transactions_user_id_status_seq_index" ON "transactions" USING btree ("user_id","status","seq") WHERE "transactions"."status" <> 'completed';--> statement-breakpoint
CREATE INDEX "transactions_user_id_payee_key_created_at_index" ON "transactions" USING btree ("user_id","payee_key","created_at") WHERE "transactions"."payee_key" is not null;--> statement-breakpoint
CREATE INDEX "transactions_card_id_index" ON "transactions" USING btree ("card_id") WHERE "transactions"."direction" = 'in' and "transactions"."card_id" is not null;--> statement-breakpoint
CREATE INDEX "transfers_from_owner_created_at_index" ON "transfers" USING btree ("from_owner","created_at") WHERE "transfers"."from_owner" is not null;--> statement-breakpoint
CREATE INDEX "transfers_to_owner_created_at_index" ON "transfers" USING btree ("to_owner","created_at") WHERE "transfers"."to_owner" is not null;--> statement-breakpoint
CREATE INDEX "device_keys_user_id_index" ON "device_keys" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "requests_started_at_index" ON "requests" USING btree ("started_at");--> statement-breakpoint
CREATE INDEX "throttles_resets_at_index" ON "throttles" USING btree ("resets_at");