import { ApiError } from '../api-error';
import { knownCompanyId } from '../company';
import { readClock } from '../server-clock';
import type { Transport } from '../transport';
import type { Carrier } from './attempt';
import { ranSteadily } from './dating';
import type { ClockReading } from './outbox-item';

const GOOD_FOR_MS = 60_000;

/** Out of reach, the clock may have been set, and the account may have moved to another company. */
export function checkInBy(transport: Transport): Carrier['checkIn'] {
  let last: { companyId: string; clock: ClockReading } | undefined;

  function isSureOf(companyId: string, now: ClockReading): boolean {
    if (last?.companyId !== companyId || knownCompanyId() !== companyId) return false;
    return ranSteadily(last.clock, now) && now.time - last.clock.time < GOOD_FOR_MS;
  }

  return async (companyId, signal) => {
    const now = readClock();
    if (isSureOf(companyId, now)) return now;
    const { company } = await transport('getMe', {}, { signal });
    if (company?.id !== companyId) throw new ApiError('no_company');
    last = { companyId, clock: readClock() };
    return last.clock;
  };
}
