import { calls, type Member } from '@tallyrun/contract';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { AmountField, NumberField } from '@/components/form';
import { ActionBar, DetailHeader, Loaded, Screen, ScrollBody } from '@/components/ui';
import { useFormat } from '@/hooks/account.hooks';
import { useDraftForm } from '@/hooks/form.hooks';
import { useMember } from '@/hooks/members.hooks';
import { useTeamActions } from '@/hooks/team.hooks';
import { toast } from '@/stores/feedback.store';
import { goBack } from '@/utils/go-back';

export function LimitsScreen() {
  const { t } = useTranslation();
  const worker = useMember(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen header={<DetailHeader title={t('card.limits')} subtitle={worker.data?.name} />}>
      <Loaded read={worker}>{(data) => <LimitsForm worker={data} />}</Loaded>
    </Screen>
  );
}

function LimitsForm({ worker }: { worker: Member }) {
  const { t } = useTranslation();
  const format = useFormat();
  const team = useTeamActions();
  const { control, submit } = useDraftForm({
    name: `limits:${worker.id}`,
    schema: calls.updateMember.body,
    defaults: {
      maxActiveOrders: String(worker.maxActiveOrders),
      cashLimit: format.typedAmount(worker.cashLimit),
    },
  });

  const save = submit(async ({ maxActiveOrders, cashLimit = null }, origin) => {
    await team.update(worker, { maxActiveOrders, cashLimit }, origin);
    toast(t('common.saved'));
    goBack();
  });

  return (
    <>
      <ScrollBody>
        <NumberField
          control={control}
          name="maxActiveOrders"
          label={t('card.orderLimit')}
          hint={t('card.orderLimitHint')}
          inputMode="numeric"
        />
        <AmountField
          control={control}
          name="cashLimit"
          label={t('card.cashLimit')}
          hint={t('card.cashLimitHint')}
          placeholder={t('card.noLimit')}
        />
      </ScrollBody>
      <ActionBar main={{ label: t('common.save'), icon: 'check-circle', onPress: save }} />
    </>
  );
}
