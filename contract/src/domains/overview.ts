import { gives } from '../api/call';
import type { Totals } from '../rules/money-lines';
import type { Alert } from './alerts';
import type { Member } from './members';
import type { Order } from './orders';
import type { Shift } from './shifts';

/** A calendar day in the company's timezone. It holds `startsAt` and stops short of `endsAt`. */
export interface CompanyDay {
  date: string;
  startsAt: string;
  endsAt: string;
}

export interface PeriodTotals extends Totals {
  delivered: number;
  /** Hand-off differences. They stand apart from profit. */
  differences: number;
}

export interface Today extends PeriodTotals {
  day: CompanyDay;
  dailyGoal: number;
  cashInHand: number;
  earningsOwed: number;
  goodsInHand: number;
  activeOrders: number;
  shift: Shift | null;
  activeOrder: Order | null;
}

export interface CommandCentre {
  day: CompanyDay;
  totals: PeriodTotals;
  openPool: number;
  /** False until the company's first order is made. */
  hasOrders: boolean;
  workers: Member[];
  alerts: Alert[];
}

/** What is known of where a worker on shift is. */
export type Presence = Pick<Member, 'id' | 'lastPingAt' | 'lastLocation' | 'locationOff'>;

export const overviewCalls = {
  getToday: {
    summary: "The caller's own day",
    method: 'GET',
    path: '/today',
    access: 'member',
    topics: ['company', 'shifts', 'orders', 'money'],
    answer: gives<Today>(),
  },
  getCommandCentre: {
    summary: "The company's day: totals, workers and uncleared alerts",
    method: 'GET',
    path: '/command',
    access: 'owner',
    topics: ['company', 'members', 'shifts', 'orders', 'pool', 'money', 'alerts'],
    answer: gives<CommandCentre>(),
  },
  listPresences: {
    summary: 'Where the workers on shift are: light enough to read again as they move',
    method: 'GET',
    path: '/command/positions',
    access: 'owner',
    topics: ['positions', 'shifts'],
    answer: gives<{ items: Presence[] }>(),
  },
} as const;
