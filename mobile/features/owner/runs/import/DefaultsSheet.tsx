import { calls } from '@tallyrun/contract';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { AmountField } from '@/components/form';
import { Button, Sheet, Text } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/account.hooks';
import { useDraftForm } from '@/hooks/form.hooks';
import type { ImportChoices } from '@/hooks/run-import.hooks';

const schema = calls.previewRun.body.pick(['amountToCollect', 'courierFee']);

interface DefaultsSheetProps {
  choices: ImportChoices;
  onSave: (defaults: ImportChoices) => void;
  onClose: () => void;
}

export function DefaultsSheet({ choices, onSave, onClose }: DefaultsSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();

  const { control, submit } = useDraftForm({
    name: null,
    schema,
    defaults: {
      amountToCollect: format.typedAmount(choices.amountToCollect),
      courierFee: format.typedAmount(choices.courierFee),
    },
  });

  const save = submit(({ amountToCollect, courierFee }) => {
    onSave({ amountToCollect, courierFee });
    onClose();
    return Promise.resolve();
  });

  return (
    <Sheet title={t('importing.defaults')} onClose={onClose}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.fields}>
        <Text color="muted">{t('importing.defaultsHint')}</Text>
        <AmountField
          control={control}
          name="amountToCollect"
          label={t('importing.meanings.amount')}
        />
        <AmountField
          control={control}
          name="courierFee"
          label={t('importing.meanings.fee')}
          onEnter={save}
        />
      </ScrollView>
      <Button label={t('common.save')} onPress={save} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ fields: { gap: SPACE.gap, padding: 1 } });
