import { calls, pinOf, type Order } from '@tallyrun/contract';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AddressField } from '@/components/map';
import { lockOf } from '@/components/orders/describe-order';
import { ActionBar, Notice, ScrollBody } from '@/components/ui';
import { OrderFormScreen } from '@/features/common/orders/OrderFormScreen';
import { useDraftForm } from '@/hooks/form.hooks';
import { useDispatch } from '@/hooks/orders.hooks';
import { toast } from '@/stores/feedback.store';
import { goBack } from '@/utils/go-back';

export function FixAddressScreen() {
  const { t } = useTranslation();
  return (
    <OrderFormScreen title={t('draft.fix')}>
      {(order) => <AddressForm order={order} />}
    </OrderFormScreen>
  );
}

function AddressForm({ order }: { order: Order }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { control, submit } = useDraftForm({
    name: `address:${order.id}`,
    schema: calls.publishOrder.body,
    defaults: { address: order.address, pin: pinOf(order) },
  });
  const pin = useWatch({ control, name: 'pin' });

  const publish = submit(async ({ address }, origin) => {
    await dispatch.publish(
      order,
      { address, lat: pin?.lat ?? null, lng: pin?.lng ?? null },
      origin,
    );
    toast(t('orders.done.publish'));
    goBack();
  });

  return (
    <>
      <ScrollBody>
        <AddressField control={control} name="address" pinName="pin" label={t('common.address')} />
        {!pin && <Notice tone="info" message={t('draft.unpinnedHint')} />}
      </ScrollBody>
      <ActionBar
        main={{
          label: t(pin ? 'draft.publishPinned' : 'draft.publishUnpinned'),
          icon: 'send',
          locked: lockOf(t, order, 'publish'),
          onPress: publish,
        }}
      />
    </>
  );
}
