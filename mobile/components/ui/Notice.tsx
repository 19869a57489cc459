import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, tintOf, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/theme.hooks';
import { Icon, type IconName } from './Icon';
import { FILL, Inline } from './Inline';
import { Text } from './Text';

export const TONE_ICONS = {
  brand: 'help-circle',
  success: 'check-circle',
  warning: 'alert-circle',
  danger: 'alert-triangle',
  info: 'info',
  neutral: 'info',
} satisfies Record<Tone, IconName>;

interface NoticeProps {
  tone: Tone;
  icon?: IconName;
  /** The opening words, in bold. */
  lead?: string;
  message?: string;
  /** Buttons that answer it. */
  children?: ReactNode;
}

export function Notice({ tone, icon = TONE_ICONS[tone], lead, message, children }: NoticeProps) {
  const backgroundColor = useColors()[tintOf(tone)];
  return (
    <View style={[styles.notice, { backgroundColor }]}>
      <Inline gap={SPACE.gap}>
        <Icon name={icon} color={tone} size={20} />
        <Text aria-live="polite" color={tone} style={FILL}>
          {lead ? <Text variant="label" color={tone}>{`${lead} `}</Text> : null}
          {message}
        </Text>
      </Inline>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: SPACE.gap, padding: 14, borderRadius: RADIUS.control },
});
