import { View } from 'react-native';
import { useInputStyles } from '@/components/ui';
import { FONTS, SIZE, TYPE } from '@/constants/theme';
import { useColors, useScheme } from '@/hooks/theme.hooks';
import type { DateInputProps } from './date-input';

export function DateInput({ label, value, onChange, optional, invalid }: DateInputProps) {
  const styles = useInputStyles();
  const color = useColors()[value ? 'strong' : 'muted'];
  const colorScheme = useScheme();
  return (
    <View style={[styles.box, invalid && styles.invalid]}>
      <input
        type="date"
        aria-label={label}
        required={!optional}
        max="2999-12-31"
        value={value ?? ''}
        onChange={({ target }) => onChange(target.value || null)}
        style={{ ...BARE, color, colorScheme }}
      />
    </View>
  );
}

const BARE = {
  flex: 1,
  minWidth: 0,
  height: SIZE.touch,
  marginRight: 12,
  border: 'none',
  background: 'none',
  fontFamily: FONTS.medium,
  fontSize: TYPE.large.fontSize,
};
