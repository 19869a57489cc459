import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Button, FILL, IconButton, Inline, Sheet } from '@/components/ui';
import { useFormat } from '@/hooks/account.hooks';
import { useColors, useScheme } from '@/hooks/theme.hooks';
import { isoDate } from '@/utils/iso-date';
import type { DateInputProps } from './date-input';
import { SelectBox } from './Select';

export function DateInput({ label, value, onChange, optional, invalid }: DateInputProps) {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const scheme = useScheme();
  const [picking, setPicking] = useState<Date | null>(null);

  function finish(date: Date | undefined) {
    setPicking(null);
    if (date) onChange(isoDate(dayjs(date)));
  }

  function open() {
    const start = dayjs(value ?? format.today()).toDate();
    if (Platform.OS === 'ios') {
      setPicking(start);
      return;
    }
    // As a component, Android's dialog jumps back to its first date whenever the screen renders.
    DateTimePickerAndroid.open({
      value: start,
      onChange: ({ type }, date) => finish(type === 'set' ? date : undefined),
    });
  }

  return (
    <Inline>
      <View style={FILL}>
        <SelectBox
          label={label}
          shown={value === null ? undefined : format.date(value)}
          icon="calendar"
          invalid={invalid}
          onPress={open}
        />
      </View>
      {optional && value !== null && (
        <IconButton icon="x" label={t('common.clear')} onPress={() => onChange(null)} />
      )}
      {picking && (
        <Sheet title={label} onClose={() => finish(undefined)}>
          <DateTimePicker
            display="inline"
            value={picking}
            locale={i18n.language}
            accentColor={colors.action}
            themeVariant={scheme}
            onChange={(_, date) => setPicking(date ?? picking)}
          />
          <Button label={t('common.done')} onPress={() => finish(picking)} />
        </Sheet>
      )}
    </Inline>
  );
}
