import type { WriteName } from '@tallyrun/contract';
import { isForCompany, isRefused, isUnsent, type OutboxItem } from './outbox-item';
import { changesOf } from './preview';

const stillCounts = (item: OutboxItem) => !isRefused(item) && Boolean(item.preview?.rows?.length);

/** Writes that rest on earlier ones without naming them, as a hand-off does on the cash before it. */
const RESTS_ON: Partial<Record<WriteName, (earlier: OutboxItem) => boolean>> = {
  closeShift: stillCounts,
  startHandoff: stillCounts,
  startShift: ({ op }) => op === 'closeShift',
};

/** A write about a selection or a run has one subject, and moves many orders. */
const ordersMovedBy = (item: OutboxItem) =>
  changesOf(item, 'order').flatMap(({ id, patch }) => (patch?.status ? id : []));

function dependsOn(item: OutboxItem, earlier: OutboxItem): boolean {
  const { op, subject, needs = [] } = item;
  if (!isForCompany(earlier, item.companyId)) return false;
  const changed = new Set([earlier.subject, ...ordersMovedBy(earlier)]);
  const needed = [subject, ...needs, ...ordersMovedBy(item)];
  return needed.some((id) => changed.has(id)) || Boolean(RESTS_ON[op]?.(earlier));
}

/** Each item that cannot go, with the one that needs attention first: itself, or one it rests on. */
export function holdUps(items: readonly OutboxItem[]): Map<OutboxItem, OutboxItem> {
  const causes = new Map<OutboxItem, OutboxItem>();
  for (const item of items.filter(isUnsent)) {
    const cause = item.problem ? item : [...causes].find(([stuck]) => dependsOn(item, stuck))?.[1];
    // Reads wait for a write in doubt, so nothing may keep it from its answer.
    if (cause && !item.inDoubt) causes.set(item, cause);
  }
  return causes;
}

export function nextToSend(items: readonly OutboxItem[]): OutboxItem | undefined {
  const stuck = holdUps(items);
  return items.find((item) => isUnsent(item) && !stuck.has(item));
}
