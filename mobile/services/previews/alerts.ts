import type { Alert } from '@tallyrun/contract';
import type { OutboxItem } from '../outbox/outbox-item';
import { previewedList } from '../outbox/preview';

export function settledBy(writes: readonly OutboxItem[]) {
  const settled = writes.flatMap(({ preview }) => preview?.settles ?? []);
  return (kind: Alert['kind'], subjectId: string) =>
    settled.some((matter) => matter.kind === kind && matter.subjectId === subjectId);
}

/** Alerts without those that queued writes dismiss or settle. */
export function previewedAlerts(writes: readonly OutboxItem[], read: readonly Alert[]) {
  const settled = settledBy(writes);
  return previewedList(writes, 'alert', read).filter(
    (alert) => !settled(alert.kind, alert.subjectId),
  );
}
