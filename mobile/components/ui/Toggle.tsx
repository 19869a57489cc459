import { Switch } from 'react-native';
import { useColors } from '@/hooks/theme.hooks';

export interface ToggleProps {
  label: string;
  on: boolean;
  onFlip: () => void;
}

export function Toggle({ label, on, onFlip }: ToggleProps) {
  const colors = useColors();
  return (
    <Switch
      aria-label={label}
      value={on}
      onValueChange={onFlip}
      trackColor={{ false: colors.outline, true: colors.action }}
      thumbColor={colors.onDeep}
      hitSlop={12}
    />
  );
}
