import { allows, type Order } from '@tallyrun/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { sentTo } from '@/components/orders/describe-order';
import { WorkerPicker } from '@/components/orders/WorkerPicker';
import { ActionBar, Button, FILL, Inline, Text } from '@/components/ui';
import { READABLE, SPACE } from '@/constants/theme';
import { confirmCancelling } from '@/features/common/orders/order-action';
import { useDispatch } from '@/hooks/orders.hooks';
import { themedStyles } from '@/hooks/theme.hooks';
import type { Assignee } from '@/services/dispatch.api';
import { toast } from '@/stores/feedback.store';
import { dotted } from '@/utils/format';

interface BulkActionsProps {
  orders: Order[];
  /** How many orders the list has loaded. */
  listed: number;
  onSelectListed: () => void;
  onActed: () => void;
}

/** Assigns, pools or cancels those of the selected orders that allow it. */
export function BulkActions({ orders, listed, onSelectListed, onActed }: BulkActionsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const [picking, setPicking] = useState(false);
  const assignable = orders.filter((order) => allows(order, 'assign'));
  const cancellable = orders.filter((order) => allows(order, 'cancel'));

  function finish(outcome: string, changed: Order[]) {
    const count = orders.length - changed.length;
    toast(dotted(outcome, count > 0 && t('orderList.skipped', { count })));
    onActed();
  }

  async function assign(to: Assignee) {
    await dispatch.assignMany(assignable, to);
    finish(sentTo(t, to, assignable.length), assignable);
  }

  async function cancel() {
    if (!(await confirmCancelling(cancellable))) return;
    await dispatch.cancelMany(cancellable);
    finish(t('orders.done.cancel', { count: cancellable.length }), cancellable);
  }

  return (
    <>
      <View style={styles.strip}>
        <Inline style={styles.count}>
          <Text aria-live="polite" variant="label" style={FILL}>
            {t('orderList.selected', { count: orders.length })}
          </Text>
          {listed > 1 && (
            <Button
              compact
              kind="link"
              label={t('orderList.selectListed', { listed })}
              onPress={onSelectListed}
            />
          )}
        </Inline>
      </View>
      <ActionBar
        main={{
          label: t('orders.actions.assign'),
          icon: 'user-plus',
          locked:
            assignable.length === 0 &&
            t(orders.length === 0 ? 'orderList.selectFirst' : 'orderList.allFinished'),
          onPress: () => setPicking(true),
        }}
        other={
          cancellable.length > 0 && {
            label: t('orderList.cancel'),
            kind: 'danger',
            onPress: cancel,
          }
        }
      />
      {picking && (
        <WorkerPicker
          load={{
            count: assignable.length,
            collectsCash: assignable.some((order) => order.amountToCollect > 0),
          }}
          onPick={assign}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: { backgroundColor: colors.brandTint },
  count: { ...READABLE, minHeight: 48, paddingHorizontal: SPACE.gutter },
}));
