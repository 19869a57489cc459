import { isUnfinished, type RunDetail, type RunStop, sumOf } from '@tallyrun/contract';
import type { OutboxItem } from '../outbox/outbox-item';
import { previewed, previewedList, type Shown } from '../outbox/preview';

interface ShownRun extends Shown<RunDetail> {
  stops: Shown<RunStop>[];
}

/** The server's sums, for stops that it has not seen like this yet. */
function progressOf(stops: readonly RunStop[]) {
  const counted = stops.filter(({ status }) => status !== 'cancelled');
  const count = (fits: (stop: RunStop) => boolean) => counted.filter(fits).length;
  const money = counted.map((stop) => stop.correction ?? stop);
  return {
    stopCount: counted.length,
    delivered: count(({ status }) => status === 'delivered'),
    unfinished: count(isUnfinished),
    flagged: count(({ status, flag }) => status === 'draft' && flag !== 'locating'),
    locating: count(({ flag }) => flag === 'locating'),
    amountDue: sumOf(money, (stop) => stop.amountToCollect),
    amountCollected: sumOf(money, (stop) => stop.collectedAmount ?? 0),
  };
}

export function previewedRun(writes: readonly OutboxItem[], run: RunDetail): ShownRun {
  if (writes.length === 0) return run;
  const ids = new Set(run.stops.map((stop) => stop.id));
  const stops = previewedList(writes, 'order', run.stops)
    .filter((stop): stop is Shown<RunStop> => ids.has(stop.id))
    .sort((a, b) => (a.stop ?? 0) - (b.stop ?? 0));
  return { ...previewed(writes, 'run', run), ...progressOf(stops), stops };
}
