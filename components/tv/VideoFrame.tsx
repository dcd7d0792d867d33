import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useFloatingShadow } from '@/components/ui/use-floating-shadow';
import { TRANSITION_MS } from '@/lib/theme/motion';
import { useColors } from '@/lib/theme/use-colors';

import type { Bounds, Drag } from './video-bounds';

const TIMING = { duration: TRANSITION_MS };
const FLOATING_RADIUS = 16;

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
  bounds: { x, y, width, height },
  isFloating,
  isFullScreen,
  onDragEnd,
  children,
}: VideoFrameProps) {
  const colors = useColors();
  const shadow = useFloatingShadow();
  const frame = useSharedValue({ x, y, width, height });
  const dragOffset = useSharedValue({ x: 0, y: 0 });

  useEffect(() => {
    const target = { x, y, width, height };
    // The system animates a rotation itself.
    frame.set(isFullScreen ? target : withTiming(target, TIMING));
  }, [frame, x, y, width, height, isFullScreen]);

  const pan = Gesture.Pan()
    .enabled(isFloating)
    .onUpdate((event) => dragOffset.set({ x: event.translationX, y: event.translationY }))
    .onEnd(({ translationX, translationY, velocityX, velocityY }) => {
      const resting = frame.get();
      frame.set({ ...resting, x: resting.x + translationX, y: resting.y + translationY });
      dragOffset.set({ x: 0, y: 0 });
      // Heads back to the present corner, unless `onDragEnd` selects another.
      frame.set(withTiming({ x, y, width, height }, TIMING));
      scheduleOnRN(onDragEnd, { translationX, translationY, velocityX, velocityY });
    });

  const frameStyle = useAnimatedStyle(() => ({
    width: frame.get().width,
    height: frame.get().height,
    transform: [
      { translateX: frame.get().x + dragOffset.get().x },
      { translateY: frame.get().y + dragOffset.get().y },
    ],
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
          className="flex-1 overflow-hidden"
          style={{ borderRadius, backgroundColor: colors.videoBackground }}
        >
          {children}
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

// `left` is physical in either writing direction, as the bounds are.
const styles = StyleSheet.create({ frame: { position: 'absolute', left: 0, top: 0 } });
