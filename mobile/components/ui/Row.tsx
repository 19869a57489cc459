import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, type Tone } from '@/constants/theme';
import type { Action } from '@/hooks/action.hooks';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { RowWords, type RowWordsProps } from './RowWords';
import { Touchable } from './Touchable';

export interface RowProps extends RowWordsProps {
  icon?: IconName;
  tone?: Tone;
  /** In place of the icon: an avatar or a thumbnail. */
  picture?: ReactNode;
  onPress?: Action;
  /** Shown by default on a row that opens something. */
  chevron?: boolean;
  /** In place of the chevron: a tick or a lock. */
  mark?: ReactNode;
  /** A control of its own at the row's end. */
  control?: ReactNode;
  /** Below the text: a progress bar, say. */
  children?: ReactNode;
}

export function Row({
  icon,
  tone,
  picture,
  onPress,
  chevron = onPress !== undefined,
  mark,
  control,
  children,
  ...words
}: RowProps) {
  const Body = onPress ? Touchable : View;
  return (
    <View style={styles.line}>
      <Body onPress={onPress} style={styles.body}>
        {picture ?? (icon && <IconBadge icon={icon} tone={tone} />)}
        <View style={styles.middle}>
          <RowWords {...words} />
          {children}
        </View>
        {mark ?? (chevron && <Icon name="chevron-right" />)}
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
});
