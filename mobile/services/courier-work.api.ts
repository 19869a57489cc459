import { deliveryLines, type Body, type Order, type OrderDetail } from '@tallyrun/contract';
import { t } from 'i18next';
import { usePositionStore } from '@/stores/position.store';
import { newId } from '@/utils/new-id';
import { fieldWorkOf, type Author } from './author';
import { enqueue } from './outbox/enqueue';
import type { FormOrigin } from './outbox/outbox-item';
import { rowsFor } from './outbox/preview-rows';
import { freshOrder, orderChange } from './previews/orders';

type Reason = Pick<Body<'refuseOrder'>, 'reasonCode' | 'reasonNote'>;
type Step = 'release' | 'pickup' | 'deliver' | 'refuse' | 'return' | 'redeliver';

const IN_THE_POOL = { status: 'open', assigneeId: null, assigneeName: null } as const;

/** What every step with an order says: when and where it was taken, and what it waits for. */
function stepOf(author: Author, order: Order, step: Step) {
  const work = fieldWorkOf(author);
  const body = { ...work.body, ...usePositionStore.getState().position };
  return {
    at: body.occurredAt,
    row: work.row,
    payload: <More>(more: More) => ({ params: { id: order.id }, body: { ...more, ...body } }),
    details: (patch: Partial<OrderDetail>) => ({
      label: t(`orders.writes.${step}`, { address: order.address }),
      subject: order.id,
      needs: work.needs,
      preview: { records: [orderChange(order, patch)] },
    }),
  };
}

/** The steps taken with an order on the road. */
export const courierWorkApi = {
  release(author: Author, order: Order) {
    const { payload, details } = stepOf(author, order, 'release');
    return enqueue('releaseOrder', payload({}), details(IN_THE_POOL));
  },

  pickUp(author: Author, order: Order) {
    const { at, payload, details } = stepOf(author, order, 'pickup');
    return enqueue('pickUpOrder', payload({}), details({ status: 'picked_up', pickedUpAt: at }));
  },

  deliver(
    author: Author,
    order: Order,
    { photoFile, ...typed }: Body<'deliverOrder'> & { photoFile?: string | null },
    origin: FormOrigin,
  ) {
    const { at, row, payload, details } = stepOf(author, order, 'deliver');
    const proof = { ...typed, method: typed.method ?? 'cash' };
    const { preview, ...write } = details({ ...proof, status: 'delivered', deliveredAt: at });
    const event = {
      ...row,
      eventId: order.id,
      eventKind: 'delivery',
      orderId: order.id,
      orderNumber: order.number,
      customerName: order.customer?.name ?? null,
    } as const;
    return enqueue('deliverOrder', payload({ ...proof, amountDue: order.amountToCollect }), {
      ...write,
      preview: { ...preview, rows: rowsFor(event, deliveryLines({ ...order, ...proof })) },
      file: photoFile ? { name: photoFile, field: 'proofPhotoKey' } : undefined,
      origin,
    });
  },

  refuse(author: Author, order: Order, reason: Reason, origin: FormOrigin) {
    const { payload, details } = stepOf(author, order, 'refuse');
    return enqueue('refuseOrder', payload(reason), {
      ...details({ ...reason, status: 'refused', goodsInHand: true }),
      origin,
    });
  },

  /** Goods in hand have their reason already. */
  returnGoods(author: Author, order: Order, reason?: Reason, origin?: FormOrigin) {
    const { payload, details } = stepOf(author, order, 'return');
    const status = order.status === 'cancelled' ? 'cancelled' : 'returned';
    return enqueue('returnOrder', payload({ ...reason }), {
      ...details({ ...reason, status, goodsInHand: false }),
      origin,
    });
  },

  /** Gives the id of the copy. */
  async redeliver(author: Author, order: Order): Promise<string> {
    const { at, payload, details } = stepOf(author, order, 'redeliver');
    const id = newId();
    const holder = order.goodsInHand
      ? ({ status: 'picked_up', pickedUpAt: at } as const)
      : IN_THE_POOL;
    const copy = orderChange({ ...order, ...freshOrder(), ...holder, id }, { copyOfId: order.id });
    const { label, needs, preview } = details({
      status: 'returned',
      goodsInHand: false,
      copyId: id,
    });
    // The copy is the subject, so that work on it waits if this is refused.
    await enqueue('redeliverOrder', payload({ id }), {
      label,
      subject: id,
      needs: [...needs, order.id],
      preview: { records: [...preview.records, copy] },
    });
    return id;
  },
};
