import { add, effectOf, type Member } from '@tallyrun/contract';
import type { OutboxItem } from '../outbox/outbox-item';
import { changesOf, previewedList, previewedRows, type Shown } from '../outbox/preview';
import { netOf, orderMoves } from './order-moves';
import { isInView } from './orders';

/** Members with queued changes to their rights, their shift and all that they hold. */
export function previewedMembers(writes: readonly OutboxItem[], read: Member[]): Shown<Member>[] {
  if (writes.length === 0) return read;
  const rows = previewedRows(writes);
  const moves = orderMoves(writes);
  const ends = writes
    .flatMap((write) => changesOf(write, 'shift'))
    .filter(({ patch }) => patch?.endedAt);

  return previewedList(writes, 'member', read).map((member) => {
    const { cash, owed, differences } = effectOf(rows.filter((row) => row.memberId === member.id));
    const gained = (view: 'active' | 'goods') =>
      netOf(moves, (order) => order.assigneeId === member.id && isInView(order, view));
    return {
      ...member,
      ...(ends.some(({ id }) => id === member.shift?.id) && { shift: null, online: false }),
      cashInHand: add(member.cashInHand, cash),
      earningsOwed: add(member.earningsOwed, owed),
      differences: add(member.differences, differences),
      activeOrders: member.activeOrders + gained('active'),
      goodsInHand: member.goodsInHand + gained('goods'),
    };
  });
}
