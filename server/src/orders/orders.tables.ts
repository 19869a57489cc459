import {
  ACTIVE_STATUSES,
  HOLD_CAUSES,
  HOLD_STATUSES,
  METHODS,
  ORDER_FLAGS,
  ORDER_STATUSES,
  REASON_CODES,
  type Order,
  type Place,
  type TimelineAction,
} from '@tallyrun/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { customers } from '../customers/customers.tables';
import {
  belongsTo,
  companyId,
  companyRecord,
  instant,
  money,
  oneOf,
  recordKey,
  sequence,
  sqlList,
} from '../database/columns';
import {
  companyPolicies,
  OWNER,
  OWNER_OR_OWN,
  ownerOr,
  ownerUpdatesOthersLock,
  THIS_MEMBER,
} from '../database/policies';
import { members } from '../members/members.tables';
import { runs } from '../runs/runs.tables';

// Written out, not as parameters, so that a prepared statement can use the partial indexes.
export const IS_ACTIVE = sql`orders.status in ${sqlList(ACTIVE_STATUSES)}`;
export const IN_THE_POOL = sql`(orders.status = 'open' and not orders.held)`;
export const HAS_GOODS_IN_HAND = sql`orders.goods_in_hand`;

const THEIRS_OR_OPEN = ownerOr(
  sql`status = 'open' or (assignee_id = ${THIS_MEMBER} and status <> 'draft')`,
);

const position = () => ({ lat: doublePrecision(), lng: doublePrecision() });

export const orders = pgTable(
  'orders',
  {
    ...companyRecord(),
    number: integer().notNull(),
    reference: text(),
    version: integer().notNull().default(1),
    status: text({ enum: ORDER_STATUSES }).notNull(),
    goodsInHand: boolean().notNull().default(false),
    held: boolean().notNull().default(false),
    flag: text({ enum: ORDER_FLAGS }),
    suggestion: jsonb().$type<Place>(),
    runId: uuid(),
    stop: integer(),
    copyOfId: uuid(),
    copyId: uuid(),

    customerId: uuid().notNull(),
    address: text().notNull(),
    ...position(),
    items: text().notNull(),
    note: text(),
    amountToCollect: money().notNull(),
    courierFee: money().notNull(),
    searchText: text().notNull(),

    assigneeId: uuid(),
    assignedAt: instant(),
    claimedAt: instant(),
    pickedUpAt: instant(),

    deliveredAt: instant(),
    recipientName: text(),
    proofPhotoKey: uuid(),
    signature: text(),
    collectedAmount: money(),
    method: text({ enum: METHODS }),
    /** The shift and the money event of its delivery. */
    shiftId: uuid(),
    eventId: uuid(),
    correction: jsonb().$type<Order['correction']>(),
    reasonCode: text({ enum: REASON_CODES }),
    reasonNote: text(),

    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
  },
  (t) => [
    recordKey(t),
    belongsTo('orders_customer', [t.companyId, t.customerId], customers),
    belongsTo('orders_assignee', [t.companyId, t.assigneeId], members),
    belongsTo('orders_run', [t.companyId, t.runId], runs),
    oneOf('orders_status', t.status, ORDER_STATUSES),
    uniqueIndex('orders_by_number').on(t.companyId, t.number),
    index('orders_by_status').on(t.companyId, t.status, t.number),
    index('orders_by_assignee')
      .on(t.companyId, t.assigneeId, t.number)
      .where(sql`assignee_id is not null`),
    index('orders_by_customer').on(t.companyId, t.customerId, t.assigneeId),
    index('orders_by_run')
      .on(t.companyId, t.runId, t.stop)
      .where(sql`run_id is not null`),
    index('orders_active').on(t.companyId, t.assigneeId).where(IS_ACTIVE),
    index('orders_undelivered')
      .on(t.companyId, t.assigneeId, t.status, t.number)
      .where(sql`status in ('refused', 'returned', 'cancelled')`),
    index('orders_goods_in_hand').on(t.companyId, t.assigneeId).where(HAS_GOODS_IN_HAND),
    ...companyPolicies({ select: THEIRS_OR_OPEN, insert: OWNER }),
    ownerUpdatesOthersLock(THEIRS_OR_OPEN),
  ],
);

const OF_THEIR_ORDER = sql`exists (select from orders where id = timeline.order_id and assignee_id = ${THIS_MEMBER} offset 0)`;

export const timeline = pgTable(
  'timeline',
  {
    companyId: companyId(),
    orderId: uuid().notNull(),
    id: sequence(),
    action: text().$type<TimelineAction>().notNull(),
    status: text({ enum: ORDER_STATUSES }),
    /** Null when the server did it by itself. */
    actorId: uuid(),
    /** The worker whose order it was, or became. */
    workerId: uuid(),
    shiftId: uuid(),
    /** How the step counts toward that worker's reliability. */
    tally: text({ enum: ['delivered', 'at_fault', 'dropped'] }),
    reasonCode: text({ enum: REASON_CODES }),
    note: text(),
    ...position(),
    occurredAt: instant().notNull(),
    recordedAt: instant().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.companyId, t.orderId, t.id] }),
    belongsTo('timeline_order', [t.companyId, t.orderId], orders),
    index('timeline_by_shift')
      .on(t.companyId, t.shiftId)
      .where(sql`shift_id is not null`),
    index('timeline_creations')
      .on(t.companyId, t.occurredAt)
      .where(sql`action = 'create'`),
    index('timeline_refusals')
      .on(t.companyId, t.occurredAt)
      .where(sql`status = 'refused'`),
    // These two hold the columns that the policy reads, so that a count never visits the rows.
    index('timeline_tally_by_time')
      .on(t.companyId, t.occurredAt, t.tally, t.workerId, t.orderId)
      .where(sql`tally is not null`),
    index('timeline_tally_by_worker')
      .on(t.companyId, t.workerId, t.occurredAt, t.tally, t.orderId)
      .where(sql`tally is not null`),
    ...companyPolicies({
      select: ownerOr(sql`worker_id = ${THIS_MEMBER} or ${OF_THEIR_ORDER}`),
      insert: ownerOr(sql`actor_id = ${THIS_MEMBER} and worker_id = ${THIS_MEMBER}`),
    }),
  ],
);

export const heldDeliveries = pgTable(
  'held_deliveries',
  {
    ...companyRecord(),
    orderId: uuid().notNull(),
    memberId: uuid().notNull(),
    shiftId: uuid(),
    cause: text({ enum: HOLD_CAUSES }).notNull(),
    status: text({ enum: HOLD_STATUSES }).notNull().default('waiting'),
    recipientName: text().notNull(),
    collectedAmount: money().notNull(),
    method: text({ enum: METHODS }).notNull(),
    amountDue: money(),
    proofPhotoKey: uuid(),
    signature: text(),
    ...position(),
    occurredAt: instant().notNull(),
  },
  (t) => [
    recordKey(t),
    belongsTo('held_deliveries_order', [t.companyId, t.orderId], orders),
    oneOf('held_deliveries_status', t.status, HOLD_STATUSES),
    unique('held_deliveries_once').on(t.companyId, t.orderId, t.memberId, t.occurredAt),
    ...companyPolicies({ select: OWNER_OR_OWN, insert: OWNER, update: OWNER }),
  ],
);
