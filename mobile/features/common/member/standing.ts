import { isOnline, type Member } from '@tallyrun/contract';
import type { TFunction } from 'i18next';
import { dotted, type Format } from '@/utils/format';

export const STANDINGS = ['onShift', 'offShift', 'suspended', 'former'] as const;

export function standingOf({ status, shift }: Member): (typeof STANDINGS)[number] {
  if (status !== 'active') return status;
  return shift ? 'onShift' : 'offShift';
}

/** Whether a worker can be reached, in a few words. It is judged now, since a read grows old. */
export function describeStanding(
  { status, shift, lastPingAt, locationOff, earningsOwed }: Member,
  { now, format, t }: { now: string; format: Format; t: TFunction },
) {
  const online = isOnline(shift !== null, lastPingAt, now);
  if (status === 'former')
    return {
      online,
      detail: dotted(
        t('team.left'),
        earningsOwed > 0 && t('earnings.toPay', { amount: format.money(earningsOwed) }),
      ),
    };
  if (online)
    return { online, detail: dotted(t('team.online'), locationOff && t('team.locationOff')) };
  return {
    online,
    detail: lastPingAt
      ? t('team.lastSeen', { ago: format.ago(lastPingAt, now) })
      : t('team.offline'),
  };
}
