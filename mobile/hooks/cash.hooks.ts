import { add, effectOf, subtract, sumOf, type Membership, type MoneyRow } from '@tallyrun/contract';
import { cashApi } from '@/services/cash.api';
import { membersApi } from '@/services/members.api';
import { previewedRows } from '@/services/outbox/preview';
import { previewedStatement } from '@/services/outbox/preview-rows';
import { isFoundBy } from '@/services/previews/ledger';
import type { Dates } from '@/services/reports.api';
import { useWorkplace } from './account.hooks';
import { useWrite } from './author.hooks';
import { usePendingHandoffs } from './handoffs.hooks';
import { useWorkers } from './members.hooks';
import { usePages, useRead, type Loadable } from './read.hooks';

const belongsTo = (memberId: string) => (row: MoneyRow) => row.memberId === memberId;

/** Whose money a screen is about. Workers know themselves without asking, so also offline. */
export function useHolder(memberId: string): Loadable<Membership> {
  const { member } = useWorkplace();
  const isSelf = memberId === member.id;
  const read = useRead({ ...membersApi.one(memberId), enabled: !isSelf });
  return isSelf ? { ...read, data: member } : read;
}

export function useCashStatement(memberId: string) {
  const { data, writes, ...list } = usePages(cashApi.statement(memberId));
  return { ...list, data: data && previewedStatement(writes, data, 'cash', belongsTo(memberId)) };
}

export function useEarnings(memberId: string) {
  const { data, writes, ...list } = usePages(cashApi.earnings(memberId));
  const owed = data && previewedStatement(writes, data, 'owed', belongsTo(memberId));
  const queued = effectOf(previewedRows(writes).filter(belongsTo(memberId)));
  const credited = add(owed?.credited ?? 0, queued.earnings);
  return { ...list, data: owed && { ...owed, credited, paid: subtract(credited, owed.balance) } };
}

export function useDesk() {
  const { data, writes, ...list } = usePages(cashApi.desk());
  return { ...list, data: data && previewedStatement(writes, data, 'desk') };
}

export function useDifferences(dates: Dates) {
  const { format } = useWorkplace();
  const { data, writes, ...list } = usePages(cashApi.differences(dates));
  const isOfDates = (row: MoneyRow) => isFoundBy(dates, row, format);
  return { ...list, data: data && previewedStatement(writes, data, 'differences', isOfDates) };
}

/** Where the company's cash is: in the desk, and with each worker, the largest amount first. */
export function useCompanyCash() {
  const desk = useDesk();
  const workers = useWorkers();
  const handoffs = usePendingHandoffs();
  return {
    error: desk.error ?? workers.error ?? handoffs.error,
    refetch: () => Promise.all([desk.refetch(), workers.refetch(), handoffs.refetch()]),
    data: desk.data &&
      workers.data &&
      handoffs.data && {
        desk: desk.data.balance,
        held: sumOf(workers.data.items, (worker) => worker.cashInHand),
        toCount: handoffs.data,
        items: [...workers.data.items].sort((a, b) => b.cashInHand - a.cashInHand),
      },
  };
}

export const useTransfer = () => useWrite(cashApi.transfer);
