import { add, effectOf, type Totals } from '@tallyrun/contract';
import { useEffect } from 'react';
import { previewedRows } from '@/services/outbox/preview';
import { previewedDay } from '@/services/previews/overview';
import { todayApi } from '@/services/today.api';
import { useFormat } from './account.hooks';
import { useCompanyDate } from './clock.hooks';
import { useRead, type Loadable } from './read.hooks';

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

  const { date, totals } = previewedDay(writes, { ...saved.day, totals: saved }, format);
  const data = {
    ...totals,
    date,
    dailyGoal: saved.dailyGoal,
    cashInHand: add(saved.cashInHand, effectOf(previewedRows(writes)).cash),
  };
  return { data, error, refetch };
}
