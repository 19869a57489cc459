import type { Order, Query } from '@tallyrun/contract';
import { usePositionStore } from '@/stores/position.store';
import { send } from './api';
import { failureCodeOf } from './api-error';
import { listed } from './listed';
import { withBlankDetails } from './previews/orders';
import { refreshTopics } from './query-client';
import { read, readPages, readWhole } from './reads';

function asListed(id: string) {
  const order = listed('listOrders', id);
  return order && { ...order, value: withBlankDetails(order.value) };
}

/** Every try has one key, so a worker whose answer was lost is not told that another took the order. */
async function askFor({ id, version }: Order): Promise<void> {
  const body = { version, ...usePositionStore.getState().position };
  try {
    await send(
      'claimOrder',
      { params: { id }, body },
      { idempotencyKey: `claim:${id}:${version}` },
    );
  } catch (error) {
    // An earlier try won it, from another position.
    if (failureCodeOf(error) !== 'key_reused') throw error;
  }
}

export const ordersApi = {
  /** The position stays out of the key, or each GPS fix would start a new list. */
  list: ({ lat, lng, ...query }: Query<'listOrders'>) => ({
    ...readPages('listOrders', { query: { ...query, lat, lng } }),
    queryKey: readPages('listOrders', { query }).queryKey,
  }),
  counts: () => read('countOrders', {}),
  inHand: () => readWhole('listOrdersInHand', {}),
  one: (id: string) => ({
    ...read('getOrder', { params: { id } }),
    placeholderData: () => asListed(id),
  }),
  held: () => read('listHeldDeliveries', {}),
  customersLike: (q: string) => read('listCustomers', { query: { q, limit: 4 } }),

  /** Never queued: only the server can say who was first. */
  async claim(order: Order): Promise<void> {
    await askFor(order)
      .catch((error: unknown) => {
        if (failureCodeOf(error) !== 'offline') throw error;
        return askFor(order);
      })
      .finally(() => refreshTopics(['orders', 'pool']))
      .catch((error: unknown) => {
        // With both answers lost, their own orders tell.
        if (failureCodeOf(error) !== 'offline' || !listed('listOrdersInHand', order.id))
          throw error;
      });
  },
};
