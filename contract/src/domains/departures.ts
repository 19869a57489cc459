import { gives, type Done } from '../api/call';
import { requiredText, shape } from '../input/fields';
import type { Member } from './members';

type Holdings = Pick<Member, 'cashInHand' | 'goodsInHand' | 'activeOrders' | 'shift'>;

/** What a worker must give back or finish before they can leave. */
export function leftInHand({ cashInHand, goodsInHand, activeOrders, shift }: Holdings) {
  const held = {
    cash: cashInHand > 0,
    goods: goodsInHand > 0,
    orders: activeOrders > 0,
    shift: shift !== null,
  };
  return (['cash', 'goods', 'orders', 'shift'] as const).filter((what) => held[what]);
}

export const departureCalls = {
  leaveCompany: {
    summary: 'Leaves the company, with nothing left in hand',
    method: 'DELETE',
    path: '/me/membership',
    access: 'worker',
    answer: gives<Done>(),
  },
  removeMember: {
    summary: 'Removes a worker: their orders go to the pool, and their cash is written off',
    method: 'DELETE',
    path: '/members/:id',
    access: 'owner',
    answer: gives<Member>(),
  },
  deleteAccount: {
    summary: 'Deletes the account. Its money rows stay, under "Former member"',
    method: 'DELETE',
    path: '/me',
    access: 'account',
    answer: gives<Done>(),
  },
  closeCompany: {
    summary:
      "Deletes the company with all its data, and the owner's account. `name` must be its name",
    method: 'POST',
    path: '/company/close',
    access: 'owner',
    body: shape({ name: requiredText() }),
    answer: gives<Done>(),
  },
} as const;
