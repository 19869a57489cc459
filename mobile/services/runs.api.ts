import {
  isUnfinished,
  renumbering,
  withStopMoved,
  type RunDetail,
  type RunStop,
  type Transport,
} from '@tallyrun/contract';
import { t } from 'i18next';
import { send } from './api';
import type { Assignee } from './dispatch.api';
import { enqueue } from './outbox/enqueue';
import type { OrderBatch } from './outbox/preview';
import { refreshTopics } from './query-client';
import { read, readPages } from './reads';

/** Thousands of stops take longer than any other call. */
export const PATIENT = { timeout: 180_000 };

async function thenRefresh<Answer>(sending: Promise<Answer>): Promise<Answer> {
  const answer = await sending;
  await refreshTopics(['orders']);
  return answer;
}

export const runsApi = {
  list: () => readPages('listRuns', {}),
  one: (id: string) => read('getRun', { params: { id } }),
  route: (id: string) => read('getRunRoute', { params: { id } }),

  optimise: (id: string, transport?: Transport) =>
    thenRefresh(send('optimiseRun', { params: { id }, body: { transport } }, PATIENT)),

  split: (id: string, assigneeIds: string[]) =>
    thenRefresh(send('splitRun', { params: { id }, body: { assigneeIds } }, PATIENT)),

  assign({ id, name, stops }: RunDetail, to: Assignee) {
    const holder = { assigneeId: to?.id ?? null, assigneeName: to?.name ?? null };
    const published = { ...holder, status: to ? 'assigned' : 'open' } as const;
    const batches = new Map<string, OrderBatch>();
    for (const stop of stops) {
      const { status, assigneeId } = stop;
      if (!isUnfinished(stop) || stop.held || assigneeId === holder.assigneeId) continue;
      const standing = [status, assigneeId].join();
      const patch = status === 'draft' ? holder : published;
      const batch: OrderBatch = batches.get(standing) ?? {
        ids: [],
        was: { status, assigneeId },
        patch,
      };
      batch.ids.push(stop.id);
      batches.set(standing, batch);
    }
    return enqueue(
      'assignRun',
      { params: { id }, body: { assigneeId: holder.assigneeId } },
      {
        label: t('runs.writes.assign', { name }),
        subject: id,
        preview: { records: [{ kind: 'run', id, patch: holder }], batches: [...batches.values()] },
      },
    );
  },

  moveStop({ id, stops }: RunDetail, moved: RunStop, to: number) {
    const records = renumbering(stops, withStopMoved(stops, moved.id, to)).map((place) => ({
      kind: 'order' as const,
      id: place.id,
      patch: { stop: place.stop },
    }));
    return enqueue(
      'moveStop',
      { params: { id }, body: { orderId: moved.id, stop: to } },
      {
        label: t('runs.writes.moveStop', { address: moved.address }),
        subject: id,
        preview: { records },
      },
    );
  },
};
