import type { Order, Query } from '@tallyrun/contract';
import { keepPreviousData } from '@tanstack/react-query';
import { courierWorkApi } from '@/services/courier-work.api';
import { dispatchApi } from '@/services/dispatch.api';
import { ordersApi } from '@/services/orders.api';
import { settledBy } from '@/services/previews/alerts';
import {
  isInView,
  previewedCounts,
  previewedDetails,
  previewedOrders,
} from '@/services/previews/orders';
import { useWorkplace } from './account.hooks';
import { useWrite } from './author.hooks';
import { useSettled } from './clock.hooks';
import { useOnline, usePages, useRead } from './read.hooks';

export function useOrders(query: Query<'listOrders'>) {
  const online = useOnline();
  const { data, writes, ...list } = usePages({
    ...ordersApi.list(query),
    // Offline, no answer would come to replace the last search's results.
    placeholderData: online ? keepPreviousData : undefined,
  });
  const items = previewedOrders(writes, data?.items ?? [], query);
  // A list that was never read can still show what this phone has put into it.
  const isKnown = data !== undefined || (!online && items.length > 0);
  return { ...list, data: isKnown ? { items } : undefined };
}

export function useOrderCounts() {
  const { data, writes } = useRead(ordersApi.counts());
  return data && previewedCounts(writes, data);
}

export function useHeldDeliveries() {
  const { data, writes } = useRead(ordersApi.held());
  const settled = settledBy(writes);
  return data?.items.filter(({ id }) => !settled('held_delivery', id)) ?? [];
}

/** As the server ranks them, loose goods on board come first. A held order is nobody's next stop. */
function urgencyOf({ held, status, runId }: Order): number {
  if (held) return -1;
  return status === 'picked_up' && runId === null ? 1 : 0;
}

/** What the worker has to deliver, in driving order, and the goods that they have to bring back. */
export function useOrdersInHand() {
  const { member, isOwner } = useWorkplace();
  const { data, writes, ...read } = useRead({ ...ordersApi.inHand(), enabled: !isOwner });
  const theirs = previewedDetails(writes, data?.items ?? [])
    .filter((order) => order.assigneeId === member.id)
    .sort((a, b) => urgencyOf(b) - urgencyOf(a));
  const active = theirs.filter((order) => isInView(order, 'active'));
  const goods = theirs.filter((order) => isInView(order, 'goods'));
  return { ...read, data: data && { items: [...active, ...goods], active, goods } };
}

/** Where the worker goes once they are done with this order. */
export const useStopAfter = (orderId: string) =>
  useOrdersInHand().data?.active.find(({ id, held }) => id !== orderId && !held);

/** One order, from the newest copy that the phone has: its own read, those in hand, or the outbox. */
export function useOrder(id: string) {
  const { isOwner } = useWorkplace();
  const own = useRead(ordersApi.one(id));
  const inHand = useRead({ ...ordersApi.inHand(), enabled: !isOwner });
  const carried = inHand.data?.items.find((order) => order.id === id);
  const { data, writes } =
    carried && carried.version >= (own.data?.version ?? 0) ? { ...inHand, data: carried } : own;
  const order = previewedDetails(writes, data ? [data] : []).find((shown) => shown.id === id);
  return { data: order, error: order?.pending ? null : own.error, refetch: own.refetch };
}

export function useCustomersLike(typed: string) {
  const words = useSettled(typed.trim());
  const enabled = words.length > 1 && typed !== '';
  const { data } = useRead({
    ...ordersApi.customersLike(words.slice(0, 200)),
    enabled,
    placeholderData: keepPreviousData,
  });
  return enabled ? (data?.items ?? []) : [];
}

export const useClaim = () => ordersApi.claim;
export const useRelease = () => useWrite(courierWorkApi.release);
export const usePickUp = () => useWrite(courierWorkApi.pickUp);
export const useDeliver = () => useWrite(courierWorkApi.deliver);
export const useRefuse = () => useWrite(courierWorkApi.refuse);
export const useReturnGoods = () => useWrite(courierWorkApi.returnGoods);
export const useRedeliver = () => useWrite(courierWorkApi.redeliver);

export const useDispatch = () => ({ ...dispatchApi, create: useWrite(dispatchApi.create) });
