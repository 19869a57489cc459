import { Injectable } from '@nestjs/common';
import {
  LIMITS,
  withProfit,
  type Answer,
  type CommandCentre,
  type PeriodTotals,
  type Today,
} from '@tallyrun/contract';
import { listAlerts } from '../alerts/alerts.repository';
import { getBalance } from '../books/balances.repository';
import { sumPeriod } from '../books/journal.repository';
import { getCompany } from '../companies/companies.repository';
import type { Db } from '../database/connection';
import { listMemberCards } from '../members/member-cards.repository';
import { listPresences } from '../members/presence.repository';
import { countOrders, listOrders } from '../orders/order-lists.repository';
import { countDelivered } from '../orders/timeline.repository';
import type { Caller } from '../platform/actor';
import type { Period } from '../platform/company-day';
import { findOpenShift } from '../shifts/shifts.repository';

/** The company's totals for a period, or one member's. Every screen that shows them comes here. */
export async function periodTotals(
  db: Db,
  period: Period,
  memberId?: string,
): Promise<PeriodTotals> {
  const [sums, delivered] = await Promise.all([
    sumPeriod(db, period, memberId),
    countDelivered(db, period, memberId),
  ]);
  return { ...withProfit(sums), delivered };
}

/** The two home screens. */
@Injectable()
export class OverviewService {
  async today({ db, company, member, today: day }: Caller): Promise<Today> {
    const [totals, { dailyGoal }, cashInHand, earningsOwed, counts, shift, next] =
      await Promise.all([
        periodTotals(db, day, member.id),
        getCompany(db, company.id, member.role),
        getBalance(db, 'cash', member.id),
        getBalance(db, 'owed', member.id),
        countOrders(db, member.id),
        findOpenShift(db, member.id),
        listOrders(db, { status: 'active', assigneeId: member.id, sort: 'stop', limit: 1 }),
      ]);
    return {
      ...totals,
      day,
      dailyGoal,
      cashInHand,
      earningsOwed,
      goodsInHand: counts.goods,
      activeOrders: counts.active,
      shift: shift ?? null,
      activeOrder: next.items[0] ?? null,
    };
  }

  async commandCentre({ db, now, today: day }: Caller): Promise<CommandCentre> {
    const [totals, counts, newest, workers, alerts] = await Promise.all([
      periodTotals(db, day),
      countOrders(db, undefined),
      listOrders(db, { limit: 1 }),
      listMemberCards(db, now, { role: 'worker' }),
      listAlerts(db, null, { limit: LIMITS.largestPage }),
    ]);
    return {
      day,
      totals,
      openPool: counts.open,
      hasOrders: newest.items.length > 0,
      workers,
      alerts: alerts.items,
    };
  }

  async presences({ db }: Caller): Promise<Answer<'listPresences'>> {
    return { items: await listPresences(db) };
  }
}
