import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useFloatingShadow } from '@/components/ui/use-floating-shadow';
import { TRANSITION_MS } from '@/lib/theme/motion';
import { useColors } from '@/lib/theme/use-colors';

import type { Bounds, Drag } from './video-bounds';

const FLOATING_RADIUS = 16;

function useAnimatedNumber(target: number, durationMs: number): SharedValue<number> {
  const value = useSharedValue(target);
  useEffect(
    () => value.set(withTiming(target, { duration: durationMs })),
    [value, target, durationMs],
  );
  return value;
}

type VideoFrameProps = {
  bounds: Bounds;
  /** A floating frame has round corners and can be dragged. */
  isFloating: boolean;
  isFullScreen: boolean;
  onDragEnd: (drag: Drag) => void;
  children: ReactNode;
};

/** Animates between bounds. Its children stay mounted, so the stream does not restart. */
export function VideoFrame({
  bounds,
  isFloating,
  isFullScreen,
  onDragEnd,
  children,
}: VideoFrameProps) {
  const colors = useColors();
  const shadow = useFloatingShadow();
  // The system animates a rotation itself.
  const durationMs = isFullScreen ? 0 : TRANSITION_MS;
  const x = useAnimatedNumber(bounds.x, durationMs);
  const y = useAnimatedNumber(bounds.y, durationMs);
  const width = useAnimatedNumber(bounds.width, durationMs);
  const height = useAnimatedNumber(bounds.height, durationMs);

  // A drag can end after `bounds` changed, so its callback must not capture them.
  const restingPosition = useSharedValue({ x: bounds.x, y: bounds.y });
  useEffect(
    () => restingPosition.set({ x: bounds.x, y: bounds.y }),
    [restingPosition, bounds.x, bounds.y],
  );

  const pan = Gesture.Pan()
    .enabled(isFloating)
    .onChange(({ changeX, changeY }) => {
      x.set(x.get() + changeX);
      y.set(y.get() + changeY);
    })
    .onEnd(({ translationX, translationY, velocityX, velocityY }) => {
      // Animates to the current corner, unless `onDragEnd` selects another.
      x.set(withTiming(restingPosition.get().x, { duration: durationMs }));
      y.set(withTiming(restingPosition.get().y, { duration: durationMs }));
      scheduleOnRN(onDragEnd, { translationX, translationY, velocityX, velocityY });
    });

  const frameStyle = useAnimatedStyle(() => ({
    width: width.get(),
    height: height.get(),
    transform: [{ translateX: x.get() }, { translateY: y.get() }],
  }));
  const borderRadius = isFloating ? FLOATING_RADIUS : 0;

  return (
    <GestureDetector gesture={pan}>
      <Animated.View
        testID="video-frame"
        accessibilityViewIsModal={isFullScreen}
        style={[styles.frame, { borderRadius }, isFloating && shadow, frameStyle]}
      >
        <View
          className="flex-1 overflow-hidden border-border"
          style={{
            borderRadius,
            borderWidth: isFloating ? 1 : 0,
            backgroundColor: colors.videoBackground,
          }}
        >
          {children}
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

// `left` is physical in either writing direction, as the bounds are.
const styles = StyleSheet.create({ frame: { position: 'absolute', left: 0, top: 0 } });
