import type { TimelineAction, TimelineRow, WriteName } from '@tallyrun/contract';
import type { OutboxItem } from '../outbox/outbox-item';
import { changesOf } from '../outbox/preview';

const ACTIONS: Partial<Record<WriteName, TimelineAction>> = {
  createOrder: 'create',
  editOrder: 'edit',
  publishOrder: 'publish',
  assignOrder: 'assign',
  assignOrders: 'assign',
  cancelOrder: 'cancel',
  cancelOrders: 'cancel',
  releaseOrder: 'release',
  pickUpOrder: 'pickup',
  deliverOrder: 'deliver',
  refuseOrder: 'refuse',
  returnOrder: 'return',
  redeliverOrder: 'redeliver',
  acceptHeldDelivery: 'accept',
  dismissHeldDelivery: 'dismiss',
};

/** The rows that queued writes will add to each order's timeline. Their ids are below 0. */
export function queuedSteps(writes: readonly OutboxItem[]): Map<string, TimelineRow[]> {
  const steps = new Map<string, TimelineRow[]>();
  for (const write of writes) {
    const action = ACTIONS[write.op];
    if (!action) continue;
    for (const { id, record, patch = {} } of changesOf(write, 'order')) {
      const step: TimelineRow = {
        id: -write.queuedAt,
        action,
        status: patch.status ?? record?.status ?? null,
        actorName: null,
        workerName: patch.assigneeName ?? null,
        reasonCode: patch.reasonCode ?? null,
        note: patch.reasonNote ?? null,
        lat: null,
        lng: null,
        occurredAt: write.madeAt,
      };
      steps.set(id, [...(steps.get(id) ?? []), step]);
    }
  }
  return steps;
}
