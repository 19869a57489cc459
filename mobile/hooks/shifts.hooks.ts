import { previewedShifts } from '@/services/previews/shifts';
import { shiftsApi, type ShiftFilter } from '@/services/shifts.api';
import { matches } from '@/utils/matches';
import { useOpenShift, useWrite } from './author.hooks';
import { useNow } from './clock.hooks';
import { useIsQueued } from './outbox.hooks';
import { usePages, useRead } from './read.hooks';

export function useShifts(filter: ShiftFilter = {}) {
  const { data, writes, ...list } = usePages(shiftsApi.list(filter));
  const items = previewedShifts(writes, data?.items ?? [], useNow())
    .filter((shift) => matches(shift, filter))
    .sort((a, b) => Date.parse(b.startedAt) - Date.parse(a.startedAt));
  return { ...list, data: data && { items } };
}

/** Without an id it reads nothing, as between shifts. */
export function useShift(id = '') {
  const enabled = !useIsQueued(id, 'startShift') && id !== '';
  const { data, writes, ...read } = useRead({ ...shiftsApi.one(id), enabled });
  const openShift = useOpenShift();
  const known = data ?? openShift;
  const shifts = previewedShifts(writes, known ? [known] : [], useNow());
  return { ...read, data: shifts.find((shift) => shift.id === id) };
}

export const useStartShift = () => useWrite(shiftsApi.start);
export const useEndShift = () => useWrite(shiftsApi.end);
