import type { RunStop } from '@tallyrun/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { OrderStatusPill, STATUS_TONES } from '@/components/orders/OrderStatusPill';
import { IconButton, Inline, PendingPill, Row, Text } from '@/components/ui';
import { useFormat } from '@/hooks/account.hooks';
import type { Shown } from '@/services/outbox/preview';
import { dotted } from '@/utils/format';
import { NumberBadge } from './NumberBadge';

interface StopRowProps {
  stop: Shown<RunStop>;
  /** It is with someone other than the run's worker. */
  elsewhere: boolean;
  onMove?: () => void;
}

export function StopRow({ stop, elsewhere, onMove }: StopRowProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { address, customerName } = stop;
  const { amountToCollect } = stop.correction ?? stop;
  return (
    <Row
      picture={
        <NumberBadge
          number={stop.stop}
          tone={stop.flag && stop.flag !== 'locating' ? 'warning' : STATUS_TONES[stop.status]}
        />
      }
      title={address}
      detail={dotted(customerName !== address && customerName, elsewhere && stop.assigneeName)}
      chevron={false}
      onPress={() => router.push(`/order/${stop.id}`)}
      control={
        onMove && (
          <IconButton
            icon="move"
            label={t('runs.moveStop', { stop: stop.stop })}
            onPress={onMove}
          />
        )
      }
    >
      <Inline style={styles.state}>
        {stop.pending ? <PendingPill /> : <OrderStatusPill order={stop} />}
        <Text variant="tag" color={amountToCollect > 0 ? 'strong' : 'muted'} figures>
          {amountToCollect > 0 ? format.money(amountToCollect) : t('orders.prepaid')}
        </Text>
      </Inline>
    </Row>
  );
}

const styles = StyleSheet.create({ state: { flexWrap: 'wrap' } });
