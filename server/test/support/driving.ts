export const startDriving = (worker, vehicle, details = {}) =>
  worker.post('/shifts', { transport: vehicle.type, vehicleId: vehicle.id, ...details });

/** A whole shift in a vehicle, ended with that reading. */
export async function driveTo(worker, vehicle, odoEnd, details = {}) {
  const shift = await startDriving(worker, vehicle, details);
  return worker.post(`/shifts/${shift.id}/close`, { odoEnd });
}
