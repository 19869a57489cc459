import { StyleSheet, View } from 'react-native';
import { RADIUS, tintOf, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/theme.hooks';
import { Icon, type IconName } from './Icon';

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone;
  /** The circle that heads dialogs and empty states. */
  large?: boolean;
}

export function IconBadge({ icon, tone = 'brand', large }: IconBadgeProps) {
  const backgroundColor = useColors()[tintOf(tone)];
  return (
    <View style={[styles.badge, large && styles.large, { backgroundColor }]}>
      <Icon name={icon} color={tone} size={large ? 28 : 18} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 40,
    height: 40,
    borderRadius: RADIUS.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: 68, height: 68, borderRadius: 34 },
});
