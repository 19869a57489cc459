import { ONLINE_WINDOW_MS, type Member } from '@tallyrun/contract';
import type { TFunction } from 'i18next';
import type { Format } from '@/utils/format';

export const isPositionOld = (locatedAt: string, now: string) =>
  Date.parse(now) - Date.parse(locatedAt) >= ONLINE_WINDOW_MS;

/** How far a worker's place on the map can be trusted. */
export function whereaboutsOf(worker: Member, now: string, format: Format, t: TFunction): string {
  if (worker.status === 'former') return t('team.left');
  if (!worker.shift) return t('team.sections.offShift');
  if (worker.locationOff) return t('command.locationOff');
  if (!worker.lastLocation) return t('command.noPosition');
  return t('command.located', { ago: format.ago(worker.lastLocation.at, now) });
}
