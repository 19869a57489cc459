import {
  type Body,
  deliveryLines,
  type HeldDelivery,
  inBatches,
  LIMITS,
  type Member,
  type Order,
  type OrderDetail,
} from '@tallyrun/contract';
import { t } from 'i18next';
import { newId } from '@/utils/new-id';
import type { Author } from './author';
import { enqueue } from './outbox/enqueue';
import type { FormOrigin } from './outbox/outbox-item';
import { rowsFor } from './outbox/preview-rows';
import { freshOrder, orderChange } from './previews/orders';

/** Null is the pool. */
export type Assignee = Pick<Member, 'id' | 'name'> | null;

type Decision = 'create' | 'edit' | 'publish' | 'assign' | 'cancel' | 'accept' | 'dismiss';

const givenTo = (assigneeId: string | null = null, assigneeName: string | null = null) =>
  ({
    status: assigneeId ? 'assigned' : 'open',
    assigneeId,
    assigneeName,
    flag: null,
    pickedUpAt: null,
  }) as const;

const assignment = (to: Assignee) => (order: Order) =>
  order.status !== 'draft' && order.assigneeId === to?.id ? {} : givenTo(to?.id, to?.name);

const cancellation = ({ goodsInHand, status }: Order) =>
  ({
    status: 'cancelled',
    flag: null,
    goodsInHand: goodsInHand || status === 'picked_up',
  }) as const;

/** The server matches typed details to a customer. Until then they have no id. */
const customerIn = ({ customerId = '', customer }: Body<'editOrder'>) =>
  customer?.name ? { id: customerId, name: customer.name, phone: customer.phone ?? null } : null;

const aboutOne = (decision: Decision, order: Order, patch?: Partial<OrderDetail>) => ({
  label: t(`orders.writes.${decision}`, { address: order.address }),
  subject: order.id,
  preview: { records: [orderChange(order, patch)] },
});

/** A selection as writes of a size that the phone's storage takes. */
function aboutMany(
  decision: 'assignMany' | 'cancelMany',
  selection: Order[],
  patchOf: (order: Order) => Partial<Order>,
) {
  return inBatches(selection, LIMITS.largestPage).map((orders) => ({
    label: t(`orders.writes.${decision}`, { count: orders.length }),
    subject: newId(),
    needs: orders.map((order) => order.id),
    preview: { records: orders.map((order) => orderChange(order, patchOf(order))) },
  }));
}

function decided(order: OrderDetail, { id }: HeldDelivery, status: HeldDelivery['status']) {
  const heldDeliveries = order.heldDeliveries.map((delivery) =>
    delivery.id === id ? { ...delivery, status } : delivery,
  );
  return { heldDeliveries, held: heldDeliveries.some((other) => other.status === 'waiting') };
}

/** The owner's decisions about orders. */
export const dispatchApi = {
  create({ member }: Author, typed: Body<'createOrder'>, to: Assignee, origin: FormOrigin) {
    const body = { ...typed, id: origin.id, assigneeId: to?.id };
    const order: Order = {
      ...freshOrder(),
      companyId: member.companyId,
      runId: null,
      runName: null,
      stop: null,
      lat: null,
      lng: null,
      items: '',
      note: null,
      reference: null,
      ...body,
      ...givenTo(to?.id, to?.name),
      ...(typed.draft && { status: 'draft' }),
      customerId: typed.customerId ?? null,
      customer: customerIn(typed),
    };
    return enqueue('createOrder', { body }, { ...aboutOne('create', order), origin });
  },

  edit(order: Order, body: Body<'editOrder'>, origin: FormOrigin) {
    const patch = { ...body, customer: body.customer ? customerIn(body) : order.customer };
    return enqueue(
      'editOrder',
      { params: { id: order.id }, body },
      { ...aboutOne('edit', order, patch), origin },
    );
  },

  publish(order: Order, body: Body<'publishOrder'>, origin?: FormOrigin) {
    const patch = { ...body, ...givenTo(order.assigneeId, order.assigneeName) };
    return enqueue(
      'publishOrder',
      { params: { id: order.id }, body },
      { ...aboutOne('publish', order, patch), origin },
    );
  },

  assign: (order: Order, to: Assignee) =>
    enqueue(
      'assignOrder',
      { params: { id: order.id }, body: { assigneeId: to?.id ?? null } },
      aboutOne('assign', order, assignment(to)(order)),
    ),

  cancel: (order: Order) =>
    enqueue(
      'cancelOrder',
      { params: { id: order.id } },
      aboutOne('cancel', order, cancellation(order)),
    ),

  async assignMany(orders: Order[], to: Assignee) {
    const assigneeId = to?.id ?? null;
    for (const write of aboutMany('assignMany', orders, assignment(to)))
      await enqueue('assignOrders', { body: { ids: write.needs, assigneeId } }, write);
  },

  async cancelMany(orders: Order[]) {
    for (const write of aboutMany('cancelMany', orders, cancellation))
      await enqueue('cancelOrders', { body: { ids: write.needs } }, write);
  },

  acceptHeld(order: OrderDetail, delivery: HeldDelivery) {
    const { id, memberId, memberName, occurredAt, method } = delivery;
    const { preview, ...write } = aboutOne('accept', order, {
      ...decided(order, delivery, 'accepted'),
      status: 'delivered',
      goodsInHand: false,
      assigneeId: memberId,
      assigneeName: memberName,
      deliveredAt: occurredAt,
      recipientName: delivery.recipientName,
      collectedAmount: delivery.collectedAmount,
      proofPhotoKey: delivery.proofPhotoKey,
      signature: delivery.signature,
      method,
    });
    // What was collected is in the books already.
    const rows = rowsFor(
      {
        eventId: id,
        eventKind: 'delivery',
        memberId,
        memberName,
        occurredAt,
        orderId: order.id,
        orderNumber: order.number,
      },
      deliveryLines({ ...order, method, collectedAmount: 0 }),
    );
    return enqueue(
      'acceptHeldDelivery',
      { params: { id } },
      {
        ...write,
        preview: { ...preview, rows, settles: { kind: 'held_delivery', subjectId: id } },
      },
    );
  },

  dismissHeld(order: OrderDetail, delivery: HeldDelivery) {
    const { id } = delivery;
    const { preview, ...write } = aboutOne('dismiss', order, decided(order, delivery, 'dismissed'));
    return enqueue(
      'dismissHeldDelivery',
      { params: { id } },
      { ...write, preview: { ...preview, settles: { kind: 'held_delivery', subjectId: id } } },
    );
  },
};
