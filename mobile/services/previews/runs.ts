import {
  add,
  isUnfinished,
  type Run,
  type RunDetail,
  type RunStop,
  sumOf,
} from '@tallyrun/contract';
import type { OutboxItem } from '../outbox/outbox-item';
import { previewed, previewedList, type Shown } from '../outbox/preview';
import { netOf, orderMoves, type Measure } from './order-moves';

interface ShownRun extends Shown<RunDetail> {
  stops: Shown<RunStop>[];
}

/** What a stop adds to each of the server's sums. */
const PROGRESS = {
  stopCount: () => 1,
  delivered: ({ status }) => status === 'delivered',
  unfinished: isUnfinished,
  flagged: ({ status, flag }) => status === 'draft' && flag !== 'locating',
  locating: ({ flag }) => flag === 'locating',
  amountDue: (stop) => (stop.correction ?? stop).amountToCollect ?? 0,
  amountCollected: (stop) => (stop.correction ?? stop).collectedAmount ?? 0,
} satisfies Partial<Record<keyof Run, Measure>>;
type Figure = keyof typeof PROGRESS;

const progressBy = (total: (measure: Measure, figure: Figure) => number): Partial<Run> =>
  Object.fromEntries(
    (Object.keys(PROGRESS) as Figure[]).map((figure) => [
      figure,
      total(
        (stop) => stop.status !== 'cancelled' && !stop.copyId && PROGRESS[figure](stop),
        figure,
      ),
    ]),
  );

export function previewedRuns(writes: readonly OutboxItem[], runs: readonly Run[]): Shown<Run>[] {
  const moves = orderMoves(writes);
  return runs.map((read) => {
    const run = previewed(writes, 'run', read);
    const own = moves.filter(({ after }) => after.runId === run.id);
    if (own.length === 0) return run;
    return { ...run, ...progressBy((measure, figure) => add(run[figure], netOf(own, measure))) };
  });
}

export function previewedRun(writes: readonly OutboxItem[], run: RunDetail): ShownRun {
  if (writes.length === 0) return run;
  const stops = previewedList(writes, 'order', run.stops)
    // A stop that is delivered again appears once, as its latest try.
    .flatMap((stop): Shown<RunStop>[] => {
      if ('copyId' in stop && stop.copyId) return [];
      if (!('companyId' in stop)) return [stop];
      return stop.runId === run.id ? [{ ...stop, customerName: stop.customer?.name ?? '' }] : [];
    })
    .sort((a, b) => (a.stop ?? 0) - (b.stop ?? 0));
  const progress = progressBy((measure) => sumOf(stops, (stop) => Number(measure(stop))));
  return { ...previewed(writes, 'run', run), ...progress, stops };
}
