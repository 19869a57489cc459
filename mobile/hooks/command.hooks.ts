import { isOnline, type Member } from '@tallyrun/contract';
import { useEffect } from 'react';
import { commandApi } from '@/services/command.api';
import type { Shown } from '@/services/outbox/preview';
import { previewedCentre } from '@/services/previews/overview';
import { useFormat } from './account.hooks';
import { useNow } from './clock.hooks';
import { useRead } from './read.hooks';

export function useCommandCentre() {
  const { data: saved, writes, error, refetch } = useRead(commandApi.centre());
  const presences = useRead(commandApi.presences()).data?.items;
  const format = useFormat();
  const now = useNow();

  const dayIsOver = saved !== undefined && now >= saved.day.endsAt;
  useEffect(() => {
    if (dayIsOver) void refetch();
  }, [dayIsOver, now, refetch]);
  if (!saved) return { data: undefined, error, refetch };

  const presenceById = new Map(presences?.map((presence) => [presence.id, presence]));
  function located(worker: Shown<Member>): Shown<Member> {
    const presence = presenceById.get(worker.id);
    const isNewer = (presence?.lastPingAt ?? '') > (worker.lastPingAt ?? '');
    const latest = isNewer ? { ...worker, ...presence } : worker;
    return { ...latest, online: isOnline(latest.shift !== null, latest.lastPingAt, now) };
  }

  const centre = previewedCentre(writes, saved, format);
  return { data: { ...centre, now, workers: centre.workers.map(located) }, error, refetch };
}

export type ShownCentre = NonNullable<ReturnType<typeof useCommandCentre>['data']>;
