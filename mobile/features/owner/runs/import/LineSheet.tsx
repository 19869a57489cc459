import { amountOrZero, lineFix, pinOf, type PreviewRow } from '@tallyrun/contract';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { TextField } from '@/components/form';
import { AddressField } from '@/components/map';
import { PriceFields } from '@/components/orders/PriceFields';
import { Button, FILL, Inline, Notice, Sheet } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/account.hooks';
import { useDraftForm } from '@/hooks/form.hooks';
import type { RunImporting } from '@/hooks/run-import.hooks';
import { MARK_TONES, reasonFor } from './marks';

const amount = amountOrZero().required('required');
const schema = lineFix
  .pick(['address', 'customerName', 'amountToCollect', 'courierFee'])
  .shape({ amountToCollect: amount, courierFee: amount });

interface LineSheetProps {
  row: PreviewRow;
  importing: RunImporting;
  onClose: () => void;
}

/** Fixes one line of the list, or leaves it out. */
export function LineSheet({ row, importing, onClose }: LineSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { line, suggestion } = row;
  const { fixes = [], leftOut = [] } = importing.draft.choices;
  const reason = reasonFor(t, row);

  const { control, submit, setValue } = useDraftForm({
    name: null,
    schema,
    defaults: {
      address: row.address,
      pin: pinOf(row),
      customerName: row.customerName,
      amountToCollect: format.typedAmount(row.amountToCollect),
      courierFee: format.typedAmount(row.courierFee),
    },
  });

  const save = submit(({ address, ...rest }, { values: { pin } }) => {
    // What was not touched goes on following the columns and the defaults.
    const changed = Object.entries(rest).filter(
      ([field, value]) => value !== row[field as keyof PreviewRow],
    );
    const earlier = fixes.find((other) => other.line === line);
    const mended = {
      ...earlier,
      ...Object.fromEntries(changed),
      line,
      address,
      lat: pin?.lat,
      lng: pin?.lng,
    };
    importing.choose({
      fixes: [...fixes.filter((other) => other !== earlier), mended],
      leftOut: leftOut.filter((other) => other !== line),
    });
    onClose();
    return Promise.resolve();
  });

  function leaveOut() {
    importing.choose({ leftOut: [...leftOut, line] });
    onClose();
  }

  // What is wrong comes first, because the address's map can fill a small screen.
  const moneyAtFault = row.amountToCollect === null || row.courierFee === null;
  const money = <PriceFields control={control} toCollect="amountToCollect" fee="courierFee" />;

  return (
    <Sheet title={t('importing.line', { line })} onClose={onClose}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.fields}>
        {reason !== '' && (
          <Notice tone={MARK_TONES[row.mark]} message={reason}>
            {suggestion && (
              <Button
                compact
                kind="secondary"
                label={t('importing.accept')}
                onPress={() => {
                  setValue('pin', pinOf(suggestion));
                  return save();
                }}
              />
            )}
          </Notice>
        )}
        {moneyAtFault && money}
        <AddressField
          control={control}
          name="address"
          pinName="pin"
          label={t('importing.meanings.address')}
        />
        <TextField
          control={control}
          name="customerName"
          label={t('importing.meanings.customer')}
          placeholder={t('common.optional')}
        />
        {!moneyAtFault && money}
      </ScrollView>
      <Inline gap={SPACE.gap}>
        {row.mark !== 'left_out' && (
          <Button
            kind="secondary"
            label={t('importing.leaveOut')}
            onPress={leaveOut}
            style={FILL}
          />
        )}
        <Button
          label={t(row.mark === 'left_out' ? 'importing.putBack' : 'common.save')}
          onPress={save}
          style={FILL}
        />
      </Inline>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACE.gap, padding: 1 },
});
