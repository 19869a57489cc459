import { StackActions } from '@react-navigation/native';
import type { Order } from '@tallyrun/contract';
import { router, useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useStopAfter } from '@/hooks/orders.hooks';
import { toast } from '@/stores/feedback.store';

/** Leaves a delivered order for the next stop, or for the tabs after the last. */
export function useMoveOn(delivered: Order) {
  const { t } = useTranslation();
  const stack = useNavigation();
  const next = useStopAfter(delivered.id);
  return () => {
    toast(t(next ? 'proof.deliveredNext' : 'proof.deliveredLast'));
    // The order's screen below turns to the next stop, which spares building it and its map anew.
    // Not by a link, which the router follows only after a render of its own.
    if (next) stack.dispatch(StackActions.popTo('order/[id]/index', { id: next.id }));
    else if (router.canDismiss()) router.dismissAll();
    else router.replace('/my-orders');
  };
}
