import { claimBlock, deliveryBlock, type Order } from '@tallyrun/contract';
import { useWorkplace } from './account.hooks';
import { useOpenShift } from './author.hooks';
import { useOrdersInHand } from './orders.hooks';
import { useOnline } from './read.hooks';

/** Why the worker cannot claim now, or null when they can. */
export function useClaimBlock() {
  const { member } = useWorkplace();
  const online = useOnline();
  const onShift = useOpenShift() !== null;
  const activeOrders = useOrdersInHand().data?.active.length ?? 0;
  if (member.status !== 'active') return 'suspended';
  return claimBlock(member, { onShift, activeOrders }) ?? (online ? null : 'offline');
}

/** Why the worker cannot deliver this order now, or null when they can. */
export function useDeliveryBlock(order: Order) {
  const { member } = useWorkplace();
  const shift = useOpenShift();
  if (order.held) return 'delivery_held';
  return deliveryBlock(member, order.amountToCollect) ?? (shift === null ? 'no_shift' : null);
}
