import {
  amountOrZero,
  calls,
  deliveryLines,
  kmDriven,
  type Method,
  mileageCost,
  mileageLines,
  type MoneyRow,
  negate,
  type OrderDetail,
  type Shift,
  subtract,
  withoutZeros,
} from '@tallyrun/contract';
import { t } from 'i18next';
import { countLines, handoffEvent, type CountableHandoff } from './cash.api';
import type { Correctable } from './correctable';
import { enqueue } from './outbox/enqueue';
import { type Shown, unmarked } from './outbox/preview';
import { read } from './reads';

type DeliveryValues = Record<'collectedAmount' | 'amountToCollect' | 'courierFee', number> & {
  method: Method;
};

/** Each kind of money event, as the one correction form sees it. */
export const correctionsApi = {
  event: (id: string) => read('getMoneyEvent', { params: { id } }),

  delivery(order: OrderDetail): Correctable<DeliveryValues> | null {
    const { id, customerId, assigneeId, status, runId } = order;
    const { collectedAmount, amountToCollect, courierFee, method } = order.correction ?? order;
    if (status !== 'delivered' || collectedAmount === null || !assigneeId) return null;
    const was = { status, assigneeId, runId, collectedAmount, amountToCollect };
    // A delivery that was held has an event of its own, apart from the order's id.
    const booked = order.moneyRows.find((row) => row.eventKind === 'delivery');
    return {
      schema: calls.correctDelivery.body,
      values: { collectedAmount, method: method ?? 'cash', amountToCollect, courierFee },
      linesFor: (money) => deliveryLines({ ...money, customerId }),
      event: {
        eventId: booked?.eventId ?? id,
        eventKind: 'delivery',
        shiftId: booked?.shiftId ?? null,
        memberId: assigneeId,
        memberName: order.assigneeName ?? '',
        orderId: id,
        orderNumber: order.number,
        customerName: order.customer?.name ?? null,
      },
      previewOf: (correction) => ({ batches: [{ ids: [id], was, patch: { correction } }] }),
      enqueue: (body, write) => enqueue('correctDelivery', { params: { id }, body }, write),
    };
  },

  handoff(handoff: CountableHandoff): Correctable<{ counted: number; expected: number }> | null {
    const { id, lateCash } = handoff;
    const { counted, expected } = handoff.correction ?? handoff;
    if (counted === null) return null;
    return {
      schema: calls.correctHandoff.body,
      values: { counted, expected },
      linesFor: (count) => countLines(count.expected, count.counted, lateCash),
      event: handoffEvent(handoff),
      previewOf(count) {
        const correction = { ...count, difference: subtract(count.counted, count.expected) };
        return { records: [{ kind: 'handoff', id, patch: { correction } }] };
      },
      enqueue: (body, write) => enqueue('correctHandoff', { params: { id }, body }, write),
    };
  },

  shift(
    shift: Shown<Shift>,
    currency: string,
  ): Correctable<{ odoStart: number; odoEnd: number }> | null {
    const { id, memberId, memberName, vehicleId, costPerKm } = shift;
    const { odoStart, odoEnd } = shift.correction ?? shift;
    if (shift.status === 'open' || odoStart === null) return null;
    return {
      schema: calls.correctShift.body,
      values: { odoStart, odoEnd: odoEnd ?? odoStart },
      problemWith: (readings) =>
        kmDriven(readings) < 0 ? ['odoEnd', t('problems.below_start')] : null,
      linesFor: (readings) =>
        mileageLines(mileageCost(kmDriven(readings), costPerKm ?? 0, currency)),
      event: { eventId: id, eventKind: 'mileage', memberId, memberName, shiftId: id, vehicleId },
      previewOf: (correction) => ({
        records: [{ kind: 'shift', id, record: unmarked(shift), patch: { correction } }],
        settles: { kind: 'odometer_dispute', subjectId: id },
      }),
      enqueue: (body, write) => enqueue('correctShift', { params: { id }, body }, write),
    };
  },

  /** An entry, payment, adjustment, transfer or write-off. An adjustment keeps its direction. */
  line(
    latest: Shown<MoneyRow>,
    takenBack: boolean,
    earningsOwed = Infinity,
  ): Correctable<{ amount: number; method?: Method }> {
    const { id, ...event } = unmarked(latest);
    const { kind, category, customerId, atDesk } = latest;
    const signed = (amount: number) => (latest.amount < 0 ? negate(amount) : amount);
    const hasMethod = kind === 'income' || kind === 'expense' || kind === 'payout';
    const standing = takenBack ? 0 : Math.abs(latest.amount);
    return {
      schema: calls.correctMoneyEvent.body.shape({ amount: amountOrZero().required('required') }),
      values: {
        amount: standing,
        ...(hasMethod && latest.method && { method: latest.method }),
      },
      problemWith: ({ amount }) =>
        kind === 'payout' && subtract(amount, standing) > Math.max(0, earningsOwed)
          ? ['amount', t('failures.exceeds_earnings')]
          : null,
      linesFor: ({ amount, method = latest.method }) =>
        withoutZeros([{ kind, category, customerId, atDesk, method, amount: signed(amount) }]),
      event,
      enqueue: (body, write) =>
        enqueue(
          'correctMoneyEvent',
          { params: { id: event.eventId }, body: { ...body, amount: signed(body.amount) } },
          write,
        ),
    };
  },
};
