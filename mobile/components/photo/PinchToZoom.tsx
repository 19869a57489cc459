import { useState, type ReactNode } from 'react';
import { Animated, Dimensions, StyleSheet } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { clamp } from '@/utils/clamp';

const TAP_ZOOM = 2.5;
const MOST_ZOOM = 6;

function createZoom() {
  const scale = new Animated.Value(1);
  // How far the picture moves for each step of zoom, so that zooming out always ends centred.
  const shift = new Animated.ValueXY();
  const view = { zoom: 1, x: 0, y: 0 };

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    view.zoom = clamp(view.zoom * scaleChange, 1, MOST_ZOOM);
    scale.setValue(view.zoom);
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => {
      view.zoom = view.zoom > 1 ? 1 : TAP_ZOOM;
      Animated.timing(scale, { toValue: view.zoom, duration: 250, useNativeDriver: false }).start();
    });
  const drag = Gesture.Pan().onChange(({ changeX, changeY }) => {
    if (view.zoom === 1) return;
    const { width, height } = Dimensions.get('window');
    view.x = clamp(view.x + changeX / (view.zoom - 1), -width / 2, width / 2);
    view.y = clamp(view.y + changeY / (view.zoom - 1), -height / 2, height / 2);
    shift.setValue(view);
  });

  const hidden = Animated.subtract(scale, 1);
  return {
    gesture: Gesture.Simultaneous(pinch, drag, doubleTap),
    transform: [
      { translateX: Animated.multiply(shift.x, hidden) },
      { translateY: Animated.multiply(shift.y, hidden) },
      { scale },
    ],
  };
}

/** Pinch or tap twice to zoom, and drag to look around. */
export default function PinchToZoom({ children }: { children: ReactNode }) {
  const [{ gesture, transform }] = useState(createZoom);
  return (
    <GestureHandlerRootView style={styles.frame}>
      <GestureDetector gesture={gesture}>
        <Animated.View style={[styles.frame, { transform }]}>{children}</Animated.View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
