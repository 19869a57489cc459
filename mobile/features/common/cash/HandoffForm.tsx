import { choice, positiveAmount, shape, subtract, text, type Member } from '@tallyrun/contract';
import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountField, ChoiceField } from '@/components/form';
import { ActionBar, Notice, RowGroup, ScrollBody, SumLine } from '@/components/ui';
import { useWorkplace } from '@/hooks/account.hooks';
import { useDraftForm } from '@/hooks/form.hooks';
import { useStartHandoff } from '@/hooks/handoffs.hooks';
import { amountTyped } from '@/utils/amount-typed';
import { CashHero } from './CashHero';

const schema = shape({
  extent: choice(['all', 'part']),
  amount: positiveAmount().when('extent', {
    is: 'part',
    then: (amount) => amount.required('required'),
    otherwise: () => text().strip(),
  }),
});

export function HandoffForm({ worker }: { worker: Pick<Member, 'id' | 'name' | 'cashInHand'> }) {
  const { t } = useTranslation();
  const { format, isOwner } = useWorkplace();
  const startHandoff = useStartHandoff();
  const { control, setError, submit } = useDraftForm({
    name: `handoff:${worker.id}`,
    schema,
    defaults: { extent: 'all', amount: '' },
  });
  const [extent, typed] = useWatch({ control, name: ['extent', 'amount'] });
  const held = Math.max(0, worker.cashInHand);
  const kept = subtract(held, amountTyped(typed) ?? 0);

  const start = submit(async ({ amount }, origin) => {
    if (amount !== undefined && amount > held) {
      setError('amount', { type: 'exceeds_cash', message: t('failures.exceeds_cash') });
      return false;
    }
    await startHandoff(worker, amount, origin);
    router.replace(`/handoff/${origin.id}`);
    return true;
  });

  return (
    <>
      <ScrollBody>
        <CashHero cash={worker.cashInHand} limit={null} />
        {isOwner && held === 0 && <Notice tone="info" message={t('handoff.countUnsynced')} />}
        <ChoiceField
          control={control}
          name="extent"
          as="cards"
          label={t('handoff.howMuch')}
          options={[
            {
              value: 'all',
              icon: 'briefcase',
              label: t('handoff.all'),
              detail: format.money(held),
            },
            {
              value: 'part',
              icon: 'pie-chart',
              label: t('handoff.part'),
              detail: t('handoff.partDetail'),
              disabled: held === 0,
            },
          ]}
        />
        {extent === 'part' && (
          <>
            <AmountField
              control={control}
              name="amount"
              label={t('common.amount')}
              large
              autoFocus
              onEnter={start}
            />
            {kept >= 0 && (
              <RowGroup>
                <SumLine label={t('handoff.lines.kept')} value={format.money(kept)} />
              </RowGroup>
            )}
          </>
        )}
      </ScrollBody>
      <ActionBar
        main={{
          label: t('handoff.start'),
          icon: 'briefcase',
          locked: !isOwner && held === 0 && t('handoff.noCash'),
          onPress: start,
        }}
      />
    </>
  );
}
