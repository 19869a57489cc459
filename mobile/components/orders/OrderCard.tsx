import { isUnfinished, type Order } from '@tallyrun/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, FILL, Icon, Inline, PendingPill, Text, Touchable } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useWorkplace } from '@/hooks/account.hooks';
import { themedStyles } from '@/hooks/theme.hooks';
import type { Shown } from '@/services/outbox/preview';
import { dotted } from '@/utils/format';
import { amountOf, orderName, reasonOf } from './describe-order';
import { Facts } from './Facts';
import { OrderStatusPill } from './OrderStatusPill';

interface OrderCardProps {
  order: Shown<Order>;
  /** Turns the card into a checkbox. Otherwise it opens the order. */
  selection?: { checked: boolean; toggle: () => void };
  /** Buttons at its foot. */
  children?: ReactNode;
}

export function OrderCard({ order, selection, children }: OrderCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { format, isOwner } = useWorkplace();
  const { status, runName, stop } = order;
  const hasMoney = status === 'delivered' || isUnfinished(order);
  return (
    <Card style={[styles.card, selection?.checked && styles.checked]}>
      <Touchable
        role={selection ? 'checkbox' : 'button'}
        aria-checked={selection?.checked}
        onPress={selection?.toggle ?? (() => router.push(`/order/${order.id}`))}
        style={styles.body}
      >
        <Inline style={styles.firstLine}>
          {selection && (
            <Icon
              name={selection.checked ? 'check-square' : 'square'}
              color={selection.checked ? 'action' : 'outline'}
              size={22}
            />
          )}
          <Text variant="cardTitle" color="strong" numberOfLines={3} style={FILL}>
            {order.address}
          </Text>
          <OrderStatusPill order={order} />
        </Inline>
        <Inline>
          <Text color="muted" numberOfLines={2} style={FILL}>
            {dotted(
              orderName(t, order),
              order.customer?.name !== order.address && order.customer?.name,
              order.items,
            )}
          </Text>
          {order.pending && <PendingPill />}
        </Inline>
        <Facts
          facts={[
            ['credit-card', hasMoney && !order.held && amountOf(t, format, order)],
            ['alert-circle', reasonOf(t, order)],
            ['user', isOwner && order.assigneeName],
            ['map', dotted(runName, stop !== null && t('orders.stop', { stop }))],
          ]}
        />
      </Touchable>
      {children ? <View style={styles.foot}>{children}</View> : null}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { padding: 0, gap: 0 },
  checked: { borderColor: colors.action, boxShadow: `0 0 0 1px ${colors.action}` },
  body: { gap: 6, padding: SPACE.card },
  firstLine: { alignItems: 'flex-start' },
  foot: { paddingHorizontal: SPACE.card, paddingBottom: SPACE.card },
}));
