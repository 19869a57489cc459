import { previewedRun, previewedRuns } from '@/services/previews/runs';
import { runsApi } from '@/services/runs.api';
import { usePages, useRead } from './read.hooks';

export function useRuns() {
  const { data, writes, ...list } = usePages(runsApi.list());
  return { ...list, data: data && { items: previewedRuns(writes, data.items) } };
}

export function useRun(id: string) {
  const { data, writes, ...read } = useRead(runsApi.one(id));
  return { ...read, data: data && previewedRun(writes, data) };
}

export const useRunRoute = (id: string) => useRead(runsApi.route(id)).data;

export const useRunActions = () => runsApi;
