import type { ReactNode } from 'react';
import { themedStyles } from '@/hooks/theme.hooks';
import { AboveKeyboard } from './AboveKeyboard';
import { ConnectionBanner } from './ConnectionBanner';

interface ScreenProps {
  header: ReactNode;
  /** A `ScrollBody` or a `PagedList`, then an `ActionBar` if there is one. */
  children: ReactNode;
}

export function Screen({ header, children }: ScreenProps) {
  return (
    <AboveKeyboard style={useStyles().screen}>
      {header}
      <ConnectionBanner />
      {children}
    </AboveKeyboard>
  );
}

const useStyles = themedStyles((colors) => ({ screen: { flex: 1, backgroundColor: colors.page } }));
