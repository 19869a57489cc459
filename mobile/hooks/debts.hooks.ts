import { add, effectOf } from '@tallyrun/contract';
import { debtsApi } from '@/services/debts.api';
import { previewed, previewedRows } from '@/services/outbox/preview';
import { previewedStatement } from '@/services/outbox/preview-rows';
import { useWrite } from './author.hooks';
import { usePages } from './read.hooks';

export function useDebts() {
  const { data, writes, ...list } = usePages(debtsApi.list());
  const queued = previewedRows(writes);
  const items = data?.items.map((debtor) => {
    const theirs = queued.filter((row) => row.customerId === debtor.id);
    return {
      ...debtor,
      balance: add(debtor.balance, effectOf(theirs).debt),
      pending: theirs.some((row) => row.pending),
    };
  });
  return { ...list, data: data && items && { ...data, items } };
}

export function useDebt(customerId: string) {
  const { data, writes, ...list } = usePages(debtsApi.history(customerId));
  const statement =
    data && previewedStatement(writes, data, 'debt', (row) => row.customerId === customerId);
  return {
    ...list,
    data: statement && {
      ...statement,
      customer: previewed(writes, 'customer', statement.customer),
    },
  };
}

export const useRecordPayment = () => useWrite(debtsApi.recordPayment);
