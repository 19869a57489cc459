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
  countRefusals,
  firstActivity,
  groupByDay,
  groupByMember,
  memberNames,
  sumByCategory,
  sumByVehicle,
  type Groups,
} from './report.repository';

const YEAR = 367 * DAY;
const LONGEST_HISTORY = 30 * YEAR;
const NO_MONEY = { income: 0, expenses: 0, earnings: 0, differences: 0 };

const totalsOf = <Key>({ money, delivered }: Groups<Key>, key: Key): PeriodTotals => ({
  ...withProfit(money.get(key) ?? NO_MONEY),
  delivered: delivered.get(key) ?? 0,
});

const byProfit = (a: Totals, b: Totals) => b.profit - a.profit;

@Injectable()
export class ReportsService {
  async summary(caller: Caller, dates: Dates): Promise<Report> {
    const { db, company } = caller;
    const period = periodOf(dates, company.timezone);
    const days = daysOf(await worthListing(caller, period), company.timezone);
    const [totals, byDay, byMember, members, vehicles, lines, refusals] = await Promise.all([
      periodTotals(db, period),
      groupByDay(
        db,
        period,
        days.map((day) => day.startsAt),
      ),
      groupByMember(db, period),
      memberNames(db),
      sumByVehicle(db, period),
      sumByCategory(db, period),
      countRefusals(db, period),
    ]);
    return {
      totals,
      days: days.map(({ date }, index) => ({ date, ...totalsOf(byDay, index) })),
      workers: members
        .flatMap((member) => {
          const theirs = totalsOf(byMember, member.memberId);
          return Object.values(theirs).some(Boolean) ? { ...member, ...theirs } : [];
        })
        .sort(byProfit),
      vehicles: vehicles.map(withProfit).sort(byProfit),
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
