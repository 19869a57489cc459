import { add, effectOf, totalsAfter, type Totals } from '@tallyrun/contract';
import { useEffect } from 'react';
import { previewedRows } from '@/services/outbox/preview';
import { todayApi } from '@/services/today.api';
import { useFormat } from './account.hooks';
import { useCompanyDate } from './clock.hooks';
import { useRead, type Loadable } from './read.hooks';

const FRESH_DAY: Totals = { income: 0, expenses: 0, earnings: 0, profit: 0 };

export interface WorkerDay extends Totals {
  date: string;
  dailyGoal: number;
  cashInHand: number;
}

/** The worker's money on the company's day, queued work included. It turns over at midnight, online or not. */
export function useToday(): Loadable<WorkerDay> {
  const format = useFormat();
  const clockDate = useCompanyDate();
  const { data: saved, writes, error, refetch } = useRead(todayApi.today());
  const outdated = saved !== undefined && saved.day.date < clockDate;
  useEffect(() => {
    if (outdated) void refetch();
  }, [outdated, refetch]);
  if (!saved) return { data: undefined, error, refetch };

  const date = outdated ? clockDate : saved.day.date;
  const queued = previewedRows(writes);
  // Work that a wrong clock put in the future counts as now, here as on the server.
  const queuedToday = queued.filter((row) => format.dateOf(row.occurredAt) >= date);
  const data = {
    ...totalsAfter<Totals>(outdated ? FRESH_DAY : saved, queuedToday),
    date,
    dailyGoal: saved.dailyGoal,
    cashInHand: add(saved.cashInHand, effectOf(queued).cash),
  };
  return { data, error, refetch };
}
