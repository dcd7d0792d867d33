import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { getWeekday, splitDate } from '@/lib/civil-date';
import { useIsLargeText } from '@/lib/theme/use-is-large-text';

const TONES = {
  past: { surfaceClass: 'bg-muted', color: 'mutedForeground' },
  today: { surfaceClass: 'bg-secondary', color: 'secondaryForeground' },
  upcoming: { surfaceClass: 'bg-primary-surface', color: 'primaryText' },
} as const;

function getTone(date: string, today: string): keyof typeof TONES {
  if (date === today) return 'today';
  return date < today ? 'past' : 'upcoming';
}

type DateBadgeProps = {
  date: string;
  today: string;
  /** A list that spans several months shows the month in place of the weekday. */
  caption?: 'weekday' | 'month';
};

export function DateBadge({ date, caption = 'weekday', today }: DateBadgeProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { month, day } = splitDate(date);
  const { surfaceClass, color } = TONES[getTone(date, today)];
  return (
    <View
      aria-hidden
      className={clsx(
        'justify-center rounded-xl px-1 py-1',
        isLargeText ? 'min-w-16' : 'min-w-12',
        surfaceClass,
      )}
    >
      <Text size={isLargeText ? 'title' : 'cell'} weight="semibold" color={color} align="center">
        {day}
      </Text>
      <Text size={isLargeText ? 'cell' : 'compact'} color={color} align="center" className="-mt-1">
        {caption === 'month'
          ? t(`format.monthsShort.${month - 1}`)
          : t(`format.weekdaysShort.${getWeekday(date)}`)}
      </Text>
    </View>
  );
}
