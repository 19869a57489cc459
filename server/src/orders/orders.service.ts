import { Injectable } from '@nestjs/common';
import type { Order, OrderCounts, OrderDetail, Page, Query } from '@tallyrun/contract';
import { rowsOfOrders } from '../books/journal.repository';
import { DebtsService } from '../customers/debts.service';
import { mapPage, type PageQuery } from '../database/paging';
import { theRow } from '../database/statements';
import { Refusal, visible } from '../http/refusal';
import { readJson, writtenPage, type WrittenJson } from '../http/written-json';
import type { Caller } from '../platform/actor';
import { companyDay } from '../platform/company-day';
import { mustSee } from '../platform/must-see';
import { heldDeliveriesOf } from './held-deliveries.repository';
import { detailColumnsOf } from './order-details.repository';
import { countOrders, listOrders, listOrderJson } from './order-lists.repository';
import { findOrder } from './orders.repository';
import { timelinesOf } from './timeline.repository';

const WITHHELD = {
  customerId: null,
  customer: null,
  note: null,
  assigneeId: null,
  assigneeName: null,
  recipientName: null,
  proofPhotoKey: null,
  collectedAmount: null,
  method: null,
  reasonCode: null,
  reasonNote: null,
  correction: null,
} satisfies Partial<Order>;

const mayReadWhole = ({ isOwner, member }: Caller, order: Pick<Order, 'assigneeId'>) =>
  isOwner || order.assigneeId === member.id;

/** A worker learns of the customer only while the order is theirs. */
const shownTo = (caller: Caller, order: Order): Order =>
  mayReadWhole(caller, order) ? order : { ...order, ...WITHHELD };

const hasPool = ({ member }: Caller) => member.status === 'active';

/** Reads orders as each caller may see them. */
@Injectable()
export class OrdersService {
  constructor(private readonly debts: DebtsService) {}

  async list(caller: Caller, query: Query<'listOrders'>): Promise<WrittenJson<Page<Order>>> {
    await mustSee(caller, query);
    const workerId = caller.subjectOf(undefined);
    // Filtering the pool by customer would tell a worker whose order it is.
    const withPool = hasPool(caller) && query.customerId === undefined;
    const assigneeId = query.assigneeId ?? (withPool ? undefined : workerId);
    const deliveredOn = query.deliveredOn
      ? companyDay(query.deliveredOn, caller.company.timezone)
      : undefined;
    const page = await listOrderJson(caller.db, { ...query, assigneeId, deliveredOn, workerId });
    return writtenPage(
      mapPage(page, (order) =>
        mayReadWhole(caller, order)
          ? order.json
          : JSON.stringify(shownTo(caller, readJson(order.json))),
      ),
    );
  }

  async counts(caller: Caller): Promise<OrderCounts> {
    const counts = await countOrders(caller.db, caller.subjectOf(undefined));
    return hasPool(caller) ? counts : { ...counts, open: 0 };
  }

  async inHand(caller: Caller, query: PageQuery): Promise<Page<OrderDetail>> {
    const page = await listOrders(caller.db, {
      ...query,
      status: 'in_hand',
      sort: 'stop',
      assigneeId: caller.member.id,
    });
    return { ...page, items: await this.withDetails(caller, page.items) };
  }

  async detail(caller: Caller, id: string): Promise<OrderDetail> {
    const order = await this.get(caller, id);
    if (!hasPool(caller) && !mayReadWhole(caller, order)) throw new Refusal('access_denied');
    return theRow(await this.withDetails(caller, [order]));
  }

  async get(caller: Caller, id: string): Promise<Order> {
    return shownTo(caller, visible(await findOrder(caller.db, id)));
  }

  private async withDetails(caller: Caller, orders: Order[]): Promise<OrderDetail[]> {
    if (orders.length === 0) return [];
    const { db } = caller;
    const ids = orders.map((order) => order.id);
    const [steps, held, rows] = await Promise.all([
      timelinesOf(db, ids),
      heldDeliveriesOf(db, ids),
      rowsOfOrders(db, ids),
    ]);
    const inView = await this.debts.customersInView(caller);
    const columns = await caller.asCompany(() => detailColumnsOf(db, ids));

    return orders.map((order) => {
      const ofOrder = ({ orderId }: { orderId: string | null }) => orderId === order.id;
      const { customerBalance, ...more } = theRow(columns.filter(({ id }) => id === order.id));
      const seesBalance = order.customerId !== null && (inView?.includes(order.customerId) ?? true);
      return {
        ...order,
        ...more,
        customerBalance: seesBalance ? customerBalance : null,
        heldDeliveries: held.filter(ofOrder),
        moneyRows: rows.filter(ofOrder),
        timeline: steps.filter(ofOrder).map(({ orderId: _, actorId, ...step }) => {
          // Where a colleague stood is not a worker's to know.
          return caller.isOwner || actorId === caller.member.id
            ? step
            : { ...step, lat: null, lng: null };
        }),
      };
    });
  }
}
