-- Without FORCE, the owner of a table is exempt from its policies.
DO $$
DECLARE
  secured regclass;
BEGIN
  FOR secured IN SELECT oid FROM pg_class WHERE relrowsecurity AND relnamespace = 'public'::regnamespace LOOP
    EXECUTE format('ALTER TABLE %s FORCE ROW LEVEL SECURITY', secured);
  END LOOP;
END $$;
--> statement-breakpoint
-- Turns a token into the settings that the policies read, and describes its holder.
-- An exclusive session first waits for the worker's other writes, so the rights it reads are current.
CREATE FUNCTION open_session(hash text, moment timestamptz, exclusive boolean) RETURNS json
LANGUAGE plpgsql AS $$
DECLARE
  account record;
  member members;
  company json;
BEGIN
  SELECT users.id, active_company_id, active_member_id,
    set_config('app.user_id', users.id::text, true) AS user_setting,
    set_config('app.company_id', coalesce(active_company_id::text, ''), true) AS company_setting,
    set_config('app.member_id', coalesce(active_member_id::text, ''), true) AS member_setting
  INTO account
  FROM users
  WHERE id = (SELECT user_id FROM sessions WHERE token_hash = hash AND expires_at > moment);
  IF NOT FOUND THEN
    RETURN NULL;
  END IF;

  SELECT * INTO member FROM members WHERE id = account.active_member_id;
  IF exclusive AND member.role = 'worker' THEN
    PERFORM pg_advisory_xact_lock(hashtextextended(member.id::text, 0));
    SELECT * INTO member FROM members WHERE id = account.active_member_id;
  END IF;
  IF member.id IS NULL OR member.status = 'former' THEN
    RETURN json_build_object('userId', account.id, 'company', NULL, 'member', NULL);
  END IF;

  IF member.role = 'owner' THEN
    PERFORM set_config('app.scope', 'company', true);
  END IF;
  SELECT json_build_object('id', id, 'timezone', timezone, 'currency', currency) INTO company
  FROM companies WHERE id = account.active_company_id;
  RETURN json_build_object(
    'userId', account.id,
    'company', company,
    'member', json_build_object(
      'id', member.id,
      'role', member.role,
      'status', member.status,
      'canClaim', member.can_claim,
      'canHandleCash', member.can_handle_cash,
      'maxActiveOrders', member.max_active_orders));
END $$;
--> statement-breakpoint
-- A member is in one company. Unless told so, the planner takes a member's whole history for one
-- row, and may then read all of it in place of a better index.
CREATE STATISTICS orders_of_member (dependencies) ON company_id, assignee_id FROM orders;
CREATE STATISTICS timeline_of_member (dependencies) ON company_id, worker_id FROM timeline;
CREATE STATISTICS journal_of_member (dependencies) ON company_id, member_id FROM journal;
CREATE STATISTICS shifts_of_member (dependencies) ON company_id, member_id FROM shifts;
CREATE STATISTICS handoffs_of_member (dependencies) ON company_id, member_id FROM handoffs;
