import type { Transport } from '@tallyrun/contract';
import { View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme.hooks';
import { TransportIcon } from './TransportIcon';
import { Text, Touchable, type ChooserProps } from './ui';

/** The kinds of transport as large cards, in two rows. */
export function TransportCards<Value extends Transport>({
  label,
  options,
  value,
  onChange,
}: ChooserProps<Value>) {
  const styles = useStyles();
  const flexBasis = options.length > 4 ? '30%' : '45%';
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.card, chosen && styles.chosen, { flexBasis }]}
          >
            <TransportIcon
              transport={option.value}
              size={36}
              color={chosen ? 'brand' : 'neutral'}
            />
            <Text variant="label" color={chosen ? 'brand' : 'strong'} center>
              {option.label}
            </Text>
            {option.detail ? (
              <Text variant="small" color="neutral" center>
                {option.detail}
              </Text>
            ) : null}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.tight },
  card: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACE.gap,
    paddingHorizontal: 4,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  chosen: {
    borderColor: colors.action,
    backgroundColor: colors.brandTint,
    boxShadow: `0 0 0 1px ${colors.action}`,
  },
}));
