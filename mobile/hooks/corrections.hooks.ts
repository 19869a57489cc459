import type { MoneyRow } from '@tallyrun/contract';
import { correctionsApi } from '@/services/corrections.api';
import { previewedRows, type Shown } from '@/services/outbox/preview';
import { useRead, type Loadable } from './read.hooks';

export interface ShownEvent {
  /** Oldest first, with edits and corrections. */
  rows: Shown<MoneyRow>[];
  /** The newest row that is no reversal. It says what the event is. */
  latest: Shown<MoneyRow>;
  /** It was deleted, or corrected to nothing. */
  takenBack: boolean;
}

export function useMoneyEvent(id: string): Loadable<ShownEvent> {
  const { data, writes, error, refetch } = useRead(correctionsApi.event(id));
  const queued = previewedRows(writes).filter((row) => row.eventId === id);
  const rows: Shown<MoneyRow>[] = [...(data?.rows ?? []), ...queued.reverse()];
  const latest = rows.filter((row) => row.reversesId === null).at(-1);
  const [first] = rows;
  // A queued edit of an event that was never read is only the end of its story.
  if (!latest || first?.cause !== 'original') return { data: undefined, error, refetch };
  return {
    data: { rows, latest, takenBack: rows.at(-1) !== latest },
    error: first.pending ? null : error,
    refetch,
  };
}

export const useCorrectables = () => correctionsApi;
