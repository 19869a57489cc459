import { subtract, sumOf, type ExpectedLine, type HandoffDetail } from '@tallyrun/contract';
import { getBalance } from '../books/balances.repository';
import { overageOf } from '../books/late-cash.repository';
import type { Db } from '../database/connection';
import { lastHeardFrom, takingsBefore } from './handoff-evidence.repository';
import type { StoredHandoff } from './handoffs.repository';

const READING_ORDER: ExpectedLine['source'][] = [
  'float',
  'deliveries',
  'debt_payments',
  'income',
  'expenses',
  'corrections',
];

function expectedLines(
  { handoff, cashAtStart, offered }: StoredHandoff,
  takings: ExpectedLine[],
): ExpectedLine[] {
  const lines: ExpectedLine[] = [
    {
      source: 'carried_over',
      amount: subtract(
        cashAtStart,
        sumOf(takings, (line) => line.amount),
      ),
      count: 0,
    },
    ...READING_ORDER.flatMap((source) => takings.filter((line) => line.source === source)),
    { source: 'kept', amount: subtract(offered, cashAtStart), count: 0 },
    { source: 'spent_since', amount: subtract(handoff.expected, offered), count: 0 },
  ];
  return lines.filter((line) => line.amount !== 0);
}

/** A hand-off with the evidence that both people see while the cash is counted. */
export async function handoffDetail(db: Db, stored: StoredHandoff): Promise<HandoffDetail> {
  const { handoff } = stored;
  const [{ cash, ...cashless }, cashInHand, overage, lastSyncedAt] = await Promise.all([
    takingsBefore(db, stored),
    getBalance(db, 'cash', handoff.memberId),
    overageOf(db, handoff.id),
    lastHeardFrom(db, handoff.memberId),
  ]);
  return {
    ...handoff,
    ...cashless,
    lines: expectedLines(stored, cash),
    cashInHand,
    lateCash: overage.missed,
    lastSyncedAt,
  };
}
