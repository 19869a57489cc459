import { OFFERED_CATEGORIES, type EntryType, type LedgerEntry } from '@tallyrun/contract';
import { useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountField, ChoiceField, MethodField, NoteField } from '@/components/form';
import { categoryIcon, categoryName } from '@/components/money/describe-row';
import { ActionBar, ScrollBody, Segments, Text } from '@/components/ui';
import { useWorkplace } from '@/hooks/account.hooks';
import { useOpenShift } from '@/hooks/author.hooks';
import { useDraftForm } from '@/hooks/form.hooks';
import { useAddEntry, useEditEntry } from '@/hooks/ledger.hooks';
import { useWorkers } from '@/hooks/members.hooks';
import type { Shown } from '@/services/outbox/preview';
import { toast } from '@/stores/feedback.store';
import { goBack } from '@/utils/go-back';
import { blankEntry, ENTRY_SCHEMA, typesOnOffer, usualCategory, valuesOf } from './entry-values';
import { ReceiptField, VehicleField } from './EntryFields';
import { receiptOf } from './receipt';

const isCashIncome = ({ type, method }: Pick<LedgerEntry, 'type' | 'method'>) =>
  type === 'income' && method === 'cash';

/** Adds an entry, or changes the one that it is given. */
export function EntryForm({ entry }: { entry?: Shown<LedgerEntry> }) {
  const { t } = useTranslation();
  const { format, isOwner, member } = useWorkplace();
  const asked = useLocalSearchParams<{ type?: string; memberId?: string }>();
  const workers = useWorkers().data?.items ?? [];
  const transport = useOpenShift()?.transport;
  const addEntry = useAddEntry();
  const editEntry = useEditEntry();
  const types = typesOnOffer(isOwner, entry);
  const firstType = types.find((offered) => offered === asked.type) ?? 'expense';
  const { control, setValue, submit } = useDraftForm({
    name: `entry:${entry?.id ?? `${firstType}:${asked.memberId ?? ''}`}`,
    schema: ENTRY_SCHEMA,
    defaults: entry ? valuesOf(entry, format) : blankEntry(firstType, asked.memberId, transport),
  });
  const [type, method] = useWatch({ control, name: ['type', 'method'] });
  const categories = new Set<string>(OFFERED_CATEGORIES[type]);
  if (entry?.type === type) categories.add(entry.category);

  function chooseType(chosen: EntryType) {
    if (chosen === type) return;
    setValue('type', chosen);
    const category = usualCategory(chosen, transport);
    setValue('category', category, { shouldValidate: category !== '' });
  }

  function whyLocked() {
    if (entry?.lock) return t('failures.entry_locked');
    const takesCash = isCashIncome({ type, method }) && !(entry && isCashIncome(entry));
    return takesCash && !isOwner && !member.canHandleCash && t('ledger.noCashRight');
  }

  const save = submit(async ({ memberId, vehicleId, ...fields }, origin) => {
    const { newReceipt, keepsReceipt } = origin.values;
    const name = workers.find(({ id }) => id === memberId)?.name ?? '';
    const typed = {
      ...fields,
      earner: fields.type === 'earning' && memberId ? { id: memberId, name } : undefined,
      vehicleId: fields.type === 'expense' ? vehicleId : undefined,
      receiptFile: newReceipt?.localFile ?? (keepsReceipt ? undefined : null),
    };
    await (entry ? editEntry(entry, typed, origin) : addEntry(typed, origin));
    toast(t('ledger.saved'));
    goBack();
  });

  return (
    <>
      <ScrollBody>
        {types.length > 1 && (
          <Segments
            label={t('ledger.type')}
            options={types.map((value) => ({ value, label: t(`ledger.types.${value}`) }))}
            value={type}
            onChange={chooseType}
          />
        )}
        <AmountField
          control={control}
          name="amount"
          label={t('common.amount')}
          large
          autoFocus={!entry}
        />
        <ChoiceField
          as="chips"
          control={control}
          name="category"
          label={t('ledger.category')}
          options={[...categories].map((value) => ({
            value,
            label: categoryName(t, value),
            icon: categoryIcon(value),
          }))}
        />
        {type !== 'earning' && <MethodField control={control} name="method" />}
        {type === 'expense' && !isOwner && (
          <Text variant="small" color="muted">
            {t('ledger.methodHint')}
          </Text>
        )}
        {type === 'earning' && !entry && (
          <ChoiceField
            as="sheet"
            control={control}
            name="memberId"
            label={t('common.courier')}
            hint={t('ledger.earningHint')}
            options={workers.map(({ id, name }) => ({ value: id, label: name }))}
          />
        )}
        {type === 'expense' && isOwner && !entry && <VehicleField control={control} />}
        <ReceiptField control={control} earlier={entry ? receiptOf(entry) : null} />
        <NoteField control={control} name="note" />
      </ScrollBody>
      <ActionBar
        main={{ label: t('ledger.save'), icon: 'check-circle', locked: whyLocked(), onPress: save }}
      />
    </>
  );
}
