import { StyleSheet, View } from 'react-native';
import { SPACE, type Tone } from '@/constants/theme';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** The create button, or the next step. */
  action?: ButtonProps | false;
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps) {
  return (
    <View style={styles.state}>
      <IconBadge large icon={icon} tone={tone} />
      <Text
        role="heading"
        aria-level={2}
        variant="heading"
        color="strong"
        center
        style={styles.spaced}
      >
        {title}
      </Text>
      <Text color="muted" center>
        {message}
      </Text>
      {action && <Button compact style={[styles.spaced, styles.action]} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    maxWidth: 360,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: 40,
  },
  spaced: { marginTop: 10 },
  action: { minWidth: 160 },
});
