import { View } from 'react-native';
import { SIZE, type ColorName } from '@/constants/theme';
import type { Action } from '@/hooks/action.hooks';
import { themedStyles } from '@/hooks/theme.hooks';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: Action;
  color?: ColorName;
  /** Without its grey circle. */
  bare?: boolean;
  /** Something new waits behind it. */
  dot?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'neutral',
  bare,
  dot,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.target}>
      <View style={[styles.circle, !bare && styles.filled]}>
        <Icon name={icon} color={color} size={bare ? 22 : 18} />
        {dot && <View style={styles.dot} />}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { width: SIZE.touch, height: SIZE.touch, padding: 4, borderRadius: SIZE.touch / 2 },
  circle: { flex: 1, borderRadius: 20, alignItems: 'center', justifyContent: 'center' },
  filled: { backgroundColor: colors.neutralTint },
  dot: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: 12,
    height: 12,
    borderRadius: 6,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.alarm,
  },
}));
