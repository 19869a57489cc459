import { useRef } from 'react';
import { useWindowDimensions, View, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme.hooks';
import { ChipStrip } from './ChipStrip';
import { Icon, type IconName } from './Icon';
import type { ChooserProps } from './option';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends TouchableProps {
  label: string;
  icon?: IconName;
  chosen: boolean;
  /** It opens a list to choose from. */
  menu?: boolean;
}

export function Chip({ label, icon, chosen, menu, ...props }: ChipProps) {
  const styles = useStyles();
  const ink = chosen ? 'onAction' : 'neutral';
  return (
    <Touchable style={styles.target} {...props}>
      <View style={[styles.chip, chosen && styles.chosen]}>
        {icon && <Icon name={icon} size={16} color={ink} />}
        <Text variant="label" color={ink}>
          {label}
        </Text>
        {menu && <Icon name="chevron-down" size={16} color={ink} />}
      </View>
    </Touchable>
  );
}

/** One choice of several. In a header it scrolls sideways; in a form it wraps. */
export function Chips<Value extends string>({
  label,
  options,
  value,
  onChange,
  wrap,
}: ChooserProps<Value> & { wrap?: boolean }) {
  const strip = useRef<ScrollView>(null);
  const room = useWindowDimensions().width - 2 * SPACE.gutter;
  // A link can choose a chip that lies past the edge.
  const reveal = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (layout.x + layout.width > room)
      strip.current?.scrollTo({ x: layout.x - (room - layout.width) / 2, animated: false });
  };
  return (
    <ChipStrip ref={strip} role="radiogroup" aria-label={label} wrap={wrap}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          chosen={option.value === value}
          icon={option.icon}
          label={option.count ? `${option.label} · ${option.count}` : option.label}
          onLayout={(event) => option.value === value && reveal(event)}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipStrip>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { minHeight: SIZE.touch, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACE.tight,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.neutralTint,
  },
  chosen: { borderColor: colors.action, backgroundColor: colors.action },
}));
