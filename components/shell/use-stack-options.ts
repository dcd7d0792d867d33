import type { NativeStackNavigationOptions } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';

import { useColors } from '@/lib/theme/use-colors';

export function useStackOptions(): NativeStackNavigationOptions {
  const colors = useColors();
  return {
    headerShown: false,
    animation: useReducedMotion() ? 'none' : 'default',
    contentStyle: { backgroundColor: colors.background },
  };
}
