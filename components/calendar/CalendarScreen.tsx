import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ScreenFrame, useContentPadding } from '@/components/ui/Screen';
import { isSupportedDate } from '@/lib/civil-date';
import { useToday } from '@/lib/clock/use-clock';
import { useIsLargeText } from '@/lib/theme/use-is-large-text';

import { DaySheet } from './DaySheet';
import { GridLegend } from './GridLegend';
import { getAdjacentMonthStart, getMonthStart } from './month-range';
import { MonthDayList } from './MonthDayList';
import { MonthFestivals } from './MonthFestivals';
import { MonthGrid } from './MonthGrid';
import { MonthHeader, RegionalMonthLine } from './MonthHeader';
import { SwipeArea } from './SwipeArea';
import { useCalendarMonth } from './use-calendar-month';
import { useOpenDate } from './use-open-date';

const MONTH_SWIPE_DISTANCE = 48;
const MONTH_DRAG_RATIO = 0.3;

export function CalendarScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const isLargeText = useIsLargeText();
  const contentPadding = useContentPadding();
  const { openDate, setOpenDate, isParameterInvalid } = useOpenDate();
  /** `null` follows the current month, also across midnight. */
  const [pinnedMonthStart, setPinnedMonthStart] = useState<string | null>(null);
  const currentMonthStart = getMonthStart(today);
  const monthStart = pinnedMonthStart ?? currentMonthStart;
  const days = useCalendarMonth(monthStart);
  const isCurrentMonth = monthStart === currentMonthStart;

  function showMonth(date: string): void {
    const start = getMonthStart(date);
    setPinnedMonthStart(start === currentMonthStart ? null : start);
  }

  function stepMonth(step: 1 | -1): void {
    const start = getAdjacentMonthStart(monthStart, step);
    if (isSupportedDate(start)) showMonth(start);
  }

  // A link or a notification can open a day of another month.
  if (openDate !== null && getMonthStart(openDate) !== monthStart) showMonth(openDate);

  // The row has the button's height in every month, so that the grid does not jump.
  const regionalMonthRow = (
    <View className={isLargeText ? 'items-start' : '-mb-2 min-h-12 flex-row items-center gap-1'}>
      <View className={isLargeText ? undefined : 'flex-1'}>
        <RegionalMonthLine monthStart={monthStart} />
      </View>
      {!isCurrentMonth && (
        <Button variant="plain" label={t('common.today')} onPress={() => showMonth(today)} />
      )}
    </View>
  );

  return (
    <ScreenFrame
      header={
        <View className="flex-1">
          <MonthHeader monthStart={monthStart} onStep={stepMonth} onSelectMonth={showMonth} />
          {!isLargeText && regionalMonthRow}
        </View>
      }
    >
      <ScrollView contentContainerStyle={{ ...contentPadding, gap: 12 }}>
        {isParameterInvalid && <Notice icon={CircleAlert} message={t('calendar.invalidDate')} />}
        {isLargeText && regionalMonthRow}
        <SwipeArea
          testID="calendar-month"
          minDistance={MONTH_SWIPE_DISTANCE}
          dragRatio={MONTH_DRAG_RATIO}
          onSwipe={stepMonth}
        >
          {isLargeText ? (
            <MonthDayList days={days} today={today} onOpenDate={setOpenDate} />
          ) : (
            <MonthGrid days={days} today={today} selectedDate={openDate} onOpenDate={setOpenDate} />
          )}
        </SwipeArea>
        {!isLargeText && <GridLegend exampleSolarDay={days[0]?.solarDay ?? null} />}
        <MonthFestivals days={days} today={today} onOpenDate={setOpenDate} />
      </ScrollView>
      {openDate !== null && <DaySheet date={openDate} onClose={() => setOpenDate(null)} />}
    </ScreenFrame>
  );
}
