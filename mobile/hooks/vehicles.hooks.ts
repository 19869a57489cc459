import { previewedCosts, previewedVehicles } from '@/services/previews/vehicles';
import { vehiclesApi } from '@/services/vehicles.api';
import { useFormat } from './account.hooks';
import { useWrite } from './author.hooks';
import { useIsQueued } from './outbox.hooks';
import { useRead } from './read.hooks';

export function useVehicles(archived = false) {
  const { data, writes, ...read } = useRead(vehiclesApi.list(archived));
  const items = previewedVehicles(writes, data?.items ?? [])
    .filter((vehicle) => (archived ? vehicle.archived && vehicle.hasHistory : !vehicle.archived))
    .sort((a, b) => a.plate.localeCompare(b.plate));
  return { ...read, data: data && { items } };
}

export function useVehicle(id: string) {
  const enabled = !useIsQueued(id, 'saveVehicle');
  const { data, writes, ...read } = useRead({ ...vehiclesApi.one(id), enabled });
  const vehicles = previewedVehicles(writes, data ? [data] : []);
  return { ...read, data: vehicles.find((vehicle) => vehicle.id === id) };
}

export function useVehicleCosts(id: string) {
  const format = useFormat();
  const enabled = !useIsQueued(id, 'saveVehicle');
  const { data, writes, ...read } = useRead({ ...vehiclesApi.costs(id), enabled });
  return { ...read, data: data && previewedCosts(writes, id, data, format) };
}

export const useSaveVehicle = () => useWrite(vehiclesApi.save);
export const useRecordUpkeep = () => useWrite(vehiclesApi.recordUpkeep);
export const useSetArchived = () => vehiclesApi.setArchived;
