import { metersBetween, pinOf, type Order, type OrderSort, type Point } from '@tallyrun/contract';
import { useEffect, useEffectEvent, useState } from 'react';
import { failureCodeOf } from '@/services/api-error';
import { ordersApi } from '@/services/orders.api';
import { previewedOrders } from '@/services/previews/orders';
import { usePositionStore } from '@/stores/position.store';
import { usePages } from './read.hooks';

const LINGER_MS = 8000;
const REMEASURE_AFTER_METERS = 100;

export type PoolOrder = Order & { meters: number | null; taken?: boolean };
type Claims = Partial<Record<string, 'asking' | 'won' | 'lost'>>;

/** The cards on screen, and the read that they were made from. */
interface Seen {
  sort: OrderSort;
  contents: string | undefined;
  orders: PoolOrder[];
}

/** Where distances are measured from. It follows the worker in steps, so that cards seldom change places. */
function useVantage(): Point | null {
  const [held, hold] = useState<Point | null>(null);
  const vantage = usePositionStore(({ position }) =>
    held && position && metersBetween(held, position) < REMEASURE_AFTER_METERS ? held : position,
  );
  if (vantage !== held) hold(vantage);
  return vantage;
}

const farness = ({ meters }: PoolOrder) => meters ?? Number.MAX_VALUE;

function measured(orders: Order[], from: Point | null, sort: OrderSort): PoolOrder[] {
  const all = orders.map((order) => {
    const pin = pinOf(order);
    return { ...order, meters: from && pin && metersBetween(from, pin) };
  });
  return sort === 'nearest' ? all.sort((a, b) => farness(a) - farness(b)) : all;
}

function useOpenOrders(sort: OrderSort) {
  const vantage = useVantage();
  const from = sort === 'nearest' ? vantage : null;
  const query = { status: 'open', sort, ...from } as const;
  const { data, writes, ...list } = usePages(ordersApi.list(query));

  // From a new place, the nearest may be on a page that is not loaded.
  const lookAround = useEffectEvent(() => list.loadMore && void list.refetch());
  useEffect(() => {
    if (from) lookAround();
  }, [from]);

  const open = data && measured(previewedOrders(writes, data.items, query), vantage, sort);
  return { ...list, open };
}

/** The pool, with the orders that have just left it still in their places. */
function withDeparted(open: PoolOrder[], before: PoolOrder[], hasMore: boolean): PoolOrder[] {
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
  const contents = open?.map(({ id, version, meters }) => [id, version, meters]).join();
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
