import { add, effectOf, isOnline, totalsAfter, type Member } from '@tallyrun/contract';
import { useEffect } from 'react';
import { commandApi } from '@/services/command.api';
import { previewedList, previewedRows, type Shown } from '@/services/outbox/preview';
import { previewedMember } from '@/services/previews/members';
import { useNow } from './clock.hooks';
import { useRead } from './read.hooks';

export function useCommandCentre() {
  const { data: centre, writes, error, refetch } = useRead(commandApi.centre());
  const presences = useRead(commandApi.presences()).data?.items;
  const now = useNow();

  const dayIsOver = centre !== undefined && now >= centre.day.endsAt;
  useEffect(() => {
    if (dayIsOver) void refetch();
  }, [dayIsOver, now, refetch]);
  if (!centre) return { data: undefined, error, refetch };

  const presenceById = new Map(presences?.map((presence) => [presence.id, presence]));
  function located(worker: Shown<Member>): Shown<Member> {
    const presence = presenceById.get(worker.id);
    const isNewer = (presence?.lastPingAt ?? '') > (worker.lastPingAt ?? '');
    const latest = isNewer ? { ...worker, ...presence } : worker;
    return { ...latest, online: isOnline(latest.shift !== null, latest.lastPingAt, now) };
  }

  const queued = previewedRows(writes).filter((row) => row.occurredAt >= centre.day.startsAt);
  const data = {
    ...centre,
    now,
    totals: {
      ...totalsAfter(centre.totals, queued),
      differences: add(centre.totals.differences, effectOf(queued).differences),
    },
    workers: centre.workers.map((worker) => located(previewedMember(writes, worker))),
    alerts: previewedList(writes, 'alert', centre.alerts),
  };
  return { data, error, refetch };
}

export type ShownCentre = NonNullable<ReturnType<typeof useCommandCentre>['data']>;
