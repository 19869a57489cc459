import type { WriteName } from '@tallyrun/contract';
import { isRefused, isUnsent, type OutboxItem } from './outbox-item';

const stillCounts = (item: OutboxItem) => !isRefused(item) && Boolean(item.preview?.rows?.length);

/** Writes that rest on earlier ones without naming them, as a hand-off does on the cash before it. */
const RESTS_ON: Partial<Record<WriteName, (earlier: OutboxItem) => boolean>> = {
  closeShift: stillCounts,
  startHandoff: stillCounts,
  startShift: ({ op }) => op === 'closeShift',
};

const dependsOn = ({ op, subject, needs = [] }: OutboxItem, earlier: OutboxItem) =>
  earlier.subject === subject || needs.includes(earlier.subject) || RESTS_ON[op]?.(earlier);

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
