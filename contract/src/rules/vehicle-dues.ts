import type { AlertContent } from '../domains/alerts';
import type { Vehicle } from '../domains/vehicles';
import { subtract } from './amounts';

export const VEHICLE_NOTICE_DAYS = 14;
export const SERVICE_NOTICE_KM = 500;

const DAY_MS = 86_400_000;

export const DUE_KINDS = ['insurance_due', 'service_due'] as const;
export type VehicleDue = Extract<AlertContent, { kind: (typeof DUE_KINDS)[number] }>;

type Schedule = Pick<
  Vehicle,
  'archived' | 'odometer' | 'insuranceUntil' | 'nextServiceAt' | 'nextServiceKm'
>;

/** What is near or overdue on the company's date. A service names only the limits that are near. */
export function vehicleDues(vehicle: Schedule, today: string): VehicleDue[] {
  if (vehicle.archived) return [];
  const ifNear = (date: string | null) =>
    date && Date.parse(date) - Date.parse(today) <= VEHICLE_NOTICE_DAYS * DAY_MS ? date : null;
  const { nextServiceKm, odometer } = vehicle;
  const kmToGo = nextServiceKm === null ? Infinity : subtract(nextServiceKm, odometer);
  const kmLeft = kmToGo <= SERVICE_NOTICE_KM ? kmToGo : null;
  const [insurance, service] = [ifNear(vehicle.insuranceUntil), ifNear(vehicle.nextServiceAt)];

  const dues: VehicleDue[] = [];
  if (insurance) dues.push({ kind: 'insurance_due', values: { date: insurance } });
  if (service || kmLeft !== null)
    dues.push({ kind: 'service_due', values: { date: service, kmLeft } });
  return dues;
}
