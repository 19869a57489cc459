import { add, effectOf, type Member } from '@tallyrun/contract';
import type { OutboxItem } from '../outbox/outbox-item';
import { previewed, previewedRows, type Shown } from '../outbox/preview';

/** A member with queued changes to their rights and their money. */
export function previewedMember(writes: readonly OutboxItem[], member: Member): Shown<Member> {
  if (writes.length === 0) return member;
  const { cash, owed, differences } = effectOf(
    previewedRows(writes).filter((row) => row.memberId === member.id),
  );
  return {
    ...previewed(writes, 'member', member),
    cashInHand: add(member.cashInHand, cash),
    earningsOwed: add(member.earningsOwed, owed),
    differences: add(member.differences, differences),
  };
}
