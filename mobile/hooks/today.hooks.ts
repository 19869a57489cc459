import { add, effectOf, totalsAfter, type Totals } from '@tallyrun/contract';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { cashApi } from '@/services/cash.api';
import { debtsApi } from '@/services/debts.api';
import { previewedRows } from '@/services/outbox/preview';
import { todayApi } from '@/services/today.api';
import { useFormat, useWorkplace } from './account.hooks';
import { useNow } from './clock.hooks';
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
  const clockDate = format.dateOf(useNow());
  const { data: saved, writes, error, refetch } = useRead(todayApi.today());
  const outdated = saved !== undefined && saved.day.date < clockDate;
  useEffect(() => {
    if (outdated) void refetch();
  }, [outdated, refetch]);
  if (!saved) return { data: undefined, error, refetch };

  const date = outdated ? clockDate : saved.day.date;
  const queued = previewedRows(writes);
  const queuedToday = queued.filter((row) => format.dateOf(row.occurredAt) === date);
  const data = {
    ...totalsAfter<Totals>(outdated ? FRESH_DAY : saved, queuedToday),
    date,
    dailyGoal: saved.dailyGoal,
    cashInHand: add(saved.cashInHand, effectOf(queued).cash),
  };
  return { data, error, refetch };
}

/** Keeps the worker's cash desk and debts saved on the phone, for when the signal goes. It draws nothing. */
export function useMoneyKeptOffline(): void {
  const { member, isOwner } = useWorkplace();
  const unseen = { enabled: !isOwner, notifyOnChangeProps: [] };
  useInfiniteQuery({ ...cashApi.statement(member.id), ...unseen });
  useInfiniteQuery({ ...cashApi.earnings(member.id), ...unseen });
  useQuery({ ...cashApi.pendingHandoffs(), ...unseen });
  useQuery({ ...debtsApi.wholeList(), ...unseen });
}
