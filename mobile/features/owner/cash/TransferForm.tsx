import {
  add,
  calls,
  effectOf,
  negate,
  requiredText,
  transferBlock,
  type Member,
  type Method,
  type TransferKind,
} from '@tallyrun/contract';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountField, ChoiceField, FieldLink, MethodField, NoteField } from '@/components/form';
import { ActionBar, RowGroup, ScrollBody, SectionTitle, SumLine } from '@/components/ui';
import { useFormat } from '@/hooks/account.hooks';
import { useTransfer } from '@/hooks/cash.hooks';
import { useDraftForm } from '@/hooks/form.hooks';
import { confirm, toast } from '@/stores/feedback.store';
import { amountTyped } from '@/utils/amount-typed';
import { goBack } from '@/utils/go-back';

const AT_THE_DESK = calls.transferCash.body.pick(['amount', 'method', 'note']);
const TO_A_WORKER = AT_THE_DESK.shape({ memberId: requiredText() });

const BLANK: { amount: string; method: Method; note: string } = {
  amount: '',
  method: 'cash',
  note: '',
};

interface TransferFormProps {
  kind: TransferKind;
  desk: number;
  /** Whom it can go to. Null for a deposit or a withdrawal. */
  workers: Member[] | null;
  memberId: string | undefined;
}

export function TransferForm({ kind, desk, workers, memberId = '' }: TransferFormProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const transfer = useTransfer();
  const { control, setValue, setError, submit } = useDraftForm({
    name: `${kind}:${memberId}`,
    schema: workers ? TO_A_WORKER : AT_THE_DESK,
    defaults: { ...BLANK, memberId },
  });
  const [chosenId, typed, method] = useWatch({ control, name: ['memberId', 'amount', 'method'] });
  const worker = workers?.find(({ id }) => id === chosenId);
  const isPayout = kind === 'payout';
  const owed = worker && (isPayout ? worker.earningsOwed : negate(worker.cashInHand));
  const effect = effectOf([{ kind, method, amount: amountTyped(typed) ?? 0 }]);
  const deskAfter = add(desk, effect.desk);

  const mayOverdraw = () =>
    confirm({
      tone: 'warning',
      title: t('transfer.overdrawTitle'),
      message: t('transfer.overdraw', { desk: format.money(desk), after: format.money(deskAfter) }),
      action: t('transfer.saveAnyway'),
    });

  const save = submit(async (body, origin) => {
    const block =
      workers && (worker ? transferBlock(kind, body.amount, worker) : 'worker_unavailable');
    if (block) {
      setError(block === 'exceeds_earnings' ? 'amount' : 'memberId', {
        type: block,
        message: t(`transfer.blocks.${block}`),
      });
      return false;
    }
    if (effect.desk < 0 && deskAfter < 0 && !(await mayOverdraw())) return false;
    await transfer(worker, { ...body, kind }, origin);
    toast(t(`transfer.kinds.${kind}.saved`));
    goBack();
    return true;
  });

  return (
    <>
      <ScrollBody>
        {workers && (
          <ChoiceField
            control={control}
            name="memberId"
            as="sheet"
            label={t('common.courier')}
            options={workers.map(({ id, name, cashInHand, earningsOwed }) => ({
              value: id,
              label: name,
              detail: isPayout
                ? t('earnings.toPay', { amount: format.money(earningsOwed) })
                : t('transfer.holds', { amount: format.money(cashInHand) }),
            }))}
          />
        )}
        <AmountField
          control={control}
          name="amount"
          label={t('common.amount')}
          aside={
            owed !== undefined &&
            owed > 0 && (
              <FieldLink
                label={t('money.allOwed', { amount: format.money(owed) })}
                onPress={() =>
                  setValue('amount', format.typedAmount(owed), { shouldValidate: true })
                }
              />
            )
          }
          large
          autoFocus={!workers || memberId !== ''}
        />
        {isPayout && <MethodField control={control} name="method" />}
        <NoteField control={control} name="note" />
        <SectionTitle>{t('transfer.afterwards')}</SectionTitle>
        <RowGroup>
          <SumLine
            label={t('cash.inDesk')}
            value={format.money(deskAfter)}
            valueColor={deskAfter < 0 ? 'danger' : 'strong'}
          />
          {worker && (
            <SumLine
              label={t(`money.effects.${isPayout ? 'owed' : 'cash'}`)}
              value={format.money(
                isPayout
                  ? add(worker.earningsOwed, effect.owed)
                  : add(worker.cashInHand, effect.cash),
              )}
            />
          )}
        </RowGroup>
      </ScrollBody>
      <ActionBar
        main={{ label: t(`transfer.kinds.${kind}.save`), icon: 'check-circle', onPress: save }}
      />
    </>
  );
}
