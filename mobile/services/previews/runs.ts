import type { RunDetail, RunStop } from '@tallyrun/contract';
import type { OutboxItem } from '../outbox/outbox-item';
import { previewed, previewedList, type Shown } from '../outbox/preview';

interface ShownRun extends Shown<RunDetail> {
  stops: Shown<RunStop>[];
}

export function previewedRun(writes: readonly OutboxItem[], run: RunDetail): ShownRun {
  if (writes.length === 0) return run;
  const ids = new Set(run.stops.map((stop) => stop.id));
  const stops = previewedList(writes, 'order', run.stops)
    .filter((stop): stop is Shown<RunStop> => ids.has(stop.id))
    .sort((a, b) => (a.stop ?? 0) - (b.stop ?? 0));
  return { ...previewed(writes, 'run', run), stops };
}
