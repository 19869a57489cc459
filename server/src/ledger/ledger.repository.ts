import { ENTRY_TYPES, withProfit, type Query, type Totals } from '@tallyrun/contract';
import { and, eq, gte, lt, or, sql } from 'drizzle-orm';
import { journal } from '../books/books.tables';
import { selectMoneyRows, SUMS } from '../books/journal.repository';
import { sqlList } from '../database/columns';
import type { Db } from '../database/connection';
import { pageByTime } from '../database/paging';
import { eqIfGiven, theRow } from '../database/statements';
import { companyDay } from '../platform/company-day';

type LedgerFilter = Query<'getLedgerTotals'>;

const reversedBy = sql<'edit' | 'correction' | null>`(
  select cause from journal as reversal where reversal.reverses_id = journal.id)`;

/** An edit replaces its entry. A correction leaves the original and stands beside it. */
const IN_THE_LEDGER = sql`kind in ${sqlList(ENTRY_TYPES)}
  and (cause <> 'edit' or reverses_id is null)
  and (event_kind <> 'entry' or ${reversedBy} is distinct from 'edit')`;

const LACKS_A_RECEIPT = sql`kind = 'expense' and event_kind = 'entry' and receipt_key is null`;

const matching = (filter: LedgerFilter, timezone: string) =>
  and(
    eqIfGiven(journal.memberId, filter.memberId),
    eqIfGiven(journal.shiftId, filter.shiftId),
    eqIfGiven(journal.vehicleId, filter.vehicleId),
    eqIfGiven(journal.kind, filter.type),
    eqIfGiven(journal.category, filter.category),
    filter.from ? gte(journal.occurredAt, companyDay(filter.from, timezone).startsAt) : undefined,
    filter.to ? lt(journal.occurredAt, companyDay(filter.to, timezone).endsAt) : undefined,
    filter.noReceipt ? LACKS_A_RECEIPT : undefined,
  );

const selectEntries = (db: Db) =>
  selectMoneyRows(db, {
    reversedBy,
    shiftClosed: sql<
      boolean | null
    >`(select status = 'closed' from shifts where id = journal.shift_id)`,
  });

export type StoredEntry = Awaited<ReturnType<typeof selectEntries>>[number];

export async function listEntries(db: Db, query: Query<'listLedger'>, timezone: string) {
  const { where, order, take, page } = pageByTime(query, journal.occurredAt, journal.seq);
  const rows = await selectEntries(db)
    .where(and(IN_THE_LEDGER, matching(query, timezone), where))
    .orderBy(...order)
    .limit(take);
  return page(rows, (last) => [last.row.occurredAt, last.seq]);
}

export async function findEntry(db: Db, id: string): Promise<StoredEntry | undefined> {
  const asEdited = and(eq(journal.eventId, id), eq(journal.cause, 'edit'));
  const [entry] = await selectEntries(db).where(
    and(or(eq(journal.id, id), asEdited), IN_THE_LEDGER),
  );
  return entry;
}

export async function sumEntries(db: Db, filter: LedgerFilter, timezone: string): Promise<Totals> {
  return withProfit(theRow(await db.select(SUMS).from(journal).where(matching(filter, timezone))));
}
