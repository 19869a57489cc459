import { subtract, sumOf, times } from '@tallyrun/contract';
import type { OutboxItem } from '../outbox/outbox-item';
import type { OrderStanding } from '../outbox/preview';

/** What a queued write does to an order, or to `count` of them alike. */
export interface OrderMove {
  /** Absent for an order that it makes. */
  before?: OrderStanding;
  after: OrderStanding;
  count: number;
}

function movesOf({ op, subject, preview }: OutboxItem): OrderMove[] {
  const { records = [], batches = [] } = preview ?? {};
  const makesSubject = op === 'createOrder' || op === 'redeliverOrder';
  return [
    ...records.flatMap((change) => {
      if (change.kind !== 'order' || !change.record) return [];
      const before = makesSubject && change.id === subject ? undefined : change.record;
      return { before, after: { ...change.record, ...change.patch }, count: 1 };
    }),
    ...batches.map(({ ids, was, patch }) => ({
      before: was,
      after: { ...was, ...patch },
      count: ids.length,
    })),
  ];
}

export const orderMoves = (writes: readonly OutboxItem[]) => writes.flatMap(movesOf);

export type Measure = (order: OrderStanding) => number | boolean;

/** What those moves add to a count or a sum over orders. */
export const netOf = (moves: readonly OrderMove[], measure: Measure) =>
  sumOf(moves, ({ before, after, count }) =>
    times(subtract(Number(measure(after)), before ? Number(measure(before)) : 0), count),
  );
