import { add, effectOf, type HandoffDetail } from '@tallyrun/contract';
import { cashApi, type CountableHandoff } from '@/services/cash.api';
import { previewed, previewedList, previewedRows, type Shown } from '@/services/outbox/preview';
import { useWrite } from './author.hooks';
import { useOnline, usePages, useRead, type Loadable } from './read.hooks';

export type HandoffEvidence = Pick<
  HandoffDetail,
  'lines' | 'cardTotal' | 'transferTotal' | 'lastSyncedAt'
>;

/** `evidence` is null while this phone has only the hand-off itself. */
export type OpenedHandoff = Shown<CountableHandoff> & { evidence: HandoffEvidence | null };

export function useHandoffs(memberId: string | undefined) {
  const { data, writes, ...list } = usePages(cashApi.handoffs(memberId));
  const items =
    data &&
    previewedList(writes, 'handoff', data.items).filter(
      (handoff) => handoff.status !== 'cancelled' && (!memberId || handoff.memberId === memberId),
    );
  return { ...list, data: items && { items } };
}

/** What waits to be counted: everyone's for the owner, and their own for a worker. */
export function usePendingHandoffs() {
  const { data, writes, ...read } = useRead(cashApi.pendingHandoffs());
  const handoffs = data && previewedList(writes, 'handoff', data.items);
  return { ...read, data: handoffs?.filter((handoff) => handoff.status === 'pending') };
}

export const usePendingHandoffOf = (memberId: string) =>
  usePendingHandoffs().data?.find((handoff) => handoff.memberId === memberId);

export function useHandoff(id: string): Loadable<OpenedHandoff> {
  const online = useOnline();
  const { data: detail, writes, ...read } = useRead(cashApi.handoff(id));
  const listed = useRead({ ...cashApi.pendingHandoffs(), enabled: false });
  if (detail) {
    const queued = effectOf(
      previewedRows(writes).filter((row) => row.memberId === detail.memberId),
    );
    const cashInHand = add(detail.cashInHand, queued.cash);
    return {
      ...read,
      data: { ...previewed(writes, 'handoff', detail), cashInHand, evidence: detail },
    };
  }
  const known = previewedList(listed.writes, 'handoff', listed.data?.items ?? []).find(
    (handoff) => handoff.id === id,
  );
  if (!known || (online && !known.pending)) return { ...read, data: undefined };
  return {
    ...read,
    error: null,
    data: { ...known, cashInHand: known.expected, lateCash: 0, evidence: null },
  };
}

export const useStartHandoff = () => useWrite(cashApi.startHandoff);
export const useConfirmHandoff = () => useWrite(cashApi.confirmHandoff);
export const useCancelHandoff = () => useWrite(cashApi.cancelHandoff);
