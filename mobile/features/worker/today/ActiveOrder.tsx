import type { Order } from '@tallyrun/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { OrderCard } from '@/components/orders/OrderCard';
import { Button, Inline, SectionTitle } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useDeliveryBlock } from '@/hooks/order-rights.hooks';
import type { Shown } from '@/services/outbox/preview';
import { dotted } from '@/utils/format';
import { navigateTo } from '@/utils/reach';

/** The next stop. `more` is how many active orders come after it. */
export function ActiveOrder({ order, more }: { order: Shown<Order>; more: number }) {
  const { t } = useTranslation();
  const block = useDeliveryBlock(order);
  return (
    <>
      <SectionTitle>
        {dotted(t('today.activeOrder'), more > 0 && t('today.moreOrders', { more }))}
      </SectionTitle>
      <OrderCard order={order}>
        <Inline>
          <Button
            compact
            kind="secondary"
            icon="navigation"
            label={t('order.navigate')}
            onPress={() => navigateTo(order)}
            style={styles.button}
          />
          <Button
            compact
            icon="check-circle"
            label={t('orders.actions.deliver')}
            locked={block && t(`orders.locks.${block}`)}
            onPress={() => router.push(`/order/${order.id}/proof`)}
            style={styles.button}
          />
        </Inline>
      </OrderCard>
    </>
  );
}

const styles = StyleSheet.create({
  // Each starts from the width of its label, so that a lock's reason keeps to one line.
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACE.tight },
});
