import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListCard } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { CalendarDay } from '@/lib/calendar';
import { useReader } from '@/lib/reminders/use-reader';

import { DateBadge } from './DateBadge';
import { summarizeDay } from './day-summary';

type MonthDayListProps = {
  days: CalendarDay[];
  today: string;
  onOpenDate: (date: string) => void;
};

/** Replaces the grid at a large text size: one row for each day. */
export function MonthDayList({ days, today, onOpenDate }: MonthDayListProps) {
  const { t } = useTranslation();
  const reader = useReader();
  return (
    <ListCard>
      {days.map((day) => {
        const { tithiName, occurrenceNames, label } = summarizeDay(day, today, reader, t);
        return (
          <Touchable
            key={day.date}
            label={label}
            onPress={() => onOpenDate(day.date)}
            className="flex-row items-center gap-3 px-3.5 py-2"
          >
            <DateBadge date={day.date} today={today} />
            <View className="flex-1">
              <Text size="small">{tithiName}</Text>
              {occurrenceNames.map((name) => (
                <Text key={name} size="small" weight="semibold" color="primaryText">
                  {name}
                </Text>
              ))}
            </View>
          </Touchable>
        );
      })}
    </ListCard>
  );
}
