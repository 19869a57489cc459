import type { Order, Page, Query } from '@tallyrun/contract';
import type { InfiniteData } from '@tanstack/react-query';
import { usePositionStore } from '@/stores/position.store';
import { send } from './api';
import { withBlankDetails } from './order-previews';
import { queryClient, refreshTopics } from './query-client';
import { read, readPages, readWhole, type Snapshot } from './reads';

/** The order as a list last showed it, so that its screen opens at once, and offline. */
function asListed(id: string) {
  return queryClient
    .getQueriesData<Partial<InfiniteData<Snapshot<Page<Order>>>>>({ queryKey: ['listOrders'] })
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap(({ value, readAt }) =>
      value.items
        .filter((order) => order.id === id)
        .map((order) => ({ value: withBlankDetails(order), readAt })),
    )
    .sort((a, b) => b.readAt - a.readAt)[0];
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
