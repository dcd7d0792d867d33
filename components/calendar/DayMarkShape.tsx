import { View } from 'react-native';

import { useColors } from '@/lib/theme/use-colors';

import type { DayMark } from './day-summary';

const DIAMOND_TRANSFORM = [{ rotate: '45deg' }];

/** Each mark differs in shape or size as well as in colour. */
export function DayMarkShape({ mark, isToday = false }: { mark: DayMark; isToday?: boolean }) {
  const colors = useColors();
  const todayColor = isToday ? colors.secondaryForeground : null;

  switch (mark) {
    case 'festival':
      return (
        <View
          className="h-[7px] w-[7px] rounded-full"
          style={{ backgroundColor: todayColor ?? colors.primary }}
        />
      );
    case 'fast':
      return (
        <View
          className="mx-px h-[7px] w-[7px] border-[1.5px]"
          style={{ borderColor: todayColor ?? colors.auspicious, transform: DIAMOND_TRANSFORM }}
        />
      );
    case 'fullMoon':
    case 'newMoon':
      return (
        <View
          className="h-[11px] w-[11px] rounded-full border"
          style={{
            borderColor: todayColor ?? colors.foreground,
            backgroundColor: mark === 'fullMoon' ? colors.moonLit : colors.heroEnd,
          }}
        />
      );
  }
}
