import type { RunDetail, RunStop } from '@tallyrun/contract';
import type { OutboxItem } from '@/services/outbox/outbox-item';
import { previewed, previewedList, type Shown } from '@/services/outbox/preview';
import { runsApi } from '@/services/runs.api';
import { usePages, useRead } from './read.hooks';

export interface ShownRun extends Shown<RunDetail> {
  stops: Shown<RunStop>[];
}

function previewedRun(writes: readonly OutboxItem[], run: RunDetail): ShownRun {
  if (writes.length === 0) return run;
  const ids = new Set(run.stops.map((stop) => stop.id));
  const stops = previewedList(writes, 'order', run.stops)
    .filter((stop): stop is Shown<RunStop> => ids.has(stop.id))
    .sort((a, b) => (a.stop ?? 0) - (b.stop ?? 0));
  return { ...previewed(writes, 'run', run), stops };
}

export function useRuns() {
  const { data, writes, ...list } = usePages(runsApi.list());
  return {
    ...list,
    data: data && { items: data.items.map((run) => previewed(writes, 'run', run)) },
  };
}

export function useRun(id: string) {
  const { data, writes, ...read } = useRead(runsApi.one(id));
  return { ...read, data: data && previewedRun(writes, data) };
}

export const useRunRoute = (id: string) => useRead(runsApi.route(id)).data;

export const useRunActions = () => runsApi;
