import type { Order, Query } from '@tallyrun/contract';
import { usePositionStore } from '@/stores/position.store';
import { send } from './api';
import { listed } from './listed';
import { withBlankDetails } from './previews/orders';
import { refreshTopics } from './query-client';
import { read, readPages, readWhole } from './reads';

function asListed(id: string) {
  const order = listed('listOrders', id);
  return order && { ...order, value: withBlankDetails(order.value) };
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
  async claim({ id, version }: Order): Promise<void> {
    const { position } = usePositionStore.getState();
    await send('claimOrder', { params: { id }, body: { version, ...position } }).finally(() =>
      refreshTopics(['orders', 'pool']),
    );
  },
};
