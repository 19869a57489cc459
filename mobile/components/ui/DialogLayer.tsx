import type { ReactNode } from 'react';
import { Keyboard, Modal, Platform, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { FILL } from './Inline';

interface DialogLayerProps {
  title: string;
  onDismiss: () => void;
  children: ReactNode;
}

/** Lies over everything. iOS would refuse a second modal while a sheet or the camera is open. */
export function DialogLayer({ title, onDismiss, children }: DialogLayerProps) {
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay>
      <View onLayout={() => Keyboard.dismiss()} onAccessibilityEscape={onDismiss} style={FILL}>
        {children}
      </View>
    </FullWindowOverlay>
  ) : (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onDismiss}
    >
      {children}
    </Modal>
  );
}
