import { useInfiniteQuery, useQueries, useQuery } from '@tanstack/react-query';
import { cashApi } from '@/services/cash.api';
import { debtsApi } from '@/services/debts.api';
import { ledgerApi } from '@/services/ledger.api';
import { ordersApi } from '@/services/orders.api';
import { UNSEEN } from '@/services/query-client';
import { shiftsApi } from '@/services/shifts.api';
import { todayApi } from '@/services/today.api';
import { vehiclesApi } from '@/services/vehicles.api';
import { useWorkplace } from './account.hooks';
import { useOpenShift } from './author.hooks';
import { useIsQueued } from './outbox.hooks';

/** Cash is counted where the two meet, signal or not, so both keep what waits for it. */
export function useHandoffsKeptOffline(): void {
  const { data: ids = [] } = useQuery({
    ...cashApi.pendingHandoffs(),
    meta: UNSEEN.meta,
    select: ({ value }) => value.items.map(({ id }) => id),
  });
  useQueries({ queries: ids.map((id) => ({ ...cashApi.handoff(id), ...UNSEEN })) });
}

/** All that a worker needs when the signal goes. Read here, it is always current and always saved. */
export function useKeptOffline(): void {
  const { member } = useWorkplace();
  const shiftId = useOpenShift()?.id ?? '';
  const shiftIsOnServer = !useIsQueued(shiftId, 'startShift') && shiftId !== '';

  useQuery({ ...todayApi.today(), ...UNSEEN });
  useQuery({ ...ordersApi.inHand(), ...UNSEEN });
  useQuery({ ...ordersApi.held(), ...UNSEEN });
  useQuery({ ...debtsApi.wholeList(), ...UNSEEN });
  useQuery({ ...vehiclesApi.list(false), ...UNSEEN });
  useQuery({ ...shiftsApi.one(shiftId), ...UNSEEN, enabled: shiftIsOnServer });
  useInfiniteQuery({ ...shiftsApi.list({}), ...UNSEEN });
  useInfiniteQuery({ ...ledgerApi.list({}), ...UNSEEN });
  useInfiniteQuery({ ...cashApi.statement(member.id), ...UNSEEN });
  useInfiniteQuery({ ...cashApi.earnings(member.id), ...UNSEEN });
}
