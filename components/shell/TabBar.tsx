import { clsx } from 'clsx';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Radio from 'lucide-react-native/icons/radio';
import Sun from 'lucide-react-native/icons/sun';
import Tv from 'lucide-react-native/icons/tv';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RadioPlayerBar } from '@/components/radio/RadioPlayerBar';
import { useBottomBarHeight } from '@/components/ui/bottom-bar-height';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFloatingShadow } from '@/components/ui/use-floating-shadow';

export const TABS = [
  { routeName: 'index', labelKey: 'tabs.panchang', icon: Sun },
  { routeName: 'calendar', labelKey: 'tabs.calendar', icon: CalendarDays },
  { routeName: 'tv', labelKey: 'tabs.tv', icon: Tv },
  { routeName: 'radio', labelKey: 'tabs.radio', icon: Radio },
  { routeName: 'more', labelKey: 'tabs.more', icon: LayoutGrid },
] as const;

const MIN_BOTTOM_MARGIN = 12;
const BAR_RADIUS = 20;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { setHeight } = useBottomBarHeight();
  const shadow = useFloatingShadow();
  const activeRouteName = state.routes[state.index]?.name;
  const bottomMargin = Math.max(insets.bottom, MIN_BOTTOM_MARGIN);

  function openTab(routeName: string): void {
    // Screens listen to `tabPress` to scroll to the top or return to their first page.
    const target = state.routes.find((route) => route.name === routeName)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (routeName !== activeRouteName) navigation.navigate(routeName);
  }

  return (
    <View
      className="absolute bottom-0 w-full max-w-[640px] gap-2 self-center px-3"
      style={{ paddingBottom: bottomMargin }}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      {/* Covers the strip below the bar, where scrolling content would show as cut-off text. */}
      <View
        className="absolute inset-x-0 bottom-0 bg-background"
        style={{ height: bottomMargin + BAR_RADIUS }}
      />
      <RadioPlayerBar />
      <View
        role="tablist"
        className="flex-row rounded-hero border border-border bg-card p-1"
        style={shadow}
      >
        {TABS.map(({ routeName, labelKey, icon }) => {
          const isActive = routeName === activeRouteName;
          const color = isActive ? 'primaryText' : 'mutedForeground';
          return (
            <Touchable
              key={routeName}
              role="tab"
              aria-selected={isActive}
              label={t(labelKey)}
              onPress={() => openTab(routeName)}
              className={clsx(
                'min-w-12 shrink grow items-center justify-center rounded-card px-0.5 pb-1 pt-2',
                isActive && 'bg-primary-surface',
              )}
            >
              <Icon icon={icon} size={22} color={color} />
              <Text
                size="compact"
                align="center"
                weight={isActive ? 'semibold' : 'regular'}
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {t(labelKey)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
