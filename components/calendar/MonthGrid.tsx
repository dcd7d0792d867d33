import { clsx } from 'clsx';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { WeekdayRow } from '@/components/ui/WeekdayRow';
import type { CalendarDay } from '@/lib/calendar';
import { getWeekday, splitDate } from '@/lib/civil-date';

import type { DaySummary } from './day-summary';
import { DayMarkShape } from './DayMarkShape';
import { useDaySummaries } from './use-day-summaries';

/** Slightly under a seventh, so that rounding never wraps the seventh cell. */
const CELL_WIDTH_PERCENT = 14.28;

type DayCellProps = {
  day: DaySummary;
  today: string;
  isSelected: boolean;
  onOpenDate: (date: string) => void;
};

function DayCell({ day, today, isSelected, onOpenDate }: DayCellProps) {
  const isToday = day.date === today;
  const todayColor = isToday ? 'secondaryForeground' : null;
  const numberColor = getWeekday(day.date) === 0 ? 'inauspicious' : 'foreground';

  return (
    <Touchable
      label={day.label}
      onPress={() => onOpenDate(day.date)}
      style={{ width: `${CELL_WIDTH_PERCENT}%` }}
    >
      <View
        className={clsx(
          'grow rounded-xl pb-1.5 pt-1',
          day.solarDay !== null && 'mb-1',
          isToday ? 'bg-secondary' : isSelected && 'bg-primary-surface',
        )}
      >
        <Text size="cell" weight="semibold" align="center" color={todayColor ?? numberColor}>
          {splitDate(day.date).day}
        </Text>
        <Text
          size="compact"
          align="center"
          color={todayColor ?? 'mutedForeground'}
          numberOfLines={1}
          adjustsFontSizeToFit
          className="-mt-0.5"
        >
          {day.tithiAbbreviation}
        </Text>
        <View className="-mt-px min-h-3 flex-row items-center justify-center gap-0.5">
          {day.solarDay !== null && (
            <Text size="compact" color={todayColor ?? 'primaryText'}>
              {day.solarDay}
            </Text>
          )}
          {day.marks.map((mark) => (
            <DayMarkShape key={mark} mark={mark} isToday={isToday} />
          ))}
        </View>
      </View>
    </Touchable>
  );
}

type MonthGridProps = Pick<DayCellProps, 'today' | 'onOpenDate'> & {
  days: CalendarDay[];
  selectedDate: string | null;
};

export function MonthGrid({ days, selectedDate, ...cellProps }: MonthGridProps) {
  const summaries = useDaySummaries(days, cellProps.today);
  const leadingCellCount = days[0] ? getWeekday(days[0].date) : 0;
  return (
    <Card className="px-0.5 py-1">
      <WeekdayRow />
      <View className="flex-row flex-wrap">
        <View style={{ width: `${CELL_WIDTH_PERCENT * leadingCellCount}%` }} />
        {/* Keyed by index, so that a change of month updates the cells instead of remounting them. */}
        {summaries.map((day, index) => (
          <DayCell key={index} day={day} isSelected={day.date === selectedDate} {...cellProps} />
        ))}
      </View>
    </Card>
  );
}
