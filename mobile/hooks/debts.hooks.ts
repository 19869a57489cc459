import { type Debtor, mentions, type MoneyRow } from '@tallyrun/contract';
import { keepPreviousData } from '@tanstack/react-query';
import { debtsApi } from '@/services/debts.api';
import { ordersApi } from '@/services/orders.api';
import type { Shown } from '@/services/outbox/preview';
import { previewedStatement } from '@/services/outbox/preview-rows';
import { debtTotalsAfter, previewedDebtors, unlistedCustomers } from '@/services/previews/debts';
import { useWorkplace } from './account.hooks';
import { useOpenShift, useWrite } from './author.hooks';
import { useSettled } from './clock.hooks';
import { useOnline, usePages, useRead, type LoadableList } from './read.hooks';

const NO_HISTORY = { balance: 0, items: [], nextCursor: null };

/** Every customer whose balance the phone knows, settled ones too, with queued work counted. */
function useKnownCustomers() {
  const { isOwner } = useWorkplace();
  const paged = usePages({ ...debtsApi.list(), enabled: isOwner });
  const whole = useRead({ ...debtsApi.wholeList(), enabled: !isOwner });
  const inHand = useRead({ ...ordersApi.inHand(), enabled: !isOwner }).data;
  const { data, writes, ...list } = isOwner ? paged : whole;
  if (!data) return { ...list, data };

  const unlisted = data.nextCursor
    ? []
    : unlistedCustomers(data.items, inHand?.items ?? [], writes);
  const items = previewedDebtors(writes, [...data.items, ...unlisted]);
  return { ...list, data: { items, totals: debtTotalsAfter(data.totals, items) } };
}

export function useDebts() {
  const { data, ...list } = useKnownCustomers();
  const items = data?.items
    .filter(({ balance, pending }) => balance !== 0 || pending)
    .sort((a, b) => b.balance - a.balance);
  return { ...list, data: data && items && { ...data, items } };
}

/** The owner's search of all customers. Offline it looks through those that the phone has. */
export function useCustomerSearch(typed: string): LoadableList<{ items: Shown<Debtor>[] }> {
  const online = useOnline();
  const words = useSettled(typed);
  const known = useKnownCustomers();
  const { data, writes, ...list } = usePages({
    ...debtsApi.search(words),
    enabled: online,
    placeholderData: keepPreviousData,
  });
  const holdsWords = ({ name, phone, address }: Debtor) =>
    mentions(`${name} ${phone ?? ''} ${address}`, words);
  if (!online)
    return { ...known, data: known.data && { items: known.data.items.filter(holdsWords) } };

  const found = new Set(data?.items.map(({ id }) => id));
  const items = previewedDebtors(writes, data?.items ?? []).filter(
    (customer) => found.has(customer.id) || holdsWords(customer),
  );
  return { ...list, data: data && { items } };
}

interface CustomerAccount {
  customer: Shown<Debtor>;
  items: Shown<MoneyRow>[];
  /** False while the phone has the balance but only its own recent part of the history. */
  hasHistory: boolean;
}

export function useDebt(customerId: string): LoadableList<CustomerAccount> {
  const online = useOnline();
  const known = useKnownCustomers().data;
  const { data, writes, ...list } = usePages(debtsApi.history(customerId));
  const customers = data ? previewedDebtors(writes, [data.customer]) : known?.items;
  const customer = customers?.find(({ id }) => id === customerId);
  if (!customer || (!data && online && !customer.pending)) return { ...list, data: undefined };

  const isTheirs = (row: MoneyRow) => row.customerId === customerId;
  const { items } = previewedStatement(writes, data ?? NO_HISTORY, 'debt', isTheirs);
  return {
    ...list,
    error: data ? list.error : null,
    data: { customer, items, hasHistory: data !== undefined },
  };
}

/** Why the user cannot take a payment now, or null when they can. */
export function usePaymentBlock() {
  const { member, isOwner } = useWorkplace();
  const shift = useOpenShift();
  if (isOwner) return null;
  if (member.status !== 'active') return 'suspended';
  if (!member.canHandleCash) return 'cannot_handle_cash';
  return shift === null ? 'no_shift' : null;
}

export const useRecordPayment = () => useWrite(debtsApi.recordPayment);
export const useAdjustDebt = () => useWrite(debtsApi.adjust);
export const useAddCustomer = () => useWrite(debtsApi.addCustomer);
export const useUpdateCustomer = () => debtsApi.updateCustomer;
