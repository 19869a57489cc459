import { calls, REASON_CODES, type Order, type ReasonCode } from '@tallyrun/contract';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField, TextField } from '@/components/form';
import { lockOf } from '@/components/orders/describe-order';
import { ActionBar, Notice, ScrollBody, type IconName } from '@/components/ui';
import { OrderFormScreen } from '@/features/common/orders/OrderFormScreen';
import { useDraftForm } from '@/hooks/form.hooks';
import { useRefuse, useReturnGoods } from '@/hooks/orders.hooks';
import { toast } from '@/stores/feedback.store';
import { goBack } from '@/utils/go-back';

type Outcome = 'refuse' | 'return';

const ICONS: Record<ReasonCode, IconName> = {
  customer_refused: 'user-x',
  not_home: 'home',
  wrong_address: 'map-pin',
  unreachable: 'phone-off',
  no_money: 'credit-card',
  wrong_item: 'package',
  late: 'clock',
  damaged: 'alert-triangle',
  lost: 'help-circle',
  other: 'more-horizontal',
};

export const RefusalScreen = () => <ReasonScreen outcome="refuse" />;
export const ReturnScreen = () => <ReasonScreen outcome="return" />;

function ReasonScreen({ outcome }: { outcome: Outcome }) {
  const { t } = useTranslation();
  return (
    <OrderFormScreen title={t(`undelivered.${outcome}.title`)}>
      {(order) => <ReasonForm order={order} outcome={outcome} />}
    </OrderFormScreen>
  );
}

function ReasonForm({ order, outcome }: { order: Order; outcome: Outcome }) {
  const { t } = useTranslation();
  const record = { refuse: useRefuse(), return: useReturnGoods() }[outcome];
  const { control, submit } = useDraftForm({
    name: `${outcome}:${order.id}`,
    schema: calls.refuseOrder.body,
    defaults: { reasonCode: '', reasonNote: '' },
  });
  const needsNote = useWatch({ control, name: 'reasonCode' }) === 'other';

  const save = submit(async (reason, origin) => {
    await record(order, reason, origin);
    toast(t(`orders.done.${outcome}`));
    goBack();
  });

  return (
    <>
      <ScrollBody>
        <ChoiceField
          control={control}
          name="reasonCode"
          label={t('money.reason')}
          as="chips"
          options={REASON_CODES.map((value) => ({
            value,
            label: t(`orders.reasons.${value}`),
            icon: ICONS[value],
          }))}
        />
        <TextField
          control={control}
          name="reasonNote"
          label={t('common.note')}
          placeholder={t(needsNote ? 'undelivered.sayWhat' : 'common.optional')}
          multiline
        />
        <Notice tone="info" message={t(`undelivered.${outcome}.effect`)} />
      </ScrollBody>
      <ActionBar
        main={{
          label: t(`undelivered.${outcome}.save`),
          icon: 'check-circle',
          locked: lockOf(t, order, outcome),
          onPress: save,
        }}
      />
    </>
  );
}
