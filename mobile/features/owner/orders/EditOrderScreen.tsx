import type { Order } from '@tallyrun/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { lockOf } from '@/components/orders/describe-order';
import { ActionBar } from '@/components/ui';
import { OrderFormScreen } from '@/features/common/orders/OrderFormScreen';
import { useFormat } from '@/hooks/account.hooks';
import { useDraftForm } from '@/hooks/form.hooks';
import { useDispatch } from '@/hooks/orders.hooks';
import { toast } from '@/stores/feedback.store';
import { goBack } from '@/utils/go-back';
import { bodyOf, changesTo, ORDER_FORM, valuesOf } from './order-form';
import { OrderFields } from './OrderFields';

export function EditOrderScreen() {
  const { t } = useTranslation();
  return (
    <OrderFormScreen title={t('orderEditor.edit')}>
      {(order) => <EditOrderForm order={order} />}
    </OrderFormScreen>
  );
}

function EditOrderForm({ order }: { order: Order }) {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useDispatch();
  const [asOpened] = useState(order);
  const { control, submit } = useDraftForm({
    name: `order:${order.id}`,
    schema: ORDER_FORM,
    defaults: valuesOf(asOpened, format),
  });

  const save = submit(async (checked, origin) => {
    const changes = changesTo(asOpened, bodyOf(checked, origin.values));
    if (Object.keys(changes).length > 0) await dispatch.edit(order, changes, origin);
    toast(t('common.saved'));
    goBack();
  });

  return (
    <>
      <OrderFields control={control} />
      <ActionBar
        main={{
          label: t('orderEditor.saveChanges'),
          icon: 'check-circle',
          locked: lockOf(t, order, 'edit'),
          onPress: save,
        }}
      />
    </>
  );
}
