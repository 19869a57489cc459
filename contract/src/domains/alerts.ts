import { gives, type Done, type Page } from '../api/call';
import { LIMITS } from '../api/limits';
import { ids, pageFields, shape } from '../input/fields';

/** Each kind of alert, with the values that its wording needs. */
export interface AlertValues {
  // For the owner.
  member_joined: object;
  cash_limit: { cashInHand: number; cashLimit: number };
  handoff_pending: { expected: number };
  held_delivery: { orderNumber: number; collectedAmount: number };
  long_shift: { startedAt: string };
  shift_clash: object;
  vehicle_clash: object;
  odometer_gap: { km: number };
  odometer_dispute: { closedWith: number | null; reported: number };
  insurance_due: { date: string };
  service_due: { date: string | null; kmLeft: number | null };
  document_expiring: { documentKind: string; date: string };
  // For a worker.
  orders_assigned: { count: number; orderNumber: number };
  orders_taken_back: { count: number; orderNumber: number };
  orders_cancelled: { count: number; orderNumber: number };
  rights_changed: { canClaim: boolean; canHandleCash: boolean; suspended: boolean };
  handoff_confirmed: { counted: number; difference: number };
}

export type AlertKind = keyof AlertValues;

/** Alerts that last as long as their cause. The rest tell of an event, and can be dismissed. */
export const STANDING_ALERTS: readonly AlertKind[] = [
  'cash_limit',
  'handoff_pending',
  'held_delivery',
  'long_shift',
  'insurance_due',
  'service_due',
  'document_expiring',
];

export type AlertContent = { [K in AlertKind]: { kind: K; values: AlertValues[K] } }[AlertKind];

export type Alert = AlertContent & {
  id: string;
  /** The record that it is about: a member, order, shift, hand-off, vehicle or document. */
  subjectId: string;
  memberId: string | null;
  memberName: string | null;
  vehicleId: string | null;
  vehiclePlate: string | null;
  orderId: string | null;
  read: boolean;
  createdAt: string;
};

// An alert may clear while a write about it is queued, so an id that is gone is no fault.
const someAlerts = shape({ ids: ids(LIMITS.largestPage).required('required') });

export const alertCalls = {
  listAlerts: {
    summary: "The caller's uncleared alerts, newest first",
    method: 'GET',
    path: '/alerts',
    access: 'member',
    query: shape(pageFields),
    topics: ['alerts', 'orders'],
    answer: gives<Page<Alert> & { unread: number }>(),
  },
  markAlertsRead: {
    summary: 'Marks alerts as read',
    method: 'POST',
    path: '/alerts/read',
    access: 'member',
    body: someAlerts,
    answer: gives<Done>(),
  },
  dismissAlerts: {
    summary: 'Clears those of these alerts that tell of an event',
    method: 'POST',
    path: '/alerts/dismiss',
    access: 'member',
    body: someAlerts,
    answer: gives<Done>(),
  },
} as const;
