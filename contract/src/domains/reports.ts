import { gives, type Download } from '../api/call';
import { date, flag, shape } from '../input/fields';
import type { Totals } from '../rules/money-lines';
import type { ReasonCode } from '../rules/order-path';
import type { CategoryTotal } from './ledger';
import type { PeriodTotals } from './overview';

export interface Report {
  totals: PeriodTotals;
  days: (PeriodTotals & { date: string })[];
  /** Everyone with money or deliveries in the period, the owner included. */
  workers: (PeriodTotals & { memberId: string; name: string })[];
  /** What was taken and spent in each vehicle's shifts, and spent on it by the owner. */
  vehicles: (Totals & { vehicleId: string; plate: string; km: number })[];
  categories: CategoryTotal[];
  refusals: { reasonCode: ReasonCode; count: number }[];
}

const dates = {
  from: date().required('required'),
  to: date()
    .required('required')
    .test('order', 'below_start', (to: string | undefined, { parent }) => {
      const { from } = parent as { from?: string };
      return !from || !to || from <= to;
    }),
};

const spreadsheet = {
  method: 'GET',
  access: 'owner',
  /** `decimalComma` also separates by semicolons, as Excel expects where numbers are written so. */
  query: shape({ ...dates, decimalComma: flag() }),
  answer: gives<Download>(),
} as const;

export const reportCalls = {
  getReport: {
    summary:
      'Totals for the dates, both included, and the same by day, worker, vehicle and category',
    method: 'GET',
    path: '/reports/summary',
    access: 'owner',
    query: shape(dates),
    topics: ['money', 'orders', 'shifts'],
    answer: gives<Report>(),
  },
  exportOrders: {
    ...spreadsheet,
    summary: 'The orders made or delivered on the dates',
    path: '/reports/orders.csv',
  },
  exportLedger: {
    ...spreadsheet,
    summary: 'The ledger entries of the dates',
    path: '/reports/ledger.csv',
  },
  exportHandoffs: {
    ...spreadsheet,
    summary: 'The hand-offs counted on the dates, with corrections and write-offs',
    path: '/reports/handoffs.csv',
  },
  exportDebts: {
    ...spreadsheet,
    summary: "Each customer's balance before and after the dates, and what moved it",
    path: '/reports/debts.csv',
  },
} as const;
