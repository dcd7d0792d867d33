import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import type { ColorToken } from '@/lib/theme/colors';
import { useColors } from '@/lib/theme/use-colors';

const BAR_HEIGHT = 20;

// The durations differ so that the bars do not move in step.
const BARS = [
  { restScale: 0.3, peakScale: 0.7, durationMs: 430 },
  { restScale: 0.65, peakScale: 0.25, durationMs: 350 },
  { restScale: 1, peakScale: 0.4, durationMs: 510 },
  { restScale: 0.45, peakScale: 0.95, durationMs: 390 },
  { restScale: 0.7, peakScale: 0.25, durationMs: 470 },
];

type BarProps = (typeof BARS)[number] & { color: string; isAnimated: boolean };

function Bar({ restScale, peakScale, durationMs, color, isAnimated }: BarProps) {
  const scale = useSharedValue(restScale);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: scale.get() }] }));

  useEffect(() => {
    if (!isAnimated) return;
    scale.set(withRepeat(withTiming(peakScale, { duration: durationMs }), -1, true));
    return () => scale.set(restScale);
  }, [scale, restScale, peakScale, durationMs, isAnimated]);

  return (
    <Animated.View
      style={[
        { width: 2, height: BAR_HEIGHT, borderRadius: 1, backgroundColor: color },
        scaleStyle,
      ]}
    />
  );
}

type EqualizerProps = { isAnimated: boolean; color?: ColorToken };

/** Marks the current stream. It is decorative: the control around it announces the status. */
export function Equalizer({ isAnimated, color = 'primaryText' }: EqualizerProps) {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  return (
    <View aria-hidden className="w-6 flex-row items-center justify-center gap-0.5">
      {BARS.map((bar) => (
        <Bar
          key={bar.durationMs}
          {...bar}
          color={colors[color]}
          isAnimated={isAnimated && !isMotionReduced}
        />
      ))}
    </View>
  );
}
