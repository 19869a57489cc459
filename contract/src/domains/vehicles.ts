import { gives, type Page } from '../api/call';
import { choice, date, flag, pageFields, requiredText, shape, text } from '../input/fields';
import { kilometres, ratePerKm } from '../input/number-fields';

export const VEHICLE_TYPES = ['scooter', 'car', 'van', 'taxi'] as const;
export type VehicleType = (typeof VEHICLE_TYPES)[number];

export interface Vehicle {
  id: string;
  companyId: string;
  type: VehicleType;
  plate: string;
  /** What the owner entered, plus the kilometres of every shift since. */
  mileage: number;
  /** The last known reading. It is ahead of `mileage` by what was driven between shifts. */
  odometer: number;
  costPerKm: number;
  garage: string;
  insuranceUntil: string | null;
  nextServiceAt: string | null;
  nextServiceKm: number | null;
  archived: boolean;
  /** It is on an open shift. */
  taken: boolean;
  /** Who has it now. Null for workers. */
  driver: { id: string; name: string } | null;
}

const topics = ['vehicles', 'shifts'] as const;

export const vehicleCalls = {
  listVehicles: {
    summary: 'Vehicles by plate; archived ones only when asked for',
    method: 'GET',
    path: '/vehicles',
    access: 'member',
    query: shape({ ...pageFields, archived: flag() }),
    topics,
    answer: gives<Page<Vehicle>>(),
  },
  getVehicle: {
    summary: 'One vehicle',
    method: 'GET',
    path: '/vehicles/:id',
    access: 'owner',
    topics,
    answer: gives<Vehicle>(),
  },
  saveVehicle: {
    summary: 'Creates or changes a vehicle. A field that is left out keeps its value',
    method: 'PUT',
    path: '/vehicles/:id',
    access: 'owner',
    body: shape({
      type: choice(VEHICLE_TYPES).required('required'),
      plate: requiredText(40),
      mileage: kilometres(),
      costPerKm: ratePerKm().required('required'),
      garage: text(),
      insuranceUntil: date().nullable(),
      nextServiceAt: date().nullable(),
      nextServiceKm: kilometres().nullable(),
    }),
    answer: gives<Vehicle>(),
  },
} as const;
