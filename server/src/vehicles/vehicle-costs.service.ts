import { Injectable } from '@nestjs/common';
import { COST_MONTHS, summedCosts, vehicleSpend, type VehicleCosts } from '@tallyrun/contract';
import { DateTime } from 'luxon';
import type { Caller } from '../platform/actor';
import { companyDay } from '../platform/company-day';
import { costsByMonth, kmByMonth, listGaps } from './vehicle-costs.repository';
import { VehiclesService } from './vehicles.service';

const dateOf = (day: DateTime) => day.toFormat('yyyy-MM-dd');

@Injectable()
export class VehicleCostsService {
  constructor(private readonly vehicles: VehiclesService) {}

  async get(caller: Caller, id: string): Promise<VehicleCosts> {
    const { db, today, company } = caller;
    const { id: vehicleId } = await this.vehicles.get(caller, id);
    const first = DateTime.fromISO(today.date)
      .startOf('month')
      .minus({ months: COST_MONTHS - 1 });
    const firstDays = Array.from({ length: COST_MONTHS }, (_, months) => first.plus({ months }));
    const startOf = (day: DateTime) => companyDay(dateOf(day), company.timezone).startsAt;
    const stretch = { vehicleId, since: startOf(first), monthStarts: firstDays.map(startOf) };
    const [costs, distances, gaps] = await Promise.all([
      costsByMonth(db, stretch),
      kmByMonth(db, stretch),
      listGaps(db, stretch),
    ]);

    const months = firstDays.map((day, index) => ({
      from: dateOf(day),
      to: dateOf(day.endOf('month')),
      ...vehicleSpend([...costs, ...distances].filter(({ month }) => month === index)),
    }));
    return { ...summedCosts(months), gaps };
  }
}
