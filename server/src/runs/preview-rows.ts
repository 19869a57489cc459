import { foldText, type ListedOrder, type PreviewRow, type RowMark } from '@tallyrun/contract';
import type { Placement } from './far-away';

const NOT_LOOKED_UP: Placement = { pin: null, flag: null, suggestion: null };

const identityOf = ({ reference, address, customerName }: ListedOrder) =>
  reference ? `#${reference}` : `${foldText(address)}|${foldText(customerName)}`;

function markOf({ problem, flag, lat, duplicateOf }: Omit<PreviewRow, 'mark'>): RowMark {
  if (problem) return problem.code === 'unclear_payment' ? 'check' : 'unreadable';
  if (flag === 'not_found') return 'not_found';
  if (flag && flag !== 'locating') return 'check';
  if (duplicateOf !== null) return 'duplicate';
  return lat === null ? 'unplaced' : 'found';
}

export function previewRows(
  orders: ListedOrder[],
  placements: Map<ListedOrder, Placement>,
  leftOut: Set<number>,
): PreviewRow[] {
  const firstLines = new Map<string, number>();
  return orders.map((order) => {
    const { pin, flag, suggestion } = placements.get(order) ?? NOT_LOOKED_UP;
    const placed = { ...order, ...pin, flag, suggestion };
    if (leftOut.has(order.line)) return { ...placed, duplicateOf: null, mark: 'left_out' };

    const identity = identityOf(order);
    const row = { ...placed, duplicateOf: firstLines.get(identity) ?? null };
    if (row.duplicateOf === null && !order.problem) firstLines.set(identity, order.line);
    return { ...row, mark: markOf(row) };
  });
}
