import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, type ColorName, type Tone } from '@/constants/theme';
import type { Action } from '@/hooks/action.hooks';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface RowProps {
  title: string;
  detail?: string | null;
  icon?: IconName;
  tone?: Tone;
  /** In place of the icon: an avatar or a thumbnail. */
  picture?: ReactNode;
  pill?: ReactNode;
  value?: string;
  valueColor?: ColorName;
  onPress?: Action;
  /** Shown by default on a row that opens something. */
  chevron?: boolean;
  /** A control of its own at the row's end. */
  control?: ReactNode;
  /** Below the text: a progress bar, say. */
  children?: ReactNode;
}

export function Row({
  title,
  detail,
  icon,
  tone,
  picture,
  pill,
  value,
  valueColor = 'strong',
  onPress,
  chevron = onPress !== undefined,
  control,
  children,
}: RowProps) {
  const Body = onPress ? Touchable : View;
  return (
    <View style={styles.line}>
      <Body onPress={onPress} style={styles.body}>
        {picture ?? (icon && <IconBadge icon={icon} tone={tone} />)}
        <View style={styles.middle}>
          <View style={styles.line}>
            <View style={styles.words}>
              <Text variant="label">{title}</Text>
              {detail ? (
                <Text variant="small" color="muted">
                  {detail}
                </Text>
              ) : null}
            </View>
            <View style={styles.end}>
              {value !== undefined && (
                <Text variant="label" color={valueColor} figures>
                  {value}
                </Text>
              )}
              {pill}
            </View>
          </View>
          {children}
        </View>
        {chevron && <Icon name="chevron-right" />}
      </Body>
      {control}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.tight },
  body: {
    flex: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.gap,
    paddingVertical: 10,
  },
  middle: { flex: 1, gap: 6 },
  words: { flex: 1 },
  end: { alignItems: 'flex-end', gap: 2, maxWidth: '70%' },
});
