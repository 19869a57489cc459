import { gives, type Page } from '../api/call';
import {
  choice,
  date,
  flag,
  id,
  instant,
  pageFields,
  requiredText,
  shape,
  text,
} from '../input/fields';
import { kilometres, positiveAmount, ratePerKm } from '../input/number-fields';
import { METHODS } from '../rules/money-lines';

export const VEHICLE_TYPES = ['scooter', 'car', 'van', 'taxi'] as const;
type VehicleType = (typeof VEHICLE_TYPES)[number];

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
  /** It has shifts or costs, so removing it archives it. */
  hasHistory: boolean;
  /** It is on an open shift. */
  taken: boolean;
  /** Who has it now. Null for workers. */
  driver: { id: string; name: string } | null;
}

export const COST_PARTS = [
  /** The expense that its kilometres booked. */
  'mileage',
  /** Expenses typed on its shifts. */
  'receipts',
  /** What the owner paid for it: service, insurance and the like. */
  'upkeep',
] as const;

export type VehicleSpend = Record<(typeof COST_PARTS)[number] | 'total' | 'km', number>;

export interface OdometerGap {
  shiftId: string;
  memberName: string;
  startedAt: string;
  km: number;
}

export const COST_MONTHS = 12;

/** The company's current month and those before it, `COST_MONTHS` in all. */
export interface VehicleCosts {
  /** Oldest first, each with its first and last date. */
  months: (VehicleSpend & { from: string; to: string })[];
  totals: VehicleSpend;
  /** Null until it has been driven. */
  fullCostPerKm: number | null;
  /** The latest 20, newest first, as they stand after corrections. */
  gaps: OdometerGap[];
}

/** Without an amount nothing is booked, so there would be no entry to keep a note or a receipt. */
export const upkeepFields = {
  id: id(),
  amount: positiveAmount().when(['receiptKey', 'note'], (kept: unknown[], amount) =>
    kept.some(Boolean) ? amount.required('required') : amount,
  ),
  method: choice(METHODS),
  note: text(),
  receiptKey: id(),
  occurredAt: instant(),
};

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
  removeVehicle: {
    summary: 'Archives a vehicle that has history, and deletes one that has none',
    method: 'DELETE',
    path: '/vehicles/:id',
    access: 'owner',
    answer: gives<Vehicle>(),
  },
  restoreVehicle: {
    summary: 'Puts an archived vehicle back in use',
    method: 'POST',
    path: '/vehicles/:id/restore',
    access: 'owner',
    answer: gives<Vehicle>(),
  },
  recordService: {
    summary:
      'Books the cost of a service and sets the next one. A limit that is left out is cleared',
    method: 'POST',
    path: '/vehicles/:id/services',
    access: 'owner',
    body: shape({
      ...upkeepFields,
      nextServiceAt: date().nullable(),
      nextServiceKm: kilometres().nullable(),
    }),
    answer: gives<Vehicle>(),
  },
  renewInsurance: {
    summary: 'Books the premium and sets the new expiry',
    method: 'POST',
    path: '/vehicles/:id/insurance',
    access: 'owner',
    body: shape({ ...upkeepFields, insuranceUntil: date().required('required') }),
    answer: gives<Vehicle>(),
  },
  getVehicleCosts: {
    summary:
      "A vehicle's kilometres and costs in each of the last 12 months, and its odometer gaps",
    method: 'GET',
    path: '/vehicles/:id/costs',
    access: 'owner',
    topics: ['company', 'shifts', 'money'],
    answer: gives<VehicleCosts>(),
  },
} as const;
