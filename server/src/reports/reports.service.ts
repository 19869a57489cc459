import { Injectable } from '@nestjs/common';
import {
  categoryTotals,
  withProfit,
  type PeriodTotals,
  type Report,
  type Totals,
} from '@tallyrun/contract';
import { invalid } from '../http/refusal';
import { periodTotals } from '../overview/overview.service';
import type { Caller } from '../platform/actor';
import { daysOf, periodOf, type Dates, type Period } from '../platform/company-day';
import { after, DAY, laterOf } from '../platform/durations';
import {
  countDeliveredTwoWays,
  countRefusals,
  firstActivity,
  memberNames,
  sumByCategory,
  sumKilometres,
  sumMoneyThreeWays,
  vehiclePlates,
} from './report.repository';

const YEAR = 367 * DAY;
const LONGEST_HISTORY = 30 * YEAR;
const NO_MONEY = { income: 0, expenses: 0, earnings: 0 };

const keyed = <Row>(rows: Row[], key: keyof Row) =>
  new Map<unknown, Row>(rows.map((row) => [row[key], row]));

const byProfit = (a: Totals, b: Totals) => b.profit - a.profit;

@Injectable()
export class ReportsService {
  async summary(caller: Caller, dates: Dates): Promise<Report> {
    const { db, company } = caller;
    const period = periodOf(dates, company.timezone);
    const days = daysOf(await worthListing(caller, period), company.timezone);
    const dayStarts = days.map((day) => day.startsAt);
    const [totals, money, stops, driven, members, vehicles, lines, refusals] = await Promise.all([
      periodTotals(db, period),
      sumMoneyThreeWays(db, period, dayStarts),
      countDeliveredTwoWays(db, period, dayStarts),
      sumKilometres(db, period),
      memberNames(db),
      vehiclePlates(db),
      sumByCategory(db, period),
      countRefusals(db, period),
    ]);

    const totalsBy = (way: 'day' | 'memberId') => {
      const [moneyBy, stopsBy] = [keyed(money, way), keyed(stops, way)];
      return (key: number | string): PeriodTotals => ({
        ...withProfit(moneyBy.get(key)?.sums ?? NO_MONEY),
        differences: moneyBy.get(key)?.differences ?? 0,
        delivered: stopsBy.get(key)?.delivered ?? 0,
      });
    };
    const [ofDay, ofMember] = [totalsBy('day'), totalsBy('memberId')];
    const [moneyOf, drivenBy] = [keyed(money, 'vehicleId'), keyed(driven, 'vehicleId')];

    return {
      totals,
      days: days.map(({ date }, index) => ({ date, ...ofDay(index) })),
      workers: members
        .flatMap((member) => {
          const theirs = ofMember(member.memberId);
          return Object.values(theirs).some(Boolean) ? { ...member, ...theirs } : [];
        })
        .sort(byProfit),
      vehicles: vehicles
        .filter(({ vehicleId }) => moneyOf.has(vehicleId) || drivenBy.has(vehicleId))
        .map((vehicle) => ({
          ...vehicle,
          km: drivenBy.get(vehicle.vehicleId)?.km ?? 0,
          ...withProfit(moneyOf.get(vehicle.vehicleId)?.sums ?? NO_MONEY),
        }))
        .sort(byProfit),
      categories: categoryTotals(lines),
      refusals,
    };
  }
}

/** A report of more than a year lists only the days from the company's first record until today. */
async function worthListing({ db, today }: Caller, period: Period): Promise<Period> {
  if (period.endsAt <= after(period.startsAt, YEAR)) return period;
  const startsAt = laterOf(period.startsAt, (await firstActivity(db)) ?? today.startsAt);
  const endsAt = period.endsAt < today.endsAt ? period.endsAt : today.endsAt;
  if (endsAt > after(startsAt, LONGEST_HISTORY)) throw invalid({ from: 'too_small' });
  return { startsAt, endsAt };
}
