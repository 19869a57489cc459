import type { CashHandoff, Page, Query } from '@tallyrun/contract';
import { and, eq, getTableColumns, ne, sql } from 'drizzle-orm';
import type { Db } from '../database/connection';
import { mapPage, pageByTime } from '../database/paging';
import { eqIfGiven } from '../database/statements';
import { handoffs, IS_PENDING } from './cash.tables';

type NewHandoff = typeof handoffs.$inferInsert;

const { seq, cashAtStart, offered, lastRowSeq, ...shown } = getTableColumns(handoffs);
const handoff = {
  ...shown,
  memberName: sql<string>`(select name from members where id = handoffs.member_id)`,
};

const selectHandoffs = (db: Db) =>
  db.select({ handoff, seq, cashAtStart, offered, lastRowSeq }).from(handoffs);

export type StoredHandoff = Awaited<ReturnType<typeof selectHandoffs>>[number];

export async function findHandoff(db: Db, id: string): Promise<StoredHandoff | undefined> {
  return (await selectHandoffs(db).where(eq(handoffs.id, id)))[0];
}

export async function listHandoffs(
  db: Db,
  query: Query<'listHandoffs'>,
): Promise<Page<CashHandoff>> {
  const { where, order, take, page } = pageByTime(query, handoffs.createdAt, seq);
  const status = query.status === 'pending' ? IS_PENDING : eqIfGiven(handoffs.status, query.status);
  const rows = await selectHandoffs(db)
    .where(
      and(
        eqIfGiven(handoffs.memberId, query.memberId),
        status ?? ne(handoffs.status, 'cancelled'),
        where,
      ),
    )
    .orderBy(...order)
    .limit(take);
  return mapPage(
    page(rows, (last) => [last.handoff.createdAt, last.seq]),
    (row) => row.handoff,
  );
}

export async function findPendingHandoff(
  db: Db,
  memberId: string,
): Promise<CashHandoff | undefined> {
  return (await selectHandoffs(db).where(and(eq(handoffs.memberId, memberId), IS_PENDING)))[0]
    ?.handoff;
}

export async function insertHandoff(db: Db, values: Omit<NewHandoff, 'lastRowSeq'>): Promise<void> {
  const lastCashRow = sql`(select coalesce(max(seq), 0) from journal where member_id = ${values.memberId} and cash <> 0)`;
  await db.insert(handoffs).values({ ...values, lastRowSeq: lastCashRow });
}

export async function updateHandoff(
  db: Db,
  id: string,
  changes: Partial<NewHandoff>,
): Promise<void> {
  await db.update(handoffs).set(changes).where(eq(handoffs.id, id));
}
