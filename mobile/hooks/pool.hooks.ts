import type { Order, OrderSort } from '@tallyrun/contract';
import { useEffect, useState } from 'react';
import { failureCodeOf } from '@/services/api-error';
import { ordersApi } from '@/services/orders.api';
import { previewedOrders } from '@/services/previews/orders';
import { usePositionStore } from '@/stores/position.store';
import { usePages } from './read.hooks';

const LINGER_MS = 8000;
/** A cell is about 250 m across. */
const CELLS_PER_DEGREE = 400;

export type PoolOrder = Order & { taken?: boolean };
type Claims = Partial<Record<string, 'asking' | 'won' | 'lost'>>;

/** The cards on screen, and the read that they were made from. */
interface Seen {
  sort: OrderSort;
  contents: string | undefined;
  orders: PoolOrder[];
}

function useOpenOrders(sort: OrderSort) {
  const from = usePositionStore(({ position }) => (sort === 'nearest' ? position : null));
  const query = { status: 'open', sort, ...from } as const;
  const { data, writes, ...list } = usePages(ordersApi.list(query));
  const { refetch } = list;

  const cell = from && [from.lat, from.lng].map((at) => Math.round(at * CELLS_PER_DEGREE)).join();
  useEffect(() => {
    if (cell) void refetch();
  }, [cell, refetch]);

  return { ...list, open: data && previewedOrders(writes, data.items, query) };
}

/** The pool, with the orders that have just left it still in their places. */
function withDeparted(open: Order[], before: PoolOrder[], hasMore: boolean): PoolOrder[] {
  const ids = new Set(open.map((order) => order.id));
  // Those at the end of a page may only have been pushed onto the next.
  const certain = hasMore ? before.map(({ id }) => ids.has(id)).lastIndexOf(true) : before.length;
  const shown: PoolOrder[] = [...open];
  before.forEach((order, index) => {
    if (index < certain && !ids.has(order.id)) shown.splice(index, 0, { ...order, taken: true });
  });
  return shown;
}

/** An order that another took stays a moment to say so, and no other card slides under the thumb. */
export function usePool(sort: OrderSort) {
  const { open, ...list } = useOpenOrders(sort);
  const contents = open?.map(({ id, version }) => `${id}:${version}`).join();
  const [seen, setSeen] = useState<Seen>({ sort, contents, orders: open ?? [] });
  const [claims, setClaims] = useState<Claims>({});

  if (seen.sort !== sort || seen.contents !== contents) {
    const before = seen.sort === sort ? seen.orders : [];
    setSeen({ sort, contents, orders: withDeparted(open ?? [], before, !!list.loadMore) });
  }

  const lingering = seen.orders
    .filter(({ id, taken }) => claims[id] !== 'asking' && (taken ?? claims[id] === 'lost'))
    .map(({ id }) => id);
  const [eldest] = lingering;
  useEffect(() => {
    if (!eldest) return;
    const timer = setTimeout(() => {
      setSeen((last) => ({ ...last, orders: last.orders.filter((order) => !order.taken) }));
      setClaims((all) =>
        Object.fromEntries(Object.entries(all).filter(([, claim]) => claim === 'asking')),
      );
    }, LINGER_MS);
    return () => clearTimeout(timer);
  }, [eldest]);

  /** Tells whether the worker got it. */
  function claim(order: Order): Promise<boolean> {
    const note = (state?: Claims[string]) => setClaims((all) => ({ ...all, [order.id]: state }));
    note('asking');
    return ordersApi.claim(order).then(
      () => {
        note('won');
        return true;
      },
      (error: unknown) => {
        const lost = failureCodeOf(error) === 'already_taken';
        note(lost ? 'lost' : undefined);
        if (!lost) throw error;
        return false;
      },
    );
  }

  const items = seen.orders
    .filter(({ id, taken }) => !taken || claims[id] !== 'won')
    .map((order) => ({ ...order, taken: lingering.includes(order.id) }));
  return { ...list, data: open && { items }, claim };
}
