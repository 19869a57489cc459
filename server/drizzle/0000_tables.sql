CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"identity" text PRIMARY KEY NOT NULL,
	"salt" text NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"identity" text NOT NULL,
	"active_company_id" uuid,
	"active_member_id" uuid,
	"former_company_ids" uuid[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_identity_unique" UNIQUE("identity")
);
--> statement-breakpoint
CREATE TABLE "alerts" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "alerts_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"recipient_id" uuid,
	"kind" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"member_id" uuid,
	"vehicle_id" uuid,
	"order_id" uuid,
	"values" jsonb NOT NULL,
	"read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "alerts_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "alerts_once" UNIQUE NULLS NOT DISTINCT("company_id","kind","subject_id","recipient_id")
);
--> statement-breakpoint
ALTER TABLE "alerts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "balances" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"account" text NOT NULL,
	"holder_id" uuid NOT NULL,
	"amount" numeric(14, 2) NOT NULL,
	"positive_since" timestamp (3) with time zone,
	CONSTRAINT "balances_company_id_account_holder_id_pk" PRIMARY KEY("company_id","account","holder_id")
);
--> statement-breakpoint
ALTER TABLE "balances" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "journal" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "journal_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"event_id" uuid NOT NULL,
	"event_kind" text NOT NULL,
	"cause" text NOT NULL,
	"reverses_id" uuid,
	"reason" text,
	"kind" text NOT NULL,
	"amount" numeric(14, 2) NOT NULL,
	"method" text,
	"category" text,
	"at_desk" boolean NOT NULL,
	"note" text,
	"receipt_key" uuid,
	"member_id" uuid NOT NULL,
	"customer_id" uuid,
	"order_id" uuid,
	"shift_id" uuid,
	"vehicle_id" uuid,
	"missed_handoff_id" uuid,
	"late" boolean NOT NULL,
	"occurred_at" timestamp (3) with time zone NOT NULL,
	"recorded_at" timestamp (3) with time zone NOT NULL,
	"recorded_by" uuid NOT NULL,
	"cash" numeric(14, 2) NOT NULL,
	"desk" numeric(14, 2) NOT NULL,
	"debt" numeric(14, 2) NOT NULL,
	"owed" numeric(14, 2) NOT NULL,
	"income" numeric(14, 2) NOT NULL,
	"expenses" numeric(14, 2) NOT NULL,
	"earnings" numeric(14, 2) NOT NULL,
	"differences" numeric(14, 2) NOT NULL,
	CONSTRAINT "journal_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "journal_kind" CHECK ("journal"."kind" in ('income', 'expense', 'earning', 'float', 'payout', 'deposit', 'withdrawal', 'charge', 'adjustment', 'handoff', 'difference', 'late_cash', 'write_off'))
);
--> statement-breakpoint
ALTER TABLE "journal" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "handoffs" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "handoffs_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"member_id" uuid NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"expected" numeric(14, 2) NOT NULL,
	"counted" numeric(14, 2),
	"difference" numeric(14, 2),
	"note" text,
	"confirmed_by" uuid,
	"confirmed_at" timestamp (3) with time zone,
	"correction" jsonb,
	"created_at" timestamp (3) with time zone NOT NULL,
	"cash_at_start" numeric(14, 2) NOT NULL,
	"offered" numeric(14, 2) NOT NULL,
	"last_row_seq" bigint NOT NULL,
	CONSTRAINT "handoffs_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "handoffs_status" CHECK ("handoffs"."status" in ('pending', 'confirmed', 'cancelled'))
);
--> statement-breakpoint
ALTER TABLE "handoffs" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "companies" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"currency" text NOT NULL,
	"timezone" text NOT NULL,
	"daily_goal" numeric(14, 2) DEFAULT 0 NOT NULL,
	"invite_code" text NOT NULL,
	"base" jsonb,
	"last_order_number" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "companies_inviteCode_unique" UNIQUE("invite_code")
);
--> statement-breakpoint
ALTER TABLE "companies" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "customers" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "customers_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"name" text NOT NULL,
	"phone" text,
	"address" text NOT NULL,
	"phone_key" text,
	"name_key" text,
	"search_text" text NOT NULL,
	CONSTRAINT "customers_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "customers" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "documents" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"member_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"file_key" uuid NOT NULL,
	"expires_at" date,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "documents_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "documents" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "maps" (
	"id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "streets" (
	"key" text NOT NULL,
	"name" text NOT NULL,
	"town" text,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"postcodes" json NOT NULL,
	"houses" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "media" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"member_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"content_type" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "media_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "media" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "members" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid,
	"role" text NOT NULL,
	"name" text NOT NULL,
	"phone" text,
	"status" text DEFAULT 'active' NOT NULL,
	"can_claim" boolean DEFAULT false NOT NULL,
	"can_handle_cash" boolean DEFAULT false NOT NULL,
	"had_cash_right" boolean DEFAULT false NOT NULL,
	"max_active_orders" integer DEFAULT 3 NOT NULL,
	"cash_limit" numeric(14, 2),
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "members_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "members_role" CHECK ("members"."role" in ('owner', 'worker')),
	CONSTRAINT "members_status" CHECK ("members"."status" in ('active', 'suspended', 'former'))
);
--> statement-breakpoint
ALTER TABLE "members" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "presences" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"pinged_at" timestamp (3) with time zone NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"located_at" timestamp (3) with time zone,
	"location_off" boolean NOT NULL,
	CONSTRAINT "presences_company_id_member_id_pk" PRIMARY KEY("company_id","member_id")
);
--> statement-breakpoint
ALTER TABLE "presences" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "held_deliveries" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"order_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"shift_id" uuid,
	"cause" text NOT NULL,
	"status" text DEFAULT 'waiting' NOT NULL,
	"recipient_name" text NOT NULL,
	"collected_amount" numeric(14, 2) NOT NULL,
	"method" text NOT NULL,
	"amount_due" numeric(14, 2),
	"proof_photo_key" uuid,
	"signature" text,
	"lat" double precision,
	"lng" double precision,
	"occurred_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "held_deliveries_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "held_deliveries_once" UNIQUE("company_id","order_id","member_id","occurred_at"),
	CONSTRAINT "held_deliveries_status" CHECK ("held_deliveries"."status" in ('waiting', 'accepted', 'dismissed'))
);
--> statement-breakpoint
ALTER TABLE "held_deliveries" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "orders" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"number" integer NOT NULL,
	"reference" text,
	"version" integer DEFAULT 1 NOT NULL,
	"status" text NOT NULL,
	"goods_in_hand" boolean DEFAULT false NOT NULL,
	"held" boolean DEFAULT false NOT NULL,
	"flag" text,
	"suggestion" jsonb,
	"run_id" uuid,
	"stop" integer,
	"copy_of_id" uuid,
	"copy_id" uuid,
	"customer_id" uuid NOT NULL,
	"address" text NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"items" text NOT NULL,
	"note" text,
	"amount_to_collect" numeric(14, 2) NOT NULL,
	"courier_fee" numeric(14, 2) NOT NULL,
	"search_text" text NOT NULL,
	"assignee_id" uuid,
	"assigned_at" timestamp (3) with time zone,
	"claimed_at" timestamp (3) with time zone,
	"picked_up_at" timestamp (3) with time zone,
	"delivered_at" timestamp (3) with time zone,
	"recipient_name" text,
	"proof_photo_key" uuid,
	"signature" text,
	"collected_amount" numeric(14, 2),
	"method" text,
	"shift_id" uuid,
	"event_id" uuid,
	"correction" jsonb,
	"reason_code" text,
	"reason_note" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "orders_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "orders_status" CHECK ("orders"."status" in ('draft', 'open', 'assigned', 'picked_up', 'delivered', 'refused', 'returned', 'cancelled'))
);
--> statement-breakpoint
ALTER TABLE "orders" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "timeline" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"order_id" uuid NOT NULL,
	"id" bigint GENERATED ALWAYS AS IDENTITY (sequence name "timeline_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"action" text NOT NULL,
	"status" text,
	"actor_id" uuid,
	"worker_id" uuid,
	"shift_id" uuid,
	"tally" text,
	"reason_code" text,
	"note" text,
	"lat" double precision,
	"lng" double precision,
	"occurred_at" timestamp (3) with time zone NOT NULL,
	"recorded_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "timeline_company_id_order_id_id_pk" PRIMARY KEY("company_id","order_id","id")
);
--> statement-breakpoint
ALTER TABLE "timeline" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"request_hash" text NOT NULL,
	"status" smallint,
	"answer" json,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "idempotency_keys_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
ALTER TABLE "idempotency_keys" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "runs" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "runs_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"name" text NOT NULL,
	"assignee_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "runs_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "runs" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "shifts" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "shifts_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"member_id" uuid NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"transport" text NOT NULL,
	"vehicle_id" uuid,
	"cost_per_km" numeric(10, 4),
	"odo_start" numeric(10, 1),
	"odo_end" numeric(10, 1),
	"odometer_gap" numeric(10, 1) DEFAULT 0 NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone,
	"closed_by" uuid,
	"correction" jsonb,
	"recorded_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "shifts_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "shifts_status" CHECK ("shifts"."status" in ('open', 'closed')),
	CONSTRAINT "shifts_transport" CHECK ("shifts"."transport" in ('foot', 'scooter', 'car', 'van', 'taxi')),
	CONSTRAINT "shifts_readings" CHECK (odo_end >= odo_start)
);
--> statement-breakpoint
ALTER TABLE "shifts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "vehicles" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"type" text NOT NULL,
	"plate" text NOT NULL,
	"mileage" numeric(10, 1) DEFAULT 0 NOT NULL,
	"odometer" numeric(10, 1) DEFAULT 0 NOT NULL,
	"cost_per_km" numeric(10, 4) NOT NULL,
	"garage" text DEFAULT '' NOT NULL,
	"insurance_until" date,
	"next_service_at" date,
	"next_service_km" numeric(10, 1),
	"archived" boolean DEFAULT false NOT NULL,
	CONSTRAINT "vehicles_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "vehicles_type" CHECK ("vehicles"."type" in ('scooter', 'car', 'van', 'taxi'))
);
--> statement-breakpoint
ALTER TABLE "vehicles" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_vehicle" FOREIGN KEY ("company_id","vehicle_id") REFERENCES "public"."vehicles"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "balances" ADD CONSTRAINT "balances_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "journal" ADD CONSTRAINT "journal_member" FOREIGN KEY ("company_id","member_id") REFERENCES "public"."members"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "journal" ADD CONSTRAINT "journal_customer" FOREIGN KEY ("company_id","customer_id") REFERENCES "public"."customers"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "journal" ADD CONSTRAINT "journal_order" FOREIGN KEY ("company_id","order_id") REFERENCES "public"."orders"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "journal" ADD CONSTRAINT "journal_shift" FOREIGN KEY ("company_id","shift_id") REFERENCES "public"."shifts"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "journal" ADD CONSTRAINT "journal_vehicle" FOREIGN KEY ("company_id","vehicle_id") REFERENCES "public"."vehicles"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "handoffs" ADD CONSTRAINT "handoffs_member" FOREIGN KEY ("company_id","member_id") REFERENCES "public"."members"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "customers" ADD CONSTRAINT "customers_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_member" FOREIGN KEY ("company_id","member_id") REFERENCES "public"."members"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_file" FOREIGN KEY ("company_id","file_key") REFERENCES "public"."media"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_member" FOREIGN KEY ("company_id","member_id") REFERENCES "public"."members"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "presences" ADD CONSTRAINT "presences_member" FOREIGN KEY ("company_id","member_id") REFERENCES "public"."members"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "held_deliveries" ADD CONSTRAINT "held_deliveries_order" FOREIGN KEY ("company_id","order_id") REFERENCES "public"."orders"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_customer" FOREIGN KEY ("company_id","customer_id") REFERENCES "public"."customers"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_assignee" FOREIGN KEY ("company_id","assignee_id") REFERENCES "public"."members"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_run" FOREIGN KEY ("company_id","run_id") REFERENCES "public"."runs"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "timeline" ADD CONSTRAINT "timeline_order" FOREIGN KEY ("company_id","order_id") REFERENCES "public"."orders"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "idempotency_keys" ADD CONSTRAINT "idempotency_keys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "runs" ADD CONSTRAINT "runs_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "runs" ADD CONSTRAINT "runs_assignee" FOREIGN KEY ("company_id","assignee_id") REFERENCES "public"."members"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_member" FOREIGN KEY ("company_id","member_id") REFERENCES "public"."members"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_vehicle" FOREIGN KEY ("company_id","vehicle_id") REFERENCES "public"."vehicles"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vehicles" ADD CONSTRAINT "vehicles_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_by_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "alerts_by_recipient" ON "alerts" USING btree ("company_id","recipient_id","seq");--> statement-breakpoint
CREATE INDEX "balances_of_debt" ON "balances" USING btree ("company_id","amount" DESC NULLS FIRST,"holder_id") WHERE account = 'debt' and amount <> 0;--> statement-breakpoint
CREATE UNIQUE INDEX "journal_reversed_once" ON "journal" USING btree ("company_id","reverses_id") WHERE reverses_id is not null;--> statement-breakpoint
CREATE INDEX "journal_by_event" ON "journal" USING btree ("company_id","event_id");--> statement-breakpoint
CREATE INDEX "journal_by_time" ON "journal" USING btree ("company_id","occurred_at","seq");--> statement-breakpoint
CREATE INDEX "journal_by_member" ON "journal" USING btree ("company_id","member_id","occurred_at","seq");--> statement-breakpoint
CREATE INDEX "journal_by_shift" ON "journal" USING btree ("company_id","shift_id") WHERE shift_id is not null;--> statement-breakpoint
CREATE INDEX "journal_by_order" ON "journal" USING btree ("company_id","order_id") WHERE order_id is not null;--> statement-breakpoint
CREATE INDEX "journal_by_vehicle" ON "journal" USING btree ("company_id","vehicle_id","occurred_at") WHERE vehicle_id is not null;--> statement-breakpoint
CREATE INDEX "journal_by_customer" ON "journal" USING btree ("company_id","customer_id","occurred_at","seq") WHERE customer_id is not null;--> statement-breakpoint
CREATE INDEX "journal_by_missed_handoff" ON "journal" USING btree ("company_id","missed_handoff_id") WHERE missed_handoff_id is not null;--> statement-breakpoint
CREATE INDEX "journal_of_cash" ON "journal" USING btree ("company_id","member_id","seq") WHERE cash <> 0;--> statement-breakpoint
CREATE INDEX "journal_of_desk" ON "journal" USING btree ("company_id","occurred_at","seq") WHERE desk <> 0;--> statement-breakpoint
CREATE UNIQUE INDEX "handoffs_one_pending" ON "handoffs" USING btree ("company_id","member_id") WHERE handoffs.status = 'pending';--> statement-breakpoint
CREATE INDEX "handoffs_by_time" ON "handoffs" USING btree ("company_id","created_at","seq");--> statement-breakpoint
CREATE INDEX "handoffs_by_member" ON "handoffs" USING btree ("company_id","member_id","created_at","seq");--> statement-breakpoint
CREATE INDEX "customers_by_age" ON "customers" USING btree ("company_id","seq");--> statement-breakpoint
CREATE INDEX "customers_by_phone" ON "customers" USING btree ("company_id","phone_key");--> statement-breakpoint
CREATE INDEX "customers_by_name" ON "customers" USING btree ("company_id","name_key");--> statement-breakpoint
CREATE UNIQUE INDEX "documents_by_file" ON "documents" USING btree ("company_id","file_key");--> statement-breakpoint
CREATE INDEX "documents_by_member" ON "documents" USING btree ("company_id","member_id");--> statement-breakpoint
CREATE INDEX "documents_by_expiry" ON "documents" USING btree ("company_id","expires_at") WHERE expires_at is not null;--> statement-breakpoint
CREATE INDEX "streets_by_key" ON "streets" USING btree ("key");--> statement-breakpoint
CREATE INDEX "media_by_member" ON "media" USING btree ("company_id","member_id");--> statement-breakpoint
CREATE INDEX "members_by_user" ON "members" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "orders_by_number" ON "orders" USING btree ("company_id","number");--> statement-breakpoint
CREATE INDEX "orders_by_status" ON "orders" USING btree ("company_id","status","number");--> statement-breakpoint
CREATE INDEX "orders_by_assignee" ON "orders" USING btree ("company_id","assignee_id","number") WHERE assignee_id is not null;--> statement-breakpoint
CREATE INDEX "orders_by_customer" ON "orders" USING btree ("company_id","customer_id","assignee_id");--> statement-breakpoint
CREATE INDEX "orders_by_run" ON "orders" USING btree ("company_id","run_id","stop") WHERE run_id is not null;--> statement-breakpoint
CREATE INDEX "orders_active" ON "orders" USING btree ("company_id","assignee_id") WHERE orders.status in ('assigned', 'picked_up');--> statement-breakpoint
CREATE INDEX "orders_undelivered" ON "orders" USING btree ("company_id","assignee_id","status","number") WHERE status in ('refused', 'returned', 'cancelled');--> statement-breakpoint
CREATE INDEX "orders_goods_in_hand" ON "orders" USING btree ("company_id","assignee_id") WHERE orders.goods_in_hand;--> statement-breakpoint
CREATE INDEX "timeline_by_shift" ON "timeline" USING btree ("company_id","shift_id") WHERE shift_id is not null;--> statement-breakpoint
CREATE INDEX "timeline_creations" ON "timeline" USING btree ("company_id","occurred_at") WHERE action = 'create';--> statement-breakpoint
CREATE INDEX "timeline_refusals" ON "timeline" USING btree ("company_id","occurred_at") WHERE status = 'refused';--> statement-breakpoint
CREATE INDEX "timeline_tally_by_time" ON "timeline" USING btree ("company_id","occurred_at","tally","worker_id","order_id") WHERE tally is not null;--> statement-breakpoint
CREATE INDEX "timeline_tally_by_worker" ON "timeline" USING btree ("company_id","worker_id","occurred_at","tally","order_id") WHERE tally is not null;--> statement-breakpoint
CREATE INDEX "idempotency_keys_by_age" ON "idempotency_keys" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "runs_by_age" ON "runs" USING btree ("company_id","seq");--> statement-breakpoint
CREATE INDEX "runs_by_assignee" ON "runs" USING btree ("company_id","assignee_id") WHERE assignee_id is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "shifts_one_open" ON "shifts" USING btree ("company_id","member_id") WHERE shifts.status = 'open';--> statement-breakpoint
CREATE INDEX "shifts_open_by_vehicle" ON "shifts" USING btree ("company_id","vehicle_id") WHERE shifts.status = 'open';--> statement-breakpoint
CREATE INDEX "shifts_by_time" ON "shifts" USING btree ("company_id","started_at","seq");--> statement-breakpoint
CREATE INDEX "shifts_driven_by_end" ON "shifts" USING btree ("company_id","ended_at") WHERE vehicle_id is not null;--> statement-breakpoint
CREATE INDEX "shifts_by_member" ON "shifts" USING btree ("company_id","member_id","started_at","seq");--> statement-breakpoint
CREATE INDEX "shifts_by_vehicle" ON "shifts" USING btree ("company_id","vehicle_id","started_at","seq");--> statement-breakpoint
CREATE POLICY "may_select" ON "alerts" AS PERMISSIVE FOR SELECT TO public USING (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid) and (((select current_setting('app.scope', true) = 'company') or (recipient_id = (select nullif(current_setting('app.member_id', true), '')::uuid)))));--> statement-breakpoint
CREATE POLICY "may_insert" ON "alerts" AS PERMISSIVE FOR INSERT TO public WITH CHECK (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid) and ((select current_setting('app.scope', true) = 'company')));--> statement-breakpoint
CREATE POLICY "may_update" ON "alerts" AS PERMISSIVE FOR UPDATE TO public USING (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid) and (((select current_setting('app.scope', true) = 'company') or (recipient_id = (select nullif(current_setting('app.member_id', true), '')::uuid)))));--> statement-breakpoint
CREATE POLICY "may_delete" ON "alerts" AS PERMISSIVE FOR DELETE TO public USING (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid) and (((select current_setting('app.scope', true) = 'company') or (recipient_id = (select nullif(current_setting('app.member_id', true), '')::uuid)))));--> statement-breakpoint
CREATE POLICY "may_select" ON "balances" AS PERMISSIVE FOR SELECT TO public USING (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid) and (((select current_setting('app.scope', true) = 'company') or (holder_id = (select nullif(current_setting('app.member_id', true), '')::uuid)))));--> statement-breakpoint
CREATE POLICY "may_insert" ON "balances" AS PERMISSIVE FOR INSERT TO public WITH CHECK (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid) and ((select current_setting('app.scope', true) = 'company')));--> statement-breakpoint
CREATE POLICY "may_update" ON "balances" AS PERMISSIVE FOR UPDATE TO public USING (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid) and ((select current_setting('app.scope', true) = 'company')));--> statement-breakpoint
CREATE POLICY "may_select" ON "journal" AS PERMISSIVE FOR SELECT TO public USING (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid) and (((select current_setting('app.scope', true) = 'company') or (member_id = (select nullif(current_setting('app.member_id', true), '')::uuid)))));--> statement-breakpoint
CREATE POLICY "may_insert" ON "journal" AS PERMISSIVE FOR INSERT TO public WITH CHECK (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid) and ((select current_setting('app.scope', true) = 'company')));--> statement-breakpoint
CREATE POLICY "may_select" ON "handoffs" AS PERMISSIVE FOR SELECT TO public USING (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid) and (((select current_setting('app.scope', true) = 'company') or (member_id = (select nullif(current_setting('app.member_id', true), '')::uuid)))));--> statement-breakpoint
CREATE POLICY "may_insert" ON "handoffs" AS PERMISSIVE FOR INSERT TO public WITH CHECK (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid) and (((select current_setting('app.scope', true) = 'company') or (member_id = (select nullif(current_setting('app.member_id', true), '')::uuid) and handoffs.status = 'pending'))));--> statement-breakpoint
CREATE POLICY "may_update" ON "handoffs" AS PERMISSIVE FOR UPDATE TO public USING (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid) and ((select current_setting('app.scope', true) = 'company')));--> statement-breakpoint
CREATE POLICY "may_select" ON "companies" AS PERMISSIVE FOR SELECT TO public USING (true and (id = (select nullif(current_setting('app.company_id', true), '')::uuid) or (select current_setting('app.scope', true) = 'directory')));--> statement-breakpoint
CREATE POLICY "may_insert" ON "companies" AS PERMISSIVE FOR INSERT TO public WITH CHECK (true and (id = (select nullif(current_setting('app.company_id', true), '')::uuid) and (select current_setting('app.scope', true) = 'company')));--> statement-breakpoint
CREATE POLICY "may_update" ON "companies" AS PERMISSIVE FOR UPDATE TO public USING (true and (id = (select nullif(current_setting('app.company_id', true), '')::uuid) and (select current_setting('app.scope', true) = 'company')));--> statement-breakpoint
CREATE POLICY "may_delete" ON "companies" AS PERMISSIVE FOR DELETE TO public USING (true and (id = (select nullif(current_setting('app.company_id', true), '')::uuid) and (select current_setting('app.scope', true) = 'company')));--> statement-breakpoint
CREATE POLICY "may_select" ON "customers" AS PERMISSIVE FOR SELECT TO public USING (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid) and (((select current_setting('app.scope', true) = 'company') or (exists (select from orders where customer_id = customers.id and assignee_id = (select nullif(current_setting('app.member_id', true), '')::uuid) offset 0)))));--> statement-breakpoint
CREATE POLICY "may_insert" ON "customers" AS PERMISSIVE FOR INSERT TO public WITH CHECK (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid) and ((select current_setting('app.scope', true) = 'company')));--> statement-breakpoint
CREATE POLICY "may_update" ON "customers" AS PERMISSIVE FOR UPDATE TO public USING (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid) and ((select current_setting('app.scope', true) = 'company')));--> statement-breakpoint
CREATE POLICY "may_select" ON "documents" AS PERMISSIVE FOR SELECT TO public USING (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid) and (((select current_setting('app.scope', true) = 'company') or (member_id = (select nullif(current_setting('app.member_id', true), '')::uuid)))));--> statement-breakpoint
CREATE POLICY "may_insert" ON "documents" AS PERMISSIVE FOR INSERT TO public WITH CHECK (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid) and (((select current_setting('app.scope', true) = 'company') or (member_id = (select nullif(current_setting('app.member_id', true), '')::uuid)))));--> statement-breakpoint
CREATE POLICY "may_select" ON "media" AS PERMISSIVE FOR SELECT TO public USING (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid) and (((select current_setting('app.scope', true) = 'company') or (member_id = (select nullif(current_setting('app.member_id', true), '')::uuid)))));--> statement-breakpoint
CREATE POLICY "may_insert" ON "media" AS PERMISSIVE FOR INSERT TO public WITH CHECK (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid) and (((select current_setting('app.scope', true) = 'company') or (member_id = (select nullif(current_setting('app.member_id', true), '')::uuid)))));--> statement-breakpoint
CREATE POLICY "may_update" ON "media" AS PERMISSIVE FOR UPDATE TO public USING (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid) and ((select current_setting('app.scope', true) = 'company')));--> statement-breakpoint
CREATE POLICY "may_delete" ON "media" AS PERMISSIVE FOR DELETE TO public USING (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid) and ((select current_setting('app.scope', true) = 'company')));--> statement-breakpoint
CREATE POLICY "may_select" ON "members" AS PERMISSIVE FOR SELECT TO public USING (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid) and (((select current_setting('app.scope', true) = 'company') or (id = (select nullif(current_setting('app.member_id', true), '')::uuid)))));--> statement-breakpoint
CREATE POLICY "may_insert" ON "members" AS PERMISSIVE FOR INSERT TO public WITH CHECK (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid) and ((select current_setting('app.scope', true) = 'company')));--> statement-breakpoint
CREATE POLICY "may_update" ON "members" AS PERMISSIVE FOR UPDATE TO public USING (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid) and ((select current_setting('app.scope', true) = 'company')));--> statement-breakpoint
CREATE POLICY "may_select" ON "presences" AS PERMISSIVE FOR SELECT TO public USING (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid) and (((select current_setting('app.scope', true) = 'company') or (member_id = (select nullif(current_setting('app.member_id', true), '')::uuid)))));--> statement-breakpoint
CREATE POLICY "may_insert" ON "presences" AS PERMISSIVE FOR INSERT TO public WITH CHECK (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid) and (((select current_setting('app.scope', true) = 'company') or (member_id = (select nullif(current_setting('app.member_id', true), '')::uuid)))));--> statement-breakpoint
CREATE POLICY "may_update" ON "presences" AS PERMISSIVE FOR UPDATE TO public USING (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid) and (((select current_setting('app.scope', true) = 'company') or (member_id = (select nullif(current_setting('app.member_id', true), '')::uuid)))));--> statement-breakpoint
CREATE POLICY "may_delete" ON "presences" AS PERMISSIVE FOR DELETE TO public USING (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid) and (((select current_setting('app.scope', true) = 'company') or (member_id = (select nullif(current_setting('app.member_id', true), '')::uuid)))));--> statement-breakpoint
CREATE POLICY "may_select" ON "held_deliveries" AS PERMISSIVE FOR SELECT TO public USING (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid) and (((select current_setting('app.scope', true) = 'company') or (member_id = (select nullif(current_setting('app.member_id', true), '')::uuid)))));--> statement-breakpoint
CREATE POLICY "may_insert" ON "held_deliveries" AS PERMISSIVE FOR INSERT TO public WITH CHECK (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid) and ((select current_setting('app.scope', true) = 'company')));--> statement-breakpoint
CREATE POLICY "may_update" ON "held_deliveries" AS PERMISSIVE FOR UPDATE TO public USING (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid) and ((select current_setting('app.scope', true) = 'company')));--> statement-breakpoint
CREATE POLICY "may_select" ON "orders" AS PERMISSIVE FOR SELECT TO public USING (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid) and (((select current_setting('app.scope', true) = 'company') or (status = 'open' or (assignee_id = (select nullif(current_setting('app.member_id', true), '')::uuid) and status <> 'draft')))));--> statement-breakpoint
CREATE POLICY "may_insert" ON "orders" AS PERMISSIVE FOR INSERT TO public WITH CHECK (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid) and ((select current_setting('app.scope', true) = 'company')));--> statement-breakpoint
CREATE POLICY "may_update" ON "orders" AS PERMISSIVE FOR UPDATE TO public USING (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid) and (((select current_setting('app.scope', true) = 'company') or (status = 'open' or (assignee_id = (select nullif(current_setting('app.member_id', true), '')::uuid) and status <> 'draft'))))) WITH CHECK (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid) and (select current_setting('app.scope', true) = 'company'));--> statement-breakpoint
CREATE POLICY "may_select" ON "timeline" AS PERMISSIVE FOR SELECT TO public USING (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid) and (((select current_setting('app.scope', true) = 'company') or (worker_id = (select nullif(current_setting('app.member_id', true), '')::uuid) or exists (select from orders where id = timeline.order_id and assignee_id = (select nullif(current_setting('app.member_id', true), '')::uuid) offset 0)))));--> statement-breakpoint
CREATE POLICY "may_insert" ON "timeline" AS PERMISSIVE FOR INSERT TO public WITH CHECK (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid) and (((select current_setting('app.scope', true) = 'company') or (actor_id = (select nullif(current_setting('app.member_id', true), '')::uuid) and worker_id = (select nullif(current_setting('app.member_id', true), '')::uuid)))));--> statement-breakpoint
CREATE POLICY "may_select" ON "idempotency_keys" AS PERMISSIVE FOR SELECT TO public USING (true and (user_id = (select nullif(current_setting('app.user_id', true), '')::uuid) or (select current_setting('app.scope', true) = 'directory')));--> statement-breakpoint
CREATE POLICY "may_insert" ON "idempotency_keys" AS PERMISSIVE FOR INSERT TO public WITH CHECK (true and (user_id = (select nullif(current_setting('app.user_id', true), '')::uuid)));--> statement-breakpoint
CREATE POLICY "may_update" ON "idempotency_keys" AS PERMISSIVE FOR UPDATE TO public USING (true and (user_id = (select nullif(current_setting('app.user_id', true), '')::uuid)));--> statement-breakpoint
CREATE POLICY "may_delete" ON "idempotency_keys" AS PERMISSIVE FOR DELETE TO public USING (true and (user_id = (select nullif(current_setting('app.user_id', true), '')::uuid) or (select current_setting('app.scope', true) = 'directory')));--> statement-breakpoint
CREATE POLICY "may_select" ON "runs" AS PERMISSIVE FOR SELECT TO public USING (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid) and (((select current_setting('app.scope', true) = 'company') or (exists (select from orders where run_id = runs.id offset 0)))));--> statement-breakpoint
CREATE POLICY "may_insert" ON "runs" AS PERMISSIVE FOR INSERT TO public WITH CHECK (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid) and ((select current_setting('app.scope', true) = 'company')));--> statement-breakpoint
CREATE POLICY "may_update" ON "runs" AS PERMISSIVE FOR UPDATE TO public USING (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid) and ((select current_setting('app.scope', true) = 'company')));--> statement-breakpoint
CREATE POLICY "may_select" ON "shifts" AS PERMISSIVE FOR SELECT TO public USING (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid) and (((select current_setting('app.scope', true) = 'company') or (member_id = (select nullif(current_setting('app.member_id', true), '')::uuid)))));--> statement-breakpoint
CREATE POLICY "may_insert" ON "shifts" AS PERMISSIVE FOR INSERT TO public WITH CHECK (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid) and (((select current_setting('app.scope', true) = 'company') or (member_id = (select nullif(current_setting('app.member_id', true), '')::uuid)))));--> statement-breakpoint
CREATE POLICY "may_update" ON "shifts" AS PERMISSIVE FOR UPDATE TO public USING (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid) and ((select current_setting('app.scope', true) = 'company')));--> statement-breakpoint
CREATE POLICY "may_select" ON "vehicles" AS PERMISSIVE FOR SELECT TO public USING (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid) and (true));--> statement-breakpoint
CREATE POLICY "may_insert" ON "vehicles" AS PERMISSIVE FOR INSERT TO public WITH CHECK (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid) and ((select current_setting('app.scope', true) = 'company')));--> statement-breakpoint
CREATE POLICY "may_update" ON "vehicles" AS PERMISSIVE FOR UPDATE TO public USING (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid) and ((select current_setting('app.scope', true) = 'company')));--> statement-breakpoint
CREATE POLICY "may_delete" ON "vehicles" AS PERMISSIVE FOR DELETE TO public USING (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid) and ((select current_setting('app.scope', true) = 'company')));