import { vehicleDues, type Vehicle, type VehicleDue } from '@tallyrun/contract';
import type { TFunction } from 'i18next';
import type { UpkeepKind } from '@/services/vehicles.api';
import { dotted, type Format } from '@/utils/format';

interface DescribedDue {
  kind: UpkeepKind;
  /** Such as "Due in 9 days" or "120 km overdue". */
  when: string;
  tone: 'warning' | 'danger';
}

function inDays(t: TFunction, days: number): string {
  if (days === 0) return t('vehicles.dueToday');
  const span = t('units.days', { count: Math.abs(days) });
  return t(days < 0 ? 'vehicles.overdue' : 'vehicles.dueIn', { span });
}

function describeDue(t: TFunction, format: Format, due: VehicleDue): DescribedDue {
  const days = due.values.date === null ? null : format.daysUntil(due.values.date);
  const km = due.kind === 'service_due' ? due.values.kmLeft : null;
  return {
    kind: due.kind === 'service_due' ? 'service' : 'insurance',
    when: dotted(
      days !== null && inDays(t, days),
      km !== null &&
        t(km < 0 ? 'vehicles.overdue' : 'vehicles.kmLeft', { span: format.km(Math.abs(km)) }),
    ),
    tone: Math.min(days ?? 0, km ?? 0) < 0 ? 'danger' : 'warning',
  };
}

export const describeDues = (t: TFunction, format: Format, vehicle: Vehicle) =>
  vehicleDues(vehicle, format.today()).map((due) => describeDue(t, format, due));
