import { totalsAfter } from '@tallyrun/contract';
import { ledgerApi } from '@/services/ledger.api';
import { previewedRows } from '@/services/outbox/preview';
import {
  isFoundBy,
  previewedEntries,
  withFeesFolded,
  type LedgerFilter,
} from '@/services/previews/ledger';
import { useFormat, useWorkplace } from './account.hooks';
import { useWrite } from './author.hooks';
import { useIsQueued } from './outbox.hooks';
import { useOnline, usePages, useRead } from './read.hooks';

export function useLedger(filter: LedgerFilter = {}) {
  const { company, format } = useWorkplace();
  const online = useOnline();
  const asked = usePages(ledgerApi.list(filter));
  const saved = usePages({ ...ledgerApi.list({}), enabled: false });
  // With no signal, a filter that was never read is applied to the saved ledger.
  const { data, writes, ...list } = online || asked.data ? asked : saved;
  const entries = previewedEntries(writes, data?.items ?? [], company.id);
  const items = withFeesFolded(entries.filter((entry) => isFoundBy(filter, entry, format)));
  const isKnown = data && (asked.data !== undefined || items.length > 0 || !list.loadMore);
  return { ...list, data: isKnown ? { items } : undefined };
}

export function useLedgerTotals(filter: LedgerFilter) {
  const format = useFormat();
  const { data, writes } = useRead(ledgerApi.totals(filter));
  const queued = previewedRows(writes).filter((row) => isFoundBy(filter, row, format));
  return data && totalsAfter(data, queued);
}

export function useEntry(id: string) {
  const { company } = useWorkplace();
  const enabled = !useIsQueued(id, 'addEntry', 'recordService', 'renewInsurance');
  const { data, writes, ...read } = useRead({ ...ledgerApi.one(id), enabled });
  const entries = previewedEntries(writes, data ? [data] : [], company.id);
  return { ...read, data: entries.find((entry) => entry.id === id) };
}

export const useAddEntry = () => useWrite(ledgerApi.add);
export const useEditEntry = () => useWrite(ledgerApi.edit);
export const useDeleteEntry = () => useWrite(ledgerApi.delete);
