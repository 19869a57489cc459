import type { Shift } from '@tallyrun/contract';
import type { TFunction } from 'i18next';
import type { Format } from '@/utils/format';

export function timeSpanOf(t: TFunction, format: Format, { startedAt, endedAt }: Shift): string {
  const from = format.time(startedAt);
  if (endedAt === null) return t('shifts.since', { time: from });
  const sameDay = format.dateOf(endedAt) === format.dateOf(startedAt);
  return `${from} – ${sameDay ? '' : `${format.shortDate(endedAt)}, `}${format.time(endedAt)}`;
}

export function readingsOf(
  t: TFunction,
  format: Format,
  { odoStart, odoEnd }: Pick<Shift, 'odoStart' | 'odoEnd'>,
): string | null {
  if (odoStart === null) return null;
  return odoEnd === null
    ? t('shifts.startedWith', { km: format.km(odoStart) })
    : `${format.number(odoStart)} – ${format.km(odoEnd)}`;
}
