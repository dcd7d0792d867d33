import type { ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useDirection } from '@/lib/i18n/use-language';
import { TRANSITION_MS } from '@/lib/theme/motion';

const ACTIVATION_DISTANCE = 16;

type SwipeAreaProps = {
  testID: string;
  /** A shorter drag slides back without calling `onSwipe`. */
  minDistance: number;
  /** How far the children move for each point that the finger moves. */
  dragRatio: number;
  /** `step` is 1 for a swipe towards the start of the line, which is leftwards except in Urdu. */
  onSwipe: (step: 1 | -1) => void;
  children: ReactNode;
};

/** Follows a horizontal drag, and leaves a vertical one to the scroll view around it. */
export function SwipeArea({ testID, minDistance, dragRatio, onSwipe, children }: SwipeAreaProps) {
  const isRightToLeft = useDirection() === 'rtl';
  const offset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const pan = Gesture.Pan()
    .withTestId(testID)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      'worklet';
      offset.set(translationX * dragRatio);
    })
    .onEnd(({ translationX }, isComplete) => {
      'worklet';
      offset.set(withTiming(0, { duration: TRANSITION_MS }));
      if (!isComplete || Math.abs(translationX) < minDistance) return;
      const isLeftwards = translationX < 0;
      scheduleOnRN(onSwipe, isLeftwards === isRightToLeft ? -1 : 1);
    });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View testID={testID} style={dragStyle}>
        {children}
      </Animated.View>
    </GestureDetector>
  );
}
