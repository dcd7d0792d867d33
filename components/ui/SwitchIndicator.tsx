import { clsx } from 'clsx';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useDirection } from '@/lib/i18n/use-language';
import { TRANSITION_MS } from '@/lib/theme/motion';

const THUMB_TRAVEL = 20;

/** The drawing of a switch. The platform's Switch ignores a right-to-left layout set at run time. */
export function SwitchIndicator({ isOn, isDisabled }: { isOn: boolean; isDisabled: boolean }) {
  const onOffset = useDirection() === 'rtl' ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? onOffset : 0, { duration: TRANSITION_MS }) }],
  }));

  return (
    <View
      className={clsx(
        'h-8 w-[52px] flex-row items-center rounded-full border-2 px-0.5',
        isOn ? 'border-secondary bg-secondary' : 'border-muted-foreground bg-muted',
        isDisabled && 'opacity-40',
      )}
    >
      <Animated.View style={thumbStyle}>
        <View
          className={clsx(
            'rounded-full',
            isOn ? 'h-6 w-6 bg-secondary-foreground' : 'm-1 h-4 w-4 bg-muted-foreground',
          )}
        />
      </Animated.View>
    </View>
  );
}
