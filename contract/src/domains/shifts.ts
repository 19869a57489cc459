import { gives, type Page } from '../api/call';
import {
  choice,
  fieldWorkFields,
  id,
  instant,
  pageFields,
  requiredText,
  shape,
} from '../input/fields';
import { kilometres } from '../input/number-fields';
import type { Totals } from '../rules/money-lines';
import type { Correction } from './books';
import type { CategoryTotal } from './ledger';
import { VEHICLE_TYPES } from './vehicles';

export const TRANSPORTS = ['foot', ...VEHICLE_TYPES] as const;
export type Transport = (typeof TRANSPORTS)[number];

export const SHIFT_STATUSES = ['open', 'closed'] as const;

/** Past these, the owner is alerted and the worker is asked whether the reading is right. */
export const LONG_SHIFT_HOURS = 16;
export const LONG_SHIFT_KM = 500;

export interface ShiftSummary extends Totals {
  hours: number;
  km: number;
  deliveries: number;
  refusals: number;
  categories: CategoryTotal[];
}

export interface Shift {
  id: string;
  companyId: string;
  memberId: string;
  memberName: string;
  status: (typeof SHIFT_STATUSES)[number];
  transport: Transport;
  vehicleId: string | null;
  vehiclePlate: string | null;
  /** The vehicle's rate when the shift began. */
  costPerKm: number | null;
  odoStart: number | null;
  odoEnd: number | null;
  /** The start reading minus the vehicle's last one. */
  odometerGap: number;
  startedAt: string;
  endedAt: string | null;
  /** Null when a newer shift of the same worker closed it. */
  closedBy: string | null;
  correction: Correction<{ odoStart: number; odoEnd: number }> | null;
}

export interface ShiftWithSummary extends Shift {
  summary: ShiftSummary;
}

const topics = ['shifts', 'money', 'orders'] as const;

export const shiftCalls = {
  listShifts: {
    summary: "Shifts, newest first: everyone's for the owner, their own for a worker",
    method: 'GET',
    path: '/shifts',
    access: 'member',
    query: shape({
      ...pageFields,
      memberId: id(),
      vehicleId: id(),
      status: choice(SHIFT_STATUSES),
    }),
    topics,
    answer: gives<Page<ShiftWithSummary>>(),
  },
  getShift: {
    summary: 'A shift with its summary',
    method: 'GET',
    path: '/shifts/:id',
    access: 'member',
    topics,
    answer: gives<ShiftWithSummary>(),
  },
  startShift: {
    summary: 'Starts a shift; any transport but `foot` needs a vehicle of that type',
    method: 'POST',
    path: '/shifts',
    access: 'worker',
    body: shape({
      id: id(),
      transport: choice(TRANSPORTS).required('required'),
      vehicleId: id().nullable(),
      odoStart: kilometres().nullable(),
      occurredAt: instant(),
    }),
    answer: gives<Shift>(),
  },
  closeShift: {
    summary: 'Closes a shift and books its mileage. Only the owner may leave the reading out',
    method: 'POST',
    path: '/shifts/:id/close',
    access: 'member',
    body: shape({ ...fieldWorkFields, odoEnd: kilometres().nullable() }),
    answer: gives<ShiftWithSummary>(),
  },
  correctShift: {
    summary: "Corrects a closed shift's readings, its mileage expense and the vehicle's mileage",
    method: 'POST',
    path: '/shifts/:id/corrections',
    access: 'owner',
    body: shape({
      odoStart: kilometres(),
      odoEnd: kilometres().required('required'),
      reason: requiredText(),
    }),
    answer: gives<ShiftWithSummary>(),
  },
} as const;
