CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS btree_gin;
--> statement-breakpoint
CREATE TABLE "customer_texts" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"position" bigint NOT NULL,
	"text" text NOT NULL,
	CONSTRAINT "customer_texts_position_company_id_pk" PRIMARY KEY("position","company_id")
);
--> statement-breakpoint
ALTER TABLE "customer_texts" ENABLE ROW LEVEL SECURITY;
--> statement-breakpoint
CREATE TABLE "order_texts" (
	"company_id" uuid DEFAULT nullif(current_setting('app.company_id', true), '')::uuid NOT NULL,
	"position" bigint NOT NULL,
	"text" text NOT NULL,
	CONSTRAINT "order_texts_position_company_id_pk" PRIMARY KEY("position","company_id")
);
--> statement-breakpoint
ALTER TABLE "order_texts" ENABLE ROW LEVEL SECURITY;
--> statement-breakpoint
DROP INDEX "customers_by_age";
--> statement-breakpoint
CREATE UNIQUE INDEX "customers_by_age" ON "customers" USING btree ("company_id","seq");
--> statement-breakpoint
ALTER TABLE "customer_texts" ADD CONSTRAINT "customer_texts_record" FOREIGN KEY ("company_id","position") REFERENCES "public"."customers"("company_id","seq") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "order_texts" ADD CONSTRAINT "order_texts_record" FOREIGN KEY ("company_id","position") REFERENCES "public"."orders"("company_id","number") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
CREATE INDEX "customer_texts_by_trigram" ON "customer_texts" USING gin ("text" gin_trgm_ops,"company_id") WITH (gin_pending_list_limit=256);
--> statement-breakpoint
CREATE INDEX "order_texts_by_trigram" ON "order_texts" USING gin ("text" gin_trgm_ops,"company_id") WITH (gin_pending_list_limit=256);
--> statement-breakpoint
CREATE INDEX "journal_by_category" ON "journal" USING btree ("company_id","category","occurred_at","seq") WHERE category is not null;
--> statement-breakpoint
CREATE POLICY "may_select" ON "customer_texts" AS PERMISSIVE FOR SELECT TO public USING (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid) and ((select current_setting('app.scope', true) = 'company') and text like (select concat(split_part(current_setting('app.search', true), ',', 1), '%')) and text like (select concat(split_part(current_setting('app.search', true), ',', 2), '%')) and text like (select concat(split_part(current_setting('app.search', true), ',', 3), '%')) and text like (select concat(split_part(current_setting('app.search', true), ',', 4), '%'))));
--> statement-breakpoint
CREATE POLICY "may_insert" ON "customer_texts" AS PERMISSIVE FOR INSERT TO public WITH CHECK (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid) and ((select current_setting('app.scope', true) = 'company')));
--> statement-breakpoint
CREATE POLICY "may_update" ON "customer_texts" AS PERMISSIVE FOR UPDATE TO public USING (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid) and ((select current_setting('app.scope', true) = 'company')));
--> statement-breakpoint
CREATE POLICY "may_select" ON "order_texts" AS PERMISSIVE FOR SELECT TO public USING (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid) and ((select current_setting('app.scope', true) = 'company') and text like (select concat(split_part(current_setting('app.search', true), ',', 1), '%')) and text like (select concat(split_part(current_setting('app.search', true), ',', 2), '%')) and text like (select concat(split_part(current_setting('app.search', true), ',', 3), '%')) and text like (select concat(split_part(current_setting('app.search', true), ',', 4), '%'))));
--> statement-breakpoint
CREATE POLICY "may_insert" ON "order_texts" AS PERMISSIVE FOR INSERT TO public WITH CHECK (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid) and ((select current_setting('app.scope', true) = 'company')));
--> statement-breakpoint
CREATE POLICY "may_update" ON "order_texts" AS PERMISSIVE FOR UPDATE TO public USING (company_id = (select nullif(current_setting('app.company_id', true), '')::uuid) and ((select current_setting('app.scope', true) = 'company')));
--> statement-breakpoint
-- While row security is forced, the tables' owner would find no rows to copy.
ALTER TABLE customers NO FORCE ROW LEVEL SECURITY;
ALTER TABLE orders NO FORCE ROW LEVEL SECURITY;
INSERT INTO customer_texts SELECT company_id, seq, ' ' || search_text FROM customers;
INSERT INTO order_texts
SELECT company_id, number, ' ' || orders.search_text || ' ' || customers.search_text
FROM orders JOIN customers USING (company_id) WHERE customers.id = customer_id;
ALTER TABLE customers FORCE ROW LEVEL SECURITY;
ALTER TABLE orders FORCE ROW LEVEL SECURITY;
ALTER TABLE customer_texts FORCE ROW LEVEL SECURITY;
ALTER TABLE order_texts FORCE ROW LEVEL SECURITY;
--> statement-breakpoint
CREATE FUNCTION keep_order_text() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- The lock keeps the customer from being renamed before the renaming can see this order.
  INSERT INTO order_texts
  SELECT company_id, NEW.number, ' ' || NEW.search_text || ' ' || search_text
  FROM customers WHERE company_id = NEW.company_id AND id = NEW.customer_id FOR SHARE
  ON CONFLICT ("position", company_id) DO UPDATE SET text = excluded.text;
  RETURN NULL;
END $$;
CREATE TRIGGER keep_text AFTER INSERT OR UPDATE OF search_text, customer_id ON orders
FOR EACH ROW EXECUTE FUNCTION keep_order_text();
--> statement-breakpoint
CREATE FUNCTION keep_customer_text() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO customer_texts VALUES (NEW.company_id, NEW.seq, ' ' || NEW.search_text)
  ON CONFLICT ("position", company_id) DO UPDATE SET text = excluded.text;
  IF OLD.search_text <> NEW.search_text THEN
    INSERT INTO order_texts
    SELECT company_id, number, ' ' || search_text || ' ' || NEW.search_text
    FROM orders WHERE company_id = NEW.company_id AND customer_id = NEW.id
    ON CONFLICT ("position", company_id) DO UPDATE SET text = excluded.text;
  END IF;
  RETURN NULL;
END $$;
CREATE TRIGGER keep_text AFTER INSERT OR UPDATE OF search_text ON customers
FOR EACH ROW EXECUTE FUNCTION keep_customer_text();
