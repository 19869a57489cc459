import type { Order } from '@tallyrun/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useStopAfter } from '@/hooks/orders.hooks';
import { toast } from '@/stores/feedback.store';

/** Closes the screens of a delivered order, and opens the next stop if there is one. */
export function useMoveOn(delivered: Order) {
  const { t } = useTranslation();
  const next = useStopAfter(delivered.id);
  return () => {
    toast(t(next ? 'proof.deliveredNext' : 'proof.deliveredLast'));
    if (router.canDismiss()) router.dismissAll();
    else router.replace('/my-orders');
    if (next) router.push(`/order/${next.id}`);
  };
}
