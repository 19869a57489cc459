import { add, effectOf, type Member } from '@tallyrun/contract';
import { membersApi } from '@/services/members.api';
import type { OutboxItem } from '@/services/outbox/outbox-item';
import { previewed, previewedRows, type Shown } from '@/services/outbox/preview';
import { useRead } from './read.hooks';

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

export function useWorkers() {
  const { data, writes, ...read } = useRead(membersApi.workers());
  return {
    ...read,
    data: data && { items: data.items.map((worker) => previewedMember(writes, worker)) },
  };
}

export function useMember(id: string) {
  const { data, writes, ...read } = useRead(membersApi.one(id));
  return { ...read, data: data && previewedMember(writes, data) };
}
