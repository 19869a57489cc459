import { EVENT_KINDS, LINE_KINDS, METHODS, ROW_CAUSES } from '@tallyrun/contract';
import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { belongsToCompany } from '../companies/companies.tables';
import { customers } from '../customers/customers.tables';
import {
  belongsTo,
  companyId,
  companyRecord,
  instant,
  money,
  oneOf,
  recordKey,
  refersTo,
  sequence,
} from '../database/columns';
import { companyPolicies, OWNER, OWNER_OR_OWN, ownerOr, THIS_MEMBER } from '../database/policies';
import { members } from '../members/members.tables';
import { orders } from '../orders/orders.tables';
import { shifts } from '../shifts/shifts.tables';
import { vehicles } from '../vehicles/vehicles.tables';

/** Every movement of money. It has no policy for update or delete, so rows are only ever added. */
export const journal = pgTable(
  'journal',
  {
    ...companyRecord(),
    seq: sequence(),
    eventId: uuid().notNull(),
    eventKind: text({ enum: EVENT_KINDS }).notNull(),
    cause: text({ enum: ROW_CAUSES }).notNull(),
    reversesId: uuid(),
    reason: text(),

    kind: text({ enum: LINE_KINDS }).notNull(),
    amount: money().notNull(),
    method: text({ enum: METHODS }),
    category: text(),
    atDesk: boolean().notNull(),
    note: text(),
    receiptKey: uuid(),

    memberId: uuid().notNull(),
    customerId: uuid(),
    orderId: uuid(),
    shiftId: uuid(),
    vehicleId: uuid(),
    /** The hand-off that had started before this cash, which is older, reached the server. */
    missedHandoffId: uuid(),
    late: boolean().notNull(),
    occurredAt: instant().notNull(),
    recordedAt: instant().notNull(),
    recordedBy: uuid().notNull(),

    // The line's `Effect`, stored so that SQL can add it up without knowing the rule.
    cash: money().notNull(),
    desk: money().notNull(),
    debt: money().notNull(),
    owed: money().notNull(),
    income: money().notNull(),
    expenses: money().notNull(),
    earnings: money().notNull(),
    differences: money().notNull(),
  },
  (t) => [
    recordKey(t),
    belongsTo('journal_member', [t.companyId, t.memberId], members),
    belongsTo('journal_customer', [t.companyId, t.customerId], customers),
    belongsTo('journal_order', [t.companyId, t.orderId], orders),
    belongsTo('journal_shift', [t.companyId, t.shiftId], shifts),
    refersTo('journal_vehicle', [t.companyId, t.vehicleId], vehicles),
    oneOf('journal_kind', t.kind, LINE_KINDS),
    uniqueIndex('journal_reversed_once')
      .on(t.companyId, t.reversesId)
      .where(sql`reverses_id is not null`),
    index('journal_by_event').on(t.companyId, t.eventId),
    index('journal_by_time').on(t.companyId, t.occurredAt, t.seq),
    index('journal_by_member').on(t.companyId, t.memberId, t.occurredAt, t.seq),
    index('journal_by_shift')
      .on(t.companyId, t.shiftId)
      .where(sql`shift_id is not null`),
    index('journal_by_order')
      .on(t.companyId, t.orderId)
      .where(sql`order_id is not null`),
    index('journal_by_vehicle')
      .on(t.companyId, t.vehicleId, t.occurredAt)
      .where(sql`vehicle_id is not null`),
    index('journal_by_customer')
      .on(t.companyId, t.customerId, t.occurredAt, t.seq)
      .where(sql`customer_id is not null`),
    index('journal_by_category')
      .on(t.companyId, t.category, t.occurredAt, t.seq)
      .where(sql`category is not null`),
    index('journal_by_missed_handoff')
      .on(t.companyId, t.missedHandoffId)
      .where(sql`missed_handoff_id is not null`),
    index('journal_of_cash')
      .on(t.companyId, t.memberId, t.seq)
      .where(sql`cash <> 0`),
    index('journal_of_desk')
      .on(t.companyId, t.occurredAt, t.seq)
      .where(sql`desk <> 0`),
    ...companyPolicies({ select: OWNER_OR_OWN, insert: OWNER }),
  ],
);

export const ACCOUNTS = ['cash', 'debt', 'desk', 'differences', 'earnings', 'owed'] as const;
export type BookAccount = (typeof ACCOUNTS)[number];

/** Whose balance each account's column of the journal moves. */
export const HOLDERS = {
  cash: 'memberId',
  debt: 'customerId',
  desk: 'companyId',
  differences: 'memberId',
  earnings: 'memberId',
  owed: 'memberId',
} as const satisfies Record<BookAccount, keyof typeof journal.$inferSelect>;

/** The running sum of each account, so that reading a balance never walks its history. */
export const balances = pgTable(
  'balances',
  {
    companyId: companyId(),
    account: text({ enum: ACCOUNTS }).notNull(),
    holderId: uuid().notNull(),
    amount: money().notNull(),
    /** When the amount last rose above 0. */
    positiveSince: instant(),
  },
  (t) => [
    primaryKey({ columns: [t.companyId, t.account, t.holderId] }),
    belongsToCompany(t),
    index('balances_of_debt')
      .on(t.companyId, t.amount.desc().nullsFirst(), t.holderId)
      .where(sql`account = 'debt' and amount <> 0`),
    ...companyPolicies({
      select: ownerOr(sql`holder_id = ${THIS_MEMBER}`),
      insert: OWNER,
      update: OWNER,
    }),
  ],
);
