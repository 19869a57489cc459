import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const TAP_ZOOM = 2.5;
const MOST_ZOOM = 6;

/** Pinch or tap twice to zoom, and drag to look around. */
export default function PinchToZoom({ children }: { children: ReactNode }) {
  const { width, height } = useWindowDimensions();
  const zoom = useSharedValue(1);
  // The point in view, from -0.5 to 0.5 on each axis, so that zooming out always ends centred.
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) =>
    zoom.set(clamp(zoom.get() * scaleChange, 1, MOST_ZOOM)),
  );
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => zoom.set(withTiming(zoom.get() > 1 ? 1 : TAP_ZOOM)));
  const drag = Gesture.Pan().onChange(({ changeX, changeY }) => {
    const hidden = zoom.get() - 1;
    if (hidden === 0) return;
    x.set(clamp(x.get() + changeX / (width * hidden), -0.5, 0.5));
    y.set(clamp(y.get() + changeY / (height * hidden), -0.5, 0.5));
  });

  const zoomed = useAnimatedStyle(() => {
    const hidden = zoom.get() - 1;
    return {
      transform: [
        { translateX: x.get() * width * hidden },
        { translateY: y.get() * height * hidden },
        { scale: zoom.get() },
      ],
    };
  });

  return (
    <GestureHandlerRootView style={styles.frame}>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}>
        <Animated.View style={[styles.frame, zoomed]}>{children}</Animated.View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
