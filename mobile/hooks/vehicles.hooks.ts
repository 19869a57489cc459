import { previewedList } from '@/services/outbox/preview';
import { vehiclesApi } from '@/services/vehicles.api';
import { useRead } from './read.hooks';

export function useVehicles(archived = false) {
  const { data, writes, ...read } = useRead(vehiclesApi.list(archived));
  const items = previewedList(writes, 'vehicle', data?.items ?? []).filter(
    (vehicle) => vehicle.archived === archived,
  );
  return { ...read, data: data && { items } };
}
