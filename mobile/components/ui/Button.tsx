import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SIZE, SPACE, type ColorName } from '@/constants/theme';
import { useAction, type Action } from '@/hooks/action.hooks';
import { themedStyles, useColors } from '@/hooks/theme.hooks';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const INKS = {
  primary: 'onAction',
  secondary: 'text',
  danger: 'danger',
  link: 'brand',
  locked: 'neutral',
} satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress?: Action;
  icon?: IconName;
  kind?: Exclude<keyof typeof INKS, 'locked'>;
  /** Why it cannot be pressed. It turns grey, and shows a lock and this in place of its label. */
  locked?: string | false | null;
  /** For cards and headers. */
  compact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  kind = 'primary',
  locked,
  compact,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const { run, busy } = useAction(onPress);
  const reason = typeof locked === 'string' ? locked : undefined;
  const look = reason ? 'locked' : kind;
  const glyph = reason ? 'lock' : icon;
  return (
    <Touchable
      aria-label={reason ? `${label}: ${reason}` : label}
      aria-busy={busy}
      disabled={reason !== undefined}
      onPress={run}
      style={[styles.button, compact && styles.compact, styles[look], style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden size={18} color={colors[INKS[look]]} />
      ) : (
        glyph && <Icon name={glyph} color={INKS[look]} />
      )}
      <Text
        variant={compact || reason ? 'label' : 'cardTitle'}
        color={INKS[look]}
        center
        style={styles.label}
      >
        {reason ?? label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    minHeight: SIZE.action,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.tight,
    paddingHorizontal: SPACE.card,
    paddingVertical: 4,
    borderRadius: RADIUS.control,
  },
  compact: { minHeight: SIZE.touch },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.action },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.buttonEdge },
  danger: { backgroundColor: colors.dangerTint },
  link: { paddingHorizontal: 0 },
  locked: { backgroundColor: colors.well },
}));
