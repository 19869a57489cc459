import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { READABLE, SPACE } from '@/constants/theme';
import type { Action } from '@/hooks/action.hooks';
import { PullToRefresh } from './PullToRefresh';

interface ScrollBodyProps {
  children: ReactNode;
  onRefresh?: Action;
  /** What it shows. Another subject starts from the top. */
  subject?: string;
}

export function ScrollBody({ children, onRefresh, subject }: ScrollBodyProps) {
  const { bottom } = useSafeAreaInsets();
  const scroller = useRef<ScrollView>(null);
  useEffect(() => {
    if (subject) scroller.current?.scrollTo({ y: 0, animated: false });
  }, [subject]);
  return (
    <ScrollView
      ref={scroller}
      // So that a keyboard can scroll a page that holds no control.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <PullToRefresh refresh={onRefresh} />}
      contentContainerStyle={[READABLE, styles.content, { paddingBottom: SPACE.gutter + bottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.gap, paddingHorizontal: SPACE.gutter, paddingTop: SPACE.card },
});
