import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useAction, type Action } from '@/hooks/action.hooks';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: Action;
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped. It shows the press, and reports an action that fails. */
export function Touchable({ onPress, style, role = 'button', ...props }: TouchableProps) {
  const { run } = useAction(onPress);
  return (
    <Pressable
      role={role}
      onPress={run}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });
