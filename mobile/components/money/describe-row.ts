import type { EntryType, LineKind, Method, MoneyRow } from '@tallyrun/contract';
import type { TFunction } from 'i18next';
import type { IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import type * as en from '@/locales/en';

type KnownCategory = keyof typeof en.money.categories;

const CATEGORY_ICONS: Record<KnownCategory, IconName> = {
  delivery: 'package',
  debt_payment: 'user-check',
  fee: 'award',
  mileage: 'navigation',
  fuel: 'droplet',
  parking: 'map-pin',
  toll: 'flag',
  repair: 'tool',
  service: 'settings',
  insurance: 'shield',
  meal: 'coffee',
  supplies: 'shopping-bag',
  fare: 'users',
  tip: 'heart',
  sale: 'tag',
  bonus: 'gift',
  share: 'pie-chart',
  other: 'more-horizontal',
};

export const KIND_ICONS: Record<Exclude<LineKind, EntryType | 'difference'>, IconName> = {
  float: 'arrow-down-left',
  payout: 'arrow-up-right',
  deposit: 'plus-circle',
  withdrawal: 'minus-circle',
  charge: 'file-text',
  adjustment: 'sliders',
  handoff: 'briefcase',
  late_cash: 'clock',
  write_off: 'slash',
};

export const ENTRY_TONES = {
  income: 'success',
  expense: 'warning',
  earning: 'brand',
} satisfies Record<EntryType, Tone>;

const isKnown = (category: string): category is KnownCategory =>
  Object.hasOwn(CATEGORY_ICONS, category);

/** A category that a program made up shows as it was written. */
export const categoryName = (t: TFunction, category: string) =>
  isKnown(category) ? t(`money.categories.${category}`) : category;

export const categoryIcon = (category: string) =>
  CATEGORY_ICONS[isKnown(category) ? category : 'other'];

/** A method as it reads in the middle of a line. */
export const methodWord = (t: TFunction, method: Method) =>
  t(`money.methods.${method}`).toLowerCase();

/** What any row of the books is called, and how it looks. */
export function describeRow(
  t: TFunction,
  row: MoneyRow,
): { title: string; icon: IconName; tone: Tone } {
  const { kind, amount, reversesId } = row;
  if (kind === 'income' || kind === 'expense' || kind === 'earning') {
    const category = row.category ?? 'other';
    return {
      title: categoryName(t, category),
      icon: categoryIcon(category),
      tone: ENTRY_TONES[kind],
    };
  }
  if (kind === 'difference') {
    const short = reversesId ? amount > 0 : amount < 0;
    return {
      title: t(short ? 'money.shortage' : 'money.overage'),
      icon: short ? 'trending-down' : 'trending-up',
      tone: short ? 'danger' : 'info',
    };
  }
  return {
    title: t(`money.kinds.${kind}`),
    icon: KIND_ICONS[kind],
    tone: kind === 'write_off' ? 'danger' : 'info',
  };
}
