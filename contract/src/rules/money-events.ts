import { subtract } from './amounts';
import type { Method, MoneyLine } from './money-lines';

export const EVENT_KINDS = [
  'delivery',
  'entry',
  'payment',
  'adjustment',
  'transfer',
  'handoff',
  'mileage',
  'write_off',
] as const;
export type EventKind = (typeof EVENT_KINDS)[number];

/** An amount of 0 writes no row. */
export const withoutZeros = <Line extends MoneyLine>(lines: Line[]) =>
  lines.filter((line) => line.amount !== 0);

export interface DeliveryMoney {
  customerId: string | null;
  amountToCollect: number;
  collectedAmount: number;
  method: Method;
  courierFee: number;
}

export function deliveryLines({ customerId, method, ...money }: DeliveryMoney): MoneyLine[] {
  return withoutZeros<MoneyLine>([
    { kind: 'charge', amount: money.amountToCollect, customerId },
    { kind: 'income', category: 'delivery', amount: money.collectedAmount, method, customerId },
    { kind: 'earning', category: 'fee', amount: money.courierFee },
  ]);
}

export function paymentLine(customerId: string, amount: number, method: Method): MoneyLine {
  return { kind: 'income', category: 'debt_payment', amount, method, customerId };
}

export function handoffLines(expected: number, counted: number): MoneyLine[] {
  return withoutZeros<MoneyLine>([
    { kind: 'handoff', amount: expected },
    { kind: 'difference', amount: subtract(counted, expected) },
  ]);
}

export function mileageLines(cost: number): MoneyLine[] {
  return withoutZeros<MoneyLine>([{ kind: 'expense', category: 'mileage', amount: cost }]);
}
