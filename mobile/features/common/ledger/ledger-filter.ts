import { ENTRY_TYPES } from '@tallyrun/contract';
import dayjs from 'dayjs';
import { router, useLocalSearchParams } from 'expo-router';
import { useCompanyDate } from '@/hooks/clock.hooks';
import type { LedgerFilter } from '@/services/previews/ledger';
import { isoDate } from '@/utils/iso-date';

/** The periods on offer, as days up to today. */
export const RECENT_DAYS = [1, 7, 30, 365];
const USUAL_DAYS = 30;

export const firstOfLast = (days: number, today: string) =>
  isoDate(dayjs(today).subtract(days - 1, 'day'));

const NARROWING = ['vehicleId', 'type', 'category', 'from', 'to', 'noReceipt'];

/** Whether the link asks for only a part of someone's ledger. */
export function useIsNarrowed(): boolean {
  const asked = useLocalSearchParams();
  return NARROWING.some((name) => asked[name] !== undefined);
}

export const clearNarrowing = () =>
  router.setParams(Object.fromEntries(NARROWING.map((name) => [name, undefined])));

/** The filter lives in the link, so that any total elsewhere can open the rows behind it. */
export function useLedgerFilter(): LedgerFilter {
  const today = useCompanyDate();
  const { memberId, shiftId, vehicleId, type, category, from, to, noReceipt } =
    useLocalSearchParams<Partial<Record<keyof LedgerFilter, string>>>();
  return {
    memberId,
    shiftId,
    vehicleId,
    category,
    type: ENTRY_TYPES.find((known) => known === type),
    from: from ?? ((shiftId ?? to) ? undefined : firstOfLast(USUAL_DAYS, today)),
    to,
    noReceipt: noReceipt === 'true' || undefined,
  };
}
