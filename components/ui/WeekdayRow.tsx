import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from './Text';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

/** The column headings of a month grid. Each cell announces its own date. */
export function WeekdayRow() {
  const { t } = useTranslation();
  return (
    <View aria-hidden className="flex-row py-2">
      {WEEKDAYS.map((weekday) => (
        <Text
          key={weekday}
          size="compact"
          numberOfLines={1}
          adjustsFontSizeToFit
          weight="semibold"
          align="center"
          color={weekday === 0 ? 'inauspicious' : 'mutedForeground'}
          className="flex-1"
        >
          {t(`format.weekdaysShort.${weekday}`)}
        </Text>
      ))}
    </View>
  );
}
