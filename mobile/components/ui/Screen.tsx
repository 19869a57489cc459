import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { themedStyles } from '@/hooks/theme.hooks';
import { ConnectionBanner } from './ConnectionBanner';

interface ScreenProps {
  header: ReactNode;
  /** A `ScrollBody` or a `PagedList`, then an `ActionBar` if there is one. */
  children: ReactNode;
}

export function Screen({ header, children }: ScreenProps) {
  return (
    <KeyboardAvoidingView behavior="padding" style={useStyles().screen}>
      {header}
      <ConnectionBanner />
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({ screen: { flex: 1, backgroundColor: colors.page } }));
