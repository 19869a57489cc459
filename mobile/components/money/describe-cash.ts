import { subtract } from '@tallyrun/contract';
import type { TFunction } from 'i18next';
import type { Tone } from '@/constants/theme';
import type { Format } from '@/utils/format';

/** What there is to say about a worker's cash in hand beside the amount. */
export function describeCash(
  t: TFunction,
  format: Format,
  cash: number,
  limit: number | null,
): { tone: Tone; detail?: string } {
  if (cash < 0) return { tone: 'info', detail: t('money.outOfPocket') };
  if (limit === null) return { tone: 'brand' };
  if (cash <= limit)
    return { tone: 'brand', detail: t('money.limit', { amount: format.money(limit) }) };
  const amount = format.money(subtract(cash, limit));
  return { tone: 'danger', detail: t('money.overLimit', { amount }) };
}
