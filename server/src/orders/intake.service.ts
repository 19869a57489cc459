import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { pinOf, type Body, type Order } from '@tallyrun/contract';
import { BooksService } from '../books/books.service';
import { takeOrderNumbers } from '../companies/companies.repository';
import { matchCustomers } from '../customers/match-customers';
import { blankToNull, theRow } from '../database/statements';
import { Geocoder, type Located } from '../maps/addresses/geocoder';
import { lockActiveWorker } from '../members/lock-worker';
import type { Caller } from '../platform/actor';
import { mustSee } from '../platform/must-see';
import { DispatchService } from './dispatch.service';
import { applyStep, lockFor, recordStep } from './order-steps';
import {
  insertOrders,
  searchTextOf,
  updateOrders,
  type NewOrderRow,
  type OrderRow,
} from './orders.repository';
import { OrdersService } from './orders.service';

/** An order to be made. One with a `flag` becomes a draft. */
export type NewOrder = Omit<Body<'createOrder'>, 'assigneeId'> &
  Partial<Pick<OrderRow, 'flag' | 'suggestion' | 'runId' | 'stop'>>;

type Placing = Pick<Body<'editOrder'>, 'address' | 'lat' | 'lng'>;

const columnsOf = ({ pin, flag = null, suggestion = null }: Partial<Located>) => ({
  lat: pin?.lat ?? null,
  lng: pin?.lng ?? null,
  flag,
  suggestion,
});

// A flag means that only its address holds an order back, so mending that sends it out. An order
// that is out already, or a draft by choice, just goes without a pin.
const UNFLAGGED = { flag: null, suggestion: null };

/** How orders come in, and how the owner changes what they say. */
@Injectable()
export class IntakeService {
  constructor(
    private readonly orders: OrdersService,
    private readonly dispatch: DispatchService,
    private readonly books: BooksService,
    private readonly geocoder: Geocoder,
  ) {}

  async createOne(
    caller: Caller,
    { assigneeId = null, ...order }: Body<'createOrder'>,
  ): Promise<Order> {
    await mustSee(caller, order);
    const id = await this.books.newEventId(caller, order.id);
    const pin = pinOf(order);
    const place = columnsOf(pin ? { pin } : await this.geocoder.locate(caller.tx, order.address));
    await this.create(
      caller,
      [{ ...order, ...place, ...(order.draft && UNFLAGGED), id }],
      assigneeId,
    );
    return this.orders.get(caller, id);
  }

  /** Makes any number of orders for one worker or the pool, in a fixed number of statements. */
  async create(
    caller: Caller,
    wanted: NewOrder[],
    assigneeId: string | null,
  ): Promise<NewOrderRow[]> {
    const { db, company, now } = caller;
    if (assigneeId) await lockActiveWorker(caller, assigneeId);
    // Taken before customers are matched: its lock keeps two imports from making one customer twice.
    const firstNumber = await takeOrderNumbers(db, company.id, wanted.length);
    const matched = await matchCustomers(
      db,
      wanted.map((order) => ({ ...order.customer, ...order })),
    );

    const rows = matched.map(
      ({ customer: _, name: _name, phone: _phone, draft, ...order }, index): NewOrderRow => {
        const published = assigneeId ? 'assigned' : 'open';
        const status = draft || order.flag ? 'draft' : published;
        return {
          ...order,
          id: order.id ?? randomUUID(),
          number: firstNumber + index,
          status,
          items: order.items ?? '',
          note: blankToNull(order.note),
          reference: blankToNull(order.reference),
          assigneeId,
          assignedAt: status === 'assigned' ? now : null,
          createdAt: now,
          updatedAt: now,
        };
      },
    );
    await insertOrders(db, rows);
    recordStep(caller, rows, ({ status }) => ({ action: 'create', status }));
    await this.dispatch.tellAssignees(caller, 'orders_assigned', rows);
    return rows;
  }

  async edit(caller: Caller, id: string, { customer, ...body }: Body<'editOrder'>): Promise<Order> {
    await mustSee(caller, body);
    const order = await lockFor(caller, id, 'edit');
    const place = await this.placeOf(caller, order, body);
    const contact = {
      ...customer,
      address: place.address,
      customerId: body.customerId ?? (customer ? undefined : order.customerId),
    };
    const { customerId } = theRow(await matchCustomers(caller.db, [contact]));
    const changes = {
      ...body,
      ...place,
      ...(!order.flag && UNFLAGGED),
      customerId,
      note: blankToNull(body.note),
      reference: blankToNull(body.reference),
    };
    await applyStep(
      caller,
      [order],
      { ...changes, searchText: searchTextOf({ ...order, ...body }) },
      { action: 'edit' },
    );
    if (order.flag && !place.flag) await this.sendOut(caller, order);
    return this.orders.get(caller, id);
  }

  /** A retyped address that is not found either leaves the draft flagged, unless `lat` is null. */
  async publish(caller: Caller, id: string, body: Body<'publishOrder'>): Promise<Order> {
    const order = await lockFor(caller, id, 'publish');
    const place = await this.placeOf(caller, order, body);
    const changes = { ...place, searchText: searchTextOf({ ...order, ...place }) };
    if (place.flag && place.address !== order.address && body.lat !== null) {
      await applyStep(caller, [order], changes, { action: 'edit' });
    } else {
      await updateOrders(caller.db, [id], changes, caller.now);
      await this.sendOut(caller, order);
    }
    return this.orders.get(caller, id);
  }

  private async sendOut(caller: Caller, draft: OrderRow): Promise<void> {
    if (draft.assigneeId) await lockActiveWorker(caller, draft.assigneeId);
    await this.dispatch.assign(caller, [draft], draft.assigneeId, 'publish');
  }

  /** A pin belongs to its address, so a new address without one is looked up afresh. */
  private async placeOf(
    caller: Caller,
    order: OrderRow,
    { address = order.address, lat, lng }: Placing,
  ) {
    const pin = pinOf({ lat, lng });
    if (pin) return { address, ...columnsOf({ pin }) };
    if (address === order.address) {
      const kept = columnsOf({ pin: lat === null ? null : pinOf(order) });
      return { address, ...kept, flag: order.flag, suggestion: order.suggestion };
    }
    return { address, ...columnsOf(await this.geocoder.locate(caller.tx, address)) };
  }
}
