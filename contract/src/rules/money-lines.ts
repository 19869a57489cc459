import { add, negate, subtract } from './amounts';

export const METHODS = ['cash', 'card', 'transfer'] as const;
export type Method = (typeof METHODS)[number];

export const ENTRY_TYPES = ['income', 'expense', 'earning'] as const;
export type EntryType = (typeof ENTRY_TYPES)[number];

export const TRANSFER_KINDS = ['float', 'payout', 'deposit', 'withdrawal'] as const;
export type TransferKind = (typeof TRANSFER_KINDS)[number];

export const LINE_KINDS = [
  ...ENTRY_TYPES,
  ...TRANSFER_KINDS,
  /** What a delivered order cost its customer. */
  'charge',
  'adjustment',
  'handoff',
  /** Counted minus expected at a hand-off. */
  'difference',
  /** Cash that synced after the hand-off that it was counted in, and explains its overage. */
  'late_cash',
  /** Cash that a removed worker did not bring back. */
  'write_off',
] as const;
export type LineKind = (typeof LINE_KINDS)[number];

/** One movement of money. Every balance and every total is a sum of these. */
export interface MoneyLine {
  kind: LineKind;
  amount: number;
  method?: Method | null;
  category?: string | null;
  customerId?: string | null;
  /** The owner took or spent the money, so its cash moves the desk. */
  atDesk?: boolean;
}

export const NO_EFFECT = {
  cash: 0,
  desk: 0,
  debt: 0,
  owed: 0,
  income: 0,
  expenses: 0,
  earnings: 0,
  differences: 0,
};

/** What lines do to four balances (worker's cash, desk, debt, earnings owed) and four totals. */
export type Effect = typeof NO_EFFECT;

function changesOf({ kind, amount, method, customerId, atDesk }: MoneyLine): Partial<Effect> {
  const minus = negate(amount);
  const inCash = (change: number) => (method === 'cash' ? change : 0);
  const purse = atDesk ? 'desk' : 'cash';
  switch (kind) {
    case 'income':
      return { income: amount, [purse]: inCash(amount), debt: customerId ? minus : 0 };
    case 'expense':
      return { expenses: amount, [purse]: inCash(minus) };
    case 'earning':
      return { earnings: amount, owed: amount };
    case 'charge':
    case 'adjustment':
      return { debt: amount };
    case 'float':
      return { desk: minus, cash: amount };
    case 'payout':
      return { owed: minus, desk: inCash(minus) };
    case 'deposit':
      return { desk: amount };
    case 'withdrawal':
      return { desk: minus };
    case 'handoff':
      return { cash: minus, desk: amount };
    case 'difference':
      return { desk: amount, differences: amount };
    case 'late_cash':
    case 'write_off':
      return { cash: minus, differences: minus };
  }
}

/** The one rule of the books. The server books by it, and the phone previews queued work by it. */
export function effectOf(lines: readonly MoneyLine[]): Effect {
  const effect = { ...NO_EFFECT };
  for (const changes of lines.map(changesOf)) {
    for (const key of Object.keys(changes) as (keyof Effect)[]) {
      effect[key] = add(effect[key], changes[key] ?? 0);
    }
  }
  return effect;
}

export interface Totals {
  income: number;
  expenses: number;
  earnings: number;
  profit: number;
}

export function withProfit<Sums extends Omit<Totals, 'profit'>>(sums: Sums): Sums & Totals {
  return { ...sums, profit: subtract(sums.income, sums.expenses, sums.earnings) };
}

export function totalsAfter<Sums extends Totals>(totals: Sums, lines: readonly MoneyLine[]): Sums {
  const effect = effectOf(lines);
  return withProfit({
    ...totals,
    income: add(totals.income, effect.income),
    expenses: add(totals.expenses, effect.expenses),
    earnings: add(totals.earnings, effect.earnings),
  });
}
