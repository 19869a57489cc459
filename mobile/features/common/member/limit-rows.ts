import type { Member } from '@tallyrun/contract';
import type { TFunction } from 'i18next';
import type { RowProps } from '@/components/ui';
import type { Format } from '@/utils/format';

export const limitRows = (
  { maxActiveOrders, cashLimit }: Member,
  format: Format,
  t: TFunction,
): RowProps[] => [
  { icon: 'layers', title: t('card.orderLimit'), value: format.number(maxActiveOrders) },
  {
    icon: 'shield',
    title: t('card.cashLimit'),
    value: cashLimit === null ? t('card.noLimit') : format.money(cashLimit),
  },
];
