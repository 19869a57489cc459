import type { Debtor } from '@tallyrun/contract';
import type { TFunction } from 'i18next';
import type { Tone } from '@/constants/theme';
import type { Format } from '@/utils/format';

const OVERDUE_DAYS = 30;
const AGEING_DAYS = 7;

/** How long a customer has been in debt, or null when they are not. */
export function ageOf(t: TFunction, format: Format, { balance, owingSince }: Debtor) {
  if (balance <= 0 || owingSince === null) return null;
  const days = -format.daysUntil(owingSince);
  return {
    label: days > 0 ? t('units.days', { count: days }) : t('debts.fromToday'),
    tone: toneAfter(days),
  };
}

function toneAfter(days: number): Tone {
  if (days >= OVERDUE_DAYS) return 'danger';
  return days >= AGEING_DAYS ? 'warning' : 'neutral';
}

/** A customer without a name is called by their address, which need not be said twice. */
export const addressOf = ({ name, address }: Debtor) => (address === name ? '' : address);
