import { View } from 'react-native';

import { ListCard } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { CalendarDay } from '@/lib/calendar';

import { DateBadge } from './DateBadge';
import { useDaySummaries } from './use-day-summaries';

type MonthDayListProps = {
  days: CalendarDay[];
  today: string;
  onOpenDate: (date: string) => void;
};

/** Replaces the grid at a large text size: one row for each day. */
export function MonthDayList({ days, today, onOpenDate }: MonthDayListProps) {
  const summaries = useDaySummaries(days, today);
  return (
    <ListCard>
      {summaries.map(({ date, tithiName, occurrenceNames, label }) => (
        <Touchable
          key={date}
          label={label}
          onPress={() => onOpenDate(date)}
          className="flex-row items-center gap-3 px-3.5 py-2"
        >
          <DateBadge date={date} today={today} />
          <View className="flex-1">
            <Text size="small">{tithiName}</Text>
            {occurrenceNames.map((name) => (
              <Text key={name} size="small" weight="semibold" color="primaryText">
                {name}
              </Text>
            ))}
          </View>
        </Touchable>
      ))}
    </ListCard>
  );
}
