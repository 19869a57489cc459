import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While there is a step to undo, Android's back button undoes it and stays on the screen. */
export function useBackButton(undo: (() => void) | undefined): void {
  const focused = useIsFocused();
  useEffect(() => {
    if (!undo || !focused || Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      undo();
      return true;
    });
    return () => listener.remove();
  }, [undo, focused]);
}
