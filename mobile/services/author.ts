import type { Membership, Shift } from '@tallyrun/contract';
import type { Format } from '@/utils/format';
import { serverNow } from './server-clock';

/** Who is making a write, and what it takes to describe it. */
export interface Author {
  member: Membership;
  /** Their open shift, queued or not. The owner has none. */
  shift: Shift | null;
  format: Format;
}

/** What every piece of field work carries: for its body, its place in the queue, and its preview. */
export function fieldWorkOf({ member, shift }: Author) {
  const occurredAt = serverNow();
  return {
    body: { occurredAt, shiftId: shift?.id },
    needs: shift ? [shift.id] : [],
    row: {
      occurredAt,
      shiftId: shift?.id ?? null,
      memberId: member.id,
      memberName: member.name,
      atDesk: member.role === 'owner',
    },
  };
}
