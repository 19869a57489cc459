import { View } from 'react-native';
import { themedStyles } from '@/hooks/theme.hooks';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  large?: boolean;
  /** Shows the dot. Say the same in words nearby. */
  online?: boolean;
}

export const initialsOf = (name: string) =>
  name
    .split(/\s+/)
    .flatMap((word) => /[\p{L}\p{N}]/u.exec(word)?.[0] ?? [])
    .slice(0, 2)
    .join('')
    .toUpperCase();

export function Avatar({ name, large, online }: AvatarProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.circle, large && styles.large]}>
      <Text variant={large ? 'title' : 'label'} color="brand" allowFontScaling={false}>
        {initialsOf(name)}
      </Text>
      {online !== undefined && (
        <View style={[styles.dot, large && styles.largeDot, online && styles.online]} />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  circle: {
    width: 40,
    height: 40,
    borderRadius: 20,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.brandTint,
  },
  large: { width: 76, height: 76, borderRadius: 38 },
  dot: {
    position: 'absolute',
    right: -1,
    bottom: -1,
    width: 13,
    height: 13,
    borderRadius: 10,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.outline,
  },
  largeDot: { right: 2, bottom: 2, width: 18, height: 18, borderWidth: 3 },
  online: { backgroundColor: colors.online },
}));
