import { View } from 'react-native';
import { RADIUS, SIZE } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme.hooks';
import type { ChooserProps } from './option';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** One choice of two or three. */
export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChooserProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, chosen && styles.chosen]}>
              <Text variant="label" color={chosen ? 'strong' : 'neutral'} center>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: 4,
    borderRadius: RADIUS.control,
    backgroundColor: colors.well,
  },
  target: { flex: 1, minHeight: SIZE.touch, paddingVertical: 4 },
  segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 4, borderRadius: 9 },
  chosen: { backgroundColor: colors.raised, boxShadow: `0 1px 3px ${colors.shadow}` },
}));
