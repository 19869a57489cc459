import { View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme.hooks';
import { Icon } from './Icon';
import { IconBadge } from './IconBadge';
import { FILL } from './Inline';
import type { ChooserProps } from './option';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** An either/or choice as large cards. */
export function ChoiceCards<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChooserProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const chosen = option.value === value;
        const mark = chosen ? 'check-circle' : 'circle';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={[styles.card, chosen && styles.chosen, option.disabled && styles.disabled]}
          >
            {option.icon && <IconBadge icon={option.icon} />}
            <View style={FILL}>
              <Text variant="cardTitle" color={option.disabled ? 'neutral' : 'strong'}>
                {option.label}
              </Text>
              {option.detail ? (
                <Text color={option.disabled ? 'neutral' : 'muted'}>{option.detail}</Text>
              ) : null}
            </View>
            <Icon
              name={option.disabled ? 'lock' : mark}
              size={22}
              color={chosen ? 'action' : 'outline'}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  group: { gap: SPACE.tight },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.gap,
    padding: 14,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.action, boxShadow: `0 0 0 1px ${colors.action}` },
  disabled: { backgroundColor: colors.neutralTint },
}));
