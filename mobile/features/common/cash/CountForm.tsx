import { calls, expectedAfterSpending, subtract } from '@tallyrun/contract';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountField, ChoiceField, FieldLink, NoteField } from '@/components/form';
import { ActionBar, Notice, ScrollBody } from '@/components/ui';
import { useFormat } from '@/hooks/account.hooks';
import { useDraftForm } from '@/hooks/form.hooks';
import { useConfirmHandoff, type OpenedHandoff } from '@/hooks/handoffs.hooks';
import { toast } from '@/stores/feedback.store';
import { amountTyped } from '@/utils/amount-typed';
import { CancelHandoffButton } from './CancelHandoffButton';
import { Difference } from './Difference';
import { AlsoCheck, ExpectedLines } from './HandoffEvidence';
import { TallySheet } from './TallySheet';

export function CountForm({
  handoff,
  onRefresh,
}: {
  handoff: OpenedHandoff;
  onRefresh: () => unknown;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const confirmHandoff = useConfirmHandoff();
  const [tallying, setTallying] = useState(false);
  const { control, setValue, submit } = useDraftForm({
    name: `count:${handoff.id}`,
    schema: calls.confirmHandoff.body,
    defaults: { counted: '', note: '', spent: '', tally: [] as number[] },
  });
  const [typed, spent, tally] = useWatch({ control, name: ['counted', 'spent', 'tally'] });

  const left = expectedAfterSpending(handoff.expected, handoff.cashInHand);
  const hasFallen = left < handoff.expected;
  const spentFromThisCash = hasFallen && spent === 'yes';
  const unanswered = hasFallen && spent === '';
  const expected = spentFromThisCash ? left : handoff.expected;
  const counted = amountTyped(typed);

  const confirm = submit(async (count, origin) => {
    await confirmHandoff(handoff, { ...count, spentFromThisCash }, origin);
    toast(t('handoff.confirmed'));
  });

  return (
    <>
      <ScrollBody onRefresh={onRefresh}>
        <ExpectedLines evidence={handoff.evidence} expected={expected} />
        {hasFallen && (
          <>
            <Notice
              tone="warning"
              lead={t('handoff.fallenLead', { amount: format.money(handoff.cashInHand) })}
              message={t('handoff.fallen')}
            />
            <ChoiceField
              control={control}
              name="spent"
              as="cards"
              label={t('handoff.spentQuestion')}
              options={[
                {
                  value: 'yes',
                  label: t('handoff.spentYes'),
                  detail: t('handoff.expect', { amount: format.money(left) }),
                },
                {
                  value: 'no',
                  label: t('handoff.spentNo'),
                  detail: t('handoff.expect', { amount: format.money(handoff.expected) }),
                },
              ]}
            />
          </>
        )}
        <AmountField
          control={control}
          name="counted"
          label={t('handoff.counted')}
          aside={<FieldLink label={t('tally.open')} onPress={() => setTallying(true)} />}
          large
        />
        {counted !== undefined && !unanswered && (
          <Difference difference={subtract(counted, expected)} lateCash={handoff.lateCash} />
        )}
        <NoteField control={control} name="note" />
        <AlsoCheck evidence={handoff.evidence} />
        <CancelHandoffButton handoff={handoff} />
      </ScrollBody>
      <ActionBar
        main={{
          label:
            counted === undefined
              ? t('handoff.confirm')
              : t('handoff.confirmAmount', { amount: format.money(counted) }),
          icon: 'check-circle',
          locked: unanswered && t('handoff.answerFirst'),
          onPress: confirm,
        }}
      />
      {tallying && (
        <TallySheet
          tally={tally}
          expected={expected}
          onChange={(pieces, total) => {
            setValue('tally', pieces);
            setValue('counted', format.typedAmount(total), { shouldValidate: true });
          }}
          onClose={() => setTallying(false)}
        />
      )}
    </>
  );
}
