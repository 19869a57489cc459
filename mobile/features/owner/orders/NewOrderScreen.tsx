import { router, useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AssigneeField } from '@/components/orders/AssigneeField';
import { sentTo } from '@/components/orders/describe-order';
import { ActionBar, DetailHeader, Screen, Segments } from '@/components/ui';
import { useDraftForm } from '@/hooks/form.hooks';
import { useMapSource } from '@/hooks/maps.hooks';
import { useDispatch } from '@/hooks/orders.hooks';
import { toast } from '@/stores/feedback.store';
import { amountTyped } from '@/utils/amount-typed';
import { goBack } from '@/utils/go-back';
import { RunImport } from '../runs/RunImport';
import { BLANK_ORDER, bodyOf, ORDER_FORM } from './order-form';
import { OrderFields } from './OrderFields';

const SIDES = ['one', 'many'] as const;

export function NewOrderScreen() {
  const { t } = useTranslation();
  const side = useLocalSearchParams<{ side?: string }>().side === 'many' ? 'many' : 'one';
  const header = (
    <DetailHeader title={t(side === 'one' ? 'orders.newOrder' : 'orderEditor.newRun')}>
      <Segments
        label={t('orderEditor.howMany')}
        options={SIDES.map((value) => ({ value, label: t(`orderEditor.sides.${value}`) }))}
        value={side}
        onChange={(chosen) => router.setParams({ side: chosen })}
      />
    </DetailHeader>
  );
  if (side === 'many') return <RunImport header={header} />;
  return (
    <Screen header={header}>
      <NewOrderForm />
    </Screen>
  );
}

function NewOrderForm() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const hasMap = Boolean(useMapSource()?.tiles);
  const { control, submit } = useDraftForm({
    name: 'order:new',
    schema: ORDER_FORM,
    defaults: BLANK_ORDER,
  });
  const due = amountTyped(useWatch({ control, name: 'amountToCollect' })) ?? 0;

  const save = (draft: boolean) =>
    submit(async (checked, origin) => {
      const { assignee, pin } = origin.values;
      await dispatch.create({ ...bodyOf(checked, origin.values), draft }, assignee, origin);
      // The server may yet flag this address, and the owner has to see that.
      if (hasMap && !pin) {
        router.replace(`/order/${origin.id}`);
        return;
      }
      toast(draft ? t('orderEditor.draftSaved') : sentTo(t, assignee));
      goBack();
    });

  return (
    <>
      <OrderFields control={control}>
        <AssigneeField
          control={control}
          name="assignee"
          load={{ count: 1, collectsCash: due > 0 }}
        />
      </OrderFields>
      <ActionBar
        main={{ label: t('orderEditor.create'), icon: 'check-circle', onPress: save(false) }}
        other={{ label: t('orderEditor.saveDraft'), onPress: save(true) }}
      />
    </>
  );
}
