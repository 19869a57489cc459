import type { Order } from '@tallyrun/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useStopAfter } from '@/hooks/orders.hooks';
import { toast } from '@/stores/feedback.store';

/** Leaves a delivered order for the next stop, or for the tabs after the last. */
export function useMoveOn(delivered: Order) {
  const { t } = useTranslation();
  const next = useStopAfter(delivered.id);
  return () => {
    toast(t(next ? 'proof.deliveredNext' : 'proof.deliveredLast'));
    // The order's screen below turns to the next stop, which spares building it and its map anew.
    if (next) router.dismissTo(`/order/${next.id}`);
    else if (router.canDismiss()) router.dismissAll();
    else router.replace('/my-orders');
  };
}
