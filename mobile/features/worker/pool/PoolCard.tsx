import { deliveryBlock } from '@tallyrun/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { amountOf } from '@/components/orders/describe-order';
import { Facts } from '@/components/orders/Facts';
import { Button, Card, FILL, FittedFigure, Inline, Notice, Text, Touchable } from '@/components/ui';
import { SIZE, SPACE } from '@/constants/theme';
import { useWorkplace } from '@/hooks/account.hooks';
import type { Action } from '@/hooks/action.hooks';
import type { PoolOrder } from '@/hooks/pool.hooks';
import { dotted } from '@/utils/format';

interface PoolCardProps {
  order: PoolOrder;
  /** Why the worker cannot claim any order. */
  locked: string | null;
  onClaim: Action;
}

export function PoolCard({ order, locked, onClaim }: PoolCardProps) {
  const { t } = useTranslation();
  const { format, member } = useWorkplace();
  const distance = order.meters === null ? null : format.distance(order.meters);
  return (
    <Card>
      <Touchable
        disabled={order.taken}
        onPress={() => router.push(`/order/${order.id}`)}
        style={styles.summary}
      >
        <Text variant="cardTitle" color="strong" numberOfLines={3}>
          {dotted(order.address, order.items)}
        </Text>
        <Facts
          facts={[
            ['navigation', distance],
            ['credit-card', amountOf(t, format, order)],
            ['map', order.runName],
          ]}
        />
      </Touchable>
      {member.canClaim && deliveryBlock(member, order.amountToCollect) === 'cannot_handle_cash' && (
        <Notice tone="warning" message={t('pool.cashWarning')} />
      )}
      <Inline>
        <View style={FILL}>
          <Text variant="small" color="muted">
            {t('orders.youEarn')}
          </Text>
          <FittedFigure color="brand">{format.money(order.courierFee)}</FittedFigure>
        </View>
        <Button
          key={order.id}
          compact
          label={t('orders.actions.claim')}
          locked={order.taken ? t('orders.locks.already_taken') : locked}
          onPress={onClaim}
          style={styles.claim}
        />
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: SIZE.touch, gap: 6 },
  claim: { minWidth: 132, maxWidth: '66%', paddingHorizontal: SPACE.gap },
});
