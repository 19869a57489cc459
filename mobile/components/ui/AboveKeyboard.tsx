import { useSyncExternalStore } from 'react';
import { Keyboard, KeyboardAvoidingView, Platform, type ViewProps } from 'react-native';

function subscribe(notify: () => void) {
  const listeners = [
    Keyboard.addListener('keyboardDidShow', notify),
    Keyboard.addListener('keyboardDidHide', notify),
  ];
  return () => listeners.forEach((listener) => listener.remove());
}

// Edge to edge, Android reports a closed keyboard as high as its system bars, which would leave a gap.
const mayBeOpen = () => Platform.OS !== 'android' || Keyboard.isVisible();

/** Keeps its content clear of the keyboard. It must start at the top of the window. */
export function AboveKeyboard(props: ViewProps) {
  const enabled = useSyncExternalStore(subscribe, mayBeOpen);
  return <KeyboardAvoidingView behavior="padding" enabled={enabled} {...props} />;
}
