import { and, eq, inArray, ne, or, sql } from 'drizzle-orm';
import { signInCodes, users } from '../accounts/accounts.tables';
import { alerts } from '../alerts/alerts.tables';
import { companies } from '../companies/companies.tables';
import type { Db } from '../database/connection';
import { runLong } from '../database/patience';
import { members, presences } from '../members/members.tables';
import { lockOrdersWhere } from '../orders/orders.repository';
import { HAS_GOODS_IN_HAND, IS_ACTIVE, orders } from '../orders/orders.tables';
import { idempotencyKeys } from '../platform/platform.tables';
import { runs } from '../runs/runs.tables';

const FORMER_MEMBER = 'Former member';

export const lockOrdersInHand = (db: Db, memberId: string) =>
  lockOrdersWhere(db, and(eq(orders.assigneeId, memberId), or(IS_ACTIVE, HAS_GOODS_IN_HAND)));

/** Leaves of a membership only its name, for the rows that refer to it. */
export async function endMembership(
  db: Db,
  { id, userId }: { id: string; userId: string },
): Promise<void> {
  await Promise.all([
    db
      .update(members)
      .set({ status: 'former', phone: null, canClaim: false, canHandleCash: false })
      .where(eq(members.id, id)),
    db.delete(presences).where(eq(presences.memberId, id)),
    db
      .delete(alerts)
      .where(
        or(
          eq(alerts.recipientId, id),
          and(eq(alerts.memberId, id), ne(alerts.kind, 'held_delivery')),
        ),
      ),
    // What was still meant for them goes to the pool.
    db
      .update(orders)
      .set({ assigneeId: null })
      .where(and(eq(orders.assigneeId, id), eq(orders.status, 'draft'))),
    db.update(runs).set({ assigneeId: null }).where(eq(runs.assigneeId, id)),
    db
      .update(users)
      .set({
        activeCompanyId: null,
        activeMemberId: null,
        formerCompanyIds: sql`former_company_ids || active_company_id`,
      })
      .where(eq(users.id, userId)),
  ]);
}

/** The answers that are kept for a user's repeated writes hold the company's records. */
export async function dropKeptAnswers(db: Db, userId: string): Promise<void> {
  await db.delete(idempotencyKeys).where(eq(idempotencyKeys.userId, userId));
}

export async function forgetName(db: Db, userId: string): Promise<void> {
  await db.update(members).set({ name: FORMER_MEMBER }).where(eq(members.userId, userId));
}

export async function deleteUser(
  db: Db,
  { id, identity }: { id: string; identity: string },
): Promise<void> {
  await db.delete(signInCodes).where(eq(signInCodes.identity, identity));
  await db.delete(users).where(eq(users.id, id));
}

export async function deleteCompany(db: Db, id: string): Promise<void> {
  await runLong(db, db.delete(companies).where(eq(companies.id, id)));
}

/** Frees a closed company's people to join another, and drops the answers that were kept for them. */
export async function releaseUsersOf(db: Db, companyId: string): Promise<void> {
  const itsPeople = eq(users.activeCompanyId, companyId);
  await db
    .delete(idempotencyKeys)
    .where(
      inArray(idempotencyKeys.userId, db.select({ id: users.id }).from(users).where(itsPeople)),
    );
  await db.update(users).set({ activeCompanyId: null, activeMemberId: null }).where(itsPeople);
}
