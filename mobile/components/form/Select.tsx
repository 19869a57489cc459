import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  FILL,
  Icon,
  PickerSheet,
  Text,
  Touchable,
  useInputStyles,
  type ChooserProps,
  type IconName,
} from '@/components/ui';

interface SelectBoxProps {
  label: string;
  shown: string | undefined;
  icon: IconName;
  invalid?: boolean;
  onPress: () => void;
}

/** Looks like a field, and opens a picker. */
export function SelectBox({ label, shown, icon, invalid, onPress }: SelectBoxProps) {
  const { t } = useTranslation();
  const input = useInputStyles();
  const text = shown ?? t('common.choose');
  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      onPress={onPress}
      style={[input.box, styles.box, invalid && input.invalid]}
    >
      <Text variant="large" color={shown ? 'strong' : 'muted'} numberOfLines={1} style={FILL}>
        {text}
      </Text>
      <Icon name={icon} />
    </Touchable>
  );
}

export function Select<Value>({
  invalid,
  ...chooser
}: ChooserProps<Value> & { invalid?: boolean }) {
  const [open, setOpen] = useState(false);
  const shown = chooser.options.find((option) => option.value === chooser.value)?.label;
  return (
    <>
      <SelectBox
        label={chooser.label}
        shown={shown}
        icon="chevron-down"
        invalid={invalid}
        onPress={() => setOpen(true)}
      />
      {open && <PickerSheet {...chooser} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ box: { paddingRight: 14 } });
