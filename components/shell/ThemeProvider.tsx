import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { vars } from 'nativewind';
import { type ReactNode, useEffect } from 'react';
import { useColorScheme, View } from 'react-native';

import { useDirection } from '@/lib/i18n/use-language';
import { useSetting } from '@/lib/settings/use-settings';
import { getColors } from '@/lib/theme/colors';
import { ColorsContext } from '@/lib/theme/use-colors';

/** Supplies the colours, as a context and as NativeWind variables, and the layout direction. */
export function ThemeProvider({ children }: { children: ReactNode }) {
  const theme = useSetting('theme');
  const darkMode = useSetting('darkMode');
  const isSystemDark = useColorScheme() === 'dark';
  const direction = useDirection();

  const isDark = darkMode === 'system' ? isSystemDark : darkMode === 'on';
  const colors = getColors(theme, isDark ? 'dark' : 'light');

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  return (
    <ColorsContext value={colors}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <View className="flex-1" style={vars(colors)}>
        <View
          testID="theme-root"
          className="flex-1"
          style={{ direction, backgroundColor: colors.background }}
        >
          {children}
        </View>
      </View>
    </ColorsContext>
  );
}
