import { Switch } from 'react-native';
import { useAction } from '@/hooks/action.hooks';
import { useColors } from '@/hooks/theme.hooks';
import { Row, type RowProps } from './Row';

interface SwitchRowProps extends Pick<RowProps, 'title' | 'detail' | 'icon' | 'tone'> {
  on: boolean;
  onChange: (on: boolean) => unknown;
}

export function SwitchRow({ on, onChange, ...row }: SwitchRowProps) {
  const colors = useColors();
  const { run } = useAction(() => onChange(!on));
  // react-native-web has a prop of its own for the thumb of a switch that is on.
  const thumb = { thumbColor: colors.onDeep, activeThumbColor: colors.onDeep };
  const track = { false: colors.outline, true: colors.action };
  return (
    <Row
      {...row}
      control={
        <Switch
          aria-label={row.title}
          value={on}
          onValueChange={run}
          trackColor={track}
          hitSlop={12}
          {...thumb}
        />
      }
    />
  );
}
