import { calls, type OrderDetail } from '@tallyrun/contract';
import { useDeferredValue } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountField, MethodField, TextField } from '@/components/form';
import { PhotoField } from '@/components/form/PhotoField';
import { BlockNotice } from '@/components/orders/BlockNotice';
import { lockOf } from '@/components/orders/describe-order';
import { ActionBar, FILL, IconButton, Inline, ScrollBody } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { OrderFormScreen } from '@/features/common/orders/OrderFormScreen';
import { useWorkplace } from '@/hooks/account.hooks';
import { useDraftForm } from '@/hooks/form.hooks';
import type { PhotoRef } from '@/hooks/media.hooks';
import { useDeliveryBlock } from '@/hooks/order-rights.hooks';
import { useDeliver } from '@/hooks/orders.hooks';
import { amountKept } from './amount-kept';
import { BalanceLine } from './BalanceLine';
import { useMoveOn } from './next-stop';
import { SignatureField } from './SignatureField';

export function ProofScreen() {
  const { t } = useTranslation();
  return (
    <OrderFormScreen title={t('proof.title')}>
      {(order) => <ProofForm order={order} />}
    </OrderFormScreen>
  );
}

function ProofForm(latest: { order: OrderDetail }) {
  // The form closes as the order turns delivered, and must not be drawn that way first.
  const order = useDeferredValue(latest.order);
  const { t } = useTranslation();
  const { format, member } = useWorkplace();
  const { amountToCollect, customer } = order;
  const block = useDeliveryBlock(order);
  const deliver = useDeliver();
  const moveOn = useMoveOn(order);
  const { control, setValue, submit } = useDraftForm({
    name: `proof:${order.id}`,
    schema: calls.deliverOrder.body,
    defaults: {
      recipientName: '',
      collectedAmount: format.typedAmount(amountToCollect),
      method: 'cash',
      photo: null as PhotoRef | null,
      signature: null,
    },
  });
  const typed = useWatch({ control, name: 'collectedAmount' });
  const asksAmount = member.canHandleCash || typed !== format.typedAmount(0);

  const save = submit(async (proof, origin) => {
    const collectedAmount = await amountKept(format, order, proof);
    if (collectedAmount === null) return false;
    await deliver(
      order,
      { ...proof, collectedAmount, photoFile: origin.values.photo?.localFile },
      origin,
    );
    moveOn();
    return true;
  });

  return (
    <>
      <ScrollBody>
        {block && <BlockNotice block={block} />}
        <TextField
          control={control}
          name="recipientName"
          label={t('proof.receivedBy')}
          placeholder={t('proof.recipientHint')}
          icon="user"
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          after={
            customer &&
            customer.name !== order.address && (
              <IconButton
                bare
                icon="user-check"
                color="brand"
                label={t('proof.receivedByName', { name: customer.name })}
                onPress={() => setValue('recipientName', customer.name, { shouldValidate: true })}
              />
            )
          }
        />
        {asksAmount && (
          <>
            <AmountField
              control={control}
              name="collectedAmount"
              label={t('proof.amount')}
              aside={t('proof.due', { amount: format.money(amountToCollect) })}
              large
            />
            <MethodField control={control} name="method" />
          </>
        )}
        <BalanceLine order={order} typed={typed} />
        <Inline gap={SPACE.gap}>
          <View style={FILL}>
            <PhotoField control={control} name="photo" label={t('photo.add')} />
          </View>
          <View style={FILL}>
            <SignatureField control={control} name="signature" label={t('proof.addSignature')} />
          </View>
        </Inline>
      </ScrollBody>
      <ActionBar
        main={{
          label: t('proof.confirm'),
          icon: 'check-circle',
          locked: lockOf(t, order, 'deliver') ?? (block && t(`orders.locks.${block}`)),
          onPress: save,
        }}
      />
    </>
  );
}
