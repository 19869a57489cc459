import {
  isOnline,
  RELIABILITY_DAYS,
  reliabilityOf,
  type Member,
  type ReliabilityParts,
  type Role,
} from '@tallyrun/contract';
import { and, eq, ne, or, sql, type SQL } from 'drizzle-orm';
import { contactsOf } from '../accounts/identity';
import { balanceOf } from '../books/balances.repository';
import type { Db } from '../database/connection';
import { asRecord, extended } from '../database/records';
import { eqIfGiven } from '../database/statements';
import { documentsOf } from '../documents/documents.repository';
import { HAS_GOODS_IN_HAND, IS_ACTIVE, orders, timeline } from '../orders/orders.tables';
import { before, DAY } from '../platform/durations';
import { IS_OPEN_SHIFT, shifts } from '../shifts/shifts.tables';
import { membershipColumns } from './members.repository';
import { members, presences } from './members.tables';
import { presenceOf, presenceRecord } from './presence.repository';

export interface CardFilter {
  id?: string;
  role?: Role;
  offset?: number;
  take?: number;
}

const ordersHeld = (which: SQL) =>
  sql<number>`(select count(*)::int from ${orders} where ${orders.assigneeId} = ${members.id} and ${which})`;

const tallySince = (since: string) => sql<ReliabilityParts>`(
  select json_build_object(
    'delivered', count(*) filter (where tally = 'delivered'),
    'atFault', count(*) filter (where tally = 'at_fault'),
    'dropped', count(*) filter (where tally = 'dropped'))
  from ${timeline}
  where worker_id = members.id and tally is not null and occurred_at >= ${since})`;

const card = asRecord({
  ...membershipColumns,
  shift: sql<Member['shift']>`(
    select ${asRecord({ id: shifts.id, transport: shifts.transport, startedAt: shifts.startedAt })}
    from ${shifts} where member_id = ${members.id} and ${IS_OPEN_SHIFT})`,
  documents: documentsOf(members.id),
  cashInHand: balanceOf('cash', members.id),
  earningsOwed: balanceOf('owed', members.id),
  differences: balanceOf('differences', members.id),
  activeOrders: ordersHeld(IS_ACTIVE),
  goodsInHand: ordersHeld(HAS_GOODS_IN_HAND),
});

const ON_THE_BOOKS = or(
  ne(members.status, 'former'),
  ne(balanceOf('cash', members.id), 0),
  ne(balanceOf('owed', members.id), 0),
);

/** Members with all that they hold. Former members who are settled are found only by their id. */
export async function listMemberCards(db: Db, now: string, filter: CardFilter): Promise<Member[]> {
  const rows = await db
    .select({
      card,
      identity: sql<string | null>`(
        select identity from users where id = members.user_id and active_member_id = members.id)`,
      presence: sql<typeof presences.$inferSelect | null>`(
        select ${presenceRecord} from ${presences} where member_id = members.id)`,
      reliabilityParts: tallySince(before(now, RELIABILITY_DAYS * DAY)),
    })
    .from(members)
    .where(
      and(
        filter.id ? eq(members.id, filter.id) : ON_THE_BOOKS,
        eqIfGiven(members.role, filter.role),
      ),
    )
    .orderBy(sql`lower(${members.name})`, members.id)
    .offset(filter.offset ?? 0)
    .limit(filter.take ?? Number.MAX_SAFE_INTEGER);

  return rows.map(({ card, identity, presence, reliabilityParts }) =>
    extended(card, {
      email: identity && contactsOf(identity).email,
      online: isOnline(card.shift !== null, presence?.pingedAt ?? null, now),
      reliability: reliabilityOf(reliabilityParts),
      reliabilityParts,
      ...presenceOf(presence),
    }),
  );
}
