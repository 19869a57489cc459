import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SPACE } from '@/constants/theme';
import type { Action } from '@/hooks/action.hooks';
import { themedStyles } from '@/hooks/theme.hooks';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** Makes the whole card one button, which must then hold no other. */
  onPress?: Action;
  style?: StyleProp<ViewStyle>;
}

export function Card({ onPress, style, ...props }: CardProps) {
  const look = [useStyles().card, style];
  return onPress ? (
    <Touchable onPress={onPress} style={look} {...props} />
  ) : (
    <View style={look} {...props} />
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    gap: SPACE.tight,
    padding: SPACE.card,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: `0 2px 6px ${colors.shadow}`,
  },
}));
