import { View } from 'react-native';
import { Icon, Touchable, type IconName } from '@/components/ui';
import { RADIUS, SIZE } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme.hooks';

interface MapButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function MapButton({ icon, label, onPress }: MapButtonProps) {
  const styles = useFloatingStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.target}>
      <View style={[styles.floating, styles.face]}>
        <Icon name={icon} color="text" />
      </View>
    </Touchable>
  );
}

export const useFloatingStyles = themedStyles((colors) => ({
  floating: {
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: `0 2px 6px ${colors.shadow}`,
  },
  target: { width: SIZE.touch, height: SIZE.touch, padding: 5 },
  face: { flex: 1, alignItems: 'center', justifyContent: 'center' },
}));
